import { expect, it } from 'vitest'

import { actorOf } from '../../actor'
import { countingRowsOf } from '../../testing/rows-read'
import { COPIES, multiply } from '../../testing/ticket-copies'
import { act, addHousehold, repair } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { candidatesFor } from './candidate-queries'

const server = useServer()

it('rates someone from a few rows, however many repairs they have done', async () => {
  const { owner, tenant, plumber, report } = await addHousehold(server)
  await multiply(
    server,
    await act(tenant, await repair(owner, plumber, await report()), 'rating', { rating: 4 })
  )
  const { result, rowsRead } = await countingRowsOf(server.ctx, 'tickets', (tx) =>
    candidatesFor(tx, actorOf(owner))
  )
  expect(result.find(({ id }) => id === plumber.id).rating).toBe(4)
  expect(rowsRead).toBeLessThan(COPIES / 30)
}, 60_000)
