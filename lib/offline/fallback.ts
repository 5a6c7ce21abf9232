import maxBy from 'lodash/maxBy'

import { getBooking, listBookings, type Booking } from '@/contract/bookings'
import { getConversation, listConversations } from '@/contract/chat'
import type { Endpoint, ResponseOf } from '@/contract/endpoint'
import type { Page } from '@/contract/paging'
import type { Topic } from '@/contract/realtime'
import { getResident, listResidents } from '@/contract/residents'
import { dayOf } from '@/contract/time'

import { hasChangedSince, isFromEarlierRun } from './changes'
import { copiedArgs, copyAsOf, readCopy } from './copies'

// Which copy is shown in place of the server's answer.

/** Compiles only while each row of the list is the whole record. */
const listedIn = <One extends Endpoint, List extends Endpoint>(
  record: One,
  list: List & (ResponseOf<List> extends Page<ResponseOf<One>> ? unknown : never)
): [Endpoint, Endpoint] => [record, list]

const LIST_OF = new Map([
  listedIn(getBooking, listBookings),
  listedIn(getResident, listResidents),
  listedIn(getConversation, listConversations)
])

/** For a page, or for the pages of a list in the cache. */
export function isEmptyList(answer: unknown): boolean {
  const { items, pages } = (answer ?? {}) as { items?: unknown[]; pages?: unknown[] }
  return pages ? pages.every(isEmptyList) : items?.length === 0
}

/** A record that was never opened, or not lately, is read from its row in a list. */
function newestCopy(endpoint: Endpoint, args: unknown): unknown {
  const own = { answer: readCopy(endpoint, args), asOf: copyAsOf(endpoint, args) }
  const list = LIST_OF.get(endpoint)
  if (!list) return own.answer
  const rows = copiedArgs(list).flatMap((listArgs) =>
    ((readCopy(list, listArgs) as Page<{ id: string }> | undefined)?.items ?? [])
      .filter(({ id }) => id === (args as { id: string }).id)
      .map((answer) => ({ answer, asOf: copyAsOf(list, listArgs) }))
  )
  return maxBy([own, ...rows], 'asOf')?.answer
}

/** A stay becomes active by the calendar, of which an offline device hears nothing. */
function hasStayBegun(endpoint: Endpoint, args: unknown): boolean {
  if (endpoint !== listBookings || (args as { period?: string }).period !== 'active') return false
  const upcoming = readCopy(listBookings, { period: 'upcoming' }) as Page<Booking> | undefined
  const today = dayOf(Date.now())
  return !!upcoming?.items.some(
    ({ status, startDate }) => status === 'confirmed' && startDate <= today
  )
}

/** Stale rows are better than none, but an empty list that has since changed would mislead. */
export function copyWhenOffline(endpoint: Endpoint, args: unknown, follows: Topic[]): unknown {
  const copy = newestCopy(endpoint, args)
  if (!isEmptyList(copy)) return copy
  const isStale = hasChangedSince(copyAsOf(endpoint, args), follows) || hasStayBegun(endpoint, args)
  return isStale ? undefined : copy
}

/** Rows to show until a list's answer comes, unless this run has just seen them change. */
export function copyWhileLoading(endpoint: Endpoint, args: unknown, follows: Topic[]): unknown {
  const asOf = copyAsOf(endpoint, args)
  const copy =
    (isFromEarlierRun(asOf) || !hasChangedSince(asOf, follows)) && readCopy(endpoint, args)
  return isEmptyList(copy) ? undefined : copy
}
