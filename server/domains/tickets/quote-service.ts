import { randomUUID } from 'node:crypto'

import { formatRupees } from '@/contract/money'
import { billAboveQuote, isWithinLimit, MAX_QUOTES } from '@/contract/tickets/quote-rules'
import type { NewQuote, QuoteLimits } from '@/contract/tickets/quotes'
import { isReport } from '@/contract/tickets/rules'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { conflict, forbidden, found } from '../../errors'
import { notify } from '../notifications'
import { readPerson } from '../people'
import { lockFor, lockTicket, sideOf } from './access'
import { besides, briefingOn, settleQuoteNotices } from './notices'
import { teamOf, updateTicket, type LoadedTicket } from './queries'
import { limitsOf, whyNotAnswer } from './quote-limits'
import { amountOf, quoteEventsOf } from './quote-queries'
import { NO_QUOTE, NOT_WAITING, type Author } from './steps'
import { applyStep, writeEvent, writeStep } from './timeline'
import { changeWaiting } from './waiting'

/** All that residents learn of a quote. The team and the worker are told of the quote itself. */
async function showWait(tx: Context, ticket: LoadedTicket): Promise<LoadedTicket> {
  const { waitingQuoteId, waitingOn, waitingUntil, waitBehindQuote } = ticket
  if (!!waitingQuoteId === (waitingOn === 'owner')) return ticket
  const next = waitingQuoteId ? ({ waitingOn: 'owner' } as const) : (waitBehindQuote ?? NOT_WAITING)
  const changed = await changeWaiting(tx, null, ticket, next, writeStep)
  // The residents whom a group waited for may have left it by the time of the answer.
  const comesBack = waitingOn === 'part' || (waitingOn === 'tenant' && isReport(ticket))
  if (!comesBack) return changed
  return updateTicket(tx, changed, { waitBehindQuote: { waitingOn, waitingUntil } })
}

function writeAnswer(
  tx: Context,
  author: Author,
  ticket: LoadedTicket,
  kind: 'quote_approved' | 'quote_declined',
  { note, ...details }: { quoteId: string; amount: number; note?: string | null }
): Promise<LoadedTicket> {
  const approved = kind === 'quote_approved' && { approvedAmount: details.amount }
  const changes = { waitingQuoteId: null, ...approved }
  return applyStep(tx, author, ticket, { kind, private: true, note, details, changes })
}

async function askForAnswer(
  tx: Context,
  actor: Actor,
  ticket: LoadedTicket,
  amount: number,
  limits: QuoteLimits
): Promise<void> {
  const worker = await readPerson(tx, ticket.assigneeId as string)
  const { values, subject } = briefingOn(ticket, [worker.id])
  const canAnswer = teamOf(ticket).filter((each) => !whyNotAnswer(each, ticket, amount, limits))
  await notify(tx, besides(actor, canAnswer), {
    kind: 'ticket.quoted',
    values: { ...values, amount, workerName: worker.name },
    subject
  })
}

export async function sendQuote(
  tx: Context,
  actor: Actor,
  id: string,
  { amount, note, photos }: NewQuote
): Promise<void> {
  const before = await lockFor(tx, actor, 'quote', id)
  if (before.assigneeId !== actor.id && !before.jobState)
    throw forbidden('Staff send their own quotes')
  if (before.quoteCount >= MAX_QUOTES) {
    throw conflict('too_many_quotes', `One ticket takes at most ${MAX_QUOTES} quotes`)
  }

  const quoteId = randomUUID()
  const ticket = await applyStep(tx, actor, before, {
    ...{ id: quoteId, kind: 'quoted', private: true, isWorkers: true },
    ...{ note, photoIds: photos, details: { amount } },
    changes: {
      waitingQuoteId: quoteId,
      approvedAmount: before.approvedAmount ?? 0,
      quoteCount: before.quoteCount + 1
    }
  })

  const limits = await limitsOf(tx, ticket.ownerId)
  if (isWithinLimit(amount, limits.automaticLimit)) {
    const approved = await writeAnswer(tx, null, ticket, 'quote_approved', { quoteId, amount })
    if (before.waitingQuoteId) await showWait(tx, approved)
    return
  }
  await showWait(tx, ticket)
  await askForAnswer(tx, actor, ticket, amount, limits)
}

