import { and, eq, gt, inArray, isNull, or } from 'drizzle-orm'

import { recordLinkKinds, type RecordLinkKind } from '@/contract/endpoint'

import type { LinkAccess } from '../../actor'
import type { Context } from '../../context'
import { users, type UserRow } from '../../db/schema/accounts'
import { links } from '../../db/schema/links'

/** No account has this id, so nothing is theirs. */
const NOBODY = '00000000-0000-0000-0000-000000000000'

export const stranger = (createdAt: Date): UserRow => ({
  ...{ id: NOBODY, role: 'tenant', name: '', ownerId: null, manages: [] },
  ...{ phone: null, email: null, unprovenPhone: null, isGuest: true, guestPhone: null },
  notificationSettings: { visits: false, tickets: false, bookings: false, chat: false },
  ...{ createdAt, deletedAt: null }
})

/** Whom a live link acts as: its guest, or for a listing's link, which many hold, a stranger. */
export async function holderOfLink(
  ctx: Context,
  tokenHash: string
): Promise<{ user: UserRow; link: LinkAccess } | undefined> {
  const [row] = await ctx.db
    .select({ link: links, guest: users })
    .from(links)
    .leftJoin(users, eq(users.id, links.personId))
    .where(
      and(
        eq(links.tokenHash, tokenHash),
        inArray(links.kind, recordLinkKinds),
        or(isNull(links.readOnlyUntil), gt(links.readOnlyUntil, ctx.clock.now())),
        isNull(users.deletedAt)
      )
    )
  if (!row) return undefined
  const { kind, subjectId, readOnlyUntil, createdAt } = row.link
  return {
    user: row.guest ?? stranger(createdAt),
    link: { kind: kind as RecordLinkKind, subjectId, isReadOnly: !row.guest || !!readOnlyUntil }
  }
}
