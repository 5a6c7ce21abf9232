import { pino, type Level, type Logger } from 'pino'

/** A failed query's own message quotes its values, so only the database's reason is kept. */
function describeError(error: Error): object {
  const reason = 'params' in error && error.cause instanceof Error ? error.cause : error
  const { code } = reason as NodeJS.ErrnoException
  return { type: reason.name, code, message: reason.message, stack: reason.stack }
}

export const createLog = (level: Level | 'silent'): Logger =>
  pino({ level, serializers: { err: describeError } })
