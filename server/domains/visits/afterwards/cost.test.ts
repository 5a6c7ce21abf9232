import { sql } from 'drizzle-orm'
import { expect, it } from 'vitest'

import { actorOf } from '../../../actor'
import { countingRowsOf } from '../../../testing/rows-read'
import { useServer } from '../../../testing/use-server'
import { visitScene } from '../../../testing/visits'
import { listFollowUps } from './list-queries'

const server = useServer()

/** Each is a different caller's, an hour before the next, and has a note. */
const addPastVisits = ({ owner, listing }, count, daysAgo) =>
  server.ctx.db.execute(sql`
    with planned as (
      select gen_random_uuid() as id, gen_random_uuid() as visitor, n,
        ${server.clock.now()}::timestamptz - (${daysAgo}::int * 24 + n) * interval '1 hour' as start
      from generate_series(1, ${count}::int) n
    ), callers as (
      insert into users (id, role, name, is_guest, guest_phone, created_at)
      select visitor, 'tenant', 'Caller', true, '+9198' || ${daysAgo} || n, start from planned
    ), notes as (
      insert into visit_notes select id, 'owner', 'Keen', ${owner.id} from planned
    )
    insert into visits (id, calendar_uid, request_id, property_id, owner_id, host_id, tenant_id,
      status, slot_start, live_until, listed_until, created_at, confirmed_at, history)
    select id, id, id, ${listing.id}, ${owner.id}, ${owner.id}, visitor,
      'done', start, start, start, start, start, '[]'
    from planned`)

it('reads each recent visit once for a page of follow-ups, and the rest only for that page', async () => {
  const RECENT = 600
  const scene = await visitScene(server)
  const owner = actorOf({ ...scene.owner, role: 'owner' })
  await addPastVisits(scene, RECENT, 1)
  await addPastVisits(scene, 5000, 100)
  await server.ctx.db.execute(sql`analyze`)

  const most = { visits: RECENT + 300, visit_notes: 100, users: 300 }
  for (const [table, limit] of Object.entries(most)) {
    const { result, rowsRead } = await countingRowsOf(server.ctx, table, (tx) =>
      listFollowUps(tx, owner, { limit: 20 })
    )
    expect(result.items.map(({ privateNote }) => privateNote)).toEqual(Array(20).fill('Keen'))
    expect(rowsRead, table).toBeLessThan(limit)
  }
}, 60_000)
