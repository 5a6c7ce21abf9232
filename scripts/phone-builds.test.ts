import { spawnSync } from 'node:child_process'
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { describe, expect, it, onTestFinished } from 'vitest'

import appConfig from '@/app.config'
import { PRODUCT_NAME } from '@/contract/product'

import { root } from './lib/run.mjs'
import { checkServerAddress } from './lib/server-address.cjs'

const json = (path) => JSON.parse(readFileSync(join(root, path), 'utf8'))

describe('the server’s address in a release build', () => {
  const check = (server, DEMO_BUILD) => () =>
    checkServerAddress({ EXPO_PUBLIC_API_URL: server, DEMO_BUILD })

  it.for([[undefined], [''], ['', '1']])('cannot be missing: %j', (settings) =>
    expect(check(...settings)).toThrow('needs EXPO_PUBLIC_API_URL')
  )

  it.for([
    ['http://rent.example'],
    ['http://localhost.rent.example'],
    ['https://'],
    ['rent.example'],
    ['192.168.1.20:3000', '1']
  ])('cannot be %j', (settings) => expect(check(...settings)).toThrow('needs an https:// server'))

  it.for([['https://rent.example'], ['http://127.0.0.1:3000'], ['http://192.168.1.20:3000', '1']])(
    'can be %j',
    (settings) => expect(check(...settings)).not.toThrow()
  )
})

it('gives the app the name that its codes and checkout use', () => {
  expect(appConfig({}, {}).name).toBe(PRODUCT_NAME)
})

it('builds the server on install, but not in a phone’s cloud build', () => {
  const folder = mkdtempSync(join(tmpdir(), 'prepare-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  copyFileSync(join(root, 'scripts/prepare.mjs'), join(folder, 'prepare.mjs'))
  writeFileSync(join(folder, 'build.mjs'), 'process.stdout.write("built")')
  const printed = (env) =>
    String(spawnSync(process.execPath, ['prepare.mjs'], { cwd: folder, env }).stdout)
  expect([printed({}), printed({ EAS_BUILD: 'true' })]).toEqual(['built', ''])
})

describe('the packages', () => {
  const { dependencies, devDependencies } = json('package.json')

  it('of the server include none that prebuild copies there', () => {
    expect(Object.keys(dependencies).filter((name) => /^(expo|react)\b/.test(name))).toEqual([])
  })

  it('include a map that survives remounted markers on iOS, which Expo’s own choice does not', () => {
    const version = devDependencies['react-native-maps']
    expect(version.localeCompare('1.29.11', 'en', { numeric: true })).toBeGreaterThanOrEqual(0)
  })
})
