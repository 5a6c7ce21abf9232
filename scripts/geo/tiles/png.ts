import type { Sharp } from 'sharp'

const DENSITY_CHUNK = { name: 'pHYs', before: 4, length: 21 }

/** There are thousands of tiles, so even the chunk that gives a print size is worth cutting out. */
export async function toSmallPng(image: Sharp, colours: 4 | 16): Promise<Buffer> {
  const png = await image.png({ palette: true, colours, dither: 0, compressionLevel: 9 }).toBuffer()
  const start = png.indexOf(DENSITY_CHUNK.name) - DENSITY_CHUNK.before
  return Buffer.concat([png.subarray(0, start), png.subarray(start + DENSITY_CHUNK.length)])
}
