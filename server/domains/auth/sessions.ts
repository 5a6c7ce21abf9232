import { and, eq, gt, lte, ne } from 'drizzle-orm'

import type { Tokens } from '@/contract/accounts'
import { after, DAY, HOUR } from '@/contract/time'

import type { SignedIn } from '../../actor'
import { afterCommit, type Context } from '../../context'
import { onlyRow } from '../../db/database'
import { sessions } from '../../db/schema/accounts'
import { unauthorized } from '../../errors'
import { sessionRoom, userRoom } from '../../gateways/realtime'
import { recurringJob } from '../../jobs/job'
import { makeAccessToken, makeDeviceKey, makeRefreshToken, readRefreshToken } from './tokens'

const IDLE_LIFE = 90 * DAY

function tokensFor(ctx: Context, session: typeof sessions.$inferSelect): Tokens {
  return {
    accessToken: makeAccessToken(ctx.config.signingSecret, session, ctx.clock.now()),
    refreshToken: makeRefreshToken(ctx, { sessionId: session.id, generation: session.generation }),
    deviceKey: makeDeviceKey(ctx, session.userId, session.id)
  }
}

export async function openSession(ctx: Context, userId: string): Promise<Tokens> {
  const values = { userId, rotatedAt: ctx.clock.now() }
  return tokensFor(ctx, onlyRow(await ctx.db.insert(sessions).values(values).returning()))
}

export async function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const claims = readRefreshToken(ctx, refreshToken)
  if (!claims) throw unauthorized()
  const now = ctx.clock.now()
  const at = (generation: number) =>
    and(
      eq(sessions.id, claims.sessionId),
      eq(sessions.generation, generation),
      gt(sessions.rotatedAt, after(now, -IDLE_LIFE))
    )

  const generation = claims.generation + 1
  const [rotated] = await ctx.db
    .update(sessions)
    .set({ generation, rotatedAt: now })
    .where(at(claims.generation))
    .returning()
  if (rotated) return tokensFor(ctx, rotated)

  // The reply to the last refresh may have been lost, and the phone offline for days since.
  const [repeated] = await ctx.db.select().from(sessions).where(at(generation))
  if (repeated) return tokensFor(ctx, repeated)

  // Any older token means that two parties hold this sign-in, and we cannot tell which is its owner.
  await endSession(ctx, refreshToken)
  throw unauthorized()
}

export async function endSession(ctx: Context, refreshToken: string): Promise<void> {
  const claims = readRefreshToken(ctx, refreshToken)
  if (!claims) throw unauthorized()
  await ctx.db.delete(sessions).where(eq(sessions.id, claims.sessionId))
  afterCommit(ctx, () => ctx.realtime.disconnect(sessionRoom(claims.sessionId)))
}

export async function endAllSessions(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.userId, userId))
  afterCommit(ctx, () => ctx.realtime.disconnect(userRoom(userId)))
}

export async function endOtherSessions(ctx: Context, { id, sessionId }: SignedIn): Promise<void> {
  const ended = await ctx.db
    .delete(sessions)
    .where(and(eq(sessions.userId, id), ne(sessions.id, sessionId)))
    .returning({ id: sessions.id })
  afterCommit(ctx, () => ended.forEach((each) => ctx.realtime.disconnect(sessionRoom(each.id))))
}

/** Its tokens go on working, for the other account. Its sockets close, to join that one's room. */
export async function moveSession(ctx: Context, sessionId: string, userId: string): Promise<void> {
  await ctx.db.update(sessions).set({ userId }).where(eq(sessions.id, sessionId))
  afterCommit(ctx, () => ctx.realtime.disconnect(sessionRoom(sessionId)))
}

export const dropIdleSessions = recurringJob('auth.drop-idle-sessions', HOUR, async (ctx) => {
  await ctx.db.delete(sessions).where(lte(sessions.rotatedAt, after(ctx.clock.now(), -IDLE_LIFE)))
})
