import { z } from 'zod'

import { endpoint, type Received } from './endpoint'
import { done, idParams } from './fields'
import { tokenParams } from './links'
import { property } from './properties'
import { slotDays } from './visits'

const listingLink = z.object({
  url: z.string(),
  /** For the team: a second link for the gate sign, so that its visitors are counted apart. */
  signUrl: z.string().optional()
})
export type ListingLink = Received<typeof listingLink>

const ownLink = { path: '/properties/:id/link', access: 'signed-in', params: idParams } as const

export const makeListingLink = endpoint({
  ...ownLink,
  method: 'POST',
  summary: 'Make your link to a listing, or get it again. Its team shares one',
  repeatable: true,
  response: listingLink
})

export const endListingLink = endpoint({
  ...ownLink,
  method: 'DELETE',
  summary: 'End your link to a listing. The team’s gate sign ends with the team’s link',
  response: done
})

const sharedListing = z.object({
  listing: property,
  slots: slotDays,
  /** The free times for a video call, where the listing offers one. */
  videoDays: slotDays.shape.days.optional(),
  /** For the `source` of a visit that comes of it. */
  source: z.enum(['link', 'sign'])
})
export type SharedListing = Received<typeof sharedListing>

export const getSharedListing = endpoint({
  method: 'GET',
  path: '/home/:token',
  summary:
    'Read a listing and its free times by a link’s token or its id, without its address, exact pin or contacts',
  access: 'public',
  params: tokenParams,
  response: sharedListing
})
