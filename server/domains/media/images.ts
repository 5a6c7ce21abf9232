import sharp from 'sharp'

import { JPEG_END_MARKER, MAX_PHOTO_SIDE } from '@/contract/media'

import { invalid } from '../../errors'

const THUMBNAIL_SIDE = 480
const MAX_MEGAPIXELS = 50
// sharp also reads SVG, TIFF and more, which no camera makes.
const FORMATS = ['jpeg', 'png', 'webp']

// No photo is read twice, and a cached decoder keeps its memory.
sharp.cache(false)

export interface PreparedImage {
  full: Buffer
  thumb: Buffer
  width: number
  height: number
}

const within = (side: number) =>
  ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const

const encode = (image: Buffer, failOn: 'error' | 'warning') =>
  sharp(image, { failOn })
    .autoOrient()
    .resize(within(MAX_PHOTO_SIDE))
    .flatten({ background: 'white' })
    // Optimising buffers the whole image, and each of the threads then keeps that much memory.
    .jpeg({ quality: 80, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true })

/** Counts a photo's pixels from its header alone, and refuses one that is not to be decoded. */
export async function measureImage(upload: Buffer): Promise<number> {
  const header = await Promise.resolve()
    .then(() => sharp(upload, { limitInputPixels: false }).metadata())
    .catch(() => undefined)
  if (!header || !FORMATS.includes(header.format)) {
    throw invalid('file', 'Send a JPEG, PNG or WebP photo', 'unsupported_image')
  }
  const pixels = header.width * header.height
  if (pixels > MAX_MEGAPIXELS * 1e6) {
    throw invalid('file', `That photo is over ${MAX_MEGAPIXELS} megapixels`, 'unsupported_image')
  }
  return pixels
}

/** Encoding afresh is what drops the EXIF block, and the location in it. */
export async function prepareImage(upload: Buffer): Promise<PreparedImage> {
  const { data: full, info } = await encode(upload, 'error')
    // A JPEG that lacks only its end marker is whole. One that lacks pixels then raises a warning.
    .catch(() => encode(Buffer.concat([upload, JPEG_END_MARKER]), 'warning'))
    .catch(() => {
      throw invalid('file', 'That photo is damaged or cut short', 'unsupported_image')
    })
  const thumb = await sharp(full).resize(within(THUMBNAIL_SIDE)).jpeg({ quality: 75 }).toBuffer()
  return { full, thumb, width: info.width, height: info.height }
}
