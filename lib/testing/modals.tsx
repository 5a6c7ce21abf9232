import { useEffect, useEffectEvent } from 'react'
import { Modal, Platform } from 'react-native'

/** The steps of a closing. A test that replaces one decides when it ends. */
export const closingSteps = {
  animation: async () => {},
  /** iOS alone has this one, after the animation. */
  dismissal: async () => {}
}

/** Stands in for react-native-modal. Its content goes at once, and the reports follow. */
export function InstantModal({ isVisible, onBackButtonPress, onModalHide, onDismiss, children }) {
  const close = useEffectEvent(async () => {
    await closingSteps.animation()
    onModalHide?.()
    if (Platform.OS !== 'ios') return
    await closingSteps.dismissal()
    onDismiss?.()
  })
  useEffect(() => {
    if (isVisible) return () => void close()
  }, [isVisible])

  return isVisible ? <Modal onRequestClose={onBackButtonPress}>{children}</Modal> : null
}
