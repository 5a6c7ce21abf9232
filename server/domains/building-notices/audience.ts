import { and, eq, inArray, isNotNull } from 'drizzle-orm'
import groupBy from 'lodash/groupBy'

import { managesProperty } from '@/contract/rights'

import { announce } from '../../announce'
import type { Context } from '../../context'
import { isActiveBooking } from '../../db/conditions/bookings'
import { users } from '../../db/schema/accounts'
import { bookings } from '../../db/schema/bookings'
import type { BuildingNoticeRow } from '../../db/schema/building-notices'
import { distinctIds, notify } from '../notifications'
import type { Building } from './queries'

const CHANGE = { topic: 'buildingNotice' } as const

/** Each account that lives in any of these buildings today, once. */
function residentsAt(
  ctx: Context,
  propertyIds: string[]
): Promise<{ userId: string | null; propertyId: string }[]> {
  const { tenantId, propertyId } = bookings
  return ctx.db
    .selectDistinctOn([tenantId], { userId: tenantId, propertyId })
    .from(bookings)
    .where(
      and(inArray(propertyId, propertyIds), isNotNull(tenantId), isActiveBooking(ctx.clock.now()))
    )
}

/** Has their open apps read again what is posted in their building. */
export async function announceToResidents(ctx: Context, propertyIds: string[]): Promise<void> {
  const residents = await residentsAt(ctx, propertyIds)
  announce(ctx, distinctIds(residents.map(({ userId }) => userId)), CHANGE)
}

export async function announceNotice(
  ctx: Context,
  ownerId: string,
  propertyIds: string[]
): Promise<void> {
  const staff = await ctx.db
    .select({ id: users.id, role: users.role, manages: users.manages })
    .from(users)
    .where(eq(users.ownerId, ownerId))
  const managers = staff.filter((member) => propertyIds.some((id) => managesProperty(member, id)))
  announce(ctx, [ownerId, ...managers.map(({ id }) => id)], CHANGE)
  await announceToResidents(ctx, propertyIds)
}

/** Each notification names its reader's building alone. Gives how many were notified. */
export async function notifyResidents(
  tx: Context,
  { id, text, ownerId, authorId }: BuildingNoticeRow,
  buildings: Building[],
  isChangedAt: (propertyId: string) => boolean = () => false
): Promise<number> {
  const residents = await residentsAt(
    tx,
    buildings.map((building) => building.id)
  )
  const byBuilding = groupBy(residents, 'propertyId')
  for (const { id: propertyId, title } of buildings) {
    await notify(tx, byBuilding[propertyId]?.map(({ userId }) => userId) ?? [], {
      kind: 'building.notice',
      values: { propertyTitle: title, text, isChanged: isChangedAt(propertyId) },
      subject: { type: 'building_notice', id, propertyId, names: [ownerId, authorId] }
    })
  }
  return residents.length
}
