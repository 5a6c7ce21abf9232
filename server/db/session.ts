import { hash } from 'node:crypto'

import { drizzle } from 'drizzle-orm/node-postgres'
import type pg from 'pg'

import { drizzleOptions, type Db } from './database'
import { answeredWithin } from './pool'
import { breaksConnection, classifyFailure, DatabaseUnavailable } from './unavailable'

export type Query = (
  statement: string | pg.QueryConfig,
  values?: unknown[]
) => Promise<pg.QueryResult>

export const dbOver = (query: Query): Db =>
  drizzle({ client: { query } as pg.PoolClient, ...drizzleOptions }) as unknown as Db

/** One connection, and the Drizzle that runs on it. */
export interface Session {
  client: pg.PoolClient
  db: Db
  query: Query
  /** `answerDeadline` replaces the pool's for the statements of `work`. */
  transact<Result>(
    begin: string,
    work: () => Promise<Result>,
    answerDeadline?: number
  ): Promise<Result>
  /** Forgets the last borrower. */
  reset(): void
  /** Gives the connection back to the pool, or closes it if it is broken. */
  release(): void
}

/** A list's length changes a statement's text, so without a limit they could fill PostgreSQL's memory. */
export const MAX_PREPARED_STATEMENTS = 500

/** Names each of a connection's statements after its text, so that PostgreSQL parses it once. */
function statementNamer(): (statement: string | pg.QueryConfig) => string | pg.QueryConfig {
  const names = new Map<string, string>()
  return (statement) => {
    if (typeof statement === 'string' || statement.name !== undefined) return statement
    const { text } = statement
    if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS) {
      names.set(text, hash('sha1', text))
    }
    return { ...statement, name: names.get(text) }
  }
}

export function sessionOn(client: pg.PoolClient): Session {
  const named = statementNamer()
  let begun: Promise<unknown> | undefined
  let deadline: number | undefined
  let firstFailure: unknown
  let isBroken = false

  function noteFailure(error: Error): never {
    const failure = classifyFailure(error)
    firstFailure ??= failure
    isBroken ||= breaksConnection(failure)
    throw failure
  }

  const send: Query = (statement, values) =>
    client
      .query(deadline ? answeredWithin(deadline, statement) : statement, values)
      .catch(noteFailure)

  const query: Query = async (statement, values) => {
    // A branch of failed work could otherwise write after the rollback.
    if (firstFailure) throw firstFailure
    // BEGIN is not waited for, so each statement fails with it.
    return (
      await Promise.all([begun, send(values?.length ? named(statement) : statement, values)])
    )[1]
  }

  return {
    client,
    db: dbOver(query),
    query,
    async transact(begin, work, answerDeadline) {
      try {
        void (begun = send(begin)).catch(() => {})
        deadline = answerDeadline
        const result = await work()
        const { command } = await query('commit')
        if (command !== 'COMMIT') throw firstFailure
        return result
      } catch (error) {
        firstFailure ??= error
        await send('rollback').catch(() => (isBroken = true))
        throw firstFailure instanceof DatabaseUnavailable ? firstFailure : error
      }
    },
    reset: () => (begun = deadline = firstFailure = undefined),
    release: () => client.release(isBroken)
  }
}
