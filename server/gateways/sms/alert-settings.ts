import { randomUUID } from 'node:crypto'

import { z } from 'zod'

import { PRODUCT_NAME } from '@/contract/product'

import { shortLink } from '../../notices/links'
import { longestText, SMS_LENGTH, textKinds, variablesOf } from '../../notices/texts'
import {
  endpointSettings,
  faultOf,
  NUMBER_PLACEHOLDERS,
  placeholdersOf,
  readBy,
  reporting,
  type Fault,
  type SmsEndpoint
} from './endpoint'

const request = endpointSettings('SMS_ALERT', '', [
  ...NUMBER_PLACEHOLDERS,
  'text',
  'kind',
  'template',
  'id',
  ...Object.keys(variablesOf({ kind: 'several', link: '' }))
])

/** Any other news can go as `several`, so a template that is not registered yet loses nothing. */
const neededKinds = textKinds.filter((kind) => kind.startsWith('emergency') || kind === 'several')

const templateIds = z
  .partialRecord(z.enum(textKinds), z.string().min(1))
  .refine((ids) => neededKinds.every((kind) => ids[kind]))

const fields = z.object({
  SMS_ALERT_URL: request.url.optional(),
  SMS_ALERT_METHOD: request.method,
  SMS_ALERT_AUTHORIZATION: request.authorization,
  SMS_ALERT_HEADERS: request.headers,
  SMS_ALERT_BODY: request.body,
  SMS_ALERT_SUCCESS: request.success,
  SMS_ALERT_TEMPLATE_IDS: readBy(
    (json) => templateIds.parse(JSON.parse(json)),
    `must be a JSON object with an id, in quotes, for each of ${neededKinds.join(', ')}, and no key that is not a kind of text`
  ).optional(),
  SMS_ALERT_BRAND: z
    .string()
    .regex(/^[A-Za-z\d &'.-]+$/, "can have only English letters, digits, spaces and & ' . -")
    .default(PRODUCT_NAME)
})

export type AlertSmsSettings = z.output<typeof fields>

export const alertEndpointOf = (settings: AlertSmsSettings): SmsEndpoint | null =>
  settings.SMS_ALERT_URL
    ? {
        url: settings.SMS_ALERT_URL,
        method: settings.SMS_ALERT_METHOD,
        authorization: settings.SMS_ALERT_AUTHORIZATION,
        headers: settings.SMS_ALERT_HEADERS,
        body: settings.SMS_ALERT_BODY,
        defaultBody: '{"to":"{to}","kind":"{kind}","text":"{text}","id":"{id}"}',
        success: settings.SMS_ALERT_SUCCESS
      }
    : null

export const alertSmsSettings = fields.check(
  reporting((settings): Fault | undefined => {
    const endpoint = alertEndpointOf(settings)
    if (!endpoint) return undefined
    if (placeholdersOf(endpoint).includes('template') && !settings.SMS_ALERT_TEMPLATE_IDS) {
      return ['SMS_ALERT_TEMPLATE_IDS', 'is missing: what {template} stands for']
    }
    return faultOf(endpoint, 'SMS_ALERT', 'link')
  })
)

export function lengthFault(
  settings: AlertSmsSettings & { PUBLIC_URL: string }
): Fault | undefined {
  const link = shortLink(settings.PUBLIC_URL, { type: 'ticket', id: randomUUID() })
  const excess = longestText(settings.SMS_ALERT_BRAND, link) - SMS_LENGTH
  if (!settings.SMS_ALERT_URL || excess <= 0) return undefined
  return ['SMS_ALERT_BRAND', `and PUBLIC_URL are together too long for one SMS, by ${excess}`]
}
