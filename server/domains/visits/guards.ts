import {
  obstacleMessages,
  whyNot,
  slotRule,
  type HostSchedule,
  type Obstacle,
  type VisitAction,
  type VisitSide
} from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { conflict, invalid } from '../../errors'
import { lockVisit, type NamedVisit } from './change-queries'
import { feedbackOf, noShowsOf } from './states'

export type Party = Actor<VisitSide>

/** Locks a visit, and refuses unless this person may do that to it now. */
export async function lockFor(
  tx: Context,
  action: VisitAction,
  user: Party,
  id: string
): Promise<NamedVisit> {
  const visit = await lockVisit(tx, user.id, id)
  const standing = {
    ...visit,
    feedback: feedbackOf(visit),
    noShows: noShowsOf(visit),
    isHost: visit.ownerId === user.id
  }
  const refusal = whyNot(action, user.role, standing, tx.clock.now())
  if (!refusal) return visit
  if (visit.ending === 'expired') throw conflict('expired', 'This request’s time has passed.')
  throw conflict(`visit_${visit.status}`, refusal)
}

export function requireOpen({ takesVisits }: { takesVisits: boolean }): void {
  if (!takesVisits) throw conflict('unavailable', 'This property is not taking visits now.')
}

const BAD_INPUT: Obstacle[] = ['not_a_slot', 'past', 'too_far']

const toldToTenant: Partial<Record<Obstacle, string>> = {
  blocked: 'The owner is not available then.',
  travel: 'The owner has a visit elsewhere around that time.',
  tenant_busy: 'You have another visit at that time.'
}

export function requireFree(
  diary: HostSchedule,
  side: VisitSide,
  field: string,
  times: Date[]
): void {
  const { obstacleTo } = slotRule(diary)
  for (const time of times) {
    const obstacle = obstacleTo(time)
    if (!obstacle) continue
    const message = (side === 'tenant' && toldToTenant[obstacle]) || obstacleMessages[obstacle]
    throw BAD_INPUT.includes(obstacle)
      ? invalid(field, message, `slot_${obstacle}`)
      : conflict(`slot_${obstacle}`, message)
  }
}

export const distinctTimes = (times: Date[]): Date[] =>
  [...new Set(times.map(Number))].map((time) => new Date(time))
