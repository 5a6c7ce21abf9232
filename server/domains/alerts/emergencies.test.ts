import { beforeEach, expect, it } from 'vitest'

import { instantAt } from '@/contract/time'

import { useServerWithPost } from '../../testing/alerts'
import { act, addHousehold } from '../../testing/tickets'
import { takeText } from '../auth'

const { server, replace, post, senderWith, runUntil, receivedBy, linesOf } = useServerWithPost()

const SPARKS = {
  category: 'electrical',
  urgency: 'emergency',
  description: 'The geyser is sparking'
}

let home
beforeEach(async () => {
  server.clock.set(instantAt('2027-01-07', '02:00'))
  home = await addHousehold(server)
})

async function giveEmail(person) {
  person.email = `${person.id}@example.com`
  await server.ctx.db.execute(
    `update users set email = '${person.email}' where id = '${person.id}'`
  )
}

it('is texted at once at night, whatever the person chose, with a link to the ticket', async () => {
  const { owner, report } = home
  await giveEmail(owner)
  await owner.put('/me/alerts', { channel: 'off' })
  await owner.patch('/me', { notificationSettings: { tickets: false } })
  const ticket = await report(SPARKS)
  await runUntil('02:05')

  expect(linesOf(owner)).toEqual(['02:00 sms emergency'])
  const [, words, link] = /(.*) (.*)/.exec(receivedBy(owner)[0].text)
  expect(words).toBe('Rental Platform: EMERGENCY at Sunrise PG. Electrical ticket 1.')
  const { headers } = await fetch(link, { redirect: 'manual' })
  expect(headers.get('location')).toBe(`/app/tickets/${ticket.id}`)
})

it('goes by e-mail while the SMS gateway is down, and is texted once it is back', async () => {
  await giveEmail(home.owner)
  post.office.onSms = async () => 503
  await home.report(SPARKS)
  await runUntil('02:05')
  post.office.onSms = async () => 200
  await runUntil('02:09')
  expect(linesOf(home.owner)).toEqual(['02:00 email', '02:06 sms emergency'])
})

it('is not texted after an outage during which someone took it up', async () => {
  post.office.onSms = async () => 503
  const ticket = await home.report(SPARKS)
  await runUntil('02:05')
  await act(home.owner, ticket, 'acknowledge')
  post.office.onSms = async () => 200
  await runUntil('06:00')
  expect(linesOf(home.owner)).toEqual([])
})

it('gives only the latest word after a long outage', async () => {
  post.office.onSms = async () => 503
  await home.report(SPARKS)
  await runUntil('02:45')
  post.office.onSms = async () => 200
  await runUntil('06:00')
  expect(receivedBy(home.owner).map(({ kind }) => kind)).toEqual(['emergency_unanswered'])
})

it('is tried only a few times when each text may have arrived', async () => {
  post.office.onSms = async () => 504
  await home.report(SPARKS)
  await runUntil('01:00')
  const tries = post.office.sent.filter(({ to }) => to === home.owner.phone)
  expect(tries.map(({ time }) => time).join(' ')).toBe(
    '02:00 02:01 02:04 02:10 02:11 02:14 02:24 02:30 02:31 02:34 02:44 03:14 05:14'
  )
})

it('has the budget’s reserve, and goes by e-mail once that is spent too', async () => {
  replace('codeSender', { ...server.ctx.codeSender, textBudget: { india: 3, abroad: 0 } })
  while (await takeText(server.ctx, home.owner.phone, 'news'));
  await giveEmail(home.owner)
  await home.report(SPARKS)
  await runUntil('02:15')
  expect(linesOf(home.owner)).toEqual(['02:00 sms emergency', '02:10 email'])
})

it('goes by e-mail where no alert is texted', async () => {
  replace('alertSender', senderWith({ SMS_ALERT_URL: '' }))
  await giveEmail(home.owner)
  await home.report(SPARKS)
  await runUntil('02:05')
  expect(linesOf(home.owner)).toEqual(['02:00 email'])
})
