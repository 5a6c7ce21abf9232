import { pino, type Level, type Logger } from 'pino'

// Another service's refusal may quote the address, number or code that it was given.
const PERSONAL = /[\w.+-]+@[\w-]+\.[\w.-]+|\+?\d[\d -]{4,}\d/g
const scrubbed = (text = ''): string => text.replace(PERSONAL, '[hidden]')

/** A failed query's own message quotes its values, so only the database's reason is kept. */
function describeError(error: Error): object {
  const reason = 'params' in error && error.cause instanceof Error ? error.cause : error
  const { code } = reason as NodeJS.ErrnoException
  return {
    type: reason.name,
    code,
    message: scrubbed(reason.message),
    stack: scrubbed(reason.stack)
  }
}

export const createLog = (level: Level | 'silent'): Logger =>
  pino({ level, serializers: { err: describeError } })
