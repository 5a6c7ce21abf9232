import type { FastifyError } from 'fastify'
import type { Logger } from 'pino'

import { SECOND } from '@/contract/time'

import { isUnavailable } from '../db/unavailable'
import { ApiError, notFound, tooLarge } from '../errors'

let quietUntil = 0

/** Once a second, since an overload refuses thousands just when the server is short of time. */
function logUnavailable(error: unknown, log: Pick<Logger, 'error'>): void {
  if (performance.now() < quietUntil) return
  quietUntil = performance.now() + SECOND
  log.error({ err: error }, 'The database is busy or out of reach')
}

/** Turns anything thrown into the refusal that the caller sees, logging what we did not expect. */
export function toApiError(error: unknown, log: Pick<Logger, 'error'>): ApiError {
  if (error instanceof ApiError) return error
  if (isUnavailable(error)) {
    logUnavailable(error, log)
    return new ApiError(503, 'unavailable', 'The server is busy. Try again in a moment.', {
      retryAfterSeconds: 2
    })
  }
  const { statusCode = 500, message } = error as FastifyError
  if (statusCode === 404) return notFound()
  if (statusCode === 413) return tooLarge('The request is too large')
  if (statusCode < 500) return new ApiError(400, 'invalid', message)
  log.error({ err: error }, 'A request failed')
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.')
}
