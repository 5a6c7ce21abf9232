import { useEffect } from 'react'

import { MAX_PAGE_SIZE } from '@/contract/paging'
import { useOwnPropertiesInfiniteQuery } from '@/lib/api/properties'

/** For choosing among them: it goes on reading until the last page. */
export function useEveryOwnListing() {
  const query = useOwnPropertiesInfiniteQuery({ limit: MAX_PAGE_SIZE })
  const { hasNextPage, isSuccess, isFetching, fetchNextPage } = query

  useEffect(() => {
    if (hasNextPage && isSuccess && !isFetching) void fetchNextPage()
  }, [hasNextPage, isSuccess, isFetching, fetchNextPage])

  return query
}
