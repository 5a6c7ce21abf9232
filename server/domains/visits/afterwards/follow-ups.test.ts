import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { DAY, MINUTE } from '@/contract/time'

import { addBooking } from '../../../testing/bookings'
import { afterwardsScene, no, yes } from '../../../testing/past-visits'
import { useServer } from '../../../testing/use-server'

const server = useServer()

const drop = (person, { path }, reason?) => person.post(`${path}/not-going-ahead`, { reason })

describe('the follow-up list', () => {
  it('has those who came, the interested first, and a manager’s only their listings', async () => {
    const { owner, manager, elsewhere, visit, newVisitor, toFollowUp, at, book } =
      await afterwardsScene(server)
    await visit({ by: await newVisitor('Keen'), verdict: yes() })
    await visit({ by: await newVisitor('Silent') })
    await visit({ by: await newVisitor('Put off'), verdict: no() })
    await visit({ by: await newVisitor('Elsewhere'), at: elsewhere, verdict: yes() })
    await owner.post(`${(await visit({ by: await newVisitor('Absent') })).path}/no-show`)
    await book(at('10:00', 3), { by: await newVisitor('Yet to come') })

    expect(await toFollowUp()).toEqual(['Elsewhere', 'Keen', 'Silent', 'Put off'])
    expect(await toFollowUp(manager)).toEqual(['Keen', 'Silent', 'Put off'])
    expect((await owner.get(`/visit-follow-ups?propertyId=${elsewhere.id}`)).items).toHaveLength(1)
    server.clock.advance(90 * DAY)
    expect(await toFollowUp()).toEqual(['Yet to come'])
  })

  it('drops one who rents any of the owner’s homes, but not for a few nights or a cancelled booking', async () => {
    const { owner, tenant, elsewhere, visit, toFollowUp, figures } = await afterwardsScene(server)
    const seen = await visit()
    const nights = { unit: 'night', status: 'completed', holdsBed: false }
    await addBooking(server, elsewhere, tenant, nights)
    await addBooking(server, elsewhere, tenant, { status: 'cancelled', holdsBed: false })
    expect(await toFollowUp()).toEqual([tenant.name])
    await addBooking(server, elsewhere, tenant)
    expect(await toFollowUp()).toEqual([])
    expect((await owner.get(seen.path)).followUp.outcome).toBe('booked')
    expect((await owner.try.post(`${seen.path}/not-going-ahead`)).body.error.code).toBe(
      'already_booked'
    )
    expect((await figures()).booked).toBe(0)
  })

  it('tells a manager nothing of a home rented at a property that is not theirs', async () => {
    const { manager, tenant, listing, elsewhere, visit, toFollowUp } = await afterwardsScene(server)
    const own = await visit()
    const typed = await visit({ visitor: { name: 'Anyone', phone: tenant.phone } })
    await addBooking(server, elsewhere, tenant)
    expect([await toFollowUp(), await toFollowUp(manager)]).toEqual([[], ['Anyone']])
    for (const { path } of [own, typed]) {
      expect((await manager.get(path)).followUp.outcome).toBe('open')
    }
    expect((await drop(manager, own)).followUp.outcome).toBe('not_going_ahead')
    await addBooking(server, listing, tenant)
    expect((await manager.get(own.path)).followUp.outcome).toBe('booked')
  })

  it('counts a new resident as booked before they accept, and after their number is corrected', async () => {
    const { owner, listing, visit, toFollowUp, figures } = await afterwardsScene(server)
    const visitor = { name: 'Kiran', phone: server.newPhone() }
    await visit({ visitor, source: 'walk_in' })
    expect((await owner.get('/visit-follow-ups')).items).toMatchObject([
      { ...visitor, isGuest: true }
    ])
    const { id } = await owner.post('/residents', { propertyId: listing.id, ...visitor })
    await owner.patch(`/residents/${id}`, { phone: server.newPhone() })
    expect(await toFollowUp()).toEqual([])
    expect(await figures()).toMatchObject({
      booked: 1,
      sources: [{ source: 'walk_in', requests: 1, booked: 1 }]
    })
  })

  it('knows a caller who later books from an account with that number', async () => {
    const { owner, tenant, listing, visit, figures } = await afterwardsScene(server)
    const called = await visit({ visitor: { name: 'Asha', phone: tenant.phone } })
    await owner.put(`${called.path}/private-note`, { text: 'Will haggle' })
    await visit()
    expect((await owner.get('/visit-follow-ups')).items).toMatchObject([
      { name: tenant.name, privateNote: 'Will haggle' }
    ])
    expect((await tenant.get('/me/visited-homes')).items[0]).not.toHaveProperty('privateNote')
    await addBooking(server, listing, tenant)
    expect(await figures()).toMatchObject({ attended: 2, booked: 1 })
  })

  it('keeps “Not going ahead” from the visitor, and takes it back', async () => {
    const { owner, manager, tenant, visit, toFollowUp, at, book } = await afterwardsScene(server)
    const seen = await visit({ verdict: yes() })
    const before = [await tenant.get(seen.path), await tenant.get('/notifications')]
    expect((await drop(manager, seen, 'No reply')).followUp).toMatchObject({
      outcome: 'not_going_ahead',
      reason: 'No reply'
    })
    expect(await toFollowUp()).toEqual([])
    expect([await tenant.get(seen.path), await tenant.get('/notifications')]).toEqual(before)

    await owner.delete(`${seen.path}/not-going-ahead`)
    expect(await toFollowUp()).toEqual([tenant.name])
    const coming = await book(at('10:00', 3))
    expect((await owner.try.post(`/visits/${coming.id}/not-going-ahead`)).status).toBe(409)
  })

  it('takes back one who comes again, or who then says that they are interested', async () => {
    const { owner, tenant, visit, toFollowUp } = await afterwardsScene(server)
    await drop(owner, await visit())
    const again = await visit()
    expect(await toFollowUp()).toEqual([tenant.name])
    await drop(owner, again)
    server.clock.advance(MINUTE)
    await tenant.post(`${again.path}/feedback`, no())
    expect(await toFollowUp()).toEqual([])
    await tenant.post(`${again.path}/feedback`, yes())
    expect(await toFollowUp()).toEqual([tenant.name])
  })

  it('says that a first look was by video, and when they come in person', async () => {
    const { owner, listing, visit, at, book } = await afterwardsScene(server)
    await owner.patch(`/properties/${listing.id}/visit-settings`, { offersVideoCall: true })
    await visit({ isVideo: true })
    await book(at('11:00', 3))
    expect((await owner.get('/visit-follow-ups')).items).toMatchObject([
      { isVideo: true, comingAt: at('11:00', 3) }
    ])
  })

  it('leaves out a visitor who has deleted their account', async () => {
    const { owner, tenant, visit, toFollowUp } = await afterwardsScene(server)
    const seen = await visit()
    await tenant.delete('/me')
    expect(await toFollowUp()).toEqual([])
    expect(await owner.get(seen.path)).not.toHaveProperty('followUp')
  })

  it('pages through what each visit’s own record says, in order', async () => {
    const story = fc.record({
      who: fc.nat(3),
      verdict: fc.constantFrom(undefined, yes(), no()),
      isDropped: fc.constantFrom(false, false, true)
    })
    await fc.assert(
      fc.asyncProperty(fc.array(story, { minLength: 5, maxLength: 7 }), async (stories) => {
        const { owner, visit, newVisitor } = await afterwardsScene(server)
        const people = await Promise.all(['A', 'B', 'C', 'D'].map(newVisitor))
        const latest = new Map()
        for (const { who, verdict, isDropped } of stories) {
          const seen = await visit({ by: people[who], verdict })
          if (isDropped) await drop(owner, seen)
          latest.set(who, seen)
        }
        const rank = ({ feedback }) => (feedback ? (feedback.interested ? 0 : 2) : 1)
        const expected = (
          await Promise.all([...latest.values()].map(({ path }) => owner.get(path)))
        )
          .filter(({ followUp }) => followUp.outcome === 'open')
          .sort((a, b) => rank(a) - rank(b) || b.slotStart.localeCompare(a.slotStart))

        const listed = []
        for (let query = ''; query !== null;) {
          const { items, nextCursor } = await owner.get(`/visit-follow-ups?limit=1${query}`)
          listed.push(...items)
          query = nextCursor && `&cursor=${nextCursor}`
        }
        expect(listed).toMatchObject(expected.map(({ id, feedback }) => ({ id, feedback })))
      }),
      { numRuns: 4 }
    )
  })
})

it('gives a listing’s figures by source, and the reasons of those who said no', async () => {
  const { owner, listing, visit, newVisitor, figures } = await afterwardsScene(server)
  const comes = async (verdict?, source?) => visit({ by: await newVisitor('V'), verdict, source })
  await comes(no('Too small'), 'link')
  await comes(no('too small.'), 'link')
  await drop(owner, await comes(yes('Fair rent'), 'sign'), 'Too small')
  await drop(owner, await comes(no('Location')), 'Found another')
  await drop(owner, await comes(yes('Fair rent')))
  await comes()
  const changedHerMind = await newVisitor('V')
  await visit({ by: changedHerMind, verdict: no('Location'), source: 'link' })
  await addBooking(server, listing, changedHerMind)

  expect(await figures()).toMatchObject({
    booked: 1,
    saidNo: 5,
    sources: [
      { source: 'app', requests: 3, booked: 0 },
      { source: 'link', requests: 3, booked: 1 },
      { source: 'sign', requests: 1, booked: 0 }
    ],
    reasons: [
      { reason: 'Too small', count: 3 },
      { reason: 'Found another', count: 1 }
    ]
  })
})
