import { NavigationContext } from '@react-navigation/native'
import { useContext, useEffect, useEffectEvent } from 'react'

import { MINUTE } from '@/contract/time'
import { isOnline } from '@/lib/offline/connectivity'
import { onWaking } from '@/lib/waking'

// A list is read again page by page, so one that was scrolled far is not read on every return.
const LONG_LIST = { pages: 3, keeps: MINUTE }

interface Refreshable {
  currentData?: object
  fulfilledTimeStamp?: number
  isUninitialized: boolean
  refetch: () => unknown
}

/**
 * Reads a query again on coming back to its screen, from another one or from another app. A socket
 * tells only its owner when a listing changes.
 */
export function useRefreshOnFocus(query: Refreshable): void {
  const navigation = useContext(NavigationContext)
  const refresh = useEffectEvent((): void => {
    const { pages = [] } = (query.currentData ?? {}) as { pages?: unknown[] }
    const age = Date.now() - (query.fulfilledTimeStamp ?? 0)
    if (query.isUninitialized || (pages.length > LONG_LIST.pages && age < LONG_LIST.keeps)) return
    if (isOnline() && navigation?.isFocused() !== false) query.refetch()
  })

  useEffect(() => {
    const stopListening = navigation?.addListener('focus', () => refresh())
    const stopWaking = onWaking(refresh)
    return () => {
      stopListening?.()
      stopWaking()
    }
  }, [navigation])
}
