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

import { route, socketRoute, type Domain } from '../../http/route'
import { conversationOf, countUnread, pageOfConversations } from './conversation-queries'
import { open } from './conversation-service'
import { pageOfMessages } from './message-queries'
import { markRead, send } from './message-service'

export const chat: Domain = {
  routes: [
    route(openConversation, (ctx, { user, body }) => open(ctx, user, body)),
    route(listConversations, (ctx, { user, query }) => pageOfConversations(ctx, user.id, query)),
    route(countUnreadMessages, (ctx, { user }) => countUnread(ctx, user.id)),
    route(getConversation, (ctx, { user, params }) => conversationOf(ctx, user.id, params.id)),
    route(listMessages, (ctx, { user, params, query }) =>
      pageOfMessages(ctx, { userId: user.id, conversationId: params.id }, query)
    ),
    route(postMessage, (ctx, { user, params, body }) =>
      send(ctx, user, { ...body, conversationId: params.id })
    ),
    route(postReadMark, (ctx, { user, params, body }) =>
      markRead(ctx, user.id, { ...body, conversationId: params.id })
    )
  ],
  sockets: [
    socketRoute(
      { event: chatEvents.send, access: chatRoles, payload: outgoingMessage },
      (ctx, { user, payload }) => send(ctx, user, payload)
    ),
    socketRoute(
      { event: chatEvents.read, access: chatRoles, payload: readRequest },
      (ctx, { user, payload }) => markRead(ctx, user.id, payload)
    )
  ]
}
