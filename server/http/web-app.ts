import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'

import { notFound } from '../errors'
import { packagePath } from '../paths'

const HAS_CONTENT_HASH = /[.-][\da-f]{32}[.@]/

/** Serves the app's web build under /app/. A path that is no file is one of the app's screens. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const hidden = { schema: { hide: true } }
  app.get('/', hidden, (_request, reply) => reply.redirect('/app/'))

  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root: packagePath('dist/web'),
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, path) {
          const isImmutable = HAS_CONTENT_HASH.test(path)
          response.setHeader(
            'cache-control',
            isImmutable ? 'max-age=31536000, immutable' : 'no-cache'
          )
        }
      })
      scope.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || /^[^?]*\.\w+(\?|$)/.test(request.url)) throw notFound()
        return reply.code(200).sendFile('index.html')
      })
    },
    { prefix: '/app' }
  )
}
