import { chooseAlertChannel, getAlertSettings } from '@/contract/alerts'
import {
  countUnreadNotifications,
  listNotifications,
  readAllNotifications,
  readNotification,
  readNotificationsAbout
} from '@/contract/notifications'

import { api, list, read, write } from './base'

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: list(build, listNotifications, 'notification'),
    unreadNotifications: read(build, countUnreadNotifications, 'notification'),
    readNotification: write(build, readNotification, 'notification'),
    // The server announces it when there was something to read.
    readNotificationsAbout: write(build, readNotificationsAbout),
    readAllNotifications: write(build, readAllNotifications, 'notification'),
    alertSettings: read(build, getAlertSettings, 'me'),
    chooseAlertChannel: write(build, chooseAlertChannel, 'me')
  })
})

export const {
  useNotificationsInfiniteQuery,
  useUnreadNotificationsQuery,
  useReadAllNotificationsMutation,
  useReadNotificationsAboutMutation,
  useAlertSettingsQuery,
  useChooseAlertChannelMutation
} = notificationsApi
