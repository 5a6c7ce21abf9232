import { z } from 'zod'

import { endpoint, type Received } from './endpoint'
import { done, idParams, text } from './fields'
import { pageOf, pageQuery } from './paging'

/** A category that is switched off still reaches the list, but silently and already read. */
export const notificationSettings = z.object({
  visits: z.boolean(),
  tickets: z.boolean(),
  bookings: z.boolean(),
  chat: z.boolean()
})
export type NotificationSettings = z.output<typeof notificationSettings>

export const notificationCategories = ['visits', 'tickets', 'bookings', 'chat', 'account'] as const
export type NotificationCategory = (typeof notificationCategories)[number]

export const notification = z.object({
  id: z.string(),
  category: z.enum(notificationCategories),
  /** What happened, such as `visit.confirmed`. */
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  /** The path in the app that it opens, such as `/tickets/<id>`. */
  link: z.string(),
  createdAt: z.date(),
  readAt: z.date().nullable()
})
export type AppNotification = Received<typeof notification>

export const listNotifications = endpoint({
  method: 'GET',
  path: '/notifications',
  summary: 'List your notifications, newest first',
  access: 'signed-in',
  query: pageQuery,
  response: pageOf(notification)
})

export const MAX_UNREAD_COUNT = 100

export const countUnreadNotifications = endpoint({
  method: 'GET',
  path: '/notifications/unread',
  summary: `Count your unread notifications, up to ${MAX_UNREAD_COUNT}`,
  access: 'signed-in',
  response: z.object({ count: z.number() })
})

export const readNotification = endpoint({
  method: 'POST',
  path: '/notifications/:id/read',
  summary: 'Mark one notification as read',
  access: 'signed-in',
  repeatable: true,
  params: idParams,
  response: notification
})

export const readAllNotifications = endpoint({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark all your notifications as read',
  access: 'signed-in',
  repeatable: true,
  response: done
})

export const readNotificationsAbout = endpoint({
  method: 'POST',
  path: '/notifications/about/:id/read',
  summary: 'Mark your notifications about one ticket, visit or other record as read',
  access: 'signed-in',
  repeatable: true,
  params: idParams,
  response: done
})

export const registerDevice = endpoint({
  method: 'POST',
  path: '/me/devices',
  summary: 'Register this sign-in’s device with the push gateway',
  access: 'signed-in',
  repeatable: true,
  body: z.object({ token: text('a token', { max: 400 }) }),
  response: done
})
