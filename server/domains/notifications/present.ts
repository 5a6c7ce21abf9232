import type { z } from 'zod'

import type { notification } from '@/contract/notifications'

import type { Context } from '../../context'
import type { NotificationRow } from '../../db/schema/notifications'
import { noticeKinds } from '../../notices'
import type { InAppWords } from '../../notices/notice'

/** While servers are being upgraded, one can meet a kind that only the others know. */
const UNREADABLE: InAppWords = {
  title: 'Something has changed',
  body: 'This notification cannot be shown just now.',
  link: '/notifications'
}

function wordsOf(ctx: Context, row: NotificationRow): InAppWords {
  const { kind, title, body, link, noticeValues, subjectId } = row
  if (title !== null && body !== null && link !== null) return { title, body, link }

  const known = noticeKinds[kind]
  const values = known?.values.safeParse(noticeValues)
  if (known && values?.success && subjectId) return known.inApp(values.data, subjectId)
  ctx.log.error({ id: row.id, kind }, 'A stored notification does not fit its kind')
  return UNREADABLE
}

export function present(ctx: Context, row: NotificationRow): z.output<typeof notification> {
  const { id, category, createdAt, readAt } = row
  const { kind = row.kind, title, body, link } = wordsOf(ctx, row)
  return { id, category, kind, title, body, link, createdAt, readAt }
}
