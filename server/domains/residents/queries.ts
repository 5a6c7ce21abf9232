import { and, eq, gte, isNull, sql, type SQL } from 'drizzle-orm'

import type { BookingStatus } from '@/contract/bookings/rules'
import { OPEN_END } from '@/contract/bookings/stays'
import type { Resident } from '@/contract/residents'
import { dayOf } from '@/contract/time'

import { managedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { bookingStatusAt, isLiveBooking } from '../../db/conditions/bookings'
import { users } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { residents } from '../../db/schema/residents'
import { found } from '../../errors'

export interface ResidentRecord extends Resident {
  ownerId: string
  /** Null until they accept. */
  tenantId: string | null
}

export const residentName = sql<string>`coalesce(${residents.name}, ${users.name})`
export const residentPhone = sql<string | null>`coalesce(${users.phone}, ${residents.phone})`

export const residentColumns = (now: Date) => ({
  id: bookings.id,
  propertyId: bookings.propertyId,
  ownerId: bookings.ownerId,
  tenantId: bookings.tenantId,
  propertyTitle: properties.title,
  name: residentName,
  phone: residentPhone,
  room: bookings.room,
  startDate: bookings.startDate,
  endDate: sql<string | null>`nullif(${bookings.endDate}, ${OPEN_END})::text`,
  accepted: sql<boolean>`${bookings.tenantId} is not null`,
  declined: sql<boolean>`${residents.declinedAt} is not null`,
  source: bookings.source,
  status: sql<BookingStatus>`${bookingStatusAt(now)}`,
  hasBed: sql<boolean>`${isLiveBooking(now)}`
})

/** An invitation from before residents took beds, for which none was free. */
export const awaitsBed = (now: Date): SQL =>
  sql`(${bookings.status} = 'failed' and ${bookings.source} = 'resident'
    and ${gte(bookings.endDate, dayOf(now))})`

/** They live there or are about to. An unpaid hold is not a resident. */
export const isCurrent = (now: Date): SQL =>
  sql`((${isLiveBooking(now)} and ${bookings.holdExpiresAt} is null) or ${awaitsBed(now)})`

/** The same, for a record in hand. */
export const isStaying = (resident: Resident, today: string): boolean =>
  resident.hasBed || (resident.status === 'failed' && (resident.endDate ?? today) >= today)

/** The access filter. It leaves out bookings that were never paid. */
export const residentsOf = (actor: Actor): SQL =>
  sql`(${managedBy(actor, bookings.ownerId, bookings.propertyId)} and (
    ${bookings.source} = 'resident' or ${bookings.status} in ('confirmed', 'active', 'completed')))`

export const selectResidents = (ctx: Context) =>
  ctx.db
    .select({ ...residentColumns(ctx.clock.now()), firstPhone: residents.firstPhone })
    .from(bookings)
    .innerJoin(properties, eq(properties.id, bookings.propertyId))
    .leftJoin(residents, eq(residents.id, bookings.id))
    .leftJoin(users, eq(users.id, bookings.tenantId))

/** Without `access`, for a caller that has checked it already. */
export const findResident = async (
  ctx: Context,
  id: string,
  access?: SQL
): Promise<ResidentRecord> =>
  found(await selectResidents(ctx).where(and(eq(bookings.id, id), access)))

export const readResident = (ctx: Context, actor: Actor, id: string): Promise<ResidentRecord> =>
  findResident(ctx, id, residentsOf(actor))

export const isWaiting = (now: Date): SQL | undefined =>
  and(isNull(bookings.tenantId), isCurrent(now), isNull(properties.archivedAt))

/** Whoever the team entered there on this number, if they have not joined. */
export async function findWaitingResident(
  ctx: Context,
  propertyId: string,
  phone: string
): Promise<ResidentRecord | undefined> {
  const [resident] = await selectResidents(ctx).where(
    and(eq(residents.phone, phone), eq(bookings.propertyId, propertyId), isWaiting(ctx.clock.now()))
  )
  return resident
}

export async function saveTyped(
  tx: Context,
  id: string,
  changes: Partial<typeof residents.$inferInsert>
): Promise<void> {
  await tx.db.update(residents).set(changes).where(eq(residents.id, id))
}
