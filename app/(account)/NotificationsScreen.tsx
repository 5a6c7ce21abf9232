import type { ReactElement } from 'react'

import { NotificationRow } from '@/components/account/NotificationRow'
import { EndlessList } from '@/components/common/EndlessList'
import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { useNow } from '@/hooks/common/useNow'
import {
  useNotificationsInfiniteQuery,
  useReadAllNotificationsMutation,
  useUnreadNotificationsQuery
} from '@/lib/api/notifications'

export default function NotificationsScreen(): ReactElement {
  const notifications = useNotificationsInfiniteQuery()
  const unread = useUnreadNotificationsQuery().data?.count ?? 0
  const [readAll] = useReadAllNotificationsMutation()
  const now = useNow()

  return (
    <Screen
      title="Notifications"
      scroll={false}
      actions={
        unread > 0 && (
          <IconButton icon="checkmark-done" label="Mark all as read" onPress={() => readAll()} />
        )
      }>
      <EndlessList
        ruled
        skeleton="rows"
        query={notifications}
        renderItem={(notification) => <NotificationRow notification={notification} now={now} />}
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications yet',
          message: 'News of your visits, repairs and bookings will be kept here.'
        }}
      />
    </Screen>
  )
}
