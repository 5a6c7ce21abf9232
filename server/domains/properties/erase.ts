import { eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { preparedForId } from '../../db/database'
import { properties } from '../../db/schema/properties'
import { ownedBy } from './queries'
import { archiveListing } from './service'

export const REMOVED_LISTING = 'Removed listing'

const lockOpenListings = preparedForId('lock_open_listings', (db, id) =>
  db.select().from(properties).where(ownedBy(id)).for('no key update')
)

const blankListings = preparedForId('blank_listings', (db, id) =>
  db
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
)

/** Archives an owner's listings and blanks all that they typed. Only the city and the money stay. */
export async function eraseListings(tx: Context, { id }: { id: string }): Promise<void> {
  const open = await lockOpenListings(tx, id)
  await blankListings(tx, id)
  for (const listing of open) await archiveListing(tx, listing)
}
