import { and, eq } from 'drizzle-orm'

import * as api from '@/contract/joining'

import type { Context } from '../../context'
import { joinRequests } from '../../db/schema/joining'
import { on } from '../../hooks'
import { OK, route, transactionRoute, type Domain } from '../../http/route'
import { stayBooked } from '../bookings'
import { publicUrls } from '../media'
import { accountErased, becameStaff } from '../people'
import { listingArchived } from '../properties'
import { residentJoined } from '../residents'
import { ask, join, standingOf, withdraw } from './asker-service'
import { buildingOf, endBuildingLink, makeBuildingLink, readJoinLink } from './building-link'
import { madeBy, pageOfRequests, waitsFor } from './queries'
import { closeBuilding, dropExpiredRequests, dropRequests } from './removal'
import { approve, decline } from './team-service'

const dropOwnRequests = (tx: Context, { id }: { id: string }): Promise<unknown> =>
  dropRequests(tx, madeBy(id))

export const joining: Domain = {
  routes: [
    route(api.getJoinLink, (ctx, { actor, params }) => readJoinLink(ctx, actor, params.id)),
    transactionRoute(api.makeJoinLink, async (tx, { actor, params }) => ({
      url: await makeBuildingLink(tx, actor, params.id)
    })),
    transactionRoute(api.endJoinLink, async (tx, { actor, params }) => {
      await endBuildingLink(tx, actor, params.id)
      return OK
    }),

    route(api.getBuilding, async (ctx, { params }) => {
      const { coverPhotoId, ...building } = await buildingOf(ctx, params.token)
      return { ...building, cover: coverPhotoId ? publicUrls(ctx, coverPhotoId) : null }
    }),
    route(api.getStanding, async (ctx, { actor, params }) =>
      standingOf(ctx, actor, await buildingOf(ctx, params.token))
    ),
    transactionRoute(api.joinBuilding, (tx, { actor, params }) => join(tx, actor, params.token)),
    transactionRoute(api.askToJoin, (tx, { actor, params, body }) =>
      ask(tx, actor, params.token, body)
    ),
    route(api.listOwnJoinRequests, (ctx, { actor, query }) =>
      pageOfRequests(ctx, madeBy(actor.id), query)
    ),
    transactionRoute(api.withdrawJoinRequest, async (tx, { actor, params }) => {
      await withdraw(tx, actor, params.id)
      return OK
    }),

    route(api.listJoinRequests, (ctx, { actor, query }) => {
      const there = query.propertyId ? eq(joinRequests.propertyId, query.propertyId) : undefined
      return pageOfRequests(ctx, and(waitsFor(ctx, actor), there), query)
    }),
    transactionRoute(api.approveJoinRequest, async (tx, { actor, params, body }) => ({
      residentId: await approve(tx, actor, params.id, body)
    })),
    transactionRoute(api.declineJoinRequest, async (tx, { actor, params }) => {
      await decline(tx, actor, params.id)
      return OK
    })
  ],
  jobs: [dropExpiredRequests],
  hooks: [
    on(residentJoined, (tx, { resident, userId }) =>
      dropRequests(tx, madeBy(userId, resident.propertyId))
    ),
    on(stayBooked, async (tx, { booking: { tenantId, propertyId } }) => {
      if (tenantId) await dropRequests(tx, madeBy(tenantId, propertyId))
    }),
    on(listingArchived, closeBuilding),
    on(accountErased, dropOwnRequests),
    on(becameStaff, dropOwnRequests)
  ]
}
