import { roles } from '@/contract/endpoint'

import { later } from '../later'
import type { Area, Pane } from './types'

export const profilePane: Pane = { Content: later('ProfileScreen') }

export const accountArea: Area = {
  screens: [
    {
      path: '/notifications',
      roles,
      title: 'Notifications',
      Content: later('NotificationsScreen')
    },
    {
      path: '/profile/notifications',
      roles,
      title: 'Notification settings',
      Content: later('NotificationSettingsScreen')
    },
    {
      path: '/profile/:contact(phone|email)',
      roles,
      title: 'Contact details',
      Content: later('ContactScreen')
    }
  ]
}
