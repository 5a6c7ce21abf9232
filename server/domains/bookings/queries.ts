import { and, asc, desc, eq, not, sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import { z } from 'zod'

import type { BookingsQuery } from '@/contract/bookings'
import type { BookingPeriod } from '@/contract/bookings/rules'
import { day } from '@/contract/fields'
import type { Page } from '@/contract/paging'

import type { Caller, Context } from '../../context'
import { builtOnce, type Db } from '../../db/database'
import { cursorId, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { bookings, payments } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { found, notFound } from '../../errors'
import { bookingStatusAt, isActiveBooking, isLiveBooking } from './conditions'
import { presentBooking, type BookingAnswer, type JoinedBooking } from './present'

const owners = alias(users, 'owners')
const { placeholder } = sql

const selectJoined = (db: Db) =>
  db
    .select({
      booking: bookings,
      property: {
        id: properties.id,
        title: properties.title,
        type: properties.type,
        address: properties.address,
        area: properties.area,
        city: properties.city,
        coverPhotoId: properties.coverPhotoId
      },
      tenant: { id: users.id, name: users.name, phone: users.phone, email: users.email },
      owner: { id: owners.id, name: owners.name, phone: owners.phone }
    })
    .from(bookings)
    .innerJoin(properties, eq(properties.id, bookings.propertyId))
    .innerJoin(users, eq(users.id, bookings.tenantId))
    .innerJoin(owners, eq(owners.id, bookings.ownerId))

const partyColumn = { tenant: bookings.tenantId, owner: bookings.ownerId }
type Party = Caller<keyof typeof partyColumn>

export const isBookingOf = (user: Party): SQL => eq(partyColumn[user.role], user.id)

const bookingOf = (role: Party['role']) =>
  builtOnce((db) =>
    selectJoined(db)
      .where(and(eq(bookings.id, placeholder('id')), eq(partyColumn[role], placeholder('userId'))))
      .prepare(`booking_of_${role}`)
  )
const bookingByRole = { tenant: bookingOf('tenant'), owner: bookingOf('owner') }

const paymentsOfBookings = builtOnce((db) =>
  db
    .select()
    .from(payments)
    .where(sql`${payments.bookingId} = any(${placeholder('ids')}::uuid[])`)
    .orderBy(payments.sequence)
    .prepare('payments_of_bookings')
)

async function withPayments(ctx: Context, rows: JoinedBooking[]): Promise<BookingAnswer[]> {
  if (!rows.length) return []
  const ids = `{${rows.map(({ booking }) => booking.id).join()}}`
  const all = await paymentsOfBookings(ctx.db).execute({ ids })
  return rows.map((row) =>
    presentBooking(
      ctx,
      row,
      all.filter(({ bookingId }) => bookingId === row.booking.id)
    )
  )
}

export async function readBooking(ctx: Context, user: Caller, id: string): Promise<BookingAnswer> {
  if (user.role !== 'tenant' && user.role !== 'owner') throw notFound()
  const rows = await bookingByRole[user.role](ctx.db).execute({ id, userId: user.id })
  return found(await withPayments(ctx, rows))
}

const inPeriod: Record<BookingPeriod, (now: Date) => SQL | undefined> = {
  upcoming: (now) => and(isLiveBooking(now), not(isActiveBooking(now))),
  active: isActiveBooking,
  past: (now) => not(isLiveBooking(now))
}

const cursorKey = z.tuple([day, cursorId])

/** Upcoming stays come soonest first, and all others latest first. */
export async function pageOfBookings(
  ctx: Context,
  user: Party,
  { period, status, propertyId, cursor, limit }: BookingsQuery
): Promise<Page<BookingAnswer>> {
  const now = ctx.clock.now()
  const [direction, beyond] = period === 'upcoming' ? [asc, sql`>`] : [desc, sql`<`]
  const seen = readCursor(cursorKey, cursor)
  const rows = await selectJoined(ctx.db)
    .where(
      and(
        isBookingOf(user),
        period && inPeriod[period](now),
        status && eq(bookingStatusAt(now), status),
        propertyId ? eq(bookings.propertyId, propertyId) : undefined,
        seen && sql`(${bookings.startDate}, ${bookings.id}) ${beyond} (${seen[0]}, ${seen[1]})`
      )
    )
    .orderBy(direction(bookings.startDate), direction(bookings.id))
    .limit(limit + 1)
  const page = toPage(rows, limit, ({ booking }) => [booking.startDate, booking.id])
  return { ...page, items: await withPayments(ctx, page.items) }
}
