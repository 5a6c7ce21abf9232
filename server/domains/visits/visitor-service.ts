import type { z } from 'zod'

import { after, formatDayAndTime, HOUR } from '@/contract/time'
import {
  FULL_DAY,
  NO_RULES,
  slotUnderWay,
  teamSources,
  withoutNotice,
  type HostSchedule,
  type VisitMove,
  type visitRequest,
  type Visitor,
  type VisitSource
} from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { properties } from '../../db/schema/properties'
import { conflict, forbidden, found, invalid, notFound } from '../../errors'
import { consumeRateLimit, type RateLimit } from '../../rate-limits'
import { endLinksOf, moveLinks } from '../links'
import { createGuest, lockPeople, readPerson, updateGuest } from '../people'
import { authorOf, isManagedListing } from './access'
import { announceVisits } from './announcements'
import { teamOf, upcomingOf, type NamedVisit } from './change-queries'
import { tellThoseWhoLost } from './freed-time'
import { lockFor, lockGuestVisit, requireFree, requireOpen, requireVideoOffered } from './guards'
import { peopleNamed } from './lookup-queries'
import * as notices from './notices'
import { requireAhead } from './plans-service'
import { readVisit, type VisitDetail } from './reading-service'
import { request } from './request-service'
import { addVisit } from './save-queries'
import { readSchedule, type ListingSchedule } from './schedule-queries'
import { takeSlot } from './settlement'
import { recordSource } from './source-queries'
import { arrivalOf, confirmed, isSameTime, newVisit, withEvent } from './states'
import { findVisitor } from './visitor-queries'

type Asked = z.output<typeof visitRequest>

const addingLimit: RateLimit = {
  name: 'added-visits',
  max: 200,
  window: HOUR,
  message: 'You have added a lot of visits. Try again later.'
}

/** Someone who is at the gate can be shown round whatever the hours, unless the host is busy. */
function asTeamSees(schedule: ListingSchedule, start: Date): HostSchedule {
  if (!isSameTime(start, slotUnderWay(schedule.now))) return withoutNotice(schedule)
  const listing = { ...schedule.listing, slotStart: FULL_DAY.from, slotEnd: FULL_DAY.to }
  return { ...schedule, listing, rules: NO_RULES, now: after(start, -1) }
}

interface Booking extends Omit<Asked, 'backups' | 'visitor' | 'source'> {
  guest: { id: string; name: string }
  /** The visit that it takes the place of. */
  earlier?: NamedVisit
  hasArrived?: boolean
}

/** Call it under the owner's lock, which covers their guests. */
async function bookForGuest(tx: Context, actor: Actor, booking: Booking): Promise<NamedVisit> {
  const { propertyId, guest, slotStart: start, earlier, note, plans, isVideo } = booking
  const schedule = await readSchedule(tx, propertyId, {
    tenantId: guest.id,
    hostId: earlier?.hostId,
    isVideo
  })
  const { ownerId, hostId, listing, now: at } = schedule
  requireOpen(schedule)
  if (!earlier) requireVideoOffered(schedule)
  requireFree(asTeamSees(schedule, start), 'owner', 'slotStart', [start])
  await consumeRateLimit(tx, addingLimit, actor.id)

  const between = { propertyId, ownerId, hostId, tenantId: guest.id }
  const draft: NamedVisit = {
    ...newVisit(between, [start], at, earlier ?? { note, plans, isVideo }),
    listing,
    team: await teamOf(tx, between),
    hostName: found(await peopleNamed(tx, [hostId])).name,
    tenantName: guest.name,
    isGuest: true
  }
  const kind = earlier ? 'time_changed' : 'added'
  const how = { ...authorOf(actor, draft), at }
  const booked = confirmed(draft, start, { kind, ...how })
  const agreed = booking.hasArrived ? withEvent(booked, { kind: 'came', ...how }) : booked
  const { visit, isMove } = await takeSlot(tx, agreed, schedule, { ...booking, actor })
  await addVisit(tx, visit)
  if (hostId !== actor.id) {
    await notices.tell(tx, visit, notices.confirmedForHost(visit, isMove, actor))
  }
  return visit
}

