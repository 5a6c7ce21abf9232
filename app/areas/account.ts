import { roles } from '@/contract/endpoint'

import { lazyScreen } from '../lazyScreen'
import type { Area, Pane } from './types'

export const profilePane: Pane = { Content: lazyScreen('ProfileScreen') }

export const accountArea: Area = {
  screens: [
    {
      path: '/notifications',
      roles,
      title: 'Notifications',
      Content: lazyScreen('NotificationsScreen')
    },
    {
      path: '/profile/notifications',
      roles,
      title: 'Notification settings',
      Content: lazyScreen('NotificationSettingsScreen')
    },
    {
      path: '/profile/:contact(phone|email)',
      roles,
      title: 'Contact details',
      Content: lazyScreen('ContactScreen')
    }
  ]
}
