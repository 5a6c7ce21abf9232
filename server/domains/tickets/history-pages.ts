import type { z } from 'zod'

import type { Page } from '@/contract/paging'
import type { TimelineQuery } from '@/contract/tickets/endpoints'
import type { ticket, timelinePage } from '@/contract/tickets/records'
import { LATEST_EVENTS, MAX_WHOLE_TIMELINE } from '@/contract/tickets/rules'

import type { Context } from '../../context'
import { cursorNumber, readCursor, toPage } from '../../db/paging'
import { visibleTicket, type Viewer } from './access'
import {
  eventsOfEarlierAttempts,
  eventsOnReports,
  keyEventsOf,
  openingsOfReports,
  ownEvents,
  presentHistory,
  type StoredEvent,
  type StoredLinkedEvent
} from './history-queries'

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
  return presentHistory(ctx, shown, openings)
}

/** `own` is the ticket's `timelineColumn`. `linked` says which other histories the reader gets. */
export async function historyOf(
  ctx: Context,
  viewer: Viewer,
  id: string,
  own: StoredEvent[],
  linked: { reports: boolean; earlierAttempts: boolean }
): Promise<History> {
  const latest = { id, before: FROM_THE_END, limit: MAX_WHOLE_TIMELINE + 1 }
  const onReports = linked.reports ? await eventsOnReports(ctx, latest) : []
  const { from, earlierCursor } = startOf([...own, ...onReports])
  const key = earlierCursor ? await keyEventsOf(ctx, viewer, { id }) : []
  const history: History = presentFrom(ctx, from, own, key)
  if (earlierCursor) {
    history.earlierCursor = earlierCursor
    history.keyEvents = presentHistory(
      ctx,
      key.filter(({ sequence }) => sequence < from)
    ).events
  }

  const shown = own.filter(({ sequence }) => sequence >= from)
  const placed = (events: StoredLinkedEvent[]) =>
    events.map((event) => ({
      ...event,
      position: shown.filter(({ sequence }) => sequence < event.sequence).length
    }))
  if (linked.reports) {
    const openings = earlierCursor ? await openingsOfReports(ctx, latest) : []
    history.fromReports = presentFrom(ctx, from, placed(onReports), openings.reverse())
  }
  if (linked.earlierAttempts) {
    const tried = await eventsOfEarlierAttempts(ctx, latest)
    const { from, earlierCursor } = startOf(tried)
    history.earlierAttempts = { ...presentFrom(ctx, from, placed(tried)), earlierCursor }
  }
  return history
}

export async function pageOfTimeline(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { of, cursor, limit }: TimelineQuery
): Promise<z.output<typeof timelinePage>> {
  await visibleTicket(ctx, viewer, id)
  const stretch = { id, before: readCursor(cursorNumber, cursor) ?? FROM_THE_END, limit: limit + 1 }
  const readLinked = of === 'ticket' ? eventsOnReports : eventsOfEarlierAttempts
  const own = of === 'ticket' ? await ownEvents(ctx, viewer, stretch) : []
  const linked = viewer.role === 'tenant' ? [] : await readLinked(ctx, stretch)
  const { items, nextCursor } = firstPage([...own, ...linked], limit)
  const { events, photos } = presentHistory(ctx, items)
  return { items: events, photos, nextCursor }
}
