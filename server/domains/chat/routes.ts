import {
  chatEvents,
  chatRoles,
  countUnreadMessages,
  getConversation,
  listConversations,
  listMessages,
  openConversation,
  outgoingMessage,
  postMessage,
  postReadMark,
  readRequest
} from '@/contract/chat'

import { on } from '../../hooks'
import { route, socketRoute, type Domain } from '../../http/route'
import { accountErased } from '../people'
import { conversationOf, countUnread, pageOfConversations } from './conversation-queries'
import { open } from './conversation-service'
import { eraseChats } from './erase'
import { pageOfMessages } from './message-queries'
import { markRead, send } from './message-service'

export const chat: Domain = {
  routes: [
    route(openConversation, (ctx, { actor, body }) => open(ctx, actor, body)),
    route(listConversations, (ctx, { actor, query }) => pageOfConversations(ctx, actor.id, query)),
    route(countUnreadMessages, (ctx, { actor }) => countUnread(ctx, actor.id)),
    route(getConversation, (ctx, { actor, params }) => conversationOf(ctx, actor.id, params.id)),
    route(listMessages, (ctx, { actor, params, query }) =>
      pageOfMessages(ctx, { userId: actor.id, conversationId: params.id }, query)
    ),
    route(postMessage, (ctx, { actor, params, body }) =>
      send(ctx, actor, { ...body, conversationId: params.id })
    ),
    route(postReadMark, (ctx, { actor, params, body }) =>
      markRead(ctx, actor.id, { ...body, conversationId: params.id })
    )
  ],
  sockets: [
    socketRoute(
      { event: chatEvents.send, access: chatRoles, payload: outgoingMessage },
      (ctx, { actor, payload }) => send(ctx, actor, payload)
    ),
    socketRoute(
      { event: chatEvents.read, access: chatRoles, payload: readRequest },
      (ctx, { actor, payload }) => markRead(ctx, actor.id, payload)
    )
  ],
  hooks: [on(accountErased, eraseChats)]
}
