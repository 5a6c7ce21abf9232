import {
  createProperty,
  deleteProperty,
  getProperty,
  listOwnProperties,
  updateProperty
} from '@/contract/properties'

import { on } from '../../hooks'
import { OK, route, transactionRoute, type Domain } from '../../http/route'
import { accountErased } from '../people'
import { pinWarning } from '../places'
import { readProperty, type Detail } from './detail'
import { eraseListings } from './erase'
import { pageOfManagedListings } from './queries'
import { createListing, deleteListing, updateListing } from './service'

const withPinWarning = async (listing: Detail): Promise<Detail> =>
  Object.assign(listing, { pinWarning: await pinWarning(listing, listing) })

export const properties: Domain = {
  routes: [
    route(getProperty, async (ctx, { actor, params }) => {
      const listing = await readProperty(ctx, actor, params.id)
      return listing.ownerId === actor.id ? withPinWarning(listing) : listing
    }),
    route(listOwnProperties, (ctx, { actor, query }) => pageOfManagedListings(ctx, actor, query)),
    route(createProperty, (ctx, { actor, body }) =>
      createListing(ctx, actor, body).then(withPinWarning)
    ),
    transactionRoute(updateProperty, (ctx, { actor, params, body }) =>
      updateListing(ctx, actor, params.id, body).then(withPinWarning)
    ),
    transactionRoute(deleteProperty, async (ctx, { actor, params }) => {
      await deleteListing(ctx, actor, params.id)
      return OK
    })
  ],
  hooks: [on(accountErased, eraseListings)]
}
