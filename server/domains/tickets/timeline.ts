import type { EventKind } from '@/contract/tickets/terms'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { ticketEvents } from '../../db/schema/tickets'
import { announceToResidents } from '../building-notices'
import { attachPhotos } from '../media'
import { asRecorded, followJob, jobChanges } from './job-state'
import { settleQuoteNotices, tellFormerAssignee, tellTeam, tellTenant } from './notices'
import { reportsUnder, teamOf, updateTicket, type LoadedTicket } from './queries'
import { watchRepairTime } from './repair-reminders'
import type { Author, Step } from './steps'

/** What every report copies from its group. A wait may concern only some of them. */
const COPIED_TO_REPORTS: EventKind[] = ['status', 'reassigned', 'repair_time', 'on_my_way', 'note']

export const announceTicket = (tx: Context, ticket: LoadedTicket): void =>
  announce(tx, [...teamOf(ticket), ticket.assigneeId, ticket.tenantId], {
    topic: 'ticket',
    id: ticket.id
  })

/** What every resident of the building sees of a ticket, as one value to compare. */
const postedPartOf = (ticket: LoadedTicket | null): string | null =>
  ticket?.title && !ticket.closedAt ? `${ticket.repairAt?.getTime()} ${ticket.title}` : null

export async function writeEvent(
  tx: Context,
  author: Author,
  before: LoadedTicket | null,
  ticket: LoadedTicket,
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
  if (postedPartOf(before) !== postedPartOf(ticket))
    await announceToResidents(tx, [ticket.propertyId])
}

/** Changes the one ticket, writes its event and tells its tenant. A group's report needs no more. */
export async function writeStep(
  tx: Context,
  author: Author,
  before: LoadedTicket,
  step: Step
): Promise<LoadedTicket> {
  const ofJob = jobChanges(before, step)
  const changes = ofJob ? { ...ofJob, ...step.changes } : step.changes
  const ticket = changes ? await updateTicket(tx, before, changes) : before
  await writeEvent(tx, author, before, ticket, asRecorded(author, before, step))
  await followJob(tx, author, before, ticket, step)
  if (step.kind === 'repair_time') await watchRepairTime(tx, before, ticket)
  const quoteId = before.waitingQuoteId
  if (quoteId && quoteId !== ticket.waitingQuoteId) await settleQuoteNotices(tx, ticket)
  await tellTenant(tx, ticket, author, step)
  const readers = [...teamOf(ticket), ticket.assigneeId, before.assigneeId]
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
  before: LoadedTicket,
  step: Step
): Promise<LoadedTicket> {
  const ticket = await writeStep(tx, author, before, step)
  await tellTeam(tx, ticket, author, step)
  if (step.assignee) await tellFormerAssignee(tx, before, author)
  if (ticket.parentId) {
    announce(tx, [...teamOf(ticket), ticket.assigneeId], { topic: 'ticket', id: ticket.parentId })
  }

  // Photos stay behind, since they may show one resident's room.
  const { kind, changes, assignee, worker, note, quiet } = step
  const { details } = asRecorded(author, before, step)
  const isCopied = COPIED_TO_REPORTS.includes(kind) && !step.private && (kind !== 'note' || note)
  if (ticket.reportCount && isCopied) {
    for (const report of await reportsUnder(tx, ticket.id)) {
      await writeStep(tx, author, report, { kind, changes, assignee, worker, note, details, quiet })
    }
  }
  return ticket
}
