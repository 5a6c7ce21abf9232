import { dueTime, repairSteps } from '@/contract/tickets/rules'
import { urgencies, type Urgency } from '@/contract/tickets/terms'

import { onlyRow } from '../../db/database'
import type { TicketRow } from '../../db/schema/tickets'

// What a group takes from its reports.

export type Facts = Pick<TicketRow, 'createdAt' | 'assignedAt' | 'category' | 'urgency' | 'dueAt'>
/** `isPressing`: the team grouped it after last setting the group's urgency or due time. */
export type Member = Facts & { isPressing: boolean }
type Maybe<Value> = Value | null | undefined

export const earliest = (instants: Maybe<Date>[]): Date | undefined =>
  instants.filter((instant) => !!instant).sort((left, right) => +left - +right)[0]

const mostUrgent = (among: Maybe<Urgency>[]): Urgency | undefined =>
  urgencies.find((urgency) => among.includes(urgency))

/** A tie goes to a trade over Other, and then to the first report. */
function commonestCategory(reports: Facts[]): Facts['category'] | undefined {
  const weightOf = ({ category }: Facts): number =>
    reports.filter((each) => each.category === category).length - (category === 'other' ? 0.5 : 0)
  return [...reports].sort(
    (left, right) => weightOf(right) - weightOf(left) || +left.createdAt - +right.createdAt
  )[0]?.category
}

/** The oldest, most urgent and soonest due of these, in their commonest category. */
export function combined(all: Facts[]): Facts {
  const first = onlyRow(all)
  return {
    createdAt: earliest(all.map((each) => each.createdAt)) ?? first.createdAt,
    assignedAt: earliest(all.map((each) => each.assignedAt)) ?? null,
    category: commonestCategory(all) ?? first.category,
    urgency: mostUrgent(all.map((each) => each.urgency)) ?? first.urgency,
    dueAt: earliest(all.map((each) => each.dueAt)) ?? first.dueAt
  }
}

export const categoryOf = (group: TicketRow, reports: Facts[]): Facts['category'] =>
  group.chosenCategory ?? commonestCategory(reports) ?? group.category

/** Only the newcomers press it, so that what the team decided about the others stands. */
export const factsOnJoining = (group: TicketRow, joining: Facts[], earlier: Facts[]): Facts => ({
  ...combined([group, ...joining]),
  category: categoryOf(group, [...earlier, ...joining])
})

/** Gives back what a report brought, and never presses harder. `own` is the group's own past. */
export function factsOnUngrouping(
  group: TicketRow,
  own: Pick<Facts, 'createdAt' | 'assignedAt'>,
  left: Member[]
): Facts {
  const pressing = left.filter((each) => each.isPressing)
  const needed = mostUrgent([group.chosenUrgency, ...pressing.map((each) => each.urgency)])
  const urgency = needed && mostUrgent([needed, group.urgency]) !== needed ? needed : group.urgency
  const dueAt =
    earliest([group.chosenDueAt, ...pressing.map((each) => each.dueAt)]) ??
    dueTime(own.createdAt, urgency)
  return {
    ...combined([{ ...group, ...own }, ...left]),
    category: categoryOf(group, left),
    urgency,
    dueAt: dueAt > group.dueAt ? dueAt : group.dueAt
  }
}

export const furthestOf = <Report extends TicketRow>(reports: Report[]): Report =>
  reports.reduce((lead, each) =>
    repairSteps.indexOf(each.status) > repairSteps.indexOf(lead.status) ? each : lead
  )

/** The group's own while it is still to come, then the reports' next, then any that has passed. */
export function repairTimeOf(group: TicketRow, joining: TicketRow[], now: Date): Date | null {
  if (group.repairAt && group.repairAt > now) return group.repairAt
  const times = joining.map(({ repairAt }) => repairAt)
  return earliest(times.filter((at) => at && at > now)) ?? group.repairAt ?? earliest(times) ?? null
}

/** A wait for a part or for the owner concerns everyone, so it comes before one for a resident. */
export const widestWait = (reports: TicketRow[]): TicketRow | undefined =>
  reports.find(({ waitingOn }) => waitingOn && waitingOn !== 'tenant') ??
  reports.find(({ waitingOn }) => waitingOn)
