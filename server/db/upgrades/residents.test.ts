import { randomUUID } from 'node:crypto'

import { expect, onTestFinished, test } from 'vitest'

import { databaseBefore } from '../../testing/database'
import { startTestServer } from '../../testing/server'
import { migrate } from '../migrate'

const [ownerId, oldId, firstId, lateId, propertyId] = Array.from({ length: 5 }, () => randomUUID())

/** A PG of two beds: one accepted resident, one lapsed hold, and three invitations, one expired. */
const stored = `
  insert into users (id, role, name, phone, created_at) values
    ('${ownerId}', 'owner', 'Omkar', '+919845000001', now()),
    ('${oldId}', 'tenant', 'Asha', '+919845000002', now()),
    ('${firstId}', 'tenant', 'First', '+919845000003', now()),
    ('${lateId}', 'tenant', 'Late', '+919845000004', now());
  insert into properties (id, owner_id, title, type, description, address, area, city, city_key,
    postal_code, lat, lng, rent_monthly, deposit, amenities, amenity_keys, bedrooms, status,
    slot_start, slot_end, created_at)
  values ('${propertyId}', '${ownerId}', 'Lake PG', 'pg', '', '4, Lake Road', 'Hebbal', 'Bengaluru',
    'bengaluru', '560024', 13.03, 77.59, 900000, 0, '{}', '{}', 2, 'available', '09:00', '20:00', now());
  insert into bookings (property_id, owner_id, tenant_id, start_date, end_date, unit, quantity, rent,
    deposit, total, status, source, room, bed, holds_bed, hold_expires_at, created_at)
  select '${propertyId}', '${ownerId}', '${oldId}', current_date - 9, current_date + 200, 'month', 7,
    0, 0, 0, status, source, '1', bed, true, held, now()
  from (values ('active', 'resident', 1, null), ('pending_payment', 'app', 2, now() - interval '1 hour'))
    as stays (status, source, bed, held);
  insert into invitations (kind, owner_id, phone, name, property_id, room, start_date, end_date,
    created_at, expires_at)
  select 'resident', '${ownerId}', phone, name, '${propertyId}', room, current_date - 9,
    current_date + 200, now(), now() + days * interval '1 day'
  from (values ('+919845000005', 'Expired', '4', -1), ('+919845000003', 'First', '2', 9),
    ('+919845000004', 'Late', '3', 9)) as invited (phone, name, room, days)`

test.each(['0011', '0020'])(
  'invitations stored before %s take the free beds, and the rest are listed',
  async (migration) => {
    const database = await databaseBefore(migration)
    await database.transaction((_db, runScript) => runScript(stored))
    await migrate(database)
    const server = await startTestServer({ database, now: new Date().toISOString() })
    onTestFinished(server.close)
    const [owner, old, first, late] = [ownerId, oldId, firstId, lateId].map((id) =>
      server.as({ id })
    )

    const { items, counts } = await owner.get('/residents')
    expect(items).toMatchObject([
      { name: 'Asha', accepted: true, hasBed: true },
      { name: 'First', accepted: false, hasBed: true },
      { name: 'Late', accepted: false, hasBed: false }
    ])
    expect(counts).toEqual({ all: 3, notJoined: 2, withoutBed: 1 })
    expect((await owner.get('/occupancy')).beds).toEqual({ occupied: 2, total: 2 })

    await first.post(`/me/invitations/${items[1].id}/accept`)
    const acceptLate = () => late.try.post(`/me/invitations/${items[2].id}/accept`)
    expect((await acceptLate()).body.error.code).toBe('dates_unavailable')
    await database.db.execute('update properties set bedrooms = 3')
    expect(await owner.patch(`/residents/${items[2].id}`, {})).toMatchObject({ hasBed: true })
    expect((await acceptLate()).status).toBe(200)

    await old.post(`/me/stays/${items[0].id}/disown`)
    expect(await owner.get(`/residents/${items[0].id}`)).toMatchObject({
      name: 'Asha',
      declined: true
    })
  }
)
