import { isDeepStrictEqual } from 'node:util'

import { HOUR } from '@/contract/time'
import type { Proposal } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { consumeRateLimit, type RateLimit } from '../../rate-limits'
import { authorOf } from './access'
import { offerable } from './answer-service'
import { lockFor } from './guards'
import * as notices from './notices'
import { readVisit, type VisitDetail } from './reading-service'
import { saveVisits } from './save-queries'
import { withEvent } from './states'

// A proposal is the offers of a visit that is still confirmed. It is taken and withdrawn as they are.

const proposalLimit: RateLimit = {
  name: 'visit-proposals',
  max: 200,
  window: HOUR,
  message: 'You have proposed a lot of times. Try again later.'
}

/** It takes the place of any earlier proposal. */
export async function propose(
  tx: Context,
  actor: Actor,
  id: string,
  { otherTimes, reason: text = null }: Proposal
): Promise<VisitDetail> {
  const was = await lockFor(tx, 'propose', actor, id)
  const times = await offerable(tx, was, text, otherTimes, was.hostId)
  if (text || !isDeepStrictEqual(times, was.otherTimes)) {
    await consumeRateLimit(tx, proposalLimit, actor.id)
    const how = { kind: 'time_proposed', ...authorOf(actor, was), at: tx.clock.now() } as const
    const visit = withEvent({ ...was, otherTimes: times }, { ...how, times, text })
    await saveVisits(tx, visit)
    await notices.tell(tx, visit, notices.proposed(visit, actor, text))
  }
  return readVisit(tx, actor, was)
}

export async function keepTime(tx: Context, tenant: Actor, id: string): Promise<VisitDetail> {
  const was = await lockFor(tx, 'keepTime', tenant, id)
  if (was.otherTimes.length) {
    const how = { kind: 'time_kept', by: 'tenant', at: tx.clock.now() } as const
    const visit = withEvent({ ...was, otherTimes: [] }, how)
    await saveVisits(tx, visit)
    await notices.tell(tx, visit, notices.timeKept(visit))
  }
  return readVisit(tx, tenant, was)
}
