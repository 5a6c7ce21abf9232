import type { ReactElement } from 'react'
import { View } from 'react-native'

import { IconTile } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import type { AppNotification } from '@/contract/notifications'
import { openNotification } from '@/lib/liveUpdates'
import { formatAgo } from '@/utils/time'

import { notificationKinds } from './notificationKinds'

export function NotificationRow({
  notification,
  now
}: {
  notification: AppNotification
  now: number
}): ReactElement {
  const { title, body, category, createdAt, readAt } = notification
  const { icon, tone } = notificationKinds[category]
  const age = formatAgo(createdAt, now)
  return (
    <Touchable
      aria-label={`${readAt ? '' : 'Unread. '}${title}. ${body} ${age}`}
      onPress={() => openNotification(notification)}
      className="flex-row gap-3 py-3.5">
      <IconTile name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant={readAt ? 'body' : 'strong'} className="leading-5">
          {title}
        </Text>
        {!!body && (
          <Text variant="detail" numberOfLines={3}>
            {body}
          </Text>
        )}
        <Text variant="caption">{age}</Text>
      </View>
      {!readAt && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-link" />}
    </Touchable>
  )
}
