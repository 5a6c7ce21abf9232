import { expect, it } from 'vitest'

import { useServerWithPost } from '../../testing/alerts'
import { teamScene } from '../../testing/visits'

const { server, runUntil, receivedBy, linesOf } = useServerWithPost()

/** Each person's texts, as `10:10 confirmed`. The clock starts at 10:00. */
const textsOf = (...people) =>
  people.map((person) => linesOf(person).map((line) => line.replace('sms visit_', '')))

it('texts a request to the whole team, and its confirmation and reminder to those who meet', async () => {
  const { owner, manager, tenant, setHost, at, ask } = await teamScene(server)
  await setHost(manager)
  const { id } = await ask(at('15:00', 0), { note: 'Gate code please' })
  await runUntil('10:20')
  await owner.post(`/visits/${id}/confirm`)
  await runUntil('16:00')

  expect(textsOf(owner, manager, tenant)).toEqual([
    ['10:10 requested'],
    ['10:10 requested', '10:30 confirmed', '14:00 reminder'],
    ['10:30 confirmed', '12:10 still_coming', '14:00 reminder']
  ])
  for (const { text } of [owner, manager, tenant].flatMap(receivedBy)) {
    expect(text).toContain('Wed 6 Jan, 3:00 pm')
    expect(text).not.toContain('Gate code')
  }
})

it('texts no one of a request that was answered or taken back in time', async () => {
  const { owner, manager, tenant, at, ask } = await teamScene(server)
  const other = await server.person('tenant')
  const [answered, takenBack] = [await ask(at('11:00')), await ask(at('12:00'), { by: other })]
  await runUntil('10:05')
  await manager.post(`/visits/${answered.id}/decline`, { reason: 'Away' })
  await other.post(`/visits/${takenBack.id}/cancel`)
  await runUntil('11:00')
  expect(textsOf(owner, manager, tenant, other)).toEqual([[], [], ['10:15 declined'], []])
})

it('drops a refusal once the visitor has asked again, but not that of a move', async () => {
  const { owner, tenant, at, ask, book } = await teamScene(server)
  const { id } = await ask(at('11:00'))
  await owner.post(`/visits/${id}/decline`, { reason: 'Away' })
  const visit = await book(at('12:00'))
  await runUntil('10:20')
  const move = await tenant.post(`/visits/${visit.id}/reschedule`, { slotStart: at('13:00') })
  await owner.post(`/visits/${move.id}/decline`, { reason: 'Away' })
  await runUntil('11:00')
  expect(textsOf(tenant)).toEqual([['10:10 confirmed', '10:30 declined']])
})

it('says only the new time of a visit that moved, and reminds of that one', async () => {
  const { owner, tenant, at, book } = await teamScene(server)
  const { id } = await book(at('13:00', 0))
  await runUntil('10:05')
  const move = await tenant.post(`/visits/${id}/reschedule`, { slotStart: at('16:00', 0) })
  await owner.post(`/visits/${move.id}/confirm`)
  await runUntil('17:00')
  expect(textsOf(tenant, owner)).toEqual([
    ['10:15 moved', '13:10 still_coming', '15:00 reminder'],
    ['15:00 reminder']
  ])
  expect(receivedBy(tenant)[0].text).toContain('4:00 pm')
})

it('texts a cancellation to the other one who was to be there, and no reminder', async () => {
  const { owner, manager, tenant, setHost, at, book } = await teamScene(server)
  await setHost(manager)
  const other = await server.person('tenant')
  const first = await book(at('13:00', 0), { host: manager })
  const second = await book(at('14:00', 0), { host: manager, by: other })
  await tenant.post(`/visits/${first.id}/cancel`)
  await runUntil('10:30')
  await manager.post(`/visits/${second.id}/cancel`, { reason: 'Away' })
  await runUntil('15:00')
  expect(textsOf(owner, manager, tenant, other)).toEqual([
    [],
    ['10:10 cancelled'],
    [],
    ['10:10 confirmed', '10:40 cancelled']
  ])
})

it('follows a visit to its new host, and leaves out a former manager', async () => {
  const { owner, manager, listing, addManager, setHost, at, ask, book } = await teamScene(server)
  const imran = await addManager('Imran', [listing.id])
  await setHost(manager)
  const { id } = await book(at('13:00', 0))
  await owner.post(`/visits/${id}/host`, { hostId: imran.id })
  await runUntil('12:30')
  await ask(at('11:00'), { by: await server.person('tenant') })
  await owner.patch(`/staff/${manager.id}`, { manages: [] })
  await runUntil('13:00')
  expect(textsOf(manager, imran)).toEqual([
    ['10:10 handed_over'],
    ['10:10 confirmed', '12:00 reminder', '12:40 requested']
  ])
})

it('reminds the owner at once of a visit within the hour whose host has left', async () => {
  const { owner, manager, setHost, at, book } = await teamScene(server)
  await setHost(manager)
  await book(at('12:00', 0), { host: manager })
  await runUntil('11:20')
  await manager.delete('/me')
  await runUntil('12:00')
  expect(textsOf(owner)).toEqual([['11:20 reminder']])
})

it('holds a late request until three hours before its time, or the morning', async () => {
  const [early, later] = [await teamScene(server), await teamScene(server)]
  await runUntil('22:00')
  await early.ask(early.at('09:00'))
  await later.ask(later.at('16:00'))
  await runUntil('08:00')
  expect(textsOf(early.owner, later.owner)).toEqual([['06:00 requested'], ['07:00 requested']])
})

it('names the backup of a request that has lost its first time', async () => {
  const { owner, at, ask, book } = await teamScene(server)
  await ask(at('11:00'), { backups: [at('17:00')] })
  await book(at('11:00'), { by: await server.person('tenant') })
  await runUntil('11:00')
  expect(receivedBy(owner)).toMatchObject([{ text: expect.stringContaining('5:00 pm') }])
})
