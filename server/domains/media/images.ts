import sharp, { type Metadata } from 'sharp'

import { JPEG_END_MARKER, MAX_PHOTO_SIDE } from '@/contract/media'

import { invalid } from '../../errors'

const THUMBNAIL_SIDE = 480
const MAX_MEGAPIXELS = 50
/** Above any phone's panorama. Resizing holds hundreds of rows, however wide they are. */
const MAX_SIDE = 20_000
/** What the largest progressive JPEG in three colours takes. */
const MAX_DECODED_BYTES = MAX_MEGAPIXELS * 6e6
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

function whyTooLarge({
  width,
  height,
  channels,
  format,
  depth,
  isProgressive
}: Metadata): string | null {
  if (width * height > MAX_MEGAPIXELS * 1e6)
    return `That photo is over ${MAX_MEGAPIXELS} megapixels`
  if (Math.max(width, height) > MAX_SIDE) return 'That photo is over 20,000 pixels long'
  // A progressive image is decoded whole, and any other a few rows at a time.
  const bytesASample = format === 'jpeg' || depth === 'ushort' ? 2 : 1
  const isTooDeep = isProgressive && width * height * channels * bytesASample > MAX_DECODED_BYTES
  return isTooDeep ? 'That photo is too large to open. Send a smaller copy.' : null
}

/** Counts a photo's pixels from its header alone, and refuses one that is not to be decoded. */
export async function measureImage(upload: Buffer): Promise<number> {
  const header = await Promise.resolve()
    .then(() => sharp(upload, { limitInputPixels: false }).metadata())
    .catch(() => undefined)
  if (!header || !FORMATS.includes(header.format)) {
    throw invalid('file', 'Send a JPEG, PNG or WebP photo', 'unsupported_image')
  }
  const problem = whyTooLarge(header)
  if (problem) throw invalid('file', problem, 'unsupported_image')
  return header.width * header.height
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
