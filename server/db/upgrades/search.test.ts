import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test } from 'vitest'

import { databaseBefore } from '../../testing/database'
import { startTestServer } from '../../testing/server'
import { migrate } from '../migrate'

test('listings stored by 0.2.0 are found as before, and by their address and state', async () => {
  const database = await databaseBefore('0011')
  const rowsOf = async (statement) => (await database.db.execute(statement)).rows
  await rowsOf(sql`
    with owner as (
      insert into users (role, name, created_at) values ('owner', 'Omkar', now()) returning id)
    insert into properties (owner_id, title, type, description, address, area, area_key, city,
      city_key, postal_code, lat, lng, rent_monthly, deposit, amenities, amenity_keys, bedrooms,
      status, created_at)
    select owner.id, title, 'flat', '', address, area, area_key, city, lower(city), code, lat, lng,
      100, 0, '{२ बालकनी}', '{२बालकनी}', 1, status, now()
    from owner, (values
      ('Coast', '3, O.M.R.', 'Navalur', 'navalur', 'Chennai', '600130', 12.8, 80.2, 'available'),
      ('Draft', '4, OMR', 'Navalur', 'navalur', 'Chennai', '600130', 12.8, 80.2, 'draft'),
      ('Ward', '5', 'वार्ड ७', 'वार्ड७', 'Panaji', '403001', 15.5, 73.8, 'available')
    ) as homes (title, address, area, area_key, city, code, lat, lng, status)`)
  const typed = () =>
    rowsOf(sql`select title, address, area, city, amenities from properties order by title`)
  const stored = await typed()

  await migrate(database)
  const server = await startTestServer({ database })
  onTestFinished(server.close)
  const tenant = await server.person('tenant')
  const found = async (query) =>
    (await tenant.get(`/properties?${new URLSearchParams(query)}`)).items.map(({ title }) => title)

  expect(await typed()).toEqual(stored)
  for (const q of ['Navalur', 'OMR', 'Tamil Nadu']) expect(await found({ q }), q).toEqual(['Coast'])
  for (const q of ['वार्ड ७', 'Goa']) expect(await found({ q }), q).toEqual(['Ward'])
  expect(await found({ amenities: '२ बालकनी' })).toHaveLength(2)

  await rowsOf(sql`delete from properties`)
  expect(await rowsOf(sql`select id from search_entries`)).toEqual([])
})
