import { listingPaths, pathOfToken } from '@/contract/links'
import * as api from '@/contract/sharing'

import { on } from '../../hooks'
import { contextFor } from '../../http/mount'
import { OK, route, transactionRoute, type Domain } from '../../http/route'
import { webAppPage } from '../../http/web-app'
import { endLinks, endLinksMadeFor, linkOpened } from '../links'
import { accountErased } from '../people'
import { listingArchived } from '../properties'
import { previewOf } from './preview'
import { readSharedListing, refuseUnlisted, shareListing, stopSharing } from './service'

export const sharing: Domain = {
  routes: [
    transactionRoute(api.makeListingLink, (tx, { actor, params }) =>
      shareListing(tx, actor, params.id)
    ),
    transactionRoute(api.endListingLink, async (tx, { actor, params }) => {
      await stopSharing(tx, actor, params.id)
      return OK
    }),
    route(api.getSharedListing, (ctx, { params }) => readSharedListing(ctx, params.token))
  ],
  setUp(scope, ctx, guard) {
    for (const path of [pathOfToken('listing', ':id'), ...listingPaths]) {
      scope.get<{ Params: { id: string } }>(
        `/app${path}`,
        { schema: { hide: true } },
        async (request, reply) => {
          guard.admitStranger(request.ip)
          const preview = await previewOf(contextFor(ctx, request), request.params.id)
          return webAppPage(ctx.config, reply, preview)
        }
      )
    }
  },
  hooks: [
    on(linkOpened, refuseUnlisted),
    on(listingArchived, (tx, { id }) => endLinks(tx, 'listing', id)),
    on(accountErased, (tx, { id }) => endLinksMadeFor(tx, [id]))
  ]
}
