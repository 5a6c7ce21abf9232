import { TILE_LAYERS, TILE_PIXELS } from '@/contract/map'
import { isWellKnown, localities, type Locality } from '@/server/domains/places/gazetteer'

import { sourcePackage } from '../sources'
import { boxOfTile, overlap, pixelsPerKm, toPixels, type Tile } from './grid'

interface Voronoi {
  cellPolygon: (index: number) => [number, number][] | null
  neighbors: (index: number) => Iterable<number>
}
const { Delaunay } = sourcePackage('d3-delaunay') as {
  Delaunay: { from: (points: number[][]) => { voronoi: (box: number[]) => Voronoi } }
}

const TINTS = ['#f9f7f2', '#f3efe7', '#f1f1f1', '#faf3e6', '#f5efee']
const FIRST_TINTED_ZOOM = TILE_LAYERS.towns.minZoom
const MIN_TOWN_PIXELS = 5
const BLEND_KM = 0.9
/** Blurring needs the neighbouring tiles' towns too, or the shading would step at each edge. */
export const MARGIN = 160

/** A rough guess at how far a place is built up. It only gives the eye something to hold. */
export function builtUpRadiusKm(locality: Locality): number {
  if (locality.kind === 'area') return isWellKnown(locality) ? 2.7 : 1.9
  return Math.min(6, Math.sqrt(10 ** locality.weight) / 190 + 0.4)
}

// A place tints the ground that is nearer to it than to any other, unlike its neighbours.
const cells = Delaunay.from(
  localities.map((locality) => toPixels(locality, FIRST_TINTED_ZOOM)).map(({ x, y }) => [x, y])
).voronoi([0, 0, TILE_PIXELS << FIRST_TINTED_ZOOM, TILE_PIXELS << FIRST_TINTED_ZOOM])
const tints: (string | undefined)[] = []
for (const index of localities.keys()) {
  const taken = [...cells.neighbors(index)].map((other) => tints[other])
  tints[index] = TINTS.find((tint) => !taken.includes(tint)) ?? TINTS[0]
}

/** Prepares a zoom, then gives each of its tiles' built-up ground as SVG. */
export function townPainter(zoom: number): (tile: Tile) => string {
  const blur = Math.max(1, BLEND_KM * pixelsPerKm(20, zoom))
  const scale = 2 ** (zoom - FIRST_TINTED_ZOOM)
  const towns = localities
    .map((locality, index) => ({
      ...toPixels(locality, zoom),
      index,
      radius: builtUpRadiusKm(locality) * pixelsPerKm(locality.lat, zoom)
    }))
    .filter(({ radius }) => radius > MIN_TOWN_PIXELS)
  const size = TILE_PIXELS + 2 * MARGIN
  const area = `x="${-MARGIN}" y="${-MARGIN}" width="${size}" height="${size}"`

  return (tile) => {
    const box = boxOfTile(tile)
    const near = (reach: number): typeof towns =>
      towns.filter(({ x, y, radius }) =>
        overlap({ left: x, right: x, top: y, bottom: y }, box, radius + reach)
      )
    const circles = near(MARGIN).map(
      ({ x, y, radius }) => `<circle cx="${x - box.left}" cy="${y - box.top}" r="${radius}"/>`
    )
    if (circles.length === 0) return ''
    const patches = (zoom < FIRST_TINTED_ZOOM ? [] : near(TILE_PIXELS)).map(({ index }) => {
      const corners = cells
        .cellPolygon(index)
        ?.map(([x, y]) => [x * scale - box.left, y * scale - box.top])
      return `<polygon fill="${tints[index]}" points="${corners?.join(' ') ?? ''}"/>`
    })
    return `<filter id="merge" filterUnits="userSpaceOnUse" ${area} color-interpolation-filters="sRGB">
        <feGaussianBlur stdDeviation="${blur}"/>
        <feComponentTransfer result="shape"><feFuncA type="discrete" tableValues="0 1"/></feComponentTransfer>
        <feFlood flood-color="white"/>
        <feComposite in2="shape" operator="in"/>
      </filter>
      <mask id="built" maskUnits="userSpaceOnUse" ${area}><g filter="url(#merge)">${circles.join('')}</g></mask>
      <g mask="url(#built)" shape-rendering="crispEdges"><rect ${area} fill="${TINTS[0]}"/>${patches.join('')}</g>`
  }
}
