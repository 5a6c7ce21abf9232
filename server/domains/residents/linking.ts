import { and, eq } from 'drizzle-orm'

import { overlap } from '@/contract/bookings/stays'
import { placeLabel } from '@/contract/tickets/wording'
import { dayOf } from '@/contract/time'

import { announce } from '../../announce'
import { inTransaction, type Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { residents } from '../../db/schema/residents'
import { conflict } from '../../errors'
import { runHooks } from '../../hooks'
import { liveStays, lockBooking, setResidentDates, setTenant } from '../bookings'
import { dropStayInvitation, whyNotMoveIn } from '../invitations'
import { forgetNotices, notify } from '../notifications'
import { lockPeople, updatePerson } from '../people'
import { teamAt } from '../staff'
import { announceResidents } from './announcements'
import { residentCorrected, residentJoined, residentUnlinked } from './hooks'
import { findResident, isStaying, saveTyped, type ResidentRecord } from './queries'

/** Gives the stay to a tenant who has accepted it. They and the listing must be locked. */
export async function moveIn(tx: Context, tenant: UserRow, id: string): Promise<void> {
  const locked = await lockBooking(tx, id)
  const { booking } = locked
  if (!isStaying(await findResident(tx, id), dayOf(tx.clock.now()))) {
    throw conflict('stay_ended', 'These dates have passed. Ask the owner to add you again.')
  }
  const own = (await liveStays(tx, booking.propertyId)).filter(
    ({ tenantId, holdExpiresAt }) => tenantId === tenant.id && !holdExpiresAt
  )
  if (own.some((stay) => overlap(stay, booking))) {
    throw conflict('already_resident', 'You already have a booking there for these dates')
  }
  if (!booking.holdsBed) await setResidentDates(tx, locked, booking)
  await setTenant(tx, id, tenant.id)
  await saveTyped(tx, id, { phone: tenant.phone, declinedAt: null })

  const resident = await findResident(tx, id)
  await forgetNotices(tx, { subjectIds: [id], kinds: ['resident.unlinked'] })
  // A whole building joins within minutes of its link being posted, so only the latest is kept.
  await forgetNotices(tx, {
    userIds: [resident.ownerId],
    propertyIds: [resident.propertyId],
    kinds: ['resident.joined']
  })
  await notify(tx, resident.ownerId, {
    kind: 'resident.joined',
    values: { name: tenant.name, propertyTitle: resident.propertyTitle },
    subject: { type: 'booking', id, propertyId: resident.propertyId, names: [tenant.id] }
  })
  await announceResidents(tx, resident)
  await runHooks(tx, residentJoined, { resident, userId: tenant.id })
}

/** For an account whose holder has agreed in some other way than by accepting the invitation. */
export function linkResident(ctx: Context, id: string, userId: string): Promise<UserRow> {
  return inTransaction(ctx, async (tx) => {
    const { booking } = await lockBooking(tx, id)
    const [, before] = await lockPeople(tx, booking.ownerId, userId)
    if (booking.tenantId) throw conflict('already_joined', 'This resident has already joined')
    const reason = whyNotMoveIn(before)
    if (reason) throw conflict('cannot_accept', reason)

    const name = before.name || (await findResident(tx, id)).name
    const tenant = await updatePerson(tx, userId, { name, role: 'tenant' })
    await dropStayInvitation(tx, id)
    await moveIn(tx, tenant, id)
    return tenant
  })
}

/** The bed stays taken, since the likeliest cause is a mistyped number. */
export async function recordDenial(
  tx: Context,
  resident: ResidentRecord,
  userId: string
): Promise<void> {
  const { id, name, phone, ownerId, propertyId, propertyTitle, room } = resident
  const denial = { phone, declinedAt: tx.clock.now() }
  // A stay that was accepted before names were kept has no row yet.
  await tx.db
    .insert(residents)
    .values({ id, name, ...denial })
    .onConflictDoUpdate({ target: residents.id, set: denial })
  await notify(tx, await teamAt(tx, ownerId, propertyId), {
    kind: 'resident.unlinked',
    values: { name, place: placeLabel(propertyTitle, room), hadJoined: resident.accepted },
    subject: { type: 'booking', id, propertyId, names: [userId, ownerId] }
  })
  await announceResidents(tx, resident)
  await runHooks(tx, residentCorrected, { resident: await findResident(tx, id) })
}

/** "I don't live here", from someone who had accepted. */
export function disown(ctx: Context, userId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const isTheirs = and(eq(bookings.tenantId, userId), eq(bookings.source, 'resident'))
    await lockBooking(tx, id, isTheirs)
    const resident = await findResident(tx, id, isTheirs)
    if (!resident.hasBed) throw conflict('stay_ended', 'This stay has already ended')

    await setTenant(tx, id, null)
    await forgetNotices(tx, { subjectIds: [id] })
    await recordDenial(tx, resident, userId)
    announce(tx, [userId], { topic: 'booking' })
    await runHooks(tx, residentUnlinked, { resident: await findResident(tx, id), userId })
  })
}
