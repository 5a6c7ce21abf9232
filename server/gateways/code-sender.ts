import { once } from 'node:events'

import { createTransport } from 'nodemailer'

import { isEmail } from '@/contract/contacts'
import { PRODUCT_NAME } from '@/contract/product'
import { SECOND } from '@/contract/time'

import { isLoopback } from '../setting-types'
import { sendSms } from './sms/send'
import { CODE_WORDING, placeholdersOf, type SmsSettings } from './sms/settings'
import { fill } from './sms/template'

const TIMEOUT = 10 * SECOND

/** How many texts the operator will pay for in a day. */
export interface TextBudget {
  india: number
  abroad: number
}

export interface CodeSender {
  /** Absent where texts cost nothing. */
  textBudget?: TextBudget
  /** `secret` is unguessable, in base64url. The same one always gives the same code. */
  makeCode(secret: string): string
  /** `to` is an E.164 number or an e-mail address. */
  send(to: string, code: string): Promise<void>
}

export const sixDigitsOf = (secret: string): string =>
  String(Buffer.from(secret, 'base64url').readBigUInt64BE() % 1_000_000n).padStart(6, '0')

/** Sends e-mail over SMTP, and SMS through the operator's gateway. */
export function realCodeSender(
  settings: SmsSettings & { SMTP_URL: string; MAIL_FROM: string }
): CodeSender {
  const { SMTP_URL, MAIL_FROM, SMS_A_DAY, SMS_ABROAD_A_DAY } = settings
  const mailer = createTransport({
    url: SMTP_URL,
    requireTLS: !isLoopback(SMTP_URL),
    ignoreTLS: isLoopback(SMTP_URL),
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT
  })

  async function mail(to: string, code: string, deadline: AbortSignal): Promise<void> {
    const subject = `Your ${PRODUCT_NAME} code`
    // Nodemailer times each step alone, so a server that is slow at every one would outlast them.
    const overdue = once(deadline, 'abort').then(() => {
      throw new Error('The mail server did not answer in time')
    })
    const text = fill(CODE_WORDING, { code })
    await Promise.race([mailer.sendMail({ from: MAIL_FROM, to, subject, text }), overdue])
  }

  // Without its country code, a foreign number could be some stranger's Indian one.
  const reachesAbroad = !placeholdersOf(settings).includes('national')
  return {
    textBudget: { india: SMS_A_DAY, abroad: reachesAbroad ? SMS_ABROAD_A_DAY : 0 },
    makeCode: sixDigitsOf,
    send(to, code) {
      const deadline = AbortSignal.timeout(TIMEOUT)
      return isEmail(to) ? mail(to, code, deadline) : sendSms(settings, to, code, deadline)
    }
  }
}
