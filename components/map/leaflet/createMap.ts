import * as Leaflet from 'leaflet'
import isEqual from 'lodash/isEqual'

import { MIN_ZOOM } from '@/lib/map/camera'
import type { SurfaceProps } from '@/lib/map/surface'

import { hereIcon, markerIcon } from './icons'
import { createPinLayer } from './pinLayer'

export interface DrawnMap {
  update: (props: SurfaceProps) => void
  remove: () => void
}

const FLIGHT_SECONDS = 0.35
const WORLD = Leaflet.latLngBounds([-85, -180], [85, 180])

/** Leaflet keeps its own state, so each update changes only what differs from the last. */
export function createMap(container: HTMLElement, first: SurfaceProps): DrawnMap {
  let props = first
  const map = Leaflet.map(container, {
    center: props.camera.center,
    zoom: props.camera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: props.maxZoom,
    maxBounds: WORLD,
    zoomControl: false,
    attributionControl: false,
    keyboard: props.mode !== 'still',
    scrollWheelZoom: props.mode === 'browse',
    // A hidden screen measures nothing, so the size comes from the props.
    trackResize: false,
    // Leaflet's own zoom animation drops moves made during it, and throws if the map is removed.
    zoomAnimation: false
  })
  const tiles = Leaflet.layerGroup().addTo(map)
  const pins = createPinLayer(map, (ids) => props.onPinsPress(ids))
  const fixed = { keyboard: false, interactive: false }
  const here = Leaflet.marker([0, 0], { ...fixed, icon: hereIcon(), zIndexOffset: -1000 })
  const marker = Leaflet.marker([0, 0], {
    ...fixed,
    icon: markerIcon(),
    ...(props.mode === 'place' && { interactive: true, draggable: true, autoPan: true })
  })

  const reportPoint = ({ lat, lng }: Leaflet.LatLng): void => props.onPoint({ lat, lng })
  function reportView(): void {
    const view = map.getBounds()
    const [south, west] = [view.getSouth(), view.getWest()]
    props.onMoved({ south, west, north: view.getNorth(), east: view.getEast() })
  }

  function drawTiles(): void {
    tiles.clearLayers()
    map.setMaxZoom(props.maxZoom)
    props.tiles.forEach(({ url, minZoom, lastZoom }, zIndex) =>
      Leaflet.tileLayer(url, {
        minZoom,
        maxNativeZoom: lastZoom,
        zIndex,
        noWrap: true,
        bounds: WORLD
      }).addTo(tiles)
    )
  }

  function moveCamera(): void {
    const { center, zoom } = props.camera
    if (map.getBounds().contains(center)) map.flyTo(center, zoom, { duration: FLIGHT_SECONDS })
    else map.setView(center, zoom, { animate: false })
  }

  const put = (layer: Leaflet.Marker, point: SurfaceProps['marker']): unknown =>
    point ? layer.setLatLng(point).addTo(map) : layer.remove()

  function draw(last?: SurfaceProps): void {
    const changed = (key: keyof SurfaceProps): boolean => !last || !isEqual(last[key], props[key])
    if (changed('tiles')) drawTiles()
    if (changed('marker')) put(marker, props.marker)
    if (changed('here')) put(here, props.here)
    if (changed('pins') || changed('selectedId')) pins.show(props.pins, props.selectedId)
    if (last && changed('size')) map.invalidateSize()
    if (last && changed('camera')) moveCamera()
  }

  draw()
  reportView()
  map.on('moveend', reportView).on('click', ({ latlng }) => reportPoint(latlng))
  marker.on('dragend', () => reportPoint(marker.getLatLng()))

  return {
    update(next) {
      const last = props
      props = next
      draw(last)
    },
    remove: () => void map.off('moveend').remove()
  }
}
