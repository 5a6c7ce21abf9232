import { addListing } from '../../listings'
import { about, idOf, naming, own, owner, signedIn, team, tenant } from '../shorthand'

const resident = { phone: '$phone', name: 'Mani', startDate: '2026-06-01', endDate: '2027-05-31' }

export const makers = {
  invitation: async ({ server, owner }) =>
    idOf(owner.post('/staff', { phone: server.newPhone(), name: 'Mani' })),
  async stayInvitation({ server, owner, tenant }) {
    const stay = { name: 'Asha', startDate: '2026-06-01', endDate: '2027-05-31' }
    const propertyId = await idOf(addListing(server, owner))
    return idOf(owner.post('/residents', { ...stay, propertyId, phone: tenant.phone }))
  },
  async hostedVisit({ server, owner, tenant, manager }) {
    const propertyId = await idOf(addListing(server, owner))
    await owner.patch(`/properties/${propertyId}/visit-settings`, { hostId: manager.id })
    const { id } = await tenant.post('/visits', { propertyId, slotStart: '2027-01-06T09:30:00Z' })
    return idOf(manager.post(`/visits/${id}/confirm`))
  },
  residence: async ({ tenant, get }) =>
    (await tenant.post(`/me/invitations/${await get('stayInvitation')}/accept`)).bookingId
}

// prettier-ignore
export const calls = {
  'GET /staff': own(owner),
  'POST /staff': own(owner, { phone: '$phone', name: 'Mani' }),
  'PATCH /staff/:userId': about(owner, '$staff', { trades: ['plumbing'], manages: ['$listing'] }),
  'DELETE /staff/:userId': about(owner, '$staff'),
  'PUT /staff/rules/:category': { ...about(owner, 'plumbing', { assigneeId: '$staff' }), strangers: [400] },
  'GET /invitations': own(owner),
  'DELETE /invitations/:id': about(owner, '$invitation'),
  'GET /me/invitations': signedIn(),
  'POST /me/invitations/:id/accept': about(tenant, '$stayInvitation'),
  'POST /me/invitations/:id/decline': about(tenant, '$stayInvitation'),
  'GET /reports/maintenance': own(team),
  'GET /reports/maintenance.csv': own(team),
  'GET /residents': own(team),
  'GET /residents/:id': about(team, '$residence'),
  'POST /residents': naming(team, { ...resident, propertyId: '$home' }),
  'PATCH /residents/:id': about(team, '$residence', { room: '12', endDate: '2027-08-31' }),
  'POST /residents/:id/end': about(team, '$residence'),
  'POST /me/stays/:id/disown': about(tenant, '$residence')
}
