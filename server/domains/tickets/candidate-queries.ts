import { and, count, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm'

import type { TicketCategory } from '@/contract/ticket-categories'
import type { Candidate } from '@/contract/tickets/records'
import { RECENT_RATINGS } from '@/contract/tickets/rules'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { tickets } from '../../db/schema/tickets'
import { readPerson } from '../people'
import { staffOf, tradespeopleOf } from '../staff'
import { runBy } from './access'

async function ratingsOf(
  ctx: Context,
  actor: Actor,
  ids: string[]
): Promise<Map<string, number | null>> {
  const recent = ctx.db
    .select({ rating: tickets.rating })
    .from(tickets)
    .where(and(eq(tickets.assigneeId, sql`person_id`), isNotNull(tickets.rating), runBy(actor)))
    .orderBy(desc(tickets.completedAt))
    .limit(RECENT_RATINGS)
  const { rows } = await ctx.db.execute<{ id: string; rating: number | null }>(sql`
    select person_id as id, (select round(avg(rating), 1)::float8 from ${recent} recent) as rating
    from unnest(${sql.param(ids)}::uuid[]) person_id`)
  return new Map(rows.map(({ id, rating }) => [id, rating]))
}

/**
 * People of the right trade come first, the least busy of them on top. The owner comes last. A load
 * and a rating count only the actor's properties.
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
    .where(
      and(
        runBy(actor),
        isNull(tickets.closedAt),
        isNull(tickets.parentId),
        sql`${tickets.jobState} is distinct from 'turned_down'`
      )
    )
    .groupBy(tickets.assigneeId)
  const tradespeople = await tradespeopleOf(ctx, owner.id)
  const workers = [...(await staffOf(ctx, owner.id)), ...tradespeople]
  const ratings = await ratingsOf(
    ctx,
    actor,
    workers.map(({ id }) => id)
  )

  const candidate = (id: string, name: string, trades: TicketCategory[]): Candidate => ({
    id,
    name,
    trades,
    isOwner: id === owner.id,
    isTradesperson: tradespeople.some((each) => each.id === id),
    rating: ratings.get(id) ?? null,
    fits: trades.some((trade) => trade === category),
    openCount: loads.find((load) => load.id === id)?.open ?? 0
  })
  const bestFirst = workers
    .map(({ id, name, trades }) => candidate(id, name, trades))
    .sort(
      (left, right) => Number(right.fits) - Number(left.fits) || left.openCount - right.openCount
    )
  return [...bestFirst, candidate(owner.id, owner.name, [])]
}
