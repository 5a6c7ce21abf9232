import { describe, expect, it } from 'vitest'

import { DAY } from '@/contract/time'

import { actorOf } from '../../actor'
import { addBooking } from '../../testing/bookings'
import { buildingOf } from '../../testing/residents'
import { useServer } from '../../testing/use-server'
import { enterResidents } from '.'

const server = useServer()
const invitationsOf = async (person) => (await person.get('/me/invitations')).items
const noticesOf = async (person) => (await person.get('/notifications')).items
const codeOf = async (answer) => (await answer).body.error.code

async function entered(fields = {}) {
  const building = await buildingOf(server)
  const person = await server.person('tenant', { name: 'Meera' })
  const { id } = await building.enter({ phone: person.phone, startDate: '2026-06-01', ...fields })
  const accept = () => person.post(`/me/invitations/${id}/accept`)
  return { ...building, person, id, accept, path: `/residents/${id}` }
}

describe('editing a resident', () => {
  it('keeps their invitation true, and moves it with a corrected number', async () => {
    const { owner, person, id, path, enter } = await entered()
    await owner.patch(path, { room: '7', endDate: '2027-03-31' })
    expect(await invitationsOf(person)).toMatchObject([
      { id, stay: { room: '7', endDate: '2027-03-31' } }
    ])

    const [rightful, roommate] = [await server.person(null), await enter()]
    expect(await codeOf(owner.try.patch(path, { phone: roommate.phone }))).toBe('number_in_use')
    await owner.patch(path, { phone: rightful.phone, name: 'Meera Nair' })

    expect([await invitationsOf(person), await noticesOf(person)]).toEqual([[], []])
    expect(await rightful.post(`/me/invitations/${id}/accept`)).toMatchObject({
      name: 'Meera Nair',
      bookingId: id
    })
    expect(await codeOf(owner.try.patch(path, { phone: person.phone }))).toBe('already_joined')
  })

  it('can swap two numbers once one holder has said that it is not their stay', async () => {
    const { owner, person, id, path, enter } = await entered()
    const other = await enter({ name: 'Kiran' })
    await person.post(`/me/invitations/${id}/decline`)

    await owner.patch(`/residents/${other.id}`, { phone: person.phone })
    expect(await owner.patch(path, { phone: other.phone })).toMatchObject({ declined: false })
    expect(await invitationsOf(person)).toMatchObject([{ id: other.id }])
  })

  it('tells someone who has joined of a new last day, and gives no one two beds', async () => {
    const { owner, person, path, accept, enter } = await entered({ endDate: '2027-03-31' })
    await accept()
    expect(await owner.patch(path, { endDate: null })).toMatchObject({ endDate: null })
    expect((await noticesOf(person))[0].title).toBe('Your stay goes on')

    await owner.patch(path, { endDate: '2027-04-30' })
    const next = await enter({ phone: person.phone, startDate: '2027-05-01' })
    await person.post(`/me/invitations/${next.id}/accept`)
    expect(await codeOf(owner.try.patch(path, { endDate: null }))).toBe('already_resident')
  })

  it('changes only the room of someone who paid, and nothing of a stay that is over', async () => {
    const { owner, listing, path } = await entered()
    const paid = await addBooking(server, listing, await server.person('tenant'), { bed: 9 })
    const paidPath = `/residents/${paid.id}`

    expect(await owner.patch(paidPath, { room: '4', endDate: paid.endDate })).toMatchObject({
      room: '4'
    })
    expect(await codeOf(owner.try.patch(paidPath, { endDate: null }))).toBe('booked_in_app')
    expect(await codeOf(owner.try.post(`${paidPath}/end`, {}))).toBe('booked_in_app')
    await owner.post(`${path}/end`, {})
    expect(await codeOf(owner.try.patch(path, { room: '4' }))).toBe('stay_ended')
  })
})

