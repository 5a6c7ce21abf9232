import isMatch from 'lodash/isMatch'
import { useMemo } from 'react'

import type { ResponseOf } from '@/contract/endpoint'
import type { listResidents } from '@/contract/residents'
import { useOnline } from '@/hooks/common/useOnline'
import { useResidentsInfiniteQuery } from '@/lib/api/residents'
import { matchesSearch, VIEW_FILTERS, type ResidentView } from '@/lib/residents/filter'
import { keptResidentsAt, wholeList } from '@/lib/residents/kept'

export type ResidentCounts = NonNullable<ResponseOf<typeof listResidents>['counts']>

interface Filter {
  propertyId?: string
  search: string
  view: ResidentView
}

/**
 * The server searches and filters. Offline, the rows that the device holds are narrowed here, and
 * `isPartial` says that those are not all. `counts` are of the whole list.
 */
export function useResidentList({ propertyId, search, view }: Filter) {
  const online = useOnline()
  const isNarrowed = search !== '' || view !== 'all'
  const whole = useResidentsInfiniteQuery(wholeList(propertyId))
  const narrowed = useResidentsInfiniteQuery(
    { propertyId, q: search || undefined, ...VIEW_FILTERS[view] },
    { skip: !isNarrowed || !online }
  )
  const loaded = whole.currentData?.pages
  const counts = loaded?.[0]?.counts

  const held = useMemo(() => {
    const kept = !online && propertyId ? keptResidentsAt(propertyId) : undefined
    const pages = online ? [] : (loaded ?? (kept ? [kept] : []))
    const rows = pages.flatMap(({ items }) => items)
    if (rows.length === 0) return null
    const items = rows.filter(
      (row) => isMatch(row, VIEW_FILTERS[view]) && matchesSearch(row, search)
    )
    return { pages: [{ items, nextCursor: null }], isPartial: !!pages.at(-1)?.nextCursor }
  }, [online, loaded, propertyId, search, view])

  if (!held) return { query: isNarrowed && online ? narrowed : whole, counts, isPartial: false }
  const query = { ...whole, currentData: held, error: undefined, hasNextPage: false }
  return { query, counts, isPartial: held.isPartial }
}
