import { and, eq, gt, isNull, ne, sql, sum } from 'drizzle-orm'
import type { z } from 'zod'

import type { Page, PageQuery } from '@/contract/paging'
import type { residentShare } from '@/contract/tickets/records'
import type { unsettledShare } from '@/contract/tickets/shares'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { cursorNumber, readCursor, toPage } from '../../db/paging'
import { residentShares } from '../../db/schema/payables'
import { tickets } from '../../db/schema/tickets'
import { residentName } from './contacts'
import { propertyTitle } from './queries'

export type Share = z.output<typeof residentShare>

const { amount, reason, chargedAt, settledAt, sequence, ticketId } = residentShares
const shareFields = { amount, reason, chargedAt, settledAt }

/** Of the outer query's ticket. */
export const hasShare = sql<boolean>`(tickets.status = 'completed'
  and exists (select from resident_shares where ticket_id = tickets.id))`

export const shareOn = async (ctx: Context, id: string): Promise<Share | undefined> =>
  (await ctx.db.select(shareFields).from(residentShares).where(eq(ticketId, id)))[0]

/** How much of a job's cost is on its residents. */
export async function sharedOf(ctx: Context, jobId: string, exceptId?: string): Promise<number> {
  const rows = await ctx.db
    .select({ total: sum(amount).mapWith(Number) })
    .from(residentShares)
    .where(and(eq(residentShares.jobId, jobId), exceptId ? ne(ticketId, exceptId) : undefined))
  return onlyRow(rows).total ?? 0
}

export async function pageOfUnsettledShares(
  ctx: Context,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<z.output<typeof unsettledShare>>> {
  const last = readCursor(cursorNumber, cursor) ?? 0
  const { id, number, category } = tickets
  const rows = await ctx.db
    .select({
      ...{ id, number, category, propertyTitle, sequence, ...shareFields },
      tenantName: residentName
    })
    .from(residentShares)
    .innerJoin(tickets, eq(id, ticketId))
    .where(and(eq(residentShares.ownerId, ownerId), isNull(settledAt), gt(sequence, last)))
    .orderBy(sequence)
    .limit(limit + 1)
  return toPage(rows, limit, (row) => row.sequence)
}
