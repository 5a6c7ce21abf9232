import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply
} from 'fastify'
import { z } from 'zod'

import { MINUTE } from '@/contract/time'

import type { Context } from '../context'
import { invalidInput, notFound } from '../errors'
import { toApiError } from './failures'
import type { Guard } from './guard'
import { securityHeaders } from './headers'
import { mount } from './mount'
import { describeApi } from './openapi'
import type { Domain } from './route'
import { serveWebApp } from './web-app'

export const MAX_BODY_BYTES = 64 * 1024

function refuse(error: unknown, reply: FastifyReply): FastifyReply {
  const refusal = toApiError(error, reply.log)
  const { retryAfterSeconds } = refusal.details
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds)
  return reply.code(refusal.status).type('application/json').send(JSON.stringify(refusal.toBody()))
}

const withoutBlanks = (query: object): object =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''))

function speakZod(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const parsed = schema.safeParse(
      httpPart === 'querystring' ? withoutBlanks(input) : (input ?? {})
    )
    if (parsed.success) return { value: parsed.data }
    // An id that cannot exist is as missing as one that does not.
    return { error: httpPart === 'params' ? notFound() : invalidInput(parsed.error) }
  })
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined
    return (answer) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer))
  })

  // Many clients send the JSON content type with an action that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null, {}))
  )
}

/** Logs the route and not the URL, whose query may hold a search or a signature. */
function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', ({ log, method, routeOptions, actor }, reply, done) => {
    const ms = Math.round(reply.elapsedTime)
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms, userId: actor?.id })
    done()
  })
}

/** Builds the HTTP app without listening. */
export async function buildApp(
  ctx: Context,
  domains: Domain[],
  guard: Guard
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    // Long enough for a photo on a poor connection.
    requestTimeout: 2 * MINUTE,
    trustProxy: ctx.config.trustedProxies,
    // An address that the router cannot read names nothing.
    frameworkErrors: (_error, _request, reply) => refuse(notFound(), reply)
  })
  app.decorateRequest('actor', null)
  app.setErrorHandler((error, _request, reply) => refuse(error, reply))
  app.setNotFoundHandler((_request, reply) => refuse(notFound(), reply))
  const headers = securityHeaders(ctx.config)
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers)
    done()
  })
  if (ctx.log.isLevelEnabled('info')) logRequests(app)
  speakZod(app)

  await describeApi(app, domains)

  for (const { routes, setUp } of domains) {
    await app.register(async (scope) => {
      await setUp?.(scope, ctx, guard)
      for (const each of routes) mount(scope, ctx, guard, each)
    })
  }
  await serveWebApp(app, ctx.config)
  return app
}
