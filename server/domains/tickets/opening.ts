import { and, between, eq, isNull, ne, sql } from 'drizzle-orm'

import { dueTime, REPEAT_DAYS, REPEAT_FAULTS, roomKey } from '@/contract/tickets/rules'
import { after, DAY } from '@/contract/time'

import type { Context } from '../../context'
import { builtOnce, onlyRow } from '../../db/database'
import { insertRow } from '../../db/rows'
import { ticketBooks, tickets, type NewTicketRow, type TicketRow } from '../../db/schema/tickets'
import { tellOwnerOfNew } from './notices'
import { watchDueTime } from './overdue'
import type { Person } from './steps'
import { writeEvent } from './timeline'

export type Fault = Omit<NewTicketRow, 'number' | 'status' | 'createdAt' | 'dueAt' | 'urgency'> &
  Pick<TicketRow, 'urgency'> & { dueAt?: Date }

const spotOf = ({ title, room }: Pick<Fault, 'title' | 'room'>): string =>
  `${title ? 'common area' : 'room'} ${roomKey(room ?? null)}`

const { placeholder } = sql

/** Cancelled tickets and a group's duplicates are not faults of their own. */
const faultsBefore = builtOnce((db) =>
  db
    .select({ title: tickets.title, room: tickets.room })
    .from(tickets)
    .where(
      and(
        eq(tickets.propertyId, placeholder('propertyId')),
        eq(tickets.category, placeholder('category')),
        between(tickets.createdAt, sql`${placeholder('since')}`, sql`${placeholder('createdAt')}`),
        ne(tickets.number, placeholder('number')),
        ne(tickets.status, 'cancelled'),
        isNull(tickets.parentId)
      )
    )
    .prepare('faults_before')
)

/** Taking a number also locks the owner's book. */
const nextNumber = builtOnce((db) =>
  db
    .insert(ticketBooks)
    .values({ ownerId: placeholder('ownerId'), lastNumber: 1 })
    .onConflictDoUpdate({
      target: ticketBooks.ownerId,
      set: { lastNumber: sql`${ticketBooks.lastNumber} + 1` }
    })
    .returning()
    .prepare('next_ticket_number')
)

export async function isRepeat(tx: Context, fault: NewTicketRow): Promise<boolean> {
  if (fault.parentId) return false
  const since = after(fault.createdAt, -REPEAT_DAYS * DAY)
  const earlier = await faultsBefore(tx.db).execute({ ...fault, since })
  const spot = spotOf(fault)
  return earlier.filter((each) => spotOf(each) === spot).length + 1 >= REPEAT_FAULTS
}

/** What a follow-up adds to, and carries from, the ticket before it. */
export interface Sequel {
  note?: string | null
  carriedPhotoIds?: string[]
  /** What the owner is told, in place of the description. */
  notice?: string
}

export async function openTicket(
  tx: Context,
  reporter: Person,
  fault: Fault,
  photoIds: string[] = [],
  { note, carriedPhotoIds = [], notice }: Sequel = {}
): Promise<TicketRow> {
  const { lastNumber } = onlyRow(await nextNumber(tx.db).execute(fault))
  const now = tx.clock.now()
  const { category, urgency, dueAt = dueTime(now, urgency) } = fault
  // An owner's ticket that brings a due time has it, and the rest, from the reports that it groups.
  const chosen = !fault.tenantId &&
    !fault.dueAt && { chosenCategory: category, chosenUrgency: urgency, chosenDueAt: dueAt }
  const values: NewTicketRow = {
    ...fault,
    ...chosen,
    number: lastNumber,
    status: 'submitted',
    coverPhotoId: photoIds[0] ?? carriedPhotoIds[0],
    createdAt: now,
    dueAt
  }
  const ticket = await insertRow(tx.db, tickets, {
    ...values,
    isRepeat: await isRepeat(tx, values)
  })
  await writeEvent(tx, reporter, null, ticket, { kind: 'status', note, photoIds }, carriedPhotoIds)
  await watchDueTime(tx, ticket)
  if (ticket.tenantId) await tellOwnerOfNew(tx, ticket, notice)
  return ticket
}
