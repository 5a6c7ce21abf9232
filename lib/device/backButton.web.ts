import { useEffect, useEffectEvent } from 'react'

const STEP = { isStep: true }

/** The step has its own entry in the browser's history, which it finds again after a reload. */
export function useBackButton(onBack: () => void): () => void {
  const onPop = useEffectEvent(onBack)
  useEffect(() => {
    if (!window.history.state?.isStep) window.history.pushState(STEP, '')
    const listener = (): void => onPop()
    window.addEventListener('popstate', listener)
    return () => window.removeEventListener('popstate', listener)
  }, [])
  return () => window.history.back()
}
