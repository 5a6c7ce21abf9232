import { afterEach, expect, it, vi } from 'vitest'

import { realParts } from '../real-parts'
import { readRealSettings } from '../settings'
import { realEnvironment } from '../testing/settings'

afterEach(() => vi.unstubAllGlobals())

it.each([
  ['https://s3.ap-south-1.amazonaws.com/photos', '', 'ap-south-1'],
  ['https://photos.s3.ap-south-2.amazonaws.com', '', 'ap-south-2'],
  ['https://s3.amazonaws.com/photos', '', 'us-east-1'],
  ['https://store.example/photos', '', 'us-east-1'],
  ['https://store.example/photos', 'blr1', 'blr1']
])('signs for %s, with S3_REGION "%s", in %s', async (S3_URL, S3_REGION, region) => {
  const fetch = vi.fn(async () => new Response())
  vi.stubGlobal('fetch', fetch)
  const keys = { S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' }

  await realParts(readRealSettings({ ...realEnvironment, ...keys, S3_URL, S3_REGION }))

  expect(fetch.mock.calls[0][0].headers.get('authorization')).toContain(`/${region}/s3/`)
})
