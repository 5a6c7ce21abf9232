import {
  completeOnboarding,
  getMe,
  removeMyEmail,
  requestContactCode,
  updateMe,
  verifyContactCode
} from '@/contract/accounts'

import { route, type Domain } from '../../http/route'
import { askerOf } from '../auth/allowances'
import { redeemCode, sendCode } from '../auth/codes'
import { noteUnprovenPhone, removeEmail, setContact } from './contacts'
import { onboard, readAccount, updateAccount } from './service'

export const accounts: Domain = {
  routes: [
    route(getMe, (ctx, { user }) => readAccount(ctx, user.id)),
    route(updateMe, (ctx, { user, body }) => updateAccount(ctx, user.id, body)),
    route(completeOnboarding, (ctx, { user, body }) => onboard(ctx, user, body)),

    route(requestContactCode, async (ctx, call) => {
      const { user, body } = call
      const use = { identifier: body.identifier, forUserId: user.id }
      const sent = await sendCode(ctx, use, askerOf(call))
      await noteUnprovenPhone(ctx, user, body.identifier)
      return sent
    }),

    route(verifyContactCode, async (ctx, call) => {
      const { user, body } = call
      const use = { identifier: body.identifier, forUserId: user.id }
      await redeemCode(ctx, use, body.code, askerOf(call))
      return setContact(ctx, user, body.identifier)
    }),

    route(removeMyEmail, (ctx, { user }) => removeEmail(ctx, user))
  ]
}
