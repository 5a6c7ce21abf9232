import { sql } from 'drizzle-orm'

import { inTransaction } from '../context'

/** Runs `work`, and counts the rows that it read from a table and its indexes. Unlike time, this repeats. */
export const countingRowsOf = (ctx, table, work) =>
  inTransaction(ctx, async (tx) => {
    const readSoFar = async () => {
      const { rows } = await tx.db.execute(sql`
        select sum(pg_stat_get_xact_tuples_returned(oid))::int as total
        from pg_class where starts_with(relname, ${table})`)
      return rows[0].total
    }
    const before = await readSoFar()
    const result = await work(tx)
    return { result, rowsRead: (await readSoFar()) - before }
  })
