import { sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { Page } from '@/contract/paging'
import { addDays, instantAt } from '@/contract/time'
import {
  freeByNearness,
  FULL_DAY,
  isLive,
  MAX_OTHER_TIMES,
  placesLeft,
  SLOT_LENGTH,
  SLOT_TIMES,
  slotRule,
  tightestTrip,
  wantsNewTime,
  wasLet,
  withoutNotice,
  type HostSchedule,
  type slotDays,
  type visit,
  type VisitQuery
} from '@/contract/visits'

import { isManagedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { visits } from '../../db/schema/visits'
import { invalid, notFound } from '../../errors'
import { forStrangers } from '../properties'
import { actorIdOf, sideOf } from './access'
import { followUpOf } from './afterwards/standing-queries'
import { comingVisitsOf, countWaiting } from './agenda-queries'
import { teamOf, type NamedVisit } from './change-queries'
import { pageOfRecords } from './list-queries'
import {
  namesOf,
  presentEvent,
  presentPlace,
  summarise,
  summariseAll,
  wasAgreed,
  type Summary
} from './presenting'
import { readRecord, readRecords, type VisitRecord } from './record-queries'
import { readSchedule } from './schedule-queries'
import { asOf, isSameTime } from './states'

export type VisitDetail = z.output<typeof visit>
type SlotDays = z.output<typeof slotDays>

export async function listVisits(
  ctx: Context,
  actor: Actor,
  query: VisitQuery
): Promise<Page<Summary>> {
  const { items, nextCursor } = await pageOfRecords(ctx, actor, query)
  return { items: await summariseAll(ctx, actor, items), nextCursor }
}

/** The soonest of the team's unanswered requests, and how many there are. */
export async function visitsToAnswer(
  ctx: Context,
  actor: Actor,
  limit: number
): Promise<{ items: Summary[]; count: number }> {
  const { items, nextCursor } = await listVisits(ctx, actor, { status: 'pending', limit })
  return { items, count: nextCursor ? await countWaiting(ctx, actor) : items.length }
}

/** A day's confirmed and done visits at the actor's properties, whoever shows them, in order. */
export async function visitsOn(ctx: Context, actor: Actor, day: string): Promise<Summary[]> {
  const isThatDay = sql`${visits.status} in ('confirmed', 'done')
    and ${visits.slotStart} >= ${instantAt(day)} and ${visits.slotStart} < ${instantAt(addDays(day, 1))}`
  return summariseAll(ctx, actor, await readRecords(ctx, actor, isThatDay))
}

async function alternativesTo(
  ctx: Context,
  reader: Actor,
  lost: VisitRecord
): Promise<VisitDetail['alternatives']> {
  const { propertyId, isVideo } = lost
  const schedule = await readSchedule(ctx, propertyId, {
    tenantId: reader.ownerId ? null : reader.id,
    hostId: lost.ending ? null : lost.hostId,
    isVideo
  })
  if (!schedule.takesVisits) return null
  const { whyNot } = slotRule(withoutNotice(schedule))
  const offered = lost.otherTimes.filter((time) => !whyNot(time))
  if (!lost.ending || (isVideo && !schedule.offersVideoCall)) return { offered, nearest: [] }
  const fixed = (await comingVisitsOf(ctx, reader)).filter(({ status }) => status === 'confirmed')
  const isReachable = (start: Date): boolean =>
    !tightestTrip({ ...lost.place, propertyId, start, isVideo }, fixed)
  return {
    offered,
    nearest: freeByNearness(schedule, lost.slotStart)
      .filter((start) => lost.ending === 'slot_lost' || !isSameTime(start, lost.slotStart))
      .filter(isReachable)
      .slice(0, MAX_OTHER_TIMES)
      .sort((a, b) => +a - +b)
  }
}

/** A change gives the `team` that it has read. */
export async function readVisit(
  ctx: Context,
  actor: Actor,
  { id, team: known }: Pick<NamedVisit, 'id' | 'team'>
): Promise<VisitDetail> {
  const record = asOf(await readRecord(ctx, actor, id), ctx.clock.now())
  const isTeam = sideOf(actor, record) === 'owner'
  const team = isTeam && isLive(record.status) ? await teamOf(ctx, { ...record, team: known }) : []
  const inHistory = record.history.flatMap((event) => [actorIdOf(record, event), event.hostId])
  const names = await namesOf(ctx, [record], [...team, ...inHistory])

  const summary = summarise(ctx, actor, record, names)
  const homeIsLet = record.laterEndings?.some(wasLet) ?? false
  const mayTryAgain =
    !isTeam &&
    !actor.link &&
    wantsNewTime(record) &&
    !homeIsLet &&
    (summary.needsNewTime || !record.related)
  const hasProposal = !record.ending && summary.otherTimes.length > 0
  const hasCome = summary.came || (record.status === 'done' && !summary.noShows.length)
  return {
    ...summary,
    privateNote: (!actor.link && record.privateNote) || undefined,
    followUp: isTeam && hasCome ? await followUpOf(ctx, actor, id) : undefined,
    homeIsLet,
    // A link opens one visit, and says nothing of the visitor's others.
    related: actor.link ? null : summary.related,
    source: record.source ?? undefined,
    canChat: record.bothHaveChats && actor.role !== 'staff',
    lastNoShowId: isTeam ? record.lastNoShowId : undefined,
    otherHosts: team
      .filter((each) => each !== record.hostId)
      .map((each) => ({ id: each, name: names.get(each) ?? '' })),
    history: record.history.map((event) => presentEvent(record, event, names)),
    wasConfirmed: record.confirmedAt !== null,
    meetingInstructions:
      (wasAgreed(record) && !record.isVideo && record.meetingInstructions) || null,
    alternatives: mayTryAgain || hasProposal ? await alternativesTo(ctx, actor, record) : null
  }
}

function withPlacesLeft(schedule: HostSchedule, days: SlotDays['days']): SlotDays['days'] {
  const placesAt = placesLeft(schedule)
  return days.map(({ date, times }) => {
    const opening = +instantAt(date, FULL_DAY.from)
    const startOf = (time: string): number => opening + SLOT_TIMES.indexOf(time) * SLOT_LENGTH
    return { date, times, placesLeft: times.map((time) => placesAt(startOf(time))) }
  })
}

/** The team sees its listing's slots without the notice, as the times that it can offer. */
export async function readSlotDays(
  ctx: Context,
  actor: Actor,
  id: string,
  { isVideo, hostId }: { isVideo?: boolean; hostId?: string } = {}
): Promise<SlotDays> {
  const schedule = await readSchedule(ctx, id, {
    tenantId: actor.ownerId ? null : actor.id,
    hostId,
    isVideo
  })
  const { ownerId, takesVisits, autoConfirm, offersVideoCall, visitorsPerSlot } = schedule
  const isTeam = isManagedBy(actor, { ownerId, propertyId: id }) && !schedule.archived
  if (!schedule.listed && !isTeam) throw notFound()
  if (hostId && !(isTeam && (await teamOf(ctx, { ownerId, propertyId: id })).includes(hostId))) {
    throw invalid('hostId', 'Only the team names a host, who must be one of them')
  }
  const isOpen = takesVisits && (!isVideo || offersVideoCall || isTeam)
  const free = slotRule(isTeam ? withoutNotice(schedule) : schedule).freeDays()
  const days = isOpen ? free : free.map(({ date }) => ({ date, times: [] }))
  const isShared = visitorsPerSlot > 1 && !isVideo
  return {
    takesVisits,
    autoConfirm,
    property: presentPlace(ctx, actor.link ? forStrangers(schedule.listing) : schedule.listing),
    offersVideoCall: offersVideoCall || undefined,
    visitorsPerSlot: isShared ? visitorsPerSlot : undefined,
    days: isShared ? withPlacesLeft(schedule, days) : days
  }
}

export async function listSlotsOn(
  ctx: Context,
  actor: Actor,
  id: string,
  { date, isVideo }: { date: string; isVideo?: boolean }
): Promise<Page<{ start: Date; placesLeft?: number }>> {
  const { days } = await readSlotDays(ctx, actor, id, { isVideo })
  const { times = [], placesLeft: left } = days.find((day) => day.date === date) ?? {}
  const items = times.map((time, index) => ({
    start: instantAt(date, time),
    placesLeft: left?.[index]
  }))
  return { items, nextCursor: null }
}
