import { and, desc, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm'

import {
  MAX_TRADESPEOPLE,
  type Tradesperson,
  type TradespersonDetails
} from '@/contract/tradespeople'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { photos } from '../../db/schema/media'
import { tradespeople } from '../../db/schema/staff'
import { conflict, found, invalid } from '../../errors'
import { runHooks } from '../../hooks'
import { deletePhotos } from '../media'
import { forgetNotices } from '../notifications'
import { createGuest, eraseGuests, lockPeople, updateGuest, updatePerson } from '../people'
import { staffLeft, tradespersonRenumbered } from './hooks'

const { userId, removedAt } = tradespeople

const savedBy = (ctx: Context, ownerId: string, where?: SQL): Promise<Tradesperson[]> =>
  ctx.db
    .select({
      id: users.id,
      name: users.name,
      phone: sql<string>`${users.guestPhone}`,
      trades: tradespeople.trades
    })
    .from(tradespeople)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(tradespeople.ownerId, ownerId), where))
    .orderBy(desc(removedAt), users.name, users.id)

/** Those whom the owner has not removed, by name. `MAX_TRADESPEOPLE` keeps it small. */
export const tradespeopleOf = (ctx: Context, ownerId: string): Promise<Tradesperson[]> =>
  savedBy(ctx, ownerId, isNull(removedAt))

/** The owner's lock makes changes to their tradespeople take turns. */
async function lockTradespeople(tx: Context, ownerId: string): Promise<Tradesperson[]> {
  await lockPeople(tx, ownerId)
  return tradespeopleOf(tx, ownerId)
}

function assertNumberIsFree(others: Tradesperson[], phone: string): void {
  const holder = others.find((each) => each.phone === phone)
  if (holder)
    throw invalid('phone', `${holder.name} is already saved with this number`, 'already_saved')
}

/** Any of the staff may be a manager, and the list is the whole team's. */
async function announceChange(tx: Context, ownerId: string): Promise<void> {
  const staff = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.ownerId, ownerId), eq(users.isGuest, false)))
  const readers = [ownerId, ...staff.map(({ id }) => id)]
  announce(tx, readers, { topic: 'staff' })
  announce(tx, readers, { topic: 'ticket' })
}

export async function saveTradesperson(
  tx: Context,
  ownerId: string,
  { trades, ...contact }: TradespersonDetails
): Promise<Tradesperson> {
  const current = await lockTradespeople(tx, ownerId)
  assertNumberIsFree(current, contact.phone)
  if (current.length >= MAX_TRADESPEOPLE) {
    throw conflict(
      'too_many_tradespeople',
      `You can save ${MAX_TRADESPEOPLE} tradespeople. Remove one first.`
    )
  }
  const hadThisNumber = and(isNotNull(removedAt), eq(users.guestPhone, contact.phone))
  const [former] = await savedBy(tx, ownerId, hadThisNumber)
  const { id } = former
    ? await updatePerson(tx, former.id, { name: contact.name, role: 'staff', ownerId })
    : await createGuest(tx, { ...contact, role: 'staff', ownerId })
  await tx.db
    .insert(tradespeople)
    .values({ userId: id, ownerId, trades })
    .onConflictDoUpdate({ target: userId, set: { trades, removedAt: null } })
  await announceChange(tx, ownerId)
  return { id, trades, ...contact }
}

export async function correctTradesperson(
  tx: Context,
  ownerId: string,
  id: string,
  changes: Partial<TradespersonDetails>
): Promise<Tradesperson> {
  const current = await lockTradespeople(tx, ownerId)
  const before = found(current.filter((each) => each.id === id))
  const { name = before.name, phone = before.phone, trades = before.trades } = changes
  assertNumberIsFree(
    current.filter((each) => each !== before),
    phone
  )
  await updateGuest(tx, id, { name, phone })
  await tx.db.update(tradespeople).set({ trades }).where(eq(userId, id))
  if (phone !== before.phone) await runHooks(tx, tradespersonRenumbered, { ownerId, userId: id })
  await announceChange(tx, ownerId)
  return { id, name, phone, trades }
}

/** Their name and number stay, for the history and for what they are still owed. */
export async function dropTradesperson(tx: Context, ownerId: string, id: string): Promise<void> {
  found((await lockTradespeople(tx, ownerId)).filter((each) => each.id === id))
  await updatePerson(tx, id, { role: null, ownerId: null })
  await tx.db.update(tradespeople).set({ removedAt: tx.clock.now() }).where(eq(userId, id))
  await runHooks(tx, staffLeft, { ownerId, userId: id })
  await announceChange(tx, ownerId)
}

/** With the owner who entered them, removed ones too. */
export async function eraseTradespeople(
  tx: Context,
  { id: ownerId }: { id: string }
): Promise<void> {
  const ids = (await savedBy(tx, ownerId)).map(({ id }) => id)
  if (!ids.length) return
  await eraseGuests(tx, ids)
  await deletePhotos(tx, inArray(photos.uploaderId, ids))
  for (const id of ids) await forgetNotices(tx, { naming: id })
}
