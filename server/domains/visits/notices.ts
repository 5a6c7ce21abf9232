import { socketEvents, type Change } from '@/contract/realtime'
import { formatDayAndTime, formatTime } from '@/contract/time'
import {
  listTimes,
  otherSide,
  reminderText,
  visitPath,
  visitReviewPath,
  type FeedbackInput,
  type ReminderKind,
  type Signal,
  type VisitSide
} from '@/contract/visits'

import { emitToRooms } from '../../announce'
import type { Context } from '../../context'
import { userRoom } from '../../gateways/realtime'
import { push } from '../../gateways/push'
import type { NamedVisit } from './change-queries'
import type { OwnListing } from './lookup-queries'

export const SLOTS_ROOM = 'slots:'

/** Refreshes every open slot picker at any of this owner's listings. */
export function announceSlots(ctx: Context, ownerId: string): void {
  const change: Change = { topic: 'slots' }
  emitToRooms(ctx, [SLOTS_ROOM + ownerId, userRoom(ownerId)], socketEvents.changed, change)
}

export interface Notice {
  to: VisitSide
  kind: string
  title: string
  body: string
}

const notify = (
  ctx: Context,
  userId: string,
  link: string,
  { kind, ...words }: Omit<Notice, 'to'>
): Promise<void> =>
  push(ctx).notify(userId, { ...words, category: 'visits', kind: `visit.${kind}`, link })

export async function tell(ctx: Context, visit: NamedVisit, ...notices: Notice[]): Promise<void> {
  for (const { to, ...words } of notices) {
    await notify(ctx, visit[`${to}Id`], visitPath(visit.id), words)
  }
}

export async function tellOwnerOfDeclined(ctx: Context, declined: NamedVisit[]): Promise<void> {
  if (!declined[0]) return
  const count = declined.length
  await notify(ctx, declined[0].ownerId, '/requests/visits', {
    kind: 'requests_declined',
    title:
      count === 1 ? 'A waiting request was declined' : `${count} waiting requests were declined`,
    body: `After your change, ${count === 1 ? 'it' : 'they'} could not be confirmed. We have told whoever asked.`
  })
}

export const tellOwnerOfBooking = (
  ctx: Context,
  { id, ownerId, title }: OwnListing & { title: string },
  count: number
): Promise<void> =>
  notify(ctx, ownerId, visitReviewPath(id), {
    kind: 'review',
    title:
      count === 1 ? 'Keep or cancel a confirmed visit' : `Keep or cancel ${count} confirmed visits`,
    body: `${title} has been booked.`
  })

const what = ({ listing, slotStart }: NamedVisit): string =>
  `${listing.title}, ${formatDayAndTime(slotStart)}`

const NEAREST = 'Tap to see the nearest free times.'

const nameOf = (visit: NamedVisit, side: VisitSide): string => visit[`${side}Name`]

export const requested = (visit: NamedVisit): Notice => ({
  to: 'owner',
  kind: visit.replacesId ? 'reschedule_requested' : 'requested',
  title: `${visit.tenantName} asks ${visit.replacesId ? 'to move a visit' : 'for a visit'}`,
  body: `${visit.listing.title}, ${listTimes(visit.choices)}`
})

export const confirmation = (visit: NamedVisit): Notice => ({
  to: 'tenant',
  kind: 'confirmed',
  title: 'Visit confirmed',
  body: what(visit)
})

export const booked = (visit: NamedVisit, how: string): Notice => ({
  to: 'owner',
  kind: 'confirmed',
  title: `${visit.tenantName} is coming for a visit`,
  body: `${what(visit)}. ${how}`
})

export const backupStands = (visit: NamedVisit, lost: Date[]): Notice => ({
  to: 'tenant',
  kind: 'time_lost',
  title: `${listTimes(lost)} is no longer free`,
  body: `Your request for ${visit.listing.title} still stands for ${listTimes(visit.choices)}.`
})

export const unanswered = (visit: NamedVisit): Notice => ({
  to: 'owner',
  kind: 'unanswered',
  title: `${visit.tenantName} is waiting for your answer`,
  body: what(visit)
})

export const reminder = (visit: NamedVisit, kind: ReminderKind, to: VisitSide): Notice => ({
  to,
  kind: `reminder_${kind}`,
  ...reminderText(kind, to, {
    start: visit.slotStart,
    title: visit.listing.title,
    name: nameOf(visit, otherSide(to))
  })
})

export const howWasIt = ({ listing }: NamedVisit): Notice => ({
  to: 'tenant',
  kind: 'done',
  title: 'How was your visit?',
  body: `Say what you thought of ${listing.title}.`
})

