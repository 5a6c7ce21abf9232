import { eq } from 'drizzle-orm'
import { expect, test } from 'vitest'

import { addDays, DAY, dayOf } from '@/contract/time'

import { tenantPlans } from '../../db/schema/visit-plans'
import { visits } from '../../db/schema/visits'
import { addListing } from '../../testing/listings'
import { useServer } from '../../testing/use-server'
import { visitScene } from '../../testing/visits'

const server = useServer()

const inDays = (days) => addDays(dayOf(server.clock.now()), days)
const plansFor = (days) => ({ moveIn: inDays(days), people: 3, kind: 'family' })
const remembered = async (tenant) => (await tenant.get('/me/visit-plans')).plans

test('a request’s plans reach the team’s card, and only a request that gives them', async () => {
  const { owner, tenant, at, ask } = await visitScene(server)
  const plans = plansFor(20)
  await ask(at('10:00'), { plans })
  await ask(at('11:00'), { at: await addListing(server, owner) })
  const [first, second] = (await owner.get('/visits?status=pending')).items
  expect(first.plans).toEqual(plans)
  expect(second).not.toHaveProperty('plans')
  expect(await remembered(tenant)).toEqual(plans)
})

test('they follow a move, an offer and asking again, until they are changed or cleared', async () => {
  const { owner, tenant, at, ask } = await visitScene(server)
  const plans = plansFor(20)
  const move = ({ id }, time, more = {}) =>
    tenant.post(`/visits/${id}/reschedule`, { slotStart: at(time), ...more })
  const decline = ({ id }, otherTimes = []) =>
    owner.post(`/visits/${id}/decline`, { reason: 'Away', otherTimes })

  await decline(await move(await ask(at('10:00'), { plans }), '11:00'))
  const again = await ask(at('12:00'))
  await decline(again, [at('13:00')])
  const taken = await tenant.post(`/visits/${again.id}/accept`, { slotStart: at('13:00') })
  expect(taken.plans).toEqual(plans)

  const changed = await move(taken, '14:00', { plans: { people: '२' } })
  expect(changed.plans).toEqual({ people: 2 })
  expect(await move(changed, '14:00', { plans: {} })).not.toHaveProperty('plans')
  expect(await remembered(tenant)).toBeNull()
})

test('a move-in date that has passed is refused, and is not remembered', async () => {
  const { tenant, listing, at, ask } = await visitScene(server)
  const body = { propertyId: listing.id, slotStart: at('10:00'), plans: plansFor(-1) }
  const { error } = (await tenant.try.post('/visits', body)).body
  expect(error.fields).toEqual({ plans: 'That move-in date has passed' })
  await ask(at('10:00'), { plans: plansFor(0) })
  server.clock.advance(DAY)
  expect(await remembered(tenant)).toEqual({ people: 3, kind: 'family' })
})

test('those of a visitor whom the team added are erased with the owner', async () => {
  const { owner, listing, at } = await visitScene(server)
  const visitor = { name: 'Ravi', phone: '9845012345' }
  const body = { propertyId: listing.id, slotStart: at('10:00'), visitor, plans: plansFor(20) }
  const { id, plans } = await owner.post('/visits', body)
  expect(plans).toEqual(body.plans)
  await owner.delete('/me')
  const [kept] = await server.ctx.db.select().from(visits).where(eq(visits.id, id))
  expect(kept.plans).toBeNull()
})

test('they are erased with the account', async () => {
  const { owner, tenant, at, ask } = await visitScene(server)
  const { id } = await ask(at('10:00'), { plans: plansFor(20) })
  await tenant.delete('/me')
  expect(await owner.get(`/visits/${id}`)).not.toHaveProperty('plans')
  const kept = await server.ctx.db.select().from(tenantPlans)
  expect(kept.map(({ tenantId }) => tenantId)).not.toContain(tenant.id)
})
