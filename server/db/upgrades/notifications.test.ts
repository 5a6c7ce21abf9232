import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test } from 'vitest'

import { databaseBefore } from '../../testing/database'
import { startTestServer } from '../../testing/server'
import { migrate, readMigrations } from '../migrate'

const ids = ['owner', 'tenant', 'staff', 'pg', 'ticket', 'visit', 'booking', 'chat', 'session']
const id = Object.fromEntries(ids.map((name) => [name, randomUUID()]))
const nameOf = (value) => ids.find((name) => id[name] === value) ?? null

const RECORDS = `
  insert into users (id, role, name, created_at) values
    (:owner, 'owner', 'Omkar', :then), (:tenant, 'tenant', 'Asha', :then);
  insert into users (id, role, name, owner_id, created_at) values (:staff, 'staff', 'Ravi', :owner, :then);
  insert into sessions (id, user_id, rotated_at, device_token) values (:session, :owner, :then, 'phone');
  insert into properties (id, owner_id, title, type, description, address, city, city_key, postal_code,
    lat, lng, rent_monthly, deposit, amenities, amenity_keys, bedrooms, status, created_at)
  values (:pg, :owner, 'Sunrise PG', 'pg', '', '12 Cross', 'Pune', 'pune', '411045', 18.5, 73.7, 1, 0,
    '{}', '{}', 9, 'available', :then);
  insert into bookings (id, property_id, owner_id, tenant_id, start_date, end_date, unit, quantity,
    rent, deposit, total, status, bed, holds_bed, created_at)
  values (:booking, :pg, :owner, :tenant, '2026-01-01', '2026-01-31', 'month', 1, 1, 0, 1, 'completed',
    1, false, :then);
  insert into tickets (id, owner_id, property_id, number, tenant_id, category, description, status,
    created_at, due_at)
  values (:ticket, :owner, :pg, 1, :tenant, 'plumbing', 'The tap drips', 'submitted', :then, :then);
  insert into ticket_events (ticket_id, actor_id, kind, to_status, at)
  values (:ticket, :staff, 'note', 'submitted', :then);
  insert into visits (id, property_id, owner_id, tenant_id, slot_start, status, choices, live_until,
    listed_until, calendar_uid, history, created_at, ending)
  values (:visit, :pg, :owner, :tenant, :then, 'declined', '{}', :then, :then, :visit,
    '[{"kind": "requested", "by": "tenant", "at": "2026-01-01T04:30:00Z"}]', :then, 'declined');
  insert into conversations (id, property_id, tenant_id, owner_id, last_message_at)
  values (:chat, :pg, :tenant, :owner, :then)`

const filled = (text, quote = '') =>
  text.replace(
    /(?<![\d"]):([a-z]+)/g,
    (_, name) => quote + (id[name] ?? '2026-01-01T04:30:00Z') + quote
  )

/** Each form of link that has been stored: to whom, its category, and the subject that it gains. */
const STORED = [
  ['owner', 'tickets', '/tickets/:ticket', ['ticket', 'ticket', 'pg', ['staff', 'tenant']]],
  ['owner', 'visits', '/visits/:visit', ['visit', 'visit', 'pg', ['tenant']]],
  ['owner', 'visits', '/properties/:pg/visit-review', ['property', 'pg', 'pg', []]],
  ['owner', 'visits', '/requests/visits', ['team', 'owner', null, []]],
  ['owner', 'chat', '/chats/:chat', ['conversation', 'chat', 'pg', ['tenant']]],
  ['owner', 'bookings', '/bookings/:booking', ['booking', 'booking', 'pg', []]],
  [
    'owner',
    'account',
    '/bookings/:booking?about=:tenant',
    ['booking', 'booking', 'pg', ['tenant']]
  ],
  ['owner', 'account', '/staff?about=:staff', ['team', 'owner', null, ['staff']]],
  ['tenant', 'bookings', '/bookings/:booking', ['booking', 'booking', 'pg', ['owner']]],
  ['tenant', 'account', '/invitations?about=:owner', ['team', 'owner', null, ['owner']]]
]

test.each([
  ['0.2.0', '0011'],
  ['0.3.0', '0020']
])('the notifications of %s read as they did, and gain their subjects', async (_, firstMissing) => {
  const database = await databaseBefore('0011')
  const { db } = database
  for (const statement of filled(RECORDS, "'").split(';')) await db.execute(statement)
  await migrate(
    database,
    (await readMigrations()).filter(({ name }) => name < firstMissing)
  )

  const stored = STORED.map(([, category, link], index) => ({
    id: randomUUID(),
    category,
    kind: 'visit.confirmed',
    title: `“Title” ${index}`,
    body: index ? 'ನಲ್ಲಿ {link} 🚰' : '',
    link: filled(link),
    createdAt: '2026-01-01T04:30:00.000Z',
    readAt: index % 2 ? '2026-01-02T04:30:00.000Z' : null
  }))
  for (const [index, row] of stored.entries()) {
    await db.execute(sql`
      insert into notifications (id, category, kind, title, body, link, created_at, read_at, user_id)
      values ${[...Object.values(row), id[STORED[index][0]]]}`)
  }
  await migrate(database)
  const server = await startTestServer({ database, now: '2026-02-10' })
  onTestFinished(server.close)
  const inboxOf = async (name) =>
    (await server.as({ id: id[name] }).get('/notifications')).items.reverse()

  expect([...(await inboxOf('owner')), ...(await inboxOf('tenant'))]).toEqual(stored)
  const { rows } = await db.execute('select * from notifications order by sequence')
  expect(
    rows.map((row) => [
      row.subject_type,
      nameOf(row.subject_id),
      nameOf(row.property_id),
      row.named_ids.map(nameOf).sort()
    ])
  ).toEqual(STORED.map((each) => each[3]))
  expect((await db.execute('select * from device_tokens')).rows).toEqual([
    { session_id: id.session, token: 'phone' }
  ])

  await server.as({ id: id.tenant }).delete('/me')
  const left = (await inboxOf('owner')).filter(({ title }) => title.startsWith('“'))
  expect(left).toEqual([stored[2], stored[3], stored[5], stored[7]])
})
