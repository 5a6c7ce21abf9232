import { sql } from 'drizzle-orm'
import { describe, expect, it } from 'vitest'

import { MINUTE } from '@/contract/time'

import { afterCommit, inTransaction } from '../context'
import { onPostgres } from '../testing/database'
import { useServer } from '../testing/use-server'
import { UNHURRIED } from './deadlines'

const server = useServer()

const addToName = ({ db }, { id }, letter) =>
  db.execute(sql`update users set name = name || ${letter} where id = ${id}`)

/** Holds a person's row until `work` has met the lock, given up, and come back to wait. */
async function whileLocked(person, work) {
  let result
  const waitingAgain = sql`select from pg_stat_activity where datname = current_database()
    and wait_event_type = 'Lock' and query_start < clock_timestamp() - interval '600 ms'`
  const hold = async (tx) => {
    await addToName(tx, person, '')
    result = work()
    const rows = async () => (await server.ctx.db.execute(waitingAgain)).rows
    await expect.poll(rows, { timeout: 30_000 }).toHaveLength(1)
  }
  await inTransaction(server.ctx, hold, UNHURRIED)
  return result
}

describe.runIf(onPostgres)('work that meets a held lock', () => {
  it.each([undefined, { statementDeadline: MINUTE }])(
    'takes effect, and is announced, once, given %j',
    async (long) => {
      const [free, held] = [await server.person('tenant'), await server.person('tenant')]
      const announced = []
      let tries = 0
      await whileLocked(held, () =>
        inTransaction(
          server.ctx,
          async (tx) => {
            const attempt = ++tries
            afterCommit(tx, () => announced.push(attempt))
            await addToName(tx, free, '!')
            await addToName(tx, held, '!')
          },
          long
        )
      )
      expect(announced).toEqual([2])
      for (const each of [free, held]) expect((await each.get('/me')).name).toBe(`${each.name}!`)
    }
  )

  it('waits too when it is a single statement', async () => {
    const held = await server.person('tenant')
    await whileLocked(held, async () => addToName(server.ctx, held, '!'))
    expect((await held.get('/me')).name).toBe(`${held.name}!`)
  })

  it('writes nothing from a branch that goes on while it is undone', async () => {
    const person = await server.person('tenant')
    let branch
    const undone = inTransaction(server.ctx, async (tx) => {
      branch = tx.db.execute(sql`select`).then(() => addToName(tx, person, '!'))
      branch.catch(() => {})
      throw new Error('Refused')
    })
    await expect(undone).rejects.toThrow('Refused')
    await expect(branch).rejects.toThrow()
    expect((await person.get('/me')).name).toBe(person.name)
  })
})
