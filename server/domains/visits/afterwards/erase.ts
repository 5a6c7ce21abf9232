import { and, eq, inArray, or, type SQL } from 'drizzle-orm'

import type { Context } from '../../../context'
import { closedFollowUps, visitNotes } from '../../../db/schema/after-visits'
import { properties } from '../../../db/schema/properties'
import { visits } from '../../../db/schema/visits'

/** Erases what this person wrote, what a team wrote of them, and what their own team wrote. */
export async function eraseNotes(tx: Context, { id }: { id: string }): Promise<void> {
  const isAmong = (where: SQL): SQL =>
    inArray(visitNotes.requestId, tx.db.select({ id: visits.requestId }).from(visits).where(where))
  await tx.db.delete(visitNotes).where(eq(visitNotes.authorId, id))
  await tx.db.delete(visitNotes).where(isAmong(eq(visits.tenantId, id)))
  await tx.db
    .delete(visitNotes)
    .where(and(eq(visitNotes.side, 'owner'), isAmong(eq(visits.ownerId, id))))

  const listings = tx.db
    .select({ id: properties.id })
    .from(properties)
    .where(eq(properties.ownerId, id))
  await tx.db.delete(closedFollowUps).where(inArray(closedFollowUps.propertyId, listings))
  await tx.db
    .update(closedFollowUps)
    .set({ reason: null })
    .where(or(eq(closedFollowUps.tenantId, id), eq(closedFollowUps.authorId, id)))
}
