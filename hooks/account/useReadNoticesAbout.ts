import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'

import { useOnline } from '@/hooks/common/useOnline'
import { notificationsApi, useReadNotificationsAboutMutation } from '@/lib/api/notifications'
import { isInFront } from '@/lib/liveUpdates'

/** Someone who is looking at a record has had its news, and should not be texted about it. */
export function useReadNoticesAbout(id: string): void {
  const unread = notificationsApi.endpoints.unreadNotifications.useQueryState()
  const [read] = useReadNotificationsAboutMutation()
  const isOnline = useOnline()
  const isDue = useIsFocused() && isOnline && Boolean(unread.data?.count)
  // By the time of the count, since a count at its cap stays the same.
  const countedAt = unread.fulfilledTimeStamp
  useEffect(() => {
    if (isDue && isInFront()) void read({ id })
  }, [id, isDue, countedAt, read])
}
