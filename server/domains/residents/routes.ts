import { endStay, inviteResident } from '@/contract/residents'

import { route, type Domain } from '../../http/route'
import { end, invite } from './service'

export const residents: Domain = {
  routes: [
    route(inviteResident, (ctx, { user, body }) => invite(ctx, user.id, body)),
    route(endStay, (ctx, { user, params, body }) =>
      end(ctx, { ...body, bookingId: params.id, ownerId: user.id })
    )
  ]
}
