import { and, eq } from 'drizzle-orm'

import type { NewNote, TicketEdit, Triage } from '@/contract/tickets/inputs'
import { dueTimeOnChange, isReport, MAX_NOTES } from '@/contract/tickets/rules'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { ticketEvents } from '../../db/schema/tickets'
import { conflict, invalid } from '../../errors'
import { assertAllowed, lockFor, lockTicket } from './access'
import { beginEmergency, endEmergency } from './emergencies'
import { retakeCategory } from './groups'
import { isRepeat } from './opening'
import { keepIfMissed, watchDueTime } from './overdue'
import { triageStep } from './steps'
import { applyStep } from './timeline'

export const STILL_TO_COME = 'Pick a time that is still to come'

/** Whether this person has already written this note on this ticket. */
async function isResent(tx: Context, actor: Actor, id: string, clientId: string): Promise<boolean> {
  const { ticketId, actorId } = ticketEvents
  const [event] = await tx.db
    .select({ ticketId, actorId })
    .from(ticketEvents)
    .where(eq(ticketEvents.id, clientId))
  if (!event) return false
  if (event.ticketId === id && event.actorId === actor.id) return true
  throw invalid('clientId', 'Use a new id for each note')
}

export async function assertRoomOnTimeline(tx: Context, actor: Actor, id: string): Promise<void> {
  // Counted for each person, so that reaching the limit says nothing of others' private notes.
  const isTheirs = and(eq(ticketEvents.ticketId, id), eq(ticketEvents.actorId, actor.id))
  const written = await tx.db.$count(ticketEvents, isTheirs)
  if (written >= MAX_NOTES) {
    throw conflict('too_many_notes', `You can add at most ${MAX_NOTES} notes to one ticket`)
  }
}

export async function addNote(tx: Context, actor: Actor, id: string, sent: NewNote): Promise<void> {
  const ticket = await lockTicket(tx, actor, id)
  if (sent.private) assertAllowed(tx, actor, 'writePrivately', ticket)
  if (sent.clientId && (await isResent(tx, actor, id, sent.clientId))) return
  await assertRoomOnTimeline(tx, actor, id)
  await applyStep(tx, actor, ticket, {
    id: sent.clientId,
    kind: 'note',
    note: sent.note,
    private: sent.private,
    photoIds: sent.photos
  })
}

export async function triage(tx: Context, actor: Actor, id: string, sent: Triage): Promise<void> {
  const ticket = await lockFor(tx, actor, 'triage', id)
  const now = tx.clock.now()
  if (sent.dueAt && sent.dueAt <= now) throw invalid('dueAt', STILL_TO_COME)
  const { urgency = ticket.urgency, dueAt = dueTimeOnChange(ticket, urgency, now) } = sent
  const hasMoved = dueAt.getTime() !== ticket.dueAt.getTime()
  if (!hasMoved && urgency === ticket.urgency) return

  const chosen = !isReport(ticket) && { chosenUrgency: urgency, chosenDueAt: dueAt }
  const changes = { urgency, dueAt, ...chosen }
  const triaged = await applyStep(tx, actor, ticket, { ...triageStep(changes), changes })
  if (urgency !== ticket.urgency) {
    if (urgency === 'emergency') await beginEmergency(tx, actor, triaged)
    if (ticket.urgency === 'emergency') await endEmergency(tx, triaged)
  }
  if (!hasMoved) return
  await keepIfMissed(tx, ticket)
  await watchDueTime(tx, triaged)
}

export async function edit(tx: Context, actor: Actor, id: string, sent: TicketEdit): Promise<void> {
  const ticket = await lockFor(tx, actor, 'edit', id)
  const { category = ticket.category, room = ticket.room } = sent
  const details = {
    ...(category !== ticket.category && { category }),
    ...(room !== ticket.room && { room })
  }
  if (!Object.keys(details).length) return

  const chosen = !isReport(ticket) && details.category && { chosenCategory: category }
  const changes = { ...details, ...chosen, isRepeat: await isRepeat(tx, { ...ticket, ...details }) }
  await applyStep(tx, actor, ticket, { kind: 'edited', changes, details, quiet: true })
  if (ticket.parentId && details.category) {
    await retakeCategory(tx, await lockTicket(tx, actor, ticket.parentId))
  }
}
