import { parse } from 'csv-parse/sync'
import { eq, sql } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'

import { DAY, HOUR } from '@/contract/time'

import { actorOf } from '../../actor'
import { workPayments } from '../../db/schema/payables'
import { countingRowsOf } from '../../testing/rows-read'
import { act, addHousehold, inboxOf, repair } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { readPerson } from '../people'
import { dueByJob, pageOfJobs, payablesOf } from './queries'

const server = useServer()

let owner, tenant, plumber, electrician, hire, report

beforeEach(async () => {
  ;({ owner, tenant, plumber, electrician, hire, report } = await addHousehold(server))
})

async function job(partsCost, labourCost, worker = plumber) {
  server.clock.advance(HOUR)
  return repair(owner, worker, await report(), { partsCost, labourCost })
}
const account = (worker = plumber) => `/payables/${worker.id}`
const pay = (amount, reference?) => owner.post(`${account()}/payments`, { amount, reference })
const dueOnJobs = async (query = '') =>
  (await owner.get(`${account()}/jobs${query}`)).items.map(({ due }) => due)

describe('what a worker is owed', () => {
  it('is paid off from the oldest job, on every page', async () => {
    for (const cost of [100, 200, 400]) await job(cost / 2, cost / 2)
    await job(0, 900, electrician)
    await pay(150, 'UPI 4471')

    expect((await owner.get('/payables')).items).toMatchObject([
      { assigneeId: electrician.id, name: 'Suresh Babu', due: 900 },
      { assigneeId: plumber.id, earned: 700, paid: 150, due: 550 }
    ])
    expect(await dueOnJobs()).toEqual([400, 150, 0])
    const { nextCursor } = await owner.get(`${account()}/jobs?limit=1`)
    expect(await dueOnJobs(`?cursor=${nextCursor}`)).toEqual([150, 0])
  })

  it('leaves out what the owner paid directly, or did', async () => {
    const ticket = await job(300, 500)
    await act(owner, await report(), 'fixed-myself', { partsCost: 9000 })
    const dueAfter = async (costs) => {
      await act(owner, ticket, 'costs', costs)
      return (await owner.get(account())).due
    }
    expect(await dueAfter({ paidDirectly: 'parts' })).toBe(500)
    expect(await dueAfter({ partsCost: 400, labourCost: 600 })).toBe(600)
    expect(await dueAfter({ paidDirectly: 'all' })).toBe(0)
    expect((await owner.get('/payables')).items).toEqual([])
  })

  it('is not the worker’s to mark as paid, nor a manager’s to raise unseen', async () => {
    const manager = await hire('Manju', { manages: 'all' })
    const marked = repair(owner, plumber, await report(), { labourCost: 100, paidDirectly: 'all' })
    await expect(marked).rejects.toThrow('403')

    const costs = { labourCost: 20_000, paidDirectly: 'all' }
    const ticket = await act(manager, await report(), 'fixed-myself', costs)
    await act(manager, ticket, 'costs', { paidDirectly: 'nothing' })
    await act(manager, ticket, 'costs', { labourCost: 15_000 })
    expect((await inboxOf(owner)).filter(({ kind }) => kind === 'payable.raised')).toMatchObject([
      { body: 'Manju changed what you owe for it from ₹0 to ₹200.' }
    ])
  })

  it('goes below zero when a paid cost is lowered, and the next job makes it up', async () => {
    const ticket = await job(0, 500)
    await pay(500)
    await act(owner, ticket, 'costs', { labourCost: 300 })
    expect((await owner.get(account())).due).toBe(-200)
    await job(0, 250)
    expect(await dueOnJobs()).toEqual([50, 0])
  })

  it('is theirs to read, and no colleague’s or manager’s', async () => {
    await job(0, 500)
    await pay(200, 'Cash')
    expect(await plumber.get(account())).toMatchObject({ due: 300 })
    expect((await inboxOf(plumber)).at(-1)).toMatchObject({
      title: '₹2 paid to you',
      link: account()
    })
    expect(await electrician.get(account(electrician))).toMatchObject({ due: 0 })
    for (const other of [electrician, await hire('Manju', { manages: 'all' })]) {
      expect((await other.try.get(`${account()}/payments`)).status).toBe(404)
    }
  })

  it('stays when they leave, and is not mixed with what another owner owes', async () => {
    await job(0, 500)
    await owner.delete(`/staff/${plumber.id}`)
    const next = await server.person('owner')
    const invitation = await next.post('/staff', { phone: plumber.phone, name: 'Ravi' })
    await plumber.post(`/me/invitations/${invitation.id}/accept`, {})
    await pay(100)

    expect((await owner.get(account())).due).toBe(400)
    expect(await plumber.get(account())).toMatchObject({ earned: 0, paid: 0 })
    expect((await next.get(`${account()}/payments`)).items).toEqual([])
    expect((await inboxOf(plumber)).filter(({ kind }) => kind === 'payable.paid')).toEqual([])
  })

  it('takes as few rows to read after 2,000 jobs', async () => {
    const { id } = await job(0, 500)
    await server.ctx.db.execute(sql`
      insert into tickets (owner_id, number, property_id, category, description, status, assignee_id,
        labour_cost, created_at, due_at, completed_at, closed_at)
      select owner_id, 1000 + n, property_id, category, description, status, assignee_id,
        labour_cost, created_at, due_at, completed_at, closed_at - n * interval '1 hour'
      from tickets, generate_series(1, 2000) n where id = ${id}`)
    await server.ctx.db.execute(sql`analyze tickets`)
    const actor = actorOf(await readPerson(server.ctx, owner.id))

    const { result, rowsRead } = await countingRowsOf(server.ctx, 'tickets', async (tx) => {
      await pageOfJobs(tx, actor, plumber.id, { limit: 20 })
      return payablesOf(tx, owner.id)
    })
    expect(result).toMatchObject([{ due: 2001 * 500 }])
    expect(rowsRead).toBeLessThan(100)

    const hoursAgo = (hours) => new Date(server.clock.now() - hours * HOUR)
    const dueLongAgo = (tx) => dueByJob(tx, owner.id, hoursAgo(2000), hoursAgo(1997))
    await pay(750)
    expect([...(await dueLongAgo(server.ctx)).values()]).toEqual([500, 250, 0])
    await pay(1990 * 500)
    const settled = await countingRowsOf(server.ctx, 'tickets', dueLongAgo)
    expect(settled.result.size).toBe(0)
    expect(settled.rowsRead).toBeLessThan(100)
  })
})

