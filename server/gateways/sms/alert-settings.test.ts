import { afterAll, beforeAll, expect, it } from 'vitest'

import { textKinds } from '../../notices/texts'
import { readRealSettings } from '../../settings'
import { startPostOffice } from '../../testing/post-office'
import { realEnvironment } from '../../testing/settings'
import { canText, realAlertSender } from '../alert-sender'

let post
beforeAll(async () => void (post = await startPostOffice()))
afterAll(() => post.close())

const read = (given) => readRealSettings({ ...realEnvironment, ...post.environment, ...given })

it('fills in a provider’s own request, with each kind’s template id', async () => {
  const sender = realAlertSender(
    read({
      SMS_ALERT_AUTHORIZATION: 'Bearer alerts',
      SMS_ALERT_BRAND: 'Acme PG',
      SMS_ALERT_BODY:
        '{"to":"{national}","template":"{template}","vars":["{time}","{link}"],"text":"{text}"}',
      SMS_ALERT_TEMPLATE_IDS: JSON.stringify(
        Object.fromEntries(textKinds.map((kind) => [kind, `id-${kind}`]))
      )
    })
  )
  const [at, link] = [new Date('2027-01-09T10:00+05:30'), 'https://rent.example/l?t=n']
  await sender.send({
    id: '1',
    channel: 'sms',
    to: '+919160912345',
    kind: 'visit_confirmed',
    at,
    link
  })

  expect(post.office.sent).toMatchObject([
    {
      authorization: 'Bearer alerts',
      to: '9160912345',
      template: 'id-visit_confirmed',
      vars: ['Sat 9 Jan, 10:00 am', link],
      text: `Acme PG: Your visit on Sat 9 Jan, 10:00 am is confirmed. ${link}`
    }
  ])
  expect(canText(sender, '+447400123456')).toBe(false)
})

it('sends news whose template is not registered as the general text', async () => {
  const ids = { emergency: '1', emergency_reports: '2', emergency_unanswered: '3', several: '4' }
  const sender = realAlertSender(
    read({
      SMS_ALERT_BODY: '{"to":"{national}","template":"{template}","text":"{text}"}',
      SMS_ALERT_TEMPLATE_IDS: JSON.stringify(ids)
    })
  )
  const link = 'https://rent.example/l?t=n'
  await sender.send({ id: '2', channel: 'sms', to: '+919160912345', kind: 'ticket_quote', link })
  expect(post.office.sent.at(-1)).toMatchObject({
    template: '4',
    text: `Rental Platform: You have 1 updates on visits or repairs. ${link}`
  })
})

const LONG_URL = `https://${'a'.repeat(31)}.in`

it.each([
  [{ SMS_ALERT_URL: 'http://sms.example' }, 'SMS_ALERT_URL must start with https://'],
  [{ SMS_ALERT_BODY: '{"to":"{to}","otp":"{code}"}' }, 'SMS_ALERT_BODY can name only'],
  [{ SMS_ALERT_BODY: '{"to":"{to}"}' }, 'SMS_ALERT_BODY must contain {link} or {text}'],
  [
    { SMS_ALERT_BODY: '{"to":"{to}","text":"{text}","id":"{template}"}' },
    'SMS_ALERT_TEMPLATE_IDS is missing'
  ],
  [{ SMS_ALERT_TEMPLATE_IDS: '{"emergency":"1"}' }, 'an id, in quotes, for each of emergency, '],
  [{ SMS_ALERT_BRAND: 'श्री PG' }, 'SMS_ALERT_BRAND can have only English letters'],
  [
    { PUBLIC_URL: LONG_URL },
    'SMS_ALERT_BRAND and PUBLIC_URL are together too long for one SMS, by 1'
  ]
])('refuses %j at the start', (given, fault) => expect(() => read(given)).toThrow(fault))

it('asks nothing of an installation that texts no alerts', () => {
  expect(realAlertSender(read({ SMS_ALERT_URL: '', PUBLIC_URL: LONG_URL })).texts).toBe('none')
})
