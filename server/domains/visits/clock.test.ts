import ICAL from 'ical.js'
import { describe, expect, it } from 'vitest'

import { after, MINUTE, SECOND } from '@/contract/time'

import { addBooking } from '../../testing/bookings'
import { useServer } from '../../testing/use-server'
import { noticeKinds, visitNotices, visitScene } from '../../testing/visits'

const server = useServer()

async function passThrough(...instants) {
  for (const instant of instants) {
    server.clock.set(instant)
    await server.runJobs()
  }
}

describe('the clock', () => {
  it('expires a request before any job has run, and tells the tenant once one does', async () => {
    const { owner, tenant, at, ask } = await visitScene(server)
    const { id } = await ask(at('10:00'))
    server.clock.set(after(at('10:00'), SECOND))
    const { status, body } = await owner.try.post(`/visits/${id}/confirm`)
    expect([status, body.error.code]).toEqual([409, 'expired'])
    const read = await tenant.get(`/visits/${id}`)
    expect(read).toMatchObject({
      status: 'cancelled',
      alternatives: { nearest: [at('10:30'), at('11:00'), at('11:30')] }
    })

    await passThrough(at('10:01'), at('10:02'))
    expect(await tenant.get(`/visits/${id}`)).toEqual(read)
    expect(await noticeKinds(tenant)).toEqual(['expired'])
    expect(await noticeKinds(owner)).toEqual(['requested'])
  })

  it('nudges the owner once, three hours before an unanswered request', async () => {
    const { owner, tenant, at, ask } = await visitScene(server)
    await ask(at('13:00'), { backups: [at('19:00')] })
    await passThrough(at('09:59'))
    expect(await noticeKinds(owner)).toEqual(['requested'])
    await passThrough(at('10:00'), at('13:00'), at('16:00'))
    expect(await noticeKinds(owner)).toEqual(['requested', 'unanswered'])
    expect(await noticeKinds(tenant)).toEqual([])
    await passThrough(at('19:00'))
    expect(await noticeKinds(tenant)).toEqual(['expired'])
  })

  it('keeps only the 16:00 reminders after a move from 10:00', async () => {
    const { owner, tenant, at, book } = await visitScene(server)
    const { id } = await book(at('10:00', 2))
    const move = await tenant.post(`/visits/${id}/reschedule`, { slotStart: at('16:00', 2) })
    await owner.post(`/visits/${move.id}/confirm`)
    const times = ['09:00', '10:00', '10:30', '15:00', '16:00', '16:30']
    await passThrough(...[1, 2].flatMap((day) => times.map((time) => at(time, day))))

    const later = (await visitNotices(tenant)).slice(2)
    expect(later.map(({ title, createdAt }) => [title, createdAt])).toEqual([
      ['Visit tomorrow at 4:00 pm IST', at('16:00', 1)],
      ['Visit soon, at 4:00 pm IST', at('15:00', 2)],
      ['How was your visit?', at('16:30', 2)]
    ])
    expect((await noticeKinds(owner)).slice(2)).toEqual(['reminder_hour'])
  })

  it('sends no reminder that a late job would make untrue', async () => {
    const { tenant, at, book } = await visitScene(server)
    await book(at('16:00'))
    await passThrough(at('08:00'), at('16:10'))
    expect(await noticeKinds(tenant)).toEqual(['confirmed'])
  })
})

describe('the day and after', () => {
  it('passes on “on my way” and “running late”, once each and only on the day', async () => {
    const { owner, tenant, at, book } = await visitScene(server)
    const { id } = await book(at('10:00'))
    const send = (person, signal) => person.try.post(`/visits/${id}/signal`, { signal })
    expect((await send(tenant, 'on_my_way')).status).toBe(409)
    server.clock.set(at('09:30'))
    for (const signal of ['on_my_way', 'on_my_way', 'running_late']) await send(tenant, signal)
    const { body } = await send(owner, 'on_my_way')
    expect(body.signals).toEqual({ tenant: 'running_late', owner: 'on_my_way' })
    expect(await noticeKinds(owner)).toEqual(['requested', 'on_my_way', 'running_late'])
  })

  it('shows a no-show to that owner alone on the next request, until it is taken back', async () => {
    const { owner, tenant, at, ask, book } = await visitScene(server)
    const { id } = await book(at('10:00'))
    server.clock.set(at('10:14'))
    expect((await owner.try.post(`/visits/${id}/no-show`)).status).toBe(409)
    server.clock.set(at('10:30'))
    expect(await owner.post(`/visits/${id}/no-show`)).toMatchObject({
      status: 'done',
      noShows: ['tenant']
    })

    const elsewhere = await visitScene(server)
    await ask(at('12:00'))
    await ask(at('13:00'), { at: elsewhere.listing })
    const count = async (host) => (await host.get('/visits')).items[0].earlierNoShows
    expect([await count(owner), await count(elsewhere.owner)]).toEqual([1, 0])
    await tenant.delete(`/visits/${id}/no-show`)
    expect(await count(owner)).toBe(1)
    await owner.delete(`/visits/${id}/no-show`)
    expect(await count(owner)).toBe(0)
  })

  it('takes the tenant’s verdict once the visit is done', async () => {
    const { owner, tenant, at, book } = await visitScene(server)
    const { id } = await book(at('10:00'))
    const feedback = { interested: false, reason: 'Too small' }
    expect((await tenant.try.post(`/visits/${id}/feedback`, feedback)).status).toBe(409)
    server.clock.set(at('10:30'))
    await tenant.post(`/visits/${id}/feedback`, feedback)
    expect((await owner.get(`/visits/${id}`)).feedback).toEqual(feedback)
    expect(await noticeKinds(owner)).toEqual(['requested', 'feedback'])
  })

  it('counts a listing’s funnel, with a moved visit once', async () => {
    const { owner, tenant, listing, at, ask } = await visitScene(server)
    const answerAfter = async (minutes, { id }, verb, body) => {
      server.clock.advance(minutes * MINUTE)
      return owner.post(`/visits/${id}/${verb}`, body)
    }
    const askAs = async (time) => ask(at(time), { by: await server.person('tenant') })
    const { id } = await answerAfter(10, await ask(at('10:00')), 'confirm')
    const move = await tenant.post(`/visits/${id}/reschedule`, { slotStart: at('11:00') })
    await answerAfter(20, move, 'confirm')
    await answerAfter(30, await askAs('12:00'), 'confirm')
    const missed = await answerAfter(40, await askAs('13:00'), 'confirm')
    await answerAfter(300, await askAs('14:00'), 'decline', { reason: 'Away' })
    await askAs('15:00')
    server.clock.set(at('18:00'))
    await owner.post(`/visits/${missed.id}/no-show`)
    await addBooking(server, listing, tenant)

    const path = `/properties/${listing.id}/visit-funnel`
    expect(await owner.get(path)).toEqual({
      requests: 5,
      confirmed: 3,
      attended: 2,
      booked: 1,
      medianAnswerMinutes: 30,
      sources: [{ source: 'app', requests: 5, booked: 1 }],
      saidNo: 0,
      reasons: []
    })
    expect((await (await server.person('owner')).try.get(path)).status).toBe(404)
  })
})

