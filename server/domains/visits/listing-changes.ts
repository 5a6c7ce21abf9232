import type { Context } from '../../context'
import { lockPeople } from '../invitations/people'
import { announceSlots, tell, withdrawn } from './notices'
import { withdraw } from './withdrawal'

export { announceSlots }

/** Call it once the listing is archived, so that a request which waits on the lock finds it gone. */
export async function cancelVisitsAt(
  tx: Context,
  { id, ownerId }: { id: string; ownerId: string }
): Promise<void> {
  await lockPeople(tx, ownerId)
  const cancelled = await withdraw(tx, ['propertyId', id], 'The listing has been removed.')
  for (const visit of cancelled) await tell(tx, visit, withdrawn(visit, 'tenant', true))
  announceSlots(tx, ownerId)
}
