import { sql, type SQL } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'

import type { VisitSide, VisitSummary } from '@/contract/visits'

import { managedBy, type Actor } from '../../../actor'
import { isLiveBooking } from '../../../db/conditions/bookings'
import { users } from '../../../db/schema/accounts'
import { closedFollowUps, visitNotes } from '../../../db/schema/after-visits'
import { bookings } from '../../../db/schema/bookings'
import { visits } from '../../../db/schema/visits'
import { inScope, scopeOf } from '../access'

// Each is for a query on `visits`, joined to its visitor in `users`.

export const theirs = alias(visits, 'theirs')

/** It ended with no no-show, or it has begun and its host has marked that they came. */
export const wasAttended = (
  now: Date,
  visit: typeof visits | typeof theirs = visits
): SQL<boolean> =>
  sql`(${visit.status} in ('confirmed', 'done') and ${visit.slotStart} <= ${now}
    and (${visit.liveUntil} <= ${now} or ${visit.history} @> '[{"kind": "came"}]')
    and not ${visit.tenantAbsent} and not ${visit.ownerAbsent})`

export const visitorPhone = sql<string | null>`coalesce(${users.phone}, ${users.guestPhone})`

/** Someone whom the team added, and who later asked from their own account, is one person. */
export const visitorKey = sql<string>`coalesce(${visitorPhone}, ${users.id}::text)`

/**
 * The same person's visits to the same listing that the reader may see, as `theirs`. The offset
 * makes PostgreSQL find them by the person, since a listing may have thousands.
 */
export const visitsOfVisitor = (reader: Actor): SQL => sql`(
  select * from (
    select * from visits theirs where theirs.tenant_id = any(array(
      select id from users same where same.id = ${visits.tenantId} or same.phone = ${visitorPhone}
        or (same.is_guest and same.role = 'tenant' and same.guest_phone = ${visitorPhone})))
    offset 0) theirs
  where ${theirs.propertyId} = ${visits.propertyId} and ${inScope(scopeOf(reader), theirs)}) theirs`

/** `feedbackOf` in SQL, with its time. History from before the visit is another visit's. */
export const verdict = sql<VisitSummary['feedback']>`(
  select jsonb_build_object(
    'interested', event ->> 'kind' = 'interested', 'reason', event -> 'text', 'at', event -> 'at')
  from jsonb_array_elements(${visits.history}) with ordinality as events(event, position)
  where event ->> 'kind' in ('interested', 'not_interested')
    and (event ->> 'at')::timestamptz > ${visits.slotStart}
  order by position desc limit 1)`

export const privateNoteOf = (side: VisitSide): SQL<string | null> => sql`(
  select ${visitNotes.text} from ${visitNotes}
  where ${visitNotes.requestId} = ${visits.requestId} and ${visitNotes.side} = ${side})`

/** The team's "Not going ahead". Coming again, or saying "Interested" afterwards, overrules it. */
export const closure = sql<{ reason: string | null } | null>`(
  select jsonb_build_object('reason', ${closedFollowUps.reason}) from ${closedFollowUps}
  where ${closedFollowUps.tenantId} = ${visits.tenantId}
    and ${closedFollowUps.propertyId} = ${visits.propertyId}
    and ${closedFollowUps.closedAt} >= ${visits.slotStart}
    and not exists (
      select from jsonb_to_record(${verdict}) as said(interested boolean, at timestamptz)
      where said.interested and said.at > ${closedFollowUps.closedAt}))`

/** A resident who has not joined, and a visitor with no account, are known only by their number. */
const hasStay = (which: SQL): SQL<boolean> => sql`exists (
  select from (
    select id from bookings own where own.tenant_id = ${visits.tenantId}
    union all
    select id from residents where ${visitorPhone} in (residents.phone, residents.first_phone)
    union all
    select own.id from users holder join bookings own on own.tenant_id = holder.id
    where holder.phone = ${users.guestPhone}
  ) as theirs join ${bookings} on ${bookings.id} = theirs.id
  where ${bookings.status} in ('confirmed', 'active', 'completed') and ${which})`

const isHere = sql`${bookings.propertyId} = ${visits.propertyId}`
const isSinceAsking = sql`${bookings.createdAt} >= ${visits.createdAt}`

export const bookedThisListing = hasStay(sql`${isHere} and ${isSinceAsking}`)

/** They have booked this listing or live there, or have since rented another of the reader's by the month. */
export const bookedWith = (reader: Actor, now: Date): SQL<boolean> =>
  hasStay(sql`${managedBy(reader, bookings.ownerId, bookings.propertyId)}
    and case when ${isHere} then ${isSinceAsking} or ${isLiveBooking(now)}
      else ${isSinceAsking} and ${bookings.unit} = 'month' end`)
