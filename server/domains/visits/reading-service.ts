import type { z } from 'zod'

import type { Page } from '@/contract/paging'
import { instantAt, SECOND } from '@/contract/time'
import {
  freeByNearness,
  MAX_OTHER_TIMES,
  slotRule,
  tightestTrip,
  wantsNewTime,
  wasLet,
  withoutNotice,
  type slotDays,
  type visit,
  type VisitQuery,
  type visitSummary
} from '@/contract/visits'

import type { Context } from '../../context'
import { notFound } from '../../errors'
import { publicUrls } from '../media'
import { readAgenda } from './agenda-queries'
import { readDiary, type Place } from './diary-queries'
import type { Party } from './guards'
import { pageOfRecords } from './list-queries'
import { recordOf, type VisitRecord } from './record-queries'
import { asOf, feedbackOf, noShowsOf, signalOf } from './states'

type Summary = z.output<typeof visitSummary>
export type VisitDetail = z.output<typeof visit>
type SlotDays = z.output<typeof slotDays>

const presentPlace = (ctx: Context, place: Place): Summary['property'] =>
  Object.assign(place, { cover: place.coverPhotoId ? publicUrls(ctx, place.coverPhotoId) : null })

const wasAgreed = ({ status }: VisitRecord): boolean => status === 'confirmed' || status === 'done'

export function summarise(ctx: Context, record: VisitRecord, now: Date): Summary {
  const { id, propertyId, tenantId, ownerId, slotStart, note, status, reason, ending } = record
  const { replacesId, earlierNoShows, createdAt, demand, related } = record
  return {
    id,
    propertyId,
    tenantId,
    ownerId,
    side: record.side,
    hostId: ownerId,
    hostName: record.hostName,
    isHost: record.side === 'owner',
    slotStart,
    note,
    status,
    reason,
    ending,
    replacesId,
    earlierNoShows,
    createdAt,
    choices: record.choices.map((start) => ({
      start,
      rivals: demand ? (demand[+start / SECOND] ?? 1) - 1 : undefined
    })),
    otherTimes: record.otherTimes.filter((time) => time > now),
    needsNewTime: wantsNewTime(record) && record.listedUntil > now,
    related: related && {
      ...related,
      slotStart: new Date(related.slotStart),
      firstChoice: new Date(related.firstChoice)
    },
    property: presentPlace(ctx, record.place),
    counterpart: { name: record.name, phone: wasAgreed(record) ? record.phone : null },
    signals: { tenant: signalOf(record, 'tenant'), owner: signalOf(record, 'owner') },
    noShows: noShowsOf(record),
    feedback: feedbackOf(record)
  }
}

export async function listFor(
  ctx: Context,
  user: Party,
  query: VisitQuery
): Promise<Page<Summary>> {
  const now = ctx.clock.now()
  const { items, nextCursor } = await pageOfRecords(ctx, user, query)
  return { items: items.map((record) => summarise(ctx, asOf(record, now), now)), nextCursor }
}

async function alternativesTo(
  ctx: Context,
  lost: VisitRecord
): Promise<VisitDetail['alternatives']> {
  const diary = await readDiary(ctx, lost.propertyId, lost.tenantId)
  if (!diary.takesVisits) return null
  const { obstacleTo } = slotRule(withoutNotice(diary))
  const { appointments } = await readAgenda(ctx, { id: lost.tenantId, role: 'tenant' })
  const fixed = appointments.filter(({ status }) => status === 'confirmed')
  const isReachable = (start: Date): boolean =>
    !tightestTrip({ ...lost.place, propertyId: lost.propertyId, start }, fixed)
  return {
    offered: lost.otherTimes.filter((time) => !obstacleTo(time)),
    nearest: freeByNearness(diary, lost.slotStart)
      .filter(isReachable)
      .slice(0, MAX_OTHER_TIMES)
      .sort((a, b) => +a - +b)
  }
}

export async function readVisit(ctx: Context, user: Party, id: string): Promise<VisitDetail> {
  const now = ctx.clock.now()
  const record = asOf(await recordOf(ctx, user, id), now)
  const summary = summarise(ctx, record, now)
  const homeIsLet = record.laterEndings?.some(wasLet) ?? false
  const mayTryAgain =
    wantsNewTime(record) && !homeIsLet && (summary.needsNewTime || !record.related)
  return {
    ...summary,
    homeIsLet,
    otherHosts: [],
    lastNoShowId: record.lastNoShowId,
    history: record.history,
    wasConfirmed: record.confirmedAt !== null,
    meetingInstructions: (wasAgreed(record) && record.meetingInstructions) || null,
    alternatives: user.role === 'tenant' && mayTryAgain ? await alternativesTo(ctx, record) : null
  }
}

/** An owner sees their own listing's slots without the notice, as the times that they can offer. */
export async function readSlotDays(ctx: Context, user: Party, id: string): Promise<SlotDays> {
  const diary = await readDiary(ctx, id, user.role === 'tenant' ? user.id : null)
  const isOwn = diary.ownerId === user.id && !diary.archived
  if (!diary.listed && !isOwn) throw notFound()
  const { takesVisits, autoConfirm } = diary
  const days = slotRule(isOwn ? withoutNotice(diary) : diary).freeDays()
  return {
    takesVisits,
    autoConfirm,
    property: presentPlace(ctx, diary.listing),
    days: takesVisits ? days : days.map(({ date }) => ({ date, times: [] }))
  }
}

export async function listSlotsOn(
  ctx: Context,
  user: Party,
  id: string,
  date: string
): Promise<Page<{ start: Date }>> {
  const { days } = await readSlotDays(ctx, user, id)
  const times = days.find((day) => day.date === date)?.times ?? []
  return { items: times.map((time) => ({ start: instantAt(date, time) })), nextCursor: null }
}
