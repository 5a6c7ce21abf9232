import {
  acceptInvitation,
  declineInvitation,
  inviteStaff,
  listMyInvitations,
  listSentInvitations,
  withdrawInvitation
} from '@/contract/invitations'
import {
  listStaff,
  removeStaffMember,
  setAssignmentRule,
  updateStaffMember
} from '@/contract/staff'

import { on } from '../../hooks'
import { OK, route, type Domain } from '../../http/route'
import { accept, pageOfReceived } from '../invitations/invitee-service'
import { pageOfInvitations } from '../invitations/queries'
import { decline, dropExpiredInvitations, withdraw } from '../invitations/service'
import { accountErased } from '../people'
import { eraseStaff } from './erase'
import { pageOfStaff } from './queries'
import { dismiss, invite, setRule, setTrades } from './service'

const teamRoutes = [
  route(listStaff, (ctx, { actor, query }) => pageOfStaff(ctx, actor.id, query)),
  route(inviteStaff, (ctx, { actor, body }) => invite(ctx, actor.id, body)),
  route(updateStaffMember, (ctx, { actor, params, body }) =>
    setTrades(ctx, actor.id, params.userId, body.trades)
  ),
  route(removeStaffMember, async (ctx, { actor, params }) => {
    await dismiss(ctx, actor.id, params.userId)
    return OK
  }),
  route(setAssignmentRule, async (ctx, { actor, params: { category }, body: { assigneeId } }) => {
    await setRule(ctx, actor.id, category, assigneeId)
    return { category, assigneeId }
  })
]

const invitationRoutes = [
  route(listSentInvitations, (ctx, { actor, query }) =>
    pageOfInvitations(ctx, { ownerId: actor.id }, query)
  ),
  route(withdrawInvitation, async (ctx, { actor, params }) => {
    await withdraw(ctx, actor.id, params.id)
    return OK
  }),
  route(listMyInvitations, (ctx, { actor, query }) => pageOfReceived(ctx, actor, query)),
  route(acceptInvitation, (ctx, { actor, params }) => accept(ctx, actor, params.id)),
  route(declineInvitation, async (ctx, { actor, params }) => {
    await decline(ctx, actor, params.id)
    return OK
  })
]

export const staff: Domain = {
  routes: [...teamRoutes, ...invitationRoutes],
  jobs: [dropExpiredInvitations],
  hooks: [on(accountErased, eraseStaff)]
}
