import {
  completeOnboarding,
  getMe,
  requestContactCode,
  updateMe,
  verifyContactCode
} from '@/contract/accounts'

import { route, type Domain } from '../../http/route'
import { redeemCode, sendCode } from '../auth/codes'
import { onboard, readAccount, setContact, updateAccount } from './service'

export const accounts: Domain = {
  routes: [
    route(getMe, (ctx, { user }) => readAccount(ctx, user.id)),
    route(updateMe, (ctx, { user, body }) => updateAccount(ctx, user.id, body)),
    route(completeOnboarding, (ctx, { user, body }) => onboard(ctx, user, body)),

    route(requestContactCode, (ctx, { user, body: { identifier }, request }) =>
      sendCode(ctx, { identifier, forUserId: user.id }, request.ip)
    ),

    route(verifyContactCode, async (ctx, { user, body: { identifier, code } }) => {
      await redeemCode(ctx, { identifier, forUserId: user.id }, code)
      return setContact(ctx, user.id, identifier)
    })
  ]
}
