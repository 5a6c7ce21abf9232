import { eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { visits } from '../../db/schema/visits'
import { lockOwner } from './change-queries'
import { announceSlots, tell, withdrawn } from './notices'
import { withdraw } from './withdrawal'

export { announceSlots }

/** Call it once the listing is archived, so that a request which waits on the lock finds it gone. */
export async function cancelVisitsAt(
  tx: Context,
  { id, ownerId }: { id: string; ownerId: string }
): Promise<void> {
  await lockOwner(tx, ownerId)
  const cancelled = await withdraw(tx, eq(visits.propertyId, id), 'The listing has been removed.')
  for (const visit of cancelled) await tell(tx, visit, withdrawn(visit, 'tenant', true))
  announceSlots(tx, ownerId)
}
