import { eq, getTableColumns, sql } from 'drizzle-orm'
import { expect, it } from 'vitest'

import { DAY } from '@/contract/time'

import { actorOf } from '../../actor'
import { tickets } from '../../db/schema/tickets'
import { addListing } from '../../testing/listings'
import { countingRowsOf } from '../../testing/rows-read'
import { act, addHousehold, repair } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { todayOf } from './service'

const server = useServer()

const COPIES = 3000

async function multiply({ id }) {
  const { db } = server.ctx
  const [row] = await db.select().from(tickets).where(eq(tickets.id, id))
  const written = Object.entries(getTableColumns(tickets)).filter(([, { generated }]) => !generated)
  const copy = Object.fromEntries(written.map(([name]) => [name, row[name]]))
  for (let done = 0; done < COPIES; done += 500) {
    const numbers = Array.from({ length: 500 }, (_, index) => 1000 + done + index)
    await db.insert(tickets).values(numbers.map((number) => ({ ...copy, id: undefined, number })))
  }
  await db.execute(sql`analyze tickets`)
}

const backlogs = {
  completed: ({ owner, plumber }, ticket) => repair(owner, plumber, ticket),
  'unassigned and overdue': (_household, ticket) => ticket,
  'assigned and overdue': ({ owner, plumber }, ticket) =>
    act(owner, ticket, 'assign', { assigneeId: plumber.id })
}

it.each(Object.keys(backlogs))(
  'reads a few hundred rows for anyone on the team, with thousands of tickets %s',
  async (backlog) => {
    const household = await addHousehold(server)
    const { owner, listing, plumber, report } = household
    const elsewhere = await addListing(server, owner)
    await multiply(await backlogs[backlog](household, await report()))
    server.clock.advance(3 * DAY)

    const managerOf = ({ id }) => ({ ...plumber, role: 'staff', ownerId: owner.id, manages: [id] })
    const team = {
      owner: { ...owner, role: 'owner' },
      'its manager': managerOf(listing),
      'another manager': managerOf(elsewhere)
    }
    for (const [who, person] of Object.entries(team)) {
      const { rowsRead } = await countingRowsOf(server.ctx, 'tickets', (tx) =>
        todayOf(tx, actorOf(person))
      )
      expect.soft(rowsRead, who).toBeLessThan(COPIES / 3)
    }
  },
  60_000
)
