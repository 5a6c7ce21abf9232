import type { AlertChannel } from '@/contract/alerts'

import { emailOf, smsText, variablesOf, type TextFacts } from '../notices/texts'
import { SEND_TIMEOUT, smtpMailer, type MailSettings } from './mail'
import { alertEndpointOf, type AlertSmsSettings } from './sms/alert-settings'
import { reachesAbroad } from './sms/endpoint'
import { postSms } from './sms/send'
import { INDIA, numberValues } from './sms/template'

export interface AlertMessage extends TextFacts {
  /** The same on each attempt, so that a gateway can drop a repeat. */
  id: string
  channel: AlertChannel
  /** An E.164 number or an e-mail address. */
  to: string
}

export interface AlertSender {
  /** The name that each message begins with. */
  brand: string
  texts: 'anywhere' | 'india' | 'none'
  send(message: AlertMessage): Promise<void>
}

export const canText = ({ texts }: AlertSender, phone: string): boolean =>
  texts === 'anywhere' || (texts === 'india' && phone.startsWith(INDIA))

/** Sends e-mail over SMTP, and SMS through the operator's endpoint for alerts, if there is one. */
export function realAlertSender(settings: AlertSmsSettings & MailSettings): AlertSender {
  const { SMS_ALERT_BRAND: brand, SMS_ALERT_TEMPLATE_IDS: templateIds } = settings
  const endpoint = alertEndpointOf(settings)
  const mail = smtpMailer(settings)
  return {
    brand,
    texts: endpoint ? (reachesAbroad(endpoint) ? 'anywhere' : 'india') : 'none',
    send(message) {
      const { id, to, channel } = message
      if (channel === 'email') return mail({ to, ...emailOf(brand, message) })
      if (!endpoint) throw new Error('SMS_ALERT_URL is not set')
      const kind = !templateIds || templateIds[message.kind] ? message.kind : 'several'
      const text = smsText(brand, { ...message, kind })
      const values = { id, kind, text, template: templateIds?.[kind] ?? '' }
      return postSms(
        endpoint,
        { ...numberValues(to), ...variablesOf(message), ...values },
        AbortSignal.timeout(SEND_TIMEOUT)
      )
    }
  }
}
