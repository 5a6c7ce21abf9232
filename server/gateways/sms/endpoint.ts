import { z } from 'zod'

import { secureUrl } from '../../setting-types'
import { BODY_TYPES, bodyTypeOf, fillBody, placeholdersIn } from './template'

/** The request that sends one text. */
export interface SmsEndpoint {
  url: string
  method: 'POST' | 'PUT' | 'GET'
  authorization?: string | null
  headers: Headers
  body?: string
  defaultBody: string
  success?: RegExp
}

export const NUMBER_PLACEHOLDERS = ['to', 'digits', 'national']

/** A setting that is read by `read`, which throws when it cannot be. */
export const readBy = <Value>(read: (given: string) => Value, fault: string) =>
  z.string().transform((given, { issues }) => {
    try {
      return read(given)
    } catch {
      issues.push({ code: 'custom', input: given, message: fault })
      return z.NEVER
    }
  })

export const namingOnly = (names: string[]) =>
  z.refine<string>(
    (template) => placeholdersIn(template).every((name) => names.includes(name)),
    `can name only ${names.map((name) => `{${name}}`).join(', ')}`
  )

const headerValues = z.record(z.string(), z.string())

/** The settings that describe an endpoint. `prefix` is what their names begin with. */
export const endpointSettings = (prefix: string, purpose: string, placeholders: string[]) => ({
  url: secureUrl(purpose)
    .refine(
      (url) => !/^\w+:\/\/[^/?]*@/.test(url),
      `must leave the password to ${prefix}_AUTHORIZATION`
    )
    .check(namingOnly(placeholders)),
  method: z
    .string()
    .toUpperCase()
    .pipe(z.enum(['POST', 'PUT', 'GET'], 'must be POST, PUT or GET'))
    .default('POST'),
  authorization: readBy(
    (authorization) => new Headers({ authorization }).get('authorization'),
    'must be one line of plain text'
  ).optional(),
  headers: readBy(
    (json) => new Headers(headerValues.parse(JSON.parse(json))),
    'must be a JSON object of texts, such as {"x-api-key":"abc"}'
  ).prefault('{}'),
  body: z.string().check(namingOnly(placeholders)).optional(),
  success: readBy((source) => new RegExp(source), 'must be a regular expression').optional()
})

export const bodyTemplateOf = ({ method, body, defaultBody }: SmsEndpoint): string | undefined =>
  method === 'GET' ? undefined : (body ?? defaultBody)

export const placeholdersOf = (endpoint: SmsEndpoint): string[] =>
  placeholdersIn(`${endpoint.url} ${bodyTemplateOf(endpoint) ?? ''}`)

/** Without its country code, a foreign number could be some stranger's Indian one. */
export const reachesAbroad = (endpoint: SmsEndpoint): boolean =>
  !placeholdersOf(endpoint).includes('national')

const jsonText = readBy(JSON.parse, '')

/** A setting's name, and what is wrong with it. */
export type Fault = [string, string]

/** What would otherwise show only as a text that never came. It must name `content` or `{text}`. */
export function faultOf(endpoint: SmsEndpoint, prefix: string, content: string): Fault | undefined {
  const body = bodyTemplateOf(endpoint)
  const type = bodyTypeOf(endpoint.headers)
  const named = placeholdersOf(endpoint)
  const template = `${prefix}_${body ? 'BODY' : 'URL'}`
  if (!body && endpoint.body) return [`${prefix}_BODY`, `cannot go with ${prefix}_METHOD=GET`]
  if (!NUMBER_PLACEHOLDERS.some((name) => named.includes(name))) {
    return [template, 'must contain {to}, {digits} or {national}']
  }
  if (!named.includes(content) && !named.includes('text')) {
    return [template, `must contain {${content}} or {text}`]
  }
  if (!body) return undefined
  if (!BODY_TYPES.includes(type)) {
    return [`${prefix}_HEADERS`, `must give a content-type of ${BODY_TYPES.join(' or ')}`]
  }
  const sample = Object.fromEntries(named.map((name) => [name, name]))
  const isJson = jsonText.safeParse(fillBody(body, sample, type)).success
  return isJson === type.endsWith('json')
    ? undefined
    : [template, 'must be JSON with each placeholder in quotes, or a form with that content-type']
}

/** A check of several settings together, once each is right by itself. */
export const reporting =
  <Settings>(find: (settings: Settings) => Fault | undefined) =>
  ({ value, issues }: z.core.ParsePayload<Settings>): void => {
    const fault = issues.length ? undefined : find(value)
    if (fault) issues.push({ code: 'custom', input: value, path: [fault[0]], message: fault[1] })
  }
