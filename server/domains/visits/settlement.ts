import { isLive, slotRule, timesTooClose, withoutNotice, type SlotRule } from '@/contract/visits'

import type { Context } from '../../context'
import type { Author } from './access'
import { lockRequestsAndOffers, lockRequestsFor, type NamedVisit } from './change-queries'
import { scheduleNextVisitJob } from './jobs'
import { relativesOf } from './lookup-queries'
import * as notices from './notices'
import { saveVisits } from './save-queries'
import { readSchedule, type ListingSchedule } from './schedule-queries'
import {
  closed,
  ended,
  feedbackOf,
  isAmong,
  listedAfterLoss,
  waitingOn,
  withEvent,
  type Closing
} from './states'

/** A request stays pending on the choices that are still open, and falls through without any. */
export async function narrowChoices(
  tx: Context,
  request: NamedVisit,
  isOpen: (time: Date) => boolean,
  loss: Pick<Closing, 'kind' | 'text'>
): Promise<NamedVisit> {
  const at = tx.clock.now()
  const open = request.choices.filter(isOpen)
  const times = request.choices.filter((time) => !isOpen(time))
  if (!times.length) return request
  if (!open.length) {
    const lost = ended(request, { ...loss, by: null, at })
    await notices.tell(tx, lost, ...notices.fellThrough(lost))
    return lost
  }
  const standing = withEvent(
    { ...request, ...waitingOn(open) },
    { kind: 'time_lost', by: null, at, times }
  )
  await notices.tell(tx, standing, notices.backupStands(standing, times))
  return standing
}

/** Takes from other requests the times that this confirmed visit rules out. */
export async function settleRivals(
  tx: Context,
  visit: NamedVisit,
  { rules }: ListingSchedule
): Promise<void> {
  const tooClose = timesTooClose(visit.slotStart, rules).map((time) => new Date(time))
  const settled: NamedVisit[] = []
  for (const rival of await lockRequestsFor(tx, visit, tooClose)) {
    const hasSameListing = rival.propertyId === visit.propertyId
    const hasSameHost = rival.hostId === visit.hostId
    if (!hasSameListing && !hasSameHost && rival.tenantId !== visit.tenantId) continue

    const ruledOut = hasSameHost && !hasSameListing ? tooClose : [visit.slotStart]
    const kind = hasSameListing || hasSameHost ? 'slot_lost' : 'tenant_busy'
    const narrowed = await narrowChoices(tx, rival, (time) => !isAmong(time, ruledOut), { kind })
    if (narrowed !== rival) settled.push(narrowed)
  }
  await saveVisits(tx, ...settled)
  await notices.markAnswered(
    tx,
    settled.filter(({ ending }) => ending)
  )
}

/** A time that passed while its move waited was not kept, unless the visitor gave a verdict. */
const isReplaceable = (visit: NamedVisit): boolean =>
  isLive(visit.status) || (visit.status === 'done' && !feedbackOf(visit))

/**
 * Does all that follows from a visit being confirmed: it releases the time that the visit replaces
 * and settles its rivals. The caller stores the visit itself.
 */
export async function takeSlot(
  tx: Context,
  visit: NamedVisit,
  schedule: ListingSchedule
): Promise<{ isMove: boolean }> {
  const { now: at } = schedule
  const relatives = visit.requestId === visit.id ? [] : await relativesOf(tx, visit)
  const replaced = relatives.filter(isReplaceable)
  await saveVisits(tx, ...replaced.map((each) => ended(each, { kind: 'moved', by: null, at })))
  const released = replaced.find(({ status }) => status === 'confirmed')
  if (released && released.hostId !== visit.hostId) {
    await notices.tell(tx, released, notices.takenOverBy(released, visit))
    await notices.tell(tx, visit, notices.hostChanged(visit))
  }
  await settleRivals(tx, visit, schedule)
  await scheduleNextVisitJob(tx, visit, at)
  return { isMove: !!released }
}

export async function declineAsPaused(tx: Context, request: NamedVisit): Promise<NamedVisit> {
  const at = tx.clock.now()
  const text = 'This listing is not taking visits for now.'
  const declined = closed(ended(request, { kind: 'declined', by: 'owner', at, text }), at)
  await notices.tell(tx, declined, ...notices.fellThrough(declined))
  return declined
}

/** Takes back those of a visit's offers that are ahead and not kept. It gives nothing if none is. */
export async function narrowOffers(
  tx: Context,
  was: NamedVisit,
  author: Author,
  isKept: (time: Date) => boolean
): Promise<NamedVisit | undefined> {
  const at = tx.clock.now()
  const offered = was.otherTimes.filter((time) => time > at)
  const times = offered.filter((time) => !isKept(time))
  if (!times.length) return undefined
  const otherTimes = offered.filter(isKept)
  const visit = withEvent(
    { ...was, otherTimes, listedUntil: listedAfterLoss(at, otherTimes) },
    { kind: 'time_lost', ...author, at, times }
  )
  await notices.tell(tx, visit, notices.offerWithdrawn(visit, times))
  return visit
}

/** A request goes by its own host, and an offer by the listing's. */
const hostOfTimes = (visit: NamedVisit): string | undefined =>
  visit.ending ? visit.listing.hostId : visit.hostId

/** Why a request lost its times to its host's hours. */
export const hostNotFree = ({ hostId, ownerId }: NamedVisit): Pick<Closing, 'kind' | 'text'> => ({
  kind: 'slot_lost',
  text: `The ${hostId === ownerId ? 'owner' : 'host'} no longer takes visits at that time.`
})

/**
 * Settles the requests and offers that the present rules would refuse, under the owner's lock. A
 * manager's change of their own hours reaches only the times that they would show.
 */
export async function settleRequests(
  tx: Context,
  ownerId: string,
  changedBy = ownerId
): Promise<void> {
  const managerId = changedBy === ownerId ? undefined : changedBy
  const rules = new Map<string, SlotRule>()
  const declined: NamedVisit[] = []
  const changed: NamedVisit[] = []

  for (const visit of await lockRequestsAndOffers(tx, ownerId)) {
    const hostId = hostOfTimes(visit)
    if (managerId && hostId !== managerId) continue
    const key = visit.propertyId + hostId
    const rule =
      rules.get(key) ??
      slotRule(withoutNotice(await readSchedule(tx, visit.propertyId, { hostId })))
    rules.set(key, rule)
    const isOpen = (time: Date): boolean => !rule.whyNot(time)

    if (visit.ending) {
      const narrowed = await narrowOffers(tx, visit, { by: 'owner', managerId }, isOpen)
      if (narrowed) changed.push(narrowed)
      continue
    }
    const settled = visit.listing.isPaused
      ? await declineAsPaused(tx, visit)
      : await narrowChoices(tx, visit, isOpen, hostNotFree(visit))
    if (settled !== visit) changed.push(settled)
    if (settled.ending) declined.push(settled)
  }
  await saveVisits(tx, ...changed)
  await notices.tellOfDeclined(tx, changedBy, declined)
}
