import { and, eq } from 'drizzle-orm'

import type { Visit } from '@/contract/visits'

import type { Actor } from '../../../actor'
import type { Context } from '../../../context'
import { users } from '../../../db/schema/accounts'
import { properties } from '../../../db/schema/properties'
import { visits } from '../../../db/schema/visits'
import { bookedWith, closure, wasAttended } from './conditions'
import { canBeFollowedUp } from './list-queries'

/** Where the team stands with this visit's visitor, if they came. The caller checks access. */
export async function followUpOf(
  ctx: Context,
  actor: Actor,
  id: string
): Promise<Visit['followUp']> {
  const now = ctx.clock.now()
  const [row] = await ctx.db
    .select({ hasBooked: bookedWith(actor, now), closure })
    .from(visits)
    .innerJoin(users, eq(users.id, visits.tenantId))
    .innerJoin(properties, eq(properties.id, visits.propertyId))
    .where(and(eq(visits.id, id), wasAttended(now), canBeFollowedUp))
  if (!row) return undefined
  const closed = row.hasBooked ? null : row.closure
  return {
    outcome: row.hasBooked ? 'booked' : closed ? 'not_going_ahead' : 'open',
    reason: closed?.reason ?? null
  }
}
