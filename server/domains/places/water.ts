import { LRUCache } from 'lru-cache'
import sharp from 'sharp'

import type { Point } from '@/contract/geo'
import { projectToTiles, TILE_LAYERS, TILE_PIXELS } from '@/contract/map'

import { readTile } from './tiles'

const ZOOM = TILE_LAYERS.country.maxZoom
// A pixel is about 300 m and the shore is rough, so a home on the beach must not count.
const SHORE_PIXELS = 2
// Between the red of the map's water and that of its land.
const MAX_RED_OF_WATER = 200

const redsOfTiles = new LRUCache<string, Buffer, Record<'x' | 'y', number>>({
  max: 32,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context: { x, y } }) =>
    sharp(readTile('country', ZOOM, x, y))
      .flatten({ background: 'white' })
      .resize(TILE_PIXELS, TILE_PIXELS)
      .extractChannel('red')
      .raw()
      .toBuffer()
})

async function isWaterAt(column: number, row: number): Promise<boolean> {
  const tile = { x: Math.floor(column / TILE_PIXELS), y: Math.floor(row / TILE_PIXELS) }
  const reds = await redsOfTiles.forceFetch(`${tile.x}/${tile.y}`, { context: tile })
  const red = reds[(row % TILE_PIXELS) * TILE_PIXELS + (column % TILE_PIXELS)]
  return red !== undefined && red < MAX_RED_OF_WATER
}

/** Whether the bundled map shows open water at the point and all around it. */
export async function isInOpenWater(point: Point): Promise<boolean> {
  const { x, y } = projectToTiles(point, ZOOM)
  const [column, row] = [Math.floor(x * TILE_PIXELS), Math.floor(y * TILE_PIXELS)]
  const steps = [0, -SHORE_PIXELS, SHORE_PIXELS]
  for (const down of steps) {
    for (const across of steps) if (!(await isWaterAt(column + across, row + down))) return false
  }
  return true
}
