import { describe, expect, it } from 'vitest'

import { dayOf } from '@/contract/time'

import { onPostgres } from '../../testing/database'
import { addListing } from '../../testing/listings'
import { useBookings } from '../../testing/payments'
import { addCover, noticeKinds, visitNotices, visitScene, WHITEFIELD } from '../../testing/visits'

const { server, book: bookHome } = useBookings()

async function listingScene(fields) {
  const scene = await visitScene(server, fields)
  const { owner, listing } = scene
  await addCover(owner, listing)
  const path = `/properties/${listing.id}`
  const inDoubt = async () =>
    (await owner.get(`${path}/visit-review`)).visits.map(({ id, cause }) => [id, cause])
  return { ...scene, path, inDoubt, edit: (changes) => owner.patch(path, changes) }
}
const someone = () => server.person('tenant')

describe('pausing a listing', () => {
  it.each(['unavailable', 'draft'])(
    'as %s declines its requests and ends its offers',
    async (status) => {
      const { owner, tenant, at, ask, edit } = await listingScene()
      const other = await someone()
      const waiting = await ask(at('10:00'))
      const elsewhere = await ask(at('11:00'), { at: await addListing(server, owner) })
      const offer = await ask(at('12:00'), { by: other })
      await owner.post(`/visits/${offer.id}/decline`, { reason: 'Away', otherTimes: [at('15:00')] })
      await edit({ status })

      expect(await tenant.get(`/visits/${waiting.id}`)).toMatchObject({
        status: 'declined',
        needsNewTime: false,
        alternatives: null,
        property: { isPaused: true }
      })
      expect((await tenant.get(`/visits/${elsewhere.id}`)).status).toBe('pending')
      expect(await visitNotices(tenant)).toMatchObject([
        { title: 'Visit declined', body: expect.stringMatching(/not taking visits for now.”$/) }
      ])
      await edit({ status: 'available' })
      const taken = await other.try.post(`/visits/${offer.id}/accept`, { slotStart: at('15:00') })
      expect(taken.status).toBe(409)
    }
  )

  it('lists its confirmed visits until each is kept or cancelled, or it reopens', async () => {
    const { owner, tenant, at, book, edit, path, inDoubt } = await listingScene()
    const last = await book(at('16:00'), { by: await someone() })
    const kept = await book(at('10:00'))
    const dropped = await book(at('12:00'), { by: await someone() })
    expect(await inDoubt()).toEqual([])
    await edit({ status: 'unavailable' })
    expect(await inDoubt()).toEqual([kept, dropped, last].map(({ id }) => [id, 'paused']))

    const stranger = await listingScene()
    await stranger.owner.post(`${stranger.path}/visit-review/keep`, { visitIds: [last.id] })
    await owner.post(`${path}/visit-review/keep`, { visitIds: [kept.id] })
    await owner.post(`/visits/${dropped.id}/cancel`, { reason: 'Repairs' })
    await edit({ title: 'Still paused' })
    expect(await inDoubt()).toEqual([[last.id, 'paused']])
    expect((await tenant.get(`/visits/${kept.id}`)).status).toBe('confirmed')
    await edit({ status: 'available' })
    expect(await inDoubt()).toEqual([])
  })

  it.runIf(onPostgres)('leaves no request waiting that came at the same moment', async () => {
    const { owner, listing, at, path } = await listingScene()
    const tenants = await Promise.all(Array.from({ length: 20 }, someone))
    await Promise.all(tenants.map((each) => each.accessToken()))
    const answers = await Promise.all(
      tenants.map((each, index) =>
        index === 8
          ? owner.try.patch(path, { status: 'unavailable' })
          : each.try.post('/visits', { propertyId: listing.id, slotStart: at('10:00') })
      )
    )
    expect(answers.filter(({ status }) => status >= 500)).toEqual([])
    expect((await owner.get('/visits?status=pending')).items).toEqual([])
  })
})

