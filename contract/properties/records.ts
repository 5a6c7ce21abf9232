import { z } from 'zod'

import type { Received } from '../endpoint'
import { photo } from '../media'

export const propertyTypes = ['pg', 'flat', 'house', 'mansion'] as const
export type PropertyType = (typeof propertyTypes)[number]

export const propertyStatuses = ['draft', 'available', 'unavailable'] as const
export type PropertyStatus = (typeof propertyStatuses)[number]

export const availability = z.object({
  /** Also `unavailable` while residents with no last day have every bed. A PG's `bedsLeft` is then 0. */
  state: z.enum(['now', 'later', 'unavailable']),
  /** The first day on which the shortest stay can start. */
  from: z.string().nullable(),
  /** In a PG, the beds free for a month from that day. */
  bedsLeft: z.number().nullable()
})
export type Availability = z.output<typeof availability>

export const propertySummary = z.object({
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  type: z.enum(propertyTypes),
  address: z.string(),
  area: z.string().nullable(),
  city: z.string(),
  postalCode: z.string(),
  lat: z.number(),
  lng: z.number(),
  rentMonthly: z.number(),
  nightlyRate: z.number().nullable(),
  deposit: z.number(),
  amenities: z.array(z.string()),
  /** For a PG, the number of beds. */
  bedrooms: z.number(),
  status: z.enum(propertyStatuses),
  verified: z.boolean(),
  createdAt: z.date(),
  cover: photo.pick({ id: true, url: true, thumbUrl: true }).nullable(),
  availability
})
export type PropertySummary = Received<typeof propertySummary>

export const property = propertySummary.extend({
  description: z.string(),
  slotStart: z.string(),
  slotEnd: z.string(),
  ownerName: z.string(),
  photos: z.array(photo),
  /** For its owner, when the pin is in the water or far from the address. */
  pinWarning: z.string().optional()
})
export type Property = Received<typeof property>

export const propertyPin = propertySummary.pick({
  id: true,
  lat: true,
  lng: true,
  rentMonthly: true
})
export type PropertyPin = Received<typeof propertyPin>
