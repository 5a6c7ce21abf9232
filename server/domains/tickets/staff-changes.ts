import { and, eq, isNull } from 'drizzle-orm'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { bookings } from '../../db/schema/bookings'
import { tickets } from '../../db/schema/tickets'
import { isActiveBooking } from '../bookings'
import { readPerson } from '../people'
import { lockOwnerTickets } from './access'
import { forgetEmergencyTexts } from './emergency-texts'
import { loadTickets } from './queries'
import { assignStep } from './steps'
import { applyStep } from './timeline'

interface Employment {
  ownerId: string
  userId: string
}

/** For a staff member who is leaving. Their account is locked, so nothing new reaches them. */
export async function passTicketsToOwner(
  tx: Context,
  { ownerId, userId }: Employment
): Promise<void> {
  await lockOwnerTickets(tx, ownerId)
  const owner = await readPerson(tx, ownerId)
  const isHeld = and(eq(tickets.assigneeId, userId), eq(tickets.ownerId, ownerId))
  const held = await loadTickets(
    tx,
    and(isHeld, isNull(tickets.closedAt), isNull(tickets.parentId))
  )
  for (const ticket of held) {
    await applyStep(tx, null, ticket, assignStep(ticket, owner, tx.clock.now()))
  }
  await forgetEmergencyTexts(tx, userId)
}

export async function applyChangeOfManagers(tx: Context, { ownerId }: Employment): Promise<void> {
  // A step under way may still notify them, so it must end before their notifications are cleared.
  await lockOwnerTickets(tx, ownerId)
  // Residents' phones keep the numbers to call in an emergency.
  const residents = await tx.db
    .select({ id: bookings.tenantId })
    .from(bookings)
    .where(and(eq(bookings.ownerId, ownerId), isActiveBooking(tx.clock.now())))
  announce(
    tx,
    residents.map(({ id }) => id),
    { topic: 'ticket' }
  )
}
