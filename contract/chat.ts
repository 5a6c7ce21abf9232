import { z } from 'zod'

import { endpoint, type Received } from './endpoint'
import { id, idParams, optionalText } from './fields'
import { photo, photoReference } from './media'
import { pageOf, pageQuery } from './paging'
import { propertyTypes } from './properties/records'

export const MAX_MESSAGE_LENGTH = 2000
export const MAX_MESSAGES_A_MINUTE = 120

export const chatRoles = ['tenant', 'owner'] as const

export const chatEvents = {
  /** App to server, with an `outgoingMessage`. Acknowledged with the message once it is stored. */
  send: 'message:send',
  /** Server to both people, with the message. */
  new: 'message:new',
  /** App to server with a `readRequest`, then server to both people with a `ReadMark`. */
  read: 'message:read'
} as const

export const chatLink = (conversationId: string): string => `/chats/${conversationId}`

const position = z
  .int('Give a position as a whole number')
  .min(1)
  .max(2 ** 31 - 1)

export const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  clientId: z.string(),
  /** 1, 2, 3 and so on in each conversation, with none skipped, so a missed message shows. */
  position: z.number(),
  /** Empty beside a photo. A message with neither was erased with its sender's account. */
  body: z.string(),
  imageUrl: z.string().nullable(),
  photo: photo.nullable(),
  sentAt: z.date(),
  readAt: z.date().nullable()
})
export type Message = Received<typeof message>

const content = z
  .object({
    /** Made by the sender. A message sent again under it is stored once. */
    clientId: id,
    body: optionalText(MAX_MESSAGE_LENGTH),
    imageUrl: photoReference.nullish()
  })
  .refine(({ body, imageUrl }) => body || imageUrl, {
    path: ['body'],
    message: 'Write a message or add a photo'
  })

export const outgoingMessage = content.safeExtend({ conversationId: id })
export type OutgoingMessage = z.input<typeof outgoingMessage>

/** Without `upTo`, everything so far is read. */
export const readRequest = z.object({ conversationId: id, upTo: position.optional() })

const readMark = z.object({
  conversationId: z.string(),
  readerId: z.string(),
  upTo: z.number(),
  readAt: z.string()
})
export type ReadMark = Received<typeof readMark>

/** One line that stands for a message, in a list or a notice. */
export function previewOf(body: string, hasPhoto: boolean): string {
  const short = body.replace(/\s+/g, ' ').replace(/^(.{119}).{2,}$/u, '$1…')
  return short || (hasPhoto ? 'Photo' : 'Message deleted')
}

export const conversation = z.object({
  id: z.string(),
  propertyId: z.string(),
  tenantId: z.string(),
  ownerId: z.string(),
  /** Until the first message, when the conversation was opened. */
  lastMessageAt: z.date(),
  lastMessage: z
    .object({ senderId: z.string(), position: z.number(), preview: z.string() })
    .nullable(),
  unreadCount: z.number(),
  /** One of the two has deleted their account, so it takes no more messages. */
  closed: z.boolean(),
  other: z.object({
    id: z.string(),
    name: z.string(),
    /** They have read your messages up to this position. */
    readUpTo: z.number()
  }),
  propertyTitle: z.string(),
  /** Null while the listing is a draft, and once it is deleted. */
  listing: z
    .object({
      type: z.enum(propertyTypes),
      place: z.string(),
      rentMonthly: z.number(),
      cover: photo.pick({ id: true, url: true, thumbUrl: true }).nullable()
    })
    .nullable()
})
export type Conversation = Received<typeof conversation>

export const openConversation = endpoint({
  method: 'POST',
  path: '/conversations',
  summary:
    'Open the conversation about a listing. An owner names a tenant who has booked it or asked to visit',
  access: chatRoles,
  creates: true,
  body: z.object({ propertyId: id, tenantId: id.optional() }),
  response: conversation
})

export const listConversations = endpoint({
  method: 'GET',
  path: '/conversations',
  summary: 'List your conversations, the latest first',
  access: chatRoles,
  query: pageQuery,
  response: pageOf(conversation)
})

export const countUnreadMessages = endpoint({
  method: 'GET',
  path: '/conversations/unread',
  summary: 'Count your unread messages in all conversations',
  access: chatRoles,
  response: z.object({ count: z.number() })
})

export const getConversation = endpoint({
  method: 'GET',
  path: '/conversations/:id',
  summary: 'Read one of your conversations',
  access: chatRoles,
  params: idParams,
  response: conversation
})

export const listMessages = endpoint({
  method: 'GET',
  path: '/conversations/:id/messages',
  summary: 'List messages, newest first, or those before a position',
  access: chatRoles,
  params: idParams,
  query: pageQuery.extend({ before: z.coerce.number<number>().pipe(position).optional() }),
  response: pageOf(message)
})

export const postMessage = endpoint({
  method: 'POST',
  path: '/conversations/:id/messages',
  summary: 'Send a message where there is no socket. The same `clientId` is stored once',
  access: chatRoles,
  creates: true,
  repeatable: true,
  params: idParams,
  body: content,
  response: message
})

export const postReadMark = endpoint({
  method: 'POST',
  path: '/conversations/:id/read',
  summary: 'Mark messages as read where there is no socket',
  access: chatRoles,
  repeatable: true,
  params: idParams,
  body: readRequest.pick({ upTo: true }),
  response: readMark
})
