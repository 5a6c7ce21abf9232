import { eq, lte, or, type SQL } from 'drizzle-orm'

import { formatPhone } from '@/contract/contacts'
import { ALREADY_INVITED, INVITATION_DAYS } from '@/contract/invitations'
import { placeLabel } from '@/contract/tickets/wording'
import { after, DAY, HOUR } from '@/contract/time'
import { readTyped } from '@/contract/typed'

import type { Actor } from '../../actor'
import { announce } from '../../announce'
import { inTransaction, type Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { invitations } from '../../db/schema/staff'
import { conflict, forbidden, invalid } from '../../errors'
import { recurringJob } from '../../jobs/job'
import type { Notice } from '../../notices'
import { teamSubject } from '../../notices/people'
import { consumeRateLimit, type RateLimit } from '../../rate-limits'
import { forgetNotices, notify } from '../notifications'
import {
  countWaitingForOthers,
  deleteInvitations,
  earlierInvitation,
  storeInvitation,
  takeInvitation,
  type Draft,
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

/** How many may wait at once, and what to say past that. */
interface Quota {
  places: number
  whenFull: string
}

function inviteeNotice({ ownerId, ownerName, stay }: Invitation): Notice {
  const subject = teamSubject(ownerId, ownerId)
  return stay
    ? { kind: 'invitation.resident', values: { ...stay, ownerName }, subject }
    : { kind: 'invitation.staff', values: { ownerName }, subject }
}

/** Inviting the same person to the same place again only renews or corrects their invitation. */
async function assertReplacesNoOne(tx: Context, draft: Draft): Promise<void> {
  const earlier = await earlierInvitation(tx, draft)
  if (!earlier) return
  const { name, phone, stay, propertyId } = earlier
  const isSameName = readTyped(name).toLowerCase() === readTyped(draft.name).toLowerCase()
  if (isSameName && propertyId === (draft.propertyId ?? null)) return
  const place = stay ? placeLabel(stay.propertyTitle, stay.room) : 'your staff'
  throw conflict(
    ALREADY_INVITED,
    `${name} is already invited to ${place} on ${formatPhone(phone)}.`
  )
}

/** The owner's row must be locked, so that the quota holds. */
export async function sendInvitation(
  tx: Context,
  owner: UserRow,
  { replace, ...invitee }: Omit<Draft, 'ownerId'> & { replace?: boolean },
  quota: Quota
): Promise<Invitation> {
  const draft = { ...invitee, ownerId: owner.id }
  if (owner.role !== 'owner') throw forbidden()
  if (!owner.phone) throw conflict('phone_unproven', 'Confirm your own phone number first')
  if (owner.phone === draft.phone) throw invalid('phone', 'That is your own number')
  if (!replace) await assertReplacesNoOne(tx, draft)
  if ((await countWaitingForOthers(tx, draft)) >= quota.places) {
    throw conflict('too_many_invitations', quota.whenFull)
  }
  await consumeRateLimit(tx, dailyLimit, owner.id)
  await consumeRateLimit(tx, sameNumberLimit, owner.id + draft.phone)

  const invitation = await storeInvitation(tx, draft, after(tx.clock.now(), INVITATION_DAYS * DAY))
  await notify(tx, invitation.holderId, inviteeNotice(invitation))
  announce(tx, [owner.id, invitation.holderId], { topic: 'invitation' })
  return invitation
}

/** Deletes the invitations that match, and tells the open apps of both sides. */
export async function dropInvitations(ctx: Context, matching: SQL | undefined): Promise<void> {
  for (const { ownerId, holderId } of await deleteInvitations(ctx, matching)) {
    announce(ctx, [ownerId, holderId], { topic: 'invitation' })
  }
}

export function eraseInvitations(tx: Context, { id, phone }: UserRow): Promise<void> {
  return dropInvitations(tx, or(eq(invitations.ownerId, id), eq(invitations.phone, phone ?? '')))
}

export function withdraw(ctx: Context, ownerId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { holderId, kind } = await takeInvitation(tx, { ownerId }, id)
    await forgetNotices(tx, {
      userIds: [holderId],
      subjectIds: [ownerId],
      kinds: [`invitation.${kind}`]
    })
    announce(tx, [ownerId, holderId], { topic: 'invitation' })
  })
}

export function decline(ctx: Context, actor: Actor, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const invitation = await takeInvitation(tx, { phone: actor.phone }, id)
    const { ownerId } = invitation
    await notify(tx, ownerId, {
      kind: 'invitation.declined',
      values: invitation,
      subject: teamSubject(ownerId, actor.id)
    })
    announce(tx, [ownerId, actor.id], { topic: 'invitation' })
  })
}

export const dropExpiredInvitations = recurringJob('invitations.drop-expired', HOUR, (ctx) =>
  dropInvitations(ctx, lte(invitations.expiresAt, ctx.clock.now()))
)