export const signalled = (visit: NamedVisit, from: VisitSide, signal: Signal): Notice => ({
  to: otherSide(from),
  kind: signal,
  title: `${nameOf(visit, from)} is ${signal === 'on_my_way' ? 'on the way' : 'running late'}`,
  body: `${visit.listing.title}, ${formatTime(visit.slotStart)}`
})

export const markedAbsent = (visit: NamedVisit, by: VisitSide): Notice => ({
  to: otherSide(by),
  kind: 'no_show',
  title: `${nameOf(visit, by)} says you did not come`,
  body: what(visit)
})

export const absenceRetracted = (visit: NamedVisit, by: VisitSide): Notice => ({
  to: otherSide(by),
  kind: 'no_show_retracted',
  title: `${nameOf(visit, by)} took back the no-show`,
  body: what(visit)
})

export const offerWithdrawn = (visit: NamedVisit, times: Date[]): Notice => ({
  to: 'tenant',
  kind: 'offer_withdrawn',
  title: `${listTimes(times)} is no longer on offer`,
  body: visit.otherTimes.length
    ? `${visit.listing.title}. You can still take ${listTimes(visit.otherTimes)}.`
    : `${visit.listing.title}. ${NEAREST}`
})

export const placeChanged = (visit: NamedVisit, address: string): Notice => ({
  to: 'tenant',
  kind: 'address_changed',
  title: 'The address or map pin of your visit has changed',
  body: `${what(visit)}. Go to ${address}.`
})

/** It does not quote them: they can hold a gate code, which only a confirmed visitor may read. */
export const instructionsChanged = (visit: NamedVisit, areGone: boolean): Notice => ({
  to: 'tenant',
  kind: 'instructions_changed',
  title: 'The meeting instructions have changed',
  body: `${what(visit)}. ${areGone ? 'The earlier ones no longer apply.' : 'Tap to read them.'}`
})

export const feedback = (visit: NamedVisit, { interested, reason }: FeedbackInput): Notice => ({
  to: 'owner',
  kind: 'feedback',
  title: `${visit.tenantName} is ${interested ? 'interested' : 'not interested'}`,
  body: reason ? `${visit.listing.title}: ${reason}` : visit.listing.title
})

/** Who hears that a visit fell through, and in what words. */
export function fellThrough(visit: NamedVisit): Notice[] {
  const { ending, reason, status, otherTimes, tenantName, standsAt, confirmedAt } = visit
  const stands = standsAt && `The visit on ${formatDayAndTime(standsAt)} is still on.`
  const sentences = (...parts: (string | null)[]): string =>
    [`${what(visit)}.`, stands, ...parts].filter(Boolean).join(' ')
  const quoted = reason && `“${reason}”`
  const wayOn = visit.listedUntil > visit.liveUntil && !visit.listing.isPaused ? NEAREST : null
  const offer = otherTimes.length ? `Offered instead: ${listTimes(otherTimes)}.` : wayOn
  const toTenant = (title: string, ...parts: (string | null)[]): Notice => ({
    to: 'tenant',
    kind: ending === 'expired' ? ending : status,
    title,
    body: sentences(...parts)
  })
  const toOwner = (title: string, ...parts: (string | null)[]): Notice => ({
    to: 'owner',
    kind: 'cancelled',
    title,
    body: sentences(...parts)
  })

  switch (ending) {
    case 'declined':
      return [toTenant(stands ? 'New time declined' : 'Visit declined', quoted, offer)]
    case 'owner_cancelled':
      return [
        toTenant(`${confirmedAt ? 'Visit' : 'Request'} cancelled by the owner`, quoted, offer)
      ]
    case 'slot_lost':
      return [toTenant('That time is no longer free', reason, wayOn)]
    case 'expired':
      return [toTenant('Your request was not answered in time', wayOn)]
    case 'tenant_busy':
      return [
        toTenant('A request clashed with your confirmed visit', wayOn),
        toOwner(`${tenantName} is no longer free`)
      ]
    case 'tenant_cancelled':
      return [toOwner(`${tenantName} cancelled a ${confirmedAt ? 'visit' : 'request'}`, quoted)]
    default:
      return []
  }
}

/** It names no one, since the cause may be that their account was deleted. */
export const withdrawn = (visit: NamedVisit, to: VisitSide, namesListing: boolean): Notice => ({
  to,
  kind: 'cancelled',
  title: 'Visit cancelled',
  body: `${namesListing ? what(visit) : formatDayAndTime(visit.slotStart)}. ${visit.reason}`
})