describe('a payment', () => {
  const send = (amount, headers?) => owner.try.post(`${account()}/payments`, { amount }, headers)

  it('is recorded once for a double tap', async () => {
    await job(0, 500)
    const key = { 'idempotency-key': 'one-tap' }
    await Promise.all([send(100, key), send(100, key)])
    expect((await owner.get(account())).due).toBe(400)

    const whole = await Promise.all([send(400), send(400)])
    expect(whole.map(({ status }) => status).sort()).toEqual([201, 400])
    expect((await owner.get(`${account()}/payments`)).items).toHaveLength(2)
  })

  it('is refused above what is owed, or at zero', async () => {
    await job(0, 50_000)
    expect((await send(50_001)).body.error.fields).toEqual({
      amount: 'Ravi Kumar is owed only ₹500'
    })
    expect((await send(0)).body.error.message).toBe('Enter an amount above zero')
  })

  it('is undone once, and stays in the list', async () => {
    await job(0, 500)
    const { id } = await pay(200)
    const undo = () => owner.delete(`${account()}/payments/${id}`)
    await Promise.all([undo(), undo()])
    expect((await owner.get(account())).due).toBe(500)
    expect((await plumber.get(`${account()}/payments`)).items).toMatchObject([
      { amount: 200, undoneAt: server.clock.now().toISOString() }
    ])
  })

  it('keeps its amount and loses its reference with the worker’s account', async () => {
    await job(0, 500)
    const { id } = await pay(200, 'ravi@okbank')
    await plumber.delete('/me')
    const stored = await server.ctx.db.select().from(workPayments).where(eq(workPayments.id, id))
    expect(stored).toMatchObject([{ amount: 200, reference: null }])
    expect((await owner.get('/payables')).items).toMatchObject([{ name: 'Deleted user', due: 300 }])
  })
})

describe('the monthly report', () => {
  it('gives spending by person, what is unpaid of it, and residents’ shares', async () => {
    const first = await job(10_000, 40_000)
    await act(owner, await job(7000, 0, electrician), 'costs', { paidDirectly: 'all' })
    await owner.put(`/tickets/${first.id}/resident-share`, { amount: 15_000, reason: 'Cloth' })
    server.clock.advance(30 * DAY)
    await job(0, 30_000)
    await pay(20_000)

    const january = await owner.get('/reports/maintenance?month=2027-01')
    expect(january.residentShares).toEqual({ total: 15_000, settled: 0 })
    expect(january.byPerson).toMatchObject([
      { name: 'Ravi Kumar', parts: 10_000, labour: 40_000, paid: 20_000, unpaid: 30_000 },
      { name: 'Suresh Babu', paid: 7000, unpaid: 0 }
    ])
    expect((await owner.get('/reports/maintenance')).byPerson).toMatchObject([
      { paid: 0, unpaid: 30_000 }
    ])

    await act(owner, first, 'resident-share/settle')
    const csvOf = async (reader) =>
      parse(await reader.get('/reports/maintenance.csv?month=2027-01'), { bom: true })
    const lines = await csvOf(owner)
    const person = lines.find(([name]) => name === 'Ravi Kumar')
    expect(person.slice(4, 11)).toEqual(['100', '400', '500', '200', '300', '150', '150'])
    expect(lines.at(-2).slice(-4)).toEqual(['200', '300', '150', '150'])

    const manager = await hire('Manju', { manages: 'all' })
    expect((await csvOf(manager)).at(-2).slice(-4)).toEqual(['', '', '150', '150'])
    expect((await manager.get('/reports/maintenance')).byPerson[0]).not.toHaveProperty('unpaid')
    expect((await tenant.try.get('/payables')).status).toBe(403)
  })
})
