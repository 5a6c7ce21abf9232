import NetInfo from '@react-native-community/netinfo'
import throttle from 'lodash/throttle'

import { getHealth } from '@/contract/system'
import { SECOND } from '@/contract/time'
import { API_URL } from '@/lib/api/address'
import { onNetworkHint } from '@/lib/device/networkHint'
import { createSignal } from '@/lib/signal'

let online = true

export const onlineChanged = createSignal<boolean>()

/** Online means that our own server answers. */
export const isOnline = (): boolean => online

export function setOnline(next: boolean): void {
  if (next === online) return
  online = next
  onlineChanged.emit(next)
}

export const recheckConnection = throttle((): void => void NetInfo.refresh(), 3 * SECOND)

export function watchConnectivity(): void {
  NetInfo.configure({
    reachabilityUrl: API_URL + getHealth.path,
    // A server that answers with an error is reachable, and that error is shown as itself.
    reachabilityTest: async () => true,
    reachabilityShortTimeout: 3 * SECOND,
    useNativeReachability: false
  })
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) setOnline(false)
    else if (isInternetReachable !== null) setOnline(isInternetReachable)
  })
  onNetworkHint(() => void NetInfo.refresh())
}
