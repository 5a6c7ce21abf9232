import pg from 'pg'

/** PostgreSQL is overloaded, late or out of reach, so the same work may succeed in a moment. */
export class DatabaseUnavailable extends Error {
  override name = 'DatabaseUnavailable'
  readonly code?: string

  constructor({ message, code }: { message: string; code?: string }) {
    super(message)
    this.code = code
  }
}

const LOCK_TIMEOUT = '55P03'
const STATEMENT_TIMEOUT = '57014'

// Connection faults, a lack of resources, shutdowns and cancels, disk faults, a transaction that was
// ended for idling, and a primary that has become a standby.
const TEMPORARY = /^(08(?!P01)|53|57|58|55P03|25P03|25006)/

/** pg reports a lost connection as a plain error, and a value that it cannot send as a TypeError. */
export function classifyFailure(error: Error): Error {
  const isTemporary =
    error instanceof pg.DatabaseError
      ? TEMPORARY.test(error.code ?? '')
      : !(error instanceof TypeError)
  return isTemporary ? new DatabaseUnavailable(error) : error
}

/** Drizzle wraps the failure of a statement. */
export const isUnavailable = (error: unknown): boolean =>
  error instanceof DatabaseUnavailable || (error as Error)?.cause instanceof DatabaseUnavailable

export const isLockTimeout = (failure: unknown): boolean =>
  failure instanceof DatabaseUnavailable && failure.code === LOCK_TIMEOUT

export const breaksConnection = (failure: Error): boolean =>
  failure instanceof DatabaseUnavailable &&
  failure.code !== LOCK_TIMEOUT &&
  failure.code !== STATEMENT_TIMEOUT
