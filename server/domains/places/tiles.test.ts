import { statSync } from 'node:fs'

import sharp from 'sharp'
import { expect, it } from 'vitest'

import { projectToTiles, TILE_ARCHIVE, TILE_LAYERS, TILE_PIXELS } from '@/contract/map'

import { isWellKnown, labelOf, localities } from './gazetteer'
import { readTile } from './tiles'

const neighbourhoods = localities.filter((place) => isWellKnown(place) && place.kind === 'area')

function tileUnder(point, layer) {
  const zoom = TILE_LAYERS[layer].maxZoom
  const { x, y } = projectToTiles(point, zoom)
  const [left, top] = [x, y].map((tiles) => Math.floor((tiles % 1) * TILE_PIXELS))
  return { image: sharp(readTile(layer, zoom, Math.floor(x), Math.floor(y))), left, top }
}

async function isWater(point, layer) {
  const { image, left, top } = tileUnder(point, layer)
  const [red, , blue] = await image.extract({ left, top, width: 1, height: 1 }).raw().toBuffer()
  return blue - red > 30
}

it('keeps the archive under 5 MB', () => {
  expect(statSync(TILE_ARCHIVE).size).toBeLessThan(5_000_000)
})

it('draws the sea as water', async () => {
  expect(await isWater({ lat: 15, lng: 70 }, 'country')).toBe(true)
  expect(await isWater({ lat: 19.06, lng: 72.8 }, 'towns')).toBe(true)
})

it('puts every neighbourhood on land, and names it at the closest zoom', async () => {
  const wrong = []
  for (const place of neighbourhoods) {
    const belowThePin = { ...place, lat: place.lat - 0.00105 }
    const { width } = await tileUnder(belowThePin, 'names').image.metadata()
    if (width !== TILE_PIXELS || (await isWater(place, 'towns'))) wrong.push(labelOf(place))
  }
  expect(wrong).toEqual([])
})
