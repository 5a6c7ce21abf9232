import { expect, it } from 'vitest'

import { calls } from '../testing/every-call/calls'
import { addManagers } from '../testing/every-call/managers'
import { operations } from '../testing/every-call/operations'
import { addPeople, addScene } from '../testing/every-call/scene'
import { leaked, secretsOf } from '../testing/every-call/secrets'
import { useServer } from '../testing/use-server'

const POSITIONS = ['tenant', 'owner', 'staff', 'manager']

const server = useServer()

let fullScene

/** A scene that holds what the call names, with everyone's rights settled. Reads share one. */
async function prepare({ name }) {
  const isRead = name.startsWith('GET')
  const make = async () => addManagers(await addScene(server))
  const scene = await (isRead ? (fullScene ??= make()) : make())
  const tenantId = [scene.tenant.id]
  const secrets = isRead
    ? await secretsOf(scene)
    : { fromStranger: tenantId, fromColleague: tenantId, fromManager: [] }
  const example = await scene.fill({ on: calls[name].on, send: calls[name].send })
  await scene.settleRights()
  return { scene, secrets, example }
}

async function castOf(scene, { fromStranger, fromColleague, fromManager }) {
  const strangers = await addPeople(server)
  const outsider = (who, position, person, secrets) => ({
    who,
    position,
    person,
    secrets,
    isOutsider: true
  })
  return [
    { who: 'nobody', position: 'nobody', person: server.anonymous },
    { who: 'a newcomer', position: 'newcomer', person: await server.person(null) },
    ...POSITIONS.map((each) => outsider(`another ${each}`, each, strangers[each], fromStranger)),
    outsider('a manager of another property', 'manager', scene.otherManager, fromColleague),
    outsider('a former manager', 'staff', scene.formerManager, fromColleague),
    ...POSITIONS.map((each) => ({
      who: `the ${each}`,
      position: each,
      person: scene[each],
      secrets: fromManager
    }))
  ]
}

/** A manager may make any call that plain staff may. */
const admits = (by, position) =>
  by.includes(position) || by.includes('nobody') || (position === 'manager' && by.includes('staff'))

/** The statuses that someone may get when the call is not theirs to make. */
function refusalsFor({ by, strangers = [404], refusal }, { access }, { position, isOutsider }) {
  if (position === 'nobody' && access !== 'public') return [401]
  if (refusal) return refusal
  return isOutsider && admits(by, position) ? strangers : [403, 404]
}

const summary = (who, body) => `${who}: ${JSON.stringify(body).slice(0, 200)}`

it('has an entry for every route and socket event, and no others', () => {
  expect(Object.keys(calls).sort()).toEqual(operations.map(({ name }) => name).sort())
})

it.for(operations)(
  '$name works for its own people, and shows or gives nothing to others',
  async (operation) => {
    const call = calls[operation.name]
    const { by, strangers } = call
    const { scene, secrets, example } = await prepare(operation)

    for (const member of await castOf(scene, secrets)) {
      const { position, person, isOutsider } = member
      if (!isOutsider && (by.includes(position) || by.includes('nobody'))) continue
      const { status, body } = await operation.perform(person, example)
      const who = summary(member.who, body)

      if (admits(by, position) && strangers === 'own') {
        expect(status, who).toBeLessThan(500)
        expect(leaked(member.secrets, body), who).toEqual([])
      } else {
        expect(refusalsFor(call, operation, member), who).toContain(status)
        if (status === 404) expect(body.error.message).toBe('Not found')
      }
    }

    for (const position of by) {
      const fresh = await prepare(operation)
      const person =
        position === 'nobody'
          ? server.anonymous
          : (fresh.scene[position] ?? (await server.person(null)))
      const { status, body } = await operation.perform(person, fresh.example)
      const who = summary(`the ${position}`, body)
      expect(status, who).toBeLessThan(300)
      if (position === 'manager') expect(leaked(fresh.secrets.fromManager, body), who).toEqual([])
    }
  }
)

it('renews a socket only with a token of the same sign-in', async () => {
  const { tenant, owner } = await addPeople(server)
  const socket = await tenant.connect()
  for (const token of [await owner.accessToken(), 'forged']) {
    expect((await socket.emitWithAck('auth:renew', { token })).error.code).toBe('unauthorized')
  }
  expect(await socket.caughtUp()).toEqual({ ok: true })
})
