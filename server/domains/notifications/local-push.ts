import { eq, sql } from 'drizzle-orm'

import { socketEvents } from '@/contract/realtime'

import { announce, emitTo } from '../../announce'
import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { users } from '../../db/schema/accounts'
import { deviceTokens, notifications } from '../../db/schema/notifications'
import type { PushGateway } from '../../gateways/push'
import { runHooks } from '../../hooks'
import { noticeKinds, type Subject } from '../../notices'
import type { NoticeKind } from '../../notices/notice'
import { alertRaised } from './hooks'
import { distinctIds } from './ids'
import { present } from './present'

async function storeAndShow(
  ctx: Context,
  userId: string,
  { kind, values, subject }: { kind: string; values: unknown; subject: Subject }
): Promise<void> {
  const { category, values: schema, alert: alertOf } = noticeKinds[kind] as NoticeKind
  const noticeValues = schema.parse(values)
  const now = ctx.clock.now()
  const nowIfMuted = sql`(
    select ${now.toISOString()}::timestamptz from ${users}
    where ${eq(users.id, userId)} and ${users.notificationSettings} ->> ${category}::text = 'false')`
  const stored = onlyRow(
    await ctx.db
      .insert(notifications)
      .values({
        userId,
        category,
        kind,
        noticeValues,
        subjectType: subject.type,
        subjectId: subject.id,
        propertyId: subject.type === 'property' ? subject.id : subject.propertyId,
        namedIds: distinctIds(subject.names ?? []),
        createdAt: now,
        readAt: nowIfMuted
      })
      .returning()
  )
  if (stored.readAt) return announce(ctx, [userId], { topic: 'notification' })

  emitTo(ctx, [userId], socketEvents.notification, present(ctx, stored))
  const alert = alertOf?.(noticeValues)
  if (alert) await runHooks(ctx, alertRaised, { notificationId: stored.id, userId, subject, alert })
}

/** The local gateway: stores in the caller's transaction, and shows it live after the commit. */
export const localPush = (ctx: Context): PushGateway => ({
  async register(token, sessionId) {
    await ctx.db
      .insert(deviceTokens)
      .values({ sessionId, token })
      .onConflictDoUpdate({ target: deviceTokens.sessionId, set: { token } })
  },

  notify: (userId, notice) => storeAndShow(ctx, userId, notice)
})
