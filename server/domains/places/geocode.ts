import { distanceKm, type Point } from '@/contract/geo'
import type { AddressParts, GeocodeMatch, Precision } from '@/contract/places'

import {
  centreOf,
  labelOf,
  localitiesSpelled,
  postalCodes,
  type Locality,
  type PostalCodeEntry
} from './gazetteer'
import { placeKey } from './keys'
import { isOneTypoFrom, searchNames } from './name-search'
import { isInMetroOf } from './resolve'
import { spellingOf, takePostalCode } from './spelling'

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

function findArea(
  { area, address }: AddressParts,
  town: Locality | undefined,
  code: PostalCodeEntry | undefined
): Locality | undefined {
  const isHere = (locality: Locality): boolean =>
    locality.kind === 'area' && (!town || isInMetroOf(locality, town))
  // Only a whole part counts, because "Whitefield Main Road" runs far from Whitefield. When the
  // area is given, the address is not read at all: its landmarks may lie elsewhere.
  const parts = area
    ? [area]
    : takePostalCode(address ?? '')
        .rest.split(/[,\n]/)
        .reverse()
  for (const part of parts) {
    const matches = named(part).filter(isHere)
    if (matches.length === 1 || (town && matches.length > 0)) {
      return matches.find(({ city }) => city === town?.city) ?? matches[0]
    }
  }
  if (!area || !town) return undefined
  const isLong = spellingOf(area).length >= MIN_LENGTH_TO_TRUST_A_TYPO
  return misspelled(area).find((guess) =>
    code ? code.areas.includes(guess) : isLong && isHere(guess)
  )
}

/** The finest point that every part of the address agrees with. */
export function geocode(parts: AddressParts): GeocodeMatch | null {
  const { postalCode } = takePostalCode(parts.postalCode || parts.address || '')
  const code = postalCodes.get(postalCode ?? '')
  const townInAddress = takePostalCode(parts.address ?? '')
    .rest.split(',')
    .findLast((part) => named(part)[0]?.kind === 'city')
  const cityText = parts.city || townInAddress
  const namedTown = cityText ? findTown(cityText, code) : undefined
  if (namedTown && code && !fitsCode(namedTown, code)) {
    return townAnswer(namedTown, `PIN code ${postalCode} is near ${code.town.name}. Check it.`)
  }

  const town = namedTown ?? code?.town
  // An unknown town has its own Ashok Nagar.
  const area = town || !cityText ? findArea(parts, town, code) : undefined
  const codeAreas = code?.areas ?? []
  const [codeArea] = codeAreas
  if (area) {
    const agrees = codeAreas.some((other) => distanceKm(other, area) <= MAX_KM_FROM_AREA_TO_CODE)
    if (!town || !codeArea || agrees) return answer(area, 'area', labelOf(area))
    return townAnswer(
      town,
      `PIN code ${postalCode} is ${codeArea.name}, not ${area.name}. Check it.`
    )
  }
  if (code && codeArea) return answer(centreOf(code), 'postal-code', labelOf(codeArea))
  if (namedTown) return townAnswer(namedTown)
  return code ? { ...townAnswer(code.town), precision: code.inTown ? 'city' : 'district' } : null
}
