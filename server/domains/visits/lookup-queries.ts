import { and, desc, eq, gt, inArray, ne, sql, type SQL } from 'drizzle-orm'

import { after } from '@/contract/time'
import { SLOT_LENGTH, type Host } from '@/contract/visits'

import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { visits, type VisitRow } from '../../db/schema/visits'
import { teamAt } from '../staff'
import { readVisits, visitColumns, type NamedVisit } from './change-queries'
import { asOf } from './states'

export interface OwnListing {
  id: string
  ownerId: string
}

/** The other visits of the same request: its moves, and all that came before it. */
export const relativesOf = (
  tx: Context,
  { id, tenantId, requestId }: VisitRow
): Promise<NamedVisit[]> =>
  readVisits(
    tx,
    and(eq(visits.tenantId, tenantId), eq(visits.requestId, requestId), ne(visits.id, id))
  )

/** The tenant's visit to this listing that ended last, if that was after `since`. */
export async function lastVisitAt(
  tx: Context,
  { tenantId, propertyId }: Pick<VisitRow, 'tenantId' | 'propertyId'>,
  since: Date
): Promise<VisitRow | undefined> {
  const [row] = await tx.db
    .select(visitColumns)
    .from(visits)
    .where(
      and(
        eq(visits.tenantId, tenantId),
        eq(visits.propertyId, propertyId),
        gt(visits.listedUntil, since),
        gt(visits.liveUntil, since)
      )
    )
    .orderBy(desc(visits.liveUntil), desc(visits.sequence))
    .limit(1)
  return row && asOf(row, tx.clock.now())
}

/** Confirmed, and not yet over. */
export const isComing = (ctx: Context): SQL =>
  sql`${visits.status} = 'confirmed' and ${gt(visits.slotStart, after(ctx.clock.now(), -SLOT_LENGTH))}`

export const isComingAt = (ctx: Context, { id }: Pick<OwnListing, 'id'>): SQL =>
  sql`${visits.propertyId} = ${id} and ${isComing(ctx)}`

export const confirmedVisitsAt = (ctx: Context, listing: OwnListing): Promise<NamedVisit[]> =>
  readVisits(ctx, isComingAt(ctx, listing))

/** The confirmed visits that its host shows together with this one, itself included, by seat. */
export async function idsInGroupOf(
  ctx: Context,
  { propertyId, slotStart, hostId }: VisitRow
): Promise<string[]> {
  const rows = await ctx.db
    .select({ id: visits.id })
    .from(visits)
    .where(
      and(
        isComingAt(ctx, { id: propertyId }),
        eq(visits.slotStart, slotStart),
        eq(visits.hostId, hostId)
      )
    )
    .orderBy(visits.seat)
  return rows.map(({ id }) => id)
}

/** In the order of `ids`. */
export async function peopleNamed(ctx: Context, ids: string[]): Promise<Host[]> {
  if (!ids.length) return []
  const people = await ctx.db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(inArray(users.id, ids))
  return people.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
}

/** Who could show a listing: its owner, then its managers. */
export const possibleHosts = async (ctx: Context, { id, ownerId }: OwnListing): Promise<Host[]> =>
  peopleNamed(ctx, await teamAt(ctx, ownerId, id))
