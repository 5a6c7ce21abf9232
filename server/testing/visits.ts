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

/** `visitScene`, with a manager of its listing and a second listing that is the owner's alone. */
export async function teamScene(server) {
  const scene = await visitScene(server)
  const { owner, listing } = scene
  const addManager = (name, manages) => server.person('staff', { name, ownerId: owner.id, manages })
  return {
    ...scene,
    elsewhere: await addListing(server, owner, WHITEFIELD),
    manager: await addManager('Manjula Devi', [listing.id]),
    addManager,
    setHost: (host, place = listing) =>
      owner.patch(`/properties/${place.id}/visit-settings`, { hostId: host.id })
  }
}

/** `visitScene`, at a listing that takes this many visitors a slot. */
export async function placesScene(server, places) {
  const scene = await visitScene(server)
  const { owner, tenant, listing, at, ask } = scene
  const allow = (visitorsPerSlot) =>
    owner.patch(`/properties/${listing.id}/visit-settings`, { visitorsPerSlot })
  await allow(places)

  /** A request by each of these new tenants in turn, with the `person` who made it. */
  async function askAs(names, slotStart, options) {
    const requests = []
    for (const name of names) {
      const person = await server.person('tenant', { name })
      requests.push({ ...(await ask(slotStart, { ...options, by: person })), person })
    }
    return requests
  }

  /** As the picker shows it for an HH:mm tomorrow. */
  async function placesAt(time) {
    const { items } = await tenant.get(`/properties/${listing.id}/slots?date=${dayOf(at(time))}`)
    return items.find(({ start }) => start === at(time))?.placesLeft ?? 0
  }

  return { ...scene, allow, askAs, placesAt }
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
