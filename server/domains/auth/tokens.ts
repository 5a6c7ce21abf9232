import { jwtVerify, SignJWT } from 'jose'

import { MINUTE, SECOND } from '@/contract/time'

import type { Context } from '../../context'
import { equalInConstantTime, sign } from '../../signing'

export const ACCESS_TOKEN_LIFE = 15 * MINUTE

export interface AccessClaims {
  sessionId: string
  expiresAt: number
}

export interface RefreshClaims {
  sessionId: string
  generation: number
}

const keyOf = (ctx: Context): Buffer => Buffer.from(sign(ctx.config.signingSecret, 'access-token'))

/** It names no role: that is read on each request, so that a change takes effect at once. */
export function makeAccessToken(ctx: Context, userId: string, sessionId: string): Promise<string> {
  const now = ctx.clock.now()
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFE))
    .sign(keyOf(ctx))
}

export function readAccessToken(ctx: Context, token: string): Promise<AccessClaims | undefined> {
  const options = { algorithms: ['HS256'], currentDate: ctx.clock.now() }
  return jwtVerify<{ sid: string; exp: number }>(token, keyOf(ctx), options).then(
    ({ payload }) => ({ sessionId: payload.sid, expiresAt: payload.exp * SECOND }),
    () => undefined
  )
}

/** Derived rather than stored, so that a repeated refresh can be given the same token again. */
export const makeRefreshToken = (ctx: Context, { sessionId, generation }: RefreshClaims): string =>
  `${sessionId}.${generation}.${sign(ctx.config.signingSecret, 'refresh-token', sessionId, generation)}`

export function readRefreshToken(ctx: Context, token: string): RefreshClaims | undefined {
  const [sessionId = '', generation] = token.split('.')
  const claims = { sessionId, generation: Number(generation) }
  return equalInConstantTime(token, makeRefreshToken(ctx, claims)) ? claims : undefined
}
