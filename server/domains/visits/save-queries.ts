import { eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { visits, type VisitRow } from '../../db/schema/visits'
import { announceVisits } from './announcements'

/** In the order given, so put a visit that frees a time before the one that takes it. */
export async function saveVisits(tx: Context, ...changed: VisitRow[]): Promise<void> {
  for (const { id, propertyId, ownerId, tenantId, ...changes } of changed) {
    await tx.db.update(visits).set(changes).where(eq(visits.id, id))
  }
  await announceVisits(tx, changed)
}

export async function addVisit(tx: Context, visit: VisitRow): Promise<void> {
  await tx.db.insert(visits).values(visit)
  await announceVisits(tx, [visit])
}
