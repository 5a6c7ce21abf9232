import { and, eq, inArray, isNotNull, or, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import { residents } from '../../db/schema/residents'
import { endResidentStaysOf } from '../bookings'
import { DELETED_NAME } from '../people'

const ERASED = { name: DELETED_NAME, phone: null, firstPhone: null }

/**
 * Erases what was typed for this person's stays, or for an owner's residents. An entry that its
 * number's holder never answered stays whole: a change would show the team that it had an account.
 */
export async function eraseResidents(tx: Context, { id, name, phone }: UserRow): Promise<void> {
  await endResidentStaysOf(tx, id)
  const involved = tx.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(or(eq(bookings.tenantId, id), eq(bookings.ownerId, id)))
  await tx.db.update(residents).set(ERASED).where(inArray(residents.id, involved))
  await tx.db
    .update(residents)
    .set({
      ...ERASED,
      // Any other name is that of whoever really has the bed.
      name: sql`case when lower(${residents.name}) = lower(${name})
        then ${ERASED.name} else ${residents.name} end`
    })
    .where(and(eq(residents.phone, phone ?? ''), isNotNull(residents.declinedAt)))
}
