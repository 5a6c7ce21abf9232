import {
  closedReasonMessages,
  whyNot,
  slotRule,
  type HostSchedule,
  type ClosedReason,
  type VisitAction,
  type VisitSide
} from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { conflict, forbidden, invalid } from '../../errors'
import { sideOf } from './access'
import { lockVisit, type NamedVisit } from './change-queries'
import { arrivalOf, feedbackOf, noShowsOf } from './states'

/** Locks a visit, and refuses unless this person may do that to it now. */
export async function lockFor(
  tx: Context,
  action: VisitAction,
  actor: Actor,
  id: string
): Promise<NamedVisit> {
  const visit = await lockVisit(tx, actor, id)
  const standing = {
    ...visit,
    feedback: feedbackOf(visit),
    noShows: noShowsOf(visit),
    came: !!arrivalOf(visit),
    isHost: visit.hostId === actor.id
  }
  const side = sideOf(actor, visit)
  const refusal = whyNot(action, side, standing, tx.clock.now())
  if (!refusal) return visit
  if (action === 'signal' && side === 'owner' && !standing.isHost) throw forbidden(refusal)
  if (visit.ending === 'expired') throw conflict('expired', 'This request’s time has passed.')
  throw conflict(`visit_${visit.status}`, refusal)
}

/** For what the team may do only for a visitor whom it added. */
export async function lockGuestVisit(tx: Context, actor: Actor, id: string): Promise<NamedVisit> {
  const visit = await lockVisit(tx, actor, id)
  if (visit.isGuest) return visit
  throw conflict('has_account', `${visit.tenantName} has this visit in their own app.`)
}

export function requireOpen({ takesVisits }: { takesVisits: boolean }): void {
  if (!takesVisits) throw conflict('unavailable', 'This property is not taking visits now.')
}

export function requireVideoOffered(schedule: {
  isVideo?: boolean
  offersVideoCall: boolean
}): void {
  if (schedule.isVideo && !schedule.offersVideoCall) {
    throw conflict('no_video_calls', 'This home is shown in person only.')
  }
}

const BAD_INPUT: ClosedReason[] = ['not_a_slot', 'past', 'too_far']

const toldToTenant: Partial<Record<ClosedReason, string>> = {
  blocked: 'No one can show it then.',
  travel: 'The host has a visit elsewhere around that time.',
  tenant_busy: 'You have another visit at that time.'
}

export function requireFree(
  schedule: HostSchedule,
  side: VisitSide,
  field: string,
  times: Date[]
): void {
  const { whyNot } = slotRule(schedule)
  for (const time of times) {
    const closedReason = whyNot(time)
    if (!closedReason) continue
    const message =
      (side === 'tenant' && toldToTenant[closedReason]) || closedReasonMessages[closedReason]
    throw BAD_INPUT.includes(closedReason)
      ? invalid(field, message, `slot_${closedReason}`)
      : conflict(`slot_${closedReason}`, message)
  }
}

export const distinctTimes = (times: Date[]): Date[] =>
  [...new Set(times.map(Number))].map((time) => new Date(time))
