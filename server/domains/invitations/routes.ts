import {
  acceptInvitation,
  declineInvitation,
  listMyInvitations,
  listSentInvitations,
  withdrawInvitation
} from '@/contract/invitations'

import { on } from '../../hooks'
import { OK, route, transactionRoute, type Domain } from '../../http/route'
import { accountErased } from '../people'
import { accept, pageOfReceived } from './invitee-service'
import { pageOfInvitations } from './queries'
import { decline, dropExpiredInvitations, eraseInvitations, withdraw } from './service'

export const invitations: Domain = {
  routes: [
    route(listSentInvitations, (ctx, { actor, query }) =>
      pageOfInvitations(ctx, { ownerId: actor.id }, query)
    ),
    transactionRoute(withdrawInvitation, async (ctx, { actor, params }) => {
      await withdraw(ctx, actor.id, params.id)
      return OK
    }),
    route(listMyInvitations, (ctx, { actor, query }) => pageOfReceived(ctx, actor, query)),
    transactionRoute(acceptInvitation, (ctx, { actor, params }) => accept(ctx, actor, params.id)),
    transactionRoute(declineInvitation, async (ctx, { actor, params }) => {
      await decline(ctx, actor, params.id)
      return OK
    })
  ],
  jobs: [dropExpiredInvitations],
  hooks: [on(accountErased, eraseInvitations)]
}
