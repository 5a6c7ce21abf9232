import { randomUUID } from 'node:crypto'

import { expect, onTestFinished, test } from 'vitest'

import { databaseBefore } from '../../testing/database'
import { startTestServer } from '../../testing/server'
import { migrate } from '../migrate'

const THEN = '2027-01-06T04:30:00.000Z'
const [owner, staff, pg, done, started] = Array.from({ length: 5 }, () => randomUUID())

test('work done before payments were recorded is no debt, until the owner says that it is', async () => {
  const database = await databaseBefore('0035_pay_and_schedules.sql')
  await database.transaction((_db, runScript) =>
    runScript(`
      insert into users (id, role, name, owner_id, created_at)
      values ('${owner}', 'owner', 'Omkar', null, now()), ('${staff}', 'staff', 'Ravi', '${owner}', now());
      insert into properties (id, owner_id, title, type, description, address, city, city_key,
        postal_code, lat, lng, rent_monthly, deposit, amenities, amenity_keys, bedrooms, status, created_at)
      values ('${pg}', '${owner}', 'Sunrise PG', 'pg', '', '12 Cross', 'Pune', 'pune', '411045', 18.5,
        73.7, 1, 0, '{}', '{}', 9, 'available', now());
      insert into tickets (id, number, status, labour_cost, completed_at, closed_at,
        owner_id, property_id, assignee_id, category, description, created_at, due_at)
      select id::uuid, number, status, cost, at::timestamptz, at::timestamptz,
        '${owner}', '${pg}', '${staff}', 'other', 'The gate squeaks', '${THEN}', '${THEN}'
      from (values ('${done}', 1, 'completed', 500, '${THEN}'), ('${started}', 2, 'in_progress', 0, null))
        old (id, number, status, cost, at)`)
  )
  await migrate(database)
  const server = await startTestServer({ database, now: THEN })
  onTestFinished(() => server.close())
  const asOwner = server.as({ id: owner })

  expect((await asOwner.get('/payables')).items).toEqual([])
  expect((await asOwner.get('/reports/maintenance')).byPerson).toMatchObject([{ paid: 500 }])
  await asOwner.post(`/tickets/${started}/status`, { status: 'completed', labourCost: 70 })
  await asOwner.post(`/tickets/${done}/costs`, { paidDirectly: 'nothing' })
  expect((await asOwner.get('/payables')).items).toMatchObject([{ name: 'Ravi', due: 570 }])
})
