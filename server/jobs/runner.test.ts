import { eq } from 'drizzle-orm'
import { expect, it } from 'vitest'

import { after, HOUR, MINUTE, SECOND } from '@/contract/time'

import { inTransaction } from '../context'
import { jobs } from '../db/schema/system'
import { push } from '../gateways/push'
import { createLog } from '../log'
import { useServer } from '../testing/use-server'
import { job, recurringJob, schedule, unschedule } from './job'

let failuresLeft = 0
let ticks = 0
let onCallOut = async () => {}

const greet = job('test.greet', async (ctx, { userId, title }) => {
  await push(ctx).notify(userId, { category: 'account', kind: 'test', title, body: '', link: '/' })
  if (failuresLeft-- > 0) throw new Error('Not this time')
})
const callOut = job('test.call-out', () => onCallOut(), { callsOut: true })
const tick = recurringJob('test.tick', HOUR, async () => void ticks++)

const server = useServer({
  change: ({ domains }) => ({
    log: createLog('silent'),
    domains: [...domains, { routes: [], jobs: [greet, callOut, tick] }]
  })
})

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

it('takes over a job whose runner went silent, once its lease is over', async () => {
  let calls = 0
  await schedule(server.ctx, callOut, {})
  await new Promise((started) => {
    onCallOut = async () => {
      if (++calls === 1) await new Promise(() => started())
    }
    void server.runJobs()
  })
  await server.runJobs()
  expect(calls).toBe(1)

  server.clock.advance(MINUTE)
  await server.runJobs()
  expect(calls).toBe(2)
})

it('repeats a recurring job once for any number of missed turns', async () => {
  await server.runJobs()
  const before = ticks
  server.clock.advance(5 * HOUR)
  await server.runJobs()
  await server.runJobs()
  expect(ticks - before).toBe(1)
})
