import { NavigationContext } from '@react-navigation/native'
import { useCallback, useContext, useEffect, useState, useSyncExternalStore } from 'react'

export const MODAL_MILLISECONDS = 200

let stageFreeAt = 0

function useScreenFocused(): boolean {
  const navigation = useContext(NavigationContext)
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [
        navigation?.addListener('focus', changed),
        navigation?.addListener('blur', changed)
      ]
      return () => stops.forEach((stop) => stop?.())
    },
    [navigation]
  )
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true)
}

/**
 * Whether a modal that is wanted may show now. iOS drops one that opens while another is closing,
 * and one left open would cover the next screen.
 */
export function useModalTurn(visible: boolean): boolean {
  const wanted = useScreenFocused() && visible
  const [itsTurn, setItsTurn] = useState(false)

  useEffect(() => {
    if (!wanted) return
    const timer = setTimeout(() => setItsTurn(true), Math.max(0, stageFreeAt - Date.now()))
    return () => {
      clearTimeout(timer)
      setItsTurn(false)
      stageFreeAt = Date.now() + 2 * MODAL_MILLISECONDS
    }
  }, [wanted])

  return wanted && itsTurn
}
