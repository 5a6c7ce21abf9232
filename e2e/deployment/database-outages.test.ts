import { expect, it, onTestFinished } from 'vitest'

import { UNHURRIED } from '@/server/db/deadlines'
import { connectToPostgres } from '@/server/db/postgres'
import { DatabaseUnavailable } from '@/server/db/unavailable'
import { createLog } from '@/server/log'

import { startDatabaseProxy } from './database-proxy'
import { databaseScene, expectUnavailable, many } from './database-scene'

const statusOf = async (answer) => (await answer).status

it('replaces every silent connection after a failover: idle, busy, listening or long at work', async () => {
  const scene = await databaseScene(startDatabaseProxy)
  const { link, server, owner, tenant, path, edit } = scene
  const other = await scene.start()
  await many(32, () => server.as(tenant).get(path))
  const socket = await other.as(owner).connect()

  const job = connectToPostgres(link.url, createLog('silent'))
  onTestFinished(job.close)
  let stuckEdit
  const longWork = job.transaction(async (_db, run) => {
    await run('select from properties for update')
    link.failOver()
    expect(link.silentCount()).toBeGreaterThanOrEqual(5)
    stuckEdit = edit('Lost')
    await run('select')
  }, UNHURRIED)
  await expect(longWork).rejects.toBeInstanceOf(DatabaseUnavailable)

  await expect.poll(link.silentCount).toBe(0)
  expectUnavailable(await stuckEdit)
  // It missed events, so it is made to reconnect and read again.
  await expect.poll(() => socket.connected).toBe(false)
  await expect.poll(() => statusOf(server.anonymous.try.get('/ready'))).toBe(200)
  await many(20, () => server.as(tenant).get(path))
  // The row that the vanished transaction had locked.
  expect((await edit('After')).body.title).toBe('After')
  await scene.expectChatToCross(server, other)
  await scene.expectChatToCross(other, server)
})

it('answers 503 while PostgreSQL refuses, fails or hangs, and recovers from each', async () => {
  const { link, server, sql, tenant, path, edit, directUrl } =
    await databaseScene(startDatabaseProxy)
  const ready = () => server.anonymous.try.get('/ready')
  const read = () => server.as(tenant).try.get(path)
  const expectRecovery = (title) => expect.poll(() => statusOf(edit(title))).toBe(200)

  link.refuse()
  expectUnavailable(await edit('Refused'))
  expectUnavailable(await ready(), 'not_ready')
  await expect(server.as(tenant).connect()).rejects.toThrow('unavailable')
  await link.recover()
  await expectRecovery('First')

  await sql(`create function fail() returns trigger language plpgsql as
    $$ begin
      if new.title = 'Killed' then perform pg_terminate_backend(pg_backend_pid()); end if;
      if new.title = 'Disk full' then raise disk_full; end if;
      if new.title = 'Our bug' then raise division_by_zero; end if;
      return new;
    end $$;
    create trigger fail after update on properties for each row execute function fail()`)
  expectUnavailable(await edit('Killed'))
  expectUnavailable(await edit('Disk full'))
  expect((await edit('Our bug')).status).toBe(500)
  await expect.poll(async () => (await read()).body.title).toBe('First')

  // Connections that reached a standby stay read-only after the primary is back.
  const database = `alter database ${new URL(directUrl).pathname.slice(1)}`
  await sql(`${database} set default_transaction_read_only = on`)
  link.refuse()
  await link.recover()
  await expect.poll(() => statusOf(read())).toBe(200)
  expectUnavailable(await edit('Read-only'))
  await sql(`${database} reset all`)
  await expectRecovery('Second')

  expect(server.output()).toContain('The database is busy or out of reach')

  await many(32, read)
  link.hang()
  const first = read()
  expectUnavailable(await ready(), 'not_ready')
  expect((await server.anonymous.get('/health')).status).toBe('ok')
  for (const answer of await many(60, read)) expectUnavailable(answer)
  expectUnavailable(await first)
  await link.recover()
  await expectRecovery('Third')
  expect(await server.stop()).toBe(0)
})
