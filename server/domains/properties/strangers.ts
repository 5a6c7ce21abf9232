import { findPhoneNumbersInText } from 'libphonenumber-js/min'
import escapeRegExp from 'lodash/escapeRegExp'

import type { PropertyRow } from '../../db/schema/properties'

const HIDDEN = '•••'
const EMAIL = /[^\s@]{1,64}@[^\s@.]+(\.[^\s@.,;]+)+/g
/** The library misses "9876543210/9876543211", and digits of Indian scripts. */
const MOBILE = /(?<!\p{Nd})\p{Nd}{10}(?!\p{Nd})/gu
/** "12000-15000" is also a valid landline. */
const TWO_AMOUNTS = /^[1-9]\d{1,3}00\D+[1-9]\d{1,3}00$/

/** A cell is about a kilometre wide. */
const CELLS_A_DEGREE = 100

const middleOfCell = (degrees: number): number =>
  (Math.floor(degrees * CELLS_A_DEGREE) + 0.5) / CELLS_A_DEGREE

type Located = Pick<PropertyRow, 'title' | 'address' | 'area' | 'city' | 'lat' | 'lng'>

/** Owners often repeat their number or the address in a listing's own words. */
export function withoutContacts(text: string, { address, area, city }: Located): string {
  let rest = text.replace(EMAIL, HIDDEN)
  for (const { startsAt, endsAt } of findPhoneNumbersInText(rest, 'IN').reverse()) {
    if (TWO_AMOUNTS.test(rest.slice(startsAt, endsAt))) continue
    rest = rest.slice(0, startsAt) + HIDDEN + rest.slice(endsAt)
  }
  rest = rest.replace(MOBILE, HIDDEN)
  if ([area, city].some((name) => name?.toLowerCase() === address.toLowerCase())) return rest
  const wholeAddress = `(?<![\\p{L}\\p{N}])${escapeRegExp(address)}(?![\\p{L}\\p{N}])`
  return rest.replace(new RegExp(wholeAddress, 'giu'), HIDDEN)
}

/** A place as someone who has not signed in may see it. */
export const forStrangers = <Place extends Located>(place: Place): Place => ({
  ...place,
  title: withoutContacts(place.title, place),
  address: '',
  lat: middleOfCell(place.lat),
  lng: middleOfCell(place.lng)
})
