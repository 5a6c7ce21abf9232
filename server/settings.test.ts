import { expect, it } from 'vitest'

import { readRealSettings } from './settings'
import { realEnvironment } from './testing/settings'

function faultsOf(environment) {
  try {
    readRealSettings(environment)
    return []
  } catch ({ message }) {
    return message
      .split('\n')
      .slice(1)
      .map((line) => line.trim())
  }
}

it('names every missing setting at once, counting a blank as missing', () => {
  const named = faultsOf({ DATABASE_URL: '  ' }).map(
    (line) => /^(\w+) is missing: \w/.exec(line)[1]
  )
  expect(named.sort()).toEqual(Object.keys(realEnvironment).sort())
})

it('asks for a bucket’s keys in place of a folder', () => {
  const environment = {
    ...realEnvironment,
    DATA_DIR: undefined,
    S3_URL: 'https://s3.example/photos'
  }
  expect(faultsOf(environment).map((line) => line.split(' ')[0])).toEqual([
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY'
  ])
})

it.each([
  ['PUBLIC_URL', 'http://rent.example', 'must start with https://, unless it is on this machine'],
  ['PUBLIC_URL', 'rent.example', 'must start with https:// or http://'],
  ['PUBLIC_URL', 'https://example.com/rent', 'must have no path'],
  ['SMS_URL', 'http://sms.example', 'must start with https://, unless it is on this machine'],
  ['SIGNING_SECRET', 'hunter2', 'must have at least 32 characters'],
  ['PORT', 'eighty', 'must be a whole number from 0 to 65535'],
  ['MAP_TILE_URL', 'https://tiles.example/a.png', 'must contain {z}, {x} and {y}']
])('refuses %s=%s', (name, value, fault) => {
  expect(faultsOf({ ...realEnvironment, [name]: value })).toEqual([`${name} ${fault}`])
})

it('tidies what is only untidy', () => {
  const settings = readRealSettings({ ...realEnvironment, PUBLIC_URL: ' https://Rent.Example/ ' })
  expect(settings).toMatchObject({ PUBLIC_URL: 'https://rent.example', HOST: '127.0.0.1' })
})
