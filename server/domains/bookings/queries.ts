import { and, asc, desc, eq, not, sql, type SQL } from 'drizzle-orm'
import { z } from 'zod'

import type { BookingsQuery } from '@/contract/bookings'
import type { BookingPeriod } from '@/contract/bookings/rules'
import { day } from '@/contract/fields'
import type { Page } from '@/contract/paging'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { builtForShape, type Db } from '../../db/database'
import { cursorId, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { found, notFound } from '../../errors'
import { bookingStatusAt, isActiveBooking, isLiveBooking, momentAt } from './conditions'
import { owners, presentBooking, storedBooking, type BookingAnswer } from './present'

const { placeholder } = sql

const selectBookings = (db: Db) =>
  db
    .select({ stored: storedBooking })
    .from(bookings)
    .innerJoin(properties, eq(properties.id, bookings.propertyId))
    .innerJoin(users, eq(users.id, bookings.tenantId))
    .innerJoin(owners, eq(owners.id, bookings.ownerId))

const partyColumn = { tenant: bookings.tenantId, owner: bookings.ownerId }
type Party = Actor<keyof typeof partyColumn>

const bookingOf = (db: Db, role: Party['role']) =>
  builtForShape(db, `booking of ${role}`, (name) =>
    selectBookings(db)
      .where(and(eq(bookings.id, placeholder('id')), eq(partyColumn[role], placeholder('userId'))))
      .prepare(name)
  )

export async function readBooking(ctx: Context, actor: Actor, id: string): Promise<BookingAnswer> {
  if (actor.role !== 'tenant' && actor.role !== 'owner') throw notFound()
  const { stored } = found(await bookingOf(ctx.db, actor.role).execute({ id, userId: actor.id }))
  return presentBooking(ctx, stored)
}

const inPeriod: Record<BookingPeriod, SQL | undefined> = {
  upcoming: and(isLiveBooking(), not(isActiveBooking())),
  active: isActiveBooking(),
  past: not(isLiveBooking())
}

/** Upcoming stays come soonest first, and all others latest first. */
function listQuery(db: Db, role: Party['role'], given: BookingsQuery) {
  const { period, status, propertyId, cursor } = given
  const [direction, beyond] = period === 'upcoming' ? [asc, sql`>`] : [desc, sql`<`]
  const seen = sql`(${placeholder('seenDay')}::date, ${placeholder('seenId')}::uuid)`
  const shape = ['bookings', role, period, !status, !propertyId, !cursor].join()
  return builtForShape(db, shape, (name) =>
    selectBookings(db)
      .where(
        and(
          eq(partyColumn[role], placeholder('userId')),
          period && inPeriod[period],
          status && eq(bookingStatusAt(), placeholder('status')),
          propertyId ? eq(bookings.propertyId, placeholder('propertyId')) : undefined,
          cursor ? sql`(${bookings.startDate}, ${bookings.id}) ${beyond} ${seen}` : undefined
        )
      )
      .orderBy(direction(bookings.startDate), direction(bookings.id))
      .limit(placeholder('limit'))
      .prepare(name)
  )
}

const cursorKey = z.tuple([day, cursorId])

export async function pageOfBookings(
  ctx: Context,
  actor: Party,
  query: BookingsQuery
): Promise<Page<BookingAnswer>> {
  const { status, propertyId, cursor, limit } = query
  const [seenDay, seenId] = readCursor(cursorKey, cursor) ?? []
  const rows = await listQuery(ctx.db, actor.role, query).execute({
    ...momentAt(ctx.clock.now()),
    ...{ status, propertyId, seenDay, seenId },
    userId: actor.id,
    limit: limit + 1
  })
  const page = toPage(rows, limit, ({ stored }) => [stored.startDate, stored.id])
  return { ...page, items: page.items.map(({ stored }) => presentBooking(ctx, stored)) }
}
