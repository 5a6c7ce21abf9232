import {
  createProperty,
  deleteProperty,
  getProperty,
  listOwnProperties,
  mapProperties,
  searchProperties,
  updateProperty
} from '@/contract/properties'

import { OK, route, type Domain } from '../../http/route'
import { pinWarning } from '../places'
import { listOwn, readProperty, type Detail } from './queries'
import { pinsInView, search } from './search-service'
import { createListing, deleteListing, updateListing } from './service'

const withPinWarning = async (listing: Detail): Promise<Detail> =>
  Object.assign(listing, { pinWarning: await pinWarning(listing, listing) })

export const properties: Domain = {
  routes: [
    route(searchProperties, (ctx, { user, query }) => search(ctx, query, user.id)),
    route(mapProperties, (ctx, { user, query }) => pinsInView(ctx, query, user.id)),
    route(getProperty, async (ctx, { user, params }) => {
      const listing = await readProperty(ctx, user.id, params.id)
      return listing.ownerId === user.id ? withPinWarning(listing) : listing
    }),
    route(listOwnProperties, (ctx, { user, query }) => listOwn(ctx, user.id, query)),
    route(createProperty, (ctx, { user, body }) =>
      createListing(ctx, user.id, body).then(withPinWarning)
    ),
    route(updateProperty, (ctx, { user, params, body }) =>
      updateListing(ctx, user.id, params.id, body).then(withPinWarning)
    ),
    route(deleteProperty, async (ctx, { user, params }) => {
      await deleteListing(ctx, user.id, params.id)
      return OK
    })
  ]
}
