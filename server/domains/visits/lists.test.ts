import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, it } from 'vitest'

import { after, DAY, MINUTE } from '@/contract/time'
import { visitStatuses } from '@/contract/visits'

import { actorOf } from '../../actor'
import { visits } from '../../db/schema/visits'
import { addListing } from '../../testing/listings'
import { countingRowsOf } from '../../testing/rows-read'
import { useServer } from '../../testing/use-server'
import { teamScene } from '../../testing/visits'
import { readAgenda } from './agenda-queries'
import { listVisits } from './reading-service'
import { asOf, confirmed, ended, newVisit } from './states'

const server = useServer()

const slotIn = (halfHours) => after(server.clock.now(), halfHours * 30 * MINUTE)

function stored({ owner, tenant }, listing, halfHours, state) {
  const between = {
    propertyId: listing.id,
    ownerId: owner.id,
    hostId: owner.id,
    tenantId: tenant.id
  }
  const at = after(slotIn(Math.min(0, ...halfHours)), -DAY)
  const request = newVisit(between, halfHours.map(slotIn), at, {})
  if (state === 'pending') return request
  if (state !== 'confirmed' && state !== 'done')
    return ended(request, { kind: state, by: 'owner', at })
  const visit = confirmed(request, request.slotStart, { kind: 'confirmed', by: 'owner', at })
  return state === 'done' ? asOf(visit, server.clock.now()) : visit
}

async function everyPage(person, query) {
  const ids = []
  for (let cursor = ''; cursor !== null;) {
    const page = await person.get(`/visits?limit=3&${query}${cursor && `&cursor=${cursor}`}`)
    ids.push(...page.items.map(({ id }) => id))
    cursor = page.nextCursor
  }
  return ids
}

it('filters by the status that the clock gives, for an owner and for a manager', async () => {
  const anyVisit = fc.record({
    start: fc.integer({ min: -8, max: 8 }),
    backup: fc.nat(4),
    place: fc.nat(2),
    state: fc.constantFrom('pending', 'confirmed', 'done', 'declined', 'owner_cancelled')
  })
  const anyVisits = fc.uniqueArray(anyVisit, { minLength: 14, selector: ({ start }) => start })
  await fc.assert(
    fc.asyncProperty(anyVisits, async (planned) => {
      const scene = await teamScene(server)
      const places = [scene.elsewhere, scene.listing, await addListing(server, scene.owner)]
      const managed = [places[1].id, places[2].id]
      const manager = await scene.addManager('Imran', managed)
      const rows = planned.map(({ start, backup, place, state }) =>
        stored(scene, places[place], [...new Set([start, start + backup])], state)
      )
      await server.ctx.db.insert(visits).values(rows)

      const isManaged = (id) => managed.includes(rows.find((row) => row.id === id).propertyId)
      for (const status of visitStatuses) {
        const expected = rows.filter((row) => asOf(row, server.clock.now()).status === status)
        const listed = await everyPage(scene.owner, `status=${status}`)
        expect(listed.toSorted()).toEqual(expected.map(({ id }) => id).sort())
        expect(await everyPage(manager, `status=${status}`)).toEqual(listed.filter(isManaged))
      }
      const all = await everyPage(scene.owner, '')
      expect(all).toHaveLength(rows.length)
      expect(await everyPage(manager, '')).toEqual(all.filter(isManaged))
    }),
    { numRuns: 4, endOnFailure: true }
  )
}, 60_000)

it('reads a page for a manager, however long their own or another property’s past', async () => {
  const scene = await teamScene(server)
  const { listing, elsewhere } = scene
  const manager = actorOf({
    ...scene.manager,
    role: 'staff',
    ownerId: scene.owner.id,
    manages: [listing.id]
  })
  for (const [batch, place] of [elsewhere, elsewhere, listing].entries()) {
    const past = Array.from({ length: 1000 }, (_, index) =>
      stored(scene, place, [-2000 - batch * 1000 - index], 'done')
    )
    await server.ctx.db.insert(visits).values(past)
  }
  await server.ctx.db.execute(sql`analyze visits`)

  for (const query of [{}, { view: 'past' }, { view: 'upcoming' }, { status: 'done' }]) {
    const { rowsRead } = await countingRowsOf(server.ctx, 'visits', async (tx) => {
      await listVisits(tx, manager, { limit: 20, ...query })
      await readAgenda(tx, manager)
    })
    expect(rowsRead, JSON.stringify(query)).toBeLessThan(150)
  }
}, 60_000)
