import { describe, expect, it } from 'vitest'

import { addListing } from '../../testing/listings'
import { useServer } from '../../testing/use-server'
import { noticeKinds, visitNotices, visitScene, WHITEFIELD } from '../../testing/visits'

const server = useServer()

const starts = (visit) => visit.choices.map(({ start }) => start)
const refusal = ({ status, body }) => [status, body.error?.code]

describe('a request', () => {
  it('is confirmed by the owner, which tells the tenant and exchanges phones', async () => {
    const { owner, tenant, listing, at, ask } = await visitScene(server)
    const meetingInstructions = 'Ask for flat 4B at the gate'
    await owner.patch(`/properties/${listing.id}/visit-settings`, { meetingInstructions })
    const asked = await ask(at('10:00'), { note: ' With my sister ' })
    expect(asked).toMatchObject({
      status: 'pending',
      note: 'With my sister',
      counterpart: { name: owner.name, phone: null },
      meetingInstructions: null
    })
    expect(JSON.stringify(await owner.get('/visits'))).not.toContain(tenant.phone)
    expect(await noticeKinds(owner)).toEqual(['requested'])

    expect((await owner.post(`/visits/${asked.id}/confirm`)).counterpart.phone).toBe(tenant.phone)
    expect(await tenant.get(`/visits/${asked.id}`)).toMatchObject({
      status: 'confirmed',
      slotStart: at('10:00'),
      counterpart: { phone: owner.phone },
      meetingInstructions,
      history: [{ kind: 'requested' }, { kind: 'confirmed', by: 'owner' }]
    })
    expect(await visitNotices(tenant)).toMatchObject([
      { title: 'Visit confirmed', link: `/visits/${asked.id}` }
    ])
  })

  it('is not found by anyone else', async () => {
    const { at, ask } = await visitScene(server)
    const { id } = await ask(at('10:00'))
    const { owner, tenant } = await visitScene(server)
    const answers = await Promise.all([
      tenant.try.get(`/visits/${id}`),
      tenant.try.post(`/visits/${id}/cancel`),
      owner.try.post(`/visits/${id}/confirm`),
      owner.try.get(`/visits/${id}/calendar.ics`)
    ])
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404])
  })

  it('is one to a property, and ten in all', async () => {
    const { owner, tenant, at, ask } = await visitScene(server)
    const first = await ask(at('10:00'))
    await expect(ask(at('11:00'))).rejects.toThrow('already_requested')
    for (let count = 1; count < 10; count++) {
      await ask(at('10:00'), { at: await addListing(server, owner) })
    }
    const eleventh = await addListing(server, owner)
    await expect(ask(at('10:00'), { at: eleventh })).rejects.toThrow('too_many_pending')
    await tenant.post(`/visits/${first.id}/cancel`)
    expect((await ask(at('10:00'), { at: eleventh })).status).toBe('pending')
  })

  it('with backups is confirmed by naming one that is still on offer', async () => {
    const { owner, at, ask } = await visitScene(server)
    const asked = await ask(at('16:00'), { backups: [at('10:00'), at('12:00')] })
    expect([asked.slotStart, starts(asked)]).toEqual([
      at('10:00'),
      [at('16:00'), at('10:00'), at('12:00')]
    ])
    const confirm = (body) => owner.try.post(`/visits/${asked.id}/confirm`, body)
    expect((await confirm({})).status).toBe(400)
    expect(refusal(await confirm({ slotStart: at('13:00') }))).toEqual([409, 'not_on_offer'])

    server.clock.set(at('10:01'))
    expect((await owner.get(`/visits/${asked.id}`)).slotStart).toBe(at('12:00'))
    expect(refusal(await confirm({ slotStart: at('10:00') }))).toEqual([409, 'not_on_offer'])
    expect((await confirm({ slotStart: at('16:00') })).body.slotStart).toBe(at('16:00'))
  })

  it('is confirmed at once where the owner has chosen that', async () => {
    const { owner, listing, at, ask } = await visitScene(server)
    const earlier = await ask(at('16:00'), { by: await server.person('tenant') })
    await owner.patch(`/properties/${listing.id}/visit-settings`, { autoConfirm: true })
    expect(await ask(at('16:00'), { backups: [at('10:00')] })).toMatchObject({
      status: 'confirmed',
      slotStart: at('16:00')
    })
    expect((await owner.get(`/visits/${earlier.id}`)).status).toBe('declined')
    expect(await noticeKinds(owner)).toEqual(['requested', 'confirmed'])
  })
})

