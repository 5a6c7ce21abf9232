import { MAX_PHOTO_BYTES, openPhoto, openThumbnail, uploadPhoto } from '@/contract/media'
import { HOUR } from '@/contract/time'

import { notFound } from '../../errors'
import { route, type Domain, type Route } from '../../http/route'
import { slowCreateRoute } from '../../http/slow-create'
import { acceptUploads, receiveUpload, type UploadRules } from '../../http/uploads'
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

const photoUpload: UploadRules = {
  maxBytes: MAX_PHOTO_BYTES,
  maxFieldBytes: 1024,
  tooLarge: 'That photo is over 2 MB',
  missing: 'Send one photo as the multipart field "file"'
}

const uploadRoute = slowCreateRoute(uploadPhoto, (ctx, { actor, request, commit }) => {
  const upload: Upload = {
    userId: actor.id,
    length: Number(request.headers['content-length']) || undefined,
    async receive() {
      const { bytes } = await receiveUpload(request, photoUpload)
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
  setUp: (scope) => acceptUploads(scope, photoUpload),
  routes: [uploadRoute, photoRoute(openPhoto, 'full'), photoRoute(openThumbnail, 'thumb')],
  jobs: [removeFiles, dropUnattachedPhotos]
}
