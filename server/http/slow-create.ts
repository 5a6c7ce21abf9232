import type { z } from 'zod'

import type { Endpoint } from '@/contract/endpoint'

import type { Context } from '../context'
import type { Call, Route } from './route'

/** Runs `write` in a transaction, unless a repeat of the request has, and gives the answer as JSON. */
export type Commit<Answer = unknown> = (write: (tx: Context) => Promise<Answer>) => Promise<string>

export interface SlowCreate extends Route {
  isSlowCreate: true
}

/**
 * A create that has slow work to do first, during which it must hold no connection. Only `commit`
 * happens once for an Idempotency-Key: a repeat that comes before it does the slow work too.
 */
export const slowCreateRoute = <E extends Endpoint & { creates: true }>(
  endpoint: E,
  handle: (
    ctx: Context,
    call: Call<E> & { commit: Commit<z.input<E['response']>> }
  ) => Promise<string>
): SlowCreate => ({ endpoint, handle, isSlowCreate: true })
