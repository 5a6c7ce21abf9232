import { sql } from 'drizzle-orm'
import map from 'lodash/map'
import partition from 'lodash/partition'

import { socketEvents } from '@/contract/realtime'

import { announce, emitTo } from '../../announce'
import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { deviceTokens, notifications, type NotificationRow } from '../../db/schema/notifications'
import { isAmong } from '../../db/tuned'
import type { PushGateway } from '../../gateways/push'
import { runHooks } from '../../hooks'
import { noticeKinds, type Subject } from '../../notices'
import type { NoticeKind } from '../../notices/notice'
import { alertRaised } from './hooks'
import { distinctIds } from './ids'

type Content = Omit<
  NotificationRow,
  'id' | 'sequence' | 'userId' | 'readAt' | 'title' | 'body' | 'link'
>
type Stored = { id: string; userId: string; isMuted: boolean }

/**
 * One statement for any number of people. Whoever has muted its category gets it already read, and a
 * guest, who has no list, gets nothing.
 */
async function store(ctx: Context, userIds: string[], content: Content): Promise<Stored[]> {
  const { category, kind, noticeValues, subjectType, subjectId, propertyId, namedIds } = content
  const now = sql`${content.createdAt.toISOString()}::timestamptz`
  const { rows } = await ctx.db.execute<Stored>(sql`
    insert into ${notifications} (user_id, category, kind, notice_values, subject_type, subject_id,
      property_id, named_ids, created_at, read_at)
    select id, ${category}, ${kind}, ${JSON.stringify(noticeValues)}::text::json,
      ${subjectType}, ${subjectId}::uuid, ${propertyId}::uuid, ${sql.param(namedIds)}::uuid[], ${now},
      case when notification_settings ->> ${category}::text = 'false' then ${now} end
    from ${users} where ${isAmong(users.id, sql.param(userIds))} and not is_guest
    returning id, user_id as "userId", read_at is not null as "isMuted"`)
  return rows
}

async function storeAndShow(
  ctx: Context,
  userIds: string[],
  { kind, values, subject }: { kind: string; values: unknown; subject: Subject }
): Promise<void> {
  const noticeKind = noticeKinds[kind] as NoticeKind
  const { category } = noticeKind
  const noticeValues = noticeKind.values.parse(values)
  const createdAt = ctx.clock.now()
  const stored = await store(ctx, userIds, {
    ...{ category, kind, noticeValues, createdAt },
    subjectType: subject.type,
    subjectId: subject.id,
    propertyId: subject.type === 'property' ? subject.id : (subject.propertyId ?? null),
    namedIds: distinctIds(subject.names ?? [])
  })
  const [muted, alerted] = partition(stored, 'isMuted')
  announce(ctx, map(muted, 'userId'), { topic: 'notification' })

  const words = noticeKind.inApp(noticeValues, subject.id)
  const shown = { ...words, kind: words.kind ?? kind, category, createdAt }
  const alert = noticeKind.alert?.(noticeValues)
  for (const { id, userId } of alerted) {
    emitTo(ctx, [userId], socketEvents.notification, { id, ...shown, readAt: null })
    if (alert) await runHooks(ctx, alertRaised, { notificationId: id, userId, subject, alert })
  }
}

/** The local gateway: stores in the caller's transaction, and shows it live after the commit. */
export const localPush = (ctx: Context): PushGateway => ({
  async register(token, sessionId) {
    await ctx.db
      .insert(deviceTokens)
      .values({ sessionId, token })
      .onConflictDoUpdate({ target: deviceTokens.sessionId, set: { token } })
  },

  notify: (userIds, notice) => storeAndShow(ctx, [userIds].flat(), notice)
})
