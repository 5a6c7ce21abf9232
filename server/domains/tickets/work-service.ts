import isMatch from 'lodash/isMatch'

import type { Completion, Costs, StatusChange } from '@/contract/tickets/inputs'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { conflict, forbidden, invalid, notFound } from '../../errors'
import { readPerson } from '../people'
import { holdStaffMember } from '../staff'
import { assertAllowed, lockFor, lockTicket, lockTickets, sideOf } from './access'
import { applyAcknowledgement, markAcknowledged } from './emergencies'
import { leaveGroup } from './groups'
import { askAgain } from './job-service'
import { type LoadedTicket } from './queries'
import { flagHighBill } from './quote-service'
import { tellOwnerIfOwingMore } from './raised-costs'
import { assertCoversShares } from './shares'
import { assignStep, costsStep, moveStep, startStep, type Person } from './steps'
import { applyStep } from './timeline'

/** Assigning by hand acknowledges an emergency, even when a rule had chosen the same person. */
async function giveTo(
  tx: Context,
  actor: Actor,
  ticket: LoadedTicket,
  to: Person
): Promise<LoadedTicket> {
  if (ticket.assigneeId === to.id) {
    await applyAcknowledgement(tx, actor, ticket)
    if (ticket.jobState === 'turned_down') await askAgain(tx, actor, ticket)
    return ticket
  }
  await markAcknowledged(tx, actor, ticket)
  return applyStep(tx, actor, ticket, assignStep(ticket, to, tx.clock.now()))
}

/** The owner, or one of their staff or tradespeople, who cannot then leave until the commit. */
export const holdAssignee = (
  tx: Context,
  ownerId: string,
  id: string
): Promise<Person | undefined> =>
  id === ownerId ? readPerson(tx, id) : holdStaffMember(tx, ownerId, id)

export async function assign(
  tx: Context,
  actor: Actor<'owner' | 'staff'>,
  ids: string[],
  assigneeId: string
): Promise<void> {
  const assignee = await holdAssignee(tx, actor.ownerId, assigneeId)
  if (!assignee) throw notFound()
  for (const ticket of await lockTickets(tx, actor, ids)) {
    assertAllowed(tx, actor, 'assign', ticket)
    await giveTo(tx, actor, ticket, assignee)
  }
}

async function setCosts(
  tx: Context,
  actor: Actor,
  ticket: LoadedTicket,
  sent: Costs,
  photoIds: string[] = []
): Promise<void> {
  const { partsCost = ticket.partsCost, labourCost = ticket.labourCost } = sent
  const costs = { partsCost, labourCost, paidDirectly: sent.paidDirectly ?? ticket.paidDirectly }
  if (costs.paidDirectly !== ticket.paidDirectly && sideOf(actor, ticket) !== 'team') {
    throw forbidden('Only the owner or a manager can say what the owner paid')
  }
  if (isMatch(ticket, costs) && !photoIds.length) return
  const [before, total] = [ticket.partsCost + ticket.labourCost, partsCost + labourCost]
  if (total < before) await assertCoversShares(tx, ticket.id, total)
  const billed = await applyStep(tx, actor, ticket, { ...costsStep(ticket, costs), photoIds })
  if (total !== before) await flagHighBill(tx, actor, billed)
}

async function complete(
  tx: Context,
  actor: Actor,
  ticket: LoadedTicket,
  { note, photos, beforePhotos, billPhotos = [], ...costs }: Completion
): Promise<void> {
  const photoIds = [...beforePhotos, ...photos]
  if (new Set(photoIds).size < photoIds.length) {
    throw invalid('photos', 'The same photo is there as both before and after')
  }
  if (billPhotos.some((photoId) => photoIds.includes(photoId))) {
    throw invalid('billPhotos', 'The tenant would see the bill among the photos of the work')
  }
  const completed = await applyStep(tx, actor, ticket, {
    ...moveStep('completed', tx.clock.now(), note),
    isWorkers: true,
    photoIds,
    details: { beforeCount: beforePhotos.length }
  })
  await setCosts(tx, actor, completed, costs, billPhotos)
}

const ACTIONS = { in_progress: 'start', completed: 'complete', cancelled: 'cancel' } as const

export async function changeStatus(
  tx: Context,
  actor: Actor,
  id: string,
  { status, ...sent }: StatusChange
): Promise<void> {
  const ticket = await lockTicket(tx, actor, id)
  const side = sideOf(actor, ticket)
  if (status === 'submitted' || status === 'assigned') {
    if (side === 'tenant') throw forbidden()
    const isNext = status === 'assigned' && ticket.status === 'submitted'
    throw conflict('ticket_state', isNext ? 'Assign it to someone' : 'A ticket cannot go back')
  }
  assertAllowed(tx, actor, ACTIONS[status], ticket)
  if (status === 'completed') return complete(tx, actor, ticket, sent)

  if (sent.partsCost || sent.labourCost || sent.beforePhotos.length || sent.billPhotos?.length) {
    throw invalid('status', 'Costs, the bill and before photos go with completing a ticket')
  }
  const isCancelling = status === 'cancelled'
  if (isCancelling && side === 'team' && !sent.note) throw invalid('note', 'Enter a reason')
  const step = isCancelling
    ? moveStep(status, tx.clock.now(), sent.note)
    : startStep(ticket, sent.note)
  if (!isCancelling) await markAcknowledged(tx, actor, ticket)
  const moved = await applyStep(tx, actor, ticket, { ...step, photoIds: sent.photos })
  if (isCancelling) await leaveGroup(tx, actor, moved)
}

export async function fixMyself(
  tx: Context,
  actor: Actor,
  id: string,
  completion: Completion
): Promise<void> {
  const taken = await giveTo(tx, actor, await lockFor(tx, actor, 'fixMyself', id), actor)
  const started =
    taken.status === 'in_progress' ? taken : await applyStep(tx, actor, taken, startStep(taken))
  // A manager's own quote may be waiting.
  assertAllowed(tx, actor, 'complete', started)
  await complete(tx, actor, started, completion)
}

export async function correctCosts(
  tx: Context,
  actor: Actor,
  id: string,
  costs: Costs
): Promise<void> {
  const ticket = await lockFor(tx, actor, 'editCosts', id)
  await setCosts(tx, actor, ticket, costs)
  await tellOwnerIfOwingMore(tx, actor, ticket)
}
