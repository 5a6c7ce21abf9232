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
import { listOwn, readProperty } from './queries'
import { pinsInView, search } from './search-service'
import { createListing, deleteListing, updateListing } from './service'

export const properties: Domain = {
  routes: [
    route(searchProperties, (ctx, { user, query }) => search(ctx, query, user.id)),
    route(mapProperties, (ctx, { user, query }) => pinsInView(ctx, query, user.id)),
    route(getProperty, (ctx, { user, params }) => readProperty(ctx, user.id, params.id)),
    route(listOwnProperties, (ctx, { user, query }) => listOwn(ctx, user.id, query)),
    route(createProperty, (ctx, { user, body }) => createListing(ctx, user.id, body)),
    route(updateProperty, (ctx, { user, params, body }) =>
      updateListing(ctx, user.id, params.id, body)
    ),
    route(deleteProperty, async (ctx, { user, params }) => {
      await deleteListing(ctx, user.id, params.id)
      return OK
    })
  ]
}
