import {
  countUnreadNotifications,
  listNotifications,
  readAllNotifications,
  readNotification
} from '@/contract/notifications'

import { api, list, read, write } from './base'

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: list(build, listNotifications, 'notification'),
    unreadNotifications: read(build, countUnreadNotifications, 'notification'),
    readNotification: write(build, readNotification, 'notification'),
    readAllNotifications: write(build, readAllNotifications, 'notification')
  })
})

export const {
  useNotificationsInfiniteQuery,
  useUnreadNotificationsQuery,
  useReadAllNotificationsMutation
} = notificationsApi
