import { and, eq, isNull } from 'drizzle-orm'

import type { InvitationKind } from '@/contract/invitations'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { properties } from '../../db/schema/properties'
import { liveBookingReason } from '../bookings'

type Person = Pick<Actor, 'id' | 'role'>

async function whyNotGiveUpOwning(ctx: Context, id: string): Promise<string | null> {
  const listings = and(eq(properties.ownerId, id), isNull(properties.archivedAt))
  if (await ctx.db.$count(properties, listings)) {
    return 'You have listings of your own. Delete them first, or be invited on another number.'
  }
  return (await ctx.db.$count(users, and(eq(users.ownerId, id), eq(users.isGuest, false))))
    ? 'You have staff of your own. Remove them first, or be invited on another number.'
    : null
}

async function whyNotJoinStaff(ctx: Context, { id, role }: Person): Promise<string | null> {
  if (role === null) return null
  if (role === 'staff') return 'You already work for another owner. Ask them to remove you first.'
  const business = role === 'owner' && (await whyNotGiveUpOwning(ctx, id))
  if (business) return business
  const booking = await liveBookingReason(ctx, id)
  return booking && `A staff account cannot hold bookings. ${booking}`
}

export const whyNotMoveIn = ({ role }: Pick<Person, 'role'>): string | null =>
  role === 'owner' || role === 'staff'
    ? `Only a tenant can be a resident, and this is ${role === 'owner' ? 'an owner’s' : 'a staff'} account. Ask to be added on another number.`
    : null

/** Why this person cannot accept such an invitation now, or null when they can. */
export const whyNot = async (
  ctx: Context,
  person: Person,
  kind: InvitationKind
): Promise<string | null> =>
  kind === 'staff' ? whyNotJoinStaff(ctx, person) : whyNotMoveIn(person)
