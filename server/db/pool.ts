import pg from 'pg'
import type { Logger } from 'pino'

import { MINUTE } from '@/contract/time'

import { deadlines } from './deadlines'

/** pg closes a connection whose statement is not answered in time. Its types lack this option. */
export const answeredWithin = (
  milliseconds: number,
  statement: string | pg.QueryConfig
): pg.QueryConfig =>
  ({
    ...(typeof statement === 'string' ? { text: statement } : statement),
    query_timeout: milliseconds
  }) as pg.QueryConfig

interface PoolOptions {
  size: number
  lockDeadline: number
  answerDeadline: number
  /** A connection that is in use answers to its statements' deadlines, and is not pinged. */
  isInUse?: (client: pg.PoolClient) => boolean
}

/** A pool that notices a connection that has gone silent, as after a failover, and drops it. */
export function openPool(url: string, log: Logger, options: PoolOptions): pg.Pool {
  // Set after connecting, since PgBouncer refuses them as start-up parameters. Compiling a query
  // (jit) takes far longer than running any of ours.
  const sessionSettings = `
    set jit = off;
    set statement_timeout = ${deadlines.statement};
    set lock_timeout = ${options.lockDeadline};
    set idle_in_transaction_session_timeout = ${deadlines.idleTransaction};
    set idle_session_timeout = ${deadlines.idleSession}`
  const pool = new pg.Pool({
    connectionString: url,
    max: options.size,
    keepAlive: true,
    pipeline: true,
    connectionTimeoutMillis: deadlines.ping,
    query_timeout: options.answerDeadline,
    // A connection keeps its prepared statements, so it is worth keeping.
    idleTimeoutMillis: 10 * MINUTE,
    onConnect: (client) => client.query(answeredWithin(deadlines.ping, sessionSettings))
  })

  const heartbeats = new WeakMap<pg.PoolClient, NodeJS.Timeout>()
  function ping(client: pg.PoolClient): void {
    if (options.isInUse?.(client)) return
    client.query(answeredWithin(deadlines.ping, 'select')).catch(() => {})
  }

  // A lost connection fails its own query. Without the listeners it would also end the process.
  pool.on('error', (error) => log.warn({ err: error }, 'An idle database connection was lost'))
  pool.on('connect', (client) => {
    client.on('error', () => {})
    heartbeats.set(client, setInterval(ping, deadlines.pingEvery, client).unref())
  })
  pool.on('remove', (client) => clearInterval(heartbeats.get(client)))
  return pool
}
