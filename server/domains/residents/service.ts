import type { z } from 'zod'

import { bedsOf, freeBed, overlap, type Stay as Dates } from '@/contract/bookings/stays'
import { MAX_WAITING_RESIDENTS, stayProblem, type newResident } from '@/contract/residents'
import { dayOf, formatDay } from '@/contract/time'

import { inTransaction, type Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import type { BookingRow } from '../../db/schema/bookings'
import type { PropertyRow } from '../../db/schema/properties'
import { conflict, invalid, notFound } from '../../errors'
import { push } from '../../gateways/push'
import { bookResident, endResidentStay, liveStays, lockBeds, type LiveStay } from '../bookings'
import type { Invitation, Stay } from '../invitations/queries'
import { sendInvitation } from '../invitations/service'
import { linkAbout } from '../notifications'
import { lockPeople } from '../people'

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
    const property = await lockBeds(tx, resident.propertyId)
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

/** Turns an accepted invitation into a booking, and gives its id. The property must be locked. */
export async function moveIn(
  tx: Context,
  tenant: UserRow,
  property: PropertyRow,
  stay: Stay
): Promise<string> {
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
  await push(tx).notify(booking.ownerId, {
    category: 'account',
    kind: 'resident.joined',
    title: 'Resident confirmed',
    body: `${tenant.name} confirmed their stay at ${stay.propertyTitle}.`,
    link: linkAbout(`/bookings/${booking.id}`, tenant.id)
  })
  return booking.id
}

export function end(
  ctx: Context,
  stay: Parameters<typeof endResidentStay>[1]
): Promise<BookingRow> {
  return inTransaction(ctx, async (tx) => {
    const booking = await endResidentStay(tx, stay)
    const isOver = booking.status === 'completed' || booking.status === 'cancelled'
    await push(tx).notify(booking.tenantId, {
      category: 'bookings',
      kind: 'resident.ended',
      title: isOver ? 'Your stay has ended' : 'Your stay has a new last day',
      body: isOver
        ? 'The owner ended your stay. Tickets that you raised stay open.'
        : `The owner set your last day to ${formatDay(booking.endDate)}.`,
      link: `/bookings/${booking.id}`
    })
    return booking
  })
}
