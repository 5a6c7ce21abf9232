import { and, desc, eq, gt, inArray, isNotNull } from 'drizzle-orm'

import { isOpen } from '@/contract/tickets/rules'

import { actorOf } from '../../actor'
import type { Context } from '../../context'
import { ticketEvents } from '../../db/schema/tickets'
import type { DueAlert } from '../alerts'
import { readPerson } from '../people'
import { sideOf, visibleTickets } from './access'
import { unacknowledgedAt } from './emergency-texts'
import type { LoadedTicket } from './queries'

/** The last person to assign or move the ticket. A rule is not one. */
async function lastMoverOf(tx: Context, ticketId: string): Promise<string | null> {
  const { actorId, fromStatus, kind, sequence } = ticketEvents
  const [move] = await tx.db
    .select({ actorId })
    .from(ticketEvents)
    .where(
      and(
        eq(ticketEvents.ticketId, ticketId),
        inArray(kind, ['status', 'reassigned']),
        isNotNull(fromStatus),
        isNotNull(actorId)
      )
    )
    .orderBy(desc(sequence))
    .limit(1)
  return move?.actorId ?? null
}

/** The tradesperson has still not accepted, and nobody else has been given the job since. */
async function needsAnother(
  tx: Context,
  ticket: LoadedTicket,
  { createdAt }: DueAlert
): Promise<boolean> {
  if (!ticket.jobState || ticket.jobState === 'accepted') return false
  const { ticketId, kind, at } = ticketEvents
  const isLater = and(eq(ticketId, ticket.id), eq(kind, 'reassigned'), gt(at, createdAt))
  return !(await tx.db.$count(ticketEvents, isLater))
}

async function isStillTrue(tx: Context, alert: DueAlert): Promise<boolean> {
  const reader = actorOf(await readPerson(tx, alert.userId))
  const [ticket] = await visibleTickets(tx, reader, [alert.subjectId])
  if (!ticket) return false
  const isTenant = sideOf(reader, ticket) === 'tenant'
  if (alert.kind === 'emergency') {
    return !isTenant && (await unacknowledgedAt(tx, reader, ticket.propertyId)).length > 0
  }
  if (alert.kind === 'ticket_completed') return !ticket.followUpId && !(isTenant && ticket.rating)
  if (!isOpen(ticket.status)) return false
  if (alert.kind === 'repair_time') return Number(ticket.repairAt) === Number(alert.at)
  if (alert.kind === 'ticket_quote') return !!ticket.waitingQuoteId
  if (isTenant) return true
  if (alert.kind === 'ticket_unanswered') return needsAnother(tx, ticket, alert)

  // A report's group has alerts of its own, and an emergency has its texts.
  if (ticket.parentId || ticket.unacknowledgedSince) return false
  const lastMoverId = await lastMoverOf(tx, ticket.id)
  if (alert.kind === 'ticket_new') return !lastMoverId
  return ticket.assigneeId === reader.id && lastMoverId !== reader.id
}

export async function dropStaleAlerts(
  tx: Context,
  { alerts, drop }: { alerts: DueAlert[]; drop: (alert: DueAlert) => void }
): Promise<void> {
  for (const alert of alerts) {
    if (alert.subjectType === 'ticket' && !(await isStillTrue(tx, alert))) drop(alert)
  }
}
