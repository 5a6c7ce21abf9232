import {
  countUnreadMessages,
  getConversation,
  listConversations,
  openConversation
} from '@/contract/chat'

import { api, list, read, write } from './base'

export const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    conversations: list(build, listConversations, 'conversation'),
    conversation: read(build, getConversation, 'conversation'),
    unreadMessages: read(build, countUnreadMessages, 'conversation'),
    openConversation: write(build, openConversation, 'conversation')
  })
})

export const {
  useConversationsInfiniteQuery,
  useConversationQuery,
  useUnreadMessagesQuery,
  useOpenConversationMutation
} = chatApi
