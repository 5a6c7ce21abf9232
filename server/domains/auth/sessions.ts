import { and, eq, gt, lte } from 'drizzle-orm'

import type { Tokens } from '@/contract/accounts'
import { after, DAY, HOUR, MINUTE } from '@/contract/time'

import { afterCommit, type Context } from '../../context'
import { insertRow } from '../../db/rows'
import { sessions } from '../../db/schema/accounts'
import { unauthorized } from '../../errors'
import { sessionRoom, userRoom } from '../../gateways/realtime'
import { recurringJob } from '../../jobs/job'
import { makeAccessToken, makeRefreshToken, readRefreshToken } from './tokens'

const IDLE_LIFE = 90 * DAY
const REPEAT_WINDOW = MINUTE

function tokensFor(ctx: Context, session: typeof sessions.$inferSelect): Tokens {
  return {
    accessToken: makeAccessToken(ctx.config.signingSecret, session, ctx.clock.now()),
    refreshToken: makeRefreshToken(ctx, { sessionId: session.id, generation: session.generation })
  }
}

export async function openSession(ctx: Context, userId: string): Promise<Tokens> {
  const values = { userId, rotatedAt: ctx.clock.now() }
  return tokensFor(ctx, await insertRow(ctx.db, sessions, values))
}

export async function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const claims = readRefreshToken(ctx, refreshToken)
  if (!claims) throw unauthorized()
  const now = ctx.clock.now()
  const at = (generation: number, rotatedWithin: number) =>
    and(
      eq(sessions.id, claims.sessionId),
      eq(sessions.generation, generation),
      gt(sessions.rotatedAt, after(now, -rotatedWithin))
    )

  const generation = claims.generation + 1
  const [rotated] = await ctx.db
    .update(sessions)
    .set({ generation, rotatedAt: now })
    .where(at(claims.generation, IDLE_LIFE))
    .returning()
  if (rotated) return tokensFor(ctx, rotated)

  // The reply to the last refresh may have been lost on the way.
  const [repeated] = await ctx.db.select().from(sessions).where(at(generation, REPEAT_WINDOW))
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

export const dropIdleSessions = recurringJob('auth.drop-idle-sessions', HOUR, async (ctx) => {
  await ctx.db.delete(sessions).where(lte(sessions.rotatedAt, after(ctx.clock.now(), -IDLE_LIFE)))
})
