import { writeFileSync } from 'node:fs'

import { zipSync } from 'fflate'

import {
  boundsAround,
  TILE_ARCHIVE,
  TILE_LAYERS,
  type Bounds,
  type TileLayerName
} from '@/contract/map'
import { isWellKnown, localities } from '@/server/domains/places/gazetteer'

import { boxOfBounds, tilesUnder, type Tile } from './tiles/grid'
import { groundPainter } from './tiles/ground'
import { paintLabels, placeLabels } from './tiles/names'
import { builtUpRadiusKm } from './tiles/towns'
import { readWater } from './tiles/water'

// Enough to fill a screen that shows all of India.
const SURROUNDINGS: Bounds = { south: -25, west: 40, north: 58, east: 125 }
const SUBCONTINENT: Bounds = { south: 0, west: 62, north: 40, east: 102 }
const INDIA_AND_ISLANDS: Bounds = { south: 6, west: 67.5, north: 36, east: 97.5 }

const files: Record<string, Uint8Array> = {}

async function addTiles(
  layer: TileLayerName,
  prepare: (zoom: number) => Promise<[Tile[], (tile: Tile) => Promise<Buffer>]>
): Promise<void> {
  for (let zoom = TILE_LAYERS[layer].minZoom; zoom <= TILE_LAYERS[layer].maxZoom; zoom++) {
    const [tiles, paint] = await prepare(zoom)
    let bytes = 0
    for (const tile of tiles) {
      const image = await paint(tile)
      files[`${layer}/${zoom}/${tile.x}/${tile.y}.png`] = image
      bytes += image.length
    }
    console.log(`${layer} at zoom ${zoom}: ${tiles.length} tiles, ${Math.round(bytes / 1000)} kB`)
  }
}

async function main(): Promise<void> {
  const water = readWater({ south: -45, west: 20, north: 70, east: 140 })
  const cityBounds = localities
    .filter(isWellKnown)
    .map((locality) => boundsAround(locality, builtUpRadiusKm(locality) + 1.5))
  const addGround = (layer: TileLayerName, cover: (zoom: number) => Bounds[]): Promise<void> =>
    addTiles(layer, async (zoom) => {
      const boxes = cover(zoom).map((bounds) => boxOfBounds(bounds, zoom))
      return [tilesUnder(boxes, zoom), groundPainter(water, zoom)]
    })

  await addGround('country', (zoom) => [
    zoom === 4 ? SURROUNDINGS : zoom <= 6 ? SUBCONTINENT : INDIA_AND_ISLANDS
  ])
  await addGround('towns', () => cityBounds)
  await addTiles('names', async (zoom) => {
    const labels = await placeLabels(zoom)
    return [tilesUnder(labels, zoom), (tile) => paintLabels(labels, tile)]
  })

  // A fixed date keeps the file the same from run to run.
  const archive = zipSync(files, { level: 9, mtime: '2020-01-01T00:00' })
  writeFileSync(TILE_ARCHIVE, archive)
  console.log(`${Object.keys(files).length} tiles, ${archive.length} bytes in ${TILE_ARCHIVE}`)
}

void main()
