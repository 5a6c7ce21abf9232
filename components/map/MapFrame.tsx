import isEqual from 'lodash/isEqual'
import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { shadows } from '@/constants/theme'
import type { Point } from '@/contract/geo'
import { LAND_COLOR, type Bounds } from '@/contract/map'
import { useBaseMap } from '@/hooks/map/useBaseMap'
import { useCamera } from '@/hooks/map/useCamera'
import { searchableBounds, type Insets, type Size } from '@/lib/map/camera'
import type { MapPin, SurfaceProps } from '@/lib/map/surface'
import { cn } from '@/utils/classes'

import { MapSurface } from './MapSurface'

export interface MapProps extends Pick<SurfaceProps, 'mode' | 'selectedId' | 'marker' | 'here'> {
  /** The map moves to show it whenever its values change. Null leaves the map where it is. */
  frame: Bounds | null
  pins?: readonly MapPin[]
  insets?: Insets
  onViewChange?: (bounds: Bounds) => void
  /** One id for a pin, and several for pins on one spot. */
  onSelect?: (ids: string[]) => void
  onPoint?: (point: Point) => void
}

const NO_PINS: readonly MapPin[] = []
const NO_INSETS: Insets = { top: 0, bottom: 0 }

function MeasuredMap({
  frame,
  size,
  pins = NO_PINS,
  insets = NO_INSETS,
  onViewChange,
  onSelect,
  onPoint,
  ...shown
}: MapProps & { size: Size }): ReactElement {
  const { tiles, maxZoom, credit } = useBaseMap()
  const { camera, noteView, zoomBy, spread } = useCamera({ frame, size, insets, maxZoom })
  const reported = useRef<Bounds | null>(null)

  function onMoved(view: Bounds): void {
    noteView(view)
    const bounds = searchableBounds(view)
    if (!isEqual(bounds, reported.current)) onViewChange?.(bounds)
    reported.current = bounds
  }

  function onPinsPress(ids: string[]): void {
    if (!spread(pins.filter(({ id }) => ids.includes(id)))) onSelect?.(ids)
  }

  return (
    <>
      <View className="flex-1" style={{ pointerEvents: shown.mode === 'still' ? 'none' : 'auto' }}>
        <MapSurface
          {...shown}
          {...{ size, camera, maxZoom, tiles, pins, onMoved, onPinsPress }}
          onPoint={(point) => onPoint?.(point)}
        />
      </View>
      {shown.mode !== 'still' && (
        <View
          className="absolute right-3 rounded-xl bg-white"
          style={{ top: insets.top + 12, boxShadow: shadows.raised }}>
          <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(1)} />
          <View className="mx-2 h-px bg-line" />
          <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(-1)} />
        </View>
      )}
      {credit ? (
        <Text
          maxFontSizeMultiplier={1.2}
          className="absolute right-2 max-w-[70%] rounded bg-white/80 px-1 text-[10px] leading-[14px]"
          style={{ bottom: insets.bottom + 4, pointerEvents: 'none' }}>
          {credit}
        </Text>
      ) : null}
    </>
  )
}

/** What all of the app's maps share: the tiles, the camera, the zoom buttons and the credit. */
export function MapFrame({
  className,
  children,
  ...map
}: MapProps & { className?: string; children?: ReactNode }): ReactElement {
  const [size, setSize] = useState<Size | null>(null)
  return (
    <View
      testID="map"
      className={cn('overflow-hidden', className)}
      style={{ backgroundColor: LAND_COLOR }}
      onLayout={({
        nativeEvent: {
          layout: { width, height }
        }
      }) => {
        // A screen that is hidden measures nothing.
        if (width > 0 && height > 0) setSize({ width, height })
      }}>
      {size && <MeasuredMap {...map} size={size} />}
      {children}
    </View>
  )
}
