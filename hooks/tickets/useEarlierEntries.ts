import { skipToken } from '@reduxjs/toolkit/query'
import { useState } from 'react'

import { MAX_PAGE_SIZE } from '@/contract/paging'
import type { TimelineQuery } from '@/contract/tickets/endpoints'
import type { TicketPhoto, TimelineEntry } from '@/contract/tickets/records'
import { useTicketTimelineInfiniteQuery } from '@/lib/api/tickets'

interface Entries {
  /** Newest first. */
  items: TimelineEntry[]
  photos: TicketPhoto[]
  hasEarlier: boolean
}

export interface EarlierEntries extends Entries {
  isLoading: boolean
  hasFailed: boolean
  showEarlier: () => void
}

/**
 * `latest` is what came with the ticket. The pages that replace it start from the newest entry too,
 * so that a new one leaves no gap between the two.
 */
export function useEarlierEntries(
  id: string,
  of: TimelineQuery['of'],
  latest: Entries
): EarlierEntries {
  const [isWanted, setWanted] = useState(false)
  const query = useTicketTimelineInfiniteQuery(
    isWanted ? { id, of, limit: MAX_PAGE_SIZE } : skipToken
  )
  const pages = query.currentData?.pages
  const entries = pages && {
    items: pages.flatMap(({ items }) => items),
    photos: pages.flatMap(({ photos }) => photos),
    hasEarlier: query.hasNextPage
  }
  return {
    ...(entries ?? latest),
    isLoading: query.isFetching,
    hasFailed: query.isError,
    showEarlier() {
      if (!isWanted) setWanted(true)
      else void (pages ? query.fetchNextPage() : query.refetch())
    }
  }
}
