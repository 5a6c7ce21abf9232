import { beforeEach, describe, expect, test } from 'vitest'

import { inTransaction } from '../../context'
import { runHooks } from '../../hooks'
import { act, addHousehold, inboxOf, LEAK, repair } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { accountErased } from '../people'

const server = useServer()
let owner, tenant, neighbour, plumber, electrician, report
beforeEach(async () => {
  ;({ owner, tenant, neighbour, plumber, electrician, report } = await addHousehold(server))
})

const read = (person, { id }) => person.get(`/tickets/${id}`)
const groupOf = (...reports) =>
  owner.post('/tickets/group', { ticketIds: reports.map(({ id }) => id), title: 'No water' })
const notesOf = ({ events }) => events.flatMap(({ note }) => note ?? [])
const idsOf = (photos) => photos.map(({ id }) => id)

describe('a group’s ticket', () => {
  test('shows its team what residents said, live, and shows residents none of it', async () => {
    const [fault, later] = [await neighbour.upload(), await neighbour.upload()]
    const [mine, theirs] = [await report(), await report({ photos: [fault.url] }, neighbour)]
    const parent = await groupOf(mine, theirs)
    await act(owner, parent, 'assign', { assigneeId: plumber.id })
    await act(owner, parent, 'notes', { note: 'A tanker comes at noon' })
    const socket = await plumber.connect()
    await act(neighbour, theirs, 'notes', { note: 'Dry upstairs', photos: [later.url] })
    await socket.caughtUp()
    socket.close()
    await act(owner, theirs, 'notes', { note: 'Upstairs is next' })
    await repair(owner, plumber, parent, { note: 'New capacitor' })
    await act(tenant, mine, 'rating', { rating: 4 })
    const followUp = await act(neighbour, theirs, 'not-fixed', { note: 'Upstairs still dry' })

    expect(socket.heard('changed')).toContainEqual({ topic: 'ticket', id: parent.id })
    for (const person of [owner, plumber]) {
      const { fromReports, reports } = await read(person, parent)
      expect(notesOf(fromReports)).toEqual([
        'Dry upstairs',
        'Upstairs is next',
        'Upstairs still dry'
      ])
      expect(fromReports.events).toContainEqual(
        expect.objectContaining({ kind: 'rated', actorName: 'Asha Menon', room: '204' })
      )
      expect(idsOf(fromReports.photos)).toEqual([fault.id, later.id])
      expect(reports).toMatchObject([{ rating: 4 }, { followUpId: followUp.id }])
    }
    expect(JSON.stringify([await read(tenant, mine), await inboxOf(tenant)])).not.toMatch(
      new RegExp(`pstairs|Bilal|${fault.id}|${later.id}`)
    )
  })

  test('says when every resident has cancelled, until another reports it', async () => {
    const [mine, theirs] = [await report(), await report({}, neighbour)]
    const parent = await groupOf(mine, theirs)
    await act(tenant, mine, 'status', { status: 'cancelled', note: 'It works again' })
    expect((await read(owner, parent)).hasLostReports).toBe(false)
    await act(neighbour, theirs, 'status', { status: 'cancelled' })

    expect((await owner.get('/tickets?status=open')).items).toMatchObject([
      { hasLostReports: true }
    ])
    expect(notesOf((await read(owner, parent)).fromReports)).toEqual(['It works again'])
    expect((await inboxOf(owner)).at(-1)).toMatchObject({
      title: 'No reports left: Plumbing #3',
      link: `/tickets/${parent.id}`
    })
    await act(tenant, parent, 'me-too')
    expect((await read(owner, parent)).hasLostReports).toBe(false)
  })

  test('keeps nothing of a resident who deletes their account', async () => {
    const mine = await report({ photos: [(await tenant.upload()).url] })
    const parent = await groupOf(mine)
    await act(tenant, mine, 'notes', { note: 'Secret words' })
    await owner.patch(`/tickets/${mine.id}`, { room: 'Secret room' })
    await inTransaction(server.ctx, (tx) => runHooks(tx, accountErased, tenant))

    const left = await read(owner, parent)
    expect(left).toMatchObject({ hasLostReports: true, fromReports: { photos: [] } })
    expect(JSON.stringify([left, await read(owner, mine), await inboxOf(owner)])).not.toContain(
      'Secret'
    )
  })
})

describe('a follow-up', () => {
  test('carries the first words and photos, and shows its assignee every attempt', async () => {
    const [first, fixed, again] = [
      await tenant.upload(),
      await plumber.upload(),
      await tenant.upload()
    ]
    const ticket = await report({ photos: [first.url] })
    await act(owner, ticket, 'notes', { note: 'Use the spare', private: true })
    await repair(owner, plumber, ticket, { note: 'Taped it', photos: [fixed.url], partsCost: 7311 })
    const second = await act(tenant, ticket, 'not-fixed', { note: 'Same' })
    expect(second).toMatchObject({ description: LEAK.description, cover: { id: first.id } })
    expect((await inboxOf(owner)).at(-1).body).toContain(`“Same” · ${LEAK.description}`)

    await repair(owner, plumber, second, { note: 'New washer' })
    const third = await act(tenant, second, 'not-fixed', { note: 'Worse', photos: [again.url] })
    expect([third.description, ...notesOf(third)]).toEqual([LEAK.description, 'Worse'])
    expect(idsOf(third.photos)).toEqual([again.id, first.id])
    expect(third.earlierAttempts).toBeUndefined()

    await act(owner, third, 'assign', { assigneeId: electrician.id })
    const { earlierAttempts } = await read(electrician, third)
    expect(notesOf(earlierAttempts)).toEqual([
      'Use the spare',
      'Taped it',
      'Same',
      'New washer',
      'Worse'
    ])
    expect((await fetch(earlierAttempts.photos[0].url)).status).toBe(200)
    expect(JSON.stringify(earlierAttempts)).not.toContain('partsCost')
  })

  test('of a grouped report names the group, and tells what was tried there', async () => {
    const mine = await report()
    const parent = await groupOf(mine, await report({}, neighbour))
    await repair(owner, plumber, parent, { note: 'New capacitor' })
    const followUp = await act(tenant, mine, 'not-fixed')

    const followUpOfGroup = { id: parent.id, number: 3, title: 'No water' }
    expect((await owner.get('/tickets?status=open')).items).toMatchObject([{ followUpOfGroup }])
    expect((await inboxOf(owner)).at(-1).body).toContain('#3 No water')
    expect(notesOf((await read(owner, followUp)).earlierAttempts)).toEqual(['New capacitor'])
  })
})
