import { z } from 'zod'

import { endpoint } from '../endpoint'
import { done, idParams } from '../fields'
import { pageOf, pageQuery } from '../paging'
import { listingChanges, newListing } from './inputs'
import { property, propertyPin, propertySummary } from './records'
import { boundsParameter, MAX_MAP_PINS, searchFilters, searchOrders } from './search'

export const searchProperties = endpoint({
  method: 'GET',
  path: '/properties',
  summary: 'Search the published listings',
  access: 'signed-in',
  query: z.object({
    ...searchFilters.shape,
    ...pageQuery.shape,
    sort: z.enum(searchOrders, 'Sort by newest or cheapest').default('newest')
  }),
  response: pageOf(propertySummary).extend({
    /** The place that was read from `q`, when no listing is in a place of just that name. */
    correctedTo: z.string().nullable(),
    /** Whether `correctedTo` was looked for in street addresses, and not as an area or a city. */
    byAddress: z.boolean()
  })
})

export const mapProperties = endpoint({
  method: 'GET',
  path: '/properties/map',
  summary: `Give the pins of a search within bounds, the newest ${MAX_MAP_PINS} at most`,
  access: 'signed-in',
  query: searchFilters.extend({ bounds: boundsParameter }),
  response: z.object({ items: z.array(propertyPin), hasMore: z.boolean() })
})

export const getProperty = endpoint({
  method: 'GET',
  path: '/properties/:id',
  summary: 'Read a listing. A draft opens for its owner, its managers and those who booked it',
  access: 'signed-in',
  links: ['listing'],
  params: idParams,
  response: property
})

export const listOwnProperties = endpoint({
  method: 'GET',
  path: '/me/properties',
  summary: 'List the listings that you own or manage, drafts included, newest first',
  access: ['manageTickets', 'manageVisits'],
  query: pageQuery,
  response: pageOf(propertySummary)
})

export const createProperty = endpoint({
  method: 'POST',
  path: '/properties',
  summary: 'Add a listing',
  access: ['owner'],
  creates: true,
  body: newListing,
  response: property
})

export const updateProperty = endpoint({
  method: 'PATCH',
  path: '/properties/:id',
  summary: 'Change the given fields of your listing. A new address or pin clears `verified`',
  access: ['owner'],
  params: idParams,
  body: listingChanges,
  response: property
})

export const deleteProperty = endpoint({
  method: 'DELETE',
  path: '/properties/:id',
  summary: 'Delete your listing, unless a booking is active, confirmed or held',
  access: ['owner'],
  params: idParams,
  response: done
})
