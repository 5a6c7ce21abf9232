import sharp from 'sharp'

import { LAND_COLOR, TILE_LAYERS, TILE_PIXELS } from '@/contract/map'

import type { Tile } from './grid'
import { toSmallPng } from './png'
import { waterPainter } from './shores'
import { MARGIN, townPainter } from './towns'
import type { Water } from './water'

const SIZE = TILE_PIXELS + 2 * MARGIN

/** Prepares a zoom, then draws its tiles of land, towns and water. */
export function groundPainter(water: Water, zoom: number): (tile: Tile) => Promise<Buffer> {
  const [paintTowns, paintWater] = [townPainter(zoom), waterPainter(water, zoom)]
  return (tile) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-MARGIN} ${-MARGIN} ${SIZE} ${SIZE}">
      <rect width="${TILE_PIXELS}" height="${TILE_PIXELS}" fill="${LAND_COLOR}"/>
      ${paintTowns(tile)}${paintWater(tile)}
    </svg>`
    const image = sharp(Buffer.from(svg), { unlimited: true })
      .extract({ left: MARGIN, top: MARGIN, width: TILE_PIXELS, height: TILE_PIXELS })
      .removeAlpha()
    return toSmallPng(image, zoom >= TILE_LAYERS.towns.minZoom ? 16 : 4)
  }
}
