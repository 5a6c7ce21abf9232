import { act, addTradesperson, LEAK } from '../../tickets'
import { about, idOf, own, owner, team } from '../shorthand'

export const makers = {
  tradesperson: ({ server, owner }) => idOf(addTradesperson(server, owner)),
  async job({ owner, tenant, get }) {
    const ticket = await tenant.post('/tickets', { ...LEAK, propertyId: await get('home') })
    return idOf(act(owner, ticket, 'assign', { assigneeId: await get('tradesperson') }))
  }
}

// prettier-ignore
export const calls = {
  'GET /tradespeople': own(team),
  'POST /tradespeople': own(team, { name: 'Imran', phone: '$phone', trades: ['plumbing'] }),
  'PATCH /tradespeople/:id': { ...about(team, '$tradesperson', { name: 'Imran Pasha' }), strangers: [200, 404] },
  'DELETE /tradespeople/:id': about(owner, '$tradesperson'),
  'POST /tickets/:id/link': about(team, '$job'),
  'DELETE /tickets/:id/link': about(team, '$job'),
  'PUT /tickets/:id/number-sharing': about(team, '$job', { sharesResidentNumber: true }),
  'POST /tickets/:id/accept': about(team, '$job'),
  'POST /tickets/:id/turn-down': about(team, '$job', { note: 'Out of town' }),
  'POST /tickets/:id/on-my-way': about([...team, 'staff'], '$task')
}
