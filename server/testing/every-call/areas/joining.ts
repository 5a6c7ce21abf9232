import { tokenIn } from '../../joining'
import { addListing } from '../../listings'
import { about, idOf, open, own, signedIn, team, tenant } from '../shorthand'

const asking = { name: 'Asha', room: '12' }

export const makers = {
  building: ({ server, owner }) => idOf(addListing(server, owner, { type: 'pg', bedrooms: 4 })),
  joinToken: async ({ owner, get }) =>
    tokenIn((await owner.post(`/properties/${await get('building')}/join-link`)).url),
  async listedToken({ owner, tenant, get }) {
    const propertyId = await get('building')
    await owner.post('/residents', { ...asking, propertyId, phone: tenant.phone })
    return get('joinToken')
  },
  joinRequest: async ({ tenant, get }) =>
    idOf(tenant.post(`/join/${await get('joinToken')}/requests`, asking))
}

// prettier-ignore
export const calls = {
  'GET /properties/:id/join-link': about(team, '$building'),
  'POST /properties/:id/join-link': about(team, '$building'),
  'DELETE /properties/:id/join-link': about(team, '$building'),
  'GET /join/:token': open(undefined, ['$joinToken']),
  'GET /join/:token/me': signedIn(undefined, ['$joinToken']),
  'POST /join/:token/accept': { ...about(tenant, '$listedToken'), refusal: [409] },
  'POST /join/:token/requests': { ...own([...tenant, 'newcomer'], asking, ['$joinToken']), refusal: [409] },
  'GET /me/join-requests': signedIn(),
  'DELETE /me/join-requests/:id': about(tenant, '$joinRequest'),
  'GET /join-requests': own(team),
  'POST /join-requests/:id/approve': about(team, '$joinRequest', { room: '14' }),
  'POST /join-requests/:id/decline': about(team, '$joinRequest')
}
