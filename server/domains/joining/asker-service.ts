import { and, eq, inArray, sql } from 'drizzle-orm'
import type { z } from 'zod'

import {
  MAX_REQUESTS_A_BUILDING,
  MAX_REQUESTS_A_DAY,
  REQUEST_DAYS,
  type askToJoin,
  type getStanding
} from '@/contract/joining'
import { after, DAY } from '@/contract/time'

import { actorOf, isManagedBy, type Actor } from '../../actor'
import { announce } from '../../announce'
import type { Context } from '../../context'
import { isLiveBooking } from '../../db/conditions/bookings'
import { onlyRow } from '../../db/database'
import type { UserRow } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { joinRequests, type JoinRequestRow } from '../../db/schema/joining'
import type { PropertyRow } from '../../db/schema/properties'
import { conflict, found } from '../../errors'
import { consumeRateLimit, type RateLimit } from '../../rate-limits'
import { whyNotMoveIn } from '../invitations'
import { notify } from '../notifications'
import { lockPeople, updatePerson } from '../people'
import { findWaitingResident, linkResident } from '../residents'
import { teamAt } from '../staff'
import { lockBuildingOf } from './building-link'
import { isWaiting, madeBy, readRequests } from './queries'
import { dropRequests } from './removal'

type Standing = z.output<typeof getStanding.response>

const REQUESTS_A_DAY: RateLimit = {
  name: 'join-requests',
  max: MAX_REQUESTS_A_DAY,
  window: DAY,
  message: `You can ask to join ${MAX_REQUESTS_A_DAY} times a day. Try again tomorrow.`
}

const NO_PHONE = 'Confirm your phone number first.'

/** A stay that has begun or is to come, whether it was paid for or entered by the team. */
async function ownStayAt(
  ctx: Context,
  tenantId: string,
  propertyId: string
): Promise<{ room: string | null; startDate: string } | undefined> {
  const [stay] = await ctx.db
    .select({ room: bookings.room, startDate: bookings.startDate })
    .from(bookings)
    .where(
      and(
        eq(bookings.tenantId, tenantId),
        eq(bookings.propertyId, propertyId),
        inArray(bookings.status, ['confirmed', 'active']),
        isLiveBooking(ctx.clock.now())
      )
    )
    .orderBy(bookings.startDate)
    .limit(1)
  return stay
}

/** Only ever about the reader's own proven phone, so the link tells no one who else lives there. */
export async function standingOf(
  ctx: Context,
  reader: Actor,
  { id: propertyId, ownerId }: PropertyRow
): Promise<Standing> {
  if (isManagedBy(reader, { ownerId, propertyId })) return { standing: 'team', propertyId }
  const reason = whyNotMoveIn(reader)
  if (reason || !reader.phone) return { standing: 'refused', reason: reason ?? NO_PHONE }

  const stay = await ownStayAt(ctx, reader.id, propertyId)
  if (stay) return { standing: 'resident', ...stay }
  const listed = await findWaitingResident(ctx, propertyId, reader.phone)
  if (listed && !listed.declined) return { standing: 'listed', ...listed }
  const [request] = await readRequests(ctx, madeBy(reader.id, propertyId))
  return request ? { standing: 'asked', request } : { standing: 'unlisted' }
}

/** Holds the building and the person still: their phone or role may have changed since they were let in. */
async function lockJoining(
  tx: Context,
  actor: Actor,
  token: string
): Promise<{ property: PropertyRow; person: UserRow; standing: Standing }> {
  const property = await lockBuildingOf(tx, token)
  const [, person] = await lockPeople(tx, property.ownerId, actor.id)
  const reason = whyNotMoveIn(person)
  if (reason || !person.phone) throw conflict('cannot_accept', reason ?? NO_PHONE)
  return { property, person, standing: await standingOf(tx, actorOf(person), property) }
}

export async function join(tx: Context, actor: Actor, token: string): Promise<UserRow> {
  const { person, standing } = await lockJoining(tx, actor, token)
  if (standing.standing === 'resident') return person
  if (standing.standing === 'listed') return linkResident(tx, standing.id, person.id)
  throw conflict('not_listed', 'Your number is not on the list. Ask to join instead.')
}

async function assertRoomToWait(tx: Context, propertyId: string): Promise<void> {
  const waiting = and(eq(joinRequests.propertyId, propertyId), isWaiting(tx))
  if ((await tx.db.$count(joinRequests, waiting)) < MAX_REQUESTS_A_BUILDING) return
  throw conflict(
    'too_many_requests',
    'Too many people are waiting to join this building. Ask its owner to add your number.'
  )
}

/** Asking again takes the place of the earlier request. */
export async function ask(
  tx: Context,
  actor: Actor,
  token: string,
  { name, room = null }: z.output<typeof askToJoin.body>
): Promise<JoinRequestRow & { propertyTitle: string }> {
  const { property, person, standing } = await lockJoining(tx, actor, token)
  const { id: propertyId, ownerId, title: propertyTitle } = property
  if (standing.standing === 'resident') throw conflict('already_resident', 'You already live here.')
  if (standing.standing === 'listed') {
    throw conflict('already_listed', 'Your number is on the list now, so you can join at once.')
  }
  await consumeRateLimit(tx, REQUESTS_A_DAY, actor.id)
  await dropRequests(tx, madeBy(actor.id, propertyId))
  await assertRoomToWait(tx, propertyId)
  // This is all the onboarding that they get. A named account also keeps its phone.
  if (!person.role) await updatePerson(tx, person.id, { name })

  const createdAt = tx.clock.now()
  const times = { createdAt, expiresAt: after(createdAt, REQUEST_DAYS * DAY) }
  const values = { propertyId, ownerId, userId: actor.id, name, room, ...times }
  const request = onlyRow(await tx.db.insert(joinRequests).values(values).returning())
  const team = await teamAt(tx, ownerId, propertyId)
  await notify(tx, team, {
    kind: 'join.requested',
    values: { name, room, propertyTitle },
    subject: { type: 'join_request', id: request.id, propertyId, names: [actor.id] }
  })
  announce(tx, [...team, actor.id], { topic: 'invitation' })
  return { ...request, propertyTitle }
}

export async function withdraw(tx: Context, actor: Actor, id: string): Promise<void> {
  // An approval holds this lock, so the two cannot both succeed.
  await lockPeople(tx, actor.id)
  found(await dropRequests(tx, sql`${madeBy(actor.id)} and ${eq(joinRequests.id, id)}`))
}
