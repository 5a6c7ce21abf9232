import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import type { Socket } from 'socket.io'
import type { z } from 'zod'

import type { Access, Endpoint, Role } from '@/contract/endpoint'

import type { SignedIn } from '../actor'
import type { Context } from '../context'
import type { Subscription } from '../hooks'
import type { Job } from '../jobs/job'
import type { Guard } from './guard'

type RoleWith<Held> = Held extends Role ? Held : 'owner' | 'staff'

type ActorFor<A extends Access> = A extends readonly (infer Held)[]
  ? SignedIn<RoleWith<Held>>
  : A extends 'signed-in'
    ? SignedIn
    : null

type Parsed<E, Part extends string> =
  E extends Record<Part, infer S extends z.ZodType> ? z.output<S> : undefined

export interface Call<E extends Endpoint> {
  actor: ActorFor<E['access']>
  params: Parsed<E, 'params'>
  query: Parsed<E, 'query'>
  body: Parsed<E, 'body'>
  request: FastifyRequest
  reply: FastifyReply
}

type Answer<E extends Endpoint> = E extends { produces: string }
  ? string | Buffer
  : z.input<E['response']>

export interface Route {
  endpoint: Endpoint
  handle: (ctx: Context, call: never) => unknown
  isOneTransaction?: true
}

/** Fields that the endpoint's response schema does not name are dropped from the answer. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (ctx: Context, call: Call<E>) => Answer<E> | Promise<Answer<E>>
): Route => ({ endpoint, handle })

/** A write that is all one transaction, which its Idempotency-Key then shares. */
export const transactionRoute = <E extends Endpoint>(
  endpoint: E,
  handle: (tx: Context, call: Call<E>) => Promise<Answer<E>>
): Route => ({ endpoint, handle, isOneTransaction: true })

export interface SocketRoute {
  event: string
  access: Exclude<Access, 'public'>
  payload: z.ZodType
  handle: (ctx: Context, call: never) => unknown
}

/** The sender is acknowledged with what `handle` returns, or with `{ error }`. */
export const socketRoute = <const A extends SocketRoute['access'], Payload extends z.ZodType>(
  definition: { event: string; access: A; payload: Payload },
  handle: (
    ctx: Context,
    call: { actor: ActorFor<A>; payload: z.output<Payload>; socket: Socket }
  ) => unknown
): SocketRoute => ({ ...definition, handle })

/** All that one area adds to the server. */
export interface Domain {
  routes: Route[]
  sockets?: SocketRoute[]
  jobs?: Job[]
  hooks?: Subscription[]
  /** Body parsers or static files. What it adds applies to this domain's routes alone. */
  setUp?: (scope: FastifyInstance, ctx: Context, guard: Guard) => Promise<unknown> | void
}

export const OK = { ok: true } as const
