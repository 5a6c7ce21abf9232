import { and, count, eq, isNull } from 'drizzle-orm'

import type { TicketCategory } from '@/contract/ticket-categories'
import type { Candidate } from '@/contract/tickets/records'

import type { Context } from '../../context'
import { tickets } from '../../db/schema/tickets'
import { staffOf } from '../staff'
import type { Viewer } from './access'

/** Staff of the right trade come first, the least busy of them on top. The owner comes last. */
export async function candidatesFor(
  ctx: Context,
  owner: Viewer,
  category?: TicketCategory
): Promise<Candidate[]> {
  const loads = await ctx.db
    .select({ id: tickets.assigneeId, open: count() })
    .from(tickets)
    .where(and(eq(tickets.ownerId, owner.id), isNull(tickets.closedAt), isNull(tickets.parentId)))
    .groupBy(tickets.assigneeId)

  const candidate = (id: string, name: string, trades: TicketCategory[]): Candidate => ({
    id,
    name,
    trades,
    isOwner: id === owner.id,
    fits: trades.some((trade) => trade === category),
    openCount: loads.find((load) => load.id === id)?.open ?? 0
  })
  const staff = (await staffOf(ctx, owner.id))
    .map(({ id, name, trades }) => candidate(id, name, trades))
    .sort(
      (left, right) => Number(right.fits) - Number(left.fits) || left.openCount - right.openCount
    )
  return [...staff, candidate(owner.id, owner.name, [])]
}
