import { inArray } from 'drizzle-orm'

import type { Page } from '@/contract/paging'
import {
  placesLeft,
  withoutNotice,
  type Confirmation,
  type GroupConfirmation,
  type TurningAway
} from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { visits } from '../../db/schema/visits'
import { conflict, invalid } from '../../errors'
import { authorOf } from './access'
import { lockPartiesTo, type NamedVisit } from './change-queries'
import { lockFor, requireFree, requireOpen } from './guards'
import * as notices from './notices'
import { summariseAll, type Summary } from './presenting'
import { readVisit, type VisitDetail } from './reading-service'
import { readRecords } from './record-queries'
import type { Group } from './rivals'
import { saveVisits } from './save-queries'
import { readSchedule, type ListingSchedule } from './schedule-queries'
import { takePlaces } from './settlement'
import { cameWithBackups, confirmed, isAmong } from './states'

async function requireConfirmable(
  tx: Context,
  { propertyId, tenantId, hostId, isVideo, choices }: NamedVisit,
  start: Date
): Promise<ListingSchedule> {
  const schedule = await readSchedule(tx, propertyId, { tenantId, hostId, isVideo })
  requireOpen(schedule)
  if (start <= schedule.now || !isAmong(start, choices)) {
    throw conflict('not_on_offer', 'That time is no longer on offer.')
  }
  requireFree(withoutNotice(schedule), 'owner', 'slotStart', [start])
  return schedule
}

async function confirmGroup(
  tx: Context,
  actor: Actor,
  requests: Group,
  start: Date,
  turningAway: TurningAway
): Promise<void> {
  const [first, ...rest] = requests
  const schedule = await requireConfirmable(tx, first, start)
  for (const request of rest) await requireConfirmable(tx, request, start)
  const left = placesLeft(schedule)(start)
  if (requests.length > left) {
    throw conflict('slot_taken', `That time has room for only ${left} more.`)
  }

  const { now: at } = schedule
  const how = { kind: 'confirmed', ...authorOf(actor, first), at } as const
  const group = requests.map((request) => confirmed({ ...request, answeredAt: at }, start, how))
  const placed = await takePlaces(tx, group as Group, schedule, { ...turningAway, actor })
  await saveVisits(tx, ...placed.map(({ visit }) => visit))
  await notices.markAnswered(tx, group)
  for (const { visit, isMove } of placed) {
    await notices.tell(tx, visit, notices.confirmation(visit, isMove))
    if (visit.hostId !== actor.id) {
      await notices.tell(tx, visit, notices.confirmedForHost(visit, isMove, actor))
    }
  }
}

export async function confirm(
  tx: Context,
  actor: Actor,
  id: string,
  input: Confirmation
): Promise<VisitDetail> {
  const { slotStart: named, ...turningAway } = input ?? {}
  const request = await lockFor(tx, 'confirm', actor, id)
  if (!named && cameWithBackups(request)) throw invalid('slotStart', 'Say which time to confirm')
  await confirmGroup(tx, actor, [request], named ?? request.slotStart, turningAway)
  return readVisit(tx, actor, request)
}

export async function confirmAll(
  tx: Context,
  actor: Actor,
  { visitIds, slotStart, ...turningAway }: GroupConfirmation
): Promise<Page<Summary>> {
  await lockPartiesTo(tx, actor, visitIds)
  const locked: NamedVisit[] = []
  for (const id of new Set(visitIds)) locked.push(await lockFor(tx, 'confirm', actor, id))
  const requests = locked as Group
  const [{ propertyId, hostId }] = requests
  const joinsFirst = (each: NamedVisit): boolean =>
    each.propertyId === propertyId && each.hostId === hostId && !each.isVideo
  if (requests.length > 1 && !requests.every(joinsFirst)) {
    throw invalid('visitIds', 'Give requests to see one listing in person, with one host')
  }
  await confirmGroup(tx, actor, requests, slotStart, turningAway)
  const records = await readRecords(tx, actor, inArray(visits.id, visitIds))
  return { items: await summariseAll(tx, actor, records), nextCursor: null }
}
