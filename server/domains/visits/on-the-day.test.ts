import { describe, expect, it } from 'vitest'

import { useServerWithPost } from '../../testing/alerts'
import { noticeKinds, teamScene, visitNotices } from '../../testing/visits'

const { server, runUntil, linesOf } = useServerWithPost()

const tenants = (count) => Promise.all(Array.from({ length: count }, () => server.person('tenant')))
const answer = (tenant, { id }, coming) => tenant.post(`/visits/${id}/still-coming`, { coming })
const freedFor = async (person) =>
  (await visitNotices(person))
    .filter(({ kind }) => kind === 'visit.time_freed')
    .map(({ title }) => title)

describe('“Still coming?”', () => {
  it('is asked three hours before, and silence cancels nothing', async () => {
    const { owner, tenant, at, book } = await teamScene(server)
    const { id } = await book(at('15:00', 0))
    await runUntil('11:59')
    expect(await noticeKinds(tenant)).toEqual(['confirmed'])
    const early = await tenant.try.post(`/visits/${id}/still-coming`, { coming: false })
    expect(early.status).toBe(409)

    await runUntil('14:59')
    expect((await visitNotices(tenant))[1]).toMatchObject({
      title: 'Still coming?',
      createdAt: at('12:00', 0)
    })
    expect(linesOf(tenant)).toContain('12:10 sms visit_still_coming')
    const visit = await owner.get(`/visits/${id}`)
    expect([visit.status, visit.saidComing]).toEqual(['confirmed', undefined])
  })

  it('shows a Yes on the agenda, once, and not on the visit that replaces it', async () => {
    const { owner, tenant, at, book } = await teamScene(server)
    const visit = await book(at('15:00', 0))
    await runUntil('12:05')
    await answer(tenant, visit, true)
    const { history } = await answer(tenant, visit, true)
    expect(history.filter(({ kind }) => kind === 'still_coming')).toHaveLength(1)
    const agenda = async () => (await owner.get('/visits?date=2027-01-06')).items
    expect(await agenda()).toMatchObject([{ saidComing: true }])
    await runUntil('12:20')
    expect(linesOf(tenant).join()).not.toContain('still_coming')

    const move = await tenant.post(`/visits/${visit.id}/reschedule`, { slotStart: at('18:00', 0) })
    await owner.post(`/visits/${move.id}/confirm`)
    expect((await agenda()).map(({ saidComing }) => saidComing)).toEqual([undefined])
  })

  it('is answered by a later "On my way", for the text and for the phone’s own reminder', async () => {
    const { tenant, at, book } = await teamScene(server)
    const { id } = await book(at('15:00', 0))
    const isAnswered = async () => (await tenant.get('/me/agenda')).appointments[0].hasAnswered
    await runUntil('12:05')
    expect(await isAnswered()).toBeUndefined()
    await tenant.post(`/visits/${id}/signal`, { signal: 'on_my_way' })
    expect(await isAnswered()).toBe(true)
    await runUntil('12:20')
    expect(linesOf(tenant).join()).not.toContain('still_coming')
  })

  it('leaves a request to move the visit waiting after a No', async () => {
    const { owner, tenant, at, book } = await teamScene(server)
    const visit = await book(at('12:00', 0))
    const move = await tenant.post(`/visits/${visit.id}/reschedule`, { slotStart: at('12:00') })
    expect(await answer(tenant, visit, false)).toMatchObject({
      status: 'cancelled',
      related: { id: move.id }
    })
    expect((await owner.post(`/visits/${move.id}/confirm`)).status).toBe('confirmed')
  })

  it('is not asked of someone who is already on their way', async () => {
    const { tenant, at, book } = await teamScene(server)
    const { id } = await book(at('15:00', 0))
    await tenant.post(`/visits/${id}/signal`, { signal: 'on_my_way' })
    await runUntil('13:00')
    expect(await noticeKinds(tenant)).toEqual(['confirmed'])
  })

  it('frees the slot on a No, and tells only those who lost it and could still come', async () => {
    const { owner, tenant, elsewhere, at, ask, book } = await teamScene(server)
    const time = at('15:00', 0)
    const people = await tenants(7)
    const [lost, onBackup, atOtherListing, askedAgain, nowBusy, declined, unrelated] = people
    await ask(time, { by: lost })
    await ask(at('11:00', 3), { by: onBackup, backups: [time] })
    await ask(time, { by: atOtherListing, at: elsewhere })
    await ask(time, { by: askedAgain })
    await ask(time, { by: nowBusy })
    const refused = await ask(time, { by: declined })
    await owner.post(`/visits/${refused.id}/decline`, { reason: 'Families only' })
    await ask(at('17:00', 0), { by: unrelated })
    await book(at('17:00', 0), { by: await server.person('tenant') })
    const visit = await book(time)
    await book(at('16:00', 0), { by: askedAgain })
    await (await teamScene(server)).book(time, { by: nowBusy })

    await runUntil('12:05')
    expect(await answer(tenant, visit, false)).toMatchObject({ ending: 'tenant_cancelled' })
    const told = ['Wed 6 Jan, 3:00 pm is free again']
    expect(await Promise.all(people.map(freedFor))).toEqual([told, told, told, [], [], [], []])
    expect(await noticeKinds(owner)).toContain('cancelled')
    await runUntil('12:20')
    expect(linesOf(onBackup)).toEqual(['12:15 sms visit_time_freed'])
    expect((await ask(time, { by: lost })).status).toBe('pending')
  })

  it('offers the freed time first among the nearest, and texts no one once it has gone again', async () => {
    const { tenant, at, ask, book } = await teamScene(server)
    const [lost, quicker] = await tenants(2)
    const request = await ask(at('15:00', 0), { by: lost })
    const visit = await book(at('15:00', 0))
    await runUntil('12:05')
    await answer(tenant, visit, false)
    const { alternatives } = await lost.get(`/visits/${request.id}`)
    expect(alternatives.nearest).toContain(at('15:00', 0))

    await book(at('15:00', 0), { by: quicker })
    await runUntil('12:30')
    expect(linesOf(lost).join()).not.toContain('time_freed')
  })
})

