import NetInfo from '@react-native-community/netinfo'
import throttle from 'lodash/throttle'

import { getHealth } from '@/contract/system'
import { MINUTE, SECOND } from '@/contract/time'
import { API_URL } from '@/lib/api/address'
import { onNetworkHint } from '@/lib/device/networkHint'
import { createSignal } from '@/lib/signal'

const PROBE_TIMEOUT = 15 * SECOND
const PAUSE_OFFLINE = 3 * SECOND
const PAUSE_ONLINE = MINUTE

let online = true
let runningProbe: AbortController | undefined
let nextProbe: ReturnType<typeof setTimeout> | undefined

export const onlineChanged = createSignal<boolean>()

/** Online means that our own server answers. */
export const isOnline = (): boolean => online

export function setOnline(next: boolean): void {
  if (next === online) return
  online = next
  onlineChanged.emit(next)
}

/** One that is running is left to finish, or steady failures would keep a silent server online. */
async function probeServer(): Promise<void> {
  if (runningProbe) return
  clearTimeout(nextProbe)
  const probe = (runningProbe = new AbortController())
  const timer = setTimeout(() => probe.abort(), PROBE_TIMEOUT)
  const request = { method: 'HEAD', cache: 'no-cache', signal: probe.signal } as const
  // A server that answers with an error is reachable, and that error is shown as itself.
  const answered = await fetch(API_URL + getHealth.path, request).then(
    () => true,
    () => false
  )
  clearTimeout(timer)
  if (runningProbe !== probe) return
  runningProbe = undefined
  nextProbe = setTimeout(probeServer, answered ? PAUSE_ONLINE : PAUSE_OFFLINE)
  setOnline(answered)
}

/** A probe from another network, or from before the app slept, says nothing about now. */
function dropProbe(): void {
  runningProbe?.abort()
  runningProbe = undefined
  clearTimeout(nextProbe)
}

export const recheckConnection = throttle((): void => void NetInfo.refresh(), PAUSE_OFFLINE)

export function watchConnectivity(): void {
  // On Android, NetInfo passes on the system's verdict on the internet whatever its settings say,
  // and that tells nothing about our server.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  let network: string
  NetInfo.addEventListener(({ isConnected, type }) => {
    if (isConnected === false || type !== network) dropProbe()
    network = type
    if (isConnected === false) setOnline(false)
    else void probeServer()
  })
  onNetworkHint(() => {
    dropProbe()
    void NetInfo.refresh()
  })
}
