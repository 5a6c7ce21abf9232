import type { z } from 'zod'

import { SECOND } from '@/contract/time'
import { wantsNewTime, type VisitEvent, type visitSummary } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import type { StoredEvent } from '../../db/schema/visits'
import { publicUrls } from '../media'
import { actorIdOf, sideOf } from './access'
import { peopleNamed } from './lookup-queries'
import type { VisitRecord } from './record-queries'
import type { Place } from './schedule-queries'
import { arrivalOf, asOf, feedbackOf, noShowsOf, saidComing, signalOf } from './states'

export type Summary = z.output<typeof visitSummary>

type Names = Map<string, string>

/** Names are read afresh, so history keeps none that has changed or been erased. */
export async function namesOf(
  ctx: Context,
  records: VisitRecord[],
  ids: (string | undefined)[]
): Promise<Names> {
  const names: Names = new Map()
  for (const { tenantId, tenant, hostId, host } of records) {
    names.set(tenantId, tenant.name).set(hostId, host.name)
  }
  const unknown = new Set(ids.flatMap((id) => (id && !names.has(id) ? id : [])))
  for (const { id, name } of await peopleNamed(ctx, [...unknown])) names.set(id, name)
  return names
}

export const presentPlace = (ctx: Context, place: Place): Summary['property'] =>
  Object.assign(place, { cover: place.coverPhotoId ? publicUrls(ctx, place.coverPhotoId) : null })

export const wasAgreed = ({ status }: VisitRecord): boolean =>
  status === 'confirmed' || status === 'done'

export function presentEvent(record: VisitRecord, event: StoredEvent, names: Names): VisitEvent {
  const actorId = actorIdOf(record, event)
  return {
    ...event,
    actorId,
    actorName: actorId && names.get(actorId),
    hostName: event.hostId && names.get(event.hostId)
  }
}

function enderOf(record: VisitRecord): string | undefined {
  const event = record.ending && record.history.findLast(({ kind }) => kind === record.ending)
  return event ? actorIdOf(record, event) : undefined
}

/** The other requests for this time, at its listing or with its host. */
function rivalsFor({ demand, hostId, propertyId }: VisitRecord, start: Date): number | undefined {
  const requests = demand?.[+start / SECOND]
  if (!requests) return demand ? 0 : undefined
  return (
    requests.filter(([host, property]) => host === hostId || property === propertyId).length - 1
  )
}

/** The record must be as the clock has left it. */
export function summarise(ctx: Context, actor: Actor, record: VisitRecord, names: Names): Summary {
  const { id, propertyId, tenantId, ownerId, hostId, slotStart, note, status, reason } = record
  const { ending, replacesId, createdAt, related } = record
  const now = ctx.clock.now()
  const side = sideOf(actor, record)
  const { name, phone } = side === 'tenant' ? record.host : record.tenant
  const wasTypedByTeam = side === 'owner' && record.tenant.isGuest
  const enderId = enderOf(record)
  return {
    id,
    propertyId,
    tenantId,
    ownerId,
    side,
    hostId,
    hostName: record.host.name,
    isHost: hostId === actor.id,
    slotStart,
    note,
    plans: record.plans ?? undefined,
    status,
    reason,
    ending,
    endedBy: enderId ? { id: enderId, name: names.get(enderId) ?? '' } : undefined,
    isVideo: record.isVideo || undefined,
    replacesId,
    earlierNoShows: record.earlierNoShows ?? undefined,
    createdAt,
    choices: record.choices.map((start) => ({ start, rivals: rivalsFor(record, start) })),
    otherTimes: record.otherTimes.filter((time) => time > now),
    needsNewTime: wantsNewTime(record) && record.listedUntil > now,
    related: related && {
      ...related,
      slotStart: new Date(related.slotStart),
      firstChoice: new Date(related.firstChoice)
    },
    property: presentPlace(ctx, record.place),
    counterpart: { name, phone: wasAgreed(record) || wasTypedByTeam ? phone : null },
    isGuest: record.tenant.isGuest || undefined,
    saidComing: saidComing(record) || undefined,
    came: arrivalOf(record) && true,
    signals: { tenant: signalOf(record, 'tenant'), owner: signalOf(record, 'owner') },
    noShows: noShowsOf(record),
    feedback: feedbackOf(record)
  }
}

export async function summariseAll(
  ctx: Context,
  actor: Actor,
  stored: VisitRecord[]
): Promise<Summary[]> {
  const records = stored.map((record) => asOf(record, ctx.clock.now()))
  const names = await namesOf(ctx, records, records.map(enderOf))
  return records.map((record) => summarise(ctx, actor, record, names))
}
