import { useState } from 'react'

import { recheckConnection } from '@/lib/offline/connectivity'

/** Spins only for a pull, not for the refreshes that happen by themselves. */
export function usePullToRefresh(refetch?: () => unknown): {
  refreshing: boolean
  onRefresh: () => Promise<void>
} {
  const [refreshing, setRefreshing] = useState(false)
  async function onRefresh(): Promise<void> {
    setRefreshing(true)
    recheckConnection()
    await Promise.allSettled([refetch?.()])
    setRefreshing(false)
  }
  return { refreshing, onRefresh }
}
