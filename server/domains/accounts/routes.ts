import {
  completeOnboarding,
  getMe,
  removeMyEmail,
  requestContactCode,
  updateMe,
  verifyContactCode
} from '@/contract/accounts'

import { route, transactionRoute, type Domain } from '../../http/route'
import { askerOf, redeemCode, sendCode } from '../auth'
import { readPerson } from '../people'
import { noteUnprovenPhone, removeEmail, setContact } from './contacts'
import { onboard, updateAccount } from './service'

export const accounts: Domain = {
  routes: [
    route(getMe, (ctx, { actor }) => readPerson(ctx, actor.id)),
    route(updateMe, (ctx, { actor, body }) => updateAccount(ctx, actor.id, body)),
    route(completeOnboarding, (ctx, { actor, body }) => onboard(ctx, actor, body)),

    route(requestContactCode, async (ctx, call) => {
      const { actor, body } = call
      const use = { identifier: body.identifier, forUserId: actor.id }
      const sent = await sendCode(ctx, use, askerOf(call))
      await noteUnprovenPhone(ctx, actor, body.identifier)
      return sent
    }),

    route(verifyContactCode, async (ctx, call) => {
      const { actor, body } = call
      const use = { identifier: body.identifier, forUserId: actor.id }
      await redeemCode(ctx, use, body.code, askerOf(call))
      return setContact(ctx, actor, body.identifier)
    }),

    transactionRoute(removeMyEmail, (ctx, { actor }) => removeEmail(ctx, actor))
  ]
}
