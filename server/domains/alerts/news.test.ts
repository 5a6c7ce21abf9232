import { randomUUID } from 'node:crypto'

import fc from 'fast-check'
import { describe, expect, it, vi } from 'vitest'

import { after, HOUR, instantAt, MINUTE, timeOf } from '@/contract/time'

import { useServerWithPost } from '../../testing/alerts'
import { sendTestNotice } from '../../testing/notices'
import { countingRowsOf } from '../../testing/rows-read'
import { signInCalls } from '../../testing/sign-in'
import { sendNews } from './news'
import { outsideQuietHours } from './quiet-hours'

const { server, replace, post, senderWith, runJobs, runUntil, receivedBy, linesOf } =
  useServerWithPost()

const today = (time) => instantAt('2027-01-06', time)
const tomorrow = (time) => instantAt('2027-01-07', time)
const newTicket = { kind: 'ticket_new', ticket: { category: 'plumbing', number: 12 } }
const raise = (person, alert = newTicket, id = randomUUID()) =>
  sendTestNotice(server.ctx, person.id, { alert, subject: { id } })
const withEmail = () => server.person('owner', { email: `${randomUUID()}@example.com` })

describe('news that stays unread', () => {
  it('is texted once, after ten minutes, or e-mailed to someone who has an address', async () => {
    const [texted, mailed] = [await server.person('owner'), await withEmail()]
    await raise(texted)
    await raise(mailed)
    await runUntil('10:09')
    expect(post.office.sent).toEqual([])

    await runUntil('09:00')
    expect([linesOf(texted), linesOf(mailed)]).toEqual([['10:10 sms ticket_new'], ['10:10 email']])
    expect(receivedBy(texted)[0]).toMatchObject({
      path: '/alerts',
      authorization: undefined,
      text: `Rental Platform: Plumbing ticket 12 has been reported. ${server.url}/l?t=n`
    })
    expect(receivedBy(mailed)[0].raw).toContain('Subject: Rental Platform: Plumbing ticket 12')
  })

  it('is in the demo’s outbox as it was sent, until the account is deleted', async () => {
    for (const person of [await server.person('owner'), await withEmail()]) {
      server.clock.set(today('10:00'))
      await raise(person)
      await runUntil('10:30')
      const [{ to, text }] = receivedBy(person)
      const outbox = async () => (await server.anonymous.get(`/demo/outbox?to=${to}`)).items
      const channel = person.email ? 'email' : 'sms'
      expect(await outbox()).toEqual([
        { to, channel, kind: 'ticket_new', text, at: today('10:10').toISOString() }
      ])

      await person.put('/me/alerts', { channel: 'sms' })
      await raise(person)
      await person.delete('/me')
      await runUntil('11:00')
      expect(await outbox()).toEqual([])
      expect(receivedBy(person)).toHaveLength(1)
      const { rows } = await server.ctx.db.execute(
        `select from alert_channel_choices where user_id = '${person.id}'`
      )
      expect(rows).toEqual([])
    }
  })

  it('is not sent once read, muted, past, or to a contact that is unproven', async () => {
    const [reader, muter, late] = [
      await server.person('owner'),
      await server.person('owner'),
      await server.person('owner')
    ]
    const unproven = await server.person('owner', { phone: null, unprovenPhone: server.newPhone() })
    await muter.patch('/me', { notificationSettings: { visits: false } })
    for (const person of [reader, muter, unproven]) await raise(person)
    await raise(late, { kind: 'visit_confirmed', at: today('10:05') })
    await runUntil('10:09')
    await reader.post('/notifications/read')

    await runUntil('12:00')
    expect(post.office.sent).toEqual([])
    expect((await server.ctx.db.execute('select from alerts')).rows).toEqual([])
  })

  it('becomes one message, which counts each record once', async () => {
    const [owner, id] = [await server.person('owner'), randomUUID()]
    await raise(owner)
    await runUntil('10:04')
    await raise(owner, newTicket, id)
    await runUntil('10:08')
    await raise(owner, { ...newTicket, kind: 'ticket_completed' }, id)
    await runUntil('11:00')
    expect(linesOf(owner)).toEqual(['10:10 sms several'])
    expect(receivedBy(owner)[0].text).toContain('You have 2 updates')
  })

  it('gives a record’s latest news, and none when that has been read', async () => {
    const [owner, reader, id] = [
      await server.person('owner'),
      await server.person('owner'),
      randomUUID()
    ]
    for (const person of [owner, reader]) {
      await raise(person, newTicket, id)
      await raise(person, { ...newTicket, kind: 'ticket_completed' }, id)
    }
    await reader.post(`/notifications/${(await reader.get('/notifications')).items[0].id}/read`)
    await runUntil('11:00')
    expect([linesOf(owner), linesOf(reader)]).toEqual([['10:10 sms ticket_completed'], []])
  })

  it('does not swallow a reminder, which goes at once with its time', async () => {
    const owner = await server.person('owner')
    await raise(owner)
    await runUntil('10:05')
    await raise(owner, { kind: 'visit_reminder', at: today('11:05') })
    await runUntil('11:00')
    expect(linesOf(owner)).toEqual(['10:05 sms visit_reminder', '10:10 sms ticket_new'])
  })

  it('reads only that person’s alerts', async () => {
    const [owner, other] = [await server.person('owner'), await server.person('owner')]
    await raise(owner)
    await server.ctx.db.execute(`
      insert into alerts (user_id, kind, subject_type, subject_id, created_at, due_at)
      select '${other.id}', 'several', 'ticket', gen_random_uuid(), now(), now() from generate_series(1, 5000)`)
    await server.ctx.db.execute('analyze alerts')
    const { rowsRead } = await countingRowsOf(server.ctx, 'alerts', (tx) =>
      sendNews.run(tx, { userId: owner.id })
    )
    expect(rowsRead).toBeLessThan(5)
  })
})

