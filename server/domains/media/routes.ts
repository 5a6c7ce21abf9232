import fastifyMultipart from '@fastify/multipart'
import type { FastifyInstance } from 'fastify'

import { MAX_PHOTO_BYTES, openPhoto, openThumbnail, uploadPhoto } from '@/contract/media'
import { HOUR } from '@/contract/time'

import { invalid, notFound } from '../../errors'
import { route, type Domain, type Route } from '../../http/route'
import { spend, type RateLimit } from '../../rate-limits'
import { prepareImage } from './images'
import {
  dropUnattachedPhotos,
  fileKey,
  isPublic,
  removeFiles,
  storePhoto,
  type PhotoSize
} from './service'
import { isSignedFor, presentPhoto } from './urls'

const uploadLimit: RateLimit = {
  name: 'uploads',
  max: 600,
  window: HOUR,
  message: 'You have uploaded a lot of photos. Try again later.'
}

const noFile = () => invalid('file', 'Send one photo as the multipart field "file"')

const photoRoute = (endpoint: typeof openPhoto, size: PhotoSize): Route =>
  route(endpoint, async (ctx, { params: { id }, query, reply }) => {
    const isSigned = isSignedFor(ctx, id, query)
    const mayOpen = isSigned || (await isPublic(ctx, id))
    const bytes = mayOpen && (await ctx.storage.get(fileKey(id, size)))
    if (!bytes) throw notFound()
    reply.header('cache-control', isSigned ? 'private, max-age=600' : 'public, max-age=604800')
    return bytes
  })

// The file is read before the handler runs, so that a slow upload never holds a transaction open.
async function acceptUploads(scope: FastifyInstance): Promise<void> {
  await scope.register(fastifyMultipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 1024 },
    // The plugin's own check misses a limit that falls between two chunks of the stream.
    throwFileSizeLimit: false
  })
  scope.addHook('preValidation', async (request) => {
    if (request.method !== 'POST') return
    const part = await request.file().catch(() => undefined)
    request.body = await part?.toBuffer().catch(() => undefined)
    if (part?.file.truncated) throw new scope.multipartErrors.RequestFileTooLargeError()
    if (!request.body) throw noFile()
  })
}

export const media: Domain = {
  setUp: acceptUploads,
  routes: [
    route(uploadPhoto, async (ctx, { user, request }) => {
      if (!Buffer.isBuffer(request.body)) throw noFile()
      await spend(ctx, uploadLimit, user.id)
      return presentPhoto(ctx, await storePhoto(ctx, user.id, await prepareImage(request.body)))
    }),
    photoRoute(openPhoto, 'full'),
    photoRoute(openThumbnail, 'thumb')
  ],
  jobs: [removeFiles, dropUnattachedPhotos]
}
