const PLACEHOLDER = /\{([a-z_]+)\}/gi

export const placeholdersIn = (template: string): string[] =>
  Array.from(template.matchAll(PLACEHOLDER), ([, name]) => name as string)

export const fill = (
  template: string,
  values: Record<string, string>,
  escape: (value: string) => string = String
): string => template.replace(PLACEHOLDER, (_, name: string) => escape(values[name] ?? ''))

export const INDIA = '+91'

/** The ways in which a request can name an E.164 number. */
export const numberValues = (to: string): Record<string, string> => ({
  to,
  digits: to.slice(1),
  national: to.slice(INDIA.length)
})

const inJsonString = (value: string): string => JSON.stringify(value).slice(1, -1)

const BODY_ESCAPES: Record<string, (value: string) => string> = {
  'application/json': inJsonString,
  'application/x-www-form-urlencoded': encodeURIComponent
}

export const BODY_TYPES = Object.keys(BODY_ESCAPES)

export const bodyTypeOf = (headers: Headers): string =>
  (headers.get('content-type') ?? 'application/json').replace(/\s*;.*/, '').toLowerCase()

export const fillBody = (template: string, values: Record<string, string>, type: string): string =>
  fill(template, values, BODY_ESCAPES[type])
