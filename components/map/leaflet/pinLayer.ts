import * as Leaflet from 'leaflet'
import Supercluster from 'supercluster'

import { TILE_POINTS } from '@/contract/map'
import { CLUSTER_RADIUS, type MapPin } from '@/lib/map/surface'

import { lookOf, ROUTE_LINE, routeThrough } from '../pinLooks'
import { pinIcon } from './icons'

interface PinLayer {
  show: (pins: readonly MapPin[], selectedId?: string | null) => void
}

// Beyond the map's closest zoom, so that pins on one spot stay a cluster.
const MAX_CLUSTER_ZOOM = 20

/** Draws the pins in view, clustered. A pin that stays the same keeps its element, and its focus. */
export function createPinLayer(map: Leaflet.Map, onPress: (ids: string[]) => void): PinLayer {
  const index = new Supercluster<MapPin>({
    radius: CLUSTER_RADIUS,
    extent: TILE_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM
  }).load([])
  let selected: string | null | undefined
  let drawn = new Map<string, Leaflet.Marker>()
  const { color, width: weight, dashes: dashArray } = ROUTE_LINE
  const line = Leaflet.polyline([], { color, weight, dashArray, interactive: false })

  function markerOf(members: MapPin[], at: Leaflet.LatLng, isSelected: boolean): Leaflet.Marker {
    const icon = pinIcon(lookOf(members, selected))
    return Leaflet.marker(at, { icon, keyboard: false, zIndexOffset: isSelected ? 1000 : 0 })
      .on('click', () => onPress(members.map(({ id }) => id)))
      .addTo(map)
  }

  function draw(): void {
    const view = map.getBounds().pad(0.05)
    const features = index.getClusters(
      [view.getWest(), view.getSouth(), view.getEast(), view.getNorth()],
      Math.round(map.getZoom())
    )
    const next = new Map<string, Leaflet.Marker>()
    for (const { geometry, properties } of features) {
      const members =
        'cluster' in properties
          ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
          : [properties]
      const [lng = 0, lat = 0] = geometry.coordinates
      const isSelected = members.some(({ id }) => id === selected)
      const key = JSON.stringify([members, isSelected])
      next.set(key, drawn.get(key) ?? markerOf(members, Leaflet.latLng(lat, lng), isSelected))
    }
    for (const [key, marker] of drawn) if (!next.has(key)) marker.remove()
    drawn = next
  }

  map.on('moveend', draw)
  return {
    show(pins, selectedId) {
      selected = selectedId
      const route = routeThrough(pins)
      if (route.length) line.setLatLngs(route.map(({ lat, lng }) => [lat, lng])).addTo(map)
      else line.remove()
      index.load(
        pins.map((pin) => ({
          type: 'Feature',
          properties: pin,
          geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] }
        }))
      )
      draw()
    }
  }
}
