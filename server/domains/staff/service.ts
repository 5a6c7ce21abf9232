import type { z } from 'zod'

import type { inviteStaff } from '@/contract/invitations'
import { MAX_STAFF, type StaffMember } from '@/contract/staff'
import type { TicketCategory } from '@/contract/ticket-categories'

import { announce } from '../../announce'
import { inTransaction, type Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { conflict, found, invalid, notFound } from '../../errors'
import { push } from '../../gateways/push'
import { runHooks } from '../../hooks'
import { assertIsMobile } from '../auth'
import type { Invitation } from '../invitations/queries'
import { sendInvitation } from '../invitations/service'
import { linkAbout } from '../notifications'
import { lockPeople } from '../people'
import { staffLeft } from './hooks'
import { holdStaffMember, staffOf, staffWrites } from './queries'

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

/** For someone whose account has just become a staff account. */
export async function welcomeStaffMember(
  tx: Context,
  member: UserRow,
  { ownerId, trades }: Invitation
): Promise<void> {
  await staffWrites(tx.db).saveTrades.execute({ userId: member.id, trades })
  await push(tx).notify(ownerId, {
    category: 'account',
    kind: 'staff.joined',
    title: 'New staff member',
    body: `${member.name} joined your staff, and can now be given tickets.`,
    link: linkAbout('/staff', member.id)
  })
  announce(tx, [ownerId], { topic: 'staff' })
}

export function setTrades(
  ctx: Context,
  ownerId: string,
  userId: string,
  trades: TicketCategory[]
): Promise<StaffMember> {
  return inTransaction(ctx, async (tx) => {
    if (!(await holdStaffMember(tx, ownerId, userId))) throw notFound()
    await staffWrites(tx.db).saveTrades.execute({ userId, trades })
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
    announce(tx, [ownerId], { topic: 'staff' })
    const { saveRule, clearRule } = staffWrites(tx.db)
    if (assigneeId && !(await holdStaffMember(tx, ownerId, assigneeId))) {
      throw invalid('assigneeId', 'Choose someone who is on your staff')
    }
    await (assigneeId ? saveRule : clearRule).execute({ ownerId, category, userId: assigneeId })
  })
}

/** Ends the employment. Access is read afresh for each request, so it ends with the commit. */
export async function release(tx: Context, ownerId: string, userId: string): Promise<void> {
  const { endEmployment, forgetWork } = staffWrites(tx.db)
  found(await endEmployment.execute({ ownerId, userId }))
  await runHooks(tx, staffLeft, { ownerId, userId })
  await forgetWork.execute({ userId })
  announce(tx, [userId], { topic: 'me' })
  announce(tx, [userId], { topic: 'invitation' })
  announce(tx, [ownerId], { topic: 'staff' })
}

export function dismiss(ctx: Context, ownerId: string, userId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const [owner] = await lockPeople(tx, ownerId)
    await release(tx, ownerId, userId)
    await push(tx).notify(userId, {
      category: 'account',
      kind: 'staff.removed',
      title: 'You have left the team',
      body: `${owner.name} removed you from their staff. Pick a role to carry on.`,
      link: linkAbout('/invitations', ownerId)
    })
  })
}