describe('“I don’t live here”', () => {
  it.each([false, true])('unlinks them and tells the team (accepted: %s)', async (hasAccepted) => {
    const { owner, listing, person, id, path, accept, enter } = await entered()
    const manager = await server.person('staff', { ownerId: owner.id, manages: [listing.id] })
    if (hasAccepted) await accept()

    await person.post(hasAccepted ? `/me/stays/${id}/disown` : `/me/invitations/${id}/decline`)

    expect(await owner.get(path)).toMatchObject({ accepted: false, declined: true, hasBed: true })
    for (const member of [owner, manager])
      expect(await noticesOf(member)).toMatchObject([{ link: path }])
    expect(await invitationsOf(person)).toEqual([])
    expect((await person.try.get(`/bookings/${id}`)).status).toBe(404)

    expect(await enter({ phone: person.phone })).toMatchObject({ id, declined: false })
    await accept()
  })

  it('is no way out of a paid booking', async () => {
    const { listing, person } = await entered()
    const { id } = await addBooking(server, listing, person, { bed: 9 })
    expect((await person.try.post(`/me/stays/${id}/disown`)).status).toBe(404)
  })
})

describe('deleting an account', () => {
  it('does not show the team that a number which never answered had one', async () => {
    const { owner, person } = await entered()
    const teamView = async () => [await owner.get('/residents'), await owner.get('/invitations')]
    const before = await teamView()
    await person.delete('/me')
    expect(await teamView()).toEqual(before)
  })

  it('erases what was typed for someone who answered', async () => {
    const [left, denied] = [await entered(), await entered({ name: 'Kavya' })]
    await left.accept()
    await left.owner.post(`${left.path}/end`, {})
    await denied.person.post(`/me/invitations/${denied.id}/decline`)
    for (const { person } of [left, denied]) await person.delete('/me')

    expect(await left.owner.get(left.path)).toMatchObject({ name: 'Deleted user', phone: null })
    expect(await denied.owner.get(denied.path)).toMatchObject({ name: 'Kavya', phone: null })
  })

  it('takes an owner’s residents who never joined with it', async () => {
    const { owner, person, id } = await entered()
    await owner.delete('/me')

    expect(await invitationsOf(person)).toEqual([])
    const { rows } = await server.ctx.db.execute(`select name, phone, first_phone, holds_bed,
      property_address from residents join bookings using (id) where id = '${id}'`)
    expect(Object.values(rows[0])).toEqual(['Deleted user', null, null, false, ''])
  })
})

describe('entering many', () => {
  it('adds no one twice, after a corrected number or an ended stay either', async () => {
    const { owner, entry } = await buildingOf(server, { bedrooms: 4 })
    const person = await server.person(null)
    const sheet = ['A', 'B', 'C', 'D'].map((name) => entry({ name, startDate: '2026-06-01' }))
    sheet[0].phone = person.phone
    const run = (rows, options?) => enterResidents(server.ctx, actorOf(owner), rows, options)
    const codes = (outcomes) => outcomes.map(({ problem }) => problem?.code)
    const rows = [...sheet, entry({ phone: sheet[1].phone }), entry()]
    const expected = [...sheet.map(() => undefined), 'repeated', 'dates_unavailable']

    expect(codes(await run(rows, { dryRun: true }))).toEqual(expected)
    expect((await owner.get('/residents')).items).toEqual([])
    const first = await run(rows)
    expect(codes(first)).toEqual(expected)

    await person.post(`/me/invitations/${first[0].id}/accept`)
    await owner.patch(`/residents/${first[1].id}`, { phone: server.newPhone() })
    await owner.post(`/residents/${first[2].id}/end`, {})
    expect(codes(await run(sheet))).toEqual([
      'already_resident',
      'already_resident',
      'moved_out',
      'already_resident'
    ])
  })

  it('leaves invitations waiting for as long as the stays last', async () => {
    const { person, accept } = await entered()
    server.clock.advance(400 * DAY)
    await server.runJobs()
    expect(await invitationsOf(person)).toHaveLength(1)
    expect((await accept()).role).toBe('tenant')
  })
})
