import type { z } from 'zod'

import { bedsOf, freeBed, overlap, type Stay as Dates } from '@/contract/bookings/stays'
import { MAX_WAITING_RESIDENTS, stayProblem, type newResident } from '@/contract/residents'
import { dayOf } from '@/contract/time'

import { inTransaction, type Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import type { BookingRow } from '../../db/schema/bookings'
import { conflict, invalid, notFound } from '../../errors'
import { bookResident, endResidentStay, liveStays, type LiveStay } from '../bookings'
import { sendInvitation, type Invitation } from '../invitations'
import { notify } from '../notifications'
import { lockPeople } from '../people'
import { lockListing } from '../properties'

const QUOTA = {
  places: MAX_WAITING_RESIDENTS,
  whenFull: 'Too many residents have yet to answer. Withdraw some invitations first.'
}

/** Unpaid holds are left out, because the owner is not shown who holds them. */
const staysThere = (stays: LiveStay[], tenantId: string | null, dates: Dates): boolean =>
  stays.some((stay) => stay.tenantId === tenantId && !stay.holdExpiresAt && overlap(stay, dates))

export function invite(
  ctx: Context,
  ownerId: string,
  resident: z.output<typeof newResident>
): Promise<Invitation> {
  const problem = stayProblem(resident, dayOf(ctx.clock.now()))
  if (problem) throw invalid(problem.field, problem.message)

  return inTransaction(ctx, async (tx) => {
    const property = await lockListing(tx, resident.propertyId)
    if (property.ownerId !== ownerId || property.archivedAt) throw notFound()
    if (property.status === 'draft') {
      throw conflict(
        'listing_draft',
        'Residents cannot see a draft. Make the listing available or unavailable first.'
      )
    }
    const [owner] = await lockPeople(tx, ownerId)
    const invitation = await sendInvitation(tx, owner, { ...resident, kind: 'resident' }, QUOTA)

    // Checked last, once the number's holder is known. A refusal takes the invitation back.
    const stays = await liveStays(tx, property.id)
    if (staysThere(stays, invitation.holderId, resident)) {
      throw conflict('already_resident', 'This person already has a booking there for these dates')
    }
    if (!freeBed(stays, bedsOf(property), resident)) {
      const taken = property.type === 'pg' ? 'Every bed is taken' : 'It is already booked'
      throw conflict('dates_unavailable', `${taken} for part of these dates`)
    }
    return invitation
  })
}

/** Turns a resident's accepted invitation into a booking. */
export async function moveIn(tx: Context, tenant: UserRow, { stay }: Invitation): Promise<void> {
  if (!stay) return
  const property = await lockListing(tx, stay.propertyId)
  if (stay.endDate < dayOf(tx.clock.now())) {
    throw conflict('stay_ended', 'These dates have passed. Ask the owner to add you again.')
  }
  const stays = await liveStays(tx, property.id)
  if (staysThere(stays, tenant.id, stay)) {
    throw conflict('already_resident', 'You already have a booking there for these dates')
  }
  if (!freeBed(stays, bedsOf(property), stay)) {
    throw conflict('dates_unavailable', 'No bed is free for these dates now. Ask the owner.')
  }
  const booking = await bookResident(tx, { ...stay, tenantId: tenant.id })
  await notify(tx, booking.ownerId, {
    kind: 'resident.joined',
    values: { name: tenant.name, propertyTitle: stay.propertyTitle },
    subject: { type: 'booking', id: booking.id, propertyId: property.id, names: [tenant.id] }
  })
}

export function end(
  ctx: Context,
  stay: Parameters<typeof endResidentStay>[1]
): Promise<BookingRow> {
  return inTransaction(ctx, async (tx) => {
    const booking = await endResidentStay(tx, stay)
    const isOver = booking.status === 'completed' || booking.status === 'cancelled'
    await notify(tx, booking.tenantId, {
      kind: 'resident.ended',
      values: { isOver, endDate: booking.endDate },
      subject: { type: 'booking', id: booking.id, propertyId: booking.propertyId }
    })
    return booking
  })
}
