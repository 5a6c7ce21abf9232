import clamp from 'lodash/clamp'
import round from 'lodash/round'

import type { Point } from '@/contract/geo'
import { pointAtTiles, projectToTiles, TILE_LAYERS, TILE_POINTS, type Bounds } from '@/contract/map'

export interface Camera {
  center: Point
  zoom: number
}

export interface Size {
  width: number
  height: number
}

/** The points of a map's edges that something else covers. */
export interface Insets {
  top: number
  bottom: number
}

export const MIN_ZOOM = TILE_LAYERS.country.minZoom
// Room for half a price pin.
const FRAME_MARGIN = 36

/** A box on the map at a zoom, in points. */
export function measure(
  { south, west, north, east }: Bounds,
  zoom: number
): Size & { x: number; y: number } {
  const start = projectToTiles({ lat: north, lng: west }, zoom)
  const end = projectToTiles({ lat: south, lng: east }, zoom)
  return {
    x: start.x * TILE_POINTS,
    y: start.y * TILE_POINTS,
    width: (end.x - start.x) * TILE_POINTS,
    height: (end.y - start.y) * TILE_POINTS
  }
}

const pointAt = (x: number, y: number, zoom: number): Point =>
  pointAtTiles({ x: x / TILE_POINTS, y: y / TILE_POINTS }, zoom)

/** The closest whole zoom, where tiles are sharp, that shows all of the bounds between the insets. */
export function cameraShowing(bounds: Bounds, size: Size, insets: Insets, maxZoom: number): Camera {
  const whole = measure(bounds, 0)
  const room = (points: number): number => Math.max(1, points - 2 * FRAME_MARGIN)
  const scale = Math.min(
    room(size.width) / whole.width,
    room(size.height - insets.top - insets.bottom) / whole.height
  )
  const zoom = clamp(Math.floor(Math.log2(scale)), MIN_ZOOM, maxZoom)
  const { x, y, width, height } = measure(bounds, zoom)
  return {
    zoom,
    center: pointAt(x + width / 2, y + (height + insets.bottom - insets.top) / 2, zoom)
  }
}

export function viewOf({ center, zoom }: Camera, { width, height }: Size): Bounds {
  const middle = projectToTiles(center, zoom)
  const [x, y] = [middle.x * TILE_POINTS, middle.y * TILE_POINTS]
  const { lat: north, lng: west } = pointAt(x - width / 2, y - height / 2, zoom)
  const { lat: south, lng: east } = pointAt(x + width / 2, y + height / 2, zoom)
  return { south, west, north, east }
}

export function cameraOf(view: Bounds, size: Size): Camera {
  const { x, y, width, height } = measure(view, 0)
  return { center: pointAt(x + width / 2, y + height / 2, 0), zoom: Math.log2(size.width / width) }
}

/** A map can be panned past the date line, and a search cannot. */
export function searchableBounds({ south, west, north, east }: Bounds): Bounds {
  const within = (degrees: number, limit: number): number => round(clamp(degrees, -limit, limit), 5)
  return {
    south: within(south, 90),
    west: within(west, 180),
    north: within(north, 90),
    east: within(east, 180)
  }
}
