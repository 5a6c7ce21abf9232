import { z } from 'zod'

import { CODE_LIFE } from '@/contract/accounts'
import { PRODUCT_NAME } from '@/contract/product'
import { MINUTE } from '@/contract/time'

import { secureUrl, wholeNumber } from '../../setting-types'
import { BODY_TYPES, bodyTypeOf, fillBody, placeholdersIn, valuesOf } from './template'

export const CODE_WORDING = `{code} is your ${PRODUCT_NAME} code. It works for ${CODE_LIFE / MINUTE} minutes. Do not share it with anyone.`

const DEFAULT_BODY = '{"to":"{to}","code":"{code}","text":"{text}"}'
const SAMPLE = valuesOf('+919160912345', '012345', CODE_WORDING)
const NUMBERS = ['to', 'digits', 'national']

/** A setting that is read by `read`, which throws when it cannot be. */
const readBy = <Value>(read: (given: string) => Value, fault: string) =>
  z.string().transform((given, { issues }) => {
    try {
      return read(given)
    } catch {
      issues.push({ code: 'custom', input: given, message: fault })
      return z.NEVER
    }
  })

const namingOnly = (names: string[]) =>
  z.refine<string>(
    (template) => placeholdersIn(template).every((name) => names.includes(name)),
    `can name only ${names.map((name) => `{${name}}`).join(', ')}`
  )

const headerValues = z.record(z.string(), z.string())

const fields = z.object({
  SMS_URL: secureUrl('the HTTP endpoint that sends sign-in codes by SMS')
    .refine((url) => !/^\w+:\/\/[^/?]*@/.test(url), 'must leave the password to SMS_AUTHORIZATION')
    .check(namingOnly(Object.keys(SAMPLE))),
  SMS_METHOD: z
    .string()
    .toUpperCase()
    .pipe(z.enum(['POST', 'PUT', 'GET'], 'must be POST, PUT or GET'))
    .default('POST'),
  SMS_AUTHORIZATION: readBy(
    (authorization) => new Headers({ authorization }).get('authorization'),
    'must be one line of plain text'
  ).optional(),
  SMS_HEADERS: readBy(
    (json) => new Headers(headerValues.parse(JSON.parse(json))),
    'must be a JSON object of texts, such as {"x-api-key":"abc"}'
  ).prefault('{}'),
  SMS_BODY: z
    .string()
    .check(namingOnly(Object.keys(SAMPLE)))
    .optional(),
  SMS_TEXT: z
    .string()
    .includes('{code}', 'must contain {code}')
    .check(namingOnly(['code']))
    .default(CODE_WORDING),
  SMS_SUCCESS: readBy((source) => new RegExp(source), 'must be a regular expression').optional(),
  SMS_A_DAY: wholeNumber(1, 1e8).default(5000),
  SMS_ABROAD_A_DAY: wholeNumber(0, 1e8).default(50)
})

export type SmsSettings = z.output<typeof fields>

export const bodyTemplateOf = ({ SMS_METHOD, SMS_BODY }: SmsSettings): string | undefined =>
  SMS_METHOD === 'GET' ? undefined : (SMS_BODY ?? DEFAULT_BODY)

export const placeholdersOf = (settings: SmsSettings): string[] =>
  placeholdersIn(`${settings.SMS_URL} ${bodyTemplateOf(settings) ?? ''}`)

const jsonText = readBy(JSON.parse, '')

/** What would otherwise show only as a failed sign-in. */
function faultOf(settings: SmsSettings): [keyof SmsSettings, string] | undefined {
  const body = bodyTemplateOf(settings)
  const type = bodyTypeOf(settings.SMS_HEADERS)
  const named = placeholdersOf(settings)
  const template = body ? 'SMS_BODY' : 'SMS_URL'
  if (!body && settings.SMS_BODY) return ['SMS_BODY', 'cannot go with SMS_METHOD=GET']
  if (!NUMBERS.some((name) => named.includes(name))) {
    return [template, 'must contain {to}, {digits} or {national}']
  }
  if (!named.includes('code') && !named.includes('text')) {
    return [template, 'must contain {code} or {text}']
  }
  if (!body) return undefined
  if (!BODY_TYPES.includes(type)) {
    return ['SMS_HEADERS', `must give a content-type of ${BODY_TYPES.join(' or ')}`]
  }
  const isJson = jsonText.safeParse(fillBody(body, SAMPLE, type)).success
  return isJson === type.endsWith('json')
    ? undefined
    : ['SMS_BODY', 'must be JSON with each placeholder in quotes, or a form with that content-type']
}

export const smsSettings = fields.check(({ value, issues }) => {
  const fault = issues.length ? undefined : faultOf(value)
  if (fault) issues.push({ code: 'custom', input: value, path: [fault[0]], message: fault[1] })
})
