import DataLoader from 'dataloader'
import { eq } from 'drizzle-orm'

import type { Caller, Context } from '../../context'
import { keyIsAmong } from '../../db/database'
import { sessions, users } from '../../db/schema/accounts'
import { unauthorized } from '../../errors'
import { accessTokenReader } from './tokens'

export interface SignIn {
  caller: Caller
  expiresAt: number
}

export function createAuthenticator(ctx: Context): (token: unknown) => Promise<SignIn> {
  const readAccessToken = accessTokenReader(ctx)

  const { id, role, name, phone, ownerId } = users
  const callersOf = ctx.db
    .select({ id, role, name, phone, ownerId, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(keyIsAmong(sessions.id, 'sessionIds'))
    .prepare('callers_of_sessions')

  // Requests that arrive together share one query. Nothing is cached, so no access outlives its end.
  const callers = new DataLoader<string, Caller | undefined>(
    async (sessionIds) => {
      const rows = await callersOf.execute({ sessionIds: [...new Set(sessionIds)] })
      const bySession = new Map(rows.map((row) => [row.sessionId, row]))
      return sessionIds.map((sessionId) => bySession.get(sessionId))
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) }
  )

  return async (token) => {
    const claims = readAccessToken(token)
    const caller = claims && (await callers.load(claims.sessionId))
    if (!claims || !caller) throw unauthorized()
    return { caller, expiresAt: claims.expiresAt }
  }
}
