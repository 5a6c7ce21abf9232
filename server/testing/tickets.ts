import { addBooking } from './bookings'
import { addListing } from './listings'

export const LEAK = { category: 'plumbing', description: 'The kitchen tap drips all night' }

/** An owner's PG with two residents and two staff. `report` raises a ticket as the first resident. */
export async function addHousehold(server) {
  const owner = await server.person('owner')
  const listing = await addListing(server, owner, { type: 'pg', title: 'Sunrise PG', bedrooms: 20 })
  let beds = 0
  async function moveIn(name, room) {
    const resident = await server.person('tenant', { name })
    await addBooking(server, listing, resident, { bed: ++beds, room })
    return resident
  }
  const hire = (name, more = {}) => server.person('staff', { name, ownerId: owner.id, ...more })
  const tenant = await moveIn('Asha Menon', '204')
  return {
    owner,
    listing,
    tenant,
    moveIn,
    hire,
    neighbour: await moveIn('Bilal Khan', '305'),
    plumber: await hire('Ravi Kumar'),
    electrician: await hire('Suresh Babu'),
    report: (fields = {}, by = tenant) =>
      by.post('/tickets', { propertyId: listing.id, ...LEAK, ...fields })
  }
}

/** `act(owner, ticket, 'assign', body)` posts to that action of the ticket. */
export const act = (person, ticket, action, body = {}) =>
  person.post(`/tickets/${ticket.id}/${action}`, body)

export const addTradesperson = (server, team, details = {}) =>
  team.post('/tradespeople', {
    ...{ name: 'Imran Pasha', phone: server.newPhone(), trades: ['plumbing'] },
    ...details
  })

/** Assigns the ticket to a tradesperson, and gives a client that holds only its link, with its `url`. */
export async function sendJob(server, team, ticket, tradesperson) {
  await act(team, ticket, 'assign', { assigneeId: tradesperson.id })
  const { url } = await act(team, ticket, 'link')
  return { ...(await server.byLink(url)), url }
}

export async function repair(owner, assignee, ticket, completion = {}) {
  await act(owner, ticket, 'assign', { assigneeId: assignee.id })
  await act(assignee, ticket, 'status', { status: 'in_progress' })
  return act(assignee, ticket, 'status', { status: 'completed', ...completion })
}

/** As `act`, but gives the HTTP status whatever it is. */
export const tryTo = async (person, ticket, action, body = {}) =>
  (await person.try.post(`/tickets/${ticket.id}/${action}`, body)).status

/** The person's notifications, oldest first. */
export const inboxOf = async (person) =>
  (await person.get('/notifications?limit=100')).items.reverse()
