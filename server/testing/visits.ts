import { addDays, dayOf, instantAt } from '@/contract/time'

import { addListing } from './listings'

export const WHITEFIELD = { title: 'Lake view', area: 'Whitefield', lat: 12.9698, lng: 77.75 }

/** An owner with one listing, a tenant, and short ways to ask for and confirm visits. */
export async function visitScene(server, listingFields = {}) {
  const [owner, tenant] = await Promise.all([server.person('owner'), server.person('tenant')])
  const listing = await addListing(server, owner, listingFields)
  const today = dayOf(server.clock.now())

  /** An HH:mm in India, some days after the scene began, as the API writes it. */
  const at = (time, days = 1) => instantAt(addDays(today, days), time).toISOString()

  const ask = (slotStart, { by = tenant, at: place = listing, ...rest } = {}) =>
    by.post('/visits', { propertyId: place.id, slotStart, ...rest })

  const book = async (slotStart, { host = owner, ...options } = {}) =>
    host.post(`/visits/${(await ask(slotStart, options)).id}/confirm`, { slotStart })

  return { owner, tenant, listing, at, ask, book }
}

/** A person's notifications about visits, oldest first. */
export async function visitNotices(person) {
  const { items } = await person.get('/notifications?limit=100')
  return items.filter(({ category }) => category === 'visits').reverse()
}

export const noticeKinds = async (person) =>
  (await visitNotices(person)).map(({ kind }) => kind.replace('visit.', ''))

/** An edit keeps a listing available only while it has a photo. */
export async function addCover(owner, listing) {
  await owner.patch(`/properties/${listing.id}`, { photos: [(await owner.upload()).url] })
}
