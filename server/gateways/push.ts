import { notification, type AppNotification } from '@/contract/notifications'
import { socketEvents } from '@/contract/realtime'

import { emitTo } from '../announce'
import type { Context } from '../context'
import { notifications } from '../db/schema/notifications'
import type { Notice } from '../notices'
import { sql } from 'drizzle-orm'

export interface PushGateway {
  /** Remembers a device's token for as long as that sign-in lasts. */
  register(token: string, sessionId: string): Promise<void>
  notify(userId: string, payload: Notice): Promise<void>
}

export type PushPayload = Pick<AppNotification, 'category' | 'kind' | 'title' | 'body' | 'link'>

/** @deprecated Use `notify` of the notifications domain. */
export const push = (ctx: Context) => ({
  async notify(userId: string, payload: PushPayload): Promise<void> {
    const createdAt = ctx.clock.now()
    const readAt = sql`(select ${createdAt.toISOString()}::timestamptz from users
      where id = ${userId} and notification_settings ->> ${payload.category}::text = 'false')`
    const [path = '', about] = payload.link.split('?about=')
    const subjectId = /[\da-f-]{36}/.exec(path)?.[0] ?? (path === '/invitations' ? about : userId)
    const [stored] = await ctx.db
      .insert(notifications)
      .values({ ...payload, userId, createdAt, readAt, subjectId, namedIds: about ? [about] : [] })
      .returning()
    if (stored?.readAt) emitTo(ctx, [userId], socketEvents.changed, { topic: 'notification' })
    else emitTo(ctx, [userId], socketEvents.notification, notification.parse(stored))
  }
})
