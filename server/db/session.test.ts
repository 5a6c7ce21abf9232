import { inArray, sql } from 'drizzle-orm'
import { expect, it } from 'vitest'

import { inTransaction } from '../context'
import { onPostgres } from '../testing/database'
import { useServer } from '../testing/use-server'
import { users } from './schema/accounts'
import { MAX_PREPARED_STATEMENTS } from './session'

const server = useServer()

it.runIf(onPostgres)('prepares a connection’s statements once each, up to a limit', async () => {
  const { id } = await server.person('tenant')
  await inTransaction(server.ctx, async ({ db }) => {
    const find = (listLength) =>
      db
        .select({ id: users.id })
        .from(users)
        .where(inArray(users.id, Array(listLength).fill(id)))
    const countPrepared = async () =>
      (await db.execute(sql`select from pg_prepared_statements`)).rows.length

    const atFirst = await countPrepared()
    for (const length of [2, 2, 2]) await find(length)
    expect(await countPrepared()).toBe(atFirst + 1)

    for (let length = 1; length < MAX_PREPARED_STATEMENTS + 20; length++) {
      expect(await find(length)).toEqual([{ id }])
    }
    expect(await countPrepared()).toBeLessThanOrEqual(atFirst + MAX_PREPARED_STATEMENTS)
  })
})
