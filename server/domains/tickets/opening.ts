import { and, eq, gte, isNull, ne, sql } from 'drizzle-orm'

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
const faultsSince = builtOnce((db) =>
  db
    .select({ title: tickets.title, room: tickets.room })
    .from(tickets)
    .where(
      and(
        eq(tickets.propertyId, placeholder('propertyId')),
        eq(tickets.category, placeholder('category')),
        gte(tickets.createdAt, sql`${placeholder('since')}`),
        ne(tickets.status, 'cancelled'),
        isNull(tickets.parentId)
      )
    )
    .prepare('faults_since')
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

async function isRepeat(tx: Context, fault: Fault): Promise<boolean> {
  if (fault.parentId) return false
  const since = after(tx.clock.now(), -REPEAT_DAYS * DAY)
  const earlier = await faultsSince(tx.db).execute({ ...fault, since })
  const spot = spotOf(fault)
  return earlier.filter((each) => spotOf(each) === spot).length + 1 >= REPEAT_FAULTS
}

export async function openTicket(
  tx: Context,
  reporter: Person,
  fault: Fault,
  photoIds: string[] = []
): Promise<TicketRow> {
  const { lastNumber } = onlyRow(await nextNumber(tx.db).execute(fault))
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
  const ticket = await insertRow(tx.db, tickets, values)
  await writeEvent(tx, reporter, null, ticket, { kind: 'status', photoIds })
  if (ticket.dueAt > now) await watchDueTime(tx, ticket)
  if (ticket.tenantId) await tellOwnerOfNew(tx, ticket)
  return ticket
}
