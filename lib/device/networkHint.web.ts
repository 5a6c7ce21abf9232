/** In Chromium, NetInfo watches only the kind of connection, which can miss these two. */
export function onNetworkHint(listener: () => void): void {
  window.addEventListener('online', listener)
  window.addEventListener('offline', listener)
}
