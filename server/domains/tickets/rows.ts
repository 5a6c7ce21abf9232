import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { builtOnce, onlyRow, type Db } from '../../db/database'
import {
  ticketEvents,
  tickets,
  type NewTicketRow,
  type TicketEventRow,
  type TicketRow
} from '../../db/schema/tickets'

type Values = Record<string, unknown>

/**
 * A write whose columns vary, built once for each set of them. Building a statement over this
 * table costs more than running it.
 */
function writeOfAnyColumns(
  build: (db: Db, columns: Record<string, SQL>, name: string) => Prepared,
  name: string
): (tx: Context, values: Values) => Promise<TicketRow> {
  const built = new Map<string, (db: Db) => Prepared>()
  return async (tx, values) => {
    const names = Object.keys(values).filter((column) => values[column] !== undefined)
    const key = names.sort().join()
    const statementName = `${name}_${built.size}`
    const statement =
      built.get(key) ?? builtOnce((db) => build(db, placeholdersFor(names), statementName))
    built.set(key, statement)
    return onlyRow(await statement(tx.db).execute(values))
  }
}

interface Prepared {
  execute: (values: Values) => Promise<TicketRow[]>
}

const placeholdersFor = (names: string[]): Record<string, SQL> =>
  Object.fromEntries(names.map((name) => [name, sql`${sql.placeholder(name)}`]))

export const insertTicket: (tx: Context, values: NewTicketRow) => Promise<TicketRow> =
  writeOfAnyColumns(
    (db, columns, name) =>
      db
        .insert(tickets)
        .values(columns as Record<keyof NewTicketRow, SQL>)
        .returning()
        .prepare(name),
    'insert_ticket'
  )

export const updateTicket: (
  tx: Context,
  changes: Partial<NewTicketRow> & { id: string }
) => Promise<TicketRow> = writeOfAnyColumns(
  (db, { id, ...columns }, name) =>
    db
      .update(tickets)
      .set(columns)
      .where(eq(tickets.id, id as SQL))
      .returning()
      .prepare(name),
  'update_ticket'
)

type NewEvent = Omit<TicketEventRow, 'sequence'>

const eventInsert = builtOnce((db) => {
  const names = Object.keys(getTableColumns(ticketEvents)).filter((name) => name !== 'sequence')
  return db
    .insert(ticketEvents)
    .values(placeholdersFor(names) as Record<keyof NewEvent, SQL>)
    .prepare('insert_ticket_event')
})

export async function insertEvent(tx: Context, event: NewEvent): Promise<void> {
  await eventInsert(tx.db).execute(event)
}
