import chunk from 'lodash/chunk'

import { properties } from '../db/schema/properties'
import { withSearchKeys } from '../domains/properties'

const valuesOf = (server, owner, fields) =>
  withSearchKeys({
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

/** Available flats in Koramangala, but for the fields given, written straight to the database. */
export async function addListings(server, owner, fieldsOfEach) {
  const added = []
  // One statement takes only so many values.
  for (const some of chunk(fieldsOfEach, 500)) {
    const rows = some.map((fields) => valuesOf(server, owner, fields))
    added.push(...(await server.ctx.db.insert(properties).values(rows).returning()))
  }
  return added
}

export const addListing = async (server, owner, fields = {}) =>
  (await addListings(server, owner, [fields]))[0]

export const idsOf = (listings) => listings.map(({ id }) => id)

export const inSearchOrder = {
  newest: (one, other) => other.createdAt - one.createdAt || (one.id < other.id ? 1 : -1),
  cheapest: (one, other) => one.rentMonthly - other.rentMonthly || (one.id < other.id ? -1 : 1)
}
