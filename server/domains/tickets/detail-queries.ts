import { and, eq, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { ticket as ticketRecord } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'

import type { Context } from '../../context'
import { jsonOf } from '../../db/json'
import { properties } from '../../db/schema/properties'
import { tickets } from '../../db/schema/tickets'
import { found } from '../../errors'
import { builtForEachRole, viewerValues, type Viewer } from './access'
import { historyOf } from './history-pages'
import { timelineColumn } from './history-queries'
import { presentSummary, summaryFields, type StoredSummary } from './summaries'

export type TicketDetail = z.output<typeof ticketRecord>

const contactColumn = (column: string) => sql`(
  select json_build_object('id', id, 'name', name, 'phone', phone)
  from users where id = tickets.${sql.raw(column)})`

/** For the owner and the assignee. It is never even read for a tenant. */
const teamColumn = sql<
  Required<Pick<TicketDetail, 'partsCost' | 'labourCost' | 'people' | 'reports'>>
>`
  json_build_object(
    'partsCost', tickets.parts_cost,
    'labourCost', tickets.labour_cost,
    'people', json_build_object(
      'owner', ${contactColumn('owner_id')},
      'tenant', ${contactColumn('tenant_id')},
      'assignee', ${contactColumn('assignee_id')}),
    'reports', (
      select coalesce(json_agg(report order by number), '[]') from (
        select id, number, room, description, rating,
          waiting_on as "waitingOn", follow_up_id as "followUpId",
          (select name from users where id = child.tenant_id) as "tenantName"
        from tickets child where parent_id = tickets.id) report))`

/** A report goes by its group's timeline. */
const isHandedOverColumn = sql<boolean>`tickets.status = 'in_progress' and (
  select kind = 'reassigned' or details -> 'startedByAnother' is not null from ticket_events
  where ticket_id = coalesce(tickets.parent_id, tickets.id) and not private
    and (kind in ('status', 'reassigned') or actor_id = tickets.assignee_id)
  order by sequence desc limit 1) is true`

const detail = builtForEachRole((db, isVisible, role) => {
  const { address, area, city, postalCode, lat, lng } = properties
  const { ownerId, entryPermission, entryFrom, entryTo, waitingUntil } = tickets
  return db
    .select({
      summary: jsonOf<StoredSummary>(summaryFields),
      ...{ ownerId, entryPermission, entryFrom, entryTo, waitingUntil },
      place: {
        address: sql<string>`concat_ws(', ', ${address}, ${area}, ${city} || ' ' || ${postalCode})`,
        lat,
        lng
      },
      parentTitle: sql<
        string | null
      >`(select title from tickets parent where id = tickets.parent_id)`,
      isHandedOver: isHandedOverColumn,
      events: timelineColumn(role !== 'tenant'),
      team: role === 'tenant' ? sql<null>`null` : teamColumn
    })
    .from(tickets)
    .innerJoin(properties, eq(properties.id, tickets.propertyId))
    .where(and(eq(tickets.id, sql.placeholder('id')), isVisible))
    .prepare(`ticket_for_${role}`)
})

export async function readTicket(ctx: Context, viewer: Viewer, id: string): Promise<TicketDetail> {
  const {
    summary,
    events,
    team,
    entryFrom: from,
    entryTo: to,
    ...row
  } = found(await detail(ctx.db, viewer).execute({ id, ...viewerValues(viewer) }))
  // Staff need the tenant's number only while there is work to do.
  if (viewer.role === 'staff' && !isOpen(summary.status) && team?.people.tenant) {
    team.people.tenant.phone = null
  }
  const isGroup = summary.reportCount > 0 || summary.hasLostReports
  return {
    ...row,
    ...presentSummary(ctx, viewer.role, summary),
    ...(await historyOf(ctx, viewer, id, events, {
      reports: !!team && isGroup,
      earlierAttempts: !!team && !!summary.followUpOfId
    })),
    ...team,
    entryHours: from && to ? { from, to } : null
  }
}
