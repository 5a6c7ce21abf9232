import sharp from 'sharp'

import { TILE_PIXELS } from '@/contract/map'
import { isWellKnown, localities, type Locality } from '@/server/domains/places/gazetteer'

import { packageFile } from '../sources'
import { boxOfTile, overlap, toPixels, type Box, type Tile } from './grid'
import { toSmallPng } from './png'

export interface Label extends Box {
  /** How much ink each pixel has, row by row. */
  ink: Buffer
}

const INK_RGB = [0x5c, 0x64, 0x74] as const
const ALPHA_STEP = 85
const FONTS = {
  Medium: packageFile('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  SemiBold: packageFile('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf')
}

/** The least weight that earns a town its name at each zoom. The size budget sets the later ones. */
const MIN_TOWN_WEIGHT: Record<number, number> = {
  4: 6.6,
  5: 5.7,
  6: 5.3,
  7: 5,
  8: 5,
  9: 5,
  10: 5,
  11: 5,
  12: 5.3
}
const FIRST_AREA_ZOOM = 10
// A geocoded pin stands on the place's centre, so close up the name moves out from under it.
const BELOW_PIN = { fromZoom: 13, pixels: 52 }

function isNamedAt(locality: Locality, zoom: number): boolean {
  if (locality.kind === 'city') {
    const minWeight = MIN_TOWN_WEIGHT[zoom]
    return minWeight ? locality.weight >= minWeight : isWellKnown(locality)
  }
  return isWellKnown(locality) ? zoom >= FIRST_AREA_ZOOM : zoom >= 12 && zoom <= 13
}

function styleOf(locality: Locality, zoom: number): { font: keyof typeof FONTS; pixels: number } {
  if (locality.kind === 'area') return { font: 'Medium', pixels: zoom < 13 ? 22 : 25 }
  if (!isWellKnown(locality)) return { font: 'Medium', pixels: 22 }
  return { font: 'SemiBold', pixels: zoom < 9 ? 24 : 30 }
}

async function letter(locality: Locality, zoom: number): Promise<Label> {
  const { font, pixels } = styleOf(locality, zoom)
  const text = locality.name.replace(/&/g, '&amp;')
  const { data, info } = await sharp({
    text: { text, font: `Inter ${font} ${pixels}`, fontfile: FONTS[font], dpi: 72 }
  })
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true })
  const { x, y } = toPixels(locality, zoom)
  const drop = zoom >= BELOW_PIN.fromZoom ? BELOW_PIN.pixels : 0
  const [left, top] = [Math.round(x - info.width / 2), Math.round(y + drop - info.height / 2)]
  return { left, top, right: left + info.width, bottom: top + info.height, ink: data }
}

/** Lays out a whole zoom at once, best known first, so that a name may run on across tiles. */
export async function placeLabels(zoom: number): Promise<Label[]> {
  const gap = zoom < 6 ? 12 : 22
  const placed: Label[] = []
  for (const locality of localities.filter((each) => isNamedAt(each, zoom))) {
    const label = await letter(locality, zoom)
    if (!placed.some((other) => overlap(label, other, gap))) placed.push(label)
  }
  return placed
}

export function paintLabels(labels: Label[], tile: Tile): Promise<Buffer> {
  const box = boxOfTile(tile)
  const pixels = Buffer.alloc(TILE_PIXELS ** 2 * 4, Buffer.from([...INK_RGB, 0]))
  for (const label of labels.filter((each) => overlap(each, box))) {
    const width = label.right - label.left
    for (let y = Math.max(label.top, box.top); y < Math.min(label.bottom, box.bottom); y++) {
      for (let x = Math.max(label.left, box.left); x < Math.min(label.right, box.right); x++) {
        const ink = label.ink[(y - label.top) * width + x - label.left] ?? 0
        const at = (y - box.top) * TILE_PIXELS + x - box.left
        pixels[at * 4 + 3] = Math.round(ink / ALPHA_STEP) * ALPHA_STEP
      }
    }
  }
  return toSmallPng(
    sharp(pixels, { raw: { width: TILE_PIXELS, height: TILE_PIXELS, channels: 4 } }),
    4
  )
}
