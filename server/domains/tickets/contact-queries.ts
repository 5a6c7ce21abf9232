import { eq, inArray, or } from 'drizzle-orm'

import { managesProperty } from '@/contract/rights'
import type { EmergencyContact, Ticket } from '@/contract/tickets/records'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { users } from '../../db/schema/accounts'
import type { TicketRow } from '../../db/schema/tickets'
import { distinctIds } from '../notifications'

type People = NonNullable<Ticket['people']>
type Place = Pick<TicketRow, 'ownerId' | 'propertyId'>

export async function peopleOf(
  ctx: Context,
  { ownerId, propertyId, tenantId, assigneeId }: Place & Partial<TicketRow>
): Promise<People> {
  const { id, name, phone, role, manages } = users
  const rows = await ctx.db
    .select({ id, name, phone, role, manages, ownerId: users.ownerId })
    .from(users)
    .where(
      or(inArray(id, distinctIds([ownerId, tenantId, assigneeId])), eq(users.ownerId, ownerId))
    )
    .orderBy(name, id)
  return {
    owner: onlyRow(rows.filter((row) => row.id === ownerId)),
    managers: rows.filter((row) => row.ownerId === ownerId && managesProperty(row, propertyId)),
    tenant: rows.find((row) => row.id === tenantId) ?? null,
    assignee: rows.find((row) => row.id === assigneeId) ?? null
  }
}

export async function emergencyContactsAt(
  ctx: Context,
  { ownerId, propertyId }: Place
): Promise<EmergencyContact[]> {
  const { owner, managers } = await peopleOf(ctx, { ownerId, propertyId })
  return [...managers, owner].flatMap(({ id, name, phone }) =>
    phone ? { name, phone, isOwner: id === ownerId } : []
  )
}
