import { AppState } from 'react-native'

/** Tells when the app comes back to the front. Returns the function that stops listening. */
export function onWaking(listener: () => void): () => void {
  const states = AppState.addEventListener('change', (state) => state === 'active' && listener())
  return () => states.remove()
}
