import { announce } from '../../announce'
import type { Context } from '../../context'
import { teamAt } from '../staff'

/** Tells the team's open apps that a property's residents, and so its free beds, have changed. */
export async function announceResidents(
  tx: Context,
  { ownerId, propertyId }: { ownerId: string; propertyId: string }
): Promise<void> {
  const team = await teamAt(tx, ownerId, propertyId)
  announce(tx, team, { topic: 'booking' })
  announce(tx, team, { topic: 'property', id: propertyId })
}
