import { expect, it } from 'vitest'

import { calls } from '../testing/every-call/calls'
import { operations } from '../testing/every-call/operations'
import { addPeople, addScene } from '../testing/every-call/scene'
import { useServer } from '../testing/use-server'

const ROLES = ['tenant', 'owner', 'staff']

const server = useServer()

let fullScene
const sceneFor = (name) =>
  name.startsWith('GET') ? (fullScene ??= addScene(server)) : addScene(server)

async function castOf(scene) {
  const strangers = await addPeople(server)
  return [
    { role: 'nobody', person: server.anonymous },
    { role: 'newcomer', person: await server.person(null) },
    ...ROLES.map((role) => ({ role, person: strangers[role], isStranger: true })),
    ...ROLES.map((role) => ({ role, person: scene[role] }))
  ]
}

async function perform(operation, scene, person) {
  const { on, send } = calls[operation.name]
  return operation.perform(person, await scene.fill({ on, send }))
}

/** The statuses that someone may get when the call is not theirs to make. */
function refusalsFor({ by, strangers = [404], refusal }, { access }, { role, isStranger }) {
  if (role === 'nobody' && access !== 'public') return [401]
  if (refusal) return refusal
  return isStranger && by.includes(role) ? strangers : [403, 404]
}

it('has an entry for every route and socket event, and no others', () => {
  expect(Object.keys(calls).sort()).toEqual(operations.map(({ name }) => name).sort())
})

it.for(operations)(
  '$name works for its own people, and shows or gives nothing to others',
  async (operation) => {
    const call = calls[operation.name]
    const { by, strangers } = call
    const scene = await sceneFor(operation.name)
    const secrets = operation.name.startsWith('GET') ? await scene.secrets() : [scene.tenant.id]

    for (const actor of await castOf(scene)) {
      const { role, person, isStranger } = actor
      const isNamed = by.includes(role) || by.includes('nobody')
      if (isNamed && !isStranger) continue
      const { status, body } = await perform(operation, scene, person)
      const who = `${isStranger ? 'another' : 'the'} ${role}: ${JSON.stringify(body).slice(0, 200)}`

      if (isNamed && strangers === 'own') {
        expect(status, who).toBeLessThan(500)
        expect(
          secrets.filter((secret) => JSON.stringify(body).includes(secret)),
          who
        ).toEqual([])
      } else {
        expect(refusalsFor(call, operation, actor), who).toContain(status)
        if (status === 404) expect(body.error.message).toBe('Not found')
      }
    }

    for (const role of by) {
      const fresh = await sceneFor(operation.name)
      const person =
        role === 'nobody' ? server.anonymous : (fresh[role] ?? (await server.person(null)))
      const { status, body } = await perform(operation, fresh, person)
      expect(status, `the ${role}: ${JSON.stringify(body).slice(0, 200)}`).toBeLessThan(300)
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
