import { describe, expect, it } from 'vitest'

import { DAY } from '@/contract/time'

import { addListing } from '../../testing/listings'
import { LEAK } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()
const STAY = { name: 'Meera', room: '204', startDate: '2024-06-15', endDate: '2027-06-14' }

async function ownerOf(fields) {
  const owner = await server.person('owner')
  const listing = await addListing(server, owner, fields)
  const add = ({ phone }, changes = {}) =>
    owner.try.post('/residents', { ...STAY, propertyId: listing.id, phone, ...changes })
  return { owner, listing, add }
}
const accept = (person, sent) => person.try.post(`/me/invitations/${sent.body.id}/accept`)

describe('an owner adding a resident', () => {
  it('gets, once they accept, a booking that takes the bed and adds no income', async () => {
    const { owner, listing, add } = await ownerOf({ status: 'unavailable' })
    const resident = await server.person(null)
    const sent = await add(resident)
    expect((await owner.get('/bookings')).items).toEqual([])
    expect((await resident.get('/me/invitations')).items).toMatchObject([
      { kind: 'resident', stay: { propertyTitle: listing.title, room: '204' } }
    ])

    const { body } = await accept(resident, sent)

    expect(body).toMatchObject({ role: 'tenant', name: 'Meera' })
    expect(await resident.get(`/bookings/${body.bookingId}`)).toMatchObject({
      status: 'active',
      startDate: STAY.startDate,
      total: 0
    })
    expect((await owner.get('/income')).items.filter(({ amount }) => amount)).toEqual([])
    expect((await resident.post('/tickets', { ...LEAK, propertyId: listing.id })).room).toBe('204')
    expect((await add({ phone: server.newPhone() })).body.error.code).toBe('dates_unavailable')
  })

  it('is asked before one number’s invitation goes to another name or property', async () => {
    const { owner, add } = await ownerOf({ type: 'pg', title: 'Sunrise PG', bedrooms: 5 })
    const elsewhere = await addListing(server, owner)
    const number = { phone: '9160912345' }
    const waiting = async () => (await owner.get('/invitations')).items
    await add(number)

    for (const other of [{ name: 'Kavya' }, { propertyId: elsewhere.id }]) {
      const { status, body } = await add(number, other)
      expect([status, body.error.code]).toEqual([409, 'already_invited'])
      expect(body.error.message).toMatch(
        /^Meera is already invited to .*Sunrise PG.* on \+91 91609 12345/
      )
    }
    await add(number, { name: ' MEERA', room: '205' })
    expect(await waiting()).toMatchObject([{ name: 'MEERA', stay: { room: '205' } }])
    await add(number, { name: 'Kavya', replace: true })
    expect(await waiting()).toMatchObject([{ name: 'Kavya' }])

    await owner.post('/staff', { ...number, name: 'Ravi' })
    expect((await owner.try.post('/staff', { ...number, name: 'Mani' })).status).toBe(409)
  })

  it.each([
    ['endDate', { endDate: '2027-01-05' }],
    ['endDate', { startDate: '2027-07-01' }],
    ['endDate', { endDate: '2072-06-14' }],
    ['startDate', { startDate: '2004-06-15' }],
    ['startDate', { startDate: '2026-02-30' }],
    ['phone', { phone: '98765' }]
  ])('is told what is wrong with the %s in %j', async (field, changes) => {
    const { add } = await ownerOf()
    const { status, body } = await add({ phone: server.newPhone() }, changes)
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]])
  })

  it('is refused another owner’s property, a draft, and someone who lives there', async () => {
    const [mine, theirs] = [await ownerOf({ type: 'pg' }), await ownerOf({ status: 'draft' })]
    const resident = await server.person('tenant')
    await accept(resident, await mine.add(resident))

    expect((await mine.add(resident, { propertyId: theirs.listing.id })).status).toBe(404)
    expect((await theirs.add(resident)).body.error.code).toBe('listing_draft')
    expect((await mine.add(resident)).body.error.code).toBe('already_resident')
  })

  it('ends a stay on a later day or at once, which frees the bed', async () => {
    const [{ owner, add }, rival] = [await ownerOf(), await server.person('owner')]
    const resident = await server.person('tenant')
    const path = `/residents/${(await accept(resident, await add(resident))).body.bookingId}/end`

    expect((await rival.try.post(path, {})).status).toBe(404)
    expect((await resident.try.post(path, {})).status).toBe(403)
    expect(await owner.post(path, { lastDay: '2027-01-31' })).toMatchObject({ status: 'active' })
    expect(await owner.post(path, {})).toMatchObject({ status: 'completed' })

    expect((await resident.get('/notifications')).items[0].title).toBe('Your stay has ended')
    expect((await add({ phone: server.newPhone() }, { startDate: '2027-01-06' })).status).toBe(201)
  })
})

describe('someone added as a resident', () => {
  it('cannot accept as an owner, after the last day, or once the listing is deleted', async () => {
    const { owner, listing, add } = await ownerOf({ type: 'pg', bedrooms: 2 })
    const [landlord, late] = [await server.person('owner'), await server.person('tenant')]
    const untilToday = { endDate: '2027-01-06' }
    expect((await accept(landlord, await add(landlord, untilToday))).body.error.message).toContain(
      'tenant'
    )

    const sent = await add(late, untilToday)
    server.clock.advance(DAY)
    expect((await accept(late, sent)).body.error.code).toBe('stay_ended')

    await owner.delete(`/properties/${listing.id}`)
    expect((await late.get('/me/invitations')).items).toEqual([])
  })
})
