import { and, desc, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { site, TicketContact } from '@/contract/tickets/records'

import { managedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { bookings, type BookingRow } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { tickets } from '../../db/schema/tickets'
import { isActiveBooking } from '../bookings'
import { runningNoticesAt } from '../building-notices'
import { contactOf, managersOf, toEmergencyContacts } from './contacts'

const MAX_SITES = 500

export type Stay = Pick<BookingRow, 'id' | 'ownerId' | 'propertyId' | 'room'> & {
  title: string
  owner: TicketContact
  managers: TicketContact[]
}

/** Where the tenant lives today, latest move first. */
export function staysOf(ctx: Context, tenantId: string): Promise<Stay[]> {
  const { id, ownerId, propertyId, room } = bookings
  return ctx.db
    .select({
      id,
      ownerId,
      propertyId,
      room,
      title: properties.title,
      owner: contactOf<TicketContact>('bookings.owner_id'),
      managers: managersOf('bookings')
    })
    .from(bookings)
    .innerJoin(properties, eq(properties.id, propertyId))
    .where(and(eq(bookings.tenantId, tenantId), isActiveBooking(ctx.clock.now())))
    .orderBy(desc(bookings.startDate), id)
}

type Site = z.output<typeof site>
type Place = Omit<Site, 'commonFaults'>

async function homesOf(ctx: Context, tenantId: string): Promise<Place[]> {
  const homes: Place[] = []
  const stays = await staysOf(ctx, tenantId)
  const running = await runningNoticesAt(
    ctx,
    stays.map(({ propertyId: id, ownerId }) => ({ id, ownerId }))
  )
  for (const stay of stays) {
    const { propertyId: id, title, room } = stay
    if (homes.some((home) => home.id === id)) continue
    const notices = running.filter(({ propertyIds }) => propertyIds.includes(id))
    homes.push({ id, title, room, notices, emergencyContacts: toEmergencyContacts(stay) })
  }
  return homes
}

async function propertiesRunBy(ctx: Context, actor: Actor): Promise<Place[]> {
  const { id, ownerId, title, archivedAt } = properties
  const rows = await ctx.db
    .select({ id, title })
    .from(properties)
    .where(and(managedBy(actor, ownerId, id), isNull(archivedAt)))
    .orderBy(title)
    .limit(MAX_SITES)
  return rows.map((row) => ({ ...row, room: null, emergencyContacts: [], notices: [] }))
}

/** Planned work has a title too, but is no fault. */
export const isOpenCommonFault = and(
  isNotNull(tickets.title),
  isNull(tickets.closedAt),
  isNull(tickets.scheduleId)
)

export async function sitesOf(ctx: Context, actor: Actor): Promise<Site[]> {
  const places = actor.ownerId ? await propertiesRunBy(ctx, actor) : await homesOf(ctx, actor.id)
  const ids = places.map(({ id }) => id)
  const faults = await ctx.db
    .select({
      id: tickets.id,
      propertyId: tickets.propertyId,
      title: sql<string>`title`,
      repairAt: tickets.repairAt,
      myTicketId: sql<string | null>`(
        select id from tickets report
        where report.parent_id = tickets.id and report.tenant_id = ${actor.id} limit 1)`
    })
    .from(tickets)
    .where(and(inArray(tickets.propertyId, ids), isOpenCommonFault))
    .orderBy(desc(tickets.number))
  return places.map((place) => ({
    ...place,
    commonFaults: faults.filter(({ propertyId }) => propertyId === place.id)
  }))
}
