import type { Completion, Costs, StatusChange } from '@/contract/tickets/inputs'

import type { Context } from '../../context'
import type { TicketRow } from '../../db/schema/tickets'
import { conflict, forbidden, invalid, notFound } from '../../errors'
import { holdStaffMember } from '../staff'
import { insist, lockFor, lockTicket, lockTickets, type Viewer } from './access'
import { leaveGroup } from './groups'
import { assignStep, costsStep, moveStep, startStep, type Actor, type Person } from './steps'
import { record } from './timeline'

const giveTo = async (
  tx: Context,
  actor: Actor,
  ticket: TicketRow,
  to: Person
): Promise<TicketRow> =>
  ticket.assigneeId === to.id
    ? ticket
    : record(tx, actor, ticket, assignStep(ticket, to, tx.clock.now()))

export async function assign(
  tx: Context,
  owner: Viewer,
  ids: string[],
  assigneeId: string
): Promise<void> {
  const assignee = assigneeId === owner.id ? owner : await holdStaffMember(tx, owner.id, assigneeId)
  if (!assignee) throw notFound()
  for (const ticket of await lockTickets(tx, owner, ids)) {
    insist(tx, owner, 'assign', ticket)
    await giveTo(tx, owner, ticket, assignee)
  }
}

async function setCosts(tx: Context, user: Viewer, ticket: TicketRow, sent: Costs): Promise<void> {
  const { partsCost = ticket.partsCost, labourCost = ticket.labourCost } = sent
  if (partsCost === ticket.partsCost && labourCost === ticket.labourCost) return
  await record(tx, user, ticket, costsStep({ partsCost, labourCost }))
}

async function complete(
  tx: Context,
  user: Viewer,
  ticket: TicketRow,
  { note, photos, beforePhotos, ...costs }: Completion
): Promise<void> {
  const photoIds = [...beforePhotos, ...photos]
  if (new Set(photoIds).size < photoIds.length) {
    throw invalid('photos', 'The same photo is there as both before and after')
  }
  const completed = await record(tx, user, ticket, {
    ...moveStep('completed', tx.clock.now(), note),
    photoIds,
    details: { beforeCount: beforePhotos.length }
  })
  await setCosts(tx, user, completed, costs)
}

const ACTIONS = { in_progress: 'start', completed: 'complete', cancelled: 'cancel' } as const

export async function changeStatus(
  tx: Context,
  user: Viewer,
  id: string,
  { status, ...sent }: StatusChange
): Promise<void> {
  const ticket = await lockTicket(tx, user, id)
  if (status === 'submitted' || status === 'assigned') {
    if (user.role === 'tenant') throw forbidden()
    const isNext = status === 'assigned' && ticket.status === 'submitted'
    throw conflict('ticket_state', isNext ? 'Assign it to someone' : 'A ticket cannot go back')
  }
  insist(tx, user, ACTIONS[status], ticket)
  if (status === 'completed') return complete(tx, user, ticket, sent)

  if (sent.partsCost || sent.labourCost || sent.beforePhotos.length) {
    throw invalid('status', 'Costs and before photos go with completing a ticket')
  }
  const isCancelling = status === 'cancelled'
  if (isCancelling && user.role === 'owner' && !sent.note) throw invalid('note', 'Enter a reason')
  const step = isCancelling ? moveStep(status, tx.clock.now(), sent.note) : startStep(sent.note)
  const moved = await record(tx, user, ticket, { ...step, photoIds: sent.photos })
  if (isCancelling) await leaveGroup(tx, user, moved)
}

export async function fixMyself(
  tx: Context,
  owner: Viewer,
  id: string,
  completion: Completion
): Promise<void> {
  const taken = await giveTo(tx, owner, await lockFor(tx, owner, 'fixMyself', id), owner)
  const started =
    taken.status === 'in_progress' ? taken : await record(tx, owner, taken, startStep())
  await complete(tx, owner, started, completion)
}

export async function correctCosts(
  tx: Context,
  owner: Viewer,
  id: string,
  costs: Costs
): Promise<void> {
  await setCosts(tx, owner, await lockFor(tx, owner, 'editCosts', id), costs)
}
