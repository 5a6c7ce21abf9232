import { drizzle } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import type { Logger } from 'pino'

import { drizzleOptions, type Database, type Db } from './database'

function openPool(url: string, log: Logger, size: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    keepAlive: true,
    pipeline: true,
    // Compiling a query takes far longer than running any of ours.
    options: '-c jit=off',
    connectionTimeoutMillis: 20_000,
    // A connection keeps its prepared statements, so it is worth keeping.
    idleTimeoutMillis: 600_000,
    // Frees the locks of a server whose machine vanished.
    idle_in_transaction_session_timeout: 120_000
  })
  // A lost connection fails its own query. Without these listeners it would also end the process.
  pool.on('error', (error) => log.warn({ err: error }, 'An idle database connection was lost'))
  pool.on('connect', (client) => client.on('error', () => {}))
  return pool
}

/** A connection on which statements that are sent without waiting leave in one write. */
function sessionOn(client: pg.PoolClient) {
  const { stream } = (client as unknown as pg.Client).connection
  let begun: Promise<unknown> = Promise.resolve()

  function send(statement: string | pg.QueryConfig, values?: unknown[]): Promise<pg.QueryResult> {
    if (!stream.writableCorked) {
      stream.cork()
      process.nextTick(() => stream.uncork())
    }
    return client.query(statement, values)
  }

  // BEGIN is not waited for, so each statement fails with it.
  const query = async (...args: Parameters<typeof send>) =>
    (await Promise.all([begun, send(...args)]))[1]

  return {
    query,
    begin: () => void (begun = send('begin')).catch(() => {}),
    db: drizzle({ client: { query } as pg.PoolClient, ...drizzleOptions }) as unknown as Db
  }
}

export function connectToPostgres(url: string, log: Logger, poolSize = 16): Database {
  const pool = openPool(url, log, poolSize)
  const sessions = new WeakMap<pg.PoolClient, ReturnType<typeof sessionOn>>()

  return {
    db: drizzle(pool, drizzleOptions) as unknown as Db,
    openPool: (size) => openPool(url, log, size),
    // Drizzle's own transaction never releases a connection on which BEGIN failed.
    async transaction(work) {
      const client = await pool.connect()
      const session = sessions.get(client) ?? sessionOn(client)
      sessions.set(client, session)
      let isBroken = false
      try {
        session.begin()
        const result = await work(session.db, session.query)
        const { command } = await session.query('commit')
        if (command !== 'COMMIT') throw new Error('A statement in the transaction had failed')
        return result
      } catch (error) {
        await session.query('rollback').catch(() => (isBroken = true))
        throw error
      } finally {
        client.release(isBroken)
      }
    },
    close: () => pool.end()
  }
}
