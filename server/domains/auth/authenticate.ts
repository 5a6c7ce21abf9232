import DataLoader from 'dataloader'
import { eq } from 'drizzle-orm'

import { actorOf, type SignedIn } from '../../actor'
import type { Context } from '../../context'
import { sessions, users } from '../../db/schema/accounts'
import { isAmong, prepared, type Placeholders } from '../../db/tuned'
import { unauthorized } from '../../errors'
import { holderOfLink } from './link-holders'
import { accessTokenReader } from './tokens'

export interface SignIn {
  actor: SignedIn
  expiresAt: number
}

const peopleOfSessions = prepared((db, { sessionIds }: Placeholders<{ sessionIds: string[] }>) => {
  const { id, role, name, phone, ownerId, manages } = users
  return db
    .select({ id, role, name, phone, ownerId, manages, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(isAmong(sessions.id, sessionIds))
})

async function actorOfLink(ctx: Context, tokenHash: string): Promise<SignedIn | undefined> {
  const holder = await holderOfLink(ctx, tokenHash)
  return holder && { ...actorOf(holder.user), link: holder.link, sessionId: tokenHash }
}

export function createAuthenticator(ctx: Context): (token: unknown) => Promise<SignIn> {
  const readAccessToken = accessTokenReader(ctx)

  // Requests that arrive together share one query. Nothing is cached, so no access outlives its end.
  const actors = new DataLoader<string, SignedIn | undefined>(
    async (sessionIds) => {
      const rows = await peopleOfSessions(ctx, { sessionIds: [...new Set(sessionIds)] })
      const bySession = new Map(rows.map((row) => [row.sessionId, row]))
      return sessionIds.map((sessionId) => {
        const person = bySession.get(sessionId)
        return person && { ...actorOf(person), sessionId }
      })
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) }
  )

  return async (token) => {
    const claims = readAccessToken(token)
    if (!claims) throw unauthorized()
    const { sessionId, isLink, expiresAt } = claims
    const actor = await (isLink ? actorOfLink(ctx, sessionId) : actors.load(sessionId))
    if (!actor) throw unauthorized()
    return { actor, expiresAt }
  }
}
