import { eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { properties } from '../../db/schema/properties'
import { ownedBy } from './queries'
import { archiveListing } from './service'

export const REMOVED_LISTING = 'Removed listing'

/** Archives an owner's listings and blanks all that they typed. Only the city and the money stay. */
export async function eraseListings(tx: Context, { id }: { id: string }): Promise<void> {
  const open = await tx.db.select().from(properties).where(ownedBy(id)).for('no key update')
  await tx.db
    .update(properties)
    .set({
      title: REMOVED_LISTING,
      description: '',
      address: '',
      area: null,
      areaKey: null,
      postalCode: '',
      lat: 0,
      lng: 0,
      amenities: [],
      amenityKeys: [],
      coverPhotoId: null
    })
    .where(eq(properties.ownerId, id))
  for (const listing of open) await archiveListing(tx, listing)
}
