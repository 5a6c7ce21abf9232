import {
  countUnreadNotifications,
  listNotifications,
  readAllNotifications,
  readNotification,
  readNotificationsAbout,
  registerDevice
} from '@/contract/notifications'

import { announce } from '../../announce'
import { on } from '../../hooks'
import { OK, route, type Domain } from '../../http/route'
import { accountErased } from '../people'
import { present } from './present'
import { countUnread, markRead, pageOfNotifications } from './queries'
import { eraseNotices, markNoticesRead } from './service'

export const notifications: Domain = {
  routes: [
    route(listNotifications, async (ctx, { actor, query }) => {
      const page = await pageOfNotifications(ctx, actor.id, query)
      return { ...page, items: page.items.map((row) => present(ctx, row)) }
    }),

    route(countUnreadNotifications, (ctx, { actor }) => countUnread(ctx, actor.id)),

    route(readNotification, async (ctx, { actor, params }) => {
      const read = await markRead(ctx, actor.id, params.id)
      announce(ctx, [actor.id], { topic: 'notification' })
      return present(ctx, read)
    }),

    route(readAllNotifications, async (ctx, { actor }) => {
      await markNoticesRead(ctx, { userIds: [actor.id] })
      return OK
    }),

    route(readNotificationsAbout, async (ctx, { actor, params }) => {
      await markNoticesRead(ctx, { userIds: [actor.id], subjectIds: [params.id] })
      return OK
    }),

    route(registerDevice, async (ctx, { actor, body }) => {
      await ctx.push(ctx).register(body.token, actor.sessionId)
      return OK
    })
  ],
  hooks: [on(accountErased, eraseNotices)]
}
