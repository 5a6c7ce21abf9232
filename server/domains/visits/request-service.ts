import { isDeepStrictEqual } from 'node:util'

import { after, DAY, HOUR } from '@/contract/time'
import {
  isLive,
  MAX_PENDING_REQUESTS,
  wantsNewTime,
  withoutNotice,
  type TimeRequest
} from '@/contract/visits'

import { inTransaction, type Context } from '../../context'
import { conflict, notFound } from '../../errors'
import { spend, type RateLimit } from '../../rate-limits'
import { addVisit, lockForRequest, saveVisits, upcomingOf, type NamedVisit } from './change-queries'
import { windClock } from './clockwork'
import { readDiary, type ListingDiary } from './diary-queries'
import { distinctTimes, lockFor, requireFree, requireOpen, type Party } from './guards'
import { lastVisitAt } from './lookup-queries'
import * as notices from './notices'
import { readVisit, type VisitDetail } from './reading-service'
import { reviewTakenOffer } from './review-service'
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

type Names = Pick<NamedVisit, 'tenantName' | 'ownerName'>

/** Where a tenant stands with one listing, read under both people's locks. */
interface Standing {
  diary: ListingDiary
  /** Their visits there that are live or still ask for a new time. */
  here: NamedVisit[]
  pendingElsewhere: number
}

async function standingOf(tx: Context, tenantId: string, propertyId: string): Promise<Standing> {
  const diary = await readDiary(tx, propertyId, tenantId)
  if (!diary.listed) throw notFound()
  requireOpen(diary)
  await spend(tx, requestLimit, tenantId)
  const upcoming = await upcomingOf(tx, tenantId)
  const here = upcoming.filter((visit) => visit.propertyId === propertyId)
  const elsewhere = upcoming.filter((visit) => visit.propertyId !== propertyId)
  const pendingElsewhere = elsewhere.filter(({ status }) => status === 'pending').length
  return { diary, here, pendingElsewhere }
}

function requireNoneLive(visits: NamedVisit[]): void {
  const live = visits.find(({ status }) => isLive(status))
  if (!live) return
  const has = live.status === 'pending' ? 'a request for' : 'a confirmed visit to'
  throw conflict('already_requested', `You already have ${has} this property.`)
}

const draft = (
  { listing, ownerId, now }: ListingDiary,
  tenantId: string,
  from: Names & Partial<NamedVisit>,
  choices: Date[]
): NamedVisit => ({
  ...newVisit({ propertyId: listing.id, ownerId, tenantId }, choices, now, from),
  listing,
  ownerName: from.ownerName,
  tenantName: from.tenantName
})

/** A new request takes the place of an unanswered one, and of any that asked for a new time. */
async function supersede(tx: Context, { here, diary: { now } }: Standing): Promise<void> {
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
  tenant: Party,
  standing: Standing,
  from: Names & Partial<NamedVisit>,
  { slotStart, backups, note = from.note }: TimeRequest
): Promise<VisitDetail> {
  const { diary, here, pendingElsewhere } = standing
  const { now: at } = diary
  const times = distinctTimes([slotStart, ...backups])
  if (here.some((each) => each.status === 'confirmed' && isAmong(each.slotStart, times))) {
    throw conflict('same_time', 'Your visit is already confirmed for that time.')
  }
  const waiting = here.find(({ choices }) => isAmong(slotStart, choices))
  if (waiting && !diary.autoConfirm && isDeepStrictEqual(times, waiting.choices)) {
    if (note !== waiting.note) await saveVisits(tx, { ...waiting, note: note ?? null })
    return readVisit(tx, tenant, waiting.id)
  }
  requireFree(diary, 'tenant', 'slotStart', [slotStart])
  requireFree(diary, 'tenant', 'backups', backups)
  if (!diary.autoConfirm && pendingElsewhere >= MAX_PENDING_REQUESTS) {
    throw conflict(
      'too_many_pending',
      `You have ${MAX_PENDING_REQUESTS} requests waiting. Cancel one, or wait for an answer.`
    )
  }

  // A request that keeps one of its times as its first choice is amended, not moved.
  const kind = (waiting ? waiting.replacesId : from.id) ? 'move_requested' : 'requested'
  let visit = waiting
    ? { ...waiting, ...waitingOn(times), note: note ?? null }
    : draft(diary, tenant.id, { ...from, note }, times)
  visit = withEvent(visit, { kind, by: 'tenant', at, times })
  if (!waiting) await supersede(tx, standing)

  if (diary.autoConfirm) {
    visit = confirmed(visit, slotStart, { kind: 'auto_confirmed', by: null, at })
    await takeSlot(tx, visit, diary)
    const booked = notices.booked(visit, 'Confirmed automatically.')
    await notices.tell(tx, visit, notices.confirmation(visit), booked)
  } else {
    await windClock(tx, visit, at)
    await notices.tell(tx, visit, notices.requested(visit))
  }
  await (waiting ? saveVisits : addVisit)(tx, visit)
  return readVisit(tx, tenant, visit.id)
}

export const request = (
  ctx: Context,
  tenant: Party,
  { propertyId, ...times }: TimeRequest & { propertyId: string }
): Promise<VisitDetail> =>
  inTransaction(ctx, async (tx) => {
    const names = await lockForRequest(tx, tenant.id, propertyId)
    const since = after(tx.clock.now(), -SAME_REQUEST_WITHIN)
    const [standing, last] = await Promise.all([
      standingOf(tx, tenant.id, propertyId),
      lastVisitAt(tx, { tenantId: tenant.id, propertyId }, since)
    ])
    requireNoneLive(standing.here)
    const requestId = last && wantsNewTime(last) ? last.requestId : undefined
    return ask(tx, tenant, standing, { ...names, requestId }, times)
  })

export const reschedule = (
  ctx: Context,
  tenant: Party,
  id: string,
  times: TimeRequest
): Promise<VisitDetail> =>
  inTransaction(ctx, async (tx) => {
    const visit = await lockFor(tx, 'reschedule', tenant, id)
    const standing = await standingOf(tx, tenant.id, visit.propertyId)
    const replaced = standing.here.find(({ status }) => status === 'confirmed') ?? visit
    return ask(tx, tenant, standing, { ...visit, id: replaced.id }, times)
  })

export const acceptOffer = (
  ctx: Context,
  tenant: Party,
  id: string,
  start: Date
): Promise<VisitDetail> =>
  inTransaction(ctx, async (tx) => {
    const offer = await lockFor(tx, 'accept', tenant, id)
    if (start <= tx.clock.now() || !isAmong(start, offer.otherTimes)) {
      throw conflict('not_on_offer', 'That time is no longer on offer.')
    }
    const standing = await standingOf(tx, tenant.id, offer.propertyId)
    const { diary, here } = standing
    requireNoneLive(here.filter(({ calendarUid }) => calendarUid !== offer.calendarUid))
    requireFree(withoutNotice(diary), 'tenant', 'slotStart', [start])

    const how = { kind: 'offer_taken', by: 'tenant', at: diary.now } as const
    const visit = confirmed(draft(diary, tenant.id, offer, [start]), start, how)
    await supersede(tx, standing)
    await takeSlot(tx, visit, diary)
    await addVisit(tx, visit)
    await notices.tell(tx, visit, notices.booked(visit, 'They took a time that you offered.'))
    await reviewTakenOffer(tx, visit, offer.liveUntil)
    return readVisit(tx, tenant, visit.id)
  })