describe('the quiet hours', () => {
  it('hold news until 07:00, unless it concerns the next three hours', async () => {
    const [early, held, near, dawn] = await Promise.all(
      [1, 2, 3, 4].map(() => server.person('tenant'))
    )
    server.clock.set(today('20:49'))
    await raise(early)
    await runUntil('20:50')
    await raise(held)
    await raise(near)
    await raise(near, { ...newTicket, kind: 'repair_time', at: today('23:30') })
    await raise(dawn, { ...newTicket, kind: 'repair_time', at: tomorrow('06:30') })
    await runUntil('02:00')
    await raise(held, { kind: 'visit_cancelled', at: tomorrow('11:00') })
    await runUntil('12:00')

    expect([early, held, near, dawn].map(linesOf)).toEqual([
      ['20:59 sms ticket_new'],
      ['07:00 sms several'],
      ['21:00 sms repair_time', '07:00 sms ticket_new'],
      ['03:30 sms repair_time']
    ])
  })

  it('end at the first minute that the rule allows', () => {
    const minutes = (max) =>
      fc.integer({ min: 0, max }).map((count) => after(today('00:00'), count * MINUTE))
    const isAllowed = (time, at) =>
      (timeOf(time) >= '07:00' && timeOf(time) < '21:00') ||
      (at && at > time && at - time <= 3 * HOUR)
    fc.assert(
      fc.property(minutes(1440), fc.option(minutes(2880)), (from, at) => {
        let first = from
        while (!isAllowed(first, at)) first = after(first, MINUTE)
        expect(outsideQuietHours(from, at)).toEqual(first)
      })
    )
  })
})

describe('limits', () => {
  it('gives a person ten texts a day, and the rest by e-mail or in one the next morning', async () => {
    const [texted, mailed] = [await server.person('owner'), await withEmail()]
    await mailed.put('/me/alerts', { channel: 'sms' })
    for (let count = 0; count < 12; count++) {
      await raise(texted)
      await raise(mailed)
      await runUntil(timeOf(after(server.clock.now(), 15 * MINUTE)))
    }
    await runUntil('23:59')
    expect([receivedBy(texted).length, receivedBy(mailed).length]).toEqual([10, 12])
    expect(linesOf(mailed).slice(9)).toEqual(['12:25 sms ticket_new', '12:40 email', '12:55 email'])
    await runUntil('09:00')
    expect(linesOf(texted).slice(10)).toEqual(['07:00 sms several'])
  })

  it('leaves the last 30% of the budget to sign-in codes, and sends the rest the next day', async () => {
    replace('codeSender', { ...server.ctx.codeSender, textBudget: { india: 10, abroad: 0 } })
    const people = await Promise.all(Array.from({ length: 9 }, () => server.person('tenant')))
    const abroad = await server.person('tenant', { phone: '+447400123456' })
    for (const person of [...people, abroad]) await raise(person)
    await runUntil('20:00')
    expect(post.office.sent).toHaveLength(7)
    expect((await signInCalls(server).request(server.newPhone())).status).toBe(200)

    await runUntil('12:00')
    expect(people.map((person) => receivedBy(person).length)).toEqual(people.map(() => 1))
    expect(receivedBy(abroad)).toEqual([])
  })
})

