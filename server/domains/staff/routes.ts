import { inviteStaff } from '@/contract/invitations'
import {
  listStaff,
  removeStaffMember,
  setAssignmentRule,
  updateStaffMember
} from '@/contract/staff'

import { announce } from '../../announce'
import { on } from '../../hooks'
import { OK, route, transactionRoute, type Domain } from '../../http/route'
import { invitationAccepted } from '../invitations'
import { accountErased } from '../people'
import { listingArchived, listingSaved } from '../properties'
import { eraseStaff } from './erase'
import { dropManagedListing } from './managers'
import { pageOfStaff } from './queries'
import { dismiss, invite, setRule, updateMember, welcome } from './service'
import { managersAt } from './team'
import { eraseTradespeople } from './tradespeople'
import { tradespeopleRoutes } from './tradespeople-routes'

export const staff: Domain = {
  routes: [
    ...tradespeopleRoutes,
    route(listStaff, (ctx, { actor, query }) => pageOfStaff(ctx, actor.id, query)),
    route(inviteStaff, (ctx, { actor, body }) => invite(ctx, actor.id, body)),
    transactionRoute(updateStaffMember, (ctx, { actor, params, body }) =>
      updateMember(ctx, actor.id, params.userId, body)
    ),
    transactionRoute(removeStaffMember, async (ctx, { actor, params }) => {
      await dismiss(ctx, actor.id, params.userId)
      return OK
    }),
    transactionRoute(
      setAssignmentRule,
      async (ctx, { actor, params: { category }, body: { assigneeId } }) => {
        await setRule(ctx, actor.id, category, assigneeId)
        return { category, assigneeId }
      }
    )
  ],
  hooks: [
    on(invitationAccepted, (tx, { person, invitation }) => welcome(tx, person, invitation)),
    on(accountErased, eraseStaff),
    on(accountErased, eraseTradespeople)
  ]
}

/** Listed after visits, so that a deleted listing's visits are cancelled and not first handed over. */
export const managedListings: Domain = {
  routes: [],
  hooks: [
    on(listingArchived, dropManagedListing),
    on(listingSaved, async (tx, { id, ownerId }) =>
      announce(tx, await managersAt(tx, ownerId, id), { topic: 'property', id })
    )
  ]
}
