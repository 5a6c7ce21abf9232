import { endStay, inviteResident } from '@/contract/residents'

import { on } from '../../hooks'
import { route, transactionRoute, type Domain } from '../../http/route'
import { invitationAccepted } from '../invitations'
import { end, invite, moveIn } from './service'

export const residents: Domain = {
  routes: [
    route(inviteResident, (ctx, { actor, body }) => invite(ctx, actor.id, body)),
    transactionRoute(endStay, (ctx, { actor, params, body }) =>
      end(ctx, { ...body, bookingId: params.id, ownerId: actor.id })
    )
  ],
  hooks: [on(invitationAccepted, (tx, { person, invitation }) => moveIn(tx, person, invitation))]
}
