import { refreshTokens, requestCode, signOut, verifyCode } from '@/contract/accounts'

import { OK, route, type Domain } from '../../http/route'
import { accountFor } from '../accounts/service'
import { dropExpiredCodes, redeemCode, sendCode } from './codes'
import { dropIdleSessions, endSession, openSession, refreshSession } from './sessions'

export const auth: Domain = {
  routes: [
    route(requestCode, (ctx, { body, request }) => sendCode(ctx, body, request.ip)),

    route(verifyCode, async (ctx, { body: { identifier, code } }) => {
      await redeemCode(ctx, { identifier }, code)
      const user = await accountFor(ctx, identifier)
      return { ...(await openSession(ctx, user.id)), user }
    }),

    route(refreshTokens, (ctx, { body }) => refreshSession(ctx, body.refreshToken)),

    route(signOut, async (ctx, { body }) => {
      await endSession(ctx, body.refreshToken)
      return OK
    })
  ],
  jobs: [dropExpiredCodes, dropIdleSessions]
}
