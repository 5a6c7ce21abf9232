import { and, desc, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm'

import type { Site } from '@/contract/tickets/records'

import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { tickets } from '../../db/schema/tickets'
import { isActiveBooking, momentAt } from '../bookings'
import type { Viewer } from './access'

const MAX_SITES = 500

export type Stay = Pick<BookingRow, 'id' | 'ownerId' | 'propertyId' | 'room'> & { title: string }

const activeStays = builtOnce((db) => {
  const { id, ownerId, propertyId, room } = bookings
  return db
    .select({ id, ownerId, propertyId, room, title: properties.title })
    .from(bookings)
    .innerJoin(properties, eq(properties.id, propertyId))
    .where(and(eq(bookings.tenantId, sql.placeholder('tenantId')), isActiveBooking()))
    .orderBy(desc(bookings.startDate), id)
    .prepare('active_stays_of_tenant')
})

/** Where the tenant lives today, latest move first. */
export const staysOf = (ctx: Context, tenantId: string): Promise<Stay[]> =>
  activeStays(ctx.db).execute({ tenantId, ...momentAt(ctx.clock.now()) })

async function placesOf(ctx: Context, viewer: Viewer): Promise<Omit<Site, 'commonFaults'>[]> {
  if (viewer.role === 'tenant') {
    const stays = await staysOf(ctx, viewer.id)
    return stays
      .filter((stay) => stay === stays.find(({ propertyId }) => propertyId === stay.propertyId))
      .map(({ propertyId, title, room }) => ({ id: propertyId, title, room }))
  }
  return ctx.db
    .select({ id: properties.id, title: properties.title, room: sql<null>`null` })
    .from(properties)
    .where(and(eq(properties.ownerId, viewer.id), isNull(properties.archivedAt)))
    .orderBy(properties.title)
    .limit(MAX_SITES)
}

export const isOpenCommonFault = and(isNotNull(tickets.title), isNull(tickets.closedAt))

export async function sitesOf(ctx: Context, viewer: Viewer): Promise<Site[]> {
  const places = await placesOf(ctx, viewer)
  const ids = places.map(({ id }) => id)
  const faults = await ctx.db
    .select({
      id: tickets.id,
      propertyId: tickets.propertyId,
      title: sql<string>`title`,
      myTicketId: sql<string | null>`(
        select id from tickets report
        where report.parent_id = tickets.id and report.tenant_id = ${viewer.id} limit 1)`
    })
    .from(tickets)
    .where(and(inArray(tickets.propertyId, ids), isOpenCommonFault))
    .orderBy(desc(tickets.number))
  return places.map((place) => ({
    ...place,
    commonFaults: faults.filter(({ propertyId }) => propertyId === place.id)
  }))
}
