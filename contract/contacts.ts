import { parsePhoneNumberFromString } from 'libphonenumber-js/min'
import { z } from 'zod'

import { readTyped } from './typed'

function toE164(typed: string): string | null {
  const compact = readTyped(typed).replace(/[ ()]/g, '')
  const number = parsePhoneNumberFromString(compact, { defaultCountry: 'IN', extract: false })
  return number?.isValid() && !number.ext ? number.number : null
}

function toEmail(typed: string): string | null {
  const address = readTyped(typed).toLowerCase()
  return z.regexes.email.test(address) ? address : null
}

export const isEmail = (identifier: string): boolean => identifier.includes('@')

const contact = (normalise: (typed: string) => string | null, message: string) =>
  z.string(message).max(254, message).transform(normalise).pipe(z.string(message))

/** A phone number as people type it, read with India as the default and given as E.164. */
export const phone = contact(toE164, 'Enter a valid phone number, such as 98765 43210')

/** A phone number or an e-mail address. */
export const identifier = contact(
  (typed) => (isEmail(readTyped(typed)) ? toEmail(typed) : toE164(typed)),
  'Enter a valid phone number or e-mail address'
)

/** "+91 98765 43210" */
export const formatPhone = (e164: string): string =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164
