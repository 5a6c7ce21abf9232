import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify'
import { z } from 'zod'

import { takesKey, type Endpoint } from '@/contract/endpoint'
import { errorBody } from '@/contract/errors'

import type { Caller, Context } from '../context'
import type { Guard } from './guard'
import { actOnce, createOnce } from './idempotency'
import type { Route } from './route'

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null
  }
}

// For OpenAPI alone: the route reads the file itself.
const uploadBody = z.any().meta({
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } }
})

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { summary, access, params, query, body, response, creates, produces, uploads } = endpoint
  const success = produces ? { content: { [produces]: { schema: response } } } : response
  return {
    summary,
    description: `Open to: ${[access].flat().join(', ')}`,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(uploads && { consumes: ['multipart/form-data'], body: uploadBody }),
    response: { [creates ? 201 : 200]: success, '4xx': errorBody }
  }
}

/** Adds a route with its sign-in guard, validation, idempotency and OpenAPI entry. */
export function mount(
  scope: FastifyInstance,
  base: Context,
  guard: Guard,
  { endpoint, handle }: Route
): void {
  const { method, path, access, creates, produces } = endpoint

  // Runs before the body is read, so that a stranger cannot make the server buffer an upload.
  async function admit(request: FastifyRequest): Promise<void> {
    if (access === 'public') return guard.admitStranger(request.ip)
    const token = request.headers.authorization?.replace(/^bearer +/i, '')
    request.caller = (await guard.admit(token, access)).caller
  }

  scope.route({
    method,
    url: path,
    schema: schemaOf(endpoint),
    onRequest: admit,
    async handler(request, reply) {
      const origin = base.config.publicUrl ?? `${request.protocol}://${request.host}`
      const ctx = origin === base.origin ? base : { ...base, origin }
      const { caller: user, params, query, body } = request
      const run = (within: Context): unknown =>
        handle(within, { user, params, query, body, request, reply } as never)

      const key = request.headers['idempotency-key']
      if (user && typeof key === 'string' && takesKey(endpoint)) {
        const write = { userId: user.id, method, path: request.url.replace(/\?.*/s, ''), key }
        const answer = await (creates ? createOnce : actOnce)(ctx, write, async (within) =>
          JSON.stringify(endpoint.response.parse(await run(within)))
        )
        return reply
          .code(creates ? 201 : 200)
          .type('application/json')
          .send(answer)
      }

      const answer = await run(ctx)
      if (produces) reply.type(produces)
      if (creates) reply.code(201)
      return answer
    }
  })
}
