import { isDeepStrictEqual } from 'node:util'

import { after, DAY, HOUR } from '@/contract/time'
import {
  isLive,
  MAX_PENDING_REQUESTS,
  wantsNewTime,
  withoutNotice,
  type TimeRequest
} from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { conflict, found, notFound } from '../../errors'
import { consumeRateLimit, type RateLimit } from '../../rate-limits'
import { lockForRequest, teamOf, upcomingOf, type NamedVisit } from './change-queries'
import { scheduleNextVisitJob } from './jobs'
import { distinctTimes, lockFor, requireFree, requireOpen, requireVideoOffered } from './guards'
import { lastVisitAt, peopleNamed } from './lookup-queries'
import * as notices from './notices'
import { rememberPlans } from './plans-service'
import { readVisit, type VisitDetail } from './reading-service'
import { reviewTakenOffer } from './review-service'
import { addVisit, saveVisits } from './save-queries'
import { readSchedule, type ListingSchedule } from './schedule-queries'
import { takeSlot } from './settlement'
import { closed, confirmed, ended, isAmong, newVisit, waitingOn, withEvent } from './states'

const requestLimit: RateLimit = {
  name: 'visit-requests',
  max: 100,
  window: HOUR,
  message: 'You have asked for a lot of visits. Try again later.'
}

/** Asking again this soon after a visit fell through continues the same request. */
const SAME_REQUEST_WITHIN = 14 * DAY

/** Where a tenant stands with one listing, read under both people's locks. */
interface Standing {
  schedule: ListingSchedule
  hostName: string
  team: string[]
  /** Their visits there that are live or still ask for a new time. */
  here: NamedVisit[]
  pendingElsewhere: number
}

async function standingOf(
  tx: Context,
  tenantId: string,
  { propertyId, ...whose }: { propertyId: string; isVideo?: boolean; hostId?: string }
): Promise<Standing> {
  const schedule = await readSchedule(tx, propertyId, { ...whose, tenantId })
  if (!schedule.listed) throw notFound()
  requireOpen(schedule)
  await consumeRateLimit(tx, requestLimit, tenantId)
  const upcoming = await upcomingOf(tx, tenantId)
  const here = upcoming.filter((visit) => visit.propertyId === propertyId)
  const elsewhere = upcoming.filter((visit) => visit.propertyId !== propertyId)
  const pendingElsewhere = elsewhere.filter(({ status }) => status === 'pending').length
  const { name: hostName } = found(await peopleNamed(tx, [schedule.hostId]))
  const team = await teamOf(tx, { ownerId: schedule.ownerId, propertyId })
  return { schedule, hostName, team, here, pendingElsewhere }
}

function requireNoneLive(visits: NamedVisit[]): void {
  const live = visits.find(({ status }) => isLive(status))
  if (!live) return
  const has = live.status === 'pending' ? 'a request for' : 'a confirmed visit to'
  throw conflict('already_requested', `You already have ${has} this property.`)
}

const draft = (
  { schedule: { listing, ownerId, hostId, now }, hostName, team }: Standing,
  tenant: Actor,
  from: Partial<NamedVisit>,
  choices: Date[]
): NamedVisit => ({
  ...newVisit({ propertyId: listing.id, ownerId, hostId, tenantId: tenant.id }, choices, now, from),
  listing,
  team,
  hostName,
  tenantName: tenant.name
})

/** A new request takes the place of an unanswered one, and of any that asked for a new time. */
async function supersede(tx: Context, { here, schedule: { now } }: Standing): Promise<void> {
  const earlier = here.filter(({ status }) => status !== 'confirmed')
  await saveVisits(
    tx,
    ...earlier.map((visit) =>
      visit.status === 'pending'
        ? ended(visit, { kind: 'moved', by: 'tenant', at: now })
        : closed(visit, now)
    )
  )
}

