import { isLive, slotRule, withoutNotice, type SlotRule } from '@/contract/visits'

import type { Context } from '../../context'
import { lockRequestsAndOffers, type NamedVisit } from './change-queries'
import { scheduleNextVisitJob } from './jobs'
import { relativesOf } from './lookup-queries'
import { narrowChoices, narrowOffers, type Loss } from './narrowing'
import * as notices from './notices'
import { settleRivals, type Group, type Terms } from './rivals'
import { saveVisits } from './save-queries'
import { readSchedule, type ListingSchedule } from './schedule-queries'
import { arrivalOf, closed, ended, feedbackOf, isSameTime } from './states'

/** A time that passed while its move waited was not kept, unless the visitor came or gave a verdict. */
const isReplaceable = (visit: NamedVisit): boolean =>
  !arrivalOf(visit) && (isLive(visit.status) || (visit.status === 'done' && !feedbackOf(visit)))

/** Ends the times that this visit replaces, and says whether one of them was confirmed. */
async function releaseReplaced(tx: Context, visit: NamedVisit, at: Date): Promise<boolean> {
  const relatives = visit.requestId === visit.id ? [] : await relativesOf(tx, visit)
  const replaced = relatives.filter(isReplaceable)
  await saveVisits(tx, ...replaced.map((each) => ended(each, { kind: 'moved', by: null, at })))
  const released = replaced.find(({ status }) => status === 'confirmed')
  if (released && released.hostId !== visit.hostId) {
    await notices.tell(tx, released, notices.takenOverBy(released, visit))
    await notices.tell(tx, visit, notices.hostChanged(visit))
  }
  return !!released
}

/** Gives each the lowest of the slot's seats that is free. */
function seated(group: Group, { hostVisits }: ListingSchedule): Group {
  const [{ propertyId, slotStart }] = group
  const held = hostVisits
    .filter((each) => each.propertyId === propertyId && isSameTime(each.start, slotStart))
    .map(({ seat }) => seat)
  let seat = 0
  return group.map((visit) => {
    do seat++
    while (held.includes(seat))
    return { ...visit, seat }
  }) as Group
}

export interface Placed {
  /** With its seat. The caller stores it. */
  visit: NamedVisit
  isMove: boolean
}

/**
 * Does all that follows from visits being confirmed: it seats them, releases the times that they
 * replace and settles their rivals. The caller has checked that there is room.
 */
export async function takePlaces(
  tx: Context,
  confirmed: Group,
  schedule: ListingSchedule,
  terms?: Terms
): Promise<[Placed, ...Placed[]]> {
  const group = seated(confirmed, schedule)
  const placed: Placed[] = []
  for (const visit of group) {
    placed.push({ visit, isMove: await releaseReplaced(tx, visit, schedule.now) })
    await scheduleNextVisitJob(tx, visit, schedule.now)
  }
  await settleRivals(tx, group, schedule, terms)
  return placed as [Placed, ...Placed[]]
}

export const takeSlot = async (
  tx: Context,
  visit: NamedVisit,
  schedule: ListingSchedule,
  terms?: Terms
): Promise<Placed> => (await takePlaces(tx, [visit], schedule, terms))[0]

export async function declineAsPaused(tx: Context, request: NamedVisit): Promise<NamedVisit> {
  const at = tx.clock.now()
  const text = 'This listing is not taking visits for now.'
  const declined = closed(ended(request, { kind: 'declined', by: 'owner', at, text }), at)
  await notices.tell(tx, declined, ...notices.fellThrough(declined))
  return declined
}

/** A request and a proposal go by their own host, and an offer by the listing's. */
const hostOfTimes = (visit: NamedVisit): string | undefined =>
  visit.ending ? visit.listing.hostId : visit.hostId

/** Why a request lost its times to its host's hours. */
export const hostNotFree = ({ hostId, ownerId }: NamedVisit): Loss => ({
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
    const { propertyId, isVideo } = visit
    const key = `${propertyId} ${hostId} ${isVideo}`
    const rule =
      rules.get(key) ??
      slotRule(withoutNotice(await readSchedule(tx, propertyId, { hostId, isVideo })))
    rules.set(key, rule)
    const isOpen = (time: Date): boolean => !rule.whyNot(time)
    const isFull = ({ slotStart }: NamedVisit): boolean => rule.whyNot(slotStart) === 'taken'

    if (visit.status !== 'pending') {
      const narrowed = await narrowOffers(tx, visit, { by: 'owner', managerId }, isOpen)
      if (narrowed) changed.push(narrowed)
      continue
    }
    const settled = visit.listing.isPaused
      ? await declineAsPaused(tx, visit)
      : await narrowChoices(
          tx,
          visit,
          isOpen,
          isFull(visit) ? { kind: 'slot_lost' } : hostNotFree(visit)
        )
    if (settled !== visit) changed.push(settled)
    if (settled.ending) declined.push(settled)
  }
  await saveVisits(tx, ...changed)
  await notices.tellOfDeclined(tx, changedBy, declined)
}
