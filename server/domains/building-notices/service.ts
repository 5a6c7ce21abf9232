import { and, arrayContains, eq, or } from 'drizzle-orm'
import countBy from 'lodash/countBy'

import {
  lastDayProblem,
  MAX_RUNNING_NOTICES,
  type NewBuildingNotice
} from '@/contract/building-notices'
import { dayOf, HOUR } from '@/contract/time'

import { actorOf, type Actor } from '../../actor'
import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { buildingNotices, type BuildingNoticeRow } from '../../db/schema/building-notices'
import { conflict, forbidden, invalid, notFound } from '../../errors'
import { consumeRateLimit } from '../../rate-limits'
import { forgetNotices } from '../notifications'
import { lockPeople } from '../people'
import { announceNotice, notifyResidents } from './audience'
import {
  buildingsOf,
  loadNotice,
  readNotice,
  runningNoticesAt,
  runsAllOf,
  type Building,
  type ShownNotice
} from './queries'

type Team = Actor<'owner' | 'staff'>
type SavedNotice = ShownNotice & { notified: number }

export const noticeWrites = {
  name: 'building-notices',
  max: 60,
  window: HOUR,
  message: 'You have posted or changed many notices. Try again later.'
}

/** The owner's row guards all their notices. Gives the actor with the rights that they have now. */
async function lockNotices(tx: Context, { id, ownerId }: Team): Promise<Actor> {
  const [person] = await lockPeople(tx, id, ownerId)
  const actor = actorOf(person)
  if (actor.ownerId !== ownerId) throw notFound()
  return actor
}

/** Refuses what may not be posted, and gives the buildings. */
async function checkPosting(
  tx: Context,
  actor: Actor,
  { id, propertyIds, until }: NewBuildingNotice & { id?: string }
): Promise<Building[]> {
  const buildings = await buildingsOf(tx, actor, propertyIds)
  if (buildings.length < propertyIds.length) throw notFound()
  const problem = lastDayProblem(until, dayOf(tx.clock.now()))
  if (problem) throw invalid('until', problem)

  const others = (await runningNoticesAt(tx, buildings)).filter((notice) => notice.id !== id)
  const postings = countBy(others.flatMap((notice) => notice.propertyIds))
  const full = buildings.find((each) => (postings[each.id] ?? 0) >= MAX_RUNNING_NOTICES)
  if (full) {
    throw conflict(
      'too_many_notices',
      `${full.title} already has ${MAX_RUNNING_NOTICES} notices. Withdraw one first.`
    )
  }
  await consumeRateLimit(tx, noticeWrites, actor.id)
  return buildings
}

export async function postNotice(
  tx: Context,
  sender: Team,
  sent: NewBuildingNotice
): Promise<SavedNotice> {
  const actor = await lockNotices(tx, sender)
  const buildings = await checkPosting(tx, actor, sent)
  const notice = onlyRow(
    await tx.db
      .insert(buildingNotices)
      .values({ ...sent, ownerId: sender.ownerId, authorId: actor.id, createdAt: tx.clock.now() })
      .returning()
  )
  const notified = await notifyResidents(tx, notice, buildings)
  await announceNotice(tx, notice.ownerId, notice.propertyIds)
  return { ...(await readNotice(tx, actor, notice.id)), notified }
}

/** A new text, or a notice that was over, is news everywhere. Otherwise only at added buildings. */
export async function editNotice(
  tx: Context,
  sender: Team,
  id: string,
  sent: Partial<NewBuildingNotice>
): Promise<SavedNotice> {
  const actor = await lockNotices(tx, sender)
  const { notice: before } = await loadNotice(tx, actor, id)
  if (!runsAllOf(actor, before)) {
    throw forbidden(
      'This notice also runs where you are not a manager. Withdraw it from your buildings and post a new one.'
    )
  }
  const { text = before.text, until = before.until, propertyIds = before.propertyIds } = sent
  const buildings = await checkPosting(tx, actor, { id, text, until, propertyIds })
  const isReworded = text !== before.text
  const rewording = isReworded && { text, authorId: actor.id, editedAt: tx.clock.now() }
  const notice = onlyRow(
    await tx.db
      .update(buildingNotices)
      .set({ until, propertyIds, ...rewording })
      .where(eq(buildingNotices.id, id))
      .returning()
  )

  const wasOver = before.until < dayOf(tx.clock.now())
  const isNews = isReworded || wasOver
  const wasAt = (propertyId: string): boolean => !wasOver && before.propertyIds.includes(propertyId)
  await forgetNotices(tx, {
    subjectIds: [id],
    exceptPropertyIds: isNews ? undefined : propertyIds
  })
  const toTell = buildings.filter((building) => isNews || !wasAt(building.id))
  const notified = await notifyResidents(tx, notice, toTell, wasAt)
  await announceNotice(tx, notice.ownerId, [...before.propertyIds, ...propertyIds])
  return { ...(await readNotice(tx, actor, id)), notified }
}

/** A notice that is left with no building is deleted. */
async function takeDown(tx: Context, notice: BuildingNoticeRow, from: string[]): Promise<void> {
  const propertyIds = notice.propertyIds.filter((id) => !from.includes(id))
  const isIt = eq(buildingNotices.id, notice.id)
  if (propertyIds.length) await tx.db.update(buildingNotices).set({ propertyIds }).where(isIt)
  else await tx.db.delete(buildingNotices).where(isIt)
  await forgetNotices(tx, { subjectIds: [notice.id], propertyIds: from })
  await announceNotice(tx, notice.ownerId, notice.propertyIds)
}

export async function withdrawNotice(tx: Context, sender: Team, id: string): Promise<void> {
  const { notice, theirs } = await loadNotice(tx, await lockNotices(tx, sender), id)
  await takeDown(
    tx,
    notice,
    theirs.map((building) => building.id)
  )
}

export async function dropBuilding(
  tx: Context,
  { id, ownerId }: Omit<Building, 'title'>
): Promise<void> {
  const posted = await tx.db
    .select()
    .from(buildingNotices)
    .where(
      and(eq(buildingNotices.ownerId, ownerId), arrayContains(buildingNotices.propertyIds, [id]))
    )
  for (const notice of posted) await takeDown(tx, notice, [id])
}

/** Someone who never lived there keeps nothing that the building was told. */
export const forgetBuilding = (tx: Context, userId: string, propertyId: string): Promise<void> =>
  forgetNotices(tx, { userIds: [userId], propertyIds: [propertyId], kinds: ['building.notice'] })

/** An owner's notices, and those that a manager wrote. Their notifications name both, and go too. */
export async function eraseNoticesOf(tx: Context, { id }: { id: string }): Promise<void> {
  const written = await tx.db
    .delete(buildingNotices)
    .where(or(eq(buildingNotices.ownerId, id), eq(buildingNotices.authorId, id)))
    .returning()
  const today = dayOf(tx.clock.now())
  for (const { ownerId, propertyIds, until } of written) {
    if (ownerId !== id && until >= today) await announceNotice(tx, ownerId, propertyIds)
  }
}
