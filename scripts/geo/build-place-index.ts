import { writeFileSync } from 'node:fs'

import { distance } from 'fastest-levenshtein'

import { distanceKm } from '@/contract/geo'
import { spellingOf } from '@/server/domains/places/spelling'

import { assignPostalCodes } from './postal-codes'
import { readOwnList, splitCell } from './sources'
import { readTowns, spellingsOf, stateNames, type BigCity, type Entry } from './towns'

const OUTPUT = 'server/domains/places/place-index.json'
const RESPELLING = { km: 4, letters: 2 }

type AreaRow = Record<'city' | 'name' | 'postalCodes' | 'lat' | 'lng' | 'aliases', string>

function readNeighbourhoods(bigCities: BigCity[]): Entry[] {
  const rows = readOwnList<AreaRow>('neighbourhoods.csv')
  return rows.map((row) => {
    const city = bigCities.find(({ entry }) => entry.name === row.city)?.entry
    if (!city) throw new Error(`${row.city} is not in cities.csv`)
    const rank = rows.filter((other) => other.city === row.city).indexOf(row)
    return {
      name: row.name,
      city: city.name,
      state: city.state,
      lat: Number(row.lat),
      lng: Number(row.lng),
      weight: 5.95 - rank / 200,
      aliases: splitCell(row.aliases),
      postalCodes: splitCell(row.postalCodes),
      nearbyCodes: []
    }
  })
}

/** Whether GeoNames' town is one of our neighbourhoods, perhaps spelled another way. */
function isSameAs(town: Entry, area: Entry): boolean {
  const km = distanceKm(town, area)
  if (km > RESPELLING.km * 3) return false
  const allowed = km < RESPELLING.km ? RESPELLING.letters : 0
  return spellingsOf(area).some(
    (name) => distance(name.replace(/(east|west)$/, ''), spellingOf(town.name)) <= allowed
  )
}

function asAreaIfInside(town: Entry, bigCities: BigCity[]): Entry {
  const around = bigCities.find(
    ({ entry, radiusKm }) => entry.state === town.state && distanceKm(entry, town) < radiusKm
  )
  return { ...town, city: around?.entry.name }
}

const states = [...stateNames.values()].sort()

const toRow = (entry: Entry): string =>
  [
    entry.name,
    entry.city,
    states.indexOf(entry.state),
    ...[entry.lat, entry.lng, entry.weight].map((value) => Number(value.toFixed(3))),
    entry.aliases,
    entry.postalCodes,
    entry.nearbyCodes
  ]
    .join('|')
    .replace(/\|+$/, '')

const { bigCities, otherTowns } = readTowns()
const neighbourhoods = readNeighbourhoods(bigCities)
const entries = [
  ...bigCities.map(({ entry }) => entry),
  ...neighbourhoods,
  ...otherTowns
    .filter((town) => !neighbourhoods.some((area) => isSameAs(town, area)))
    .map((town) => asAreaIfInside(town, bigCities))
].sort((a, b) => b.weight - a.weight)

const towns = entries.filter(({ city }) => !city)
assignPostalCodes(bigCities, towns, neighbourhoods)

const index = {
  credit: 'GeoNames (CC BY 4.0), and model-labelled lists in scripts/geo/sources',
  columns: 'name|city|state|lat|lng|weight|aliases|postalCodes|nearbyCodes',
  states,
  rows: entries.map(toRow)
}
writeFileSync(OUTPUT, `${JSON.stringify(index, null, 2)}\n`)
console.log(`${towns.length} towns and ${entries.length - towns.length} areas in ${OUTPUT}`)
