import { setTimeout as pause } from 'node:timers/promises'

import { expect, it } from 'vitest'

import { deadlines } from '@/server/db/deadlines'

import { connectDirectly, databaseScene, expectUnavailable, many } from './database-scene'
import { publishFlat } from './real-mode'

const BACKENDS = 'pg_stat_activity where datname = current_database()'
const JOB = 'idempotency.drop-old'

it('serves everyone else while twenty edits wait on one locked row', async () => {
  const { server, sql, owner, tenant, listing, path, edit, directUrl } = await databaseScene()
  const otherPath = `/properties/${(await publishFlat(server.as(owner))).id}`
  const holder = await connectDirectly(directUrl)
  await holder(`begin; select from properties where id = '${listing.id}' for update`)

  const refusals = []
  let isLocked = true
  const editors = many(20, async (editor) => {
    while (isLocked) {
      const answer = await edit(`Edit ${editor}`)
      if (answer.status === 200) return
      refusals.push(answer)
      await pause(1000)
    }
  })
  const longWaiters = async () =>
    (
      await sql(`select from ${BACKENDS} and wait_event_type = 'Lock'
      and query_start < now() - interval '1500 ms'`)
    ).length
  await expect.poll(longWaiters).toBeGreaterThan(0)

  while (refusals.length < 20) {
    expect(await longWaiters()).toBeLessThanOrEqual(4)
    await server.as(tenant).get(path)
    await server.as(tenant).patch('/me', { name: 'Meera Nair' })
    await server.as(owner).patch(otherPath, { title: 'Another flat' })
    await pause(250)
  }
  isLocked = false
  await holder('rollback')
  await editors
  refusals.forEach((answer) => expectUnavailable(answer))
  expect((await edit('Free')).body.title).toBe('Free')
})

it('ends a request’s slow statement, but not a start, the back office or a job', async () => {
  const { server, start, sql, owner, listing, edit, directUrl, backOffice } = await databaseScene()
  const other = await publishFlat(server.as(owner))

  // A sleep is a slow statement, where waiting for a lock would meet the lock's deadline.
  await sql(`create table gate (is_open boolean); insert into gate values (false);
    create function dawdle() returns trigger language plpgsql as
    $$ begin
      while not (select is_open from gate) loop perform pg_sleep(0.1); end loop;
      return null;
    end $$;
    create trigger slow after update on properties for each row execute function dawdle();
    create trigger slow after delete on idempotency_keys execute function dawdle()`)
  await sql(`update jobs set run_at = '2000-01-01' where kind = '${JOB}'`)
  const verified = backOffice('verify', other.id)
  await expect.poll(() => sql(`select from ${BACKENDS} and wait_event = 'PgSleep'`)).toHaveLength(2)

  const migrator = await connectDirectly(directUrl)
  await migrator(`begin; select pg_advisory_xact_lock(hashtext('rental-platform migrations'))`)
  const started = start()
  expectUnavailable(await edit('Slow'))

  const pastEveryDeadline = `select from ${BACKENDS} and state = 'active'
    and query_start < now() - interval '${deadlines.statement + deadlines.answerMargin + 500} ms'`
  await expect.poll(() => sql(pastEveryDeadline)).toHaveLength(3)
  await migrator('rollback; update gate set is_open = true')

  expect(await verified).toBe(`Verified: ${other.title}`)
  expect((await (await started).as(owner).get(`/properties/${listing.id}`)).title).toBe(
    listing.title
  )
  await expect
    .poll(() => sql(`select attempts from jobs where kind = '${JOB}'`))
    .toEqual([{ attempts: 0 }])
  expect(server.output()).not.toContain(JOB)
})
