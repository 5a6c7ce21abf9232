import once from 'lodash/once'
import { useEffect, useState } from 'react'

import { hasNativeMap } from '@/lib/map/nativeMap'
import { unpackTiles } from '@/lib/map/unpackTiles'

let unpacked: string | null = null

// A phone with no room for the tiles goes on reading them from the server.
const unpackOnce = once(async () => (unpacked = await unpackTiles().catch(() => null)))

/** Where the bundled tiles lie on this phone, or null until they do. */
export function useTileFolder(): string | null {
  const [folder, setFolder] = useState(unpacked)
  useEffect(() => {
    // In development a WebView's page comes over HTTP, and such a page may not open files.
    if (hasNativeMap() || !__DEV__) void unpackOnce().then(setFolder)
  }, [])
  return folder
}
