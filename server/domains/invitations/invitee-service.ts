import { eq } from 'drizzle-orm'

import type { InvitationKind } from '@/contract/invitations'
import type { Page, PageQuery } from '@/contract/paging'

import type { Actor } from '../../actor'
import { announce } from '../../announce'
import { inTransaction, type Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { invitations } from '../../db/schema/staff'
import { conflict } from '../../errors'
import { runHooks } from '../../hooks'
import { becameStaff, lockPeople, updatePerson } from '../people'
import { invitationAccepted } from './hooks'
import { pageOfInvitations, takeInvitation, type Invitation } from './queries'
import { whyNot } from './rules'
import { dropInvitations, lockPlaceOf } from './service'

export async function pageOfReceived(
  ctx: Context,
  actor: Actor,
  query: PageQuery
): Promise<Page<Invitation & { obstacle: string | null }>> {
  const { items, nextCursor } = await pageOfInvitations(ctx, { phone: actor.phone }, query)
  const reasons = new Map<InvitationKind, string | null>()
  for (const kind of new Set(items.map((item) => item.kind))) {
    reasons.set(kind, await whyNot(ctx, actor, kind))
  }
  return {
    items: items.map((item) => ({ ...item, obstacle: reasons.get(item.kind) ?? null })),
    nextCursor
  }
}

export function accept(
  ctx: Context,
  actor: Actor,
  id: string
): Promise<UserRow & { bookingId: string | null }> {
  return inTransaction(ctx, async (tx) => {
    const { ownerId, stay } = await lockPlaceOf(tx, { phone: actor.phone }, id)
    const [, before] = await lockPeople(tx, ownerId, actor.id)
    const invitation = await takeInvitation(tx, { phone: before.phone }, id)
    const reason = await whyNot(tx, before, invitation.kind)
    if (reason) throw conflict('cannot_accept', reason)

    const person = await updatePerson(tx, before.id, {
      name: before.name || invitation.name,
      ...(stay ? { role: 'tenant' } : { role: 'staff', ownerId })
    })
    announce(tx, [ownerId, person.id], { topic: 'invitation' })
    if (before.role === 'owner') await dropInvitations(tx, eq(invitations.ownerId, person.id))
    if (before.role && !stay) await runHooks(tx, becameStaff, before)
    await runHooks(tx, invitationAccepted, { invitation, person })
    return { ...person, bookingId: stay && invitation.id }
  })
}
