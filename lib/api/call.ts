import type { Endpoint, ResponseOf } from '@/contract/endpoint'
import { withAuthorization } from '@/lib/session/credentials'

import { exchange, type ArgsOf } from './transport'

export const send = (
  endpoint: Endpoint,
  args: unknown,
  headers?: Record<string, string>
): Promise<unknown> =>
  endpoint.access === 'public'
    ? exchange(endpoint, args, headers)
    : withAuthorization((signed) => exchange(endpoint, args, { ...headers, ...signed }))

/** One call outside the cache. Rejects with an `ApiError`. */
export const call = <E extends Endpoint>(endpoint: E, args: ArgsOf<E>): Promise<ResponseOf<E>> =>
  send(endpoint, args) as Promise<ResponseOf<E>>
