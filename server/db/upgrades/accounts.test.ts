import { randomUUID } from 'node:crypto'

import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test } from 'vitest'

import { sign } from '../../signing'
import { apiClient } from '../../testing/client'
import { databaseBefore } from '../../testing/database'
import { startTestServer } from '../../testing/server'
import { signInCalls } from '../../testing/sign-in'
import { claimDatabase } from '../installation'
import { migrate } from '../migrate'

test('sign-ins, codes and half-made accounts stored by 0.2.0 go on working', async () => {
  const database = await databaseBefore('0011')
  const { demoSecret: secret } = await claimDatabase(database.db, true)
  const [tenant, trapped, session] = [randomUUID(), randomUUID(), randomUUID()]
  const [phone, landline] = ['+919160912345', '+918023456789']
  const key = sign(secret, 'code-key', phone, '')
  for (const statement of [
    sql`insert into users (id, role, name, phone, email, unproven_phone, created_at) values
      (${tenant}, 'tenant', 'Asha', ${phone}, null, null, now()),
      (${trapped}, 'tenant', 'Asha', null, 'asha@example.com', ${phone}, now()),
      (${randomUUID()}, 'owner', 'Omkar', ${landline}, null, null, now())`,
    sql`insert into sessions (id, user_id, generation, rotated_at)
      values (${session}, ${trapped}, 3, now() - interval '9 days')`,
    sql`insert into one_time_codes (key, code_hash, expires_at)
      values (${key}, ${sign(secret, 'code', key, '482913')}, now() + interval '1 hour')`
  ]) {
    await database.db.execute(statement)
  }

  await migrate(database)
  const server = await startTestServer({ database })
  onTestFinished(server.close)
  const { verify, refresh, signIn } = signInCalls(server)

  expect((await verify(phone, '482913')).body.user.id).toBe(tenant)
  expect((await signIn(landline)).user.name).toBe('Omkar')

  const refreshToken = `${session}.3.${sign(secret, 'refresh-token', session, 3)}`
  const { body: tokens } = await refresh({ refreshToken })
  expect(tokens.deviceKey).toEqual(expect.any(String))
  const person = apiClient(server.url, async () => tokens.accessToken)
  await person.post('/me/contacts/request', { identifier: phone })
  expect(
    await person.post('/me/contacts/verify', { identifier: phone, code: '000000' })
  ).toMatchObject({ id: tenant, phone, email: 'asha@example.com' })
})

test('an answer kept for a staff member by 0.3.0 is given until they are removed', async () => {
  const database = await databaseBefore('0020')
  const [ownerId, id] = [randomUUID(), randomUUID()]
  await database.db.execute(sql`insert into users (id, role, name, owner_id, created_at) values
    (${ownerId}, 'owner', 'Omkar', null, now()), (${id}, 'staff', 'Ravi', ${ownerId}, now())`)
  await database.db
    .execute(sql`insert into idempotency_keys (user_id, route, key, response, created_at)
    values (${id}, '/tickets/1/notes', 'tap', '{"room": "204"}', now())`)

  await migrate(database)
  const server = await startTestServer({ database })
  onTestFinished(server.close)
  const ask = () =>
    server.as({ id }).try.get('/me/outcome?method=POST&path=/tickets/1/notes&key=tap')

  expect((await ask()).body).toEqual({ state: 'done', answer: { room: '204' } })
  await server.as({ id: ownerId }).delete(`/staff/${id}`)
  expect((await ask()).status).toBe(403)
})
