import { eq, sql } from 'drizzle-orm'
import { afterEach, expect, it, vi } from 'vitest'

import { after, HOUR, MINUTE, SECOND } from '@/contract/time'

import { inTransaction } from '../context'
import { jobs } from '../db/schema/system'
import { sendTestNotice } from '../testing/notices'
import { createLog } from '../log'
import { countingRowsOf } from '../testing/rows-read'
import { useServer } from '../testing/use-server'
import { job, recurringJob, schedule, unschedule } from './job'
import { leaseNext, RENEW_EVERY } from './leases'

let failuresLeft = 0
let ticks = 0
let onCallOut = async () => {}

const greet = job('test.greet', async (ctx, { userId, title }) => {
  await sendTestNotice(ctx, userId, { title })
  if (failuresLeft-- > 0) throw new Error('Not this time')
})
const callOut = job('test.call-out', () => onCallOut(), { callsOut: 'storage' })
const tick = recurringJob('test.tick', HOUR, async () => void ticks++)

const server = useServer({
  change: ({ domains }) => ({
    log: createLog('silent'),
    domains: [...domains, { routes: [], jobs: [greet, callOut, tick] }]
  })
})

afterEach(() => vi.restoreAllMocks())

async function titlesAfterJobs(person) {
  await Promise.all([server.runJobs(), server.runJobs(), server.runJobs()])
  return (await person.get('/notifications')).items.map(({ title }) => title)
}

it('runs a job once when it falls due, however many runners look, and leaves no row', async () => {
  const tenant = await server.person('tenant')
  const at = after(server.clock.now(), MINUTE)
  await schedule(server.ctx, greet, { userId: tenant.id, title: 'Due' }, { at })
  expect(await titlesAfterJobs(tenant)).toEqual([])

  server.clock.set(at)
  expect(await titlesAfterJobs(tenant)).toEqual(['Due'])
  expect(await server.ctx.db.select().from(jobs).where(eq(jobs.kind, greet.kind))).toEqual([])
})

it('forgets a job that was rolled back, replaced or withdrawn', async () => {
  const tenant = await server.person('tenant')
  const plan = (ctx, title, key) => schedule(ctx, greet, { userId: tenant.id, title }, { key })
  const undone = inTransaction(server.ctx, async (tx) => {
    await plan(tx, 'Rolled back')
    throw new Error('Undo')
  })
  await expect(undone).rejects.toThrow('Undo')
  await plan(server.ctx, 'Replaced', 'a')
  await plan(server.ctx, 'Kept', 'a')
  await plan(server.ctx, 'Withdrawn', 'b')
  await unschedule(server.ctx, greet, ['b'])
  expect(await titlesAfterJobs(tenant)).toEqual(['Kept'])
})

it('undoes a failed job, unheard, and tries it again after a pause', async () => {
  const tenant = await server.person('tenant')
  const socket = await tenant.connect()
  failuresLeft = 1
  await schedule(server.ctx, greet, { userId: tenant.id, title: 'Second try' })
  expect(await titlesAfterJobs(tenant)).toEqual([])

  server.clock.advance(2 * SECOND)
  expect(await titlesAfterJobs(tenant)).toEqual(['Second try'])
  await socket.caughtUp()
  expect(socket.heard('notification:new')).toHaveLength(1)
})

/** Starts the job on a runner that never finishes it, and gives what renews that runner's lease. */
async function startAndHang() {
  const timers = vi.spyOn(globalThis, 'setInterval')
  await new Promise((started) => {
    onCallOut = () => new Promise(() => started())
    void server.runJobs()
  })
  const index = timers.mock.calls.findLastIndex(([, every]) => every === RENEW_EVERY)
  clearInterval(timers.mock.results[index].value)
  onCallOut = vi.fn(async () => {})
  return timers.mock.calls[index][0]
}

it('leaves a job to a runner that renews its lease, and takes it over from a silent one', async () => {
  await schedule(server.ctx, callOut, {})
  const renew = await startAndHang()
  for (let turn = 0; turn < 3; turn++) {
    server.clock.advance(50 * SECOND)
    await renew()
    await server.runJobs()
  }
  expect(onCallOut).not.toHaveBeenCalled()

  server.clock.advance(MINUTE)
  await server.runJobs()
  expect(onCallOut).toHaveBeenCalledOnce()
})

it('says that a job keeps failing, though each attempt only went silent', async () => {
  const logged = vi.spyOn(server.ctx.log, 'error')
  await schedule(server.ctx, callOut, {})
  for (let attempt = 0; attempt < 3; attempt++) {
    await startAndHang()
    server.clock.advance(MINUTE)
  }
  expect(logged).not.toHaveBeenCalled()

  await server.runJobs()
  expect(logged.mock.calls).toEqual([
    [expect.objectContaining({ job: callOut.kind, attempts: 4 }), 'A job keeps failing']
  ])
})

it('finds a job without reading through another kind’s backlog', async () => {
  await server.ctx.db.execute(sql`
    insert into jobs (kind, payload, run_at)
    select 'test.backlog', '{}', '2000-01-01' from generate_series(1, 5000)`)
  await schedule(server.ctx, { kind: 'test.wanted' }, {})
  await server.ctx.db.execute(sql`analyze jobs`)

  const { result, rowsRead } = await countingRowsOf(server.ctx, 'jobs', (tx) =>
    leaseNext(tx, ['test.absent', 'test.wanted'])
  )
  expect(result.kind).toBe('test.wanted')
  expect(rowsRead).toBeLessThan(10)
})

it('repeats a recurring job once for any number of missed turns', async () => {
  await server.runJobs()
  const before = ticks
  server.clock.advance(5 * HOUR)
  await server.runJobs()
  await server.runJobs()
  expect(ticks - before).toBe(1)
})
