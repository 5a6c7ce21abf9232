import { hash } from 'node:crypto'

import {
  getTableColumns,
  sql,
  type Column,
  type GetColumnData,
  type Param,
  type Placeholder,
  type SQL,
  type SQLWrapper
} from 'drizzle-orm'
import { PgDialect, type PgTable } from 'drizzle-orm/pg-core'
import mapValues from 'lodash/mapValues'
import { LRUCache } from 'lru-cache'

import type { Json } from '@/contract/endpoint'

import { drizzleOptions, type Db } from './database'
import { instantReader, withIsoText } from './instants'

/*
 * For search, listing detail, slots, the two inboxes and the sign-in check, where building a query
 * and decoding its columns cost Node more than PostgreSQL spends on it, and for the few statements
 * that nearly every write runs. All else is plain Drizzle.
 */

/** A placeholder for each value. The query's callers must give exactly these. */
export type Placeholders<Values> = {
  [Name in keyof Values & string]-?: Placeholder<Name, Values[Name]>
} & { readonly [values]?: Values }
declare const values: unique symbol

interface Preparable<Result> {
  toSQL(): { sql: string }
  prepare(name: string): Statement<Result>
}

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>
}

interface Options {
  /** For a query whose best plan depends on its values. */
  planEachTime?: boolean
}

const MAX_SHAPES = 2000

const placeholders = new Proxy({}, { get: (_target, name: string) => sql.placeholder(name) })

/**
 * A query that is built once for each connection and shape. A shape is plain JSON, and is all that
 * `build` may look at. The code, and never a request's text, must decide its range.
 */
export function preparedByShape<Values extends object, Shape, Result>(
  build: (db: Db, values: Placeholders<Values>, shape: Shape) => Preparable<Result>,
  { planEachTime }: Options = {}
): (ctx: { db: Db }, shape: Shape, values: Values) => Promise<Result> {
  const byConnection = new WeakMap<Db, LRUCache<string, Statement<Result>>>()
  return ({ db }, shape, values) => {
    const statements = byConnection.get(db) ?? new LRUCache({ max: MAX_SHAPES })
    byConnection.set(db, statements)
    const key = JSON.stringify(shape)
    let statement = statements.get(key)
    if (!statement) {
      const query = build(db, placeholders as Placeholders<Values>, shape)
      statement = query.prepare(planEachTime ? '' : hash('sha1', query.toSQL().sql))
      statements.set(key, statement)
    }
    return statement.execute(values as Record<string, unknown>)
  }
}

/** A query that is built once for each connection. */
export function prepared<Values extends object, Result>(
  build: (db: Db, values: Placeholders<Values>) => Preparable<Result>,
  options?: Options
): (ctx: { db: Db }, values: Values) => Promise<Result> {
  const run = preparedByShape<Values, null, Result>(build, options)
  return (ctx, values) => run(ctx, null, values)
}

/**
 * The rows whose key is in the list and that pass `check`. The subquery hides the list's length, for
 * which a statement would be planned afresh each time. `is true` keeps the planner on the key's
 * index, since the check's, such as one by owner, can hold any number of rows.
 */
export function isAmong(
  key: Column,
  list: Placeholder<string, string[]> | Param<string[]>,
  check?: SQL
): SQL {
  const type = sql.raw(`${key.getSQLType()}[]`)
  const isListed = sql`${key} = any((select ${list}::${type})::${type})`
  return check ? sql`${isListed} and (${check}) is true` : isListed
}

export type Fields = Record<string, Column | SQL>

export type Row<F extends Fields> = {
  [Name in keyof F]: F[Name] extends Column
    ? GetColumnData<F[Name]>
    : F[Name] extends SQL<infer T>
      ? T
      : never
}

/** What PostgreSQL's JSON gives for these fields, in which an instant is a string. */
export type JsonRow<F extends Fields> = { [Name in keyof F]: Json<Row<F>[Name]> }

/** Gives a row's columns the types that plain Drizzle would. */
export const rowReader = <F extends Fields>(fields: F) =>
  instantReader(fields) as <R extends JsonRow<F>>(row: R) => Omit<R, keyof F> & Row<F>

export const selecting = (fields: Record<string, SQLWrapper>): SQL =>
  sql`select ${sql.join(
    Object.entries(fields).map(([name, value]) => sql`${value} as ${sql.identifier(name)}`),
    sql`, `
  )}`

const selectingForJson = (fields: Fields): SQL => selecting(mapValues(fields, withIsoText))

/** The fields as one value, which Node reads several times faster than a column for each. */
export const jsonOf = <F extends Fields>(fields: F): SQL<JsonRow<F>> =>
  sql`(select row_to_json(fields) from (${selectingForJson(fields)}) as fields)`

/** An object for each row, in their order. `source` is the query from `from` on. */
export const jsonListOf = <F extends Fields>(fields: F, source: SQL): SQL<JsonRow<F>[]> =>
  sql`to_json(array(select fields from (${selectingForJson(fields)} ${source}) as fields))`

/** A wide row for a plain query, which would otherwise spell out and decode each column every time. */
export function wholeRow<F extends Fields>(fields: F): SQL<Row<F>> {
  const spelledOut = new PgDialect(drizzleOptions).sqlToQuery(jsonOf(fields).inlineParams())
  return sql.raw(spelledOut.sql).mapWith(rowReader(fields))
}

/** A table's columns that a response schema's shape also names. */
export const columnsIn = <Table extends PgTable, Shape extends object>(
  table: Table,
  shape: Shape
): Pick<Table['_']['columns'], keyof Shape & keyof Table['_']['columns']> =>
  Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(([name]) => name in shape)
  ) as never

/** To select values that bring their own tables. */
export const ONE_ROW = sql`(select) as one_row`

export const dateOrNull = (instant: string | null): Date | null =>
  instant ? new Date(instant) : null
