import { createSigner, createVerifier } from 'fast-jwt'

import { MINUTE, SECOND } from '@/contract/time'

import type { Context } from '../../context'
import { equalInConstantTime, sign } from '../../signing'

const ACCESS_TOKEN_LIFE = 15 * MINUTE

interface AccessClaims {
  sessionId: string
  expiresAt: number
}

interface RefreshClaims {
  sessionId: string
  generation: number
}

const keyFrom = (secret: string): string => sign(secret, 'access-token')

/** It names no role: that is read on each request, so that a change takes effect at once. */
export function makeAccessToken(
  secret: string,
  session: { id: string; userId: string },
  now: Date
): string {
  const iat = Math.floor(now.getTime() / SECOND)
  const claims = {
    sub: session.userId,
    sid: session.id,
    iat,
    exp: iat + ACCESS_TOKEN_LIFE / SECOND
  }
  return createSigner({ key: keyFrom(secret), algorithm: 'HS256' })(claims)
}

/** Gives the claims of a token that is genuine and, by our clock, still alive. */
export function accessTokenReader(ctx: Context): (token: unknown) => AccessClaims | undefined {
  const key = keyFrom(ctx.config.signingSecret)
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true })
  return (token) => {
    try {
      const { sid, exp } = verify(token as string)
      const expiresAt = exp * SECOND
      return expiresAt > ctx.clock.now().getTime() ? { sessionId: sid, expiresAt } : undefined
    } catch {
      return undefined
    }
  }
}

/** Derived rather than stored, so that a repeated refresh can be given the same token again. */
export const makeRefreshToken = (ctx: Context, { sessionId, generation }: RefreshClaims): string =>
  `${sessionId}.${generation}.${sign(ctx.config.signingSecret, 'refresh-token', sessionId, generation)}`

export function readRefreshToken(ctx: Context, token: string): RefreshClaims | undefined {
  const [sessionId = '', generation] = token.split('.')
  const claims = { sessionId, generation: Number(generation) }
  return equalInConstantTime(token, makeRefreshToken(ctx, claims)) ? claims : undefined
}

/** Proof that a device has been signed in to this account. It names no one and grants no access. */
export const makeDeviceKey = (ctx: Context, userId: string, deviceId: string): string =>
  `${deviceId}.${sign(ctx.config.signingSecret, 'device-key', userId, deviceId)}`

/** The device's id, if the key was made for this account. */
export function readDeviceKey(ctx: Context, userId: string, key: string): string | undefined {
  const [deviceId = ''] = key.split('.')
  return equalInConstantTime(key, makeDeviceKey(ctx, userId, deviceId)) ? deviceId : undefined
}
