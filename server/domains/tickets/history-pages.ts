import type { z } from 'zod'

import type { Page } from '@/contract/paging'
import type { TimelineQuery } from '@/contract/tickets/endpoints'
import type { ticket, timelinePage } from '@/contract/tickets/records'
import { LATEST_EVENTS, MAX_WHOLE_TIMELINE } from '@/contract/tickets/rules'
import type { TicketSide } from '@/contract/tickets/terms'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { cursorNumber, readCursor, toPage } from '../../db/paging'
import type { TicketRow } from '../../db/schema/tickets'
import { sideOf, visibleTicket } from './access'
import {
  eventsOfEarlierAttempts,
  eventsOnReports,
  keyEventsOf,
  openingsOfReports,
  ownEvents,
  presentPhotos,
  type StoredEvent,
  type StoredLinkedEvent
} from './history-queries'
import { entriesForLinkHolder } from './link-view'
import { isOthersQuote } from './quote-queries'

type Detail = z.output<typeof ticket>
type History = Pick<
  Detail,
  'events' | 'photos' | 'earlierCursor' | 'keyEvents' | 'fromReports' | 'earlierAttempts'
>

const FROM_THE_END = Number.MAX_SAFE_INTEGER

const newestFirst = (one: StoredEvent, other: StoredEvent): number => other.sequence - one.sequence

const firstPage = <Event extends StoredEvent>(events: Event[], limit: number): Page<Event> =>
  toPage(events.toSorted(newestFirst), limit, ({ sequence }) => sequence)

/** The sequence from which a ticket shows these events, and the cursor to any before it. */
function startOf(events: StoredEvent[]): { from: number; earlierCursor?: string } {
  if (events.length <= MAX_WHOLE_TIMELINE) return { from: 0 }
  const { items, nextCursor } = firstPage(events, LATEST_EVENTS)
  return { from: items.at(-1)?.sequence ?? 0, earlierCursor: nextCursor ?? undefined }
}

/** The fault's photos come along even when the events that brought them are too early to. */
function presentFrom<Event extends StoredEvent>(
  ctx: Context,
  from: number,
  events: Event[],
  earlier: StoredEvent[] = []
) {
  const shown = events.filter(({ sequence }) => sequence >= from).reverse()
  const openings = earlier.filter(({ sequence, fromStatus }) => sequence < from && !fromStatus)
  return { events: shown, photos: presentPhotos(ctx, [...openings, ...shown]) }
}

export async function historyOf(
  ctx: Context,
  side: TicketSide,
  ticket: Pick<TicketRow, 'id' | 'reportCount' | 'hasLostReports' | 'followUpOfId'>,
  /** The ticket's `latestEvents`. */
  own: StoredEvent[]
): Promise<History> {
  const latest = { id: ticket.id, before: FROM_THE_END, limit: MAX_WHOLE_TIMELINE + 1 }
  const showsReports = side !== 'tenant' && (ticket.reportCount > 0 || ticket.hasLostReports)
  const onReports = showsReports ? await eventsOnReports(ctx, latest) : []
  const { from, earlierCursor } = startOf([...own, ...onReports])
  const key = earlierCursor ? await keyEventsOf(ctx, side, latest) : []
  const history: History = presentFrom(ctx, from, own, key)
  if (earlierCursor) {
    history.earlierCursor = earlierCursor
    history.keyEvents = key.filter(({ sequence }) => sequence < from)
  }

  const shown = own.filter(({ sequence }) => sequence >= from)
  const placed = (events: StoredLinkedEvent[]) =>
    events.map((event) => ({
      ...event,
      position: shown.filter(({ sequence }) => sequence < event.sequence).length
    }))
  if (showsReports) {
    const openings = earlierCursor ? await openingsOfReports(ctx, latest) : []
    history.fromReports = presentFrom(ctx, from, placed(onReports), openings.reverse())
  }
  if (side !== 'tenant' && ticket.followUpOfId) {
    const tried = await eventsOfEarlierAttempts(ctx, latest)
    const { from, earlierCursor } = startOf(tried)
    history.earlierAttempts = { ...presentFrom(ctx, from, placed(tried)), earlierCursor }
  }
  return history
}

export async function pageOfTimeline(
  ctx: Context,
  actor: Actor,
  id: string,
  { of, cursor, limit }: TimelineQuery
): Promise<z.output<typeof timelinePage>> {
  const ticket = await visibleTicket(ctx, actor, id)
  const side = actor.link ? 'tenant' : sideOf(actor, ticket)
  const stretch = { id, before: readCursor(cursorNumber, cursor) ?? FROM_THE_END, limit: limit + 1 }
  const readLinked = of === 'ticket' ? eventsOnReports : eventsOfEarlierAttempts
  const own = of === 'ticket' ? await ownEvents(ctx, side, stretch) : []
  const linked = side === 'tenant' ? [] : await readLinked(ctx, stretch)
  const { items: all, nextCursor } = firstPage([...own, ...linked], limit)
  const items = side === 'assignee' ? all.filter((event) => !isOthersQuote(actor, event)) : all
  const shown = actor.link ? entriesForLinkHolder(actor, ticket, items) : items
  return { items: shown, photos: presentPhotos(ctx, shown), nextCursor }
}
