import { eq } from 'drizzle-orm'

import type { InvitationKind } from '@/contract/invitations'
import type { Page, PageQuery } from '@/contract/paging'

import { announce } from '../../announce'
import { inTransaction, type Caller, type Context } from '../../context'
import { onlyRow } from '../../db/database'
import { users, type UserRow } from '../../db/schema/accounts'
import { conflict } from '../../errors'
import { lockBeds } from '../bookings/beds'
import { moveIn } from '../residents/service'
import { welcomeStaffMember } from '../staff/service'
import { obstacleTo } from './obstacles'
import { lockPeople } from './people'
import {
  addressedTo,
  pageOfInvitations,
  readInvitation,
  takeInvitation,
  type Invitation
} from './queries'

export async function pageOfReceived(
  ctx: Context,
  caller: Caller,
  query: PageQuery
): Promise<Page<Invitation & { obstacle: string | null }>> {
  const { items, nextCursor } = await pageOfInvitations(ctx, addressedTo(caller.phone), query)
  const obstacles = new Map<InvitationKind, string | null>()
  for (const kind of new Set(items.map((item) => item.kind))) {
    obstacles.set(kind, await obstacleTo(ctx, caller, kind))
  }
  return {
    items: items.map((item) => ({ ...item, obstacle: obstacles.get(item.kind) ?? null })),
    nextCursor
  }
}

export function accept(
  ctx: Context,
  caller: Caller,
  id: string
): Promise<UserRow & { bookingId: string | null }> {
  return inTransaction(ctx, async (tx) => {
    const { ownerId, stay } = await readInvitation(tx, id, addressedTo(caller.phone))
    if (stay) await lockBeds(tx, stay.propertyId)
    const [, person] = await lockPeople(tx, ownerId, caller.id)
    const invitation = await takeInvitation(tx, id, addressedTo(person.phone))
    const obstacle = await obstacleTo(tx, person, invitation.kind)
    if (obstacle) throw conflict('cannot_accept', obstacle)

    const role = stay ? ({ role: 'tenant' } as const) : ({ role: 'staff', ownerId } as const)
    const user = onlyRow(
      await tx.db
        .update(users)
        .set({ ...role, name: person.name || invitation.name })
        .where(eq(users.id, person.id))
        .returning()
    )
    announce(tx, [user.id], { topic: 'me' })
    announce(tx, [ownerId, user.id], { topic: 'invitation' })

    if (stay) return { ...user, bookingId: await moveIn(tx, user, stay) }
    await welcomeStaffMember(tx, user, invitation)
    return { ...user, bookingId: null }
  })
}
