import type { Area, Pane } from './types'

export const chatsPane: Pane = { load: () => import('../(account)/ConversationsScreen') }

export const chatArea: Area = { screens: [] }
