import { z } from 'zod'

import { endpoint } from './endpoint'
import type { Point } from './geo'

export interface Bounds {
  south: number
  west: number
  north: number
  east: number
}

export const INDIA: Bounds = { south: 7, west: 68, north: 35, east: 97 }

const KM_PER_DEGREE = 111.2

export function boundsAround({ lat, lng }: Point, radiusKm: number): Bounds {
  const up = radiusKm / KM_PER_DEGREE
  const across = up / Math.cos((lat * Math.PI) / 180)
  return { south: lat - up, west: lng - across, north: lat + up, east: lng + across }
}

/** The smallest box that holds every point, or null for none. */
export function boundsOf(points: readonly Point[]): Bounds | null {
  if (points.length === 0) return null
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)]
  return {
    south: Math.min(...lats),
    west: Math.min(...lngs),
    north: Math.max(...lats),
    east: Math.max(...lngs)
  }
}

/** What both boxes hold. When they do not meet, nothing lies inside it. */
export const overlapOf = (one: Bounds, other: Bounds): Bounds => ({
  south: Math.max(one.south, other.south),
  west: Math.max(one.west, other.west),
  north: Math.min(one.north, other.north),
  east: Math.min(one.east, other.east)
})

/** A tile's side in points. The bundled ones hold twice as many pixels, for sharp screens. */
export const TILE_POINTS = 256
export const TILE_PIXELS = 512

/** Where a point lies on the whole Web Mercator map at a zoom, counted in tiles. */
export function projectToTiles({ lat, lng }: Point, zoom: number): { x: number; y: number } {
  const mercator = Math.asinh(Math.tan((lat * Math.PI) / 180))
  return { x: (lng / 360 + 0.5) * 2 ** zoom, y: (0.5 - mercator / (2 * Math.PI)) * 2 ** zoom }
}

export function pointAtTiles({ x, y }: { x: number; y: number }, zoom: number): Point {
  const mercator = (0.5 - y / 2 ** zoom) * 2 * Math.PI
  return { lat: (Math.atan(Math.sinh(mercator)) * 180) / Math.PI, lng: (x / 2 ** zoom - 0.5) * 360 }
}

export const tileLayerNames = ['country', 'towns', 'names'] as const
export type TileLayerName = (typeof tileLayerNames)[number]

/**
 * The bundled map, bottom layer first. Past its last zoom a layer is enlarged, and where it has no
 * tile the one below shows through. Names are kept apart so that they stay their own size.
 */
export const TILE_LAYERS = {
  country: { minZoom: 4, maxZoom: 8 },
  towns: { minZoom: 10, maxZoom: 12 },
  names: { minZoom: 4, maxZoom: 15 }
} as const satisfies Record<TileLayerName, object>

export const TILE_ARCHIVE = 'assets/map/tiles.zip'
export const LAND_COLOR = '#ebf1e4'

const tileNumber = z.coerce.number<number>().int().nonnegative()

export const getMapTile = endpoint({
  method: 'GET',
  path: '/map/tiles/:layer/:z/:x/:y.png',
  summary: 'Read a tile of the bundled map. Where a layer has nothing, the tile is clear',
  access: 'public',
  produces: 'image/png',
  params: z.object({ layer: z.enum(tileLayerNames), z: tileNumber, x: tileNumber, y: tileNumber }),
  response: z.string()
})

export const getMapSettings = endpoint({
  method: 'GET',
  path: '/map',
  summary: "Give the operator's own street tiles, if there are any",
  access: 'signed-in',
  response: z.object({
    streetTiles: z.object({ url: z.string(), credit: z.string().nullable() }).nullable()
  })
})