describe('a paid booking', () => {
  it('lists the other people’s visits for the owner, until it is cancelled', async () => {
    const { owner, tenant, listing, at, book, path, inDoubt } = await listingScene()
    await book(at('10:00'))
    const { id } = await book(at('12:00'), { by: await someone() })
    const booking = await bookHome(tenant, listing)
    expect(await inDoubt()).toEqual([[id, 'booked']])
    expect((await visitNotices(owner)).at(-1)).toMatchObject({
      title: 'Keep or cancel a confirmed visit',
      link: `${path}/visit-review`
    })
    await tenant.post(`/bookings/${booking.id}/cancel`)
    expect(await inDoubt()).toEqual([])
  })

  it('lists a visit that is confirmed afterwards from an earlier offer', async () => {
    const { owner, tenant, listing, at, ask, inDoubt } = await listingScene()
    const offer = await ask(at('10:00'))
    await owner.post(`/visits/${offer.id}/decline`, { reason: 'Away', otherTimes: [at('15:00')] })
    await bookHome(await someone(), listing)
    const { id } = await tenant.post(`/visits/${offer.id}/accept`, { slotStart: at('15:00') })
    expect(await inDoubt()).toEqual([[id, 'booked']])
  })

  it('of a PG lists them only when it takes the last bed', async () => {
    const { listing, at, book, inDoubt } = await listingScene({ type: 'pg', bedrooms: 2 })
    const { id } = await book(at('10:00'))
    await bookHome(await someone(), listing)
    expect(await inDoubt()).toEqual([])
    await bookHome(await someone(), listing)
    expect(await inDoubt()).toEqual([[id, 'booked']])
  })

  it('by the night lists only those during the stay', async () => {
    const { listing, at, book, inDoubt } = await listingScene({
      type: 'mansion',
      nightlyRate: 900_000
    })
    const { id } = await book(at('10:00', 3))
    await book(at('10:00', 4), { by: await someone() })
    const stay = { startDate: dayOf(at('10:00', 2)), unit: 'night', quantity: 2 }
    await bookHome(await someone(), listing, stay)
    expect(await inDoubt()).toEqual([[id, 'guests']])
  })
})

it('tells only confirmed visitors of a new address or instructions, and only of a change', async () => {
  const { owner, tenant, at, ask, book, edit, path } = await listingScene()
  const waiting = await someone()
  await book(at('10:00'))
  await ask(at('12:00'), { by: waiting })
  for (const meetingInstructions of ['Gate code 4411', 'Gate code 4411', undefined, '']) {
    await owner.patch(`${path}/visit-settings`, { meetingInstructions, autoConfirm: false })
  }
  await edit({ address: '12, 5th Cross, 6th Block', title: 'Brighter' })
  await edit({ address: '14, 7th Main' })

  expect((await visitNotices(tenant)).slice(1).map(({ body }) => body.split('am. ')[1])).toEqual([
    'Tap to read them.',
    'The earlier ones no longer apply.',
    'Go to 14, 7th Main, Koramangala, Bengaluru.'
  ])
  expect(await noticeKinds(waiting)).toEqual([])
})

describe('a waiting request loses its time', () => {
  const closings = {
    'a block': ({ owner }) =>
      owner.patch('/me/availability', { blocks: [{ date: '2027-01-07', to: '12:00' }] }),
    'weekly hours': ({ owner }) =>
      owner.patch('/me/availability', { weekly: Array(7).fill({ from: '12:00', to: '20:00' }) }),
    'travel time': ({ owner }) => owner.patch('/me/availability', { travelMinutes: 60 }),
    'visit settings': ({ owner, path }) =>
      owner.patch(`${path}/visit-settings`, { hours: { from: '12:00', to: '20:00' } }),
    'the listing’s editor': ({ edit }) => edit({ slotStart: '12:00' })
  }

  it.each(Object.keys(closings))('to %s, and both sides are told', async (how) => {
    const scene = await listingScene()
    const { owner, tenant, at, ask, book } = scene
    const other = await someone()
    await book(at('09:00'), {
      by: await someone(),
      at: await addListing(server, owner, WHITEFIELD)
    })
    const lost = await ask(at('10:00'))
    const backed = await ask(at('10:00'), { by: other, backups: [at('16:00')] })
    await closings[how](scene)

    expect(await tenant.get(`/visits/${lost.id}`)).toMatchObject({
      status: 'declined',
      ending: 'slot_lost',
      needsNewTime: true
    })
    expect((await other.get(`/visits/${backed.id}`)).choices).toEqual([{ start: at('16:00') }])
    expect([await noticeKinds(tenant), await noticeKinds(other)]).toEqual([
      ['declined'],
      ['time_lost']
    ])
    expect((await visitNotices(owner)).at(-1).title).toBe('A waiting request was declined')
  })
})
