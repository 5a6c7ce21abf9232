import { useEffect } from 'react'

import { chatLink, chatRoles } from '@/contract/chat'
import { useUnreadMessagesQuery } from '@/lib/api/chat'
import { followChats } from '@/lib/chat/live'

import type { Area, Pane } from './types'

const useUnreadMessages = (): number | undefined => useUnreadMessagesQuery().data?.count
const useLiveChats = (): void => useEffect(() => followChats(), [])

export const chatsPane: Pane = {
  load: () => import('../(account)/ConversationsScreen'),
  useCount: useUnreadMessages
}

export const chatArea: Area = {
  screens: [
    {
      path: chatLink(':id'),
      roles: chatRoles,
      title: 'Chat',
      load: () => import('../(account)/ThreadScreen')
    }
  ],
  background: [{ roles: chatRoles, useWork: useLiveChats }]
}
