import { setTimeout as pause } from 'node:timers/promises'

import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, it, onTestFinished } from 'vitest'

import { MINUTE } from '@/contract/time'
import { freePort } from '@/scripts/lib/ports.mjs'
import { startPostgres } from '@/scripts/lib/postgres.mjs'
import { spawnServer } from '@/scripts/lib/serve.mjs'
import { migrate } from '@/server/db/migrate'
import { connectToPostgres } from '@/server/db/postgres'
import { createLog } from '@/server/log'
import { startTestServer } from '@/server/testing/server'

import { bookingRaces, chatter, interruptions, repairs, visitRaces } from './mixed-load'
import { scratchFolder } from './real-mode'

const KILLS = 20

it('loses and doubles nothing through 20 kills of two servers and a crash of PostgreSQL', async () => {
  const postgres = await startPostgres()
  onTestFinished(postgres.stop)
  const log = createLog('silent')
  const database = connectToPostgres(postgres.url, log)
  await migrate(database)
  const setUp = await startTestServer({ database, change: () => ({ log }) })
  onTestFinished(setUp.close)
  await database.db.execute(sql`update installation set seeded_at = now()`)

  const ports = [await freePort(), await freePort()]
  const flags = ['--demo', '--data-dir', await scratchFolder(), '--port']
  const start = (port) => spawnServer([...flags, String(port)], { DEMO_DATABASE_URL: postgres.url })
  const servers = await Promise.all(ports.map(start))
  onTestFinished(async () => void (await Promise.all(servers.map((each) => each.stop()))))

  const urls = servers.map(({ url }) => url)
  const kinds = [repairs, repairs, visitRaces, bookingRaces, chatter]
  const workloads = await Promise.all(kinds.map((kind) => kind(setUp, urls)))
  let isOver = false
  const rounds = Promise.all(
    workloads.map(async ({ round }) => {
      let count = 0
      for (; !isOver; count++) await round()
      return count
    })
  )

  async function wreakHavoc() {
    const plan = fc.sample(fc.tuple(fc.nat(1), fc.nat(500)), KILLS)
    for (const [kill, [victim, delay]] of plan.entries()) {
      await pause(delay)
      if (isOver) return
      await servers[victim].stop('SIGKILL')
      servers[victim] = await start(ports[victim])
      if (kill === KILLS / 2) postgres.crashAndRestart()
    }
  }
  await Promise.race([wreakHavoc(), rounds]).finally(() => (isOver = true))
  expect(Math.min(...(await rounds))).toBeGreaterThan(5)
  expect(interruptions.count).toBeGreaterThan(0)

  // Past the leases of the jobs that died with their servers.
  setUp.clock.advance(5 * MINUTE)
  await setUp.runJobs()
  for (const { check } of workloads) await check()
})
