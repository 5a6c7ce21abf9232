import fc from 'fast-check'
import { beforeEach, describe, expect, test } from 'vitest'

import { act, addHousehold, addTradesperson, inboxOf, sendJob, tryTo } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()
let owner, tenant, neighbour, plumber, electrician, listing, hire, report
beforeEach(async () => {
  ;({ owner, tenant, neighbour, plumber, electrician, listing, hire, report } =
    await addHousehold(server))
})

const read = (person, { id }) => person.get(`/tickets/${id}`)
const task = async (fields = {}, by = tenant, to = plumber) =>
  act(owner, await report(fields, by), 'assign', { assigneeId: to.id })
const quote = async (ticket, amount, more = {}, by = plumber) =>
  (await act(by, ticket, 'quotes', { amount, ...more })).quotes.at(-1)
const answer = (person, ticket, { id }, verb = 'approve', body = {}) =>
  person.try.post(`/tickets/${ticket.id}/quotes/${id}/${verb}`, body)
const move = (ticket, status, more = {}) => act(plumber, ticket, 'status', { status, ...more })
const setLimits = (limits) => owner.patch('/tickets/quote-limits', limits)
const statusesOf = async (ticket) => (await read(owner, ticket)).quotes.map(({ status }) => status)
const onToday = async (person) =>
  (await person.get('/today')).quotesToAnswer.items.map(({ amount }) => amount)
const titlesOf = async (person) => (await inboxOf(person)).map(({ title }) => title)
const allSeenBy = async (person, { id }) =>
  JSON.stringify([
    await read(person, { id }),
    await person.get(`/tickets/${id}/timeline`),
    await person.get('/tickets'),
    await inboxOf(person)
  ])

test('a quote waits on Today and holds up completion, and the resident sees only the wait', async () => {
  const ticket = await task()
  const photo = await plumber.upload()
  const sent = await quote(ticket, 123_456, { note: 'Brass mixer', photos: [photo.url] })
  expect(sent).toMatchObject({ status: 'pending', note: 'Brass mixer', photos: [{ id: photo.id }] })
  expect(await onToday(owner)).toEqual([123_456])
  expect((await titlesOf(owner)).slice(1)).toEqual(['Ravi Kumar quotes ₹1,234.56: Plumbing #1'])

  await move(ticket, 'in_progress')
  expect((await read(tenant, ticket)).waitingOn).toBe('owner')
  expect(await tryTo(plumber, ticket, 'status', { status: 'completed' })).toBe(409)
  expect(await tryTo(plumber, ticket, 'waiting', { waitingOn: null })).toBe(409)

  const { body } = await answer(owner, ticket, sent, 'approve', { note: 'Brass is fine' })
  expect(body).toMatchObject({ approvedAmount: 123_456, waitingOn: null, waitingQuoteId: null })
  expect(await onToday(owner)).toEqual([])
  expect((await titlesOf(plumber)).at(-1)).toBe('Plumbing #1: Quote of ₹1,234.56 approved')
  await move(ticket, 'completed', { labourCost: 123_457 })
  const leaks = new RegExp(`12345[67]|1,234|quote|approved|brass|${photo.id}`, 'i')
  expect(await allSeenBy(tenant, ticket)).not.toMatch(leaks)
})

test('only the amount that was seen is approved, when an approval races a revised quote', async () => {
  for (let round = 0; round < 6; round++) {
    const ticket = await task()
    const seen = await quote(ticket, 100_000)
    const racers = [() => answer(owner, ticket, seen), () => quote(ticket, 900_000)]
    const results = await Promise.all((round % 2 ? racers.reverse() : racers).map((go) => go()))
    const wasApproved = results[round % 2].status === 200
    expect(await statusesOf(ticket)).toEqual([wasApproved ? 'approved' : 'replaced', 'pending'])
    expect((await read(owner, ticket)).approvedAmount).toBe(wasApproved ? 100_000 : 0)
  }
})

test('a stale answer says what changed, and a repeated one changes nothing', async () => {
  const ticket = await task()
  const first = await quote(ticket, 100_000)
  const second = await quote(ticket, 150_000)
  expect((await answer(owner, ticket, first)).body.error.message).toBe('The quote is now ₹1,500')
  const { events } = (await answer(owner, ticket, second, 'decline')).body
  expect((await answer(owner, ticket, second, 'decline')).body.events).toEqual(events)
  expect((await answer(owner, ticket, second)).body.error.code).toBe('quote_answered')
  expect((await answer(owner, await task(), second)).status).toBe(404)
  expect((await answer(plumber, ticket, second)).status).toBe(403)
})

