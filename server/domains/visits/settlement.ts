import {
  isLive,
  slotRule,
  withoutNotice,
  type HostSchedule,
  type SlotRule
} from '@/contract/visits'

import type { Context } from '../../context'
import { lockRivals, lockRequestsAndOffers, saveVisits, type NamedVisit } from './change-queries'
import { windClock } from './clockwork'
import { readDiary, type ListingDiary } from './diary-queries'
import { relativesOf } from './lookup-queries'
import * as notices from './notices'
import {
  closed,
  ended,
  feedbackOf,
  isSameTime,
  listedAfterLoss,
  waitingOn,
  withEvent,
  type Closing
} from './states'

/** Gives those of a request's choices, or of a refusal's offers, that could still be confirmed. */
function openChoicesUnder(diary: HostSchedule): (request: NamedVisit) => Date[] {
  const rules = new Map<string, SlotRule>()
  return ({ listing, choices, otherTimes }) => {
    const rule =
      rules.get(listing.id) ?? slotRule(withoutNotice({ ...diary, listing, tenantVisits: [] }))
    rules.set(listing.id, rule)
    return [...choices, ...otherTimes].filter((time) => !rule.obstacleTo(time))
  }
}

/** A request stays pending on the choices that are still open, and falls through without any. */
async function narrow(
  tx: Context,
  request: NamedVisit,
  open: Date[],
  loss: Closing
): Promise<NamedVisit> {
  if (!open.length) {
    const lost = ended(request, loss)
    await notices.tell(tx, lost, ...notices.fellThrough(lost))
    return lost
  }
  const times = request.choices.filter((time) => !open.includes(time))
  const standing = withEvent(
    { ...request, ...waitingOn(open) },
    { kind: 'time_lost', by: null, at: loss.at, times }
  )
  await notices.tell(tx, standing, notices.backupStands(standing, times))
  return standing
}

/** A time that passed while its move waited was not kept, unless the visitor gave a verdict. */
const isReplaceable = (visit: NamedVisit): boolean =>
  isLive(visit.status) || (visit.status === 'done' && !feedbackOf(visit))

/**
 * Does all that follows from a visit being confirmed: it releases the time that the visit replaces
 * and settles its rivals. `diary` is as it was before. The caller stores the visit itself.
 */
export async function takeSlot(tx: Context, visit: NamedVisit, diary: ListingDiary): Promise<void> {
  const { now: at } = diary
  const relatives = visit.requestId === visit.id ? [] : await relativesOf(tx, visit)
  const replaced = relatives.filter(isReplaceable)
  const moved = replaced.map((each) => ended(each, { kind: 'moved', by: null, at }))
  const released = replaced.filter(({ confirmedAt }) => confirmedAt)
  const hostVisits = diary.hostVisits
    .filter(({ start }) => !released.some(({ slotStart }) => isSameTime(slotStart, start)))
    .concat({ start: visit.slotStart, propertyId: visit.propertyId })
  const openChoices = openChoicesUnder({ ...diary, hostVisits })

  const settled: NamedVisit[] = []
  for (const rival of await lockRivals(tx, visit, diary)) {
    if (rival.requestId === visit.requestId) continue
    const hasSameOwner = rival.ownerId === visit.ownerId
    const open = hasSameOwner
      ? openChoices(rival)
      : rival.choices.filter((time) => !isSameTime(time, visit.slotStart))
    const kind = hasSameOwner ? 'slot_lost' : 'tenant_busy'
    settled.push(await narrow(tx, rival, open, { kind, by: null, at }))
  }
  await saveVisits(tx, ...moved, ...settled)
  await windClock(tx, visit, at)
  notices.announceSlots(tx, visit.ownerId)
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
  isKept: (time: Date) => boolean
): Promise<NamedVisit | undefined> {
  const at = tx.clock.now()
  const offered = was.otherTimes.filter((time) => time > at)
  const times = offered.filter((time) => !isKept(time))
  if (!times.length) return undefined
  const otherTimes = offered.filter(isKept)
  const visit = withEvent(
    { ...was, otherTimes, listedUntil: listedAfterLoss(at, otherTimes) },
    { kind: 'time_lost', by: 'owner', at, times }
  )
  await notices.tell(tx, visit, notices.offerWithdrawn(visit, times))
  return visit
}

/** Settles the requests and offers that the owner's present rules would refuse, under their lock. */
export async function settleRequests(tx: Context, ownerId: string): Promise<void> {
  const requests = await lockRequestsAndOffers(tx, ownerId)
  if (!requests[0]) return
  const diary = await readDiary(tx, requests[0].propertyId, null)
  const openChoices = openChoicesUnder(diary)
  const text = 'The owner no longer takes visits at that time.'
  const loss = { kind: 'slot_lost', by: null, at: diary.now, text } as const

  const settled: NamedVisit[] = []
  const narrowed: NamedVisit[] = []
  for (const visit of requests) {
    const open = openChoices(visit)
    if (visit.ending) {
      const changed = await narrowOffers(tx, visit, (time) => open.includes(time))
      if (changed) narrowed.push(changed)
    } else if (visit.listing.isPaused) {
      settled.push(await declineAsPaused(tx, visit))
    } else if (open.length < visit.choices.length) {
      settled.push(await narrow(tx, visit, open, loss))
    }
  }
  await saveVisits(tx, ...settled, ...narrowed)
  await notices.tellOwnerOfDeclined(
    tx,
    settled.filter(({ ending }) => ending)
  )
}
