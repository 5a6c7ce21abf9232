import { about, both, naming, own } from '../shorthand'

export const makers = {
  async conversation({ tenant, get }) {
    const { id } = await tenant.post('/conversations', { propertyId: await get('listing') })
    const socket = await tenant.connect()
    await socket.emitWithAck('message:send', { conversationId: id, clientId: id, body: 'Hello' })
    socket.close()
    return id
  }
}

// prettier-ignore
export const calls = {
  'POST /conversations': own(both, { propertyId: '$home', tenantId: '$tenant' }),
  'GET /conversations': own(both),
  'GET /conversations/unread': own(both),
  'GET /conversations/:id': about(both, '$conversation'),
  'GET /conversations/:id/messages': about(both, '$conversation'),
  'POST /conversations/:id/messages': about(both, '$conversation', { clientId: '$uuid', body: 'Hi' }),
  'POST /conversations/:id/read': about(both, '$conversation', { upTo: 1 }),
  'SOCKET message:send': naming(both, { conversationId: '$conversation', clientId: '$uuid', body: 'Hi' }),
  'SOCKET message:read': naming(both, { conversationId: '$conversation' })
}
