import { and, eq, gte, isNull, ne, sql } from 'drizzle-orm'

import { dueTime, REPEAT_DAYS, REPEAT_FAULTS, roomKey } from '@/contract/tickets/rules'
import { after, DAY } from '@/contract/time'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { ticketBooks, tickets, type NewTicketRow, type TicketRow } from '../../db/schema/tickets'
import { lockBook } from './access'
import { tellOwnerOfNew } from './notices'
import { watchDueTime } from './overdue'
import type { Person } from './steps'
import { writeEvent } from './timeline'

export type Fault = Omit<NewTicketRow, 'number' | 'status' | 'createdAt' | 'dueAt' | 'urgency'> &
  Pick<TicketRow, 'urgency'> & { dueAt?: Date }

const spotOf = ({ title, room }: Pick<Fault, 'title' | 'room'>): string =>
  `${title ? 'common area' : 'room'} ${roomKey(room ?? null)}`

/** Cancelled tickets and a group's duplicates are not faults of their own. */
async function isRepeat(tx: Context, fault: Fault): Promise<boolean> {
  if (fault.parentId) return false
  const earlier = await tx.db
    .select({ title: tickets.title, room: tickets.room })
    .from(tickets)
    .where(
      and(
        eq(tickets.propertyId, fault.propertyId),
        eq(tickets.category, fault.category),
        gte(tickets.createdAt, after(tx.clock.now(), -REPEAT_DAYS * DAY)),
        ne(tickets.status, 'cancelled'),
        isNull(tickets.parentId)
      )
    )
  const spot = spotOf(fault)
  return earlier.filter((each) => spotOf(each) === spot).length + 1 >= REPEAT_FAULTS
}

export async function openTicket(
  tx: Context,
  reporter: Person,
  fault: Fault,
  photoIds: string[] = []
): Promise<TicketRow> {
  await lockBook(tx, fault.ownerId)
  const { lastNumber } = onlyRow(
    await tx.db
      .update(ticketBooks)
      .set({ lastNumber: sql`${ticketBooks.lastNumber} + 1` })
      .where(eq(ticketBooks.ownerId, fault.ownerId))
      .returning()
  )
  const now = tx.clock.now()
  const values: NewTicketRow = {
    dueAt: dueTime(now, fault.urgency),
    ...fault,
    number: lastNumber,
    status: 'submitted',
    isRepeat: await isRepeat(tx, fault),
    coverPhotoId: photoIds[0],
    createdAt: now
  }
  const ticket = onlyRow(await tx.db.insert(tickets).values(values).returning())
  await writeEvent(tx, reporter, null, ticket, { kind: 'status', photoIds })
  if (ticket.dueAt > now) await watchDueTime(tx, ticket)
  if (ticket.tenantId) await tellOwnerOfNew(tx, ticket)
  return ticket
}
