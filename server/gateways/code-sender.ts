import { isEmail } from '@/contract/contacts'
import { PRODUCT_NAME } from '@/contract/product'

import { SEND_TIMEOUT, smtpMailer, type MailSettings } from './mail'
import { reachesAbroad } from './sms/endpoint'
import { sendSms } from './sms/send'
import { CODE_WORDING, codeEndpointOf, type SmsSettings } from './sms/settings'
import { fill } from './sms/template'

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
export function realCodeSender(settings: SmsSettings & MailSettings): CodeSender {
  const mail = smtpMailer(settings)
  const abroad = reachesAbroad(codeEndpointOf(settings)) ? settings.SMS_ABROAD_A_DAY : 0
  return {
    textBudget: { india: settings.SMS_A_DAY, abroad },
    makeCode: sixDigitsOf,
    send: (to, code) =>
      isEmail(to)
        ? mail({ to, subject: `Your ${PRODUCT_NAME} code`, text: fill(CODE_WORDING, { code }) })
        : sendSms(settings, to, code, AbortSignal.timeout(SEND_TIMEOUT))
  }
}
