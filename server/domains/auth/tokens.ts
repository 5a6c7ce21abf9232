import { createSigner, createVerifier } from 'fast-jwt'
import { LRUCache } from 'lru-cache'

import { MINUTE, SECOND } from '@/contract/time'

import type { Context } from '../../context'
import { equalInConstantTime, sign } from '../../signing'

const ACCESS_TOKEN_LIFE = 15 * MINUTE

interface AccessClaims {
  /** For a link, its token's hash. */
  sessionId: string
  isLink: boolean
  expiresAt: number
}

interface RefreshClaims {
  sessionId: string
  generation: number
}

const keyFrom = (secret: string): string => sign(secret, 'access-token')

function signAccessToken(secret: string, claims: object, now: Date): string {
  const iat = Math.floor(now.getTime() / SECOND)
  const exp = iat + ACCESS_TOKEN_LIFE / SECOND
  return createSigner({ key: keyFrom(secret), algorithm: 'HS256' })({ ...claims, iat, exp })
}

/** It names no role: that is read on each request, so that a change takes effect at once. */
export const makeAccessToken = (
  secret: string,
  session: { id: string; userId: string },
  now: Date
): string => signAccessToken(secret, { sub: session.userId, sid: session.id }, now)

export const makeLinkAccessToken = (ctx: Context, tokenHash: string): string =>
  signAccessToken(ctx.config.signingSecret, { sid: tokenHash, link: true }, ctx.clock.now())

/** Gives the claims of a token that is genuine and, by our clock, still alive. */
export function accessTokenReader(ctx: Context): (token: unknown) => AccessClaims | undefined {
  const key = keyFrom(ctx.config.signingSecret)
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true })
  // An app sends one token many times. The library's own cache would keep refused ones too.
  const genuine = new LRUCache<string, AccessClaims>({
    max: 10_000,
    memoMethod(token) {
      const { sid, link, exp } = verify(token)
      return { sessionId: sid, isLink: !!link, expiresAt: exp * SECOND }
    }
  })
  return (token) => {
    try {
      const claims = genuine.memo(token as string)
      return claims.expiresAt > ctx.clock.now().getTime() ? claims : undefined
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
