import { and, count, desc, eq, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm'
import type { z } from 'zod'

import type { listResidents, ResidentsQuery } from '@/contract/residents'
import { readDigits, readTyped } from '@/contract/typed'

import { managedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { cursorId, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { residents } from '../../db/schema/residents'
import { invalid } from '../../errors'
import {
  awaitsBed,
  isCurrent,
  residentName,
  residentPhone,
  selectResidents,
  type ResidentRecord
} from './queries'

type Answer = z.input<typeof listResidents.response>

const placeInProperty = sql<string>`(room_order(${bookings.room}) || ' ' || lower(${residentName})
  || ' ' || ${bookings.id}) collate "C"`

const isListed = (actor: Actor, propertyId?: string): SQL | undefined =>
  and(
    managedBy(actor, properties.ownerId, properties.id),
    isNull(properties.archivedAt),
    propertyId ? eq(properties.id, propertyId) : undefined
  )

/** Shorter digits mean a room. */
const PHONE_DIGITS = 4
const MAX_WORDS = 8
/** Screens write "Room 204" for the room "204". */
const ROOM_WORD = /\b(room|flat)\b\s*(no\b\.?)?\s*/i

const holds = (text: SQL, part: string): SQL => sql`strpos(${text}, lower(${part})) > 0`

function matches(q: string): SQL | undefined {
  const nameAndRoom = sql`lower(read_typed(concat_ws(' ', ${residentName}, ${bookings.room},
    translate(${bookings.room}, '- ', ''))))`
  const inPhone = (typed: string): SQL => {
    const digits = readDigits(typed).replace(/^[+0]+/, '')
    const isPhone = digits.length >= PHONE_DIGITS && /^\d+$/.test(digits)
    return isPhone ? holds(residentPhone, digits) : sql`false`
  }
  const words = readTyped(q).replace(ROOM_WORD, '').split(/\s+/).slice(0, MAX_WORDS)
  const everyWord = and(
    ...words.map((word) => sql`(${holds(nameAndRoom, word)} or ${inPhone(word)})`)
  )
  return sql`(${inPhone(q)} or ${everyWord})`
}

/** A cursor names the last resident seen, since a room and a name may not fit in one. */
async function comesAfter(
  ctx: Context,
  actor: Actor,
  id: string
): Promise<Record<'isSameOrLaterProperty' | 'isLaterPlace', SQL>> {
  const [seen] = await ctx.db
    .select({ createdAt: properties.createdAt, propertyId: properties.id, place: placeInProperty })
    .from(bookings)
    .innerJoin(properties, eq(properties.id, bookings.propertyId))
    .leftJoin(residents, eq(residents.id, bookings.id))
    .leftJoin(users, eq(users.id, bookings.tenantId))
    .where(and(eq(bookings.id, id), eq(bookings.ownerId, actor.ownerId ?? actor.id)))
  if (!seen) throw invalid('cursor', 'This cursor does not belong to this list')
  return {
    isSameOrLaterProperty: sql`(${properties.createdAt}, ${properties.id})
      <= (${seen.createdAt.toISOString()}, ${seen.propertyId})`,
    isLaterPlace: sql`(${properties.id} <> ${seen.propertyId} or ${placeInProperty} > ${seen.place})`
  }
}

async function countsAt(
  ctx: Context,
  actor: Actor,
  propertyId?: string
): Promise<Answer['counts']> {
  const now = ctx.clock.now()
  const those = (condition: SQL) => sql`count(*) filter (where ${condition})`
  // Counted property by property, which keeps the planner off each one's history.
  const inProperty = ctx.db
    .select({
      all: count().as('everyone'),
      notJoined: those(isNull(bookings.tenantId)).as('not_joined'),
      withoutBed: those(awaitsBed(now)).as('without_bed')
    })
    .from(bookings)
    .where(and(eq(bookings.propertyId, properties.id), isCurrent(now)))
    .as('in_property')
  const total = (part: SQL.Aliased) => sql`coalesce(sum(${part}), 0)`.mapWith(Number)
  return onlyRow(
    await ctx.db
      .select({
        all: total(inProperty.all),
        notJoined: total(inProperty.notJoined),
        withoutBed: total(inProperty.withoutBed)
      })
      .from(properties)
      .innerJoinLateral(inProperty, sql`true`)
      .where(isListed(actor, propertyId))
  )
}

/** Properties come newest first, as in the owner's own list. A property's beds bound what is sorted. */
export async function pageOfResidents(
  ctx: Context,
  actor: Actor,
  { propertyId, q, accepted, hasBed, cursor, limit }: ResidentsQuery
): Promise<Answer> {
  const now = ctx.clock.now()
  const seenId = readCursor(cursorId, cursor)
  const seen = seenId ? await comesAfter(ctx, actor, seenId) : undefined
  const firstInProperty = ctx.db
    .select({ id: bookings.id, place: placeInProperty.as('place') })
    .from(bookings)
    .leftJoin(residents, eq(residents.id, bookings.id))
    .leftJoin(users, eq(users.id, bookings.tenantId))
    .where(
      and(
        eq(bookings.propertyId, properties.id),
        isCurrent(now),
        accepted === undefined ? undefined : (accepted ? isNotNull : isNull)(bookings.tenantId),
        hasBed === undefined ? undefined : hasBed ? not(awaitsBed(now)) : awaitsBed(now),
        q ? matches(q) : undefined,
        seen?.isLaterPlace
      )
    )
    .orderBy(placeInProperty)
    .limit(limit + 1)
    .as('first_in_property')
  const newestFirst = [desc(properties.createdAt), desc(properties.id)]
  const pageIds = ctx.db
    .select({ id: firstInProperty.id })
    .from(properties)
    .innerJoinLateral(firstInProperty, sql`true`)
    .where(and(isListed(actor, propertyId), seen?.isSameOrLaterProperty))
    .orderBy(...newestFirst, sql`${firstInProperty.place}`)
    .limit(limit + 1)
  const rows: ResidentRecord[] = await selectResidents(ctx)
    .where(sql`${bookings.id} = any(array${pageIds})`)
    .orderBy(...newestFirst, placeInProperty)
  const page = toPage(rows, limit, ({ id }) => id)
  return seenId ? page : { ...page, counts: await countsAt(ctx, actor, propertyId) }
}
