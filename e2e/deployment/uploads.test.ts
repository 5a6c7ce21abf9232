import { expect, it } from 'vitest'

import { MAX_LISTING_PHOTOS } from '@/contract/properties/inputs'
import { hugeJpeg, peakMegabytes } from '@/server/testing/heavy-uploads'

import { photoFrom } from './real-mode'
import { never, s3Error, serverWithBucket } from './stand-ins'

const keyed = (key) => ({ 'idempotency-key': key })
const refusalOf = ({ status, body, headers }) => [
  status,
  body.error.code,
  headers.get('retry-after')
]
const UNAVAILABLE = [503, 'storage_unavailable', '5']

it('serves everyone else, in bounded memory, while one tenant sends thirty huge photos', async () => {
  const { server, person, owner } = await serverWithBucket({ DATABASE_POOL_SIZE: '2' })
  const [tenant, huge] = [await person('tenant'), await hugeJpeg()]
  const statuses = []
  const flood = Promise.allSettled(
    Array.from({ length: 30 }, async (_, n) =>
      statuses.push((await tenant.try.upload(huge, keyed(`huge-${n}`))).status)
    )
  )
  await expect.poll(() => statuses.length, { timeout: 90_000 }).toBeGreaterThan(2)

  const picked = await Promise.all(Array.from({ length: MAX_LISTING_PHOTOS }, () => owner.upload()))
  await owner.get('/properties')

  expect(new Set(picked.map(({ id }) => id)).size).toBe(MAX_LISTING_PHOTOS)
  expect(statuses.length).toBeLessThan(30)
  expect(new Set(statuses)).toEqual(new Set([201]))
  if (process.platform === 'linux') expect(await peakMegabytes(server.pid)).toBeLessThan(600)
  await server.stop('SIGKILL')
  await flood
})

it.each([
  ['refuses', s3Error(403, 'AccessDenied')],
  ['fails', s3Error(500, 'InternalError')]
])('answers 503 and leaves no file when the bucket %s', async (_how, failure) => {
  const { bucket, server, owner } = await serverWithBucket()
  bucket.answer = (call) =>
    call.method !== 'DELETE' && call.path.includes('thumb') ? failure : bucket.work(call)

  expect(refusalOf(await owner.try.upload(undefined, keyed('once')))).toEqual(UNAVAILABLE)
  await expect.poll(() => bucket.files.size).toBe(0)

  bucket.answer = bucket.work
  const { url } = await owner.upload(undefined, keyed('once'))
  bucket.answer = () => failure
  expect((await photoFrom(server, url)).status).toBe(503)
  expect(server.output()).toContain(`The photo bucket answered ${failure[0]}`)
})

it('holds no connection while the bucket hangs, and removes a write that lands late', async () => {
  const { bucket, rows, makeDue, owner } = await serverWithBucket({
    DATABASE_POOL_SIZE: '2'
  })
  const stuck = []
  bucket.answer = (call) =>
    call.method === 'PUT' ? stuck.push(call) && never() : bucket.work(call)

  const uploads = Promise.all(['a', 'b', 'c'].map((key) => owner.try.upload(undefined, keyed(key))))
  await expect.poll(() => bucket.mostOpen).toBe(6)
  await owner.get('/properties')
  expect((await uploads).map(refusalOf)).toEqual([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE])

  const promptRemovals = () => rows(`select from jobs where kind like 'media.rem%' and key is null`)
  await expect.poll(promptRemovals).toEqual([])
  stuck.forEach(bucket.work)
  expect(bucket.files.size).toBe(6)
  await makeDue('media.remove-files')
  await expect.poll(() => bucket.files.size).toBe(0)
})

it('removes the files of an upload whose server died, and no others', async () => {
  const { bucket, server, start, makeDue, owner } = await serverWithBucket()
  const { id } = await owner.upload()
  bucket.answer = (call) => bucket.work(call) && never()
  const upload = owner.upload().catch(() => 'lost')
  await expect.poll(() => bucket.files.size).toBe(4)
  await server.stop('SIGKILL')
  expect(await upload).toBe('lost')

  bucket.answer = bucket.work
  await makeDue('media.remove-files')
  await start()
  await expect
    .poll(() => [...bucket.files.keys()].sort())
    .toEqual([`/${id}-full.jpg`, `/${id}-thumb.jpg`])
})