/** A quote never changes, so its id names the amount that was seen. */
export async function answerQuote(
  tx: Context,
  actor: Actor,
  kind: 'quote_approved' | 'quote_declined',
  { id, quoteId }: { id: string; quoteId: string },
  note?: string | null
): Promise<void> {
  const ticket = await lockTicket(tx, actor, id)
  if (sideOf(actor, ticket) !== 'team') throw forbidden()
  const events = await quoteEventsOf(tx, id)
  const amount = amountOf(found(events.filter((it) => it.kind === 'quoted' && it.id === quoteId)))

  if (ticket.waitingQuoteId !== quoteId) {
    const answer = events.find(({ details }) => details.quoteId === quoteId)
    if (answer?.kind === kind) return
    if (answer) {
      const outcome = answer.kind === 'quote_approved' ? 'approved' : 'declined'
      throw conflict('quote_answered', `This quote has already been ${outcome}`)
    }
    const newer = events.find((event) => event.id === ticket.waitingQuoteId)
    throw conflict(
      'quote_changed',
      newer ? `The quote is now ${formatRupees(amountOf(newer))}` : 'This quote no longer stands'
    )
  }
  const refusal = whyNotAnswer(actor.id, ticket, amount, await limitsOf(tx, ticket.ownerId))
  if (refusal) throw forbidden(refusal)

  await showWait(tx, await writeAnswer(tx, actor, ticket, kind, { quoteId, amount, note }))
}

/** For a worker who will not do the job after all. */
export async function withdrawQuote(tx: Context, ticket: LoadedTicket): Promise<LoadedTicket> {
  if (!ticket.waitingQuoteId) return ticket
  await settleQuoteNotices(tx, ticket)
  return showWait(tx, await updateTicket(tx, ticket, { waitingQuoteId: null }))
}

/** For a ticket whose costs have just changed. */
export async function flagHighBill(tx: Context, actor: Actor, ticket: LoadedTicket): Promise<void> {
  const above = billAboveQuote(ticket)
  if (!above) return
  const { values, subject } = briefingOn(ticket)
  await notify(tx, besides(actor, teamOf(ticket)), {
    kind: 'ticket.bill_above_quote',
    values: { ...values, bill: ticket.partsCost + ticket.labourCost, above },
    subject
  })
}

/** Copies the report's approved quote, with its approval, and any that waits. */
async function copyQuotes(
  tx: Context,
  actor: Actor,
  report: LoadedTicket,
  before: LoadedTicket
): Promise<LoadedTicket> {
  const events = await quoteEventsOf(tx, report.id)
  const approval = report.approvedAmount
    ? events.findLast(({ kind }) => kind === 'quote_approved')
    : undefined
  const standing = [approval?.details.quoteId, report.waitingQuoteId].filter(Boolean)
  const copyIds = new Map(standing.map((quoteId) => [quoteId, randomUUID()]))
  const group = await updateTicket(tx, before, {
    waitingQuoteId: copyIds.get(report.waitingQuoteId) ?? null,
    approvedAmount: report.approvedAmount,
    quoteCount: before.quoteCount + standing.length
  })
  for (const event of events.filter((each) => each === approval || copyIds.has(each.id))) {
    const { kind, note, details, actorId, actorName, photoIds } = event
    const author = actorId ? { id: actorId, name: actorName ?? '' } : null
    const copy = { id: copyIds.get(event.id), kind, note, private: true }
    const pointed = { ...details, quoteId: copyIds.get(details.quoteId) }
    await writeEvent(tx, author, group, group, { ...copy, details: pointed }, photoIds)
  }
  const waiting = events.find(({ id }) => id === report.waitingQuoteId)
  if (waiting) {
    await askForAnswer(tx, actor, group, amountOf(waiting), await limitsOf(tx, group.ownerId))
  }
  return showWait(tx, group)
}

/**
 * For reports about to join a group. One fault has one price, so a group that has none takes over
 * the first that its own worker gave, and the rest are withdrawn.
 */
export async function mergeQuotes(
  tx: Context,
  actor: Actor,
  before: LoadedTicket,
  joining: LoadedTicket[]
): Promise<[group: LoadedTicket, reports: LoadedTicket[]]> {
  const hasPrice = (each: LoadedTicket): boolean => !!(each.waitingQuoteId || each.approvedAmount)
  const source = joining.find((each) => hasPrice(each) && each.assigneeId === before.assigneeId)
  const group = source && !hasPrice(before) ? await copyQuotes(tx, actor, source, before) : before
  const reports: LoadedTicket[] = []
  for (const report of joining) {
    const bare = report.approvedAmount === null ? report : await updateTicket(tx, report, NO_QUOTE)
    if (report.waitingQuoteId) await settleQuoteNotices(tx, report)
    const waitsNoMore = report.waitingQuoteId && !group.waitingQuoteId
    reports.push(waitsNoMore ? await showWait(tx, bare) : bare)
  }
  return [group, reports]
}
