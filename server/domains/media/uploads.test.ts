import { once } from 'node:events'
import { request } from 'node:http'

import { sql } from 'drizzle-orm'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { MAX_PHOTO_BYTES, MAX_UPLOADS_AT_ONCE } from '@/contract/media'
import { HOUR } from '@/contract/time'

import { inTransaction } from '../../context'
import { createLog } from '../../log'
import { jpeg } from '../../testing/images'
import { useServer } from '../../testing/use-server'

const PATIENTLY = { timeout: 60_000 }
const files = new Set()
let writesHeld

const storage = {
  async put(key) {
    files.add(key)
    await writesHeld
  },
  remove: async (key) => void files.delete(key)
}
const server = useServer({ change: () => ({ storage, log: createLog('silent') }) })

beforeEach(() => files.clear())
afterEach(() => vi.restoreAllMocks())

/** Starts the uploads and stops each at its write. The result lets them go, and gives the answers. */
async function stopAtWrite(uploads) {
  const expected = files.size + 2 * uploads.length
  let release
  writesHeld = new Promise((resolve) => (release = resolve))
  const answers = Promise.all(uploads.map((upload) => upload()))
  await expect.poll(() => files.size, PATIENTLY).toBe(expected)
  return () => (release(), answers)
}

const asManyAsAllowed = (upload) => Array(MAX_UPLOADS_AT_ONCE).fill(upload)
const statusesOf = (answers) => [...new Set(answers.map(({ status }) => status))]
const refusalOf = ({ status, headers }) => [status, headers.get('retry-after')]

describe('a crowd of uploads', { timeout: 180_000 }, () => {
  it('is refused past one person’s share, then for heavy senders, and last for everyone', async () => {
    const people = await Promise.all(Array.from({ length: 7 }, () => server.person('owner')))
    const largest = Buffer.concat([await jpeg()], MAX_PHOTO_BYTES)
    const sendLargest = (senders, count) =>
      stopAtWrite(senders.flatMap((each) => Array(count).fill(() => each.try.upload(largest))))

    const stopped = [await sendLargest(people.slice(0, 2), MAX_UPLOADS_AT_ONCE)]
    expect(refusalOf(await people[0].try.upload())).toEqual([429, '5'])
    stopped.push(await sendLargest([people[2]], 8))
    expect(refusalOf(await people[2].try.upload())).toEqual([503, '5'])
    stopped.push(await sendLargest(people.slice(3, 6), 8))
    expect(refusalOf(await people[6].try.upload())).toEqual([503, '5'])

    for (const finish of stopped) expect(statusesOf(await finish())).toEqual([201])
    expect(statusesOf(await Promise.all(people.map((each) => each.try.upload())))).toEqual([201])
  })

  const whileKeysAreLocked = (work) =>
    inTransaction(server.ctx, async (tx) => {
      await tx.db.execute(sql`lock table idempotency_keys`)
      await work()
    })

  it.each([
    ['before it is read', whileKeysAreLocked],
    ['while it is being read', (work) => work()]
  ])('gives back the place of one that is cut off %s', async (_when, during) => {
    const tenant = await server.person('tenant')
    const headers = {
      authorization: `Bearer ${await tenant.accessToken()}`,
      'content-type': 'multipart/form-data; boundary=b',
      'idempotency-key': 'cut-off'
    }
    const start = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf'
    await during(async () => {
      const upload = request(`${server.url}/media`, { method: 'POST', headers })
      await new Promise((sent) => upload.write(start, sent))
      await server.anonymous.get('/health')
      await once(upload.destroy(), 'error')
      await server.anonymous.get('/health')
    })

    // It may not have given its place back yet.
    const upload = () => vi.waitFor(() => tenant.upload(), PATIENTLY)
    const finish = await stopAtWrite(asManyAsAllowed(upload))
    expect(await finish()).toHaveLength(MAX_UPLOADS_AT_ONCE)
  })
})

describe('no file is left without its photo', () => {
  async function filesAfterJobs() {
    await server.runJobs()
    return files.size
  }

  it('by repeats of a key, at once or later', async () => {
    const tenant = await server.person('tenant')
    const upload = () => tenant.upload(undefined, { 'idempotency-key': 'same' })
    const answers = await (await stopAtWrite([upload, upload, upload]))()
    const { id } = await upload()

    expect([files.size, answers.map((each) => each.id)]).toEqual([6, [id, id, id]])
    await server.runJobs()
    expect([...files]).toEqual([`${id}-full.jpg`, `${id}-thumb.jpg`])
  })

  it('when the account is deleted during the upload', async () => {
    const tenant = await server.person('tenant')
    const finish = await stopAtWrite([() => tenant.try.upload()])
    await tenant.delete('/me')

    expect([statusesOf(await finish()), await filesAfterJobs()]).toEqual([[401], 0])
  })

  it('when its row cannot be written', async () => {
    const tenant = await server.person('tenant')
    vi.spyOn(server.ctx.database, 'transaction').mockRejectedValueOnce(new Error('Lost'))

    expect([(await tenant.try.upload()).status, await filesAfterJobs()]).toEqual([500, 0])
  })
})

describe('no photo is left without its files', () => {
  it('when the answer to its commit is lost', async () => {
    const tenant = await server.person('tenant')
    const { transaction } = server.ctx.database
    vi.spyOn(server.ctx.database, 'transaction').mockImplementationOnce((work) =>
      transaction(work).then(() => Promise.reject(new Error('Lost')))
    )
    const headers = { 'idempotency-key': 'lost' }
    expect((await tenant.try.upload(undefined, headers)).status).toBe(500)
    server.clock.advance(HOUR)
    await server.runJobs()

    const { id } = await tenant.upload(undefined, headers)
    expect([...files]).toEqual([`${id}-full.jpg`, `${id}-thumb.jpg`])
  })

  it('when its write outlasts the clean-up', async () => {
    const tenant = await server.person('tenant')
    const finish = await stopAtWrite([() => tenant.try.upload()])
    server.clock.advance(HOUR)
    await server.runJobs()

    expect(statusesOf(await finish())).toEqual([503])
    const { rows } = await server.ctx.db.execute(
      sql`select from photos where uploader_id = ${tenant.id}`
    )
    expect(rows).toEqual([])
  })
})
