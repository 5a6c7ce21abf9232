import { and, eq, isNotNull, or, type SQL } from 'drizzle-orm'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { tickets, type TicketRow } from '../../db/schema/tickets'
import { assertAllowed, lockTicket } from './access'
import { scheduleEmergencyTexts } from './emergency-texts'
import { earliest } from './group-facts'
import { sendBriefing } from './notices'
import { teamOf, updateTicket, updateTickets, type LoadedTicket } from './queries'
import type { Person } from './steps'
import { announceTicket, applyStep, writeStep } from './timeline'

// A group and its emergency reports are acknowledged together.

const NO_EMERGENCY = {
  unacknowledgedSince: null,
  acknowledgedAt: null,
  acknowledgedById: null,
  textedAt: null
}

const withItsReports = ({ id }: LoadedTicket): SQL | undefined =>
  or(eq(tickets.id, id), eq(tickets.parentId, id))

/** Gives the rows that it changed, if any. The step that acknowledges tells everyone. */
export async function markAcknowledged(
  tx: Context,
  by: Person,
  ticket: LoadedTicket
): Promise<LoadedTicket[]> {
  if (!ticket.unacknowledgedSince) return []
  return updateTickets(tx, and(withItsReports(ticket), isNotNull(tickets.unacknowledgedSince)), {
    unacknowledgedSince: null,
    acknowledgedAt: tx.clock.now(),
    acknowledgedById: by.id
  })
}

/** As a step of its own. */
export async function applyAcknowledgement(
  tx: Context,
  by: Person,
  ticket: LoadedTicket
): Promise<void> {
  const step = { kind: 'acknowledged' } as const
  for (const each of await markAcknowledged(tx, by, ticket)) {
    await (each.parentId ? writeStep(tx, by, each, step) : applyStep(tx, by, each, step))
  }
}

/** "I'm on it". Whoever says it second is not refused, and sees who was first. */
export async function acknowledge(tx: Context, actor: Actor, id: string): Promise<void> {
  const ticket = await lockTicket(tx, actor, id)
  if (ticket.acknowledgedAt) return
  assertAllowed(tx, actor, 'acknowledge', ticket)
  const whole = ticket.parentId ? await lockTicket(tx, actor, ticket.parentId) : ticket
  await applyAcknowledgement(tx, actor, whole)
}

/** For a ticket whose urgency has just been raised to emergency. */
export async function beginEmergency(tx: Context, by: Person, before: LoadedTicket): Promise<void> {
  const changes = { ...NO_EMERGENCY, unacknowledgedSince: tx.clock.now() }
  const ticket = await updateTicket(tx, before, changes)
  const unaware = teamOf(ticket).filter((id) => id !== ticket.assigneeId)
  await sendBriefing(tx, unaware, 'ticket.emergency', ticket, by)
  await scheduleEmergencyTexts(tx, ticket, by)
  announceTicket(tx, ticket)
}

/** For a ticket whose urgency has just been lowered from emergency. */
export async function endEmergency(tx: Context, ticket: LoadedTicket): Promise<void> {
  const ended = await updateTickets(tx, withItsReports(ticket), NO_EMERGENCY)
  for (const each of ended) announceTicket(tx, each)
}

/**
 * For a group that `joined` have just come into, which was `existing` or is new. It is one fault, so
 * it is acknowledged if any part of it was in someone's hands. If none was, the reports' texts go on.
 */
export async function mergeEmergencies(
  tx: Context,
  by: Person,
  group: LoadedTicket,
  existing: LoadedTicket | null,
  joined: LoadedTicket[]
): Promise<void> {
  const parts = [group, ...joined]
  const since = earliest(parts.map((each) => each.unacknowledgedSince))
  const [first] = parts
    .filter((each) => each.acknowledgedAt)
    .sort((left, right) => Number(left.acknowledgedAt) - Number(right.acknowledgedAt))
  if (!since && !first) return

  const wasHeld = !!existing?.assigneeId && !existing.unacknowledgedSince
  const textedAt = earliest(parts.map((each) => each.textedAt)) ?? null
  const merged = await updateTicket(tx, group, {
    textedAt,
    unacknowledgedSince: first ? null : since,
    acknowledgedAt: first?.acknowledgedAt ?? null,
    acknowledgedById: first?.acknowledgedById ?? null
  })
  if (first || wasHeld || group.status === 'in_progress') {
    const waiting = { ...merged, unacknowledgedSince: since ?? null }
    for (const each of await markAcknowledged(tx, by, waiting)) announceTicket(tx, each)
  }
}

/** What a "Me too" takes from its group. If that is unacknowledged, it has texts of its own. */
export const emergencyOfGroup = (
  { unacknowledgedSince, acknowledgedAt, acknowledgedById, textedAt }: LoadedTicket,
  now: Date
): Pick<TicketRow, keyof typeof NO_EMERGENCY> => ({
  unacknowledgedSince: unacknowledgedSince && now,
  acknowledgedAt,
  acknowledgedById,
  textedAt
})
