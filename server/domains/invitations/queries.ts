import { and, count, desc, eq, gt, isNull, lt, ne, type SQL } from 'drizzle-orm'

import type { InvitationKind } from '@/contract/invitations'
import type { Page, PageQuery } from '@/contract/paging'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { cursorNumber, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { properties } from '../../db/schema/properties'
import { invitations, type InvitationRow } from '../../db/schema/staff'
import { found } from '../../errors'

export interface Stay {
  propertyId: string
  propertyTitle: string
  room: string | null
  startDate: string
  endDate: string
}

export interface Invitation extends InvitationRow {
  ownerName: string
  ownerPhone: string | null
  stay: Stay | null
}

export const sentBy = (ownerId: string, kind?: InvitationKind): SQL | undefined =>
  and(eq(invitations.ownerId, ownerId), kind && eq(invitations.kind, kind))

/** Someone with no proven phone matches no invitation. */
export const addressedTo = (phone: string | null): SQL => eq(invitations.phone, phone ?? '')

const isWaiting = (ctx: Context): SQL => gt(invitations.expiresAt, ctx.clock.now())

async function waiting(
  ctx: Context,
  filter: SQL | undefined,
  limit: number
): Promise<Invitation[]> {
  const rows = await ctx.db
    .select({
      row: invitations,
      ownerName: users.name,
      ownerPhone: users.phone,
      propertyTitle: properties.title
    })
    .from(invitations)
    .innerJoin(users, eq(users.id, invitations.ownerId))
    .leftJoin(properties, eq(properties.id, invitations.propertyId))
    .where(and(filter, isWaiting(ctx), isNull(properties.archivedAt)))
    .orderBy(desc(invitations.sequence))
    .limit(limit)

  return rows.map(({ row, propertyTitle, ...owner }) => {
    const { propertyId, room, startDate, endDate } = row
    const hasStay = propertyId && propertyTitle && startDate && endDate
    const stay = hasStay ? { propertyId, propertyTitle, room, startDate, endDate } : null
    return { ...row, ...owner, stay }
  })
}

export const readInvitation = async (
  ctx: Context,
  id: string,
  access: SQL | undefined
): Promise<Invitation> => found(await waiting(ctx, and(eq(invitations.id, id), access), 1))

export async function pageOfInvitations(
  ctx: Context,
  access: SQL | undefined,
  { cursor, limit }: PageQuery
): Promise<Page<Invitation>> {
  const before = readCursor(cursorNumber, cursor) ?? Number.MAX_SAFE_INTEGER
  const rows = await waiting(ctx, and(access, lt(invitations.sequence, before)), limit + 1)
  return toPage(rows, limit, (row) => row.sequence)
}

/** Deletes it, so that of two answers that race only one gets it. */
export async function takeInvitation(
  ctx: Context,
  id: string,
  access: SQL | undefined
): Promise<Invitation> {
  const invitation = await readInvitation(ctx, id, access)
  found(await ctx.db.delete(invitations).where(eq(invitations.id, id)).returning())
  return invitation
}

export async function countWaitingForOthers(
  ctx: Context,
  { ownerId, kind, phone }: Pick<InvitationRow, 'ownerId' | 'kind' | 'phone'>
): Promise<number> {
  const others = and(sentBy(ownerId, kind), isWaiting(ctx), ne(invitations.phone, phone))
  return onlyRow(await ctx.db.select({ total: count() }).from(invitations).where(others)).total
}

export async function holderOf(ctx: Context, phone: string): Promise<string | undefined> {
  const [holder] = await ctx.db.select({ id: users.id }).from(users).where(eq(users.phone, phone))
  return holder?.id
}
