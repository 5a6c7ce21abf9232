import { announce } from '../../announce'
import type { Context } from '../../context'
import type { PropertyRow } from '../../db/schema/properties'
import { job } from '../../jobs/job'
import { lockPeople } from '../people'
import { lockOwner, lockUpcoming, saveVisits, type NamedVisit } from './change-queries'
import { confirmedVisitsAt, type OwnListing } from './lookup-queries'
import * as notices from './notices'
import { addToReview } from './review-queries'
import { declineAsPaused, settleRequests } from './settlement'
import { closed } from './states'
import { withdraw } from './withdrawal'

// Each is called once the listing has changed, so a request that waits on the lock finds it so.

export async function cancelVisitsAt(tx: Context, { id, ownerId }: OwnListing): Promise<void> {
  await lockPeople(tx, ownerId)
  const cancelled = await withdraw(tx, ['propertyId', id], 'The listing has been removed.')
  for (const visit of cancelled) {
    await notices.tell(tx, visit, notices.withdrawn(visit, 'tenant', true))
  }
  notices.announceSlots(tx, ownerId)
}

export async function tellVisitors(
  tx: Context,
  listing: OwnListing,
  noticeFor: (visit: NamedVisit) => notices.Notice
): Promise<void> {
  const visits = await confirmedVisitsAt(tx, listing)
  for (const visit of visits) await notices.tell(tx, visit, noticeFor(visit))
  announceTo(tx, listing, visits)
}

function announceTo(tx: Context, { ownerId }: OwnListing, visits: NamedVisit[]): void {
  announce(tx, [ownerId, ...visits.map(({ tenantId }) => tenantId)], { topic: 'visit' })
}

/** Declines the waiting requests, ends the offers, and leaves the confirmed visits to the owner. */
async function pauseVisitsAt(tx: Context, { id }: OwnListing): Promise<void> {
  const upcoming = await lockUpcoming(tx, ['propertyId', id])
  const declined: NamedVisit[] = []
  for (const visit of upcoming) {
    if (visit.status === 'pending') declined.push(await declineAsPaused(tx, visit))
  }
  const lost = upcoming.filter(({ ending }) => ending)
  await saveVisits(tx, ...declined, ...lost.map((visit) => closed(visit, tx.clock.now())))
  await notices.tellOwnerOfDeclined(tx, declined)
  await addToReview(
    tx,
    upcoming.filter(({ status }) => status === 'confirmed'),
    null
  )
}

/** Brings a listing's visits in line with an edit of it. */
export async function followListingEdit(
  tx: Context,
  was: PropertyRow,
  next: PropertyRow,
  hasMoved: boolean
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
    announceTo(tx, was, await confirmedVisitsAt(tx, was))
  }
  notices.announceSlots(tx, was.ownerId)
}

/** An upgrade from 0.2.0 schedules it for each owner with requests or offers. */
export const settleStoredRequests = job<{ ownerId: string }>(
  'visits.settle-requests',
  async (tx, { ownerId }) => {
    await lockOwner(tx, ownerId)
    await settleRequests(tx, ownerId)
  }
)
