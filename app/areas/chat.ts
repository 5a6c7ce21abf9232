import { useEffect } from 'react'

import { chatLink, chatRoles } from '@/contract/chat'
import { useUnreadMessages } from '@/hooks/chat/useUnread'
import { followChats } from '@/lib/chat/live'

import { lazyScreen } from '../lazyScreen'
import type { Area, Pane } from './types'

const useLiveChats = (): void => useEffect(() => followChats(), [])

export const chatsPane: Pane = {
  Content: lazyScreen('ConversationsScreen'),
  useCount: useUnreadMessages
}

export const chatArea: Area = {
  screens: [
    {
      path: chatLink(':id'),
      positions: chatRoles,
      title: 'Chat',
      Content: lazyScreen('ThreadScreen')
    }
  ],
  background: [{ positions: chatRoles, useWork: useLiveChats }]
}
