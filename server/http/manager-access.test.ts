import { describe, expect, it } from 'vitest'

import { MINUTE } from '@/contract/time'

import { calls } from '../testing/every-call/calls'
import { addManagers } from '../testing/every-call/managers'
import { operations } from '../testing/every-call/operations'
import { addScene } from '../testing/every-call/scene'
import { leaked, secretsOf } from '../testing/every-call/secrets'
import { useServer } from '../testing/use-server'

const server = useServer()

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g

/** Every list, count and report that is about the reader's own work, and the same with a search. */
const ownReads = operations
  .filter(({ name }) => /^GET [^:]*$/.test(name) && calls[name].strangers === 'own')
  .filter(({ name }) => !/^GET \/(properties|places|map|demo|health|ready|me\/outcome)/.test(name))
  .flatMap((operation) => [
    { operation, send: calls[operation.name].send },
    ...(operation.input?.shape?.q ? [{ operation, send: { q: 'tap' } }] : [])
  ])

async function allThatIsShownTo(person) {
  const shown = {}
  for (const { operation, send } of ownReads) {
    const { status, body } = await operation.perform(person, { send })
    shown[`${operation.name} ${JSON.stringify(send)}`] = { status, body }
  }
  return shown
}

const withoutIds = (shown) => JSON.parse(JSON.stringify(shown).replace(UUID, 'id'))

it('keeps money, chats, listings and the team from managers', () => {
  const OWNERS_ALONE =
    /^\w+ \/(income|occupancy|bookings|payments|conversations|staff|invitations)|^SOCKET message|^(POST \/properties|(PATCH|DELETE) \/properties\/:id)$/
  const theirs = operations.filter(({ name }) => OWNERS_ALONE.test(name))
  expect(theirs.length).toBeGreaterThan(30)
  // The access test then shows that each of these refuses a manager.
  expect(
    theirs.filter(({ name }) => calls[name].by.some((who) => /manager|staff/.test(who)))
  ).toEqual([])
})

describe('what happens at a property', () => {
  it('changes nothing that a manager of another, or a former manager, can read or hear', async () => {
    const scene = await addManagers(await addScene(server))
    const { otherManager, formerManager, setRights, settleRights } = scene
    await settleRights()
    const before = [await allThatIsShownTo(otherManager), await allThatIsShownTo(formerManager)]
    const sockets = [await otherManager.connect(), await formerManager.connect()]

    for (const manager of [scene.manager, formerManager]) await setRights(manager, 'all')
    const { fromColleague } = await secretsOf(scene)
    await settleRights()

    expect(withoutIds(await allThatIsShownTo(otherManager))).toEqual(withoutIds(before[0]))
    expect(withoutIds(await allThatIsShownTo(formerManager))).toEqual(withoutIds(before[1]))

    await sockets[1].caughtUp()
    expect(leaked(fromColleague, sockets[1].heard())).not.toEqual([])
    const heardAsManager = sockets[1].heard().length
    await scene.getEach(['groupedTicket', 'declinedVisit'])
    await Promise.all(sockets.map((socket) => socket.caughtUp()))
    expect([sockets[0].heard(), sockets[1].heard().slice(heardAsManager)]).toEqual([[], []])
  })

  it('reaches its own manager, without any amount that was paid or any other property', async () => {
    const scene = await addManagers(await addScene(server))
    const { manager, owner, tenant, elsewhere } = scene
    const socket = await manager.connect()
    const { fromManager } = await secretsOf(scene)
    await owner.post('/tickets', {
      propertyId: elsewhere,
      category: 'other',
      description: 'The tap leaks'
    })
    await scene.settleRights()

    const shown = await allThatIsShownTo(manager)
    const { total } = await tenant.get(`/bookings/${await scene.get('paidBooking')}`)
    await socket.caughtUp()
    expect(leaked([...fromManager, `${total}`], [shown, socket.heard()])).toEqual([])
    expect(leaked([elsewhere, 'Elsewhere'], shown)).toEqual([])
    const expected = await scene.getEach(['ticket', 'visitRequest', 'ticketPhoto'])
    expect(leaked(expected, shown)).toEqual(expected)

    const { items } = await manager.get('/tickets?limit=100')
    const tickets = await Promise.all(items.map(({ id }) => manager.get(`/tickets/${id}`)))
    const [photo] = tickets.flatMap(({ photos }) => photos)
    expect((await server.anonymous.try.get(photo.url)).status).toBe(200)
  })
})

describe('phone numbers', () => {
  it('give a visitor the host’s and never the owner’s', async () => {
    const scene = await addScene(server)
    const { tenant, owner, manager } = scene
    const socket = await tenant.connect()
    const id = await scene.get('hostedVisit')
    const visit = await tenant.get(`/visits/${id}`)
    await socket.caughtUp()
    const shown = [
      visit,
      await tenant.get(`/visits/${id}/calendar.ics`),
      await tenant.get(`/properties/${visit.propertyId}`),
      await allThatIsShownTo(tenant),
      socket.heard()
    ]
    expect(leaked([owner.phone, manager.phone], shown)).toEqual([manager.phone])
  })

  it('stop giving a manager’s to residents and visitors once they are no longer one', async () => {
    const scene = await addManagers(await addScene(server))
    const { tenant, manager, otherManager, setRights } = scene
    const [emergency, visit] = await scene.getEach(['emergency', 'hostedVisit'])
    const phonesShown = async () =>
      leaked(
        [manager.phone, otherManager.phone],
        [
          await tenant.get(`/tickets/${emergency}`),
          await tenant.get(`/visits/${visit}`),
          await allThatIsShownTo(tenant)
        ]
      )
    expect(await phonesShown()).toEqual([manager.phone])
    await setRights(manager, [])
    expect(await phonesShown()).toEqual([])
  })
})

it('sends no waiting text about a property to someone who has lost it', async () => {
  const scene = await addManagers(await addScene(server))
  await scene.getEach(['emergency', 'ticket', 'visitRequest', 'hostedVisit'])
  await scene.settleRights()
  for (let minutes = 0; minutes <= 30; minutes += 10) {
    await server.runJobs()
    server.clock.advance(10 * MINUTE)
  }
  const textsTo = async ({ phone }) =>
    (await server.anonymous.get(`/demo/outbox?to=${encodeURIComponent(phone)}`)).items

  expect((await textsTo(scene.manager)).length).toBeGreaterThan(1)
  expect([await textsTo(scene.formerManager), await textsTo(scene.otherManager)]).toEqual([[], []])
})
