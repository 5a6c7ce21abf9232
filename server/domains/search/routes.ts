import { mapProperties, searchProperties } from '@/contract/properties'

import { route, type Domain } from '../../http/route'
import { pinsInView, searchListings } from './service'

export const search: Domain = {
  routes: [
    route(searchProperties, (ctx, { actor, query }) => searchListings(ctx, query, actor.id)),
    route(mapProperties, (ctx, { actor, query }) => pinsInView(ctx, query, actor.id))
  ]
}
