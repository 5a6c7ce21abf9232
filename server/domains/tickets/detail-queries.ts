import { and, eq, or, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { TicketContact, ticket as ticketRecord } from '@/contract/tickets/records'
import { isOpen, onTheWaySince } from '@/contract/tickets/rules'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import { properties } from '../../db/schema/properties'
import { tickets } from '../../db/schema/tickets'
import { dateOrNull, jsonListOf, jsonOf, preparedByShape, type Placeholders } from '../../db/tuned'
import { found } from '../../errors'
import {
  contactOf,
  managersOf,
  residentContact,
  residentName,
  toEmergencyContacts
} from './contacts'
import { reachOf, readerValues, within, type ListValues, type Reach } from './filters'
import { historyOf } from './history-pages'
import { latestEvents, readEvents } from './history-queries'
import { forLinkHolder } from './link-view'
import { isTurnedDown } from './queries'
import { quotesOf, withoutOthersQuotes } from './quote-queries'
import { hasShare, shareOn } from './share-queries'
import { presentSummary, summaryFields, withDates } from './summaries'

export type TicketDetail = z.output<typeof ticketRecord>

const { address, area, city, postalCode, lat, lng } = properties
const { entryPermission, entryFrom, entryTo, waitingUntil, acknowledgedById, textedAt } = tickets

const detailFields = {
  ...summaryFields,
  ...{ entryPermission, entryFrom, entryTo, waitingUntil, acknowledgedById, textedAt },
  isTurnedDown,
  isRepairAgreed: tickets.isRepairAgreed,
  offeredTimes: tickets.offeredTimes,
  place: jsonOf({
    address: sql<string>`concat_ws(', ', ${address}, ${area}, ${city} || ' ' || ${postalCode})`,
    lat,
    lng
  }),
  hasShare,
  parentTitle: sql<string | null>`(select title from tickets parent where id = tickets.parent_id)`,
  // A report goes by its group's timeline.
  isHandedOver: sql<boolean>`tickets.status = 'in_progress' and (
    select kind = 'reassigned' or details -> 'startedByAnother' is not null from ticket_events
    where ticket_id = coalesce(tickets.parent_id, tickets.id) and not private
      and (kind in ('status', 'reassigned') or actor_id = tickets.assignee_id)
    order by sequence desc limit 1) is true`
}

const people = jsonOf({
  owner: contactOf<TicketContact>('tickets.owner_id'),
  managers: managersOf('tickets'),
  tenant: residentContact,
  assignee: contactOf<TicketContact | null>('tickets.assignee_id')
})

const { id, number, tenantId, room, description, rating, waitingOn, followUpId } = tickets

/** For the team and the assignee. It is never even read for a tenant. */
const privateFields = ({ id: parentId, now }: Placeholders<ListValues & { id: string }>) => ({
  partsCost: tickets.partsCost,
  labourCost: tickets.labourCost,
  paidDirectly: tickets.paidDirectly,
  earned: tickets.earned,
  scheduleId: tickets.scheduleId,
  quoteCount: tickets.quoteCount,
  waitingQuoteId: tickets.waitingQuoteId,
  approvedAmount: tickets.approvedAmount,
  job: sql<{ sharesResidentNumber: boolean; hasJobLink: boolean } | null>`
    case when tickets.job_state is not null then json_build_object(
      'sharesResidentNumber', tickets.shares_resident_number,
      'hasJobLink', exists (select from links where kind = 'job' and subject_id = tickets.id
        and (read_only_until is null or read_only_until > ${now}))) end`,
  reports: jsonListOf(
    {
      ...{ id, number, tenantId, room, description, rating, waitingOn, followUpId },
      tenantName: sql<string>`${residentName}`
    },
    sql`from ${tickets} where ${tickets.parentId} = ${parentId} order by ${number}`
  )
})

// Tuned as the inbox is, because every write answers with it.
const readDetail = preparedByShape(
  (db: Db, given: Placeholders<ListValues & { id: string }>, reach: Reach | 'link') => {
    const isTenant = reach === 'reported'
    const isAssigned = isTenant ? undefined : within('assigned', given)
    const isVisible = or(reach === 'link' ? undefined : within(reach, given), isAssigned)
    return db
      .select({
        ticket: jsonOf(detailFields),
        events: latestEvents(isTenant || reach === 'link'),
        people,
        forTeam: isTenant ? sql<null>`null` : jsonOf(privateFields(given))
      })
      .from(tickets)
      .innerJoin(properties, eq(properties.id, tickets.propertyId))
      .where(and(eq(id, given.id), sql`${isVisible} is true`))
  }
)

export async function readTicket(ctx: Context, actor: Actor, id: string): Promise<TicketDetail> {
  const values = { ...readerValues(ctx, actor), id }
  const reach = actor.link ? 'link' : reachOf(actor)
  const { ticket, events, people, forTeam } = found(await readDetail(ctx, reach, values))
  const isWorkerComing = isOpen(ticket.status) && !ticket.isTurnedDown
  const summary = presentSummary(ctx, actor, withDates(ticket))
  const { side, status, urgency } = summary
  const { entryFrom: from, entryTo: to } = ticket
  // Staff need the tenant's number only while there is work to do.
  if (side === 'assignee' && !isOpen(status) && people.tenant) people.tenant.phone = null
  const needsNumbers = side === 'tenant' && urgency === 'emergency' && isOpen(status)
  const readsAs = actor.link ? 'tenant' : side
  const history = await historyOf(ctx, readsAs, ticket, readEvents(readsAs, events))
  const detail = {
    ...ticket,
    ...summary,
    ...history,
    ...(side === 'assignee' && withoutOthersQuotes(actor, history)),
    jobState: summary.jobState,
    ...(forTeam && { ...forTeam, ...forTeam.job, people }),
    quotes: forTeam ? await quotesOf(ctx, actor, { ...ticket, ...forTeam }) : undefined,
    worker: (side === 'tenant' && isWorkerComing && people.assignee) || undefined,
    offeredTimes: ticket.offeredTimes ?? [],
    onMyWayAt: isWorkerComing ? onTheWaySince(history.events, ctx.clock.now()) : undefined,
    residentShare: ticket.hasShare && side !== 'assignee' ? await shareOn(ctx, id) : undefined,
    scheduleId: (side === 'team' && forTeam?.scheduleId) || undefined,
    entryHours: from && to ? { from, to } : null,
    textedAt: dateOrNull(ticket.textedAt),
    emergencyContacts: needsNumbers ? toEmergencyContacts(people) : []
  }
  return actor.link ? forLinkHolder(ctx, actor, detail) : detail
}
