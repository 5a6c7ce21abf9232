import keyBy from 'lodash/keyBy'
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'
import ClusteredMap from 'react-native-map-clustering'
import { Polyline, UrlTile, type default as MapView } from 'react-native-maps'

import { MIN_ZOOM, viewOf } from '@/lib/map/camera'
import { CLUSTER_RADIUS, type SurfaceProps } from '@/lib/map/surface'

import { lookOf, ROUTE_LINE, routeThrough } from '../pinLooks'
import { HereMarker, PinMarker, PropertyMarker } from './markers'
import { toBounds, toLatLng, toPoint, toRegion } from './regions'

const FLIGHT_MS = 350

interface Cluster {
  id: number
  geometry: { coordinates: [lng: number, lat: number] }
}
interface ClusterIndex {
  getLeaves: (clusterId: number, limit: number) => { properties: { pinId: string } }[]
}

export function NativeMap(props: SurfaceProps): ReactElement {
  const { mode, size, camera, maxZoom, tiles, pins, selectedId, marker, here } = props
  const { onMoved, onPinsPress, onPoint } = props
  const map = useRef<MapView | null>(null)
  const clusters = useRef<ClusterIndex | null>(null)
  const view = viewOf(camera, size)
  const pinsById = keyBy(pins, 'id')
  const route = routeThrough(pins)

  const fly = useEffectEvent(() => map.current?.animateToRegion(toRegion(view), FLIGHT_MS))
  useEffect(() => {
    if (camera.turn > 0) fly()
  }, [camera.turn])

  function renderCluster({ id, geometry }: Cluster): ReactElement {
    const leaves = clusters.current?.getLeaves(id, Infinity) ?? []
    const ids = leaves.map(({ properties }) => properties.pinId)
    const [lng, lat] = geometry.coordinates
    const look = lookOf(
      ids.flatMap((each) => pinsById[each] ?? []),
      selectedId
    )
    return (
      <PinMarker
        key={`${ids[0]} ${look.text} ${look.isSelected}`}
        coordinate={toLatLng({ lat, lng })}
        look={look}
        onPress={() => onPinsPress(ids)}
      />
    )
  }

  return (
    <ClusteredMap
      style={StyleSheet.absoluteFill}
      mapRef={(ref) => (map.current = ref as unknown as MapView | null)}
      superClusterRef={clusters}
      initialRegion={toRegion(view)}
      // Android hides its own map this way, and iOS with `shouldReplaceMapContent`.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={maxZoom}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      radius={CLUSTER_RADIUS}
      spiralEnabled={false}
      animationEnabled={false}
      renderCluster={renderCluster}
      onMapReady={() => onMoved(view)}
      onRegionChangeComplete={(region) => onMoved(toBounds(region))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onPoint(toPoint(coordinate))
      }}>
      {tiles.map(({ url, pixels, minZoom, lastZoom }, layer) => (
        <UrlTile
          key={url}
          urlTemplate={url}
          tileSize={pixels}
          minimumZ={minZoom}
          maximumNativeZ={lastZoom}
          zIndex={layer - tiles.length}
          shouldReplaceMapContent={layer === 0}
        />
      ))}
      {route.length > 1 && (
        <Polyline
          coordinates={route.map(toLatLng)}
          strokeColor={ROUTE_LINE.color}
          strokeWidth={ROUTE_LINE.width}
          lineDashPattern={ROUTE_LINE.dashes}
        />
      )}
      {here && <HereMarker at={toLatLng(here)} />}
      {marker && (
        <PropertyMarker
          at={toLatLng(marker)}
          draggable={mode === 'place'}
          onDragEnd={({ nativeEvent }) => onPoint(toPoint(nativeEvent.coordinate))}
        />
      )}
      {pins.map((pin) => (
        <PinMarker
          key={`${pin.id} ${pin.stop} ${pin.label} ${pin.id === selectedId}`}
          pinId={pin.id}
          coordinate={toLatLng(pin)}
          look={lookOf([pin], selectedId)}
          onPress={() => onPinsPress([pin.id])}
        />
      ))}
    </ClusteredMap>
  )
}
