import { and, eq, inArray, isNotNull, lte, ne, sql } from 'drizzle-orm'
import type { z } from 'zod'

import type { QuoteStatus } from '@/contract/tickets/quote-rules'
import type { quote, TicketPhoto } from '@/contract/tickets/records'
import { quoteEventKinds } from '@/contract/tickets/terms'
import { MAX_SECTION_COUNT, type Section, type waitingQuote } from '@/contract/today'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { ticketEvents, tickets, type TicketRow } from '../../db/schema/tickets'
import { runBy, sideOf, visibleAmong } from './access'
import { eventFields, presentPhotos, type StoredEvent } from './history-queries'
import { limitsOf, whyNotAnswer } from './quote-limits'
import { readSummaries } from './summaries'

/** A ticket's quotes and their answers, oldest first. It checks no access. */
export const quoteEventsOf = (ctx: Context, ticketId: string): Promise<StoredEvent[]> =>
  ctx.db
    .select(eventFields)
    .from(ticketEvents)
    .where(and(eq(ticketEvents.ticketId, ticketId), inArray(ticketEvents.kind, quoteEventKinds)))
    .orderBy(ticketEvents.sequence)

export const amountOf = ({ details }: StoredEvent): number => details.amount ?? 0

type Entry = Pick<StoredEvent, 'id' | 'kind' | 'assigneeId'>

/** An assignee is not shown what anyone before them asked. */
export const isOthersQuote = (actor: Actor, { kind, assigneeId }: Entry): boolean =>
  quoteEventKinds.some((each) => each === kind) && assigneeId !== actor.id

export function withoutOthersQuotes<Event extends Entry>(
  actor: Actor,
  { events, photos }: { events: Event[]; photos: TicketPhoto[] }
): { events: Event[]; photos: TicketPhoto[] } {
  const hidden = events.filter((event) => isOthersQuote(actor, event)).map(({ id }) => id)
  return {
    events: events.filter(({ id }) => !hidden.includes(id)),
    photos: photos.filter(({ eventId }) => !hidden.includes(eventId))
  }
}

type Quoted = Pick<
  TicketRow,
  'id' | 'ownerId' | 'propertyId' | 'assigneeId' | 'waitingQuoteId' | 'quoteCount'
>

/** For the team or the assignee. */
export async function quotesOf(
  ctx: Context,
  actor: Actor,
  ticket: Quoted
): Promise<z.output<typeof quote>[]> {
  if (!ticket.quoteCount) return []
  const isTeam = sideOf(actor, ticket) === 'team'
  const events = await quoteEventsOf(ctx, ticket.id)
  const limits = isTeam && ticket.waitingQuoteId ? await limitsOf(ctx, ticket.ownerId) : null
  const sent = events.filter(
    (event) => event.kind === 'quoted' && (isTeam || !isOthersQuote(actor, event))
  )

  return sent.map((event, index) => {
    const answer = events.find(({ details }) => details.quoteId === event.id)
    const status = ((): QuoteStatus => {
      if (answer) return answer.kind === 'quote_approved' ? 'approved' : 'declined'
      if (event.id === ticket.waitingQuoteId) return 'pending'
      return sent[index + 1]?.assigneeId === event.assigneeId ? 'replaced' : 'withdrawn'
    })()
    const amount = amountOf(event)
    return {
      ...event,
      amount,
      status,
      photos: presentPhotos(ctx, [event]),
      answer: answer ?? null,
      canAnswer: status === 'pending' && !!limits && !whyNotAnswer(actor.id, ticket, amount, limits)
    }
  })
}

/** The quotes that the actor can answer, oldest first. */
export async function quotesToAnswer(
  ctx: Context,
  actor: Actor<'owner' | 'staff'>,
  rows: number
): Promise<Section<z.output<typeof waitingQuote>>> {
  const amount = sql`(${ticketEvents.details} ->> 'amount')::bigint`.mapWith(Number)
  // `whyNotAnswer`, in SQL.
  const isForManager = and(
    ne(tickets.assigneeId, actor.id),
    lte(amount, sql`(select manager_limit from quote_limits where owner_id = ${actor.ownerId})`)
  )
  const waiting = await ctx.db
    .select({ id: ticketEvents.id, ticketId: tickets.id, amount, note: ticketEvents.note })
    .from(tickets)
    .innerJoin(ticketEvents, eq(ticketEvents.id, tickets.waitingQuoteId))
    .where(
      and(
        runBy(actor),
        isNotNull(tickets.waitingQuoteId),
        actor.role === 'owner' ? undefined : isForManager
      )
    )
    .orderBy(ticketEvents.sequence)
    .limit(MAX_SECTION_COUNT)
  if (!waiting.length) return { items: [], count: 0 }

  const shown = waiting.slice(0, rows)
  const ids = shown.map(({ ticketId }) => ticketId)
  const summaries = await readSummaries(
    ctx,
    actor,
    visibleAmong(actor, ids),
    [tickets.number],
    rows
  )
  return {
    items: shown.flatMap((each) =>
      summaries.filter(({ id }) => id === each.ticketId).map((ticket) => ({ ...each, ticket }))
    ),
    count: waiting.length
  }
}
