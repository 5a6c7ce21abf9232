import {
  placesLeft,
  slotRule,
  timesTooClose,
  withoutNotice,
  type TurningAway
} from '@/contract/visits'

import { isManagedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { ApiError } from '../../errors'
import { authorOf } from './access'
import { lockRequestsFor, type NamedVisit } from './change-queries'
import { distinctTimes, requireFree } from './guards'
import { narrowChoices, type Loss } from './narrowing'
import * as notices from './notices'
import { saveVisits } from './save-queries'
import { readSchedule, type ListingSchedule } from './schedule-queries'
import { isAmong, isSameTime } from './states'

/** Visits that are being confirmed together: one listing, one host and one start. */
export type Group = [NamedVisit, ...NamedVisit[]]

/** What the person who confirms has said about those who will lose their last time. */
export type Terms = TurningAway & { actor: Actor }

interface Rival {
  request: NamedVisit
  kind: 'slot_lost' | 'tenant_busy'
  ruledOut: Date[]
}

const isTurnedAway = ({ request, kind, ruledOut }: Rival): boolean =>
  kind === 'slot_lost' && request.choices.every((time) => isAmong(time, ruledOut))

/** The schedule as it will be once the group is stored, whether or not it already is. */
function withGroup(schedule: ListingSchedule, group: Group): ListingSchedule {
  const isMember = ({ start, propertyId, seat }: ListingSchedule['hostVisits'][number]): boolean =>
    group.some(
      (visit) =>
        visit.propertyId === propertyId && visit.seat === seat && isSameTime(visit.slotStart, start)
    )
  const members = group.map(({ slotStart: start, propertyId, isVideo, seat = 1 }) => ({
    ...{ start, propertyId },
    ...{ isVideo, seat }
  }))
  const others = schedule.hostVisits.filter((each) => !isMember(each))
  return { ...schedule, hostVisits: [...others, ...members] }
}

async function lockRivals(tx: Context, group: Group, schedule: ListingSchedule): Promise<Rival[]> {
  const [{ slotStart, propertyId, hostId, isVideo }] = group
  const tooClose = timesTooClose(slotStart, schedule.rules).map((time) => new Date(time))
  const hasRoom = !isVideo && placesLeft(schedule)(slotStart) > 0

  return (await lockRequestsFor(tx, group, tooClose)).flatMap((request): Rival[] => {
    const hasVideo = isVideo || request.isVideo
    if (request.propertyId === propertyId) {
      return hasRoom && !hasVideo ? [] : [{ request, kind: 'slot_lost', ruledOut: [slotStart] }]
    }
    if (request.hostId === hostId) {
      return [{ request, kind: 'slot_lost', ruledOut: hasVideo ? [slotStart] : tooClose }]
    }
    const isVisitors = group.some(({ tenantId }) => tenantId === request.tenantId)
    return isVisitors ? [{ request, kind: 'tenant_busy', ruledOut: [slotStart] }] : []
  })
}

/** A manager is told how many wait at the owner's other listings, and nothing more of them. */
function requireAgreed({ actor, turnAwayAtMost = Infinity }: Terms, lost: NamedVisit[]): void {
  const { length: count } = lost
  if (count <= turnAwayAtMost) return
  const requests = lost
    .filter((request) => isManagedBy(actor, request))
    .map(({ tenantName: name, listing: { title }, propertyId, isVideo }) => ({
      ...{ name, title },
      ...{ propertyId, isVideo }
    }))
  const message = `This would turn away ${count} other ${count === 1 ? 'request' : 'requests'}.`
  throw new ApiError(409, 'turns_others_away', message, { turnedAway: { count, requests } })
}

/** Each is offered the times that are free at their own listing. One that suits no one is refused. */
async function offersTo(
  tx: Context,
  group: Group,
  lost: NamedVisit[],
  { actor, otherTimes = [] }: Terms
): Promise<Map<NamedVisit, Partial<Loss>>> {
  const offers = new Map<NamedVisit, Partial<Loss>>()
  if (!otherTimes.length) return offers
  const schedules = new Map<string, ListingSchedule>()
  for (const request of lost.filter((each) => isManagedBy(actor, each))) {
    const { propertyId, isVideo } = request
    const key = `${propertyId} ${isVideo}`
    const schedule =
      schedules.get(key) ?? withGroup(await readSchedule(tx, propertyId, { isVideo }), group)
    schedules.set(key, schedule)
    const { whyNot } = slotRule(withoutNotice(schedule))
    const times = distinctTimes(otherTimes).filter((time) => !whyNot(time))
    times.sort((a, b) => +a - +b)
    if (times.length) offers.set(request, { ...authorOf(actor, request), times })
  }
  const offered = [...offers.values()].flatMap(({ times = [] }) => times)
  const unsuitable = otherTimes.filter((time) => !isAmong(time, offered))
  const [first] = schedules.values()
  if (first) requireFree(withoutNotice(first), 'owner', 'otherTimes', unsuitable)
  return offers
}

/** Takes from other requests the times that these confirmed visits rule out. */
export async function settleRivals(
  tx: Context,
  group: Group,
  schedule: ListingSchedule,
  terms?: Terms
): Promise<void> {
  const rivals = await lockRivals(tx, group, withGroup(schedule, group))
  const lost = rivals.filter(isTurnedAway).map(({ request }) => request)
  if (terms) requireAgreed(terms, lost)
  const offers = terms && (await offersTo(tx, group, lost, terms))

  const settled: NamedVisit[] = []
  for (const { request, kind, ruledOut } of rivals) {
    const loss = { kind, ...offers?.get(request) }
    const narrowed = await narrowChoices(tx, request, (time) => !isAmong(time, ruledOut), loss)
    if (narrowed !== request) settled.push(narrowed)
  }
  await saveVisits(tx, ...settled)
  await notices.markAnswered(
    tx,
    settled.filter(({ ending }) => ending)
  )
}
