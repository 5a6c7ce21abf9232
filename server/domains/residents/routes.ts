import { endStay, inviteResident } from '@/contract/residents'

import { route, type Domain } from '../../http/route'
import { end, invite } from './service'

export const residents: Domain = {
  routes: [
    route(inviteResident, (ctx, { actor, body }) => invite(ctx, actor.id, body)),
    route(endStay, (ctx, { actor, params, body }) =>
      end(ctx, { ...body, bookingId: params.id, ownerId: actor.id })
    )
  ]
}
