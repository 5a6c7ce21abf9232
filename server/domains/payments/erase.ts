import { and, eq, inArray, isNotNull } from 'drizzle-orm'

import type { Context } from '../../context'
import { bookings, payments } from '../../db/schema/bookings'

/** The back office may have written the tenant's UPI id or account number there. */
export async function eraseRefundReferences(tx: Context, { id }: { id: string }): Promise<void> {
  const theirs = tx.db.select({ id: bookings.id }).from(bookings).where(eq(bookings.tenantId, id))
  await tx.db
    .update(payments)
    .set({ refundReference: 'removed' })
    .where(and(isNotNull(payments.refundReference), inArray(payments.bookingId, theirs)))
}
