import { execFileSync } from 'node:child_process'
import { cp } from 'node:fs/promises'
import { join } from 'node:path'

import { expect, it, onTestFinished } from 'vitest'

import { postgresProgram } from '@/scripts/lib/postgres.mjs'
import { spawnServer } from '@/scripts/lib/serve.mjs'
import { apiClient } from '@/server/testing/client'

import { emptyDatabase, photoFrom, scratchFolder } from './real-mode'

// The demo's data, because it fills every table.
async function serve(databaseUrl, folder) {
  const flags = ['--demo', '--port', '0', '--data-dir', folder]
  const server = await spawnServer(flags, { DEMO_DATABASE_URL: databaseUrl })
  onTestFinished(async () => void (await server.stop()))
  return server
}

const READS = ['/me/properties', '/tickets', '/visits', '/bookings', '/income', '/conversations']

async function everythingSeen(server, accessToken) {
  const owner = apiClient(server.url, async () => accessToken)
  const answers = await Promise.all(READS.map((path) => owner.get(`${path}?limit=100`)))
  for (const { items } of answers) expect(items.length).toBeGreaterThan(0)
  return JSON.stringify(answers, null, 1)
    .replaceAll(server.url, '')
    .replace(/\?expires=[^"]+|"readAt": .*/g, '')
}

it('restores a backup, taken as the docs say while the server runs, on a new installation', async () => {
  const [database, folder] = [await emptyDatabase(), await scratchFolder()]
  const original = await serve(database, folder)
  const signIn = { identifier: '+919000000002', code: '000000' }
  await apiClient(original.url).post('/auth/otp/request', signIn)
  const { accessToken } = await apiClient(original.url).post('/auth/otp/verify', signIn)

  const [newDatabase, newFolder] = [await emptyDatabase(), await scratchFolder()]
  const dump = join(newFolder, 'rental.dump')
  execFileSync(postgresProgram('pg_dump'), ['--format=custom', `--file=${dump}`, database])
  await cp(join(folder, 'photos'), join(newFolder, 'photos'), { recursive: true })
  execFileSync(postgresProgram('pg_restore'), [
    ...['--single-transaction', '--no-owner', `--dbname=${newDatabase}`, dump]
  ])

  const restored = await serve(newDatabase, newFolder)
  const seen = await everythingSeen(restored, accessToken)
  expect(seen).toBe(await everythingSeen(original, accessToken))

  const url = original.url + /\/media\/[\w-]+/.exec(seen)[0]
  expect(await photoFrom(restored, url)).toEqual({
    ...(await photoFrom(original, url)),
    status: 200
  })

  const owner = apiClient(restored.url, async () => accessToken)
  const { items } = await owner.get('/tickets?limit=100')
  const fault = { category: 'other', title: 'Gate', description: 'The gate will not close' }
  const ticket = await owner.post('/tickets', { ...fault, propertyId: items[0].propertyId })
  expect(ticket.number).toBeGreaterThan(Math.max(...items.map(({ number }) => number)))

  const { id } = await owner.patch(`/properties/${items[0].propertyId}`, { rentMonthly: 100 })
  expect((await owner.get('/properties?maxRent=100')).items).toMatchObject([{ id }])
})
