import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm'
import type { z } from 'zod'

import type { agenda, appointment, VisitSide } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { properties } from '../../db/schema/properties'
import { visits } from '../../db/schema/visits'
import { scopeOf, sideOf, visibleTo } from './access'
import { isComing } from './lookup-queries'
import { hasAnsweredCheck } from './states'

/** With the listing's visiting hours, by which a collision is judged. */
export type AgendaEntry = z.output<typeof appointment> & { slotStart: string; slotEnd: string }

/** An entry for each confirmed time and each choice still ahead, soonest first. */
export async function readAppointments(
  ctx: Context,
  actor: Actor,
  where: SQL | undefined
): Promise<AgendaEntry[]> {
  const rows = await ctx.db
    .select({
      visitId: visits.id,
      propertyId: visits.propertyId,
      ownerId: visits.ownerId,
      hostId: visits.hostId,
      start: visits.slotStart,
      choices: visits.choices,
      note: visits.note,
      isVideo: visits.isVideo,
      // An owner's agenda is long, and only a tenant is asked "Still coming?".
      ...(!actor.ownerId && { history: visits.history, confirmedAt: visits.confirmedAt }),
      title: properties.title,
      area: sql<string>`coalesce(${properties.area}, ${properties.city})`,
      lat: properties.lat,
      lng: properties.lng,
      slotStart: properties.slotStart,
      slotEnd: properties.slotEnd,
      tenantName: sql<string>`(select name from users where id = visits.tenant_id)`,
      hostName: sql<string>`(select name from users where id = visits.host_id)`
    })
    .from(visits)
    .innerJoin(properties, eq(properties.id, visits.propertyId))
    .where(and(visibleTo(actor), where))

  return rows
    .flatMap(
      ({ choices, note, tenantName, history = [], confirmedAt = null, ...row }): AgendaEntry[] => {
        const entry = {
          ...row,
          ...(sideOf(actor, row) === 'tenant'
            ? { name: row.hostName, note }
            : { name: tenantName }),
          isVideo: row.isVideo || undefined,
          hasAnswered: hasAnsweredCheck({ history, confirmedAt }) || undefined,
          isHost: row.hostId === actor.id
        }
        if (!choices.length) return [{ ...entry, status: 'confirmed' }]
        return choices
          .filter((start) => start > ctx.clock.now())
          .map((start) => ({ ...entry, start, status: 'pending' }))
      }
    )
    .sort((a, b) => +a.start - +b.start)
}

export const isHostedBy = (ctx: Context, hostId: string): SQL | undefined =>
  and(isComing(ctx), eq(visits.hostId, hostId))

function isOnAgenda(ctx: Context, actor: Actor): SQL | undefined {
  if (actor.ownerId) return actor.ownerId === actor.id ? isComing(ctx) : isHostedBy(ctx, actor.id)
  return and(
    gt(visits.listedUntil, ctx.clock.now()),
    sql`${visits.status} in ('pending', 'confirmed')`
  )
}

export const comingVisitsOf = (ctx: Context, actor: Actor): Promise<AgendaEntry[]> =>
  readAppointments(ctx, actor, isOnAgenda(ctx, actor))

const isWaitingFor = (side: VisitSide, now: Date): SQL | undefined =>
  side === 'owner'
    ? and(sql`${visits.status} = 'pending'`, gt(visits.liveUntil, now))
    : and(gt(visits.listedUntil, now), lte(visits.liveUntil, now))

/** The team's unanswered requests, or a tenant's visits that fell through. */
export const countWaiting = (ctx: Context, actor: Actor): Promise<number> =>
  ctx.db.$count(visits, and(visibleTo(actor), isWaitingFor(scopeOf(actor).side, ctx.clock.now())))

export async function readAgenda(ctx: Context, actor: Actor): Promise<z.output<typeof agenda>> {
  const [appointments, waitingCount] = await Promise.all([
    comingVisitsOf(ctx, actor),
    countWaiting(ctx, actor)
  ])
  return { appointments, waitingCount }
}
