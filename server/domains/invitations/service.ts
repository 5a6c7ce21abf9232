import { and, eq, lte, or, type SQL } from 'drizzle-orm'

import { formatPhone } from '@/contract/contacts'
import { ALREADY_INVITED, INVITATION_DAYS, isSameName } from '@/contract/invitations'
import { after, DAY, HOUR } from '@/contract/time'

import type { Actor } from '../../actor'
import { announce } from '../../announce'
import { inTransaction, type Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { invitations } from '../../db/schema/staff'
import { conflict, forbidden, invalid } from '../../errors'
import { runHooks } from '../../hooks'
import { recurringJob } from '../../jobs/job'
import { teamSubject } from '../../notices/people'
import { consumeRateLimit, type RateLimit } from '../../rate-limits'
import { forgetNotices, notify } from '../notifications'
import { lockListing } from '../properties'
import { stayDeclined, stayWithdrawn } from './hooks'
import {
  countWaitingForOthers,
  deleteInvitations,
  earlierInvitation,
  readInvitation,
  storeInvitation,
  takeInvitation,
  type Draft,
  type Invitation,
  type Party
} from './queries'

const dailyLimit: RateLimit = {
  name: 'invitations',
  max: 500,
  window: DAY,
  message: 'You have sent as many invitations as one day allows'
}
// An invitation notifies a stranger, so it must not become a way to pester one.
export const sameNumberLimit: RateLimit = {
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

/** Inviting the same person again only renews or corrects their invitation. */
async function assertReplacesNoOne(tx: Context, draft: Draft): Promise<void> {
  const earlier = await earlierInvitation(tx, draft)
  if (!earlier || isSameName(earlier, draft)) return
  throw conflict(
    ALREADY_INVITED,
    `${earlier.name} is already invited to your staff on ${formatPhone(earlier.phone)}.`
  )
}

/** Invites someone to the staff. The owner's row must be locked, so that the quota holds. */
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
  await notify(tx, invitation.holderId, {
    kind: 'invitation.staff',
    values: { ownerName: owner.name },
    subject: teamSubject(owner.id, owner.id)
  })
  announce(tx, [owner.id, invitation.holderId], { topic: 'invitation' })
  return invitation
}

/** Deletes the invitations that match, and tells the open apps of both sides. */
export async function dropInvitations(ctx: Context, matching: SQL | undefined): Promise<void> {
  for (const { ownerId, holderId } of await deleteInvitations(ctx, matching)) {
    announce(ctx, [ownerId, holderId], { topic: 'invitation' })
  }
}

/** A resident's invitation stays, or the team would learn that its number had an account. */
export function eraseInvitations(tx: Context, { id, phone }: UserRow): Promise<void> {
  const asStaff = and(eq(invitations.phone, phone ?? ''), eq(invitations.kind, 'staff'))
  return dropInvitations(tx, or(eq(invitations.ownerId, id), asStaff))
}

/** An answer to a resident's invitation changes their booking, so the listing's lock comes first. */
export async function lockPlaceOf(tx: Context, party: Party, id: string): Promise<Invitation> {
  const invitation = await readInvitation(tx, party, id)
  if (invitation.stay) await lockListing(tx, invitation.stay.propertyId)
  return invitation
}

/** Deletes what the invitation's holder was told of it. */
export const forgetInvitationNotice = (
  tx: Context,
  { holderId, ownerId, kind }: Pick<Invitation, 'holderId' | 'ownerId' | 'kind'>
): Promise<void> =>
  forgetNotices(tx, { userIds: [holderId], subjectIds: [ownerId], kinds: [`invitation.${kind}`] })

export function withdraw(ctx: Context, ownerId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await lockPlaceOf(tx, { ownerId }, id)
    const invitation = await takeInvitation(tx, { ownerId }, id)
    await forgetInvitationNotice(tx, invitation)
    announce(tx, [ownerId, invitation.holderId], { topic: 'invitation' })
    if (invitation.stay) await runHooks(tx, stayWithdrawn, { residentId: id })
  })
}

export function decline(ctx: Context, actor: Actor, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await lockPlaceOf(tx, { phone: actor.phone }, id)
    const invitation = await takeInvitation(tx, { phone: actor.phone }, id)
    const { ownerId } = invitation
    announce(tx, [ownerId, actor.id], { topic: 'invitation' })
    if (invitation.stay) return runHooks(tx, stayDeclined, { residentId: id, userId: actor.id })
    await notify(tx, ownerId, {
      kind: 'invitation.declined',
      values: invitation,
      subject: teamSubject(ownerId, actor.id)
    })
  })
}

export const dropExpiredInvitations = recurringJob('invitations.drop-expired', HOUR, (ctx) =>
  dropInvitations(ctx, lte(invitations.expiresAt, ctx.clock.now()))
)
