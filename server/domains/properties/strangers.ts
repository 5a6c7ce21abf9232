import { findPhoneNumbersInText } from 'libphonenumber-js/min'

import { readDigits } from '@/contract/typed'

import type { PropertyRow } from '../../db/schema/properties'

const HIDDEN = '•••'
const EMAIL = /[^\s@]{1,64}@[^\s@.]+(\.[^\s@.,;]+)+/g
const WEB_ADDRESS = /(https?:\/\/|www\.|\b[\w.-]{0,20}(goo\.gl|wa\.me)\/)\S+/gi
const COORDINATES = /\d{1,2}\.\d{3,}°? ?N?[, ]+\d{2}\.\d{3,}/g
/** The library misses these beside a letter or another number, and in Indian scripts. */
const TEN_DIGITS =
  /(?<!\p{Nd})(\+91[ -]?)?(\p{Nd}{5}[ .-]?\p{Nd}{5}|\p{Nd}{3,4}[ .-]\p{Nd}{3}[ .-]\p{Nd}{3,4})(?!\p{Nd})/gu
/** "12000-15000" and "01-02-2027 10" are also valid landlines. */
const AMOUNTS_OR_DATE = /^([1-9]\d{1,3}00\D+[1-9]\d{1,3}00$|\d\d?[-./]\d\d?[-./]20\d\d\b)/

/** A cell is about a kilometre wide. */
const CELLS_A_DEGREE = 100

const middleOfCell = (degrees: number): number =>
  (Math.floor(degrees * CELLS_A_DEGREE) + 0.5) / CELLS_A_DEGREE

type Located = Pick<PropertyRow, 'title' | 'address' | 'area' | 'city' | 'lat' | 'lng'>

const isMobile = (typed: string): boolean =>
  !AMOUNTS_OR_DATE.test(typed) && /[6-9]\d{9}$/.test(readDigits(typed.replaceAll('.', '')))

function withoutPhones(text: string): string {
  let rest = text.replace(TEN_DIGITS, (typed) => (isMobile(typed) ? HIDDEN : typed))
  for (const { startsAt, endsAt } of findPhoneNumbersInText(rest, 'IN').reverse()) {
    if (AMOUNTS_OR_DATE.test(rest.slice(startsAt, endsAt))) continue
    rest = rest.slice(0, startsAt) + HIDDEN + rest.slice(endsAt)
  }
  return rest
}

const LETTERS = '\\p{L}\\p{M}\\p{N}'

/** Finds the address however it is punctuated. One that only names the area is no secret. */
function withoutAddress(text: string, { address, area, city }: Located): string {
  const words = address.match(new RegExp(`[${LETTERS}]+`, 'gu'))
  if (!words || [area, city].some((name) => name?.toLowerCase() === address.toLowerCase()))
    return text
  const pattern = `(?<![${LETTERS}])${words.join(`[^${LETTERS}]*`)}(?![${LETTERS}])`
  return text.replace(new RegExp(pattern, 'giu'), HIDDEN)
}

/** Owners often repeat their number, the address or a map's link in a listing's own words. */
export function withoutContacts(text: string, place: Located): string {
  const rest = [WEB_ADDRESS, EMAIL, COORDINATES].reduce(
    (left, kind) => left.replace(kind, HIDDEN),
    text
  )
  return withoutAddress(withoutPhones(rest), place)
}

/** A place as someone who has not signed in may see it. */
export const forStrangers = <Place extends Located>(place: Place): Place => ({
  ...place,
  title: withoutContacts(place.title, place),
  address: '',
  lat: middleOfCell(place.lat),
  lng: middleOfCell(place.lng)
})
