import { sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { Role } from '@/contract/endpoint'
import { ticketSummary, type TicketSummary } from '@/contract/tickets/records'

import type { Context } from '../../context'
import { columnsNamed, dateOrNull } from '../../db/json'
import { tickets } from '../../db/schema/tickets'
import { signedUrls } from '../media/urls'

export type Summary = z.output<typeof ticketSummary>
export type StoredSummary = Omit<TicketSummary, 'cover'> & { cover: string | null }

/** Subqueries rather than joins, so that the plan always walks the index and stops at the limit. */
export const summaryFields = {
  ...columnsNamed(tickets, Object.keys(ticketSummary.shape)),
  cover: tickets.coverPhotoId,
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