test.each([
  ['approved', 'part', (ticket, sent) => answer(owner, ticket, sent)],
  [
    'left by its worker',
    'part',
    (ticket) => act(owner, ticket, 'assign', { assigneeId: electrician.id })
  ],
  [
    'approved after the work began',
    null,
    (ticket, sent) => move(ticket, 'in_progress').then(() => answer(owner, ticket, sent))
  ]
])(
  'once a quote is %s, a job that waited for a part waits for %s',
  async (_how, waitingOn, end) => {
    const ticket = await task()
    await act(plumber, ticket, 'waiting', { waitingOn: 'part', waitingUntil: '2027-01-20' })
    await quote(ticket, 100)
    const sent = await quote(ticket, 200)
    expect((await read(tenant, ticket)).waitingOn).toBe('owner')
    await end(ticket, sent)
    expect(await read(tenant, ticket)).toMatchObject({
      waitingOn,
      waitingUntil: waitingOn && '2027-01-20'
    })
  }
)

describe('limits', () => {
  test('approve a small quote at once, with no wait for the resident to see', async () => {
    await setLimits({ automaticLimit: 50_000 })
    const ticket = await task()
    const before = await allSeenBy(tenant, ticket)
    expect((await quote(ticket, 50_000)).status).toBe('approved')
    expect(await allSeenBy(tenant, ticket)).toBe(before)

    expect((await quote(ticket, 50_001)).status).toBe('pending')
    await quote(ticket, 40_000)
    expect(await read(owner, ticket)).toMatchObject({ approvedAmount: 40_000, waitingOn: null })
  })

  test('let a manager answer within theirs, but never their own quote', async () => {
    const manager = await hire('Lakshmi', { manages: [listing.id] })
    const [small, large, own] = [await task(), await task(), await task({}, tenant, manager)]
    const [low, high] = [await quote(small, 200_000), await quote(large, 200_001)]
    const theirs = await quote(own, 100, {}, manager)
    expect((await answer(manager, small, low)).status).toBe(403)
    expect(await onToday(manager)).toEqual([])

    await setLimits({ managerLimit: 200_000 })
    expect(await setLimits({ automaticLimit: 1 })).toMatchObject({ managerLimit: 200_000 })
    expect(await onToday(manager)).toEqual([200_000])
    const tickets = await Promise.all([small, large, own].map((each) => read(manager, each)))
    expect(tickets.map(({ quotes }) => quotes[0].canAnswer)).toEqual([true, false, false])
    for (const verb of ['approve', 'decline']) {
      expect((await answer(manager, large, high, verb)).body.error.message).toContain('₹2,000')
    }
    expect((await answer(manager, own, theirs)).status).toBe(403)
    expect(await tryTo(manager, own, 'fixed-myself')).toBe(409)
    expect((await answer(manager, small, low)).status).toBe(200)
  })

  test('go with the owner’s account', async () => {
    const leaver = await server.person('owner')
    await leaver.patch('/tickets/quote-limits', { automaticLimit: 100 })
    await leaver.delete('/me')
    const left = `select from quote_limits where owner_id = '${leaver.id}'`
    expect((await server.ctx.db.execute(left)).rows).toEqual([])
  })
})

describe('the final bill', () => {
  test.each([
    ['approve', 100_000, []],
    ['approve', 130_000, ['Bill of ₹1,300 is ₹300 above the quote: Plumbing #1']],
    ['decline', 20_000, ['Bill of ₹200 is not approved: Plumbing #1']]
  ])('after %s of ₹1,000, at %i paise', async (verb, labourCost, flags) => {
    const ticket = await task()
    await answer(owner, ticket, await quote(ticket, 100_000), verb)
    await move(ticket, 'in_progress')
    await move(ticket, 'completed', { labourCost })
    expect((await titlesOf(owner)).filter((title) => title.startsWith('Bill'))).toEqual(flags)
  })

  test('of an emergency needs no answer first', async () => {
    const ticket = await task({ urgency: 'emergency' })
    const sent = await quote(ticket, 100_000)
    await move(ticket, 'in_progress')
    await move(ticket, 'completed', { partsCost: 100_000 })
    expect(await statusesOf(ticket)).toEqual(['withdrawn'])
    expect((await answer(owner, ticket, sent)).status).toBe(409)
    expect(await onToday(owner)).toEqual([])
  })
})

test('a price does not pass to the next worker, or to a follow-up', async () => {
  const ticket = await task()
  await answer(owner, ticket, await quote(ticket, 777_700, { note: 'Brass mixer' }))
  await quote(ticket, 888_800)
  await act(owner, ticket, 'assign', { assigneeId: electrician.id })
  expect(await statusesOf(ticket)).toEqual(['approved', 'withdrawn'])
  expect(await read(electrician, ticket)).toMatchObject({
    quotes: [],
    approvedAmount: null,
    waitingOn: null
  })
  expect(await allSeenBy(electrician, ticket)).not.toMatch(/777700|888800|Brass/)
  const unread = (await inboxOf(owner)).filter(({ readAt }) => !readAt)
  expect(unread.map(({ kind }) => kind)).not.toContain('ticket.quoted')

  await act(owner, ticket, 'fixed-myself')
  const again = await act(tenant, ticket, 'not-fixed')
  await act(owner, again, 'assign', { assigneeId: electrician.id })
  expect(JSON.stringify(await read(electrician, again))).not.toMatch(/777700|Brass/)
})

