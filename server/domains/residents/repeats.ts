import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm'
import groupBy from 'lodash/groupBy'

import { OPEN_END, overlap, type Stay } from '@/contract/bookings/stays'
import { formatPhone } from '@/contract/contacts'
import { ALREADY_INVITED, isSameName } from '@/contract/invitations'
import { placeLabel } from '@/contract/tickets/wording'
import { dayOf, formatDay } from '@/contract/time'

import { isManagedBy, type Actor } from '../../actor'
import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { residents } from '../../db/schema/residents'
import { conflict, type ApiError } from '../../errors'
import { isCurrent, isStaying, selectResidents, type ResidentRecord } from './queries'

export type Known = ResidentRecord & { firstPhone: string | null }

interface Newcomer extends Stay {
  propertyId: string
  name: string
  phone: string
}

export const datesOf = ({ startDate, endDate }: ResidentRecord): Stay => ({
  startDate,
  endDate: endDate ?? OPEN_END
})

/**
 * The owner's residents, past and present, under each of these numbers. Only numbers that the team
 * typed or is shown are matched, so the answer tells them nothing new about accounts.
 */
export async function knownByPhone(
  ctx: Context,
  ownerId: string,
  phones: string[]
): Promise<(phone: string) => Known[]> {
  // The subquery hides the list's length, for which the statement would be planned each time.
  const wanted = sql`any((select ${sql.param(phones)}::text[])::text[])`
  const typed = ctx.db
    .select({ id: residents.id })
    .from(residents)
    .where(or(sql`${residents.phone} = ${wanted}`, sql`${residents.firstPhone} = ${wanted}`))
  const joined = ctx.db
    .select({ id: bookings.id })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.tenantId))
    .where(and(sql`${users.phone} = ${wanted}`, isCurrent(ctx.clock.now())))
  const rows = await selectResidents(ctx).where(
    and(
      inArray(bookings.id, sql`(${typed.union(joined)})`),
      eq(bookings.ownerId, ownerId),
      isNull(properties.archivedAt)
    )
  )
  const byPhone = groupBy(rows, 'phone')
  const byFirstPhone = groupBy(rows, 'firstPhone')
  return (phone) => [...new Set([...(byPhone[phone] ?? []), ...(byFirstPhone[phone] ?? [])])]
}

/** An owner has at most one resident who has not joined on each number. */
export const waitingOn = (ctx: Context, known: Known[], phone: string): Known | undefined =>
  known.find(
    (each) => each.phone === phone && !each.accepted && isStaying(each, dayOf(ctx.clock.now()))
  )

/** A manager is not shown who waits at a property that is not theirs. */
export function numberTaken(actor: Actor, waiting: Known): ApiError {
  const { name, phone, propertyTitle, room } = waiting
  return isManagedBy(actor, waiting)
    ? conflict(
        ALREADY_INVITED,
        `${name} is already invited to ${placeLabel(propertyTitle, room)} on ${formatPhone(phone ?? '')}.`
      )
    : conflict('number_in_use', 'This number is on the list of another property. Ask the owner.')
}

const alreadyThere = ({ name, propertyTitle, room }: Known): ApiError =>
  conflict(
    'already_resident',
    `${name} is already on the list at ${placeLabel(propertyTitle, room)}.`
  )

/** Refuses a second bed for someone who has joined and lives there on these dates. */
export function livesThere(known: Known[], newcomer: Newcomer): ApiError | null {
  const resident = known.find(
    (each) =>
      each.accepted &&
      each.hasBed &&
      each.phone === newcomer.phone &&
      each.propertyId === newcomer.propertyId &&
      overlap(datesOf(each), newcomer)
  )
  return resident ? alreadyThere(resident) : null
}

/**
 * Why a row of a sheet is someone whom the team has entered before. The sheet may be older than a
 * corrected number or an ended stay, and must undo neither.
 */
export function repeatInSheet(
  ctx: Context,
  actor: Actor,
  known: Known[],
  newcomer: Newcomer,
  hasFirstDay: boolean
): ApiError | null {
  const here = known.filter(({ propertyId }) => propertyId === newcomer.propertyId)
  const waiting = waitingOn(ctx, known, newcomer.phone)
  if (waiting) {
    const isThem = here.includes(waiting) && isSameName(waiting, newcomer)
    return isThem ? alreadyThere(waiting) : numberTaken(actor, waiting)
  }
  const namesakes = here.filter((each) => isSameName(each, newcomer))
  const renumbered = namesakes.find((each) => each.hasBed && overlap(datesOf(each), newcomer))
  const present = livesThere(known, newcomer) ?? (renumbered && alreadyThere(renumbered))
  if (present) return present

  const former = namesakes.find(
    (each) => each.status === 'completed' && (!hasFirstDay || overlap(datesOf(each), newcomer))
  )
  return former?.endDate
    ? conflict(
        'moved_out',
        `${former.name} moved out on ${formatDay(former.endDate)}. Give a later move-in day if they are back.`
      )
    : null
}
