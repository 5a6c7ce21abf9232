import uniqBy from 'lodash/uniqBy'
import { useState } from 'react'

import type { TicketQuery } from '@/contract/tickets/inputs'
import type { TicketCounts, TicketSummary } from '@/contract/tickets/records'
import { useDebounced } from '@/hooks/common/useDebounced'
import { useParams } from '@/hooks/common/useParams'
import { useTicketsInfiniteQuery } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'
import { inboxPath, inboxViews, type InboxView } from '@/lib/tickets/inboxLink'

export type InboxFilters = Pick<TicketQuery, 'propertyId' | 'category' | 'assigneeId'>

const queryOf = (view: InboxView): Pick<TicketQuery, 'status' | 'overdue'> =>
  view === 'overdue' ? { overdue: true } : { status: view === 'all' ? undefined : view }

interface Choices {
  view: InboxView
  filters: InboxFilters
  typed: string
}

/**
 * What the inbox shows. The property is kept in its path, where New ticket reads it too. A link
 * that names a view replaces all earlier choices.
 */
function useChoices(): [Choices, (changes: Partial<Choices>) => void] {
  const { propertyId, view: named } = useParams<{ propertyId?: string; view?: string }>()
  const view = inboxViews.find((each) => each === named)
  const fromLink: Choices = { view: view ?? 'open', filters: {}, typed: '' }
  const [kept, keep] = useState(fromLink)
  const [followedView, setFollowedView] = useState(view)
  if (view !== followedView) {
    setFollowedView(view)
    if (view) keep(fromLink)
  }
  const choices = { ...kept, filters: { ...kept.filters, propertyId } }

  function choose(changes: Partial<Choices>): void {
    const next = { ...choices, ...changes }
    keep(next)
    // The view leaves the path, so that the same link works when it is opened again.
    if (view || next.filters.propertyId !== propertyId) openLink(inboxPath(next.filters.propertyId))
  }
  return [choices, choose]
}

export function useInbox() {
  const [{ view, filters, typed }, choose] = useChoices()
  const isSearching = typed.trim() !== ''
  const words = useDebounced(typed.trim())
  const query = useTicketsInfiniteQuery({
    ...queryOf(view),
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
    choose({ typed: next, view: willSearch === isSearching ? view : willSearch ? 'all' : 'open' })
  }

  const isFiltered = Object.values(filters).some(Boolean)
  return {
    query,
    counts,
    listed,
    view,
    setView: (next: InboxView) => choose({ view: next }),
    filters,
    setFilters: (next: InboxFilters) => choose({ filters: next }),
    isFiltered,
    typed,
    search,
    isSearching,
    clear: () => choose({ typed: '', filters: {}, view: isSearching ? 'open' : view })
  }
}
export type Inbox = ReturnType<typeof useInbox>
