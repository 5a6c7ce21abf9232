import { NavigationContext } from '@react-navigation/native'
import { useContext, useEffect, useEffectEvent } from 'react'
import { AppState } from 'react-native'

import { isOnline } from '@/lib/offline/connectivity'

interface Refreshable {
  isUninitialized: boolean
  refetch: () => unknown
}

/**
 * Reads a query again on coming back to its screen, from another one or from another app. A socket
 * tells only its owner when a listing changes.
 */
export function useRefreshOnFocus({ isUninitialized, refetch }: Refreshable): void {
  const navigation = useContext(NavigationContext)
  const refresh = useEffectEvent((): void => {
    if (!isUninitialized && isOnline() && navigation?.isFocused() !== false) refetch()
  })

  useEffect(() => {
    const stopListening = navigation?.addListener('focus', () => refresh())
    const waking = AppState.addEventListener('change', (state) => state === 'active' && refresh())
    return () => {
      stopListening?.()
      waking.remove()
    }
  }, [navigation])
}
