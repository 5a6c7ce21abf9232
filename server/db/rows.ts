import { eq, getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'

import { builtForShape, onlyRow, type Db } from './database'

/*
 * Writes of one row, prepared once for each set of columns: building a statement over a wide table
 * costs more than running it. The code, and never a request, must decide that set.
 */

type Values = Record<string, unknown>

/** Drizzle's own encoding of a placeholder fails on null, so the values come encoded. */
function encoded(table: PgTable, values: Values): Values {
  const columns = getTableColumns(table)
  const given: Values = {}
  for (const [name, value] of Object.entries(values)) {
    const column = columns[name]
    if (!column || column.generated || value === undefined) continue
    given[name] = value === null ? null : column.mapToDriverValue(value)
  }
  return given
}

const placeholdersFor = (values: Values): Record<string, SQL> =>
  Object.fromEntries(Object.keys(values).map((name) => [name, sql`${sql.placeholder(name)}`]))

const shapeOf = (verb: string, table: PgTable, values: Values): string =>
  `${verb} ${getTableName(table)} ${Object.keys(values).sort()}`

export async function insertRow<Table extends PgTable>(
  db: Db,
  table: Table,
  values: Table['$inferInsert']
): Promise<Table['$inferSelect']> {
  const given = encoded(table, values)
  const statement = builtForShape(db, shapeOf('insert', table, given), (name) =>
    db.insert<PgTable>(table).values(placeholdersFor(given)).returning().prepare(name)
  )
  return onlyRow(await statement.execute(given))
}

export async function updateRow<Table extends PgTable & { id: PgColumn }>(
  db: Db,
  table: Table,
  id: string,
  changes: Partial<Table['$inferInsert']>
): Promise<Table['$inferSelect']> {
  const given = encoded(table, changes)
  const statement = builtForShape(db, shapeOf('update', table, given), (name) =>
    db
      .update<PgTable>(table)
      .set(placeholdersFor(given))
      .where(eq(table.id, sql.placeholder('id')))
      .returning()
      .prepare(name)
  )
  return onlyRow(await statement.execute({ ...given, id }))
}
