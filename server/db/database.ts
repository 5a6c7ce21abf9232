import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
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
