import type pg from 'pg'
import type { Logger } from 'pino'

import type { Database, LongWork } from './database'
import { deadlines } from './deadlines'
import { answeredWithin, openPool } from './pool'
import { createQueue, type Place } from './queue'
import { dbOver, sessionOn, type Query, type Session } from './session'
import { DatabaseUnavailable, isLockTimeout } from './unavailable'

const LOCK_WAITERS_SHARE = 1 / 4

const BEGIN_SECOND_TRY = `begin; set local lock_timeout = ${deadlines.secondLockWait}`

// A process id can be used again after a restart, or on the standby.
const BACKEND = `pid || ' ' || extract(epoch from pg_postmaster_start_time())`

type Use<Result> = (session: Session) => Promise<Result>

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

  const transact = <Result>(begin: string, use: Use<Result>, place?: Place) =>
    borrow((session) => session.transact(begin, () => use(session)), place)

  /**
   * Work that meets a held lock is undone, gives its connection back, and runs again among the few
   * that may wait. So no number of waiters can keep the pool.
   */
  function tryAgainIfLocked<Result>(error: unknown, use: Use<Result>): Promise<Result> {
    if (!isLockTimeout(error)) throw error
    return forLock(() => transact(BEGIN_SECOND_TRY, use, 'front'))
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

  const transactAtLength = <Result>({ statementDeadline }: LongWork, use: Use<Result>) =>
    borrow(async (session) => {
      const { rows } = await session.query(`select ${BACKEND} as id from pg_backend_pid() as pid`)
      const check = () => dropIfEnded(session, rows[0].id).catch(() => {})
      const watch = setInterval(check, deadlines.pingEvery)
      const begin = `begin; set local statement_timeout = ${statementDeadline}; set local lock_timeout = 0`
      return session
        .transact(begin, () => use(session), statementDeadline + deadlines.answerMargin)
        .finally(() => clearInterval(watch))
    })

  return {
    db: dbOver(query),
    openPool: (size) =>
      openPool(url, log, { size, lockDeadline: deadlines.ping, answerDeadline: deadlines.ping }),
    transaction(work, long) {
      const use = (session: Session) => work(session.db, session.query)
      if (long) return transactAtLength(long, use)
      return transact('begin', use).catch((error) => tryAgainIfLocked(error, use))
    },
    close: () => pool.end()
  }
}
