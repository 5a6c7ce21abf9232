import { z } from 'zod'

import { CODE_LIFE } from '@/contract/accounts'
import { PRODUCT_NAME } from '@/contract/product'
import { MINUTE } from '@/contract/time'

import { wholeNumber } from '../../setting-types'
import {
  endpointSettings,
  faultOf,
  namingOnly,
  NUMBER_PLACEHOLDERS,
  reporting,
  type SmsEndpoint
} from './endpoint'

export const CODE_WORDING = `{code} is your ${PRODUCT_NAME} code. It works for ${CODE_LIFE / MINUTE} minutes. Do not share it with anyone.`

const request = endpointSettings('SMS', 'the HTTP endpoint that sends sign-in codes by SMS', [
  ...NUMBER_PLACEHOLDERS,
  'code',
  'text'
])

const fields = z.object({
  SMS_URL: request.url,
  SMS_METHOD: request.method,
  SMS_AUTHORIZATION: request.authorization,
  SMS_HEADERS: request.headers,
  SMS_BODY: request.body,
  SMS_TEXT: z
    .string()
    .includes('{code}', 'must contain {code}')
    .check(namingOnly(['code']))
    .default(CODE_WORDING),
  SMS_SUCCESS: request.success,
  SMS_A_DAY: wholeNumber(1, 1e8).default(5000),
  SMS_ABROAD_A_DAY: wholeNumber(0, 1e8).default(50)
})

export type SmsSettings = z.output<typeof fields>

export const codeEndpointOf = (settings: SmsSettings): SmsEndpoint => ({
  url: settings.SMS_URL,
  method: settings.SMS_METHOD,
  authorization: settings.SMS_AUTHORIZATION,
  headers: settings.SMS_HEADERS,
  body: settings.SMS_BODY,
  defaultBody: '{"to":"{to}","code":"{code}","text":"{text}"}',
  success: settings.SMS_SUCCESS
})

export const smsSettings = fields.check(
  reporting((settings) => faultOf(codeEndpointOf(settings), 'SMS', 'code'))
)
