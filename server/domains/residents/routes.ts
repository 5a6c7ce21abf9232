import {
  disownStay,
  editResident,
  endStay,
  getResident,
  inviteResident,
  listResidents
} from '@/contract/residents'

import { on } from '../../hooks'
import { OK, route, transactionRoute, type Domain } from '../../http/route'
import { invitationAccepted, stayDeclined, stayWithdrawn } from '../invitations'
import { accountErased } from '../people'
import { inviteOne } from './adding'
import { closeStay, editOne, endOne } from './editing'
import { eraseResidents } from './erase'
import { disown, moveIn, recordDenial } from './linking'
import { pageOfResidents } from './list-queries'
import { findResident, readResident } from './queries'

export const residents: Domain = {
  routes: [
    route(listResidents, (ctx, { actor, query }) => pageOfResidents(ctx, actor, query)),
    route(getResident, (ctx, { actor, params }) => readResident(ctx, actor, params.id)),
    transactionRoute(inviteResident, (ctx, { actor, body }) => inviteOne(ctx, actor, body)),
    transactionRoute(editResident, (ctx, { actor, params, body }) =>
      editOne(ctx, actor, params.id, body)
    ),
    transactionRoute(endStay, (ctx, { actor, params, body }) =>
      endOne(ctx, actor, params.id, body.lastDay)
    ),
    transactionRoute(disownStay, async (ctx, { actor, params }) => {
      await disown(ctx, actor.id, params.id)
      return OK
    })
  ],
  hooks: [
    on(invitationAccepted, async (tx, { person, invitation }) => {
      if (invitation.stay) await moveIn(tx, person, invitation.id)
    }),
    on(stayDeclined, async (tx, { residentId, userId }) =>
      recordDenial(tx, await findResident(tx, residentId), userId)
    ),
    on(stayWithdrawn, (tx, { residentId }) => closeStay(tx, residentId)),
    on(accountErased, eraseResidents)
  ]
}
