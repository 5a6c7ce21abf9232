import {
  createProperty,
  deleteProperty,
  getProperty,
  listOwnProperties,
  mapProperties,
  searchProperties,
  updateProperty
} from '@/contract/properties'

import { on } from '../../hooks'
import { OK, route, type Domain } from '../../http/route'
import { accountErased } from '../people'
import { pinWarning } from '../places'
import { eraseListings } from './erase'
import { listOwn, readProperty, type Detail } from './queries'
import { pinsInView, search } from './search-service'
import { createListing, deleteListing, updateListing } from './service'

const withPinWarning = async (listing: Detail): Promise<Detail> =>
  Object.assign(listing, { pinWarning: await pinWarning(listing, listing) })

export const properties: Domain = {
  routes: [
    route(searchProperties, (ctx, { actor, query }) => search(ctx, query, actor.id)),
    route(mapProperties, (ctx, { actor, query }) => pinsInView(ctx, query, actor.id)),
    route(getProperty, async (ctx, { actor, params }) => {
      const listing = await readProperty(ctx, actor.id, params.id)
      return listing.ownerId === actor.id ? withPinWarning(listing) : listing
    }),
    route(listOwnProperties, (ctx, { actor, query }) => listOwn(ctx, actor.id, query)),
    route(createProperty, (ctx, { actor, body }) =>
      createListing(ctx, actor.id, body).then(withPinWarning)
    ),
    route(updateProperty, (ctx, { actor, params, body }) =>
      updateListing(ctx, actor.id, params.id, body).then(withPinWarning)
    ),
    route(deleteProperty, async (ctx, { actor, params }) => {
      await deleteListing(ctx, actor.id, params.id)
      return OK
    })
  ],
  hooks: [on(accountErased, eraseListings)]
}
