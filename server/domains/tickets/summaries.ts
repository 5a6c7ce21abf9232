import { getTableColumns, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { Role } from '@/contract/endpoint'
import { ticketSummary } from '@/contract/tickets/records'

import type { Context } from '../../context'
import { tickets, type TicketRow } from '../../db/schema/tickets'
import { signedUrls } from '../media/urls'

export type Summary = z.output<typeof ticketSummary>
type StoredField = keyof Summary & keyof TicketRow

const columns = getTableColumns(tickets)

/** Subqueries rather than joins, so that the plan always walks the index and stops at the limit. */
export const summaryColumns = {
  ...(Object.fromEntries(
    Object.entries(columns).filter(([name]) => name in ticketSummary.shape)
  ) as Pick<typeof columns, StoredField>),
  coverPhotoId: tickets.coverPhotoId,
  propertyTitle: sql<string>`(select title from properties where id = tickets.property_id)`,
  assigneeName: sql<string | null>`(select name from users where id = tickets.assignee_id)`
}

export type SummaryRow = Omit<Summary, 'cover'> & Pick<TicketRow, 'coverPhotoId'>

export const presentSummary = (ctx: Context, role: Role, row: SummaryRow): Summary => ({
  ...row,
  isRepeat: row.isRepeat && role !== 'tenant',
  cover: row.coverPhotoId ? signedUrls(ctx, row.coverPhotoId) : null
})
