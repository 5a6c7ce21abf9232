import { and, count, isNull } from 'drizzle-orm'

import type { TicketCategory } from '@/contract/ticket-categories'
import type { Candidate } from '@/contract/tickets/records'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { tickets } from '../../db/schema/tickets'
import { readPerson } from '../people'
import { staffOf } from '../staff'
import { runBy } from './access'

/**
 * Staff of the right trade come first, the least busy of them on top. The owner comes last. A load
 * counts only the actor's properties.
 */
export async function candidatesFor(
  ctx: Context,
  actor: Actor<'owner' | 'staff'>,
  category?: TicketCategory
): Promise<Candidate[]> {
  const owner = actor.id === actor.ownerId ? actor : await readPerson(ctx, actor.ownerId)
  const loads = await ctx.db
    .select({ id: tickets.assigneeId, open: count() })
    .from(tickets)
    .where(and(runBy(actor), isNull(tickets.closedAt), isNull(tickets.parentId)))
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
