import type { z } from 'zod'

import type { inviteStaff } from '@/contract/invitations'
import { includesAll, MAX_STAFF, type StaffMember, type updateStaffMember } from '@/contract/staff'
import type { TicketCategory } from '@/contract/ticket-categories'

import { announce } from '../../announce'
import { inTransaction, type Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { conflict, found, invalid, notFound } from '../../errors'
import { runHooks } from '../../hooks'
import { teamSubject } from '../../notices/people'
import { assertIsMobile } from '../auth'
import { sendInvitation, type Invitation } from '../invitations'
import { forgetNotices, notify } from '../notifications'
import { lockPeople, updatePerson } from '../people'
import { staffLeft } from './hooks'
import { changeRights, holdListings, setManaged } from './managers'
import { dropTradesAndRules, holdStaffMember, saveRule, saveTrades, staffOf } from './queries'

export function invite(
  ctx: Context,
  ownerId: string,
  invitee: z.output<typeof inviteStaff.body>
): Promise<Invitation> {
  assertIsMobile('phone', invitee.phone)
  return inTransaction(ctx, async (tx) => {
    const [owner] = await lockPeople(tx, ownerId)
    const team = await staffOf(tx, ownerId)
    const member = team.find(({ phone }) => phone === invitee.phone)
    if (member) throw conflict('already_staff', `${member.name} is already on your staff`)
    return sendInvitation(
      tx,
      owner,
      { ...invitee, kind: 'staff' },
      {
        places: MAX_STAFF - team.length,
        whenFull: `A team has at most ${MAX_STAFF} people, counting those invited`
      }
    )
  })
}

export async function welcome(tx: Context, member: UserRow, invitation: Invitation): Promise<void> {
  const { kind, ownerId, trades } = invitation
  if (kind !== 'staff') return
  await saveTrades(tx, member.id, trades)
  await notify(tx, ownerId, {
    kind: 'staff.joined',
    values: member,
    subject: teamSubject(ownerId, member.id)
  })
  announce(tx, [ownerId], { topic: 'staff' })
}

/** Someone who is not on the owner's staff is "Not found". */
async function lockEmployment(
  tx: Context,
  ownerId: string,
  userId: string
): Promise<{ owner: UserRow; member: UserRow }> {
  const [owner, member] = await lockPeople(tx, ownerId, userId)
  if (member.ownerId !== ownerId || member.isGuest) throw notFound()
  return { owner, member }
}

export function updateMember(
  ctx: Context,
  ownerId: string,
  userId: string,
  { trades, manages }: z.output<typeof updateStaffMember.body>
): Promise<StaffMember> {
  return inTransaction(ctx, async (tx) => {
    const chosen = Array.isArray(manages) ? manages : []
    // Listings are locked before people, as everywhere.
    const listingIds = chosen.length ? await holdListings(tx, ownerId, chosen) : []
    const { owner, member } = await lockEmployment(tx, ownerId, userId)
    if (!includesAll(listingIds, chosen)) {
      throw invalid('manages', 'Choose among your own properties. One may have been deleted.')
    }
    if (trades) await saveTrades(tx, userId, trades)
    if (manages) await setManaged(tx, owner, member, manages === 'all' ? manages : listingIds)
    announce(tx, [ownerId], { topic: 'staff' })
    return found((await staffOf(tx, ownerId)).filter(({ id }) => id === userId))
  })
}

export function setRule(
  ctx: Context,
  ownerId: string,
  category: TicketCategory,
  assigneeId: string | null
): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const member = assigneeId ? await holdStaffMember(tx, ownerId, assigneeId) : undefined
    if (assigneeId && (!member || member.isGuest)) {
      throw invalid('assigneeId', 'Choose someone who is on your staff')
    }
    await saveRule(tx, ownerId, category, assigneeId)
    announce(tx, [ownerId], { topic: 'staff' })
  })
}

/** Both accounts must be locked. Access is read afresh for each request, so it ends with the commit. */
export async function endEmployment(tx: Context, ownerId: string, member: UserRow): Promise<void> {
  const userId = member.id
  await changeRights(tx, ownerId, member, [])
  await updatePerson(tx, userId, { role: null, ownerId: null })
  await runHooks(tx, staffLeft, { ownerId, userId })
  await dropTradesAndRules(tx, userId)
  // These quote tickets that are no longer theirs to read.
  await forgetNotices(tx, { userIds: [userId], categories: ['tickets'] })
  announce(tx, [userId], { topic: 'invitation' })
  announce(tx, [ownerId], { topic: 'staff' })
}

export function dismiss(ctx: Context, ownerId: string, userId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const { owner, member } = await lockEmployment(tx, ownerId, userId)
    await endEmployment(tx, ownerId, member)
    await notify(tx, userId, {
      kind: 'staff.removed',
      values: { ownerName: owner.name },
      subject: teamSubject(ownerId, ownerId)
    })
  })
}
