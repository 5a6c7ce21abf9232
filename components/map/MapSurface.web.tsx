import { createElement, useEffect, useState, type ComponentType, type ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Text } from '@/components/common/Text'
import { useOnline } from '@/hooks/common/useOnline'
import type { SurfaceProps } from '@/lib/map/surface'

/** Leaflet is downloaded by the first map, and again if that failed. */
export function MapSurface(props: SurfaceProps): ReactElement | null {
  const [leaflet, setLeaflet] = useState<{ default: ComponentType<SurfaceProps> }>()
  const [failed, setFailed] = useState(false)
  const online = useOnline()

  const download = (): Promise<void> =>
    import('./leaflet/LeafletMap').then(setLeaflet, () => setFailed(true))
  useEffect(() => void download(), [online])

  if (leaflet) return createElement(leaflet.default, props)
  if (!failed) return null
  return (
    <View className="flex-1 items-center justify-center p-4">
      <Text variant="detail">The map could not be loaded.</Text>
      {props.mode !== 'still' && <Button small variant="link" label="Retry" onPress={download} />}
    </View>
  )
}
