import { isLive, slotRule, withoutNotice } from '@/contract/visits'

import type { Context } from '../../context'
import { lockRivals, saveVisits, upcomingOf, type NamedVisit } from './change-queries'
import { windClock } from './clockwork'
import type { ListingDiary } from './diary-queries'
import * as notices from './notices'
import { ended, isSameTime, waitingOn, withEvent } from './states'

/** The tenant's other live visits under the same calendar entry. */
export async function liveRelativesOf(tx: Context, visit: NamedVisit): Promise<NamedVisit[]> {
  const upcoming = await upcomingOf(tx, visit.tenantId)
  return upcoming.filter(
    ({ id, calendarUid, status }) =>
      id !== visit.id && calendarUid === visit.calendarUid && isLive(status)
  )
}

function openChoices(rival: NamedVisit, winner: NamedVisit, diary: ListingDiary): Date[] {
  if (rival.ownerId !== winner.ownerId) {
    return rival.choices.filter((time) => !isSameTime(time, winner.slotStart))
  }
  const rule = slotRule(withoutNotice({ ...diary, listing: rival.listing, tenantVisits: [] }))
  return rival.choices.filter((time) => !rule.obstacleTo(time))
}

/** A rival stays pending on its backups that are still free, and falls through without any. */
async function settle(
  tx: Context,
  rival: NamedVisit,
  winner: NamedVisit,
  diary: ListingDiary
): Promise<NamedVisit> {
  const cause = { by: null, at: diary.now }
  const open = openChoices(rival, winner, diary)
  if (!open.length) {
    const kind = rival.ownerId === winner.ownerId ? 'slot_lost' : 'tenant_busy'
    const lost = ended(rival, { ...cause, kind })
    await notices.tell(tx, lost, ...notices.fellThrough(lost))
    return lost
  }
  const times = rival.choices.filter((time) => !open.includes(time))
  const standing = withEvent(
    { ...rival, ...waitingOn(open) },
    { ...cause, kind: 'time_lost', times }
  )
  await notices.tell(tx, standing, notices.backupStands(standing, times))
  return standing
}

/**
 * Does all that follows from a visit being confirmed: it releases the time that the visit replaces
 * and settles its rivals. `diary` is as it was before. The caller stores the visit itself.
 */
export async function takeSlot(tx: Context, visit: NamedVisit, diary: ListingDiary): Promise<void> {
  const { now } = diary
  const relatives = visit.replacesId ? await liveRelativesOf(tx, visit) : []
  const moved = relatives.map((each) => ended(each, { kind: 'moved', by: null, at: now }))
  const released = relatives.filter(({ status }) => status === 'confirmed')
  const ownerVisits = diary.ownerVisits
    .filter(({ start }) => !released.some(({ slotStart }) => isSameTime(slotStart, start)))
    .concat({ start: visit.slotStart, propertyId: visit.propertyId })

  const settled: NamedVisit[] = []
  for (const rival of await lockRivals(tx, visit, diary)) {
    if (rival.calendarUid === visit.calendarUid) continue
    settled.push(await settle(tx, rival, visit, { ...diary, ownerVisits }))
  }
  await saveVisits(tx, ...moved, ...settled)
  await windClock(tx, visit, now)
  notices.announceSlots(tx, visit.ownerId)
}
