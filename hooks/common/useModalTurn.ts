import { NavigationContext } from '@react-navigation/native'
import noop from 'lodash/noop'
import {
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore
} from 'react'

import { modalsGone, startClosing } from '@/lib/closingModals'

export const MODAL_MILLISECONDS = 200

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
export function useModalTurn(visible: boolean): { isShown: boolean; onGone: () => void } {
  const wanted = useScreenFocused() && visible
  const [itsTurn, setItsTurn] = useState(false)
  const isShown = wanted && itsTurn
  const endClosing = useRef(noop)
  const onGone = useCallback(() => endClosing.current(), [])

  useEffect(() => {
    if (!wanted) return
    let isStillWanted = true
    void modalsGone().then(() => isStillWanted && setItsTurn(true))
    return () => {
      isStillWanted = false
      setItsTurn(false)
    }
  }, [wanted])

  useLayoutEffect(() => {
    if (isShown) return () => void (endClosing.current = startClosing())
  }, [isShown])

  // A modal that is unmounted goes at once, and reports nothing.
  useEffect(() => () => void setTimeout(onGone, MODAL_MILLISECONDS), [onGone])

  return { isShown, onGone }
}
