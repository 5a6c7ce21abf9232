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
    route(listNotifications, (ctx, { actor, query }) => pageOfNotifications(ctx, actor.id, query)),
    route(countUnreadNotifications, (ctx, { actor }) => countUnread(ctx, actor.id)),

    route(readNotification, async (ctx, { actor, params }) => {
      const read = await markRead(ctx, actor.id, params.id)
      announce(ctx, [actor.id], { topic: 'notification' })
      return read
    }),

    route(readAllNotifications, async (ctx, { actor }) => {
      await markAllRead(ctx, actor.id)
      announce(ctx, [actor.id], { topic: 'notification' })
      return OK
    }),

    route(registerDevice, async (ctx, { actor, body }) => {
      await push(ctx).register(body.token, actor.sessionId)
      return OK
    })
  ]
}
