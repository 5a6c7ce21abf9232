import type { Point } from '@/contract/geo'
import { projectToTiles, TILE_PIXELS, type Bounds } from '@/contract/map'

export interface Tile {
  zoom: number
  x: number
  y: number
}

/** A rectangle in pixels of the whole map at some zoom. */
export interface Box {
  left: number
  top: number
  right: number
  bottom: number
}

const EQUATOR_KM = 40_075

export function toPixels(point: Point, zoom: number): { x: number; y: number } {
  const { x, y } = projectToTiles(point, zoom)
  return { x: x * TILE_PIXELS, y: y * TILE_PIXELS }
}

export const pixelsPerKm = (lat: number, zoom: number): number =>
  (TILE_PIXELS * 2 ** zoom) / (EQUATOR_KM * Math.cos((lat * Math.PI) / 180))

export function boxOfBounds({ south, west, north, east }: Bounds, zoom: number): Box {
  const start = toPixels({ lat: north, lng: west }, zoom)
  const end = toPixels({ lat: south, lng: east }, zoom)
  return { left: start.x, top: start.y, right: end.x, bottom: end.y }
}

export const boxOfTile = ({ x, y }: Tile): Box => ({
  left: x * TILE_PIXELS,
  top: y * TILE_PIXELS,
  right: (x + 1) * TILE_PIXELS,
  bottom: (y + 1) * TILE_PIXELS
})

export const overlap = (a: Box, b: Box, gap = 0): boolean =>
  a.left < b.right + gap &&
  b.left < a.right + gap &&
  a.top < b.bottom + gap &&
  b.top < a.bottom + gap

/** The tiles that any of the boxes touches, each once. */
export function tilesUnder(boxes: Box[], zoom: number): Tile[] {
  const tiles = new Map<string, Tile>()
  for (const { left, top, right, bottom } of boxes) {
    for (let x = Math.floor(left / TILE_PIXELS); x * TILE_PIXELS < right; x++) {
      for (let y = Math.floor(top / TILE_PIXELS); y * TILE_PIXELS < bottom; y++) {
        tiles.set(`${x}/${y}`, { zoom, x, y })
      }
    }
  }
  return [...tiles.values()]
}
