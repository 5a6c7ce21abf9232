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

import { OK, route, type Domain } from '../../http/route'
import { accept, pageOfReceived } from '../invitations/invitee-service'
import { pageOfInvitations } from '../invitations/queries'
import { decline, dropExpiredInvitations, withdraw } from '../invitations/service'
import { pageOfStaff } from './queries'
import { dismiss, invite, setRule, setTrades } from './service'

const teamRoutes = [
  route(listStaff, (ctx, { user, query }) => pageOfStaff(ctx, user.id, query)),
  route(inviteStaff, (ctx, { user, body }) => invite(ctx, user.id, body)),
  route(updateStaffMember, (ctx, { user, params, body }) =>
    setTrades(ctx, user.id, params.userId, body.trades)
  ),
  route(removeStaffMember, async (ctx, { user, params }) => {
    await dismiss(ctx, user.id, params.userId)
    return OK
  }),
  route(setAssignmentRule, async (ctx, { user, params: { category }, body: { assigneeId } }) => {
    await setRule(ctx, user.id, category, assigneeId)
    return { category, assigneeId }
  })
]

const invitationRoutes = [
  route(listSentInvitations, (ctx, { user, query }) =>
    pageOfInvitations(ctx, { ownerId: user.id }, query)
  ),
  route(withdrawInvitation, async (ctx, { user, params }) => {
    await withdraw(ctx, user.id, params.id)
    return OK
  }),
  route(listMyInvitations, (ctx, { user, query }) => pageOfReceived(ctx, user, query)),
  route(acceptInvitation, (ctx, { user, params }) => accept(ctx, user, params.id)),
  route(declineInvitation, async (ctx, { user, params }) => {
    await decline(ctx, user, params.id)
    return OK
  })
]

export const staff: Domain = {
  routes: [...teamRoutes, ...invitationRoutes],
  jobs: [dropExpiredInvitations]
}
