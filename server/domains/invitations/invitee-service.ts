import { eq, sql } from 'drizzle-orm'

import type { InvitationKind } from '@/contract/invitations'
import type { Page, PageQuery } from '@/contract/paging'

import type { Actor } from '../../actor'
import { announce } from '../../announce'
import { inTransaction, type Context } from '../../context'
import { builtOnce, onlyRow } from '../../db/database'
import { users, type UserRow } from '../../db/schema/accounts'
import { invitations } from '../../db/schema/staff'
import { conflict } from '../../errors'
import { runHooks } from '../../hooks'
import { lockBeds } from '../bookings'
import { becameStaff, lockPeople } from '../people'
import { moveIn } from '../residents/service'
import { welcomeStaffMember } from '../staff/service'
import { obstacleTo } from './obstacles'
import { pageOfInvitations, readInvitation, takeInvitation, type Invitation } from './queries'
import { dropInvitations } from './service'

export async function pageOfReceived(
  ctx: Context,
  actor: Actor,
  query: PageQuery
): Promise<Page<Invitation & { obstacle: string | null }>> {
  const { items, nextCursor } = await pageOfInvitations(ctx, { phone: actor.phone }, query)
  const obstacles = new Map<InvitationKind, string | null>()
  for (const kind of new Set(items.map((item) => item.kind))) {
    obstacles.set(kind, await obstacleTo(ctx, actor, kind))
  }
  return {
    items: items.map((item) => ({ ...item, obstacle: obstacles.get(item.kind) ?? null })),
    nextCursor
  }
}

const takeRole = builtOnce((db) =>
  db
    .update(users)
    .set({
      role: sql`${sql.placeholder('role')}`,
      ownerId: sql`${sql.placeholder('ownerId')}`,
      name: sql`${sql.placeholder('name')}`
    })
    .where(eq(users.id, sql.placeholder('id')))
    .returning()
    .prepare('take_invited_role')
)

export function accept(
  ctx: Context,
  actor: Actor,
  id: string
): Promise<UserRow & { bookingId: string | null }> {
  return inTransaction(ctx, async (tx) => {
    const { ownerId, stay } = await readInvitation(tx, { phone: actor.phone }, id)
    const property = stay && (await lockBeds(tx, stay.propertyId))
    const [, person] = await lockPeople(tx, ownerId, actor.id)
    const invitation = await takeInvitation(tx, { phone: person.phone }, id)
    const obstacle = await obstacleTo(tx, person, invitation.kind)
    if (obstacle) throw conflict('cannot_accept', obstacle)

    const role = stay ? { role: 'tenant', ownerId: null } : { role: 'staff', ownerId }
    const name = person.name || invitation.name
    const user = onlyRow(await takeRole(tx.db).execute({ ...role, name, id: person.id }))
    announce(tx, [user.id], { topic: 'me' })
    announce(tx, [ownerId, user.id], { topic: 'invitation' })

    if (property) return { ...user, bookingId: await moveIn(tx, user, property, stay) }
    if (person.role === 'owner') await dropInvitations(tx, eq(invitations.ownerId, user.id))
    await runHooks(tx, becameStaff, person)
    await welcomeStaffMember(tx, user, invitation)
    return { ...user, bookingId: null }
  })
}
