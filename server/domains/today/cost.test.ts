import { expect, it } from 'vitest'

import { DAY } from '@/contract/time'

import { actorOf } from '../../actor'
import { addListing } from '../../testing/listings'
import { countingRowsOf } from '../../testing/rows-read'
import { COPIES, multiply } from '../../testing/ticket-copies'
import { act, addHousehold, addTradesperson, repair } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { todayOf } from './service'

const server = useServer()

const backlogs = {
  async 'turned down'({ owner }, ticket) {
    await act(owner, ticket, 'assign', { assigneeId: (await addTradesperson(server, owner)).id })
    return act(owner, ticket, 'turn-down')
  },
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
    await multiply(server, await backlogs[backlog](household, await report()))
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
