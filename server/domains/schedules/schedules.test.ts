import { eq } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'

import { MAX_RUNNING_SCHEDULES } from '@/contract/schedules'
import { instantAt } from '@/contract/time'

import { inTransaction } from '../../context'
import { schedules } from '../../db/schema/schedules'
import { addListing } from '../../testing/listings'
import { act, addHousehold, addTradesperson, inboxOf, repair } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { takeTurnIfDue } from './turns'

const server = useServer()

const MONTHLY = { count: 1, unit: 'month' }
const DAILY = { count: 1, unit: 'day' }
const TANK = { category: 'cleaning', title: 'Clean the tank', firstDay: '2027-01-31' }

let owner, listing, tenant, plumber, hire, report

beforeEach(async () => {
  ;({ owner, listing, tenant, plumber, hire, report } = await addHousehold(server))
})

const draft = (fields) => ({ propertyId: listing.id, ...TANK, every: MONTHLY, ...fields })
const plan = (fields?, by = owner) => by.post('/schedules', draft(fields))
const read = ({ id }) => owner.get(`/schedules/${id}`)
const change = ({ id }, fields) => owner.patch(`/schedules/${id}`, fields)
const turnsOf = async ({ id }) => (await owner.get(`/schedules/${id}/turns`)).items
const allTickets = async () => (await owner.get('/tickets')).items

async function goTo(day, time?) {
  server.clock.set(instantAt(day, time))
  await server.runJobs()
}

const finish = async (schedule, labourCost = 0) =>
  repair(owner, plumber, (await read(schedule)).openTicket, { labourCost })

describe('a turn', () => {
  it('opens an ordinary ticket on its day in India, and keeps to the month’s end', async () => {
    const schedule = await plan({ assigneeId: plumber.id })
    await goTo('2027-01-30', '23:59')
    expect(await allTickets()).toEqual([])

    await goTo('2027-01-31')
    const [ticket] = await allTickets()
    expect(ticket).toMatchObject({ title: TANK.title, status: 'assigned', assigneeId: plumber.id })
    expect((await owner.get(`/tickets/${ticket.id}`)).scheduleId).toBe(schedule.id)
    expect(await plumber.get(`/tickets/${ticket.id}`)).not.toHaveProperty('scheduleId')
    expect((await inboxOf(owner)).at(-1).title).toBe('New ticket: Cleaning #1')
    expect((await read(schedule)).nextDay).toBe('2027-02-28')

    await finish(schedule, 150_000)
    await goTo('2027-02-28')
    expect((await read(schedule)).nextDay).toBe('2027-03-31')
    expect(await turnsOf(schedule)).toMatchObject([
      { day: '2027-02-28', ticket: { number: 2, status: 'assigned', cost: 0 } },
      { day: '2027-01-31', ticket: { status: 'completed', cost: 150_000 } }
    ])
  })

  it('is one ticket after ten days’ downtime, and with two servers', async () => {
    const schedule = await plan({ firstDay: '2027-01-07', every: DAILY })
    server.clock.set(instantAt('2027-01-17', '09:00'))
    const elsewhere = () => inTransaction(server.ctx, (tx) => takeTurnIfDue(tx, schedule))
    await Promise.all([elsewhere(), elsewhere(), server.runJobs()])

    expect(await allTickets()).toHaveLength(1)
    expect(await turnsOf(schedule)).toHaveLength(1)
    expect((await read(schedule)).nextDay).toBe('2027-01-18')
  })

  it('makes no second ticket while the last is open, and says so', async () => {
    const schedule = await plan()
    await goTo('2027-01-31')
    await goTo('2027-02-28')

    expect(await allTickets()).toHaveLength(1)
    expect(await inboxOf(owner)).toContainEqual(
      expect.objectContaining({
        title: 'Due again: Clean the tank',
        body: '#1 at Sunrise PG is still open, so no new ticket was made.'
      })
    )
    await act(owner, (await read(schedule)).openTicket, 'status', {
      status: 'cancelled',
      note: 'Not needed'
    })
    await goTo('2027-03-31')
    expect((await turnsOf(schedule)).map(({ outcome }) => outcome)).toEqual([
      'opened',
      'last_still_open',
      'opened'
    ])
  })

  it('happens once for a single job on a far day, and at once for today', async () => {
    const far = await plan({ firstDay: '2031-05-01', every: undefined })
    await plan({ firstDay: '2027-01-06', every: null })
    await server.runJobs()
    expect(await allTickets()).toHaveLength(1)
    expect((await owner.try.post(`/schedules/${far.id}/skip`, {})).status).toBe(409)

    await goTo('2031-05-01')
    owner = await server.as(owner)
    expect(await read(far)).toMatchObject({ nextDay: null, openTicket: { number: 2 } })
  })

  it('is no fault: residents cannot join it, and it is never a repeat', async () => {
    const schedule = await plan({ firstDay: '2027-01-07', every: DAILY })
    for (const day of ['2027-01-07', '2027-01-08']) {
      await goTo(day)
      await finish(schedule)
    }
    await goTo('2027-01-09')
    const { openTicket } = await read(schedule)

    expect((await tenant.get('/tickets/properties')).items[0].commonFaults).toEqual([])
    expect((await tenant.try.post(`/tickets/${openTicket.id}/me-too`)).status).toBe(404)
    await report({ category: 'cleaning', title: 'The stairs are dirty' }, owner)
    expect((await allTickets()).filter(({ isRepeat }) => isRepeat)).toEqual([])
  })
})