async function ask(
  tx: Context,
  tenant: Actor,
  standing: Standing,
  from: Partial<NamedVisit>,
  { slotStart, backups, note = from.note, plans }: TimeRequest
): Promise<VisitDetail> {
  if (plans !== undefined) await rememberPlans(tx, tenant.id, plans)
  const said = { note: note ?? null, plans: plans === undefined ? (from.plans ?? null) : plans }
  const { schedule, hostName, here, pendingElsewhere } = standing
  const { now: at, hostId, isVideo = false } = schedule
  requireVideoOffered(schedule)
  const times = distinctTimes([slotStart, ...backups])
  if (here.some((each) => each.status === 'confirmed' && isAmong(each.slotStart, times))) {
    throw conflict('same_time', 'Your visit is already confirmed for that time.')
  }
  const waiting = here.find(({ choices }) => isAmong(slotStart, choices))
  if (
    waiting?.isVideo === isVideo &&
    !schedule.autoConfirm &&
    isDeepStrictEqual(times, waiting.choices)
  ) {
    const amended = { ...waiting, ...said }
    if (!isDeepStrictEqual(amended, waiting)) await saveVisits(tx, amended)
    return readVisit(tx, tenant, waiting)
  }
  requireFree(schedule, 'tenant', 'slotStart', [slotStart])
  requireFree(schedule, 'tenant', 'backups', backups)
  if (!schedule.autoConfirm && pendingElsewhere >= MAX_PENDING_REQUESTS) {
    throw conflict(
      'too_many_pending',
      `You have ${MAX_PENDING_REQUESTS} requests waiting. Cancel one, or wait for an answer.`
    )
  }

  // A request that keeps one of its times as its first choice is amended, not moved.
  const kind = (waiting ? waiting.replacesId : from.id) ? 'move_requested' : 'requested'
  let visit = waiting
    ? { ...waiting, ...waitingOn(times), hostId, hostName, isVideo, ...said }
    : draft(standing, tenant, { ...from, isVideo, ...said }, times)
  visit = withEvent(visit, { kind, by: 'tenant', at, times })
  if (!waiting) await supersede(tx, standing)

  if (schedule.autoConfirm) {
    const how = { kind: 'auto_confirmed', by: null, at } as const
    const { isMove, ...placed } = await takeSlot(tx, confirmed(visit, slotStart, how), schedule)
    visit = placed.visit
    const coming = notices.visitorComing(visit, isMove, 'automatically')
    await notices.tell(tx, visit, notices.confirmation(visit, isMove), coming)
  } else {
    await scheduleNextVisitJob(tx, visit, at)
    await notices.tell(tx, visit, notices.requested(visit))
  }
  await (waiting ? saveVisits : addVisit)(tx, visit)
  return readVisit(tx, tenant, visit)
}

export async function request(
  tx: Context,
  tenant: Actor,
  { propertyId, ...times }: TimeRequest & { propertyId: string }
): Promise<VisitDetail> {
  await lockForRequest(tx, tenant.id, propertyId)
  const since = after(tx.clock.now(), -SAME_REQUEST_WITHIN)
  const standing = await standingOf(tx, tenant.id, { propertyId, isVideo: times.isVideo })
  requireNoneLive(standing.here)
  const last = await lastVisitAt(tx, { tenantId: tenant.id, propertyId }, since)
  const { requestId, plans } = (last && wantsNewTime(last) && last) || {}
  return ask(tx, tenant, standing, { requestId, plans }, times)
}

export async function reschedule(
  tx: Context,
  tenant: Actor,
  id: string,
  times: TimeRequest
): Promise<VisitDetail> {
  const visit = await lockFor(tx, 'reschedule', tenant, id)
  const standing = await standingOf(tx, tenant.id, {
    propertyId: visit.propertyId,
    isVideo: times.isVideo ?? visit.isVideo
  })
  const replaced = standing.here.find(({ status }) => status === 'confirmed') ?? visit
  return ask(tx, tenant, standing, { ...visit, id: replaced.id }, times)
}

export async function acceptOffer(
  tx: Context,
  tenant: Actor,
  id: string,
  start: Date
): Promise<VisitDetail> {
  const offer = await lockFor(tx, 'accept', tenant, id)
  if (start <= tx.clock.now() || !isAmong(start, offer.otherTimes)) {
    throw conflict('not_on_offer', 'That time is no longer on offer.')
  }
  const standing = await standingOf(tx, tenant.id, {
    propertyId: offer.propertyId,
    isVideo: offer.isVideo,
    hostId: offer.ending ? undefined : offer.hostId
  })
  const { schedule, here } = standing
  requireNoneLive(here.filter(({ calendarUid }) => calendarUid !== offer.calendarUid))
  requireFree(withoutNotice(schedule), 'tenant', 'slotStart', [start])

  const how = { kind: 'offer_taken', by: 'tenant', at: schedule.now } as const
  const taken = confirmed(draft(standing, tenant, offer, [start]), start, how)
  await supersede(tx, standing)
  const { visit, isMove } = await takeSlot(tx, taken, schedule)
  await addVisit(tx, visit)
  await notices.tell(tx, visit, notices.visitorComing(visit, isMove, 'offer_taken'))
  await reviewTakenOffer(
    tx,
    visit,
    offer.ending ? offer.liveUntil : (offer.confirmedAt ?? offer.createdAt)
  )
  return readVisit(tx, tenant, visit)
}
