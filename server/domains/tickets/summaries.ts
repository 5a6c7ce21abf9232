import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { z } from 'zod'

import type { Role } from '@/contract/endpoint'
import { ticketSummary, type TicketSummary } from '@/contract/tickets/records'

import type { Context } from '../../context'
import { columnsNamed, dateOrNull } from '../../db/json'
import { tickets } from '../../db/schema/tickets'
import { signedUrls } from '../media'

export type Summary = z.output<typeof ticketSummary>
export type StoredSummary = Omit<TicketSummary, 'cover'> & { cover: string | null }

/** The group that the report with this id is in. */
export const groupOf = (reportId: SQLWrapper): SQL<TicketSummary['followUpOfGroup']> => sql`(
  select json_build_object('id', id, 'number', number, 'title', title) from tickets parent
  where id = (select parent_id from tickets report where id = ${reportId}))`

/** Subqueries rather than joins, so that the plan always walks the index and stops at the limit. */
export const summaryFields = {
  ...columnsNamed(tickets, Object.keys(ticketSummary.shape)),
  cover: tickets.coverPhotoId,
  followUpOfGroup: sql`case when tickets.follow_up_of_id is not null
    then ${groupOf(sql`tickets.follow_up_of_id`)} end`,
  propertyTitle: sql`(select title from properties where id = tickets.property_id)`,
  assigneeName: sql`(select name from users where id = tickets.assignee_id)`
}

export const presentSummary = (ctx: Context, role: Role, stored: StoredSummary): Summary =>
  Object.assign(stored, {
    isRepeat: stored.isRepeat && role !== 'tenant',
    cover: stored.cover ? signedUrls(ctx, stored.cover) : null,
    createdAt: new Date(stored.createdAt),
    dueAt: new Date(stored.dueAt),
    repairAt: dateOrNull(stored.repairAt),
    completedAt: dateOrNull(stored.completedAt)
  })
