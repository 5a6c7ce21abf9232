import type { Context } from '../../context'
import { eraseNotices, forgetNotices } from './service'

/** @deprecated Use `forgetNotices`. */
export const forgetNotifications = (
  ctx: Context,
  userIds: (string | null)[],
  links: string[]
): Promise<void> =>
  forgetNotices(ctx, { userIds, subjectIds: links.map((link) => link.slice(-36)) })

/** @deprecated The subject says whom a notice names. */
export const linkAbout = (path: string, userId: string): string => `${path}?about=${userId}`

/** @deprecated The domain's own hook does this. */
export const forgetNotificationsOf = (ctx: Context, id: string): Promise<void> =>
  eraseNotices(ctx, { id })
