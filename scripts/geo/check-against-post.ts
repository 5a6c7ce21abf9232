import { readFileSync } from 'node:fs'

import { parse } from 'csv-parse/sync'

import { distanceKm, type Point } from '@/contract/geo'
import { PRECISION_RADIUS_KM, precisions, type AddressParts } from '@/contract/places'
import { geocode } from '@/server/domains/places'
import { addTo, labelOf, localities, postalCodes } from '@/server/domains/places/gazetteer'
import { spellingOf } from '@/server/domains/places/spelling'

import { officeName } from './sources'

// Usage: tsx scripts/geo/check-against-post.ts DIRECTORY.csv CENTRES.csv
const [directoryFile = '', centresFile = ''] = process.argv.slice(2)
const FAR_KM = 5

type Row = Record<'pin' | 'office' | 'lat' | 'lng', string>
const read = (file: string): Row[] => parse<Row>(readFileSync(file), { columns: true })
const pointOf = ({ lat, lng }: Row): Point => ({ lat: Number(lat), lng: Number(lng) })

const offices = read(directoryFile)
const centres = new Map(read(centresFile).map((row) => [row.pin, pointOf(row)]))
const areas = localities.filter((each) => each.kind === 'area' && each.postalCodes.length > 0)

function summarise(title: string, distances: number[], limitKm = FAR_KM): void {
  const sorted = distances.toSorted((a, b) => a - b)
  const at = (share: number): string =>
    sorted[Math.floor((sorted.length - 1) * share)]?.toFixed(1) ?? '-'
  const far = sorted.filter((km) => km > limitKm).length
  console.log(
    `${title}: ${sorted.length}, median ${at(0.5)} km, worst ${at(1)} km, ${far} over ${limitKm} km`
  )
}

function checkNeighbourhoods(): void {
  const toCentre: number[] = []
  const toOffice: number[] = []
  const namesakes = { all: 0, agree: 0 }
  for (const area of areas) {
    const complain = (problem: string): void => console.log(`  ${labelOf(area)}: ${problem}`)
    const [usual = ''] = area.postalCodes
    const own = offices.filter(({ pin }) => area.postalCodes.includes(pin))
    for (const code of area.postalCodes) {
      if (!own.some(({ pin }) => pin === code)) complain(`${code} is not in the directory`)
    }

    const centre = centres.get(usual)
    if (centre) toCentre.push(distanceKm(area, centre))
    if (centre && distanceKm(area, centre) > FAR_KM) complain(`far from the centre of ${usual}`)

    // The directory's points are dirty, so the nearest one is the only fair witness.
    const km = Math.min(...own.map((row) => distanceKm(area, pointOf(row))).filter(isFinite))
    if (isFinite(km)) toOffice.push(km)
    if (isFinite(km) && km > FAR_KM) complain(`${km.toFixed(1)} km from any of its post offices`)

    const spellings = [area.name, ...area.aliases].map(spellingOf)
    const named = offices.filter(
      ({ pin, office }) =>
        pin.startsWith(usual.slice(0, 3)) && spellings.includes(spellingOf(officeName(office)))
    )
    if (named.length === 0) continue
    namesakes.all++
    if (named.some((row) => own.includes(row))) namesakes.agree++
    else complain(`its post office has ${named.map(({ pin }) => pin).join(', ')}, not ${usual}`)
  }
  summarise('Neighbourhood to its PIN code centre', toCentre)
  summarise('Neighbourhood to the nearest post office of its PIN codes', toOffice)
  console.log(
    `A post office of the same name has our PIN code: ${namesakes.agree} of ${namesakes.all}`
  )
}

/** Geocodes every post office whose PIN code has a known centre, as if it were an address. */
function checkGeocoder(title: string, addressOf: (office: Row) => Partial<AddressParts>): void {
  const answers = offices.flatMap((office) => {
    const centre = centres.get(office.pin)
    const match = centre && geocode(addressOf(office) as AddressParts)
    return match ? { ...match, office, km: distanceKm(match, centre) } : []
  })
  for (const precision of precisions) {
    const given = answers.filter((answer) => answer.precision === precision)
    const isFine = PRECISION_RADIUS_KM[precision] < FAR_KM
    const limitKm = isFine ? FAR_KM : PRECISION_RADIUS_KM[precision]
    for (const { office, label, km } of given.filter((each) => isFine && each.km > FAR_KM)) {
      console.log(`  ${office.office} ${office.pin}: ${label}, ${km.toFixed(1)} km out`)
    }
    if (given.length > 0)
      summarise(
        `${title}, as ${precision}`,
        given.map(({ km }) => km),
        limitKm
      )
  }
  const warned = answers.filter(({ warning }) => warning)
  for (const { office, warning } of warned) console.log(`  ${office.office}: ${warning}`)
  console.log(`${title}: ${warned.length} warnings in ${answers.length} addresses`)
}

const areaAndCity = ({ office, pin }: Row): Partial<AddressParts> => ({
  area: officeName(office),
  city: postalCodes.get(pin)?.town.name
})

/** Holds each PIN code's answer against the median of its post offices, all over India. */
function checkPostalCodes(): void {
  const byCode = new Map<string, Point[]>()
  for (const row of offices) addTo(byCode, row.pin, pointOf(row))
  const median = (values: number[]): number =>
    values
      .filter(isFinite)
      .sort((a, b) => a - b)
      .find((_, at, all) => at === all.length >> 1) ?? NaN
  const answers = [...byCode].flatMap(([postalCode, points]) => {
    const match = geocode({ postalCode } as AddressParts)
    const middle = {
      lat: median(points.map(({ lat }) => lat)),
      lng: median(points.map(({ lng }) => lng))
    }
    return match ? { ...match, km: distanceKm(match, middle) } : []
  })
  console.log(`PIN codes known: ${answers.length} of ${byCode.size}`)
  for (const precision of ['city', 'district'] as const) {
    const distances = answers.filter((each) => each.precision === precision).map(({ km }) => km)
    summarise(
      `PIN code alone, as ${precision}`,
      distances.filter(isFinite),
      PRECISION_RADIUS_KM[precision]
    )
  }
}

checkNeighbourhoods()
checkGeocoder('Area, city and PIN code', (row) => ({ ...areaAndCity(row), postalCode: row.pin }))
checkGeocoder('Area and city', areaAndCity)
checkPostalCodes()
