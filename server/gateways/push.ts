import { eq, sql } from 'drizzle-orm'

import { notification, type AppNotification } from '@/contract/notifications'
import { socketEvents } from '@/contract/realtime'

import { emitTo } from '../announce'
import { beforeCommit, type Context } from '../context'
import { sessions, users } from '../db/schema/accounts'
import { builtOnce } from '../db/database'
import { notifications } from '../db/schema/notifications'

export type PushPayload = Pick<AppNotification, 'category' | 'kind' | 'title' | 'body' | 'link'>

export interface PushGateway {
  /** Remembers a device's token for as long as that sign-in lasts. */
  register(token: string, sessionId: string): Promise<void>
  notify(userId: string, payload: PushPayload): Promise<void>
}

const { placeholder } = sql
const storeNotification = builtOnce((db) =>
  db
    .insert(notifications)
    .values({
      userId: placeholder('userId'),
      category: placeholder('category'),
      kind: placeholder('kind'),
      title: placeholder('title'),
      body: placeholder('body'),
      link: placeholder('link'),
      createdAt: sql`${placeholder('now')}`,
      readAt: sql`(
        select ${placeholder('now')}::timestamptz from ${users}
        where ${users.id} = ${placeholder('userId')}
          and ${users.notificationSettings} ->> ${placeholder('category')}::text = 'false')`
    })
    .returning()
    .prepare('store_notification')
)

async function storeAndShow(ctx: Context, userId: string, payload: PushPayload): Promise<void> {
  const now = ctx.clock.now().toISOString()
  const [stored] = await storeNotification(ctx.db).execute({ ...payload, userId, now })
  const isMuted = stored?.readAt
  if (isMuted) emitTo(ctx, [userId], socketEvents.changed, { topic: 'notification' })
  else emitTo(ctx, [userId], socketEvents.notification, notification.parse(stored))
}

/** The local gateway: stores in the caller's transaction, and shows it live after the commit. */
export const push = (ctx: Context): PushGateway => ({
  async register(token, sessionId) {
    await ctx.db.update(sessions).set({ deviceToken: token }).where(eq(sessions.id, sessionId))
  },

  notify: (userId, payload) => beforeCommit(ctx, storeAndShow(ctx, userId, payload))
})
