import type { EventKind } from '@/contract/tickets/terms'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { ticketEvents, type TicketRow } from '../../db/schema/tickets'
import { attachPhotos } from '../media'
import { teamAt } from '../staff'
import { tellFormerAssignee, tellTeam, tellTenant } from './notices'
import { reportsUnder, updateTicket } from './queries'
import type { Author, Step } from './steps'

/** What every report copies from its group. A wait may concern only some of them. */
const COPIED_TO_REPORTS: EventKind[] = ['status', 'reassigned', 'repair_time', 'note']

export const teamOf = (ctx: Context, { ownerId, propertyId }: TicketRow): Promise<string[]> =>
  teamAt(ctx, ownerId, propertyId)

export const announceTicket = (tx: Context, team: string[], ticket: TicketRow): void =>
  announce(tx, [...team, ticket.assigneeId, ticket.tenantId], { topic: 'ticket', id: ticket.id })

export async function writeEvent(
  tx: Context,
  author: Author,
  before: TicketRow | null,
  ticket: TicketRow,
  step: Step,
  /** Photos that belong to an earlier ticket, and show here too. */
  carriedPhotoIds: string[] = []
): Promise<void> {
  const { id, kind, note, photoIds = [], details, privateNote } = step
  if (author) await attachPhotos(tx, author.id, { type: 'ticket', id: ticket.id }, photoIds)
  await tx.db.insert(ticketEvents).values({
    ...{ id, kind, note, details, privateNote },
    ticketId: ticket.id,
    actorId: author?.id,
    fromStatus: before?.status,
    toStatus: ticket.status,
    assigneeId: ticket.assigneeId,
    private: step.private,
    photoIds: [...photoIds, ...carriedPhotoIds],
    at: tx.clock.now()
  })
}

/** Changes the one ticket, writes its event and tells its tenant. A group's report needs no more. */
export async function writeStep(
  tx: Context,
  team: string[],
  author: Author,
  before: TicketRow,
  step: Step
): Promise<TicketRow> {
  const ticket = step.changes ? await updateTicket(tx, before, step.changes) : before
  await writeEvent(tx, author, before, ticket, step)
  await tellTenant(tx, ticket, author, step)
  const readers = [...team, ticket.assigneeId, before.assigneeId]
  announce(tx, step.private ? readers : [...readers, ticket.tenantId], {
    topic: 'ticket',
    id: ticket.id
  })
  return ticket
}

/** Every step of a ticket goes through here, with its owner's tickets locked. */
export async function applyStep(
  tx: Context,
  author: Author,
  before: TicketRow,
  step: Step
): Promise<TicketRow> {
  const team = await teamOf(tx, before)
  const ticket = await writeStep(tx, team, author, before, step)
  await tellTeam(tx, team, ticket, author, step)
  if (step.assignee) await tellFormerAssignee(tx, before, author)
  if (ticket.parentId) {
    announce(tx, [...team, ticket.assigneeId], { topic: 'ticket', id: ticket.parentId })
  }

  // Photos stay behind, since they may show one resident's room.
  const { kind, changes, assignee, note, details, quiet } = step
  const isCopied = COPIED_TO_REPORTS.includes(kind) && !step.private && (changes || note)
  if (ticket.reportCount && isCopied) {
    for (const report of await reportsUnder(tx, ticket.id)) {
      await writeStep(tx, team, author, report, { kind, changes, assignee, note, details, quiet })
    }
  }
  return ticket
}
