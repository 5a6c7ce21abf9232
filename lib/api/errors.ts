import type { ErrorBody } from '@/contract/errors'

/** What every failed call rejects with. `status` is 0 when no answer came. */
export type ApiError = ErrorBody['error'] & { status: number }

export const NO_CONNECTION: ApiError = {
  status: 0,
  code: 'no_connection',
  message: 'Could not reach the server. Check your connection.'
}

export const NOT_RECEIVED: ApiError = {
  status: 0,
  code: 'not_received',
  message: 'That did not go through. Check your connection.'
}

export const NO_ANSWER_YET: ApiError = {
  status: 0,
  code: 'no_answer',
  message: 'The server has not answered, so this may or may not have gone through.'
}

export const SIGNED_OUT: ApiError = {
  status: 401,
  code: 'signed_out',
  message: 'Sign in again to continue.'
}

/** The person said no when asked, which is no failure to announce. */
export const CALLED_OFF: ApiError = {
  status: 409,
  code: 'called_off',
  message: 'Nothing was sent.'
}

export const UNEXPECTED_ANSWER: ApiError = {
  status: 502,
  code: 'unexpected_answer',
  message: 'The server had a problem. Try again in a moment.'
}

export const isApiError = (error: unknown): error is ApiError =>
  typeof error === 'object' && error !== null && 'status' in error && 'message' in error

export const statusOf = (error: unknown): number | undefined =>
  isApiError(error) ? error.status : undefined

/** The same request may well succeed if it is sent again. */
export const isTemporary = (error: unknown): boolean =>
  isApiError(error) && (error.status === 0 || error.status >= 500)

/** No reply came from our own server, which may all the same have done the work. */
export const isLostReply = (error: unknown): boolean =>
  error === NO_CONNECTION || error === UNEXPECTED_ANSWER

/** The record is missing, or is not this person's any more. */
export const isGone = (error: unknown): boolean => [403, 404].includes(statusOf(error) ?? 0)

export const messageOf = (error: unknown): string =>
  isApiError(error)
    ? (Object.values(error.fields ?? {})[0] ?? error.message)
    : 'Something went wrong. Try again.'