describe('confirming', () => {
  it('settles the owner’s rivals, those too close to travel to, and the tenant’s own', async () => {
    const { owner, tenant, at, ask } = await visitScene(server)
    const far = await addListing(server, owner, WHITEFIELD)
    const elsewhere = await visitScene(server)
    await owner.patch('/me/availability', { travelMinutes: 30 })
    const [a, b, c, d] = await Promise.all([1, 2, 3, 4].map(() => server.person('tenant')))
    const winner = await ask(at('10:00'))
    const loser = await ask(at('10:00'), { by: a })
    const backed = await ask(at('10:00'), { by: b, at: far, backups: [at('10:30'), at('15:00')] })
    const tooClose = await ask(at('09:30'), { by: c, at: far })
    const nextDoor = await ask(at('10:30'), { by: d })
    const own = await ask(at('10:00'), { at: elsewhere.listing })
    expect((await owner.get(`/visits/${winner.id}`)).choices).toEqual([
      { start: at('10:00'), rivals: 2 }
    ])
    expect(winner.choices).toEqual([{ start: at('10:00') }])

    await owner.post(`/visits/${winner.id}/confirm`)
    expect(await a.get(`/visits/${loser.id}`)).toMatchObject({
      status: 'declined',
      needsNewTime: true,
      alternatives: { nearest: [at('09:00'), at('09:30'), at('10:30')] }
    })
    expect(await b.get(`/visits/${backed.id}`)).toMatchObject({
      status: 'pending',
      slotStart: at('15:00'),
      choices: [{ start: at('15:00') }]
    })
    expect((await c.get(`/visits/${tooClose.id}`)).status).toBe('declined')
    expect((await d.get(`/visits/${nextDoor.id}`)).status).toBe('pending')
    expect((await tenant.get(`/visits/${own.id}`)).ending).toBe('tenant_busy')
    expect(await Promise.all([a, b, c, d].map(noticeKinds))).toEqual([
      ['declined'],
      ['time_lost'],
      ['declined'],
      []
    ])
  })

  it('is refused from a stale screen, as is rescheduling', async () => {
    const { owner, tenant, at, ask } = await visitScene(server)
    const { id } = await ask(at('10:00'))
    await tenant.post(`/visits/${id}/cancel`)
    const answers = await Promise.all([
      owner.try.post(`/visits/${id}/confirm`),
      tenant.try.post(`/visits/${id}/reschedule`, { slotStart: at('16:00') })
    ])
    expect(answers.map(refusal)).toEqual(Array(2).fill([409, 'visit_cancelled']))
    expect(await noticeKinds(owner)).toEqual(['requested', 'cancelled'])
  })
})

describe('a decline', () => {
  it('needs a reason, and its offered times confirm in one step while they are free', async () => {
    const { owner, tenant, at, ask, book } = await visitScene(server)
    const { id } = await ask(at('10:00'))
    expect((await owner.try.post(`/visits/${id}/decline`, { reason: ' ' })).status).toBe(400)
    const otherTimes = [at('17:00'), at('15:00')]
    await owner.post(`/visits/${id}/decline`, { reason: 'At work', otherTimes })
    await book(at('15:00'), { by: await server.person('tenant') })
    expect(await tenant.get(`/visits/${id}`)).toMatchObject({
      status: 'declined',
      reason: 'At work',
      otherTimes: [at('15:00'), at('17:00')],
      alternatives: { offered: [at('17:00')] }
    })
    expect((await tenant.get('/me/agenda')).waitingCount).toBe(1)

    const accept = (slotStart) => tenant.try.post(`/visits/${id}/accept`, { slotStart })
    expect(refusal(await accept(at('15:00')))).toEqual([409, 'slot_taken'])
    expect(refusal(await accept(at('18:00')))).toEqual([409, 'not_on_offer'])
    const { body: taken } = await accept(at('17:00'))
    expect(taken).toMatchObject({ status: 'confirmed', slotStart: at('17:00'), replacesId: id })
    expect((await tenant.get('/visits?view=upcoming')).items).toMatchObject([{ id: taken.id }])

    await tenant.post(`/visits/${taken.id}/cancel`)
    expect(refusal(await accept(at('17:00')))).toEqual([409, 'not_on_offer'])
  })

  it('suggests only times that the tenant can reach from their other visits', async () => {
    const { owner, tenant, at, ask } = await visitScene(server)
    await (await visitScene(server, WHITEFIELD)).book(at('10:00'), { by: tenant })
    const { id } = await ask(at('11:00'))
    await owner.post(`/visits/${id}/decline`, { reason: 'At work' })
    const { alternatives } = await tenant.get(`/visits/${id}`)
    expect(alternatives.nearest).toEqual([at('11:30'), at('12:00'), at('12:30')])
  })

  it('cannot offer a time that the owner does not have', async () => {
    const { owner, at, ask, book } = await visitScene(server)
    await book(at('15:00'), { by: await server.person('tenant') })
    const { id } = await ask(at('10:00'))
    const body = { reason: 'At work', otherTimes: [at('15:00')] }
    expect(refusal(await owner.try.post(`/visits/${id}/decline`, body))).toEqual([
      409,
      'slot_taken'
    ])
    expect((await owner.get(`/visits/${id}`)).status).toBe('pending')
  })
})

