import { and, between, eq, isNull, ne, sql } from 'drizzle-orm'

import { dueTime, isReport, REPEAT_DAYS, REPEAT_FAULTS, roomKey } from '@/contract/tickets/rules'
import { after, DAY } from '@/contract/time'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { ticketCounters, tickets, type NewTicketRow, type TicketRow } from '../../db/schema/tickets'
import { scheduleEmergencyTexts } from './emergency-texts'
import { sendBriefing, tellTeamOfNew, type NotFixed } from './notices'
import { watchDueTime } from './overdue'
import { loaded, type LoadedTicket } from './queries'
import type { Author } from './steps'
import { announceTicket, writeEvent } from './timeline'

export type Fault = Omit<NewTicketRow, 'number' | 'status' | 'createdAt' | 'dueAt' | 'urgency'> &
  Pick<TicketRow, 'urgency'> & { dueAt?: Date }

const spotOf = ({ title, room }: Pick<Fault, 'title' | 'room'>): string =>
  `${title ? 'common area' : 'room'} ${roomKey(room ?? null)}`

/** Cancelled tickets, planned work and a group's duplicates are not faults of their own. */
export async function isRepeat(tx: Context, fault: NewTicketRow): Promise<boolean> {
  if (fault.parentId || fault.scheduleId) return false
  const earlier = await tx.db
    .select({ title: tickets.title, room: tickets.room })
    .from(tickets)
    .where(
      and(
        eq(tickets.propertyId, fault.propertyId),
        eq(tickets.category, fault.category),
        between(tickets.createdAt, after(fault.createdAt, -REPEAT_DAYS * DAY), fault.createdAt),
        ne(tickets.number, fault.number),
        ne(tickets.status, 'cancelled'),
        isNull(tickets.parentId),
        isNull(tickets.scheduleId)
      )
    )
  const spot = spotOf(fault)
  return earlier.filter((each) => spotOf(each) === spot).length + 1 >= REPEAT_FAULTS
}

/** This also locks the owner's tickets. */
async function takeNumber(tx: Context, ownerId: string): Promise<number> {
  const counters = await tx.db
    .insert(ticketCounters)
    .values({ ownerId, lastNumber: 1 })
    .onConflictDoUpdate({
      target: ticketCounters.ownerId,
      set: { lastNumber: sql`${ticketCounters.lastNumber} + 1` }
    })
    .returning()
  return onlyRow(counters).lastNumber
}

/** What a follow-up adds to, and carries from, the ticket before it. */
export interface FollowUp extends NotFixed {
  carriedPhotoIds: string[]
}

/** Stores the ticket and its first event, and tells nobody. */
export async function storeTicket(
  tx: Context,
  reporter: Author,
  fault: Fault,
  photoIds: string[] = [],
  followUp?: FollowUp
): Promise<LoadedTicket> {
  const number = await takeNumber(tx, fault.ownerId)
  const now = tx.clock.now()
  const values: NewTicketRow = {
    ...fault,
    number,
    status: 'submitted',
    coverPhotoId: photoIds[0] ?? followUp?.carriedPhotoIds[0],
    createdAt: now,
    dueAt: fault.dueAt ?? dueTime(now, fault.urgency)
  }
  values.isRepeat = await isRepeat(tx, values)
  const { ticket } = onlyRow(await tx.db.insert(tickets).values(values).returning(loaded))
  const details = fault.isLogged && !followUp ? { logged: true } : {}
  const opening = { kind: 'status', note: followUp?.complaint, photoIds, details } as const
  await writeEvent(tx, reporter, null, ticket, opening, followUp?.carriedPhotoIds)
  await watchDueTime(tx, ticket)
  return ticket
}

/** For a newly reported fault. An emergency is unacknowledged, unless `fault` says otherwise. */
export async function openTicket(
  tx: Context,
  reporter: Author,
  fault: Fault,
  photoIds: string[] = [],
  followUp?: FollowUp
): Promise<LoadedTicket> {
  const now = tx.clock.now()
  const { category, urgency, dueAt = dueTime(now, urgency) } = fault
  const values = {
    unacknowledgedSince: urgency === 'emergency' ? now : null,
    ...(!isReport(fault) && {
      chosenCategory: category,
      chosenUrgency: urgency,
      chosenDueAt: dueAt
    }),
    ...fault,
    dueAt
  }
  const ticket = await storeTicket(tx, reporter, values, photoIds, followUp)
  await tellTeamOfNew(tx, ticket, reporter, followUp)
  await sendBriefing(tx, [ticket.tenantId], 'ticket.logged', ticket, reporter)
  if (reporter) await scheduleEmergencyTexts(tx, ticket, reporter)
  announceTicket(tx, ticket)
  return ticket
}
