import { z } from 'zod'

import { endpoint, type Received } from './endpoint'
import { optionalText, text } from './fields'
import { boundsAround, type Bounds } from './map'
import { pageOf } from './paging'

export const MAX_PLACE_TEXT = 200

export const place = z.object({
  kind: z.enum(['city', 'area', 'postal-code']),
  name: z.string(),
  city: z.string(),
  state: z.string(),
  /** An area's usual PIN code. Its edges may have others. */
  postalCode: z.string().nullable(),
  /** What to put in a search box to find this place again, such as "Baner, Pune". */
  label: z.string(),
  lat: z.number(),
  lng: z.number()
})
export type Place = Received<typeof place>

const VIEW_RADIUS_KM = { city: 12, area: 2, 'postal-code': 3 } satisfies Record<
  Place['kind'],
  number
>

/** What a map should show of a place. */
export const boundsOfPlace = (shown: Place): Bounds =>
  boundsAround(shown, VIEW_RADIUS_KM[shown.kind])

/** From best to worst. None is exact: the index knows neighbourhoods, not buildings. */
export const precisions = ['area', 'postal-code', 'city', 'district'] as const
export type Precision = (typeof precisions)[number]

/** Roughly how far from a geocoded point the address may really be. */
export const PRECISION_RADIUS_KM: Record<Precision, number> = {
  area: 2,
  'postal-code': 4,
  city: 15,
  district: 50
}

export const geocodeMatch = z.object({
  lat: z.number(),
  lng: z.number(),
  precision: z.enum(precisions),
  /** The place whose centre this is. */
  label: z.string(),
  /** Says so when the parts of the address contradict each other. */
  warning: z.string().nullable()
})
export type GeocodeMatch = Received<typeof geocodeMatch>

const degrees = (label: string, limit: number) =>
  z.coerce
    .number<number>(`Give the ${label} as a number`)
    .refine((value) => Math.abs(value) <= limit, `Give a ${label} from -${limit} to ${limit}`)

export const listPlaces = endpoint({
  method: 'GET',
  path: '/places',
  summary: 'Suggest cities, areas and PIN codes for typed text, or the largest cities for none',
  access: 'signed-in',
  query: z.object({ q: text('a place', { min: 0, max: MAX_PLACE_TEXT }).default('') }),
  response: pageOf(place)
})

export const geocodeAddress = endpoint({
  method: 'GET',
  path: '/places/geocode',
  summary: 'Find roughly where an address is, and whether a pin fits it',
  access: 'signed-in',
  query: z.object({
    address: optionalText(500),
    area: optionalText(MAX_PLACE_TEXT),
    city: optionalText(MAX_PLACE_TEXT),
    postalCode: optionalText(20),
    /** A pin to check against the address. */
    lat: degrees('latitude', 90).optional(),
    lng: degrees('longitude', 180).optional()
  }),
  response: z.object({
    match: geocodeMatch.nullable(),
    /** Set when the pin is in the water or far from the address. */
    pinWarning: z.string().optional()
  })
})
export type AddressParts = z.output<typeof geocodeAddress.query>

export const getNearestPlace = endpoint({
  method: 'GET',
  path: '/places/nearest',
  summary: 'Name the area or town nearest to a point, if there is one within 50 km',
  access: 'signed-in',
  query: z.object({ lat: degrees('latitude', 90), lng: degrees('longitude', 180) }),
  response: z.object({ place: place.extend({ distanceKm: z.number() }).nullable() })
})