describe('its assignee', () => {
  it('is dropped on leaving', async () => {
    const imran = await addTradesperson(server, owner)
    const planned = [await plan({ assigneeId: plumber.id }), await plan({ assigneeId: imran.id })]
    await owner.delete(`/staff/${plumber.id}`)
    await owner.delete(`/tradespeople/${imran.id}`)
    for (const schedule of planned) expect((await read(schedule)).assigneeId).toBeNull()

    await goTo('2027-01-31')
    expect(await allTickets()).toMatchObject([{ status: 'submitted' }, { status: 'submitted' }])
    expect((await owner.try.post('/schedules', draft({ assigneeId: plumber.id }))).status).toBe(400)
  })

  it('may be a tradesperson, whose job then waits for its link', async () => {
    const imran = await addTradesperson(server, owner)
    await plan({ assigneeId: imran.id })
    await goTo('2027-01-31')
    expect(await allTickets()).toMatchObject([{ assigneeId: imran.id, jobState: 'assigned' }])
  })
})

describe('a schedule', () => {
  it('makes up nothing for a pause', async () => {
    const schedule = await plan()
    await change(schedule, { paused: true })
    await goTo('2027-03-05')
    expect(await change(schedule, { paused: false })).toMatchObject({ nextDay: '2027-03-31' })
    await server.runJobs()
    expect(await allTickets()).toEqual([])
    await goTo('2027-03-31')
    expect(await allTickets()).toHaveLength(1)
  })

  it('skips one turn however often that day is sent, and takes it back when it is picked', async () => {
    const schedule = await plan()
    const skip = () => owner.try.post(`/schedules/${schedule.id}/skip`, { day: '2027-01-31' })
    const answers = await Promise.all([skip(), skip()])
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409])
    expect((await read(schedule)).nextDay).toBe('2027-02-28')
    expect(await turnsOf(schedule)).toMatchObject([{ outcome: 'skipped', ticket: null }])

    await goTo('2027-01-31')
    await change(schedule, { firstDay: '2027-01-31' })
    await server.runJobs()
    expect(await turnsOf(schedule)).toMatchObject([{ outcome: 'opened' }])
  })

  it('keeps its next day under a new interval, and moves to a new day', async () => {
    const schedule = await plan()
    await goTo('2027-01-31')
    const refused = await owner.try.patch(`/schedules/${schedule.id}`, { firstDay: '2027-01-30' })
    expect(refused.body.error.fields).toEqual({ firstDay: 'Pick today or a later day' })
    expect(await change(schedule, { title: 'Clean both tanks' })).toMatchObject({
      firstDay: '2027-01-31',
      nextDay: '2027-02-28'
    })
    expect(await change(schedule, { every: { count: 3, unit: 'week' } })).toMatchObject({
      nextDay: '2027-02-28'
    })
    const again = await owner.try.patch(`/schedules/${schedule.id}`, { firstDay: '2027-01-31' })
    expect(again.body.error.message).toBe('It has had its turn today. Pick a later day.')

    await finish(schedule)
    await change(schedule, { firstDay: '2027-02-10' })
    await goTo('2027-02-10')
    await goTo('2027-02-28')
    expect(await turnsOf(schedule)).toMatchObject([{ day: '2027-02-10' }, { day: '2027-01-31' }])
    expect((await read(schedule)).nextDay).toBe('2027-03-03')
  })

  it('ends by hand or with its listing, and is then listed last', async () => {
    const annexe = await addListing(server, owner)
    const [ended, gone] = [await plan(), await plan({ propertyId: annexe.id })]
    const [later, sooner] = [
      await plan({ firstDay: '2027-06-01' }),
      await plan({ firstDay: '2027-05-01' })
    ]
    await owner.delete(`/schedules/${ended.id}`)
    await owner.delete(`/properties/${annexe.id}`)
    await goTo('2027-01-31')

    expect(await allTickets()).toEqual([])
    expect((await owner.try.patch(`/schedules/${ended.id}`, { paused: false })).status).toBe(409)
    const first = await owner.get('/schedules?limit=3')
    const rest = await owner.get(`/schedules?cursor=${first.nextCursor}`)
    expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(
      [sooner, later, gone, ended].map(({ id }) => id)
    )
  })

  it('outlives the manager who planned it, and goes with its owner', async () => {
    owner = await server.person('owner')
    listing = await addListing(server, owner)
    const manager = await hire('Manju', { ownerId: owner.id, manages: 'all' })
    const schedule = await plan({}, manager)
    await manager.delete('/me')
    await goTo('2027-01-31')
    expect((await read(schedule)).title).toBe(TANK.title)

    await owner.delete('/me')
    await goTo('2027-02-28')
    expect(await server.ctx.db.$count(schedules, eq(schedules.ownerId, owner.id))).toBe(0)
  })

  it('is refused past a property’s limit', async () => {
    const row = { ...draft(), ownerId: owner.id, nextDay: TANK.firstDay, createdAt: new Date() }
    await server.ctx.db.insert(schedules).values(Array(MAX_RUNNING_SCHEDULES).fill(row))
    expect((await owner.try.post('/schedules', draft())).body.error.code).toBe('too_many_schedules')
  })
})
