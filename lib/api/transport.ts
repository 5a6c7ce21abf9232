import attempt from 'lodash/attempt'
import isError from 'lodash/isError'

import type { Endpoint, SentPart } from '@/contract/endpoint'
import { errorBody } from '@/contract/errors'
import { SECOND } from '@/contract/time'
import { isOnline, recheckConnection } from '@/lib/offline/connectivity'

import { API_URL } from './address'
import { NO_CONNECTION, UNEXPECTED_ANSWER } from './errors'

const TIMEOUT = 20 * SECOND

type Parts<E> = SentPart<E, 'params'> & SentPart<E, 'query'> & SentPart<E, 'body'>

/** A call's path parameters, query and body, side by side in one object. */
export type ArgsOf<E> =
  unknown extends Parts<E> ? void : object extends Parts<E> ? Parts<E> | void : Parts<E>

export interface Reply {
  status: number
  body: string
}

export function toRequest(endpoint: Endpoint, args: unknown): { url: string; body?: string } {
  const rest: Record<string, unknown> = { ...(args as object) }
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = String(rest[name])
    delete rest[name]
    return encodeURIComponent(value)
  })
  if (endpoint.body) return { url: API_URL + path, body: JSON.stringify(rest) }

  const query = Object.entries(rest)
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&')
  return { url: API_URL + path + (query && `?${query}`) }
}

/** The JSON of a good reply. Any other is thrown as an `ApiError`. */
export function readReply({ status, body }: Reply): unknown {
  const json: unknown = attempt(JSON.parse, body)
  if (status < 300 && !isError(json)) return json
  const refusal = errorBody.safeParse(json)
  throw refusal.success ? { ...refusal.data.error, status } : UNEXPECTED_ANSWER
}

/** One round trip, with no sign-in logic and no retry. */
export async function exchange(
  endpoint: Endpoint,
  args: unknown,
  headers: Record<string, string> = {}
): Promise<unknown> {
  const { url, body } = toRequest(endpoint, args)
  const abort = new AbortController()
  const timer = setTimeout(() => abort.abort(), TIMEOUT)
  let reply: Reply
  try {
    if (!isOnline()) throw NO_CONNECTION
    const response = await fetch(url, {
      method: endpoint.method,
      headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
      body,
      signal: abort.signal
    })
    reply = { status: response.status, body: await response.text() }
  } catch {
    recheckConnection()
    throw NO_CONNECTION
  } finally {
    clearTimeout(timer)
  }
  return endpoint.produces && reply.status < 300 ? reply.body : readReply(reply)
}
