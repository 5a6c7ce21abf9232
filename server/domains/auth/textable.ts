import { parsePhoneNumberFromString } from 'libphonenumber-js/max'

import type { Context } from '../../context'
import { invalid } from '../../errors'
import { holderOf } from '../people'

const TEXTABLE_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE', 'VOIP', 'PERSONAL_NUMBER']

// A mobile series can be newer than the library's tables.
const INDIAN_MOBILE = /^\+91[6-9]\d{9}$/

function isTextable(e164: string): boolean {
  const type = parsePhoneNumberFromString(e164)?.getType()
  return type ? TEXTABLE_TYPES.includes(type) : INDIAN_MOBILE.test(e164) || !e164.startsWith('+91')
}

/** Refuses landlines and toll-free numbers. Their tables would swell the app, so it is done here. */
export function assertIsMobile(field: string, e164: string): void {
  if (isTextable(e164)) return
  throw invalid(field, 'Enter a mobile number. A landline or toll-free number cannot get a text.')
}

/** A number that an account has proven does receive texts, whatever the tables say. */
export async function assertCanReceiveTexts(
  ctx: Context,
  field: string,
  e164: string
): Promise<void> {
  if (!isTextable(e164) && !(await holderOf(ctx, e164))) assertIsMobile(field, e164)
}
