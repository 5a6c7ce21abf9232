import { setTimeout as pause } from 'node:timers/promises'

import { expect, it } from 'vitest'

import { s3Error, serverWithBucket } from './stand-ins'

const REMOVAL = 'media.remove-files'

it('removes a deleted owner’s 2,000 photos from a slow bucket, each file once', async () => {
  const { bucket, server, rows, owner } = await serverWithBucket()
  const photos = await rows(`
    insert into photos (id, uploader_id, width, height, created_at)
    select gen_random_uuid(), id, 1, 1, now() from users, generate_series(1, 2000) returning id`)
  for (const { id } of photos) bucket.files.set(`/${id}-full.jpg`).set(`/${id}-thumb.jpg`)
  let calls = 0
  bucket.answer = (call) => pause(25, ++calls).then(() => bucket.work(call))

  await owner.delete('/me')

  const left = () => rows(`select from jobs where kind = '${REMOVAL}'`)
  await expect.poll(left, { timeout: 120_000, interval: 250 }).toEqual([])
  expect([bucket.files.size, calls]).toEqual([0, 4000])
  expect(server.output()).not.toContain('A job')
})

it('renews the lease of a job that waits on the bucket, and says when it keeps failing', async () => {
  const { bucket, server, rows, makeDue, owner } = await serverWithBucket()
  await owner.upload()
  let fail
  const failure = new Promise((resolve) => (fail = () => resolve(s3Error(500, 'InternalError'))))
  bucket.answer = () => failure
  await owner.delete('/me')

  const firstEnds = new Map()
  async function hasBeenRenewed() {
    const [job] = await rows(`select lease_id, run_at from jobs where kind = '${REMOVAL}'`)
    if (!firstEnds.has(job.lease_id)) firstEnds.set(job.lease_id, job.run_at)
    return job.lease_id !== null && job.run_at > firstEnds.get(job.lease_id)
  }
  await expect.poll(hasBeenRenewed).toBe(true)

  fail()
  await expect
    .poll(() => makeDue(REMOVAL).then(server.output))
    .toMatch(/"level":50.*"job":"media.remove-files".*"attempts":4,"msg":"A job keeps failing"/)

  bucket.answer = bucket.work
  await expect.poll(() => makeDue(REMOVAL).then(() => bucket.files.size)).toBe(0)
})
