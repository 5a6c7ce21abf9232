import { createTransport } from 'nodemailer'

import { isEmail } from '@/contract/contacts'
import { SECOND } from '@/contract/time'

import { isLoopback, type RealSettings } from '../settings'

const TIMEOUT = 10 * SECOND

export interface CodeSender {
  /** `secret` is unguessable, in base64url. The same one always gives the same code. */
  makeCode(secret: string): string
  /** `to` is an E.164 number or an e-mail address. */
  send(to: string, code: string): Promise<void>
}

const wording = (code: string): string =>
  `${code} is your Rental Booking code. It works for 5 minutes. Do not share it with anyone.`

export const sixDigitsOf = (secret: string): string =>
  String(Buffer.from(secret, 'base64url').readBigUInt64BE() % 1_000_000n).padStart(6, '0')

/** Sends e-mail over SMTP, and SMS by posting `{ to, code, text }` to the operator's endpoint. */
export function realCodeSender(
  settings: Pick<RealSettings, 'SMTP_URL' | 'MAIL_FROM' | 'SMS_URL' | 'SMS_AUTHORIZATION'>
): CodeSender {
  const { SMTP_URL, MAIL_FROM, SMS_URL, SMS_AUTHORIZATION } = settings
  const mailer = createTransport({
    url: SMTP_URL,
    requireTLS: !isLoopback(SMTP_URL),
    ignoreTLS: isLoopback(SMTP_URL),
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT
  })

  async function mail(to: string, code: string): Promise<void> {
    const subject = 'Your Rental Booking code'
    await mailer.sendMail({ from: MAIL_FROM, to, subject, text: wording(code) })
  }

  async function text(to: string, code: string): Promise<void> {
    const response = await fetch(SMS_URL, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(SMS_AUTHORIZATION && { authorization: SMS_AUTHORIZATION })
      },
      body: JSON.stringify({ to, code, text: wording(code) }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT)
    })
    await response.body?.cancel()
    if (!response.ok) throw new Error(`The SMS endpoint answered ${response.status}`)
  }

  return {
    makeCode: sixDigitsOf,
    send: (to, code) => (isEmail(to) ? mail : text)(to, code)
  }
}
