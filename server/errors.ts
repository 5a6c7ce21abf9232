import type { z } from 'zod'

import type { ErrorBody } from '@/contract/errors'

type Details = Omit<ErrorBody['error'], 'code' | 'message'>

/** A refusal whose message is written for the person who made the request. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Details = {}
  ) {
    super(message)
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, ...this.details } }
  }
}

export const invalid = (field: string, message: string, code = 'invalid'): ApiError =>
  new ApiError(400, code, message, { fields: { [field]: message } })

export function invalidInput({ issues }: z.ZodError): ApiError {
  const fields: Record<string, string> = {}
  for (const { path, message } of issues.slice(0, 20)) fields[path.join('.') || 'body'] ??= message
  const [field, message = ''] = Object.entries(fields)[0] ?? []
  // Zod's own wording does not name the field; ours does.
  const isStock = /^(Invalid|Too big|Too small)/.test(message)
  return new ApiError(400, 'invalid', isStock ? `${field}: ${message}` : message, { fields })
}

export const unauthorized = (): ApiError => new ApiError(401, 'unauthorized', 'Sign in to continue')

export const forbidden = (message = 'Your role cannot do this'): ApiError =>
  new ApiError(403, 'forbidden', message)

export const notFound = (): ApiError => new ApiError(404, 'not_found', 'Not found')

export const conflict = (code: string, message: string): ApiError =>
  new ApiError(409, code, message)

export const tooLarge = (message: string): ApiError => new ApiError(413, 'too_large', message)

export const tooMany = (message: string, retryAfterSeconds: number, code = 'too_many'): ApiError =>
  new ApiError(429, code, message, { retryAfterSeconds })

/** The one row of a query that was filtered by access, or "Not found". */
export function found<Row>([row]: Row[]): Row {
  if (!row) throw notFound()
  return row
}