describe('marking who came', () => {
  it('opens half an hour before the start, for the team alone, and tells no one', async () => {
    const { manager, tenant, at, book } = await teamScene(server)
    const { id } = await book(at('11:00', 0))
    const path = `/visits/${id}/came`
    expect((await manager.try.post(path)).status).toBe(409)
    server.clock.set(at('10:30', 0))
    expect((await tenant.try.post(path)).status).toBe(403)
    await manager.post(path)
    const { came, history } = await manager.post(path)
    expect([came, history.filter(({ kind }) => kind === 'came').length]).toEqual([true, 1])
    expect(await noticeKinds(tenant)).toEqual(['confirmed'])
    expect(await manager.delete(path)).not.toHaveProperty('came')
  })

  it('and a no-show each take the other back', async () => {
    const { owner, tenant, at, book } = await teamScene(server)
    const { id } = await book(at('11:00', 0))
    server.clock.set(at('11:20', 0))
    const mark = async (what) => {
      const { came, noShows, history } = await owner.post(`/visits/${id}/${what}`)
      return [came, noShows, history.slice(2).map(({ kind }) => kind)]
    }
    expect(await mark('came')).toEqual([true, [], ['came']])
    expect(await mark('no-show')).toEqual([undefined, ['tenant'], ['no_show']])
    expect(await mark('came')).toEqual([true, [], ['came']])
    expect(await noticeKinds(tenant)).toEqual(['confirmed', 'no_show', 'no_show_retracted'])
  })

  it('keeps a visit that took place from being cancelled or moved away', async () => {
    const { owner, tenant, at, book } = await teamScene(server)
    const { id } = await book(at('11:00', 0))
    const move = await tenant.post(`/visits/${id}/reschedule`, { slotStart: at('16:00') })
    server.clock.set(at('11:05', 0))
    await owner.post(`/visits/${id}/came`)
    expect((await tenant.try.post(`/visits/${id}/cancel`)).status).toBe(409)
    await owner.post(`/visits/${move.id}/confirm`)
    server.clock.set(at('11:30', 0))
    expect(await owner.get(`/visits/${id}`)).toMatchObject({ status: 'done', came: true })
    expect(await owner.get(`/visits/${move.id}`)).not.toHaveProperty('came')
  })
})
