import type { Point } from '@/contract/geo'
import type { Place } from '@/contract/places'

import data from './place-index.json'
import { spellingOf } from './spelling'

/** A town, or a neighbourhood of one. */
export interface Locality extends Point {
  kind: 'city' | 'area'
  name: string
  aliases: string[]
  /** A town's city is itself. */
  city: string
  state: string
  /** How well known it is, on the scale of log10 of a population. */
  weight: number
  postalCodes: string[]
}

export interface PostalCodeEntry {
  town: Locality
  /** False when the town is only the chief one of the PIN code's district or taluk. */
  inTown: boolean
  areas: Locality[]
}

/** Our own lists of cities and neighbourhoods weigh this much or more; other towns less. */
export const WELL_KNOWN_WEIGHT = 5.7

const list = (cell = ''): string[] => (cell ? cell.split(',') : [])

export function addTo<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key)
  if (group) group.push(value)
  else groups.set(key, [value])
}

const postalCodeEntries = new Map<string, PostalCodeEntry>()

function readRow(row: string): Locality {
  const [name = '', city, state, lat, lng, weight, aliases, codes, nearbyCodes] = row.split('|')
  const locality: Locality = {
    kind: city ? 'area' : 'city',
    name,
    aliases: list(aliases),
    city: city || name,
    state: data.states[Number(state)] ?? '',
    lat: Number(lat),
    lng: Number(lng),
    weight: Number(weight),
    postalCodes: list(codes)
  }
  if (locality.kind === 'city') {
    for (const code of locality.postalCodes) {
      postalCodeEntries.set(code, { town: locality, inTown: true, areas: [] })
    }
    for (const code of list(nearbyCodes)) {
      postalCodeEntries.set(code, { town: locality, inTown: false, areas: [] })
    }
  }
  return locality
}

/** Best known first. */
export const localities: readonly Locality[] = data.rows.map(readRow)

const bySpelling = new Map<string, Locality[]>()
for (const locality of localities) {
  for (const spelling of new Set([locality.name, ...locality.aliases].map(spellingOf))) {
    addTo(bySpelling, spelling, locality)
  }
  if (locality.kind === 'area') {
    for (const code of locality.postalCodes) postalCodeEntries.get(code)?.areas.push(locality)
  }
}

export const stateBySpelling: ReadonlyMap<string, string> = new Map(
  data.states.map((state) => [spellingOf(state), state])
)

export const postalCodes: ReadonlyMap<string, PostalCodeEntry> = postalCodeEntries

/** Every place with this name or alias, best known first. */
export const localitiesSpelled = (spelling: string): readonly Locality[] =>
  bySpelling.get(spelling) ?? []

export const isWellKnown = (locality: Locality): boolean => locality.weight >= WELL_KNOWN_WEIGHT

export const labelOf = ({ kind, name, city }: Locality): string =>
  kind === 'area' ? `${name}, ${city}` : name

export function toPlace(locality: Locality): Place {
  const { kind, name, city, state, lat, lng } = locality
  const postalCode = kind === 'area' ? (locality.postalCodes[0] ?? null) : null
  return { kind, name, city, state, postalCode, label: labelOf(locality), lat, lng }
}

export function middleOf(points: readonly Point[]): Point {
  const mean = (axis: keyof Point): number =>
    Number((points.reduce((sum, point) => sum + point[axis], 0) / points.length).toFixed(4))
  return { lat: mean('lat'), lng: mean('lng') }
}

/** The middle of a PIN code's known neighbourhoods, or failing that of its town. */
export const centreOf = ({ areas, town }: PostalCodeEntry): Point =>
  middleOf(areas.length > 0 ? areas : [town])
