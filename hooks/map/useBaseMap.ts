import { useMemo } from 'react'

import { useOnline } from '@/hooks/common/useOnline'
import { API_URL } from '@/lib/api/address'
import { useMapSettingsQuery } from '@/lib/api/places'
import { bundledMap, streetMap, type BaseMap } from '@/lib/map/tileSources'

import { useTileFolder } from './useTileFolder'

/** The operator's street tiles where there are any and they can be reached, or else our own. */
export function useBaseMap(): BaseMap {
  const streetTiles = useMapSettingsQuery().data?.streetTiles
  const online = useOnline()
  const root = useTileFolder() ?? `${API_URL}/map/tiles`
  return useMemo(
    () => (streetTiles && online ? streetMap(streetTiles) : bundledMap(root)),
    [streetTiles, online, root]
  )
}