/** "Not found" too when a manager lost the property while the request waited for the lock. */
async function lockListing(tx: Context, actor: Actor, propertyId: string): Promise<string> {
  const { ownerId } = found(
    await tx.db
      .select({ ownerId: properties.ownerId })
      .from(properties)
      .where(isManagedListing(actor, propertyId))
  )
  await lockPeople(tx, ownerId)
  if (!(await teamOf(tx, { ownerId, propertyId })).includes(actor.id)) throw notFound()
  return ownerId
}

async function addForVisitor(
  tx: Context,
  actor: Actor,
  asked: Asked,
  visitor: Visitor
): Promise<NamedVisit> {
  const { propertyId } = asked
  const ownerId = await lockListing(tx, actor, propertyId)
  const known = await findVisitor(tx, ownerId, visitor)
  const live = (known ? await upcomingOf(tx, known.id) : []).find(
    (visit) => visit.propertyId === propertyId && visit.status === 'confirmed' && !arrivalOf(visit)
  )
  if (live) {
    throw conflict(
      'already_requested',
      `${live.tenantName} already has a visit here on ${formatDayAndTime(live.slotStart)}. You can change its time.`
    )
  }
  const guest = known ?? (await createGuest(tx, { ...visitor, role: 'tenant' }))
  const hasArrived = asked.source === 'walk_in' && asked.slotStart <= tx.clock.now()
  return bookForGuest(tx, actor, { ...asked, guest, hasArrived })
}

const isTeamSource = (source: VisitSource): boolean => teamSources.some((each) => each === source)

/** A tenant asks for a visit of their own. The team adds one for a visitor, confirmed at once. */
export async function createVisit(tx: Context, actor: Actor, asked: Asked): Promise<VisitDetail> {
  const { visitor, source } = asked
  const isTeam = !!actor.ownerId
  if (isTeam !== !!visitor) {
    throw forbidden(
      isTeam
        ? 'To add a visit, give the visitor’s name and phone'
        : 'Only the owner or a manager adds a visit for someone else'
    )
  }
  if (source && isTeamSource(source) !== isTeam) {
    throw invalid('source', isTeam ? 'Pick call or walk_in' : 'Pick app, link or sign')
  }
  if (!visitor) {
    const visit = await request(tx, actor, asked)
    if (source) await recordSource(tx, visit.id, source)
    return visit
  }

  if (asked.backups.length) throw invalid('backups', 'A visit that you add has one time')
  requireAhead(tx, asked.plans)
  const visit = await addForVisitor(tx, actor, asked, visitor)
  await recordSource(
    tx,
    visit.id,
    source ?? (visit.slotStart > tx.clock.now() ? 'call' : 'walk_in')
  )
  return readVisit(tx, actor, visit)
}

/** A guest has agreed the new time by phone, so nothing waits for them to accept it. */
export async function moveVisit(
  tx: Context,
  actor: Actor,
  id: string,
  move: VisitMove
): Promise<VisitDetail> {
  const earlier = await lockFor(tx, 'move', actor, id)
  if (isSameTime(move.slotStart, earlier.slotStart)) {
    throw conflict('same_time', 'The visit is already at that time.')
  }
  const { propertyId, tenantId, tenantName, isVideo } = earlier
  const guest = { id: tenantId, name: tenantName }
  const visit = await bookForGuest(tx, actor, { ...move, propertyId, guest, isVideo, earlier })
  await moveLinks(tx, 'visit', id, visit.id)
  await tellThoseWhoLost(tx, earlier)
  return readVisit(tx, actor, visit)
}

/** A link that was sent to the wrong number must not go on working. */
export async function correctVisitor(
  tx: Context,
  actor: Actor,
  id: string,
  visitor: Visitor
): Promise<VisitDetail> {
  const visit = await lockGuestVisit(tx, actor, id)
  const { guestPhone } = await readPerson(tx, visit.tenantId)
  await updateGuest(tx, visit.tenantId, visitor)
  if (guestPhone !== visitor.phone) await endLinksOf(tx, visit.tenantId)
  await announceVisits(tx, [visit, ...(await upcomingOf(tx, visit.tenantId))])
  return readVisit(tx, actor, visit)
}
