import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import fastifyStatic from '@fastify/static'
import type { FastifyInstance, FastifyReply } from 'fastify'

import type { Config } from '../config'
import { notFound } from '../errors'
import { packagePath } from '../paths'
import { webAppPolicy } from './headers'

const HAS_CONTENT_HASH = /[.-][\da-f]{32}[.@]/

const folderOf = ({ webAppFolder = packagePath('dist/web') }: Config): string => webAppFolder

/** The web app's page, for a route that gives it a title and tags of its own. They must be escaped. */
export async function webAppPage(
  config: Config,
  reply: FastifyReply,
  head?: string
): Promise<string> {
  const page = await readFile(join(folderOf(config), 'index.html'), 'utf8')
  reply.type('text/html; charset=utf-8').header('content-security-policy', webAppPolicy(config))
  return page.replace(/<title>.*<\/title>/, (title) => head ?? title)
}

/** Serves the app's web build under /app/. A path that is no file is one of the app's screens. */
export async function serveWebApp(app: FastifyInstance, config: Config): Promise<void> {
  const hidden = { schema: { hide: true } }
  app.get('/', hidden, (_request, reply) => reply.redirect('/app/'))

  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root: folderOf(config),
        preCompressed: true,
        cacheControl: false
      })
      const policy = webAppPolicy(config)
      scope.addHook('onSend', async ({ url }, reply) => {
        const isImmutable = reply.statusCode < 400 && HAS_CONTENT_HASH.test(url.split('?')[0] ?? '')
        reply.header('cache-control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache')
        reply.header('content-security-policy', policy)
      })
      scope.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || /^[^?]*\.\w+(\?|$)/.test(request.url)) throw notFound()
        return reply.code(200).sendFile('index.html')
      })
    },
    { prefix: '/app' }
  )
}
