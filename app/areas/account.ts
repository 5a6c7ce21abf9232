import { lazyScreen } from '../lazyScreen'
import { everyone } from './positions'
import type { Area, Pane } from './types'

export const profilePane: Pane = { Content: lazyScreen('ProfileScreen') }

export const accountArea: Area = {
  screens: [
    {
      path: '/notifications',
      positions: everyone,
      title: 'Notifications',
      Content: lazyScreen('NotificationsScreen')
    },
    {
      path: '/profile/notifications',
      positions: everyone,
      title: 'Notification settings',
      Content: lazyScreen('NotificationSettingsScreen')
    },
    {
      path: '/profile/:contact(phone|email)',
      positions: everyone,
      title: 'Contact details',
      Content: lazyScreen('ContactScreen')
    }
  ]
}
