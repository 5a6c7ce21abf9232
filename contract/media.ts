import { z } from 'zod'

import { endpoint, type Received } from './endpoint'
import { idParams } from './fields'

export const MAX_PHOTO_BYTES = 2 * 1024 * 1024
export const MAX_PHOTO_SIDE = 1600
/** For one person, and above the most photos that any form takes. */
export const MAX_UPLOADS_AT_ONCE = 32
export const JPEG_END_MARKER = Uint8Array.of(0xff, 0xd9)

export const photo = z.object({
  /** Cache by this: the urls of a private photo change on every read. */
  id: z.string(),
  url: z.string(),
  thumbUrl: z.string(),
  width: z.number(),
  height: z.number(),
  order: z.number()
})
export type Photo = Received<typeof photo>

const PHOTO_PATH = /\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:[/?]|$)/

/** A url from `POST /media`, read as the id of the photo that it names. */
export const photoReference = z
  .string()
  .max(500)
  .transform((url) => PHOTO_PATH.exec(url)?.[1])
  .pipe(z.string('Upload the photo first, and give the url that comes back'))

export const photoList = (max: number) =>
  z
    .array(photoReference)
    .max(max, `Add at most ${max} photos`)
    .refine((ids) => new Set(ids).size === ids.length, 'The same photo is there twice')

export const uploadPhoto = endpoint({
  method: 'POST',
  path: '/media',
  summary: 'Upload a JPEG, PNG or WebP photo of up to 2 MB, as the multipart field `file`',
  access: 'signed-in',
  links: ['job'],
  creates: true,
  uploads: true,
  response: photo
})

const photoFile = (path: string, summary: string) =>
  endpoint({
    method: 'GET',
    path,
    summary,
    access: 'public',
    produces: 'image/jpeg',
    params: idParams,
    query: z.object({ expires: z.string().optional(), signature: z.string().optional() }),
    response: z.string()
  })

export const openPhoto = photoFile('/media/:id', 'Open a listing’s photo, or any by its signed url')
export const openThumbnail = photoFile('/media/:id/thumb', 'Open a photo’s thumbnail')
