import { asc, sql } from 'drizzle-orm'
import { expect, onTestFinished, test } from 'vitest'

import { movableClock } from '../../testing/clock'
import { databaseBefore } from '../../testing/database'
import { addListings, idsOf } from '../../testing/listings'
import { startTestServer } from '../../testing/server'
import { migrate } from '../migrate'
import { properties } from '../schema/properties'

test('listings stored by 0.1.0 stay whole, and are found as before', async () => {
  const database = await databaseBefore('0010_search_entries.sql')
  const { rows } = await database.db.execute(
    sql`insert into users (role, name, created_at) values ('owner', 'Omkar Owner', now()) returning id`
  )
  const [owner] = rows
  const [flat, pg] = await addListings({ ctx: database, clock: movableClock() }, owner, [
    { amenities: ['Wi-Fi', 'Roof terrace'], verified: true },
    { type: 'pg', city: 'Pune', area: null, postalCode: '411045', lat: 18.56, lng: 73.78 },
    { status: 'draft' },
    { archivedAt: new Date() }
  ])
  const everyRow = () => database.db.select().from(properties).orderBy(asc(properties.id))
  const stored = await everyRow()

  await migrate(database)
  const server = await startTestServer({ database })
  onTestFinished(server.close)
  const found = async (query) => idsOf((await server.as(owner).get(`/properties?${query}`)).items)

  expect(await everyRow()).toEqual(stored)
  expect((await found('')).sort()).toEqual([flat.id, pg.id].sort())
  expect(await found('q=Bangalore&amenities=wifi,roof terrace&verified=true')).toEqual([flat.id])
  expect(await found('bounds=18.55,73.77,18.57,73.79')).toEqual([pg.id])

  await server.as(owner).delete(`/properties/${pg.id}`)
  expect(await found('')).toEqual([flat.id])
})
