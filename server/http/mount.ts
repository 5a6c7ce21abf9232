import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify'

import { takesKey, type Endpoint } from '@/contract/endpoint'

import type { SignedIn } from '../actor'
import { inTransaction, type Context } from '../context'
import { assertLinkOpens, assertLinkWrites, type Guard } from './guard'
import { actOnce, commitOnce, firstAnswer, type KeyedWrite } from './idempotency'
import type { Route } from './route'
import type { Commit } from './slow-create'

declare module 'fastify' {
  interface FastifyRequest {
    actor: SignedIn | null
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

function keyedWrite(
  endpoint: Endpoint,
  { actor, headers, url }: FastifyRequest
): KeyedWrite | null {
  const key = headers['idempotency-key']
  if (!actor || typeof key !== 'string' || !takesKey(endpoint)) return null
  return { actor, method: endpoint.method, path: url.replace(/\?.*/s, ''), key }
}

/** With no public URL set, links and photos are given at the address that the request came to. */
export function contextFor(base: Context, request: FastifyRequest): Context {
  const origin = base.config.publicUrl ?? `${request.protocol}://${request.host}`
  return origin === base.origin ? base : { ...base, origin }
}

/** Adds a route with its sign-in guard, validation and idempotency. */
export function mount(scope: FastifyInstance, base: Context, guard: Guard, route: Route): void {
  const { endpoint, handle, isOneTransaction } = route
  const { method, path, access, links, creates, produces } = endpoint

  // Runs before the body is read, so that a stranger cannot make the server buffer an upload.
  async function admit(request: FastifyRequest): Promise<void> {
    if (access === 'public') return guard.admitStranger(request.ip)
    const token = request.headers.authorization?.replace(/^bearer +/i, '')
    request.actor = (
      await guard.admit(token, access, links && { kinds: links, address: request.ip })
    ).actor
    assertLinkOpens(request.actor, request.params)
  }

  const givingJson = (work: (ctx: Context) => unknown) => async (ctx: Context) =>
    JSON.stringify(endpoint.response.parse(await work(ctx)))

  scope.route({
    method,
    url: path,
    schema: schemaOf(endpoint),
    onRequest: admit,
    async handler(request, reply) {
      const ctx = contextFor(base, request)
      const { actor, params, query, body } = request
      const call = { actor, params, query, body, request, reply }
      // Checked after the key, so that the write which finished a job can be repeated.
      const run = (within: Context, extras?: object): unknown => {
        if (actor && method !== 'GET') assertLinkWrites(actor)
        return handle(within, (extras ? { ...call, ...extras } : call) as never)
      }
      const write = keyedWrite(endpoint, request)
      const send = (json: unknown): FastifyReply =>
        reply
          .code(creates ? 201 : 200)
          .type('application/json')
          .send(json)

      if ('isSlowCreate' in route) {
        const commit: Commit = (work) =>
          write ? commitOnce(ctx, write, givingJson(work)) : inTransaction(ctx, givingJson(work))
        const earlier = write && (await firstAnswer(ctx, write))
        return send(earlier ?? (await run(ctx, { commit })))
      }
      const once = creates || isOneTransaction ? commitOnce : actOnce
      if (write) return send(await once(ctx, write, givingJson(run)))

      const answer = await (isOneTransaction ? inTransaction(ctx, async (tx) => run(tx)) : run(ctx))
      if (produces) reply.type(produces)
      if (creates) reply.code(201)
      return answer
    }
  })
}
