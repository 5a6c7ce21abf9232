import { finished } from 'node:stream/promises'

import fastifyMultipart from '@fastify/multipart'
import type { FastifyInstance, FastifyRequest } from 'fastify'

import { MAX_PHOTO_BYTES, openPhoto, openThumbnail, uploadPhoto } from '@/contract/media'
import { HOUR } from '@/contract/time'

import { invalid, notFound } from '../../errors'
import { route, type Domain, type Route } from '../../http/route'
import { slowCreateRoute } from '../../http/slow-create'
import { consumeRateLimit, type RateLimit } from '../../rate-limits'
import { readFile, removeFiles, withNewFiles, type PhotoSize } from './files'
import { dropUnattachedPhotos, insertPhoto, isPublic } from './service'
import { withPreparedImage, type Upload } from './upload-queue'
import { isSignedFor, presentPhoto } from './urls'

const uploadLimit: RateLimit = {
  name: 'uploads',
  max: 600,
  window: HOUR,
  message: 'You have uploaded a lot of photos. Try again later.'
}

const photoRoute = (endpoint: typeof openPhoto, size: PhotoSize): Route =>
  route(endpoint, async (ctx, { params: { id }, query, reply }) => {
    const isSigned = isSignedFor(ctx, id, query)
    const mayOpen = isSigned || (await isPublic(ctx, id))
    const bytes = mayOpen && (await readFile(ctx, id, size))
    if (!bytes) throw notFound()
    reply.header('cache-control', isSigned ? 'private, max-age=600' : 'public, max-age=604800')
    return bytes
  })

async function acceptUploads(scope: FastifyInstance): Promise<void> {
  await scope.register(fastifyMultipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 1024 },
    // The plugin's own check misses a limit that falls between two chunks of the stream.
    throwFileSizeLimit: false
  })
}

async function readFilePart(request: FastifyRequest): Promise<Buffer | undefined> {
  const part = await request.file().catch(() => undefined)
  const bytes = await part?.toBuffer().catch(() => undefined)
  if (part?.file.truncated) throw new request.server.multipartErrors.RequestFileTooLargeError()
  return bytes
}

async function receiveFile(request: FastifyRequest): Promise<Buffer> {
  const reading = readFilePart(request)
  // The plugin waits for ever on a request that was cut off before it began to read.
  const unlessCutOff = finished(request.raw).then(
    () => reading,
    () => undefined
  )
  const bytes = await Promise.race([reading, unlessCutOff])
  if (!bytes) throw invalid('file', 'Send one photo as the multipart field "file"')
  return bytes
}

const uploadRoute = slowCreateRoute(uploadPhoto, (ctx, { actor, request, commit }) => {
  const upload: Upload = {
    userId: actor.id,
    length: Number(request.headers['content-length']) || undefined,
    async receive() {
      const bytes = await receiveFile(request)
      await consumeRateLimit(ctx, uploadLimit, actor.id)
      return bytes
    },
    isAbandoned: () => request.socket.destroyed
  }
  return withPreparedImage(upload, (image) =>
    withNewFiles(ctx, image, (files) =>
      commit(async (tx) => presentPhoto(tx, await insertPhoto(tx, actor.id, files, image)))
    )
  )
})

export const media: Domain = {
  setUp: acceptUploads,
  routes: [uploadRoute, photoRoute(openPhoto, 'full'), photoRoute(openThumbnail, 'thumb')],
  jobs: [removeFiles, dropUnattachedPhotos]
}
