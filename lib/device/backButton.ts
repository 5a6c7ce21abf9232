import { useEffectEvent, useLayoutEffect } from 'react'
import { BackHandler } from 'react-native'

/**
 * Gives the device's Back to a step that no navigator holds. Returns what its own Back should call.
 * Android asks the newest listener first, so this one is added before any of the step's parts.
 */
export function useBackButton(onBack: () => void): () => void {
  const onPress = useEffectEvent(() => {
    onBack()
    return true
  })
  useLayoutEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => onPress())
    return () => listener.remove()
  }, [])
  return onBack
}
