import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify'

import { takesKey, type Endpoint } from '@/contract/endpoint'

import type { Caller, Context } from '../context'
import type { Guard } from './guard'
import { actOnce, createOnce } from './idempotency'
import type { Route } from './route'

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null
  }
}

function schemaOf({ params, query, body, response, creates, produces }: Endpoint): FastifySchema {
  const success = produces ? { content: { [produces]: { schema: response } } } : response
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { [creates ? 201 : 200]: success }
  }
}

/** Adds a route with its sign-in guard, validation and idempotency. */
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
