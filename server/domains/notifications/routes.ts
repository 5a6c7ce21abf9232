import {
  countUnreadNotifications,
  listNotifications,
  readAllNotifications,
  readNotification,
  registerDevice
} from '@/contract/notifications'

import { announce } from '../../announce'
import { push } from '../../gateways/push'
import { OK, route, type Domain } from '../../http/route'
import { countUnread, markAllRead, markRead, pageOfNotifications } from './queries'

export const notifications: Domain = {
  routes: [
    route(listNotifications, (ctx, { user, query }) => pageOfNotifications(ctx, user.id, query)),
    route(countUnreadNotifications, (ctx, { user }) => countUnread(ctx, user.id)),

    route(readNotification, async (ctx, { user, params }) => {
      const read = await markRead(ctx, user.id, params.id)
      announce(ctx, [user.id], { topic: 'notification' })
      return read
    }),

    route(readAllNotifications, async (ctx, { user }) => {
      await markAllRead(ctx, user.id)
      announce(ctx, [user.id], { topic: 'notification' })
      return OK
    }),

    route(registerDevice, async (ctx, { user, body }) => {
      await push(ctx).register(body.token, user.sessionId)
      return OK
    })
  ]
}
