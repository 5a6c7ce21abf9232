import { createHash, randomBytes } from 'node:crypto'

import { and, eq, inArray, lte, type SQL, type SQLWrapper } from 'drizzle-orm'

import { isLinkToken, linkKinds, type LinkKind } from '@/contract/links'
import { DAY } from '@/contract/time'

import type { Context } from '../../context'
import { links } from '../../db/schema/links'
import { found, notFound } from '../../errors'
import { recurringJob } from '../../jobs/job'
import { sign } from '../../signing'

const TOKEN_BYTES = 16

export const hashOf = (token: string): string =>
  createHash('sha256').update(token).digest('base64url')

function tokenOf(ctx: Context, kind: LinkKind, seed: string): string {
  const signature = Buffer.from(sign(ctx.config.signingSecret, 'link', seed), 'base64url')
  return linkKinds[kind].letter + signature.subarray(0, TOKEN_BYTES).toString('base64url')
}

const urlOf = (ctx: Context, token: string): string => `${ctx.origin}/l?t=${token}`

const leadingTo = (kind: LinkKind, subjectId: string): SQL | undefined =>
  and(eq(links.kind, kind), eq(links.subjectId, subjectId))

/** A link that was made under an earlier signing secret still opens, but cannot be given again. */
export async function findLink(
  ctx: Context,
  kind: LinkKind,
  subjectId: string,
  madeFor?: string
): Promise<string | null> {
  for (const { seed, tokenHash } of await ctx.db
    .select()
    .from(links)
    .where(and(leadingTo(kind, subjectId), madeFor ? eq(links.madeFor, madeFor) : undefined))) {
    const token = tokenOf(ctx, kind, seed)
    if (hashOf(token) === tokenHash) return urlOf(ctx, token)
  }
  return null
}

/**
 * Gives the record's link, making it if there is none. The caller holds the record's lock, and ends
 * the link when the record passes to another guest.
 */
export async function makeLink(
  tx: Context,
  kind: LinkKind,
  subjectId: string,
  { personId, madeFor }: { personId?: string; madeFor?: string } = {}
): Promise<string> {
  const existing = await findLink(tx, kind, subjectId, madeFor)
  if (existing) return existing
  const seed = randomBytes(TOKEN_BYTES).toString('base64url')
  const token = tokenOf(tx, kind, seed)
  await tx.db.insert(links).values({
    tokenHash: hashOf(token),
    kind,
    subjectId,
    personId,
    madeFor,
    seed,
    createdAt: tx.clock.now()
  })
  return urlOf(tx, token)
}

export async function endLinks(tx: Context, kind: LinkKind, subjectId: string): Promise<void> {
  await tx.db.delete(links).where(leadingTo(kind, subjectId))
}

/** `subjectIds` is a query. */
export async function endLinksToAny(
  tx: Context,
  kind: LinkKind,
  subjectIds: SQLWrapper
): Promise<void> {
  await tx.db.delete(links).where(and(eq(links.kind, kind), inArray(links.subjectId, subjectIds)))
}

/** Without `subjectId`, to whatever they lead. */
export async function endLinksMadeFor(
  tx: Context,
  whom: string[],
  subjectId?: string
): Promise<void> {
  const there = subjectId ? eq(links.subjectId, subjectId) : undefined
  await tx.db.delete(links).where(and(inArray(links.madeFor, whom), there))
}

/** Ends every link that acts as this guest, and gives the ids of their records. */
export async function endLinksOf(tx: Context, personId: string): Promise<string[]> {
  const ended = await tx.db.delete(links).where(eq(links.personId, personId)).returning()
  return ended.map(({ subjectId }) => subjectId)
}

export async function makeLinksReadOnly(
  tx: Context,
  kind: LinkKind,
  subjectId: string,
  until: Date
): Promise<void> {
  await tx.db.update(links).set({ readOnlyUntil: until }).where(leadingTo(kind, subjectId))
}

/** For a record that another takes the place of. */
export async function moveLinks(
  tx: Context,
  kind: LinkKind,
  fromId: string,
  toId: string
): Promise<void> {
  await tx.db.update(links).set({ subjectId: toId }).where(leadingTo(kind, fromId))
}

export const dropEndedLinks = recurringJob('links.drop-ended', DAY, async (ctx) => {
  await ctx.db.delete(links).where(lte(links.readOnlyUntil, ctx.clock.now()))
})

/** The link that a token belongs to, or "Not found". */
export async function linkOfToken(
  ctx: Context,
  kind: LinkKind,
  token: string
): Promise<{ subjectId: string; madeFor: string | null }> {
  if (!isLinkToken(token)) throw notFound()
  const isIt = and(eq(links.tokenHash, hashOf(token)), eq(links.kind, kind))
  return found(await ctx.db.select().from(links).where(isIt))
}

export const subjectOfToken = async (
  ctx: Context,
  kind: LinkKind,
  token: string
): Promise<string> => (await linkOfToken(ctx, kind, token)).subjectId
