import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import type { z } from 'zod'

import { ticketSummary, type TicketSummary } from '@/contract/tickets/records'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { tickets, type TicketRow } from '../../db/schema/tickets'
import { columnsIn, rowReader } from '../../db/tuned'
import { signedUrls } from '../media'
import { sideOf } from './access'
import { nameOf, residentName } from './contacts'
import { propertyTitle } from './queries'

export type Summary = z.output<typeof ticketSummary>

/** The group that the report with this id is in. */
export const groupOf = (reportId: SQLWrapper): SQL<TicketSummary['followUpOfGroup']> => sql`(
  select json_build_object('id', id, 'number', number, 'title', title) from tickets parent
  where id = (select parent_id from tickets report where id = ${reportId}))`

/** Subqueries rather than joins, so that the plan always walks the index and stops at the limit. */
export const summaryFields = {
  ...columnsIn(tickets, ticketSummary.shape),
  coverPhotoId: tickets.coverPhotoId,
  followUpOfGroup: sql<Summary['followUpOfGroup']>`case when tickets.follow_up_of_id is not null
    then ${groupOf(sql`tickets.follow_up_of_id`)} end`,
  propertyTitle,
  tenantName: residentName,
  assigneeName: nameOf('tickets.assignee_id'),
  acknowledgedByName: nameOf('tickets.acknowledged_by_id')
}

export const withDates = rowReader(summaryFields)

type StoredSummary = Omit<Summary, 'side' | 'cover' | 'jobState'> &
  Pick<TicketRow, 'coverPhotoId' | 'jobState'>

export function presentSummary<Stored extends StoredSummary>(
  ctx: Context,
  actor: Actor,
  stored: Stored
): Omit<Stored, 'jobState'> & Summary {
  const side = sideOf(actor, stored)
  const { isRepeat, coverPhotoId, jobState } = stored
  return Object.assign(stored as Omit<Stored, 'jobState'> & Omit<StoredSummary, 'jobState'>, {
    side,
    jobState: (side !== 'tenant' && jobState) || undefined,
    isRepeat: isRepeat && side !== 'tenant',
    cover: coverPhotoId ? signedUrls(ctx, coverPhotoId) : null
  })
}

/** For a short list other than the inbox. `where` must hold the access filter. */
export async function readSummaries(
  ctx: Context,
  actor: Actor,
  where: SQL | undefined,
  order: PgColumn[],
  limit: number
): Promise<Summary[]> {
  const rows = await ctx.db
    .select(summaryFields)
    .from(tickets)
    .where(where)
    .orderBy(...order)
    .limit(limit)
  return rows.map((row) => presentSummary(ctx, actor, row))
}
