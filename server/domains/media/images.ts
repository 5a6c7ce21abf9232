import sharp from 'sharp'

import { JPEG_END_MARKER, MAX_PHOTO_SIDE } from '@/contract/media'

import { invalid } from '../../errors'

const THUMBNAIL_SIDE = 480
const MAX_MEGAPIXELS = 50
// sharp also reads SVG, TIFF and more, which no camera makes.
const FORMATS = ['jpeg', 'png', 'webp']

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
    .jpeg({ quality: 80 })
    .toBuffer({ resolveWithObject: true })

/** Encoding afresh is what drops the EXIF block, and the location in it. */
export async function prepareImage(upload: Buffer): Promise<PreparedImage> {
  const header = await Promise.resolve()
    .then(() => sharp(upload, { limitInputPixels: false }).metadata())
    .catch(() => undefined)
  if (!header || !FORMATS.includes(header.format)) {
    throw invalid('file', 'Send a JPEG, PNG or WebP photo', 'unsupported_image')
  }
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw invalid('file', `That photo is over ${MAX_MEGAPIXELS} megapixels`, 'unsupported_image')
  }

  const { data: full, info } = await encode(upload, 'error')
    // A JPEG that lacks only its end marker is whole. One that lacks pixels then raises a warning.
    .catch(() => encode(Buffer.concat([upload, JPEG_END_MARKER]), 'warning'))
    .catch(() => {
      throw invalid('file', 'That photo is damaged or cut short', 'unsupported_image')
    })
  const thumb = await sharp(full).resize(within(THUMBNAIL_SIDE)).jpeg({ quality: 75 }).toBuffer()
  return { full, thumb, width: info.width, height: info.height }
}
