import type { Endpoint, ResponseOf } from '@/contract/endpoint'
import { guardSignIn, withAuthorization } from '@/lib/session/credentials'

import { exchange, type ArgsOf } from './transport'

/** Whose credentials a call carries: the account's, or a link's. */
export interface Caller {
  withAuthorization: typeof withAuthorization
  guardSignIn: typeof guardSignIn
}

export const account: Caller = { withAuthorization, guardSignIn }

export const send = (
  endpoint: Endpoint,
  args: unknown,
  caller = account,
  headers?: Record<string, string>
): Promise<unknown> =>
  endpoint.access === 'public'
    ? exchange(endpoint, args, headers)
    : caller.withAuthorization((signed) => exchange(endpoint, args, { ...headers, ...signed }))

/** One call outside the cache. Rejects with an `ApiError`. */
export const call = <E extends Endpoint>(
  endpoint: E,
  args: ArgsOf<E>,
  caller = account
): Promise<ResponseOf<E>> => send(endpoint, args, caller) as Promise<ResponseOf<E>>
