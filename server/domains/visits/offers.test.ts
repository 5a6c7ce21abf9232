import { describe, expect, it } from 'vitest'

import { useServer } from '../../testing/use-server'
import { noticeKinds, visitNotices, visitScene } from '../../testing/visits'

const server = useServer()

const LET = 'It has been let'
const refusal = ({ status, body }) => [status, body.error?.code]

/** A visit confirmed for 10:00, whose move to 12:00 was declined with an offer of 15:00 or 17:00. */
async function refusedMove() {
  const scene = await visitScene(server)
  const { owner, tenant, at, book } = scene
  const visit = await book(at('10:00'))
  const move = await tenant.post(`/visits/${visit.id}/reschedule`, { slotStart: at('12:00') })
  const otherTimes = [at('15:00'), at('17:00')]
  await owner.post(`/visits/${move.id}/decline`, { reason: 'Lunch', otherTimes })
  const take = (time) => tenant.try.post(`/visits/${move.id}/accept`, { slotStart: at(time) })
  const withdraw = (body) => owner.try.post(`/visits/${move.id}/withdraw-offer`, body)
  return { ...scene, visit, move, take, withdraw }
}

describe('an offer', () => {
  it.each(['owner', 'tenant'])('ends when the %s cancels the visit', async (side) => {
    const { tenant, visit, move, take, ...scene } = await refusedMove()
    await (scene[side] ?? tenant).post(`/visits/${visit.id}/cancel`, { reason: 'Away' })
    expect(refusal(await take('15:00'))).toEqual([409, 'not_on_offer'])
    expect(await tenant.get(`/visits/${move.id}`)).toMatchObject({
      otherTimes: [],
      needsNewTime: false
    })
  })

  it('is withdrawn by itself or with the rest, and the tenant is told once', async () => {
    const { tenant, at, take, withdraw } = await refusedMove()
    await withdraw({ slotStart: at('15:00') })
    expect((await withdraw({ slotStart: at('15:00') })).body.otherTimes).toEqual([at('17:00')])
    expect(refusal(await take('15:00'))).toEqual([409, 'not_on_offer'])
    expect((await withdraw()).body.otherTimes).toEqual([])
    expect(refusal(await take('17:00'))).toEqual([409, 'not_on_offer'])
    expect((await noticeKinds(tenant)).slice(2)).toEqual(['offer_withdrawn', 'offer_withdrawn'])
  })

  it('ends with a verdict on the visit that it would have moved', async () => {
    const { owner, tenant, at, visit, take } = await refusedMove()
    server.clock.set(at('11:00'))
    await tenant.post(`/visits/${visit.id}/feedback`, { interested: false })
    expect(refusal(await take('15:00'))).toEqual([409, 'not_on_offer'])
    expect((await owner.get(`/visits/${visit.id}`)).status).toBe('done')
  })

  it('is withdrawn, with notice, when its time is blocked', async () => {
    const { owner, tenant, at, move } = await refusedMove()
    await owner.patch('/me/availability', { blocks: [{ date: '2027-01-07', from: '16:00' }] })
    expect((await tenant.get(`/visits/${move.id}`)).otherTimes).toEqual([at('15:00')])
    expect((await noticeKinds(tenant)).at(-1)).toBe('offer_withdrawn')
  })

  it('cannot be withdrawn once it is taken', async () => {
    const { at, take, withdraw } = await refusedMove()
    await take('15:00')
    expect(refusal(await withdraw({ slotStart: at('15:00') }))).toEqual([409, 'offer_taken'])
  })

  it('is never of a time that is being turned down', async () => {
    const { owner, at, ask, book } = await visitScene(server)
    const request = await ask(at('10:00'), { backups: [at('11:00')] })
    const visit = await book(at('16:00'), { by: await server.person('tenant') })
    for (const [path, time] of [
      [`${request.id}/decline`, '10:00'],
      [`${request.id}/decline`, '11:00'],
      [`${visit.id}/cancel`, '16:00']
    ]) {
      const { body } = await owner.try.post(`/visits/${path}`, {
        reason: 'Away',
        otherTimes: [at(time)]
      })
      expect(body.error.message).toMatch(/^Offer a different time/)
    }
  })
})

describe('“It has been let”', () => {
  it('invites no new request, from the visit or from its refused move', async () => {
    const { owner, tenant, visit, move } = await refusedMove()
    await owner.post(`/visits/${visit.id}/cancel`, { reason: 'Sorry, it has been let' })
    for (const { id } of [visit, move]) {
      expect(await tenant.get(`/visits/${id}`)).toMatchObject({
        needsNewTime: false,
        homeIsLet: true,
        alternatives: null
      })
    }
    expect((await tenant.get('/me/agenda')).waitingCount).toBe(0)
    expect((await visitNotices(tenant)).at(-1).body).toMatch(/“Sorry, it has been let”$/)
  })

  it('said of a move cancels its visit too, with one notice', async () => {
    const { owner, tenant, at, book } = await visitScene(server)
    const { id } = await book(at('10:00'))
    const move = await tenant.post(`/visits/${id}/reschedule`, { slotStart: at('12:00') })
    await owner.post(`/visits/${move.id}/decline`, { reason: LET })
    expect(await tenant.get(`/visits/${id}`)).toMatchObject({ status: 'cancelled', reason: LET })
    expect(await noticeKinds(tenant)).toEqual(['confirmed', 'cancelled'])
  })

  it('comes with no other times', async () => {
    const { owner, at, ask } = await visitScene(server)
    const { id } = await ask(at('10:00'))
    const body = { reason: LET, otherTimes: [at('15:00')] }
    expect(refusal(await owner.try.post(`/visits/${id}/decline`, body))).toEqual([400, 'invalid'])
  })
})
