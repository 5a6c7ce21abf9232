/*
 * For each kind of link, three clients in a scene: `toThis` record, `toAnother` of the same owner's,
 * and one that has `ended`. `secrets` is text that no answer to a link may hold. A call's `:id` is
 * the link's record; its `byLink` can give another `send`, and a `before(scene, holder)`.
 */
import { addListing } from '../listings'
import { act, LEAK, sendJob } from '../tickets'

async function jobLinks({ server, owner, tenant, get }) {
  const tradesperson = { id: await get('tradesperson') }
  const description = `${LEAK.description}. Call ${tenant.phone}`
  const report = async () =>
    tenant.post('/tickets', { ...LEAK, description, propertyId: await get('home') })
  const [job, another] = [await report(), await report()]
  await act(owner, job, 'notes', { note: 'Pay him no more than 500', private: true })
  const ended = await sendJob(server, owner, job, tradesperson)
  await owner.delete(`/tickets/${job.id}/link`)
  return {
    ended,
    toThis: await sendJob(server, owner, job, tradesperson),
    toAnother: await sendJob(server, owner, another, tradesperson),
    secrets: [tenant.phone, 'no more than 500']
  }
}

/** Both are one caller's, later this morning. */
async function visitLinks({ server, owner }) {
  const visitor = { name: 'Kiran Rao', phone: '98450 12345' }
  async function add(slotStart) {
    const { id: propertyId } = await addListing(server, owner)
    return `/visits/${(await owner.post('/visits', { propertyId, slotStart, visitor })).id}`
  }
  const open = async (path) => server.byLink((await owner.post(`${path}/link`)).url)
  const [visit, another] = [await add('2027-01-06T06:30:00Z'), await add('2027-01-06T07:00:00Z')]
  await owner.put(`${visit}/private-note`, { text: 'Haggles over everything' })
  const ended = await open(visit)
  await owner.delete(`${visit}/link`)
  return { ended, toThis: await open(visit), toAnother: await open(another), secrets: ['Haggles'] }
}

async function listingLinks({ server, owner, tenant, get }) {
  const [listing, another] = [await get('listing'), (await addListing(server, owner)).id]
  const sharedBy = async (person, id) =>
    server.byLink((await person.post(`/properties/${id}/link`)).url)
  const ended = await sharedBy(tenant, listing)
  await tenant.delete(`/properties/${listing}/link`)
  return {
    ended,
    toThis: await sharedBy(owner, listing),
    toAnother: await sharedBy(owner, another),
    secrets: ['5th Cross', '12.9352', '77.6245', owner.phone, owner.name]
  }
}

export const linkScenes = { listing: listingLinks, visit: visitLinks, job: jobLinks }
