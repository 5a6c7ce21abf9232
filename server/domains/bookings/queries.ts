import { and, asc, desc, eq, isNotNull, not, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import { z } from 'zod'

import type { BookingsQuery } from '@/contract/bookings'
import type { BookingPeriod } from '@/contract/bookings/rules'
import { day } from '@/contract/fields'
import type { Page } from '@/contract/paging'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { bookingStatusAt, isActiveBooking, isLiveBooking } from '../../db/conditions/bookings'
import { cursorId, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { bookings, payments } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { found } from '../../errors'
import {
  bookingColumns,
  paymentColumns,
  presentBooking,
  type BookingAnswer,
  type StoredBooking
} from './present'

const owners = alias(users, 'owners')

/**
 * The access filter. A booking holds amounts, so no manager or other staff may see it. Someone who
 * has not joined is only in the resident list.
 */
export function bookingsOf({ id, role }: Actor): SQL {
  if (role === 'tenant') return eq(bookings.tenantId, id)
  if (role !== 'owner') return sql`false`
  return sql`${and(eq(bookings.ownerId, id), isNotNull(bookings.tenantId))}`
}

/** In one statement, so that a booking and its payments are read as they were at one moment. */
async function readBookings(
  ctx: Context,
  matching: SQL | undefined,
  order: SQL[] = []
): Promise<BookingAnswer[]> {
  const rows = await ctx.db
    .select({
      booking: bookingColumns,
      property: { id: properties.id, type: properties.type, coverPhotoId: properties.coverPhotoId },
      tenant: { id: users.id, name: users.name, phone: users.phone, email: users.email },
      owner: { id: owners.id, name: owners.name, phone: owners.phone },
      payment: paymentColumns
    })
    .from(bookings)
    .innerJoin(properties, eq(properties.id, bookings.propertyId))
    .innerJoin(users, eq(users.id, bookings.tenantId))
    .innerJoin(owners, eq(owners.id, bookings.ownerId))
    .leftJoin(payments, eq(payments.bookingId, bookings.id))
    .where(matching)
    .orderBy(...order, payments.sequence)

  const byId = new Map<string, StoredBooking>()
  for (const { payment, ...row } of rows) {
    const stored = byId.get(row.booking.id) ?? { ...row, payments: [] }
    if (payment) stored.payments.push(payment)
    byId.set(row.booking.id, stored)
  }
  return [...byId.values()].map((stored) => presentBooking(ctx, stored))
}

export const readBooking = async (ctx: Context, actor: Actor, id: string): Promise<BookingAnswer> =>
  found(await readBookings(ctx, and(eq(bookings.id, id), bookingsOf(actor))))

const isInPeriod: Record<BookingPeriod, (now: Date) => SQL | undefined> = {
  upcoming: (now) => and(isLiveBooking(now), not(isActiveBooking(now))),
  active: isActiveBooking,
  past: (now) => not(isLiveBooking(now))
}

const cursorKey = z.tuple([day, cursorId])

/** Upcoming stays come soonest first, and all others latest first. */
export async function pageOfBookings(
  ctx: Context,
  actor: Actor,
  { period, status, propertyId, cursor, limit }: BookingsQuery
): Promise<Page<BookingAnswer> & { count?: number }> {
  const now = ctx.clock.now()
  const seen = readCursor(cursorKey, cursor)
  const [direction, beyond] = period === 'upcoming' ? [asc, sql`>`] : [desc, sql`<`]
  const order = [direction(bookings.startDate), direction(bookings.id)]
  const matching = and(
    bookingsOf(actor),
    period && isInPeriod[period](now),
    status && eq(bookingStatusAt(now), status),
    propertyId ? eq(bookings.propertyId, propertyId) : undefined
  )
  const isUnseen =
    seen && sql`(${bookings.startDate}, ${bookings.id}) ${beyond} (${seen[0]}, ${seen[1]})`
  const pageIds = ctx.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(matching, isUnseen))
    .orderBy(...order)
    .limit(limit + 1)
  // Given `in`, the planner may join the page to the whole table.
  const items = await readBookings(ctx, sql`${bookings.id} = any(array${pageIds})`, order)
  const page = toPage(items, limit, ({ startDate, id }) => [startDate, id])

  // A property's beds bound its live bookings, so counting them never grows with its history.
  const isCounted = propertyId && !seen && (period === 'active' || period === 'upcoming')
  return isCounted ? { ...page, count: await ctx.db.$count(bookings, matching) } : page
}