test('a tradesperson quotes by link and reads the answer there, or the team records it', async () => {
  const ticket = await task()
  await quote(ticket, 777_700)
  expect(await tryTo(owner, ticket, 'quotes', { amount: 100 })).toBe(403)
  const link = await sendJob(server, owner, ticket, await addTradesperson(server, owner))
  const sent = await quote(ticket, 150_000, {}, link)
  expect((await answer(link, ticket, sent)).status).toBe(403)
  await answer(owner, ticket, sent, 'decline', { note: 'Too high' })
  const { events } = await act(owner, ticket, 'quotes', { amount: 120_000 })
  expect(events.findLast(({ kind }) => kind === 'quoted').details.recorded).toBe(true)

  const seen = await read(link, ticket)
  expect(seen.quotes).toMatchObject([
    { status: 'declined', answer: { note: 'Too high' } },
    { status: 'pending', amount: 120_000, canAnswer: false }
  ])
  expect(JSON.stringify(seen)).not.toContain('777700')
})

test('a group takes over its worker’s quote, and no resident learns the price', async () => {
  const [mine, theirs] = [await task(), await task({}, neighbour, electrician)]
  await answer(owner, mine, await quote(mine, 555_500))
  await quote(mine, 777_700, { note: 'New pump', photos: [(await plumber.upload()).url] })
  await quote(theirs, 999_900, {}, electrician)
  const group = await owner.post('/tickets/group', {
    ticketIds: [mine.id, theirs.id],
    title: 'Dry'
  })
  expect(group).toMatchObject({ assigneeId: plumber.id, approvedAmount: 555_500 })
  expect(group.quotes).toMatchObject([
    { status: 'approved', amount: 555_500 },
    { status: 'pending', note: 'New pump', photos: [{}] }
  ])
  expect(await onToday(owner)).toEqual([777_700])
  expect((await read(neighbour, theirs)).waitingOn).toBe('owner')

  await answer(owner, group, group.quotes[1])
  for (const [resident, ticket] of [
    [tenant, mine],
    [neighbour, theirs]
  ]) {
    expect((await read(resident, ticket)).waitingOn).toBeNull()
    expect(await allSeenBy(resident, ticket)).not.toMatch(/555500|777700|999900|pump|quote/i)
  }
})

test('the owner is asked again for a quote that a manager has moved to a group', async () => {
  const ticket = await task()
  await quote(ticket, 777_700)
  const manager = await hire('Lakshmi', { manages: 'all' })
  await manager.post('/tickets/group', { ticketIds: [ticket.id], title: 'Dry' })
  const asked = (await inboxOf(owner)).filter(({ kind }) => kind === 'ticket.quoted')
  expect(asked.filter(({ readAt }) => !readAt)).toMatchObject([
    { title: 'Ravi Kumar quotes ₹7,777: Plumbing #2' }
  ])
})

test.each([null, 'part'])('a report that leaves a quoted group waits for %s', async (waitingOn) => {
  const ticket = await task()
  const group = await owner.post('/tickets/group', { ticketIds: [ticket.id], title: 'Dry' })
  await act(plumber, group, 'waiting', { waitingOn })
  await quote(group, 777_700)
  await act(owner, ticket, 'ungroup')
  expect((await read(tenant, ticket)).waitingOn).toBe(waitingOn)
  expect((await read(owner, group)).waitingOn).toBe('owner')
})

test('through any steps, the ticket agrees with its quotes, and waits on the owner for one', async () => {
  await setLimits({ automaticLimit: 300 })
  const steps = fc.oneof(
    fc.integer({ min: 1, max: 1000 }),
    fc.constantFrom('approve', 'decline', 'reassign', 'start', 'group')
  )
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { minLength: 4, maxLength: 8 }), async (taken) => {
      const mine = await task()
      let [ticket, worker, approved, waiting] = [mine, plumber, null, null]
      for (const step of taken) {
        if (typeof step === 'number') {
          await quote(ticket, step, {}, worker)
          ;[approved, waiting] = step <= 300 ? [step, null] : [approved ?? 0, step]
        } else if (step === 'reassign') {
          worker = worker === plumber ? electrician : plumber
          await act(owner, ticket, 'assign', { assigneeId: worker.id })
          ;[approved, waiting] = [null, null]
        } else if (step === 'start') {
          await tryTo(worker, ticket, 'status', { status: 'in_progress' })
        } else if (step === 'group') {
          if (ticket.id !== mine.id) continue
          ticket = await owner.post('/tickets/group', { ticketIds: [mine.id], title: 'Dry' })
          if (!approved && !waiting) approved = null
        } else if (waiting) {
          await answer(owner, ticket, ticket.quotes.at(-1), step)
          ;[approved, waiting] = [step === 'approve' ? waiting : approved, null]
        }
        ticket = await read(owner, ticket)
        const pending = ticket.quotes.filter(({ status }) => status === 'pending')
        expect(pending.map(({ amount }) => amount)).toEqual(waiting ? [waiting] : [])
        expect(ticket.approvedAmount).toBe(approved)
        expect((await read(tenant, mine)).waitingOn).toBe(waiting ? 'owner' : null)
      }
    }),
    { numRuns: 20 }
  )
})