describe('the calendar file', () => {
  const download = (person, id) => person.get(`/visits/${id}/calendar.ics`)
  const parse = (file) => new ICAL.Component(ICAL.parse(file)).getAllSubcomponents('vevent')

  it('keeps typed text as text, in lines that the standard allows', async () => {
    const { tenant, at, book } = await visitScene(server, { title: 'Flat; top, "A"\\B' })
    const note = `Two of us, maybe; three\nEND:VEVENT\n${'ನಾನು ಹತ್ತು ಗಂಟೆಗೆ ಬರುತ್ತೇನೆ 🙂, '.repeat(6)}ok`
    const { id } = await book(at('10:00'), { note })
    const file = await download(tenant, id)
    const events = parse(file).map((each) => new ICAL.Event(each))
    expect(events).toHaveLength(1)
    expect(events[0].summary).toBe('Visit: Flat; top, "A"\\B')
    expect(events[0].description).toContain(note)
    expect(events[0].location).toBe('12, 5th Cross, 6th Block, Koramangala, Bengaluru')
    expect(events[0].startDate.toJSDate().toISOString()).toBe(at('10:00'))
    expect(events[0].endDate.toJSDate().toISOString()).toBe(at('10:30'))
    for (const line of file.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75)
  })

  it('holds no control character, and puts every property before the alarm', async () => {
    const { tenant, at, book } = await visitScene(server, { title: 'Top\u001b\u007f flat' })
    const { id } = await book(at('10:00'), { note: 'One\vTwo\rThree\fFour\u0007\tFive' })
    const file = await download(tenant, id)
    expect(file.replaceAll('\r\n', '')).not.toMatch(/[^\P{Cc}\t]/u)
    expect(new ICAL.Event(parse(file)[0]).description).toMatch(/One\nTwo\nThree\nFour\tFive$/)
    expect(file).toContain('\r\nGEO:12.9352;77.6245\r\n')
    expect(file.slice(file.indexOf('BEGIN:VALARM')).split('\r\n')).toEqual([
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      'TRIGGER:-PT1H',
      'DESCRIPTION:Visit: Top flat',
      'END:VALARM',
      'END:VEVENT',
      'END:VCALENDAR',
      ''
    ])
  })

  it('keeps its UID and raises its SEQUENCE through a move and a cancellation', async () => {
    const { owner, tenant, at, ask } = await visitScene(server)
    const { id } = await ask(at('10:00'))
    expect((await tenant.try.get(`/visits/${id}/calendar.ics`)).status).toBe(409)
    const state = async (visitId) => {
      const [event] = parse(await download(tenant, visitId))
      const [uid, sequence, status, start] = ['uid', 'sequence', 'status', 'dtstart'].map((name) =>
        event.getFirstPropertyValue(name)
      )
      return [uid, sequence, status, start.toJSDate().toISOString()]
    }

    await owner.post(`/visits/${id}/confirm`)
    const move = await tenant.post(`/visits/${id}/reschedule`, { slotStart: at('16:00') })
    expect(await state(id)).toEqual([id, 0, 'CONFIRMED', at('10:00')])
    await owner.post(`/visits/${move.id}/confirm`)
    expect(await state(move.id)).toEqual([id, 1, 'CONFIRMED', at('16:00')])
    expect(await state(id)).toEqual(await state(move.id))
    await owner.post(`/visits/${move.id}/cancel`, { reason: 'Ill', otherTimes: [at('09:00', 3)] })
    expect(await state(move.id)).toEqual([id, 2, 'CANCELLED', at('16:00')])
    const taken = await tenant.post(`/visits/${move.id}/accept`, { slotStart: at('09:00', 3) })
    expect(await state(taken.id)).toEqual([id, 3, 'CONFIRMED', at('09:00', 3)])
  })
})
