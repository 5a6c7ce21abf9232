import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'

// Node reads one JSON value several times faster than a typed column for each of its fields.

export type Fields = Record<string, SQLWrapper>

export const selecting = (fields: Fields): SQL =>
  sql`select ${sql.join(
    Object.entries(fields).map(([name, value]) => sql`${value} as ${sql.identifier(name)}`),
    sql`, `
  )}`

export const jsonOf = <Shape>(fields: Fields): SQL<Shape> =>
  sql`(select row_to_json(fields) from (${selecting(fields)}) as fields)`

/** An object for each row, in their order. `source` is the query from `from` on. */
export const jsonListOf = <Shape>(fields: Fields, source: SQL): SQL<Shape[]> =>
  sql`to_json(array(select fields from (${selecting(fields)} ${source}) as fields))`

export const columnsNamed = (table: PgTable, names: string[]): Fields =>
  Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(([name]) => names.includes(name))
  )

/** To select values that bring their own tables. */
export const ONE_ROW = sql`(select) as one_row`

export const dateOrNull = (instant: string | null): Date | null =>
  instant ? new Date(instant) : null
