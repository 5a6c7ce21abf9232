import { and, eq, exists, inArray, or, sql, type SQL } from 'drizzle-orm'
import { alias, type PgTable } from 'drizzle-orm/pg-core'

import type { InvitationKind } from '@/contract/invitations'
import type { FirstSteps } from '@/contract/today'

import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { properties } from '../../db/schema/properties'
import { invitations } from '../../db/schema/staff'
import { notFound } from '../../errors'

const employees = alias(users, 'employees')

/** An invitation counts, since the owner has then done their part. */
export async function firstStepsOf({ db }: Context, ownerId: string): Promise<FirstSteps> {
  const any = (table: PgTable, ...conditions: SQL[]): SQL =>
    exists(
      db
        .select({ one: sql`1` })
        .from(table)
        .where(and(...conditions))
    )
  const invited = (kind: InvitationKind): SQL =>
    any(invitations, eq(invitations.ownerId, ownerId), eq(invitations.kind, kind))
  const housed = any(
    bookings,
    eq(bookings.ownerId, ownerId),
    inArray(bookings.status, ['confirmed', 'active', 'completed'])
  )

  const [steps] = await db
    .select({
      hasProperty: sql<boolean>`${any(properties, eq(properties.ownerId, ownerId))}`,
      hasResidents: sql<boolean>`${or(housed, invited('resident'))}`,
      hasStaff: sql<boolean>`${or(any(employees, eq(employees.ownerId, ownerId)), invited('staff'))}`
    })
    .from(users)
    .where(eq(users.id, ownerId))
  if (!steps) throw notFound()
  return steps
}
