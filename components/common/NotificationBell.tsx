import type { ReactElement } from 'react'

import { useUnreadNotificationsQuery } from '@/lib/api/notifications'
import { openLink } from '@/lib/navigation'

import { IconButton } from './IconButton'

export const NotificationBell = (): ReactElement => (
  <IconButton
    variant="soft"
    icon="notifications-outline"
    label="Notifications"
    count={useUnreadNotificationsQuery().data?.count}
    onPress={() => openLink('/notifications')}
  />
)
