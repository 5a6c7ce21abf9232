import { randomUUID } from 'node:crypto'

import { expect, onTestFinished, test } from 'vitest'

import { databaseBefore } from '../../testing/database'
import { startTestServer } from '../../testing/server'
import { migrate } from '../migrate'

const [ownerId, tenantId, propertyId, bookingId] = Array.from({ length: 4 }, () => randomUUID())

const storedBy020 = `
  insert into users (id, role, name, phone, created_at) values
    ('${ownerId}', 'owner', 'Omkar Owner', '+919845000001', '2027-01-01'),
    ('${tenantId}', 'tenant', 'Asha Tenant', '+919845000002', '2027-01-01');
  insert into properties (id, owner_id, title, type, description, address, city, city_key,
    postal_code, lat, lng, rent_monthly, deposit, amenities, amenity_keys, bedrooms, status,
    slot_start, slot_end, created_at)
  values ('${propertyId}', '${ownerId}', 'Flat', 'flat', '', '4, Lake Road', 'Pune', 'pune',
    '411001', 18.52, 73.86, 100, 0, '{}', '{}', 1, 'available', '09:00', '20:00', '2027-01-01');
  insert into bookings (id, property_id, owner_id, tenant_id, start_date, end_date, unit, quantity,
    rent, deposit, total, status, bed, holds_bed, hold_expires_at, created_at)
  values ('${bookingId}', '${propertyId}', '${ownerId}', '${tenantId}', '2027-02-01', '2027-02-28',
    'month', 1, 100, 0, 100, 'pending_payment', 1, true, '2027-01-06T04:40Z', '2027-01-06T04:25Z')`

test('a hold that 0.2.0 gave counts towards its tenant’s hour', async () => {
  const database = await databaseBefore('0011')
  await database.transaction((_db, runScript) => runScript(storedBy020))
  await migrate(database)
  const server = await startTestServer({ database, now: '2027-01-06T04:30:00Z' })
  onTestFinished(server.close)
  const tenant = server.as({ id: tenantId })
  expect(await tenant.get(`/bookings/${bookingId}`)).toMatchObject({
    status: 'pending_payment',
    releasedAt: null
  })

  const statuses = []
  const stay = { propertyId, startDate: '2027-02-01', unit: 'month', quantity: 1 }
  for (const time of ['05:00', '05:15', '05:30', '05:45']) {
    server.clock.set(`2027-01-06T${time}:00Z`)
    statuses.push((await tenant.try.post('/bookings', stay)).status)
  }
  expect(statuses).toEqual([201, 201, 201, 409])
})
