import { eq, sql } from 'drizzle-orm'

import { POOR_RATING } from '@/contract/tickets/rules'
import { headlineOf, placeLabel, ticketLink, ticketName } from '@/contract/tickets/wording'

import type { Context } from '../../context'
import { builtOnce, onlyRow } from '../../db/database'
import { properties } from '../../db/schema/properties'
import type { TicketRow } from '../../db/schema/tickets'
import { push } from '../../gateways/push'
import type { Actor, Step } from './steps'

const EXCERPT = 140

interface Notice {
  kind: string
  title: string
  body: string
}

function excerpt(words: string): string {
  const letters = [...words.replace(/\s+/g, ' ')]
  return letters.slice(0, EXCERPT).join('') + (letters.length > EXCERPT ? '…' : '')
}

export const notify = (tx: Context, to: string, ticket: TicketRow, notice: Notice): Promise<void> =>
  push(tx).notify(to, {
    category: 'tickets',
    kind: `ticket.${notice.kind}`,
    title: notice.title,
    body: excerpt(notice.body),
    link: ticketLink(ticket.id)
  })

const propertyTitle = builtOnce((db) =>
  db
    .select({ title: properties.title })
    .from(properties)
    .where(eq(properties.id, sql.placeholder('id')))
    .prepare('title_of_tickets_property')
)

/** For someone who has not seen the ticket, or has many: where it is and what is wrong. */
export async function briefing(
  tx: Context,
  ticket: TicketRow,
  kind: string,
  lead: string,
  words = ticket.title ?? ticket.description
): Promise<Notice> {
  const { title } = onlyRow(await propertyTitle(tx.db).execute({ id: ticket.propertyId }))
  const body = `${placeLabel(title, ticket.room)}: ${words}`
  return { kind, title: `${lead}: ${ticketName(ticket)}`, body }
}

export async function tellOwnerOfNew(
  tx: Context,
  ticket: TicketRow,
  words?: string
): Promise<void> {
  const leads = [
    ticket.followUpOfId && 'Not fixed',
    ticket.parentId && 'One more report',
    ticket.urgency === 'emergency' && 'Emergency',
    ticket.isRepeat && 'Repeat fault'
  ]
  const kind = ticket.followUpOfId ? 'not_fixed' : 'submitted'
  const notice = await briefing(tx, ticket, kind, leads.find(Boolean) || 'New ticket', words)
  await notify(tx, ticket.ownerId, ticket, notice)
}

function noticeOf(ticket: TicketRow, actor: Actor, step: Step): Notice {
  const { kind, note, assignee, details = {} } = step
  const toStatus = ticket.status
  const headline =
    kind === 'note'
      ? `${note ? 'Note' : 'Photos'} from ${actor?.name}`
      : headlineOf({ kind, toStatus, details, assigneeName: assignee?.name ?? null })
  return {
    kind: kind === 'status' ? toStatus : kind,
    title: `${ticketName(ticket)}: ${headline}`,
    body: note ?? ticket.title ?? ticket.description
  }
}

function concernsOwner(ticket: TicketRow, { kind, details }: Step): boolean {
  if (kind === 'status') return ticket.closedAt !== null
  if (kind === 'rated') return (details?.rating ?? Infinity) <= POOR_RATING
  return kind === 'note' || kind === 'waiting'
}

export async function tellTenant(
  tx: Context,
  ticket: TicketRow,
  actor: Actor,
  step: Step
): Promise<void> {
  if (step.private || step.quiet || !ticket.tenantId || ticket.tenantId === actor?.id) return
  const shared = step.privateNote ? { ...step, note: null } : step
  await notify(tx, ticket.tenantId, ticket, noticeOf(ticket, actor, shared))
}

/** The owner hears of what needs them, and the assignee of everything but costs. */
export async function tellTeam(
  tx: Context,
  ticket: TicketRow,
  actor: Actor,
  step: Step
): Promise<void> {
  const { ownerId, assigneeId } = ticket
  if (ownerId !== actor?.id && concernsOwner(ticket, step)) {
    await notify(tx, ownerId, ticket, noticeOf(ticket, actor, step))
  }
  if (!assigneeId || [ownerId, actor?.id].includes(assigneeId) || step.kind === 'costs') return
  if (step.kind === 'edited' && ticket.closedAt) return
  const lead = ticket.urgency === 'emergency' ? 'Emergency task' : 'New task'
  const notice = step.assignee
    ? await briefing(tx, ticket, 'assigned', lead)
    : noticeOf(ticket, actor, step)
  await notify(tx, assigneeId, ticket, notice)
}

export async function tellOfLostReports(
  tx: Context,
  group: TicketRow,
  actor: Actor
): Promise<void> {
  const notice = await briefing(tx, group, 'reports_lost', 'No reports left')
  for (const to of new Set([group.ownerId, group.assigneeId])) {
    if (to && to !== actor?.id) await notify(tx, to, group, notice)
  }
}

/** So that no one travels to a job that has gone to someone else. */
export async function tellFormerAssignee(tx: Context, before: TicketRow): Promise<void> {
  if (!before.assigneeId || before.assigneeId === before.ownerId) return
  await notify(tx, before.assigneeId, before, {
    kind: 'unassigned',
    title: `${ticketName(before)} is no longer yours`,
    body: 'It has gone to someone else. There is nothing more for you to do.'
  })
}
