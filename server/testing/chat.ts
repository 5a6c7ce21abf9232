import { randomUUID } from 'node:crypto'

import { inTransaction } from '../context'
import { appendMessage } from '../domains/chat/message-queries'
import { addListing } from './listings'

/** A tenant and an owner with an empty conversation about the owner's listing. */
export async function addConversation(server) {
  const [tenant, owner] = await Promise.all([server.person('tenant'), server.person('owner')])
  const listing = await addListing(server, owner)
  const { id } = await tenant.post('/conversations', { propertyId: listing.id })
  return { tenant, owner, listing, id, path: `/conversations/${id}` }
}

/** Sends over a connected socket, and gives the acknowledgement. */
export const say = (socket, conversationId, body, more = {}) =>
  socket.emitWithAck('message:send', { conversationId, clientId: randomUUID(), body, ...more })

/** Every message of a conversation, oldest first. */
export async function history(person, id) {
  const all = []
  let cursor = ''
  do {
    const page = await person.get(`/conversations/${id}/messages?limit=100&cursor=${cursor}`)
    all.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)
  return all.reverse()
}

/** Appends messages "Message 1", "Message 2" and so on, past the rate limit and with no events. */
export function addMessages(server, conversationId, sender, count, from = 1) {
  return inTransaction(server.ctx, async (tx) => {
    for (let number = from; number < from + count; number++) {
      const content = { clientId: randomUUID(), body: `Message ${number}`, photoId: null }
      await appendMessage(tx, { conversationId, userId: sender.id }, content)
    }
  })
}
