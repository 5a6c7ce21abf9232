import uniqBy from 'lodash/uniqBy'
import { useState } from 'react'

import type { TicketQuery } from '@/contract/tickets/inputs'
import type { TicketCounts, TicketSummary } from '@/contract/tickets/records'
import type { TicketStatus } from '@/contract/tickets/terms'
import { useDebounced } from '@/hooks/common/useDebounced'
import { useTicketsInfiniteQuery } from '@/lib/api/tickets'

export type InboxView = TicketStatus | 'open' | 'overdue' | 'all'
export type InboxFilters = Pick<TicketQuery, 'propertyId' | 'category' | 'assigneeId'>

const choiceOf = (view: InboxView): Pick<TicketQuery, 'status' | 'overdue'> =>
  view === 'overdue' ? { overdue: true } : { status: view === 'all' ? undefined : view }

export function useInbox() {
  const [view, setView] = useState<InboxView>('open')
  const [filters, setFilters] = useState<InboxFilters>({})
  const [typed, setTyped] = useState('')
  const isSearching = typed.trim() !== ''
  const words = useDebounced(typed.trim())
  const query = useTicketsInfiniteQuery({
    ...choiceOf(view),
    ...filters,
    q: (isSearching && words) || undefined
  })
  // The last answer's counts stay up while the next loads, so that the chips keep their widths.
  const counts: TicketCounts | undefined = query.data?.pages[0]?.counts
  const listed: TicketSummary[] = uniqBy(
    query.currentData?.pages.flatMap(({ items }) => items),
    'id'
  )

  /** A search looks through closed tickets too. */
  function search(next: string): void {
    const willSearch = next.trim() !== ''
    if (willSearch !== isSearching) setView(willSearch ? 'all' : 'open')
    setTyped(next)
  }

  function clear(): void {
    search('')
    setFilters({})
  }

  const isFiltered = Object.values(filters).some(Boolean)
  return {
    query,
    counts,
    listed,
    view,
    setView,
    filters,
    setFilters,
    isFiltered,
    typed,
    search,
    isSearching,
    clear
  }
}
export type Inbox = ReturnType<typeof useInbox>
