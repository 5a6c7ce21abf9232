import { NavigationContext } from '@react-navigation/native'
import { useContext, useState } from 'react'

/**
 * A key that starts a FlashList afresh when it empties out of sight. A browser measures hidden rows
 * as 0 high, and from such estimates the list would never draw the rows that come next.
 */
export function useListKey(hasRows: boolean): number {
  const navigation = useContext(NavigationContext)
  const [last, setLast] = useState({ hasRows, key: 0 })
  if (hasRows !== last.hasRows) {
    const emptiedUnseen = !hasRows && navigation?.isFocused() === false
    setLast({ hasRows, key: last.key + Number(emptiedUnseen) })
  }
  return last.key
}
