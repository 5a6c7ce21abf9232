import { eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { properties } from '../../db/schema/properties'
import { ownedBy } from './queries'
import { archiveListing } from './service'

/** Archives an owner's listings and blanks all that they typed. Only the city and the money stay. */
export async function eraseListings(tx: Context, owner: { id: string }): Promise<void> {
  const open = await tx.db.select().from(properties).where(ownedBy(owner.id)).for('no key update')
  await tx.db
    .update(properties)
    .set({
      title: 'Removed listing',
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
    .where(eq(properties.ownerId, owner.id))
  for (const listing of open) await archiveListing(tx, listing)
}
