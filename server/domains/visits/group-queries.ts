import { and, eq, gt, not, sql } from 'drizzle-orm'
import groupBy from 'lodash/groupBy'
import type { z } from 'zod'

import type { Page } from '@/contract/paging'
import type { requestGroup } from '@/contract/visits'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { properties } from '../../db/schema/properties'
import { visits, visitSettings } from '../../db/schema/visits'
import { visibleTo } from './access'

/** Soonest first. */
export async function listRequestGroups(
  ctx: Context,
  actor: Actor
): Promise<Page<z.output<typeof requestGroup>>> {
  const now = ctx.clock.now()
  const firstChoice = sql`(
    select choice from unnest(${visits.choices}) choice where choice > ${now} limit 1)`
  const rows = await ctx.db
    .select({
      id: visits.id,
      name: users.name,
      hostId: visits.hostId,
      propertyId: visits.propertyId,
      title: properties.title,
      slotStart: sql`${firstChoice}`.mapWith(visits.slotStart),
      placesLeft: sql<number>`${visitSettings.visitorsPerSlot} - (
        select count(*)::int from visits held
        where held.property_id = ${visits.propertyId} and held.slot_start = ${firstChoice}
          and held.status = 'confirmed')`
    })
    .from(visits)
    .innerJoin(visitSettings, eq(visitSettings.propertyId, visits.propertyId))
    .innerJoin(properties, eq(properties.id, visits.propertyId))
    .innerJoin(users, eq(users.id, visits.tenantId))
    .where(
      and(
        visibleTo(actor),
        sql`${visits.status} = 'pending'`,
        gt(visits.liveUntil, now),
        not(visits.isVideo),
        gt(visitSettings.visitorsPerSlot, 1)
      )
    )
    .orderBy(visits.sequence)

  const bySlot = groupBy(rows, (row) => `${row.propertyId} ${row.hostId} ${+row.slotStart}`)
  const items = Object.values(bySlot).flatMap((requests) => {
    const [first, second] = requests
    return first && second && first.placesLeft > 1 ? { ...first, requests } : []
  })
  return { items: items.sort((a, b) => +a.slotStart - +b.slotStart), nextCursor: null }
}