describe('each person’s choice', () => {
  it('is followed, even for news that is already waiting', async () => {
    const [texted, silent] = [await withEmail(), await withEmail()]
    expect(await texted.get('/me/alerts')).toEqual({
      channel: 'email',
      available: ['sms', 'email'],
      sendsTexts: true
    })
    await raise(texted)
    await raise(silent)
    await texted.put('/me/alerts', { channel: 'sms' })
    await silent.put('/me/alerts', { channel: 'off' })
    await runUntil('11:00')
    expect([linesOf(texted), linesOf(silent)]).toEqual([['10:10 sms ticket_new'], []])
    expect((await silent.get('/me/alerts')).channel).toBe('off')
  })

  it('cannot be e-mail without an address, and turns to texts when the address goes', async () => {
    const person = await withEmail()
    await person.put('/me/alerts', { channel: 'email' })
    await person.delete('/me/contacts/email')
    expect((await person.get('/me/alerts')).channel).toBe('sms')
    const { body } = await person.try.put('/me/alerts', { channel: 'email' })
    expect(body.error.fields).toEqual({ channel: 'Add your e-mail in Profile first' })
  })

  it('has no texts without the endpoint for alerts, and e-mail still goes', async () => {
    replace('alertSender', senderWith({ SMS_ALERT_URL: '' }))
    const [phoneOnly, mailed] = [await server.person('owner'), await withEmail()]
    await raise(phoneOnly)
    await raise(mailed)
    await runUntil('11:00')
    expect(post.office.sent.map(({ to }) => to)).toEqual([mailed.email])
    expect(await phoneOnly.get('/me/alerts')).toEqual({
      channel: 'off',
      available: [],
      sendsTexts: false
    })
    expect((await mailed.try.put('/me/alerts', { channel: 'sms' })).status).toBe(400)
  })
})

describe('failures', () => {
  it('outlasts an outage of both gateways, which uses up no one’s texts', async () => {
    const [texted, mailed] = [await server.person('owner'), await withEmail()]
    post.office.onSms = async () => 503
    post.office.onMail = () => Promise.reject(new Error('Try later'))
    await raise(texted)
    await raise(mailed)
    await runUntil('16:00')
    expect(post.office.sent.length).toBeGreaterThan(10)
    expect(new Set(post.office.sent.map(({ id }) => id)).size).toBe(1)

    Object.assign(post.office, { onSms: async () => 200, onMail: async () => {} })
    await runUntil('16:30')
    expect([receivedBy(texted).length, receivedBy(mailed).length]).toEqual([1, 1])
    await runUntil('20:00')
    expect([receivedBy(texted).length, receivedBy(mailed).length]).toEqual([1, 1])
  })

  it('counts a text that may have arrived, so that no one gets more than ten', async () => {
    post.office.onSms = async () => 504
    await raise(await server.person('owner'))
    await runUntil('23:59')
    expect(post.office.sent).toHaveLength(10)
  })

  it('gives up after two days', async () => {
    const owner = await server.person('owner')
    await raise(owner)
    server.clock.advance(49 * HOUR)
    await runJobs()
    expect(post.office.sent).toEqual([])
  })

  it('sends nothing twice while another worker is sending, and takes over from a dead one', async () => {
    const owner = await server.person('owner')
    const { alertSender } = server.ctx
    const send = vi.fn(() => new Promise(() => {}))
    await raise(owner)
    server.clock.advance(10 * MINUTE)
    const dying = { ...server.ctx, alertSender: { ...alertSender, send } }
    for (let worker = 0; worker < 5; worker++) void sendNews.run(dying, { userId: owner.id })
    await vi.waitFor(() => expect(send).toHaveBeenCalled(), 10_000)

    await runUntil('10:30')
    expect(send).toHaveBeenCalledOnce()
    expect(linesOf(owner)).toEqual(['10:11 sms ticket_new'])
  })
})
