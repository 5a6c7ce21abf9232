import { and, eq, inArray, isNull } from 'drizzle-orm'

import { positionOf, type ManagedProperties } from '@/contract/rights'
import { includesAll } from '@/contract/staff'

import { announce } from '../../announce'
import type { Context } from '../../context'
import type { UserRow } from '../../db/schema/accounts'
import { properties, type PropertyRow } from '../../db/schema/properties'
import { tickets } from '../../db/schema/tickets'
import { runHooks } from '../../hooks'
import type { Notice } from '../../notices'
import { teamSubject, toManagedPlaces } from '../../notices/people'
import { forgetNotices, notify } from '../notifications'
import { lockPeople, updatePerson } from '../people'
import { managerChanged } from './hooks'
import { managersOf } from './team'

/** Those of the ids that are the owner's listings. None can be deleted until the transaction ends. */
export async function holdListings(tx: Context, ownerId: string, ids: string[]): Promise<string[]> {
  const held = await tx.db
    .select({ id: properties.id })
    .from(properties)
    .where(
      and(
        inArray(properties.id, ids),
        eq(properties.ownerId, ownerId),
        isNull(properties.archivedAt)
      )
    )
    .orderBy(properties.id)
    .for('share')
  return held.map(({ id }) => id)
}

/** Notifications quote tickets, visits and residents. Only the open tickets assigned to them stay theirs. */
async function forgetLostNotices(
  tx: Context,
  { id: userId, manages: before }: UserRow,
  kept: string[]
): Promise<void> {
  const assigned = await tx.db
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(eq(tickets.assigneeId, userId), isNull(tickets.closedAt)))
  await forgetNotices(tx, {
    userIds: [userId],
    categories: ['tickets', 'visits', 'account'],
    propertyIds: before === 'all' ? undefined : before,
    exceptPropertyIds: kept,
    exceptSubjectIds: assigned.map(({ id }) => id)
  })
}

/** Both accounts must be locked. False when the member already had exactly these properties. */
export async function changeRights(
  tx: Context,
  ownerId: string,
  member: UserRow,
  after: ManagedProperties
): Promise<boolean> {
  const { id: userId, manages: before } = member
  const losesAny = !includesAll(after, before)
  if (!losesAny && includesAll(before, after)) return false

  await updatePerson(tx, userId, { manages: after })
  await runHooks(tx, managerChanged, { ownerId, userId, before, after })
  await forgetNotices(tx, { userIds: [userId], kinds: ['manager.appointed', 'manager.ended'] })
  if (losesAny && after !== 'all') await forgetLostNotices(tx, member, after)

  for (const topic of ['ticket', 'visit'] as const) announce(tx, [userId], { topic })
  announce(tx, [ownerId], { topic: 'staff' })
  return true
}

async function titlesOf(ctx: Context, ids: string[]): Promise<string[]> {
  const rows = await ctx.db
    .select({ title: properties.title })
    .from(properties)
    .where(inArray(properties.id, ids))
    .orderBy(properties.title)
  return rows.map(({ title }) => title)
}

async function rightsNotice(
  ctx: Context,
  owner: UserRow,
  member: UserRow,
  manages: ManagedProperties
): Promise<Notice> {
  const subject = teamSubject(owner.id, owner.id)
  const ownerName = owner.name
  if (manages !== 'all' && !manages.length)
    return { kind: 'manager.ended', values: { ownerName }, subject }
  const places = manages === 'all' ? manages : toManagedPlaces(await titlesOf(ctx, manages))
  const wasManager = positionOf(member) === 'manager'
  return { kind: 'manager.appointed', values: { ownerName, places, wasManager }, subject }
}

/** `changeRights`, and the member is told. */
export async function setManaged(
  tx: Context,
  owner: UserRow,
  member: UserRow,
  manages: ManagedProperties
): Promise<void> {
  if (await changeRights(tx, owner.id, member, manages)) {
    await notify(tx, member.id, await rightsNotice(tx, owner, member, manages))
  }
}

/** A deleted listing leaves each manager's list. Whoever had no other becomes plain staff. */
export async function dropManagedListing(
  tx: Context,
  listing: Pick<PropertyRow, 'id' | 'ownerId'>
): Promise<void> {
  for (const { id, manages } of await managersOf(tx, listing)) {
    if (manages === 'all' || !manages.includes(listing.id)) continue
    const [owner, member] = await lockPeople(tx, listing.ownerId, id)
    const others = manages.filter((each) => each !== listing.id)
    await setManaged(tx, owner, member, others)
  }
}
