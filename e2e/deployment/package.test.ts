import { execFile } from 'node:child_process'
import { readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'

import { expect, it, onTestFinished } from 'vitest'

import { root } from '@/scripts/lib/run.mjs'
import { spawnServer } from '@/scripts/lib/serve.mjs'
import { apiClient } from '@/server/testing/client'

import { photoFrom, scratchFolder } from './real-mode'

// As from a shell: without what npm and Vitest have added to this process's environment.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_(registry|cache))|NODE_ENV|VITEST)/.test(name)
  )
)
const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, env })

const sources = {
  async 'npm pack'(folder) {
    await npm(root, 'pack', '--pack-destination', folder)
    return join(folder, (await readdir(folder))[0])
  },
  'a git URL': async () => `git+${pathToFileURL(root).href.replace(/\/$/, '')}`
}

it.for(Object.keys(sources))('runs the whole demo when installed from %s', async (source) => {
  const folder = await scratchFolder()
  const address = await sources[source](folder)
  await writeFile(join(folder, 'package.json'), '{}')
  await npm(folder, 'install', '--prefer-offline', '--no-audit', '--no-fund', address)

  const flags = ['--demo', '--port', '0', '--data-dir', join(folder, 'data')]
  const server = await spawnServer(flags, {}, join(folder, 'node_modules/.bin/rental-platform'))
  onTestFinished(async () => void (await server.stop()))

  const anyone = apiClient(server.url)
  const signIn = { identifier: '+919000000001', code: '000000' }
  await anyone.post('/auth/otp/request', signIn)
  const { accessToken } = await anyone.post('/auth/otp/verify', signIn)
  const tenant = apiClient(server.url, async () => accessToken)
  const [found] = (await tenant.get('/properties?q=bangalore')).items
  const { photos } = await tenant.get(`/properties/${found.id}`)
  expect((await photoFrom(server, photos[0].url)).status).toBe(200)
  expect((await anyone.get('/map/tiles/country/4/11/7.png')).length).toBeGreaterThan(1000)

  // Every script and asset that the page names, and that those name in turn.
  const paths = new Set(['/app/'])
  for (const path of paths) {
    const text = await anyone.get(path)
    for (const [named] of text.matchAll(/\/app\/(_expo|assets)\/[^"'\s]+\.\w+/g)) paths.add(named)
  }
  expect([...paths]).toContainEqual(expect.stringMatching(/lazyScreens-\w+\.js$/))
})
