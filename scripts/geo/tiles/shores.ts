import { TILE_LAYERS } from '@/contract/map'

import { boxOfBounds, boxOfTile, overlap, pixelsPerKm, toPixels, type Box, type Tile } from './grid'
import type { Ring, Water } from './water'

const WATER_COLOR = '#b7d7ee'
const MIN_AREA_PIXELS = { island: 12, lake: 400 }
const COAST_ROUNDING_KM = 0.3
// Wider than the rounding, so that a corner outside the tile is cut as its neighbour cuts it.
const MARGIN_PIXELS = 40

type Pixel = { x: number; y: number }
interface Shape {
  box: Box
  pixels: Pixel[]
}

function project(rings: Ring[], zoom: number, minPixels: number): Shape[] {
  return rings
    .filter((ring) => ring.areaKm2 * pixelsPerKm(ring.bounds.south, zoom) ** 2 > minPixels)
    .map(({ points, bounds }) => ({
      box: boxOfBounds(bounds, zoom),
      pixels: points.map((point) => toPixels(point, zoom))
    }))
}

/** Drops what lies far outside the tile, which leaves the fill inside unchanged. */
function nearTile(pixels: Pixel[], tile: Box): Pixel[] {
  const sideOf = ({ x, y }: Pixel): number =>
    (x < tile.left - MARGIN_PIXELS ? 1 : x > tile.right + MARGIN_PIXELS ? 2 : 0) +
    (y < tile.top - MARGIN_PIXELS ? 4 : y > tile.bottom + MARGIN_PIXELS ? 8 : 0)
  const sides = pixels.map(sideOf)
  return pixels.filter(
    (_, at) => sides[at] === 0 || sides[at] !== sides[at - 1] || sides[at] !== sides[at + 1]
  )
}

/** Rounds off the corners, because the source reduces many a lake to a triangle. */
function curve(pixels: Pixel[], radius: number, tile: Box): string {
  const write = (x: number, y: number): string =>
    `${(x - tile.left).toFixed(1)},${(y - tile.top).toFixed(1)}`
  const corners = pixels.map(({ x, y }, at) => {
    const towards = (other = { x, y }): string => {
      const share = Math.min(0.5, radius / Math.hypot(other.x - x, other.y - y))
      return write(x + (other.x - x) * share, y + (other.y - y) * share)
    }
    return `${towards(pixels[at - 1])}Q${write(x, y)} ${towards(pixels[at + 1])}`
  })
  return `M${corners.join('L')}`
}

/** Starts a ring in the middle of a side, so that its first corner is rounded too. */
function fromMidSide(ring: Pixel[]): Pixel[] {
  const [first, second] = ring
  if (!first || !second) return ring
  const middle = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 }
  return [middle, ...ring.slice(1), middle]
}

/** Prepares a zoom, then gives each of its tiles' water as SVG. */
export function waterPainter(water: Water, zoom: number): (tile: Tile) => string {
  const sea = project(water.sea, zoom, MIN_AREA_PIXELS.island)
  const lakes = project(water.lakes, zoom, MIN_AREA_PIXELS.lake)
  const perKm = pixelsPerKm(20, zoom)
  const rivers = (zoom < TILE_LAYERS.towns.minZoom ? [] : water.rivers).map(
    ({ points, widthKm }) => ({
      pixels: points.map((point) => toPixels(point, zoom)),
      width: Math.max(2, widthKm * perKm)
    })
  )

  return (tile) => {
    const box = boxOfTile(tile)
    const inTile = (shapes: Shape[]): Pixel[][] =>
      shapes.filter((shape) => overlap(shape.box, box)).map(({ pixels }) => pixels)
    const coasts = inTile(sea).map((ring) =>
      curve(nearTile(ring, box), COAST_ROUNDING_KM * perKm, box)
    )
    const shores = inTile(lakes).map((ring) => curve(fromMidSide(ring), Infinity, box))
    return [
      ...[coasts.join(''), ...shores].map(
        (path) => `<path fill="${WATER_COLOR}" fill-rule="evenodd" d="${path}"/>`
      ),
      ...rivers.map(
        ({ pixels, width }) =>
          `<path fill="none" stroke="${WATER_COLOR}" stroke-width="${width}" stroke-linecap="round" d="${curve(pixels, Infinity, box)}"/>`
      )
    ].join('')
  }
}
