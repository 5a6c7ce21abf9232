import { distanceKm, type Point } from '@/contract/geo'
import type { AddressParts, GeocodeMatch, Precision } from '@/contract/places'

import { isInMetroOf, SIDES } from './filters'
import {
  centreOf,
  isWellKnown,
  labelOf,
  localitiesSpelled,
  middleOf,
  postalCodes,
  type Locality,
  type PostalCodeEntry
} from './gazetteer'
import { isBigCity, placeKey, takeState } from './keys'
import { isOneTypoFrom, searchNames } from './name-search'
import { spellingOf, takePostalCode, wordsOf } from './spelling'

const MAX_KM_FROM_AREA_TO_CODE = 5
const MAX_KM_FROM_TOWN_TO_CODE = { inTown: 60, inDistrict: 150 }
// RT Nagar and RR Nagar are one letter and 14 km apart.
const MIN_LENGTH_TO_TRUST_A_TYPO = 9

const answer = (
  { lat, lng }: Point,
  precision: Precision,
  label: string,
  warning: string | null = null
): GeocodeMatch => ({ lat, lng, precision, label, warning })

const townAnswer = (town: Locality, warning: string | null = null): GeocodeMatch =>
  answer(town, 'city', `${town.name}, ${town.state}`, warning)

function named(text: string): readonly Locality[] {
  const asSpelled = localitiesSpelled(spellingOf(text))
  return asSpelled.length > 0 ? asSpelled : localitiesSpelled(placeKey(text))
}

function misspelled(text: string): Locality[] {
  const typed = spellingOf(text)
  return searchNames(typed).filter(({ name, aliases }) =>
    [name, ...aliases].some((known) => isOneTypoFrom(typed, spellingOf(known)))
  )
}

const fitsCode = (town: Locality, code: PostalCodeEntry): boolean =>
  distanceKm(town, code.town) <= MAX_KM_FROM_TOWN_TO_CODE[code.inTown ? 'inTown' : 'inDistrict']

/** Of towns that share a name, the PIN code picks one; otherwise the best known wins. */
function findTown(city: string, code: PostalCodeEntry | undefined): Locality | undefined {
  const exact = named(city)
  const candidates = exact.length > 0 ? exact : misspelled(city)
  if (!code) return candidates[0]
  return candidates.find((town) => fitsCode(town, code)) ?? exact[0]
}

/** The last part of an address that names a town, or a big city at the very end of it. */
function townInAddress(address: string): string | undefined {
  const isTown = (text: string): boolean => named(text)[0]?.kind === 'city'
  const { words } = takeState(wordsOf(address))
  const ending = [words.slice(-2), words.slice(-1)].find(isBigCity)
  return address.split(',').findLast(isTown) ?? ending?.join(' ')
}

function areaNamed(text: string, town: Locality): Locality | undefined {
  const near = (name: string): Locality[] =>
    named(name).filter((each) => each.kind === 'area' && isInMetroOf(each, town))
  const matches = near(text)
  if (matches.length > 0) return matches.find(({ city }) => city === town.city) ?? matches[0]

  if (named(text).includes(town)) return undefined

  // Andheri lies between Andheri East and Andheri West.
  const sides = SIDES.flatMap((side) => near(`${text} ${side}`))
  const [side] = sides
  return side && { ...side, ...middleOf(sides), name: side.name.replace(/ \w+$/, '') }
}

function findArea(
  { area, address }: AddressParts,
  town: Locality,
  code: PostalCodeEntry | undefined
): Locality | undefined {
  // Only a whole part counts, because "Whitefield Main Road" runs far from Whitefield. When the
  // area is given, the address is not read at all: its landmarks may lie elsewhere.
  if (!area) {
    const parts = takePostalCode(address ?? '').rest.split(',')
    return parts.map((part) => areaNamed(part, town)).findLast(Boolean)
  }
  const isLong = spellingOf(area).length >= MIN_LENGTH_TO_TRUST_A_TYPO
  const isLikely = (guess: Locality): boolean =>
    code
      ? code.areas.includes(guess)
      : isLong && guess.kind === 'area' && isWellKnown(guess) && isInMetroOf(guess, town)
  return areaNamed(area, town) ?? misspelled(area).find(isLikely)
}

/** The finest point that every part of the address agrees with. */
export function geocode(parts: AddressParts): GeocodeMatch | null {
  const { postalCode } = takePostalCode(parts.postalCode || parts.address || '')
  const code = postalCodes.get(postalCode ?? '')
  const cityText = parts.city || townInAddress(takePostalCode(parts.address ?? '').rest)
  const namedTown = cityText ? findTown(cityText, code) : undefined
  if (namedTown && code && !fitsCode(namedTown, code)) {
    return townAnswer(namedTown, `PIN code ${postalCode} is near ${code.town.name}. Check it.`)
  }

  const town = namedTown ?? code?.town
  // An area alone is no answer: every town has its MG Road and its Ashok Nagar.
  if (!town) return null

  const area = findArea(parts, town, code)
  const codeAreas = code?.areas ?? []
  const [codeArea] = codeAreas
  if (area) {
    const agrees = codeAreas.some((other) => distanceKm(other, area) <= MAX_KM_FROM_AREA_TO_CODE)
    if (!codeArea || agrees) return answer(area, 'area', labelOf(area))
    return townAnswer(
      town,
      `PIN code ${postalCode} is ${codeArea.name}, not ${area.name}. Check it.`
    )
  }
  if (code && codeArea) return answer(centreOf(code), 'postal-code', labelOf(codeArea))
  return { ...townAnswer(town), precision: namedTown || code?.inTown ? 'city' : 'district' }
}
