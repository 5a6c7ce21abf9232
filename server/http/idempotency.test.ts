import { expect, it, onTestFinished } from 'vitest'

import { takesKey } from '@/contract/endpoint'
import { MINUTE } from '@/contract/time'

import { onPostgres } from '../testing/database'
import { calls } from '../testing/every-call/calls'
import { operations } from '../testing/every-call/operations'
import { addScene } from '../testing/every-call/scene'
import { useServer } from '../testing/use-server'
import { actOnce, commitOnce } from './idempotency'

const server = useServer()

const KEY = { 'idempotency-key': 'tap' }
const outcome = (person, method, path) =>
  person.get(`/me/outcome?${new URLSearchParams({ method, path, key: 'tap' })}`)

// Deleting an account ends the sign-in that could ask.
const keyed = operations.filter(
  ({ name, endpoint }) =>
    endpoint && takesKey(endpoint) && !endpoint.uploads && name !== 'DELETE /me'
)

it.for(keyed)(
  '$name gives its first answer again after a lost reply',
  async ({ name, endpoint }) => {
    const scene = await addScene(server)
    const person = scene[calls[name].by[0]] ?? (await server.person(null))
    const { on = [], send } = await scene.fill({ on: calls[name].on, send: calls[name].send })
    const path = endpoint.path.replace(/:\w+/g, () => on.shift())
    const write = () => person[endpoint.method.toLowerCase()](path, send, KEY)

    expect(await outcome(person, endpoint.method, path)).toEqual({ state: 'none' })
    const answer = await write()
    expect(await outcome(person, endpoint.method, path)).toEqual({ state: 'done', answer })
    expect(await write()).toEqual(answer)
    expect(JSON.stringify(answer)).not.toMatch(/"(access|refresh|device)Token"/)
  }
)

it('frees the key of a refused action, and keeps each method’s key apart', async () => {
  const scene = await addScene(server)
  const { owner } = scene
  const task = `/tickets/${await scene.get('task')}/status`
  expect((await owner.try.post(task, { status: 'completed' }, KEY)).status).toBe(409)
  expect(await outcome(owner, 'POST', task)).toEqual({ state: 'none' })
  expect((await owner.post(task, { status: 'in_progress' }, KEY)).status).toBe('in_progress')

  const noShow = `/visits/${await scene.get('pastVisit')}/no-show`
  expect(await owner.post(noShow, undefined, KEY)).not.toEqual(
    await owner.delete(noShow, undefined, KEY)
  )
})

it('says that an action is running, until its server must have died', async () => {
  const tenant = await server.person('tenant')
  const write = { actor: tenant, method: 'PATCH', path: '/me', key: 'tap' }
  await new Promise((started) => actOnce(server.ctx, write, () => new Promise(() => started(null))))

  expect(await outcome(tenant, 'PATCH', '/me')).toEqual({ state: 'running' })
  const repeat = await tenant.try.patch('/me', { name: 'Meera' }, KEY)
  expect([repeat.status, repeat.body.error.code]).toEqual([503, 'still_running'])

  server.clock.advance(MINUTE)
  expect(await outcome(tenant, 'PATCH', '/me')).toEqual({ state: 'none' })
  expect((await tenant.patch('/me', { name: 'Meera' }, KEY)).name).toBe('Meera')
})

it('answers an action that took effect, though its answer could not be kept', async () => {
  const tenant = await server.person('tenant')
  const alter = (change) => server.ctx.db.execute(`alter table idempotency_keys ${change}`)
  await alter('add constraint unkept check (response is null) not valid')
  onTestFinished(async () => void (await alter('drop constraint unkept')))

  expect((await tenant.patch('/me', { name: 'Meera' }, KEY)).name).toBe('Meera')
})

it.runIf(onPostgres)('says that a create is running before it has committed', async () => {
  const tenant = await server.person('tenant')
  const write = { actor: tenant, method: 'POST', path: '/tickets', key: 'tap' }
  await commitOnce(server.ctx, write, async () =>
    JSON.stringify({ meanwhile: await outcome(tenant, 'POST', '/tickets') })
  )
  expect((await outcome(tenant, 'POST', '/tickets')).answer).toEqual({
    meanwhile: { state: 'running' }
  })
})
