import { and, eq, notInArray } from 'drizzle-orm'

import type { ManagedProperties } from '@/contract/rights'
import { after } from '@/contract/time'
import {
  FULL_DAY,
  isLive,
  reminderLeads,
  slotRule,
  withoutNotice,
  type Host,
  type HostChange,
  type ClosedReason
} from '@/contract/visits'

import { actorOf, type Actor } from '../../actor'
import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { visits, visitSettings } from '../../db/schema/visits'
import { conflict, found, invalid } from '../../errors'
import { notify } from '../notifications'
import { authorOf } from './access'
import { announceSlots } from './announcements'
import { lockUpcoming, type NamedVisit } from './change-queries'
import { collisionsOf } from './collisions'
import { lockFor } from './guards'
import { remindHost } from './jobs'
import { possibleHosts, type OwnListing } from './lookup-queries'
import { narrowChoices } from './narrowing'
import * as notices from './notices'
import { readVisit, type VisitDetail } from './reading-service'
import { settleRivals } from './rivals'
import { saveVisits } from './save-queries'
import { readSchedule, type ListingSchedule } from './schedule-queries'
import { hostNotFree } from './settlement'
import { isSameTime, withEvent, type Happening } from './states'

/** Call it under the owner's lock, which a change of rights also takes. */
export async function requireHost(tx: Context, listing: OwnListing, id: string): Promise<Host> {
  const host = (await possibleHosts(tx, listing)).find((each) => each.id === id)
  if (!host) throw invalid('hostId', 'Choose the owner, or a manager of this property')
  return host
}

const handedTo = (visit: NamedVisit, host: Host, how: Omit<Happening, 'kind'>): NamedVisit => ({
  ...withEvent(visit, { ...how, kind: 'host_changed', hostId: host.id }),
  hostId: host.id,
  hostName: host.name,
  hostChanges: visit.hostChanges + 1,
  doubleBooked: false
})

/** What stands in the host's way. The visit and its group, its listing's hours and its having begun do not. */
function whyNotFree(schedule: ListingSchedule, visit: NamedVisit, time: Date): ClosedReason | null {
  const isItself = ({ start, propertyId }: ListingSchedule['hostVisits'][number]): boolean =>
    visit.status === 'confirmed' && propertyId === visit.propertyId && isSameTime(start, time)
  return slotRule({
    ...withoutNotice(schedule),
    now: time > schedule.now ? schedule.now : after(time, -1),
    listing: { id: visit.propertyId, slotStart: FULL_DAY.from, slotEnd: FULL_DAY.to },
    hostVisits: schedule.hostVisits.filter((each) => !isItself(each))
  }).whyNot(time)
}

const WHY_NOT_FREE: Partial<Record<ClosedReason, string>> = {
  taken: 'has another visit at that time',
  travel: 'would have too little time to travel from or to another visit'
}

export async function changeHost(
  tx: Context,
  actor: Actor,
  id: string,
  { hostId, ...turningAway }: HostChange
): Promise<VisitDetail> {
  const was = await lockFor(tx, 'changeHost', actor, id)
  const host = await requireHost(tx, { id: was.propertyId, ownerId: was.ownerId }, hostId)
  if (host.id === was.hostId) return readVisit(tx, actor, was)

  const schedule = await readSchedule(tx, was.propertyId, { hostId, isVideo: was.isVideo })
  const isOpen = (time: Date): boolean => !whyNotFree(schedule, was, time)
  const closedReason = !was.choices.some(isOpen) && whyNotFree(schedule, was, was.slotStart)
  if (closedReason) {
    const why = WHY_NOT_FREE[closedReason] ?? 'does not take visits at that time'
    throw conflict(`slot_${closedReason}`, `${host.name} ${why}.`)
  }

  const handed = handedTo(was, host, { ...authorOf(actor, was), at: schedule.now })
  const visit = await narrowChoices(tx, handed, isOpen, hostNotFree(handed))
  await saveVisits(tx, visit)
  if (visit.status === 'confirmed') {
    await settleRivals(tx, [visit], schedule, { ...turningAway, actor })
    if (was.hostId !== actor.id) await notices.tell(tx, was, notices.takenOverBy(was, visit))
  }
  if (host.id !== actor.id) await notices.tell(tx, visit, notices.handedToHost(visit, actor))
  await notices.tell(tx, visit, notices.hostChanged(visit))
  return readVisit(tx, actor, was)
}

/** Waiting requests follow their listing's host. A confirmed visitor knows whom to meet, so theirs stays. */
export async function passRequests(
  tx: Context,
  propertyId: string,
  fromId: string,
  hostId: string
): Promise<void> {
  const upcoming = await lockUpcoming(
    tx,
    and(eq(visits.propertyId, propertyId), eq(visits.hostId, fromId))
  )
  const requests = upcoming.filter(({ status }) => status === 'pending')
  await saveVisits(tx, ...requests.map((request) => ({ ...request, hostId })))
}

interface ManagerChange {
  ownerId: string
  userId: string
  after: ManagedProperties
}

/**
 * The owner takes over at each property that a manager has lost. Nothing is cancelled or declined,
 * since the owner may be about to name another host.
 */
export async function passVisitsToOwner(tx: Context, change: ManagerChange): Promise<void> {
  const { ownerId, userId, after: kept } = change
  if (kept === 'all') return
  await tx.db
    .update(visitSettings)
    .set({ hostId: null })
    .where(and(eq(visitSettings.hostId, userId), notInArray(visitSettings.propertyId, kept)))
  announceSlots(tx, ownerId, [ownerId])

  const upcoming = await lockUpcoming(tx, eq(visits.ownerId, ownerId))
  const lost = upcoming.filter(
    ({ hostId, propertyId, status }) =>
      hostId === userId && isLive(status) && !kept.includes(propertyId)
  )
  const requests = lost.filter(({ status }) => status === 'pending')
  await saveVisits(tx, ...requests.map((request) => ({ ...request, hostId: ownerId })))

  const confirmed = lost.filter(({ status }) => status === 'confirmed')
  if (!confirmed.length) return
  const owner = actorOf(found(await tx.db.select().from(users).where(eq(users.id, ownerId))))
  const own = upcoming.filter(({ hostId, status }) => hostId === ownerId && status === 'confirmed')
  const passed = confirmed.map((visit) => ({
    ...handedTo(visit, owner, { by: null, at: tx.clock.now() }),
    doubleBooked: own.some(
      ({ propertyId, slotStart }) =>
        propertyId !== visit.propertyId && isSameTime(slotStart, visit.slotStart)
    )
  }))
  await saveVisits(tx, ...passed)
  for (const visit of passed) {
    await notices.tell(tx, visit, notices.hostChanged(visit))
    const hasMissedReminder = after(visit.slotStart, -reminderLeads.hour) <= tx.clock.now()
    if (hasMissedReminder) await remindHost(tx, visit, 'hour')
  }

  const collisions = (await collisionsOf(tx, owner)).filter(({ visitId }) =>
    passed.some(({ id }) => id === visitId)
  )
  await notify(tx, ownerId, {
    kind: 'visit.host_left',
    values: { count: passed.length, collisions: collisions.length },
    subject: { type: 'team', id: ownerId }
  })
}
