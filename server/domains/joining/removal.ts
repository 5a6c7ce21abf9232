import { eq, lte, type SQL } from 'drizzle-orm'
import uniqBy from 'lodash/uniqBy'

import { HOUR } from '@/contract/time'

import { announce } from '../../announce'
import { inTransaction, type Context } from '../../context'
import { joinRequests, type JoinRequestRow } from '../../db/schema/joining'
import { recurringJob } from '../../jobs/job'
import { endLinks } from '../links'
import { forgetNotices, notify } from '../notifications'
import { teamAt } from '../staff'

/** The team's notices of these requests go, and every open app that shows one reads it again. */
export async function closeRequests(tx: Context, requests: JoinRequestRow[]): Promise<void> {
  if (!requests.length) return
  await forgetNotices(tx, { subjectIds: requests.map(({ id }) => id) })
  const told = requests.map(({ userId }) => userId)
  for (const { ownerId, propertyId } of uniqBy(requests, 'propertyId')) {
    told.push(...(await teamAt(tx, ownerId, propertyId)))
  }
  announce(tx, told, { topic: 'invitation' })
}

export async function dropRequests(tx: Context, which: SQL): Promise<JoinRequestRow[]> {
  const dropped = await tx.db.delete(joinRequests).where(which).returning()
  await closeRequests(tx, dropped)
  return dropped
}

export async function closeBuilding(tx: Context, { id }: { id: string }): Promise<void> {
  await endLinks(tx, 'building', id)
  const dropped = await dropRequests(tx, eq(joinRequests.propertyId, id))
  await notify(
    tx,
    dropped.filter(({ declined }) => !declined).map(({ userId }) => userId),
    { kind: 'join.closed', values: {}, subject: { type: 'property', id } }
  )
}

export const dropExpiredRequests = recurringJob('joining.drop-expired', HOUR, (ctx) =>
  inTransaction(ctx, async (tx) => {
    await dropRequests(tx, lte(joinRequests.expiresAt, tx.clock.now()))
  })
)
