import { NOBODY_CHOSEN, type WaitingChange } from '@/contract/tickets/inputs'
import { awaitedAmong, waitingNoteReaders } from '@/contract/tickets/rules'
import { dayOf } from '@/contract/time'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { conflict, invalid } from '../../errors'
import { lockFor } from './access'
import { reportsUnder, type LoadedTicket } from './queries'
import { waitingStep, NOT_WAITING, type Author, type WaitingState } from './steps'
import { applyStep, writeStep } from './timeline'

const isSameWait = (one: WaitingState, other: WaitingState): boolean =>
  one.waitingOn === other.waitingOn && one.waitingUntil === other.waitingUntil

/** The reports whose residents a group is to wait for. They need naming when there is a choice. */
function reportsMeant(reports: LoadedTicket[], { waitingOn, reportIds }: WaitingChange): string[] {
  if (waitingOn !== 'tenant') return []
  const all = reports.map(({ id }) => id)
  const meant = reportIds ?? (all.length > 1 ? awaitedAmong(reports) : all)
  if (meant.some((id) => !all.includes(id))) {
    throw invalid('reportIds', 'One of those reports is not in this group')
  }
  if (all.length && !meant.length) throw invalid('reportIds', NOBODY_CHOSEN)
  return all.filter((id) => meant.includes(id))
}

/** The group's wait, if it concerns everyone and the report has none of its own. */
export const waitToShare = (group: LoadedTicket, report: LoadedTicket): WaitingState | undefined =>
  group.waitingOn && group.waitingOn !== 'tenant' && !report.waitingOn ? group : undefined

export async function changeWaiting(
  tx: Context,
  author: Author,
  ticket: LoadedTicket,
  sent: WaitingChange,
  takeStep = applyStep
): Promise<LoadedTicket> {
  const { waitingOn, note } = sent
  const next = { waitingOn, waitingUntil: (waitingOn && sent.waitingUntil) ?? null }
  const reports = ticket.reportCount ? await reportsUnder(tx, ticket.id) : []
  const [awaited, meant] = [awaitedAmong(reports), reportsMeant(reports, sent)]
  // A report can have come into the group waiting for its resident, while the group waits for more.
  const stillAwaited = [ticket.waitingOn, waitingOn].includes('tenant') ? [] : awaited
  const isSame =
    isSameWait(ticket, next) && (waitingOn !== 'tenant' || awaited.join() === meant.join())
  if (isSame && !note) return ticket

  const readers = waitingNoteReaders(ticket.waitingOn, waitingOn)
  const changed = await takeStep(tx, author, ticket, {
    ...waitingStep(next, meant),
    note,
    privateNote: readers === 'team' && !!note,
    private: readers === 'team' && isSame
  })

  for (const report of reports) {
    const isBystander = readers === 'awaited' && !(waitingOn ? meant : awaited).includes(report.id)
    const theirs = stillAwaited.includes(report.id) ? report : isBystander ? NOT_WAITING : next
    const theirNote = isBystander || readers === 'team' ? null : note
    if (isSameWait(report, theirs) && !theirNote) continue
    await writeStep(tx, author, report, {
      ...waitingStep(theirs),
      note: theirNote,
      quiet: isBystander
    })
  }

  const remaining = reports.find(({ id }) => stillAwaited.includes(id))
  if (!remaining || waitingOn) return changed
  return takeStep(tx, author, changed, waitingStep(remaining, stillAwaited))
}

export async function setWaiting(
  tx: Context,
  actor: Actor,
  id: string,
  sent: WaitingChange
): Promise<void> {
  const ticket = await lockFor(tx, actor, 'plan', id)
  if (sent.waitingUntil && sent.waitingUntil < dayOf(tx.clock.now())) {
    throw invalid('waitingUntil', 'Pick today or a later day')
  }
  const isBackToQuote = !!ticket.waitingQuoteId && !sent.waitingOn
  if (isBackToQuote && ticket.waitingOn === 'owner') {
    throw conflict('ticket_state', 'This waits until the quote is approved or declined')
  }
  const changed = await changeWaiting(tx, actor, ticket, sent)
  if (isBackToQuote) await changeWaiting(tx, null, changed, { waitingOn: 'owner' }, writeStep)
}
