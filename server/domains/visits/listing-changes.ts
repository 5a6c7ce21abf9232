import { eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { visits } from '../../db/schema/visits'
import { job } from '../../jobs/job'
import { lockPeople } from '../people'
import type { ListingEdit } from '../properties'
import { announceSlotsAt, announceVisits } from './announcements'
import { lockOwner, lockUpcoming, type NamedVisit } from './change-queries'
import { confirmedVisitsAt, type OwnListing } from './lookup-queries'
import { narrowOffers } from './narrowing'
import * as notices from './notices'
import { addToReview } from './review-queries'
import { saveVisits } from './save-queries'
import { declineAsPaused, settleRequests } from './settlement'
import { closed } from './states'
import { withdraw } from './withdrawal'

// Each is called once the listing has changed, so a request that waits on the lock finds it so.

export async function cancelVisitsAt(tx: Context, { id, ownerId }: OwnListing): Promise<void> {
  await withdraw(tx, eq(visits.propertyId, id), 'listing_removed')
  await announceSlotsAt(tx, { ownerId, propertyId: id })
}

/** Of where to go, so it spares those with a video call. */
export async function tellVisitors(
  tx: Context,
  listing: OwnListing,
  noticeFor: (visit: NamedVisit) => notices.Notice
): Promise<void> {
  const confirmed = await confirmedVisitsAt(tx, listing)
  for (const visit of confirmed) {
    if (!visit.isVideo) await notices.tell(tx, visit, noticeFor(visit))
  }
  await announceTo(tx, listing, confirmed)
}

const announceTo = (
  tx: Context,
  { id, ownerId }: OwnListing,
  confirmed: NamedVisit[]
): Promise<void> => announceVisits(tx, [{ ownerId, propertyId: id }, ...confirmed])

/** Declines the waiting requests, ends the offers, and leaves the confirmed visits to the team. */
async function pauseVisitsAt(tx: Context, { id, ownerId }: OwnListing): Promise<void> {
  const upcoming = await lockUpcoming(tx, eq(visits.propertyId, id))
  const declined: NamedVisit[] = []
  for (const visit of upcoming) {
    if (visit.status === 'pending') declined.push(await declineAsPaused(tx, visit))
  }
  const lost = upcoming.filter(({ ending }) => ending)
  const proposed = upcoming.filter(({ ending, otherTimes }) => !ending && otherTimes.length)
  await saveVisits(tx, ...declined, ...lost.map((visit) => closed(visit, tx.clock.now())))
  for (const was of proposed) {
    await saveVisits(tx, (await narrowOffers(tx, was, { by: 'owner' }, () => false)) ?? was)
  }
  await notices.tellOfDeclined(tx, ownerId, declined)
  await addToReview(
    tx,
    upcoming.filter(({ status }) => status === 'confirmed'),
    null
  )
}

export async function applyListingEditToVisits(
  tx: Context,
  { before: was, after: next, hasMoved }: ListingEdit & { hasMoved: boolean }
): Promise<void> {
  const isNowPaused = was.status === 'available' && next.status !== 'available'
  const hasFewerHours = next.slotStart > was.slotStart || next.slotEnd < was.slotEnd
  if (isNowPaused || hasFewerHours || hasMoved) await lockPeople(tx, was.ownerId)

  if (isNowPaused) await pauseVisitsAt(tx, was)
  else if (hasFewerHours) await settleRequests(tx, was.ownerId)

  if (hasMoved) {
    const address = [next.address, next.area, next.city].filter(Boolean).join(', ')
    await tellVisitors(tx, was, (visit) => notices.placeChanged(visit, address))
  } else if (next.status !== was.status) {
    await announceTo(tx, was, await confirmedVisitsAt(tx, was))
  }
  await announceSlotsAt(tx, { ownerId: was.ownerId, propertyId: was.id })
}

/** An upgrade from 0.2.0 schedules it for each owner with requests or offers. */
export const settleStoredRequests = job<{ ownerId: string }>(
  'visits.settle-requests',
  async (tx, { ownerId }) => {
    await lockOwner(tx, ownerId)
    await settleRequests(tx, ownerId)
  }
)
