import { randomUUID } from 'node:crypto'

import { eq, sql } from 'drizzle-orm'

import type { EventKind } from '@/contract/tickets/terms'

import { announce } from '../../announce'
import { beforeCommit, type Context } from '../../context'
import { builtOnce } from '../../db/database'
import { insertRow, updateRow } from '../../db/rows'
import { ticketEvents, tickets, type TicketRow } from '../../db/schema/tickets'
import { attachPhotos } from '../media'
import { tellFormerAssignee, tellTeam, tellTenant } from './notices'
import type { Actor, Step } from './steps'

/** What every report copies from its group. A hold-up may concern only some of them. */
const FOLLOWED: EventKind[] = ['status', 'reassigned', 'repair_time', 'note']

export async function writeEvent(
  tx: Context,
  actor: Actor,
  before: TicketRow | null,
  ticket: TicketRow,
  step: Step,
  /** Photos that belong to an earlier ticket, and show here too. */
  carriedPhotoIds: string[] = []
): Promise<void> {
  const { id, kind, note = null, photoIds = [], details = {}, private: isPrivate = false } = step
  if (actor) await attachPhotos(tx, actor.id, { type: 'ticket', id: ticket.id }, photoIds)
  const event = insertRow(tx.db, ticketEvents, {
    id: id ?? randomUUID(),
    ticketId: ticket.id,
    actorId: actor?.id ?? null,
    kind,
    fromStatus: before?.status ?? null,
    toStatus: ticket.status,
    assigneeId: ticket.assigneeId,
    note,
    private: isPrivate,
    privateNote: step.privateNote ?? false,
    photoIds: [...photoIds, ...carriedPhotoIds],
    details,
    at: tx.clock.now()
  })
  await beforeCommit(tx, event)
  const team = [ticket.ownerId, ticket.assigneeId, before?.assigneeId]
  announce(tx, isPrivate ? team : [...team, ticket.tenantId], { topic: 'ticket', id: ticket.id })
}

/** Applies a step to one ticket and tells its tenant. For a report that follows its group. */
export async function follow(
  tx: Context,
  actor: Actor,
  before: TicketRow,
  step: Step
): Promise<TicketRow> {
  const ticket = step.changes ? await updateRow(tx.db, tickets, before.id, step.changes) : before
  await writeEvent(tx, actor, before, ticket, step)
  await tellTenant(tx, ticket, actor, step)
  return ticket
}

const reports = builtOnce((db) =>
  db
    .select()
    .from(tickets)
    .where(eq(tickets.parentId, sql.placeholder('parentId')))
    .orderBy(tickets.number)
    .prepare('reports_of_ticket')
)

export const reportsUnder = (tx: Context, parentId: string): Promise<TicketRow[]> =>
  reports(tx.db).execute({ parentId })

/** Every change to a ticket goes through here, with its owner's book locked. */
export async function record(
  tx: Context,
  actor: Actor,
  before: TicketRow,
  step: Step
): Promise<TicketRow> {
  const ticket = await follow(tx, actor, before, step)
  await tellTeam(tx, ticket, actor, step)
  if (step.assignee && actor) await tellFormerAssignee(tx, before)
  if (ticket.parentId) {
    announce(tx, [ticket.ownerId, ticket.assigneeId], { topic: 'ticket', id: ticket.parentId })
  }

  // Photos stay behind, since they may show one resident's room.
  const { kind, changes, assignee, note, details, quiet } = step
  if (ticket.reportCount && FOLLOWED.includes(kind) && !step.private && (changes || note)) {
    for (const report of await reportsUnder(tx, ticket.id)) {
      await follow(tx, actor, report, { kind, changes, assignee, note, details, quiet })
    }
  }
  return ticket
}
