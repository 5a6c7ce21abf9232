import { once } from 'node:events'
import { createServer } from 'node:http'
import { json, text } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'

const unquoted = (raw) =>
  raw
    .replaceAll('=\r\n', '')
    .replace(/=([\dA-F]{2})/g, (_, hex) => Buffer.from(hex, 'hex').toString())

/**
 * A mail server, and an SMS gateway with one path for codes and one for alerts. `sent` has all that
 * reached them. `onSms` may delay or refuse a text by its status, and `onMail` a mail by throwing.
 */
export async function startPostOffice() {
  const office = { sent: [], onSms: async () => 200, onMail: async () => {} }
  const sms = createServer(async (request, response) => {
    const { url: path, headers } = request
    const received = { ...(await json(request)), path, authorization: headers.authorization }
    office.sent.push(received)
    received.status = await office.onSms(received)
    response.writeHead(received.status).end()
  }).listen(0, '127.0.0.1')
  const mail = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo({ address }, _session, done) {
      if (address.startsWith('nobody')) done(new Error(`No mailbox ${address}`))
      else office.onMail().then(() => done(), done)
    },
    async onData(stream, { envelope }, done) {
      const raw = await text(stream)
      const body = unquoted(raw.slice(raw.indexOf('\r\n\r\n')))
        .replaceAll('\r', '')
        .trim()
      office.sent.push({
        to: envelope.rcptTo[0].address,
        code: /^\d{6}/m.exec(raw)?.[0],
        text: body,
        raw
      })
      done()
    }
  }).listen(0, '127.0.0.1')
  await Promise.all([once(sms, 'listening'), once(mail, 'listening')])

  const gateway = `http://127.0.0.1:${sms.address().port}`
  const environment = {
    SMS_URL: `${gateway}/sms`,
    SMS_AUTHORIZATION: 'Bearer sms-key',
    SMS_ALERT_URL: `${gateway}/alerts`,
    SMTP_URL: `smtp://mailer:p%40ss@127.0.0.1:${mail.address().port}`
  }
  return { office, environment, close: () => [sms, mail].forEach((each) => each.close()) }
}
