import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test } from 'vitest'

import { createLog } from '../../log'
import { databaseBefore } from '../../testing/database'
import { startTestServer } from '../../testing/server'
import { migrate } from '../migrate'

test('a long removal that 0.2.0 kept restarting finishes, and repeats only a failed batch', async () => {
  const database = await databaseBefore('0011')
  const ids = Array.from({ length: 205 }, () => randomUUID())
  await database.db.execute(sql`
    insert into jobs (kind, payload, run_at, attempts, lease_id)
    values ('media.remove-files', ${JSON.stringify({ ids })}::text::jsonb, '2020-01-01', 8,
      ${randomUUID()})`)
  await migrate(database)

  const asked = []
  const storage = {
    async remove(key) {
      if (asked.push(key) === 1) throw new Error('Not this time')
    }
  }
  const change = () => ({ storage, log: createLog('silent') })
  const server = await startTestServer({ database, change, now: '2027-01-06' })
  onTestFinished(server.close)
  await server.runJobs()
  server.clock.advance(2000)
  await server.runJobs()

  expect(new Set(asked)).toEqual(
    new Set(ids.flatMap((id) => [`${id}-full.jpg`, `${id}-thumb.jpg`]))
  )
  expect(asked.length).toBeGreaterThan(410)
  expect(asked.length).toBeLessThanOrEqual(430)
})
