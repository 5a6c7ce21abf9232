import { count, sql } from 'drizzle-orm'

import type { HoldUpChange, NewNote, Triage } from '@/contract/tickets/inputs'
import { dueTimeOnChange, MAX_NOTES } from '@/contract/tickets/rules'
import { dayOf } from '@/contract/time'

import type { Context } from '../../context'
import { builtOnce, onlyRow } from '../../db/database'
import { ticketEvents } from '../../db/schema/tickets'
import { conflict, invalid } from '../../errors'
import { insist, lockFor, lockTicket, type Viewer } from './access'
import { watchDueTime } from './overdue'
import { holdUpStep, repairTimeStep } from './steps'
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

  const triaged = await record(tx, owner, ticket, {
    kind: 'triaged',
    private: true,
    changes: { urgency, dueAt },
    details: { urgency, dueAt: dueAt.toISOString() }
  })
  if (hasMoved && dueAt > now) await watchDueTime(tx, triaged)
}

export async function setHoldUp(
  tx: Context,
  user: Viewer,
  id: string,
  sent: HoldUpChange
): Promise<void> {
  const ticket = await lockFor(tx, user, 'plan', id)
  if (sent.waitingUntil && sent.waitingUntil < dayOf(tx.clock.now())) {
    throw invalid('waitingUntil', 'Pick today or a later day')
  }
  const step = holdUpStep(sent)
  const isSame =
    step.changes?.waitingOn === ticket.waitingOn &&
    step.changes.waitingUntil === ticket.waitingUntil
  if (!isSame || sent.note) await record(tx, user, ticket, step)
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
  await record(tx, user, ticket, repairTimeStep(repairAt))
}
