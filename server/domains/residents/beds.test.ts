import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { addDays } from '@/contract/time'

import { actorOf } from '../../actor'
import { onPostgres } from '../../testing/database'
import { useBookings } from '../../testing/payments'
import { buildingOf } from '../../testing/residents'
import { enterResidents } from '.'

const { server, tryHold, book } = useBookings()
const TODAY = '2027-01-06'

describe('a resident’s bed', () => {
  it('is taken from the moment they are entered, and stays taken whatever they answer', async () => {
    const { owner, listing, enter } = await buildingOf(server, { bedrooms: 2, city: 'Udupi' })
    const [seeker, meera] = [await server.person('tenant'), await server.person('tenant')]
    const seen = async () => ({
      occupied: (await owner.get('/occupancy')).beds.occupied,
      left: (await seeker.get(`/properties/${listing.id}`)).availability.bedsLeft,
      found: (await seeker.get('/properties?city=Udupi&availableFrom=2027-02-01')).items.length,
      free: (await seeker.get(`/properties/${listing.id}/booking-options`)).free
    })
    const oneLeft = { occupied: 1, left: 1, found: 1, free: [{ from: TODAY, to: null }] }
    const full = { occupied: 2, left: 0, found: 0, free: [] }

    await enter()
    expect(await seen()).toEqual(oneLeft)
    const { id } = await enter({ phone: meera.phone })
    expect(await seen()).toEqual(full)
    expect((await tryHold(seeker, listing)).body.error.code).toBe('dates_unavailable')

    await meera.post(`/me/invitations/${id}/accept`)
    expect(await seen()).toEqual(full)
    expect(await meera.get(`/bookings/${id}`)).toMatchObject({ status: 'active', endDate: null })
    await meera.post(`/me/stays/${id}/disown`)
    expect(await seen()).toEqual(full)

    await owner.patch(`/residents/${id}`, { endDate: '2027-01-31' })
    expect(await seen()).toEqual({
      ...oneLeft,
      occupied: 2,
      free: [{ from: '2027-02-01', to: null }]
    })
    await owner.post(`/residents/${id}/end`, {})
    expect(await seen()).toEqual(oneLeft)
  })

  it('is freed by withdrawing the invitation', async () => {
    const { owner, enter, tryEnter } = await buildingOf(server, { type: 'flat' })
    const { id } = await enter()
    expect((await tryEnter()).body.error.code).toBe('dates_unavailable')
    await owner.delete(`/invitations/${id}`)
    expect((await tryEnter()).status).toBe(201)
  })

  it('keeps the listing from being cut, retyped or deleted', async () => {
    const { owner, listing, enter } = await buildingOf(server, { bedrooms: 3 })
    const [first] = [await enter(), await enter(), await enter()]
    await owner.post(`/residents/${first.id}/end`, {})
    const path = `/properties/${listing.id}`
    await owner.patch(path, { photos: [(await owner.upload()).url] })
    const refusal = async (answer) => (await answer).body.error.code

    expect(await refusal(owner.try.patch(path, { bedrooms: 1 }))).toBe('too_few_beds')
    expect(await refusal(owner.try.patch(path, { type: 'flat' }))).toBe('type_is_fixed')
    expect(await refusal(owner.try.delete(path))).toBe('has_live_bookings')
    expect((await owner.patch(path, { bedrooms: 2 })).availability.bedsLeft).toBe(0)
  })

  it('puts coming visits to the team once, when it is the last', async () => {
    const { owner, listing } = await buildingOf(server, { bedrooms: 3 })
    const visitor = await server.person('tenant')
    const slot = { propertyId: listing.id, slotStart: '2027-01-09T05:30:00Z' }
    await owner.post(`/visits/${(await visitor.post('/visits', slot)).id}/confirm`, {})
    const enterTwo = () =>
      enterResidents(
        server.ctx,
        actorOf(owner),
        [1, 2].map(() => ({ propertyId: listing.id, name: 'Meera', phone: server.newPhone() }))
      )
    const inDoubt = async () => (await owner.get(`/properties/${listing.id}/visit-review`)).visits

    await enterTwo()
    expect(await inDoubt()).toEqual([])
    await enterTwo()
    expect(await inDoubt()).toHaveLength(1)
  })

  it('can be kept longer exactly when no day would have more people than beds', async () => {
    const day = fc.nat(12)
    const stay = fc.tuple(day, day).map((days) => days.sort((one, other) => one - other))
    const stays = fc.array(stay, { minLength: 3, maxLength: 6 })
    await fc.assert(
      fc.asyncProperty(stays, fc.integer({ min: 1, max: 8 }), async (wanted, longer) => {
        const { owner, listing } = await buildingOf(server, { bedrooms: 2 })
        const entries = wanted.map(([first, last]) => ({
          ...{ propertyId: listing.id, name: 'Meera', phone: server.newPhone() },
          ...{ startDate: addDays(TODAY, first), endDate: addDays(TODAY, last) }
        }))
        const outcomes = await enterResidents(server.ctx, actorOf(owner), entries)
        const [first, ...others] = outcomes.filter(({ id }) => id)
        const all = [{ ...first, endDate: addDays(first.endDate, longer) }, ...others]
        const peopleOn = (date) =>
          all.filter(({ startDate, endDate }) => startDate <= date && date <= endDate).length
        const fits = all.every(({ startDate }) => peopleOn(startDate) <= 2)

        const { status } = await owner.try.patch(`/residents/${first.id}`, {
          endDate: all[0].endDate
        })
        expect(status).toBe(fits ? 200 : 409)
        expect((await owner.get('/residents')).counts).toMatchObject({
          all: all.length,
          withoutBed: 0
        })
      }),
      {
        numRuns: 20,
        examples: [
          [
            [
              [0, 2],
              [4, 8],
              [0, 3]
            ],
            6
          ]
        ]
      }
    )
  })

  it('cannot be given to a resident once someone has paid for it', async () => {
    const { listing, tryEnter } = await buildingOf(server, { bedrooms: 1 })
    await book(await server.person('tenant'), listing)
    expect((await tryEnter()).body.error.code).toBe('dates_unavailable')
    expect((await tryEnter({ endDate: '2027-01-31' })).status).toBe(201)
  })

  it.runIf(onPostgres)(
    'goes to one of a sheet, a form and a booking that race for it',
    async () => {
      for (let round = 0; round < 8; round++) {
        const { owner, listing, enter, tryEnter } = await buildingOf(server, { bedrooms: 2 })
        const tenant = await server.person('tenant')
        await enter()
        const row = { propertyId: listing.id, name: 'Kavya', phone: server.newPhone() }
        const later = (work) => new Promise((wake) => setTimeout(wake, round * 3)).then(work)

        const [held, typed, [imported]] = await Promise.all([
          tryHold(tenant, listing),
          tryEnter(),
          later(() => enterResidents(server.ctx, actorOf(owner), [row]))
        ])

        const refusals = [held.body.error, typed.body.error, imported.problem].filter(Boolean)
        expect(refusals.map(({ code }) => code)).toEqual(['dates_unavailable', 'dates_unavailable'])
      }
    }
  )

  it.runIf(onPostgres)('is either accepted or freed when the two race', async () => {
    for (let round = 0; round < 5; round++) {
      const { owner, enter } = await buildingOf(server)
      const person = await server.person(null)
      const { id } = await enter({ phone: person.phone })

      const [accepted, withdrawn] = await Promise.all([
        person.try.post(`/me/invitations/${id}/accept`),
        owner.try.delete(`/invitations/${id}`)
      ])

      expect([accepted.status, withdrawn.status].sort()).toEqual([200, 404])
      const isIn = accepted.status === 200
      expect(await owner.get(`/residents/${id}`)).toMatchObject({ accepted: isIn, hasBed: isIn })
    }
  })
})
