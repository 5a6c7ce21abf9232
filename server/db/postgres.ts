import { drizzle } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import type { Logger } from 'pino'

import { drizzleOptions, type Database, type Db } from './database'

function openPool(url: string, log: Logger, size: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    keepAlive: true,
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

export function connectToPostgres(url: string, log: Logger, poolSize = 16): Database {
  const pool = openPool(url, log, poolSize)
  const dbOfClient = new WeakMap<pg.PoolClient, Db>()

  return {
    db: drizzle(pool, drizzleOptions) as unknown as Db,
    openPool: (size) => openPool(url, log, size),
    // Drizzle's own transaction never releases a connection on which BEGIN failed.
    async transaction(work) {
      const client = await pool.connect()
      const db = dbOfClient.get(client) ?? (drizzle(client, drizzleOptions) as unknown as Db)
      dbOfClient.set(client, db)
      let isBroken = false
      try {
        await client.query('begin')
        const result = await work(db, (script) => client.query(script))
        const { command } = await client.query('commit')
        if (command !== 'COMMIT') throw new Error('A statement in the transaction had failed')
        return result
      } catch (error) {
        await client.query('rollback').catch(() => (isBroken = true))
        throw error
      } finally {
        client.release(isBroken)
      }
    },
    close: () => pool.end()
  }
}
