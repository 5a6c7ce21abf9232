import { AppState } from 'react-native'

/** iOS tells a suspended app nothing about the network, so look again when it wakes. */
export function onNetworkHint(listener: () => void): void {
  AppState.addEventListener('change', (state) => state === 'active' && listener())
}
