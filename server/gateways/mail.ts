import { once } from 'node:events'

import { createTransport } from 'nodemailer'

import { SECOND } from '@/contract/time'

import { isLoopback } from '../setting-types'

/** For one text or e-mail, from start to end. */
export const SEND_TIMEOUT = 10 * SECOND

export interface MailSettings {
  SMTP_URL: string
  MAIL_FROM: string
}

export type Mailer = (mail: { to: string; subject: string; text: string }) => Promise<void>

export function smtpMailer({ SMTP_URL, MAIL_FROM }: MailSettings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    requireTLS: !isLoopback(SMTP_URL),
    ignoreTLS: isLoopback(SMTP_URL),
    connectionTimeout: SEND_TIMEOUT,
    greetingTimeout: SEND_TIMEOUT,
    socketTimeout: SEND_TIMEOUT
  })

  return async (mail) => {
    // Nodemailer times each step alone, so a server that is slow at every one would outlast them.
    const overdue = once(AbortSignal.timeout(SEND_TIMEOUT), 'abort').then(() => {
      throw new Error('The mail server did not answer in time')
    })
    await Promise.race([transport.sendMail({ from: MAIL_FROM, ...mail }), overdue])
  }
}
