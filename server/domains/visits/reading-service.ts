import { sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { Page } from '@/contract/paging'
import { addDays, instantAt } from '@/contract/time'
import {
  freeByNearness,
  isLive,
  MAX_OTHER_TIMES,
  slotRule,
  tightestTrip,
  wantsNewTime,
  wasLet,
  withoutNotice,
  type slotDays,
  type visit,
  type VisitQuery
} from '@/contract/visits'

import { isManagedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { visits } from '../../db/schema/visits'
import { notFound } from '../../errors'
import { actorIdOf, sideOf } from './access'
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
import { asOf } from './states'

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
  tenant: Actor,
  lost: VisitRecord
): Promise<VisitDetail['alternatives']> {
  const schedule = await readSchedule(ctx, lost.propertyId, { tenantId: tenant.id })
  if (!schedule.takesVisits) return null
  const { whyNot } = slotRule(withoutNotice(schedule))
  const fixed = (await comingVisitsOf(ctx, tenant)).filter(({ status }) => status === 'confirmed')
  const isReachable = (start: Date): boolean =>
    !tightestTrip({ ...lost.place, propertyId: lost.propertyId, start }, fixed)
  return {
    offered: lost.otherTimes.filter((time) => !whyNot(time)),
    nearest: freeByNearness(schedule, lost.slotStart)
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
    !isTeam && wantsNewTime(record) && !homeIsLet && (summary.needsNewTime || !record.related)
  return {
    ...summary,
    homeIsLet,
    lastNoShowId: isTeam ? record.lastNoShowId : undefined,
    otherHosts: team
      .filter((each) => each !== record.hostId)
      .map((each) => ({ id: each, name: names.get(each) ?? '' })),
    history: record.history.map((event) => presentEvent(record, event, names)),
    wasConfirmed: record.confirmedAt !== null,
    meetingInstructions: (wasAgreed(record) && record.meetingInstructions) || null,
    alternatives: mayTryAgain ? await alternativesTo(ctx, actor, record) : null
  }
}

/** The team sees its listing's slots without the notice, as the times that it can offer. */
export async function readSlotDays(ctx: Context, actor: Actor, id: string): Promise<SlotDays> {
  const schedule = await readSchedule(ctx, id, { tenantId: actor.ownerId ? null : actor.id })
  const { ownerId, takesVisits, autoConfirm } = schedule
  const isTeam = isManagedBy(actor, { ownerId, propertyId: id }) && !schedule.archived
  if (!schedule.listed && !isTeam) throw notFound()
  const days = slotRule(isTeam ? withoutNotice(schedule) : schedule).freeDays()
  return {
    takesVisits,
    autoConfirm,
    property: presentPlace(ctx, schedule.listing),
    days: takesVisits ? days : days.map(({ date }) => ({ date, times: [] }))
  }
}

export async function listSlotsOn(
  ctx: Context,
  actor: Actor,
  id: string,
  date: string
): Promise<Page<{ start: Date }>> {
  const { days } = await readSlotDays(ctx, actor, id)
  const times = days.find((day) => day.date === date)?.times ?? []
  return { items: times.map((time) => ({ start: instantAt(date, time) })), nextCursor: null }
}
