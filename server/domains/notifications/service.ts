import { and, arrayContains, inArray, isNull, sql, type Column, type SQL } from 'drizzle-orm'

import type { NotificationCategory } from '@/contract/notifications'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { notifications } from '../../db/schema/notifications'
import type { Notice, Subject } from '../../notices'
import { distinctIds, type MaybeId } from './ids'

/** Tells each of these people once. */
export async function notify(ctx: Context, to: MaybeId | MaybeId[], notice: Notice): Promise<void> {
  const userIds = distinctIds([to].flat())
  if (userIds.length) await ctx.push(ctx).notify(userIds, notice)
}

/** The notice takes the place of all that this person was told of its subject before. */
export async function replaceNotice(ctx: Context, userId: string, notice: Notice): Promise<void> {
  const { subject }: { subject: Subject } = notice
  await ctx.db
    .delete(notifications)
    .where(matching({ userIds: [userId], subjectIds: [subject.id] }))
  await notify(ctx, userId, notice)
}

interface Conditions {
  /** The recipients. */
  userIds?: MaybeId[]
  subjectIds?: string[]
  /** A person among the subject's `names`. */
  naming?: string
  propertyIds?: string[]
  /** Those of any property but these. */
  exceptPropertyIds?: string[]
  exceptSubjectIds?: string[]
  categories?: NotificationCategory[]
  kinds?: Notice['kind'][]
}

/** Every condition given must hold, and one must be among the three that have an index. */
export type NoticeFilter = Conditions &
  ({ userIds: MaybeId[] } | { subjectIds: string[] } | { naming: string })

// One parameter, since a person's tickets can outnumber those that a statement may have.
const isAmong = (column: Column, ids: string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`

function matching(filter: NoticeFilter): SQL | undefined {
  const { userId, subjectId, propertyId, namedIds, category, kind } = notifications
  return and(
    filter.userIds && isAmong(userId, distinctIds(filter.userIds)),
    filter.subjectIds && isAmong(subjectId, filter.subjectIds),
    filter.naming === undefined ? undefined : arrayContains(namedIds, [filter.naming]),
    filter.propertyIds && isAmong(propertyId, filter.propertyIds),
    filter.exceptPropertyIds &&
      sql`${propertyId} is not null and not ${isAmong(propertyId, filter.exceptPropertyIds)}`,
    filter.exceptSubjectIds && sql`not ${isAmong(subjectId, filter.exceptSubjectIds)}`,
    filter.categories && inArray(category, filter.categories),
    filter.kinds && inArray(kind, filter.kinds)
  )
}

function announceTo(ctx: Context, changed: { userId: string }[]): void {
  announce(ctx, distinctIds(changed.map(({ userId }) => userId)), { topic: 'notification' })
}

const recipient = { userId: notifications.userId }

export async function forgetNotices(ctx: Context, filter: NoticeFilter): Promise<void> {
  announceTo(ctx, await ctx.db.delete(notifications).where(matching(filter)).returning(recipient))
}

export async function markNoticesRead(ctx: Context, filter: NoticeFilter): Promise<void> {
  const read = await ctx.db
    .update(notifications)
    .set({ readAt: ctx.clock.now() })
    .where(and(matching(filter), isNull(notifications.readAt)))
    .returning(recipient)
  announceTo(ctx, read)
}

/** Their own notifications, and others' that name them. */
export async function eraseNotices(tx: Context, { id }: { id: string }): Promise<void> {
  await forgetNotices(tx, { userIds: [id] })
  await forgetNotices(tx, { naming: id })
}
