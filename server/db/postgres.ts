import type pg from 'pg'
import type { Logger } from 'pino'

import type { Database, LongWork } from './database'
import { deadlines } from './deadlines'
import { answeredWithin, openPool } from './pool'
import { createQueue, type Place } from './queue'
import { dbOver, sessionOn, type Query, type Session } from './session'
import { DatabaseUnavailable, isLockTimeout } from './unavailable'

const LOCK_WAITERS_SHARE = 1 / 4

// A process id can be used again after a restart, or on the standby.
const BACKEND = `pid || ' ' || extract(epoch from pg_postmaster_start_time())`

type Use<Result> = (session: Session) => Promise<Result>

interface Patience {
  /** In place of the pool's. */
  lockWait?: number
  long?: LongWork
}

export function connectToPostgres(url: string, log: Logger, poolSize = 16): Database {
  const borrowed = new Set<pg.PoolClient>()
  const sessions = new WeakMap<pg.PoolClient, Session>()
  const pool = openPool(url, log, {
    size: poolSize,
    lockDeadline: deadlines.firstLockWait,
    answerDeadline: deadlines.statement + deadlines.answerMargin,
    isInUse: (client) => borrowed.has(client)
  })
  const forConnection = createQueue(poolSize, 'No connection is free')
  const forLock = createQueue(Math.ceil(poolSize * LOCK_WAITERS_SHARE), 'Too many wait for locks')

  const borrow = <Result>(use: Use<Result>, place?: Place): Promise<Result> =>
    forConnection(async () => {
      const client = await pool.connect().catch((error: Error) => {
        throw new DatabaseUnavailable(error)
      })
      const session = sessions.get(client) ?? sessionOn(client)
      sessions.set(client, session)
      borrowed.add(client)
      session.reset()
      try {
        return await use(session)
      } finally {
        borrowed.delete(client)
        session.release()
      }
    }, place)

  /**
   * Work that meets a held lock is undone, gives its connection back, and runs again among the few
   * that may wait. So no number of waiters can keep the pool.
   */
  function tryAgainIfLocked<Result>(
    error: unknown,
    use: Use<Result>,
    long?: LongWork
  ): Promise<Result> {
    if (!isLockTimeout(error) || long?.waitsForLocks) throw error
    const secondTry = { lockWait: deadlines.secondLockWait, long }
    return forLock(() => borrow((session) => transact(session, use, secondTry), 'front'))
  }

  const query: Query = (...args) => {
    const use = (session: Session) => session.query(...args)
    return borrow(use).catch((error) => tryAgainIfLocked(error, use))
  }

  /**
   * A long statement and a dead connection are both silent. PostgreSQL ends a transaction that it
   * hears nothing from, so another connection can tell them apart.
   */
  async function dropIfEnded({ client }: Session, backend: string): Promise<void> {
    const { rowCount } = await query(`select from pg_stat_activity where ${BACKEND} = $1`, [
      backend
    ])
    if (!rowCount) await client.query(answeredWithin(1, 'select'))
  }

  async function transact<Result>(
    session: Session,
    use: Use<Result>,
    { lockWait, long }: Patience
  ): Promise<Result> {
    const begin = lockWait === undefined ? 'begin' : `begin; set local lock_timeout = ${lockWait}`
    if (!long) return session.transact(begin, () => use(session))

    const { rows } = await session.query(`select ${BACKEND} as id from pg_backend_pid() as pid`)
    const check = () => dropIfEnded(session, rows[0].id).catch(() => {})
    const watch = setInterval(check, deadlines.pingEvery)
    const beginLong = `${begin}; set local statement_timeout = ${long.statementDeadline}`
    return session
      .transact(beginLong, () => use(session), long.statementDeadline + deadlines.answerMargin)
      .finally(() => clearInterval(watch))
  }

  return {
    db: dbOver(query),
    openPool: (size) =>
      openPool(url, log, { size, lockDeadline: deadlines.ping, answerDeadline: deadlines.ping }),
    transaction(work, long) {
      const use = (session: Session) => work(session.db, session.query)
      const lockWait = long?.waitsForLocks ? long.statementDeadline : undefined
      return borrow((session) => transact(session, use, { lockWait, long })).catch((error) =>
        tryAgainIfLocked(error, use, long)
      )
    },
    close: () => pool.end()
  }
}
