import {
  isLive,
  saysLet,
  VISITOR_CANCELLED,
  withoutNotice,
  type Cancellation,
  type Refusal
} from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { conflict, forbidden, invalid } from '../../errors'
import { authorOf } from './access'
import type { NamedVisit } from './change-queries'
import { tellThoseWhoLost } from './freed-time'
import { distinctTimes, lockFor, requireFree, requireOpen } from './guards'
import { relativesOf } from './lookup-queries'
import { narrowOffers } from './narrowing'
import * as notices from './notices'
import { readVisit, type VisitDetail } from './reading-service'
import { saveVisits } from './save-queries'
import { readSchedule } from './schedule-queries'
import { arrivalOf, closed, ended, isAmong, isSameTime } from './states'

/** The tenant's own visits are left out of the check, since they are none of the team's business. */
export async function offerable(
  tx: Context,
  visit: NamedVisit,
  reason: string | null | undefined,
  times: Date[],
  hostId?: string
): Promise<Date[]> {
  if (!times.length) return []
  if (visit.isGuest)
    throw invalid(
      'otherTimes',
      'A visitor with no account cannot take an offer. Change the visit’s time instead'
    )
  if (saysLet(reason)) throw invalid('otherTimes', 'A home that has been let has no times to offer')
  if (times.some((time) => isAmong(time, [visit.slotStart, ...visit.choices]))) {
    throw invalid('otherTimes', 'Offer a different time from the one that was asked for')
  }
  if (visit.standsAt && isAmong(visit.standsAt, times)) {
    throw invalid('otherTimes', 'Their visit already stands at that time')
  }
  const schedule = await readSchedule(tx, visit.propertyId, { hostId, isVideo: visit.isVideo })
  requireOpen(schedule)
  requireFree(withoutNotice(schedule), 'owner', 'otherTimes', times)
  return distinctTimes(times).sort((a, b) => +a - +b)
}

export async function decline(
  tx: Context,
  actor: Actor,
  id: string,
  { reason: text, otherTimes }: Refusal
): Promise<VisitDetail> {
  const request = await lockFor(tx, 'decline', actor, id)
  const times = await offerable(tx, request, text, otherTimes)
  const at = tx.clock.now()
  const answered = { ...request, answeredAt: at }
  const visit = ended(answered, {
    kind: 'declined',
    ...authorOf(actor, request),
    at,
    text,
    times
  })
  await saveVisits(tx, visit)
  await notices.markAnswered(tx, [visit])
  // A home that is let cannot be seen at the time that this request would have moved, either.
  const relatives = saysLet(text) ? await relativesOf(tx, visit) : []
  const standing = relatives.find((each) => each.status === 'confirmed' && !arrivalOf(each))
  if (standing) await cancel(tx, actor, standing.id, { reason: text, otherTimes: [] })
  else await notices.tell(tx, visit, ...notices.fellThrough(visit, actor))
  return readVisit(tx, actor, request)
}

export async function cancel(
  tx: Context,
  actor: Actor,
  id: string,
  input: Cancellation,
  { keepsMoves = false } = {}
): Promise<VisitDetail> {
  const { reason: text, otherTimes = [] } = input ?? {}
  const was = await lockFor(tx, 'cancel', actor, id)
  const author = authorOf(actor, was)
  if (author.by === 'owner' && !text) throw invalid('reason', 'Enter a reason')
  if (author.by === 'tenant' && otherTimes.length)
    throw forbidden('Only the owner or a manager offers times')

  const closing = { kind: `${author.by}_cancelled`, ...author, at: tx.clock.now() } as const
  const visit = ended(was, {
    ...closing,
    text,
    times: await offerable(tx, was, text, otherTimes)
  })
  const heldSlot = was.status === 'confirmed'
  // Its moves, waiting or refused, go with it, and leave asking for a new time to the visit itself.
  const moves = (heldSlot && !keepsMoves ? await relativesOf(tx, was) : [])
    .filter(({ listedUntil }) => listedUntil > closing.at)
    .map((move) =>
      closed(isLive(move.status) ? ended(move, { ...closing, text }) : move, closing.at)
    )
  await saveVisits(tx, visit, ...moves)
  if (author.by === 'owner') await notices.markAnswered(tx, [visit, ...moves])
  await notices.tell(tx, visit, ...notices.fellThrough(visit, actor))
  const isVisitorsChoice = author.by === 'tenant' || text === VISITOR_CANCELLED
  if (heldSlot && isVisitorsChoice) await tellThoseWhoLost(tx, visit)
  return readVisit(tx, actor, was)
}

/** A time that is not on offer needs no withdrawing, unless that is because it has been taken. */
export async function withdrawOffer(
  tx: Context,
  actor: Actor,
  id: string,
  named: Date | undefined
): Promise<VisitDetail> {
  const was = await lockFor(tx, 'withdrawOffer', actor, id)
  const isMeant = (time: Date): boolean => !named || isSameTime(time, named)
  const visit = await narrowOffers(tx, was, authorOf(actor, was), (time) => !isMeant(time))
  if (visit) {
    await saveVisits(tx, visit)
  } else {
    const held = (await relativesOf(tx, was)).find(({ status }) => status === 'confirmed')
    if (held?.replacesId === id && isMeant(held.slotStart)) {
      throw conflict(
        'offer_taken',
        `${was.tenantName} has taken that time. You can cancel the visit.`
      )
    }
  }
  return readVisit(tx, actor, was)
}
