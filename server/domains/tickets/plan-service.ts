import { count, sql } from 'drizzle-orm'

import type { NewNote, TicketEdit, Triage } from '@/contract/tickets/inputs'
import { dueTimeOnChange, MAX_NOTES } from '@/contract/tickets/rules'

import type { Context } from '../../context'
import { builtOnce, onlyRow } from '../../db/database'
import { ticketEvents } from '../../db/schema/tickets'
import { conflict, invalid } from '../../errors'
import { insist, lockFor, lockTicket, type Viewer } from './access'
import { retakeCategory } from './groups'
import { isRepeat } from './opening'
import { keepIfMissed, watchDueTime } from './overdue'
import { repairTimeStep, triageStep } from './steps'
import { record } from './timeline'

const STILL_TO_COME = 'Pick a time that is still to come'

// Counted for each person, so that reaching the limit says nothing of others' private notes.
const notesSoFar = builtOnce((db) => {
  const isTheirs = sql`ticket_id = ${sql.placeholder('id')} and actor_id = ${sql.placeholder('actorId')}`
  /** Null when no event has this id yet. */
  const isOwnId = sql<boolean | null>`(
    select (${isTheirs}) is true from ticket_events where id = ${sql.placeholder('clientId')})`
  return db
    .select({ written: count(), isOwnId })
    .from(ticketEvents)
    .where(isTheirs)
    .prepare('notes_so_far')
})

export async function addNote(tx: Context, user: Viewer, id: string, sent: NewNote): Promise<void> {
  const ticket = await lockTicket(tx, user, id)
  if (sent.private) insist(tx, user, 'writePrivately', ticket)
  const { written, isOwnId } = onlyRow(
    await notesSoFar(tx.db).execute({ id, actorId: user.id, clientId: sent.clientId ?? null })
  )
  if (isOwnId) return
  if (isOwnId === false) throw invalid('clientId', 'Use a new id for each note')
  if (written >= MAX_NOTES) {
    throw conflict('too_many_notes', `You can add at most ${MAX_NOTES} notes to one ticket`)
  }
  await record(tx, user, ticket, {
    id: sent.clientId,
    kind: 'note',
    note: sent.note,
    private: sent.private,
    photoIds: sent.photos
  })
}

export async function triage(tx: Context, owner: Viewer, id: string, sent: Triage): Promise<void> {
  const ticket = await lockFor(tx, owner, 'triage', id)
  const now = tx.clock.now()
  if (sent.dueAt && sent.dueAt <= now) throw invalid('dueAt', STILL_TO_COME)
  const { urgency = ticket.urgency, dueAt = dueTimeOnChange(ticket, urgency, now) } = sent
  const hasMoved = dueAt.getTime() !== ticket.dueAt.getTime()
  if (!hasMoved && urgency === ticket.urgency) return

  const chosen = !ticket.tenantId && { chosenUrgency: urgency, chosenDueAt: dueAt }
  const changes = { urgency, dueAt, ...chosen }
  const triaged = await record(tx, owner, ticket, { ...triageStep(changes), changes })
  if (!hasMoved) return
  await keepIfMissed(tx, ticket)
  await watchDueTime(tx, triaged)
}

export async function edit(
  tx: Context,
  owner: Viewer,
  id: string,
  sent: TicketEdit
): Promise<void> {
  const ticket = await lockFor(tx, owner, 'edit', id)
  const { category = ticket.category, room = ticket.room } = sent
  const details = {
    ...(category !== ticket.category && { category }),
    ...(room !== ticket.room && { room })
  }
  if (!Object.keys(details).length) return

  const chosen = !ticket.tenantId && details.category && { chosenCategory: category }
  const changes = { ...details, ...chosen, isRepeat: await isRepeat(tx, { ...ticket, ...details }) }
  await record(tx, owner, ticket, { kind: 'edited', changes, details, quiet: true })
  if (ticket.parentId && details.category) {
    await retakeCategory(tx, await lockTicket(tx, owner, ticket.parentId))
  }
}

export async function scheduleRepair(
  tx: Context,
  user: Viewer,
  id: string,
  { repairAt }: { repairAt: Date | null }
): Promise<void> {
  const ticket = await lockFor(tx, user, 'plan', id)
  if (repairAt?.getTime() === ticket.repairAt?.getTime()) return
  if (repairAt && repairAt <= tx.clock.now()) throw invalid('repairAt', STILL_TO_COME)
  await record(tx, user, ticket, repairTimeStep(repairAt, tx.clock.now()))
}