describe('a reschedule', () => {
  it('leaves the confirmed time standing until the new one is confirmed', async () => {
    const { owner, tenant, listing, at, book } = await visitScene(server)
    const { id } = await book(at('10:00'), { note: 'Two of us' })
    const move = (slotStart) => tenant.post(`/visits/${id}/reschedule`, { slotStart })
    const refused = await move(at('12:00'))
    await owner.post(`/visits/${refused.id}/decline`, { reason: 'Lunch' })
    expect((await visitNotices(tenant)).at(-1)).toMatchObject({
      title: 'New time declined',
      body: expect.stringContaining('The visit on Thu 7 Jan, 10:00 am is still on.')
    })
    const dropped = await move(at('14:00'))
    const wanted = await move(at('16:00'))
    expect(wanted).toMatchObject({ replacesId: id, note: 'Two of us', related: { id } })
    expect((await tenant.get(`/visits/${dropped.id}`)).ending).toBe('moved')
    expect((await tenant.get(`/visits/${id}`)).status).toBe('confirmed')

    await owner.post(`/visits/${wanted.id}/confirm`)
    expect(await tenant.get(`/visits/${id}`)).toMatchObject({
      status: 'cancelled',
      ending: 'moved',
      related: { id: wanted.id, slotStart: at('16:00') }
    })
    const { days } = await tenant.get(`/properties/${listing.id}/slot-days`)
    expect([days[1].times.includes('10:00'), days[1].times.includes('16:00')]).toEqual([
      true,
      false
    ])
  })

  it('is cancelled with its visit, for which an owner must give a reason', async () => {
    const { owner, tenant, at, book } = await visitScene(server)
    const { id } = await book(at('10:00'))
    const move = await tenant.post(`/visits/${id}/reschedule`, { slotStart: at('16:00') })
    expect((await owner.try.post(`/visits/${id}/cancel`, {})).status).toBe(400)
    await owner.post(`/visits/${id}/cancel`, { reason: 'Painters are in' })
    expect((await tenant.get(`/visits/${move.id}`)).status).toBe('cancelled')
    expect((await tenant.get('/visits?view=upcoming')).items).toMatchObject([
      { id, reason: 'Painters are in', needsNewTime: true, counterpart: { phone: null } }
    ])
    expect(await noticeKinds(owner)).toEqual(['requested', 'reschedule_requested'])
  })
})

describe('the list', () => {
  it('pages through pending, confirmed and then past visits', async () => {
    const { owner, at, ask, book } = await visitScene(server)
    const by = () => server.person('tenant')
    const declined = await ask(at('09:00'), { by: await by() })
    await owner.post(`/visits/${declined.id}/decline`, { reason: 'Away' })
    const done = await book(at('11:00', 0), { by: await by() })
    const confirmed = await book(at('09:30'), { by: await by() })
    const late = await ask(at('18:00'), { by: await by() })
    const soon = await ask(at('12:00'), { by: await by() })
    const lapsed = await ask(at('12:00', 0), { by: await by() })
    server.clock.set(at('13:00', 0))

    const seen = []
    for (let cursor = ''; cursor !== null;) {
      const page = await owner.get(`/visits?limit=2${cursor && `&cursor=${cursor}`}`)
      seen.push(...page.items.map(({ id }) => id))
      cursor = page.nextCursor
    }
    expect(seen).toEqual([soon, late, confirmed, declined, lapsed, done].map(({ id }) => id))

    const ids = async (query) => (await owner.get(`/visits?${query}`)).items.map(({ id }) => id)
    expect(await ids('status=pending')).toEqual([soon.id, late.id])
    expect(await ids('status=confirmed')).toEqual([confirmed.id])
    expect(await ids('status=cancelled')).toEqual([lapsed.id])
    expect(await ids('status=declined')).toEqual([declined.id])
    expect(await ids('status=done')).toEqual([done.id])
    expect(await ids('date=2027-01-06')).toEqual([done.id])
    expect(await ids('date=2027-01-07')).toEqual([confirmed.id])
    expect(await ids('view=upcoming')).toEqual([confirmed.id, soon.id, late.id])
    expect(await owner.get('/me/agenda')).toMatchObject({
      waitingCount: 2,
      appointments: [{ visitId: confirmed.id, start: at('09:30') }]
    })
  })

  it('keeps a request whose times are a fortnight apart, with no job having run', async () => {
    const { owner, tenant, at, ask } = await visitScene(server)
    server.clock.set(at('08:00', 0))
    const { id } = await ask(at('09:00', 0), { backups: [at('19:30', 13)] })

    server.clock.set(at('19:29', 13))
    expect((await owner.get('/visits?status=pending')).items).toMatchObject([{ id }])
    server.clock.set(at('19:29', 15))
    const { items } = await tenant.get('/visits?view=upcoming')
    expect(items).toMatchObject([{ id, needsNewTime: true }])
  })
})
