import {
  editBuildingNotice,
  getBuildingNotice,
  listBuildingNotices,
  postBuildingNotice,
  withdrawBuildingNotice
} from '@/contract/building-notices'

import { on } from '../../hooks'
import { OK, route, transactionRoute, type Domain } from '../../http/route'
import { accountErased } from '../people'
import { listingArchived } from '../properties'
import { residentUnlinked } from '../residents'
import { pageOfNotices, readNotice } from './queries'
import {
  dropBuilding,
  editNotice,
  eraseNoticesOf,
  forgetBuilding,
  postNotice,
  withdrawNotice
} from './service'

export const buildingNotices: Domain = {
  routes: [
    route(listBuildingNotices, (ctx, { actor, query }) => pageOfNotices(ctx, actor, query)),
    route(getBuildingNotice, (ctx, { actor, params }) => readNotice(ctx, actor, params.id)),
    transactionRoute(postBuildingNotice, (tx, { actor, body }) => postNotice(tx, actor, body)),
    transactionRoute(editBuildingNotice, (tx, { actor, params, body }) =>
      editNotice(tx, actor, params.id, body)
    ),
    transactionRoute(withdrawBuildingNotice, async (tx, { actor, params }) => {
      await withdrawNotice(tx, actor, params.id)
      return OK
    })
  ],
  hooks: [
    on(residentUnlinked, (tx, { userId, resident }) =>
      forgetBuilding(tx, userId, resident.propertyId)
    ),
    on(listingArchived, dropBuilding),
    on(accountErased, eraseNoticesOf)
  ]
}
