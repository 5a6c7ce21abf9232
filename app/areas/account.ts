import { roles } from '@/contract/endpoint'

import type { Area, Pane } from './types'

export const profilePane: Pane = { load: () => import('../(account)/ProfileScreen') }

export const accountArea: Area = {
  screens: [
    {
      path: '/notifications',
      roles,
      title: 'Notifications',
      load: () => import('../(account)/NotificationsScreen')
    },
    {
      path: '/profile/notifications',
      roles,
      title: 'Notification settings',
      load: () => import('../(account)/NotificationSettingsScreen')
    },
    {
      path: '/profile/:contact(phone|email)',
      roles,
      title: 'Contact details',
      load: () => import('../(account)/ContactScreen')
    }
  ]
}
