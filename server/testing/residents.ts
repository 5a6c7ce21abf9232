import { addListing } from './listings'

/** An owner with a PG, and the call that enters someone there, on a new number unless one is given. */
export async function buildingOf(server, fields = {}) {
  const owner = await server.person('owner')
  const listing = await addListing(server, owner, { type: 'pg', bedrooms: 20, ...fields })
  const entry = (more) => ({
    propertyId: listing.id,
    name: 'Meera',
    phone: server.newPhone(),
    ...more
  })
  return {
    owner,
    listing,
    entry,
    enter: (more = {}) => owner.post('/residents', entry(more)),
    tryEnter: (more = {}) => owner.try.post('/residents', entry(more))
  }
}
