import { and, lte, type SQL } from 'drizzle-orm'

import { INVITATION_DAYS } from '@/contract/invitations'
import { after, DAY, HOUR } from '@/contract/time'

import { announce } from '../../announce'
import { inTransaction, type Caller, type Context } from '../../context'
import { onlyRow } from '../../db/database'
import { invitations } from '../../db/schema/staff'
import { conflict, forbidden, invalid } from '../../errors'
import { push } from '../../gateways/push'
import { recurringJob } from '../../jobs/job'
import { spend, type RateLimit } from '../../rate-limits'
import { forgetNotifications, linkAbout } from '../erasure/notifications'
import { lockPeople } from './people'
import {
  addressedTo,
  countWaitingForOthers,
  holderOf,
  readInvitation,
  sentBy,
  takeInvitation,
  type Invitation
} from './queries'

const dailyLimit: RateLimit = {
  name: 'invitations',
  max: 500,
  window: DAY,
  message: 'You have sent as many invitations as one day allows'
}
// An invitation notifies a stranger, so it must not become a way to pester one.
const sameNumberLimit: RateLimit = {
  name: 'invitations-to-one-number',
  max: 5,
  window: DAY,
  message: 'You have invited this number too often today'
}

type Draft = Omit<typeof invitations.$inferInsert, 'createdAt' | 'expiresAt'>

/** How many may wait at once, and what to say past that. */
interface Quota {
  places: number
  whenFull: string
}

const noticeLink = (ownerId: string): string => linkAbout('/invitations', ownerId)

function inviteeNotice({ ownerName, stay }: Invitation): { title: string; body: string } {
  return stay
    ? {
        title: 'Confirm where you live',
        body: `${ownerName} added you as a resident of ${stay.propertyTitle}.`
      }
    : { title: 'Invitation to join a team', body: `${ownerName} invited you to join their staff.` }
}

/** A second invitation of one kind to one number replaces the first, under a new id. */
export function sendInvitation(ctx: Context, draft: Draft, quota: Quota): Promise<Invitation> {
  const { ownerId, kind, phone } = draft
  return inTransaction(ctx, async (tx) => {
    const [owner] = await lockPeople(tx, ownerId)
    if (owner.role !== 'owner') throw forbidden()
    if (!owner.phone) throw conflict('phone_unproven', 'Confirm your own phone number first')
    if (owner.phone === phone) throw invalid('phone', 'That is your own number')
    if ((await countWaitingForOthers(tx, draft)) >= quota.places) {
      throw conflict('too_many_invitations', quota.whenFull)
    }
    await spend(tx, dailyLimit, ownerId)
    await spend(tx, sameNumberLimit, ownerId + phone)

    const createdAt = tx.clock.now()
    const expiresAt = after(createdAt, INVITATION_DAYS * DAY)
    await tx.db.delete(invitations).where(and(sentBy(ownerId, kind), addressedTo(phone)))
    const { id } = onlyRow(
      await tx.db
        .insert(invitations)
        .values({ ...draft, createdAt, expiresAt })
        .returning()
    )
    const invitation = await readInvitation(tx, id, sentBy(ownerId))

    const holderId = await holderOf(tx, phone)
    if (holderId) {
      await push(tx).notify(holderId, {
        category: 'account',
        kind: `invitation.${kind}`,
        link: noticeLink(ownerId),
        ...inviteeNotice(invitation)
      })
    }
    announce(tx, [ownerId, holderId], { topic: 'invitation' })
    return invitation
  })
}

/** Deletes the invitations that match, and tells the open apps of both sides. */
export async function dropInvitations(ctx: Context, matching: SQL | undefined): Promise<void> {
  const dropped = await ctx.db.delete(invitations).where(matching).returning()
  for (const { ownerId, phone } of dropped) {
    announce(ctx, [ownerId, await holderOf(ctx, phone)], { topic: 'invitation' })
  }
}

export function withdraw(ctx: Context, ownerId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { phone } = await takeInvitation(tx, id, sentBy(ownerId))
    const holderId = await holderOf(tx, phone)
    if (holderId) await forgetNotifications(tx, [holderId], [noticeLink(ownerId)])
    announce(tx, [holderId], { topic: 'notification' })
    announce(tx, [ownerId, holderId], { topic: 'invitation' })
  })
}

export function decline(ctx: Context, caller: Caller, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { ownerId, name, stay } = await takeInvitation(tx, id, addressedTo(caller.phone))
    await push(tx).notify(ownerId, {
      category: 'account',
      kind: 'invitation.declined',
      title: 'Invitation declined',
      body: `${name} declined to join ${stay?.propertyTitle ?? 'your staff'}.`,
      link: linkAbout(stay ? '/requests/bookings' : '/staff', caller.id)
    })
    announce(tx, [ownerId, caller.id], { topic: 'invitation' })
  })
}

export const dropExpiredInvitations = recurringJob('invitations.drop-expired', HOUR, (ctx) =>
  dropInvitations(ctx, lte(invitations.expiresAt, ctx.clock.now()))
)
