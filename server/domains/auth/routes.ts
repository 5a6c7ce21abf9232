import {
  refreshTokens,
  requestCode,
  signOut,
  signOutOtherDevices,
  verifyCode
} from '@/contract/accounts'

import { OK, route, type Domain } from '../../http/route'
import { accountFor } from '../people'
import { askerOf } from './allowances'
import { dropExpiredCodes, redeemCode, sendCode } from './codes'
import {
  dropIdleSessions,
  endOtherSessions,
  endSession,
  openSession,
  refreshSession
} from './sessions'

export const auth: Domain = {
  routes: [
    route(requestCode, (ctx, call) =>
      sendCode(ctx, { identifier: call.body.identifier }, askerOf(call))
    ),

    route(verifyCode, async (ctx, call) => {
      const { identifier, code } = call.body
      await redeemCode(ctx, { identifier }, code, askerOf(call))
      const user = await accountFor(ctx, identifier)
      return { ...(await openSession(ctx, user.id)), user }
    }),

    route(refreshTokens, (ctx, { body }) => refreshSession(ctx, body.refreshToken)),

    route(signOut, async (ctx, { body }) => {
      await endSession(ctx, body.refreshToken)
      return OK
    }),

    route(signOutOtherDevices, async (ctx, { actor }) => {
      await endOtherSessions(ctx, actor)
      return OK
    })
  ],
  jobs: [dropExpiredCodes, dropIdleSessions]
}
