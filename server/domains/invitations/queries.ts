import { and, desc, eq, getTableColumns, gt, lt, ne, sql, type SQL } from 'drizzle-orm'

import { lastDayOf } from '@/contract/bookings/stays'
import type { InvitationKind } from '@/contract/invitations'
import type { Page, PageQuery } from '@/contract/paging'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { cursorNumber, readCursor, toPage } from '../../db/paging'
import { invitations, type InvitationRow } from '../../db/schema/staff'
import { found } from '../../errors'

interface Stay {
  propertyId: string
  propertyTitle: string
  room: string | null
  startDate: string
  endDate: string | null
}

interface DescribedRow extends InvitationRow {
  ownerName: string
  ownerPhone: string | null
  propertyTitle: string | null
  /** The account that has proven this phone. No answer to the owner may depend on it. */
  holderId: string | null
}

export interface Invitation extends DescribedRow {
  stay: Stay | null
}

export type Draft = Omit<typeof invitations.$inferInsert, 'createdAt' | 'expiresAt'>

/** The owner who sent it, or whoever has proven the phone that it waits for. */
export type Party = { ownerId: string } | { phone: string | null }

export const described = {
  ...getTableColumns(invitations),
  ownerName: sql<string>`(select name from users where id = invitations.owner_id)`,
  ownerPhone: sql<string | null>`(select phone from users where id = invitations.owner_id)`,
  propertyTitle: sql<string | null>`(
    select title from properties where id = invitations.property_id)`,
  holderId: sql<string | null>`(select id from users where phone = invitations.phone)`
}

export function withStay(row: DescribedRow): Invitation {
  const { propertyId, propertyTitle, room, startDate, endDate } = row
  const hasStay = propertyId && propertyTitle && startDate && endDate
  return {
    ...row,
    stay: hasStay
      ? { propertyId, propertyTitle, room, startDate, endDate: lastDayOf(endDate) }
      : null
  }
}

const isWaiting = (ctx: Context): SQL | undefined =>
  and(
    gt(invitations.expiresAt, ctx.clock.now()),
    sql`(select archived_at from properties where id = invitations.property_id) is null`
  )

/** The access filter: one side reaches its waiting invitations, and no others. */
const waitingFor = (ctx: Context, party: Party): SQL | undefined =>
  and(
    'ownerId' in party
      ? eq(invitations.ownerId, party.ownerId)
      : eq(invitations.phone, party.phone ?? ''),
    isWaiting(ctx)
  )

export async function pageOfInvitations(
  ctx: Context,
  party: Party,
  { cursor, limit, kind, propertyId }: PageQuery & { kind?: InvitationKind; propertyId?: string }
): Promise<Page<Invitation>> {
  const before = readCursor(cursorNumber, cursor) ?? Number.MAX_SAFE_INTEGER
  const isWanted = and(
    kind && eq(invitations.kind, kind),
    propertyId ? eq(invitations.propertyId, propertyId) : undefined
  )
  const rows = await ctx.db
    .select(described)
    .from(invitations)
    .where(and(waitingFor(ctx, party), isWanted, lt(invitations.sequence, before)))
    .orderBy(desc(invitations.sequence))
    .limit(limit + 1)
  return toPage(rows.map(withStay), limit, (row) => row.sequence)
}

export async function readInvitation(ctx: Context, party: Party, id: string): Promise<Invitation> {
  const thisOne = and(waitingFor(ctx, party), eq(invitations.id, id))
  return withStay(found(await ctx.db.select(described).from(invitations).where(thisOne)))
}

/** Deletes it, so that of two answers that race only one gets it. */
export async function takeInvitation(ctx: Context, party: Party, id: string): Promise<Invitation> {
  const thisOne = and(waitingFor(ctx, party), eq(invitations.id, id))
  return withStay(found(await ctx.db.delete(invitations).where(thisOne).returning(described)))
}

export const deleteInvitations = (
  ctx: Context,
  matching: SQL | undefined
): Promise<Pick<Invitation, 'ownerId' | 'holderId'>[]> =>
  ctx.db
    .delete(invitations)
    .where(matching)
    .returning({ ownerId: described.ownerId, holderId: described.holderId })

const sameOwnerAndKind = ({ ownerId, kind }: Draft): SQL | undefined =>
  and(eq(invitations.ownerId, ownerId), eq(invitations.kind, kind))

const replacedBy = (draft: Draft): SQL | undefined =>
  and(sameOwnerAndKind(draft), eq(invitations.phone, draft.phone))

/** The waiting invitation that `storeInvitation` would replace. */
export async function earlierInvitation(
  ctx: Context,
  draft: Draft
): Promise<Invitation | undefined> {
  const [row] = await ctx.db
    .select(described)
    .from(invitations)
    .where(and(replacedBy(draft), isWaiting(ctx)))
  return row && withStay(row)
}

/** A second invitation of one kind to one number replaces the first, under a new id. */
export async function storeInvitation(
  tx: Context,
  draft: Draft,
  expiresAt: Date
): Promise<Invitation> {
  await tx.db.delete(invitations).where(replacedBy(draft))
  const values = { ...draft, createdAt: tx.clock.now(), expiresAt }
  return withStay(onlyRow(await tx.db.insert(invitations).values(values).returning(described)))
}

export const countWaitingForOthers = async (ctx: Context, draft: Draft): Promise<number> =>
  ctx.db.$count(
    invitations,
    and(sameOwnerAndKind(draft), isWaiting(ctx), ne(invitations.phone, draft.phone))
  )
