import { and, eq, inArray } from 'drizzle-orm'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { users, type UserRow } from '../../db/schema/accounts'
import { found } from '../../errors'
import { DELETED_NAME } from './queries'

interface GuestDetails {
  name: string
  /** As the team typed it. Nobody has proven it, so the server never texts it. */
  phone: string
}

/** A tradesperson, who works for an owner, or a visitor. */
type GuestRole = { role: 'staff'; ownerId: string } | { role: 'tenant' }

/** Someone whom a team entered. They have no sign-in, and act only through a link. */
export async function createGuest(
  tx: Context,
  { phone, ...guest }: GuestDetails & GuestRole
): Promise<UserRow> {
  const values = { ...guest, isGuest: true, guestPhone: phone, createdAt: tx.clock.now() }
  return onlyRow(await tx.db.insert(users).values(values).returning())
}

export async function updateGuest(
  tx: Context,
  id: string,
  { name, phone }: GuestDetails
): Promise<UserRow> {
  return found(
    await tx.db
      .update(users)
      .set({ name, guestPhone: phone })
      .where(and(eq(users.id, id), eq(users.isGuest, true)))
      .returning()
  )
}

/** The rows stay, since history points at them. Their links stop working. */
export async function eraseGuests(tx: Context, ids: string[]): Promise<void> {
  if (!ids.length) return
  await tx.db
    .update(users)
    .set({ name: DELETED_NAME, guestPhone: null, deletedAt: tx.clock.now() })
    .where(and(inArray(users.id, ids), eq(users.isGuest, true)))
}
