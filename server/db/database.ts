import { hash } from 'node:crypto'

import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm'
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
import { LRUCache } from 'lru-cache'
import type { Pool } from 'pg'

/** What a raw query gives on both drivers. */
interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>
}
/** Without Drizzle's transactions, which do not keep to one connection of ours. */
export type Db = Omit<PgDatabase<RowsResult>, 'transaction'>

export const drizzleOptions = { casing: 'snake_case' } as const

/** Runs several SQL statements at once, which a query with parameters cannot. */
export type RunScript = (script: string) => Promise<unknown>

export type TransactionWork<Result> = (db: Db, runScript: RunScript) => Promise<Result>

/** For work whose statements may take longer than a request's. */
export interface LongWork {
  statementDeadline: number
  /** Keeps its connection while it waits, and is never run twice. Not for a request's work. */
  waitsForLocks?: boolean
}

export interface Database {
  db: Db
  /** Opens connections for quick statements, apart from the requests'. Null on the embedded database. */
  openPool: ((size: number) => Pool) | null
  /** Work that meets a held lock is undone and run once more. */
  transaction<Result>(work: TransactionWork<Result>, long?: LongWork): Promise<Result>
  close(): Promise<void>
}

/** The row of a statement that always gives one, such as an insert. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The statement returned no row')
  return row
}

/** The constraint that a failed statement broke, if that is why it failed. */
export const brokenConstraint = (error: unknown): string | undefined =>
  (error as { cause?: { constraint?: string } }).cause?.constraint

/**
 * Builds a Drizzle query once for each connection rather than once for each call, which costs more
 * than running a simple one. `.prepare('name')` also reuses the plan; `.prepare('')` plans afresh,
 * which a query needs when its best plan depends on its values.
 */
export function builtOnce<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>()
  return (db) => {
    const query = queries.get(db) ?? build(db)
    queries.set(db, query)
    return query
  }
}

interface Preparable<Result> {
  prepare(name: string): { execute(values: { id: string }): Promise<Result> }
}

/** `builtOnce` for a statement whose only value is an id. */
export function preparedForId<Result>(
  name: string,
  build: (db: Db, id: Placeholder) => Preparable<Result>
): (ctx: { db: Db }, id: string) => Promise<Result> {
  const statement = builtOnce((db) => build(db, sql.placeholder('id')).prepare(name))
  return ({ db }, id) => statement(db).execute({ id })
}

const queriesByShape = builtOnce(() => new LRUCache<string, object>({ max: 2000 }))

/**
 * `builtOnce` for a query whose SQL varies. `shape` must differ whenever the SQL does, and `build`
 * is given a statement name for it.
 */
export function builtForShape<Query extends object>(
  db: Db,
  shape: string,
  build: (name: string) => Query
): Query {
  const queries = queriesByShape(db)
  const query = queries.get(shape) ?? build(hash('sha1', shape))
  queries.set(shape, query)
  return query as Query
}

/** The values of a prepared insert, each under its column's name. */
export const placeholders = <Name extends string>(...names: Name[]): Record<Name, Placeholder> =>
  Object.fromEntries(names.map((name) => [name, sql.placeholder(name)])) as never

/**
 * The rows whose key is in the named list and that pass `check`. The subquery hides the list's length,
 * for which a statement would be planned afresh each time. `is true` keeps the planner on the key's
 * index, since the check's, such as one by owner, can hold any number of rows.
 */
export function keyIsAmong(key: Column, listName: string, check?: SQL): SQL {
  const type = sql.raw(`${key.getSQLType()}[]`)
  const isListed = sql`${key} = any((select ${sql.placeholder(listName)}::${type})::${type})`
  return check ? sql`${isListed} and (${check}) is true` : isListed
}
