import type { LatLng, Region } from 'react-native-maps'

import type { Point } from '@/contract/geo'
import type { Bounds } from '@/contract/map'

export const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng })
export const toPoint = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: longitude
})

export const toRegion = ({ south, west, north, east }: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west
})

export function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  // Across the date line, Android's span is negative.
  const across = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - across / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + across / 2
  }
}
