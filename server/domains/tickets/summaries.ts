import { getTableColumns, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { Role } from '@/contract/endpoint'
import { ticketSummary, type TicketSummary } from '@/contract/tickets/records'

import type { Context } from '../../context'
import { tickets } from '../../db/schema/tickets'
import { signedUrls } from '../media/urls'

export type Summary = z.output<typeof ticketSummary>
export type StoredSummary = Omit<TicketSummary, 'cover'> & { cover: string | null }

const storedFields = Object.entries(getTableColumns(tickets))
  .filter(([name]) => name in ticketSummary.shape)
  .map(([name, column]) => sql`${column} as ${sql.identifier(name)}`)

/**
 * One JSON value, which is far cheaper to decode than a column for each field. Subqueries rather
 * than joins, so that the plan always walks the index and stops at the limit.
 */
export const summaryColumn = sql<StoredSummary>`(
  select row_to_json(summary) from (
    select ${sql.join(storedFields, sql`, `)}, tickets.cover_photo_id as cover,
      (select title from properties where id = tickets.property_id) as "propertyTitle",
      (select name from users where id = tickets.assignee_id) as "assigneeName") summary)`

const dateOrNull = (instant: string | null): Date | null => (instant ? new Date(instant) : null)

export const presentSummary = (ctx: Context, role: Role, stored: StoredSummary): Summary =>
  Object.assign(stored, {
    isRepeat: stored.isRepeat && role !== 'tenant',
    cover: stored.cover ? signedUrls(ctx, stored.cover) : null,
    createdAt: new Date(stored.createdAt),
    dueAt: new Date(stored.dueAt),
    repairAt: dateOrNull(stored.repairAt),
    completedAt: dateOrNull(stored.completedAt)
  })
