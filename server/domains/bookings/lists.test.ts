import { sql } from 'drizzle-orm'
import { expect, test } from 'vitest'

import { actorOf } from '../../actor'
import { addBooking } from '../../testing/bookings'
import { addListing } from '../../testing/listings'
import { countingRowsOf } from '../../testing/rows-read'
import { useServer } from '../../testing/use-server'
import { pageOfBookings } from './queries'

const server = useServer()

test('a property’s residents are paged and counted without reading its history', async () => {
  const [owner, tenant] = [await server.person('owner'), await server.person('tenant')]
  const pg = await addListing(server, owner, { type: 'pg', bedrooms: 5 })
  for (const bed of [1, 2, 3]) await addBooking(server, pg, tenant, { bed })
  await addBooking(server, await addListing(server, owner), tenant)
  await server.ctx.db.execute(sql`
    insert into bookings (property_id, owner_id, tenant_id, start_date, end_date, unit, quantity,
      rent, deposit, total, status, bed, holds_bed, created_at)
    select ${pg.id}, ${owner.id}, ${tenant.id}, date '2015-01-01' + day, date '2015-02-01' + day,
      'month', 1, 0, 0, 0, 'completed', 1, false, now()
    from generate_series(1, 3000) as day`)
  await server.ctx.db.execute(sql`analyze bookings`)

  const query = { period: 'active', propertyId: pg.id, limit: 2 }
  const path = `/bookings?${new URLSearchParams(query)}`
  const first = await owner.get(path)
  const second = await owner.get(`${path}&cursor=${first.nextCursor}`)
  expect([first.count, first.items.length, second.items.length]).toEqual([3, 2, 1])
  expect(await (await server.person('owner')).get(path)).toMatchObject({ items: [], count: 0 })

  for (const each of [query, { limit: 20 }]) {
    const { rowsRead } = await countingRowsOf(server.ctx, 'bookings', (tx) =>
      pageOfBookings(tx, actorOf(owner), each)
    )
    expect(rowsRead).toBeLessThan(100)
  }
})
