import { properties } from '../db/schema/properties'
import { withSearchKeys } from '../domains/properties/keys'

/** An available flat in Koramangala, written straight to the database. */
export async function addListing(server, owner, fields = {}) {
  const values = withSearchKeys({
    ownerId: owner.id,
    title: 'Sunny 2 BHK near Forum Mall',
    type: 'flat',
    description: 'A bright flat on a quiet street.',
    address: '12, 5th Cross, 6th Block',
    area: 'Koramangala',
    city: 'Bengaluru',
    postalCode: '560095',
    lat: 12.9352,
    lng: 77.6245,
    rentMonthly: 1_500_000,
    deposit: 3_000_000,
    amenities: [],
    bedrooms: 2,
    status: 'available',
    createdAt: server.clock.now(),
    ...fields
  })
  const [listing] = await server.ctx.db.insert(properties).values(values).returning()
  return listing
}
