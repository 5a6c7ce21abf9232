import { addListing } from './listings'

export const tokenIn = (url) => new URL(url).searchParams.get('t')

/** A PG with its joining link. `ask` gives a new person with no role, and their request. */
export async function addBuilding(server, fields = {}, owner?) {
  owner ??= await server.person('owner')
  const pg = { type: 'pg', title: 'Sunrise PG', bedrooms: 2, ...fields }
  const { id: propertyId } = await addListing(server, owner, pg)
  const { url } = await owner.post(`/properties/${propertyId}/join-link`)
  const path = `/join/${tokenIn(url)}`
  return {
    owner,
    propertyId,
    url,
    path,
    enter: (phone, more = {}) =>
      owner.post('/residents', { propertyId, phone, name: 'Meera Nair', room: '204', ...more }),
    async ask(body = {}) {
      const asker = await server.person(null)
      const sent = await asker.post(`${path}/requests`, { name: 'Kiran Rao', room: '12', ...body })
      return { asker, id: sent.id }
    }
  }
}
