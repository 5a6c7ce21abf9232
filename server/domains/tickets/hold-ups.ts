import { NOBODY_CHOSEN, type HoldUpChange } from '@/contract/tickets/inputs'
import { awaitedAmong, holdUpReaders } from '@/contract/tickets/rules'
import { dayOf } from '@/contract/time'

import type { Context } from '../../context'
import type { TicketRow } from '../../db/schema/tickets'
import { invalid } from '../../errors'
import { lockFor, type Viewer } from './access'
import { holdUpStep, NO_HOLD_UP, type Actor, type HoldUpState } from './steps'
import { follow, record, reportsUnder } from './timeline'

const isSameHoldUp = (one: HoldUpState, other: HoldUpState): boolean =>
  one.waitingOn === other.waitingOn && one.waitingUntil === other.waitingUntil

/** The reports whose residents a group is to wait on. They need naming when there is a choice. */
function reportsMeant(reports: TicketRow[], { waitingOn, reportIds }: HoldUpChange): string[] {
  if (waitingOn !== 'tenant') return []
  const all = reports.map(({ id }) => id)
  const meant = reportIds ?? (all.length > 1 ? awaitedAmong(reports) : all)
  if (meant.some((id) => !all.includes(id))) {
    throw invalid('reportIds', 'One of those reports is not in this group')
  }
  if (all.length && !meant.length) throw invalid('reportIds', NOBODY_CHOSEN)
  return all.filter((id) => meant.includes(id))
}

/** The group's hold-up, if it concerns everyone and the report has none of its own. */
export const holdUpToShare = (group: TicketRow, report: TicketRow): HoldUpState | undefined =>
  group.waitingOn && group.waitingOn !== 'tenant' && !report.waitingOn ? group : undefined

async function changeHoldUp(
  tx: Context,
  actor: Actor,
  ticket: TicketRow,
  sent: HoldUpChange
): Promise<void> {
  const { waitingOn, note } = sent
  const next = { waitingOn, waitingUntil: (waitingOn && sent.waitingUntil) ?? null }
  const reports = ticket.reportCount ? await reportsUnder(tx, ticket.id) : []
  const [awaited, meant] = [awaitedAmong(reports), reportsMeant(reports, sent)]
  // A report can have come into the group waiting on its resident, while the group waits on more.
  const stillAwaited = [ticket.waitingOn, waitingOn].includes('tenant') ? [] : awaited
  const isSame =
    isSameHoldUp(ticket, next) && (waitingOn !== 'tenant' || awaited.join() === meant.join())
  if (isSame && !note) return

  const readers = holdUpReaders(ticket.waitingOn, waitingOn)
  const changed = await record(tx, actor, ticket, {
    ...holdUpStep(next, meant),
    note,
    privateNote: readers === 'team' && !!note,
    private: readers === 'team' && isSame
  })

  for (const report of reports) {
    const isBystander = readers === 'awaited' && !(waitingOn ? meant : awaited).includes(report.id)
    const theirs = stillAwaited.includes(report.id) ? report : isBystander ? NO_HOLD_UP : next
    const theirNote = isBystander || readers === 'team' ? null : note
    if (isSameHoldUp(report, theirs) && !theirNote) continue
    await follow(tx, actor, report, { ...holdUpStep(theirs), note: theirNote, quiet: isBystander })
  }

  const remaining = reports.find(({ id }) => stillAwaited.includes(id))
  if (remaining && !waitingOn) await record(tx, actor, changed, holdUpStep(remaining, stillAwaited))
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
  await changeHoldUp(tx, user, ticket, sent)
}
