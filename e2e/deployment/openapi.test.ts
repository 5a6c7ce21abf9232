import { spawnSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'

import { expect, it } from 'vitest'

import { packagePath } from '@/server/paths'
import { useServer } from '@/server/testing/use-server'

const server = useServer()

it('serves an OpenAPI document in which Redocly finds nothing', async () => {
  const file = packagePath('.cache/openapi.json')
  writeFileSync(file, JSON.stringify(await server.anonymous.get('/openapi.json'), null, 2))
  const { status, stdout, stderr } = spawnSync(
    'npx',
    ['--no', 'redocly', 'lint', '--format', 'stylish', file],
    {
      encoding: 'utf8',
      env: { ...process.env, REDOCLY_TELEMETRY: 'off', REDOCLY_SUPPRESS_UPDATE_NOTICE: 'true' }
    }
  )
  expect(status, stdout + stderr).toBe(0)
})
