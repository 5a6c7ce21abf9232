import { randomUUID } from 'node:crypto'

import { parse } from 'csv-parse/sync'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { ticketCategories } from '@/contract/ticket-categories'
import { after, DAY, HOUR } from '@/contract/time'

import { tickets } from '../../db/schema/tickets'
import { addListing } from '../../testing/listings'
import { expectReport, naiveReport } from '../../testing/ticket-report'
import { act, addHousehold, repair } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()

describe('an owner’s monthly report', () => {
  it('counts a group once, with its cost and the mean of its ratings', async () => {
    const { owner, tenant, neighbour, plumber, report } = await addHousehold(server)
    const [first, second] = [await report(), await report({}, neighbour)]
    const ticketIds = [first.id, second.id]
    const parent = await owner.post('/tickets/group', { ticketIds, title: 'No water' })
    server.clock.advance(3 * HOUR)
    await repair(owner, plumber, parent, { partsCost: 450_050, labourCost: 80_000 })
    await act(tenant, first, 'rating', { rating: 5 })
    await act(neighbour, second, 'rating', { rating: 2 })

    expect(await owner.get('/reports/maintenance')).toMatchObject({
      month: '2027-01',
      opened: 1,
      closed: 1,
      medianSecondsToFix: 3 * 3600,
      byCategory: [{ category: 'plumbing', jobs: 1, parts: 450_050, labour: 80_000 }],
      byStaff: [{ name: 'Ravi Kumar', jobs: 1, rating: 3.5 }]
    })
  })

  it('is for owners alone, and names a month that is not one', async () => {
    const { owner, tenant, plumber } = await addHousehold(server)
    expect((await tenant.try.get('/reports/maintenance')).status).toBe(403)
    expect((await plumber.try.get('/reports/maintenance.csv')).status).toBe(403)
    expect((await owner.try.get('/reports/maintenance?month=2027-13')).status).toBe(400)
    expect((await owner.get('/reports/maintenance?month=2000-01')).trend[0].month).toBe('1999-08')
  })

  it('exports a file in which formulas stay text, and ₹ and Kannada survive', async () => {
    const { owner, report } = await addHousehold(server)
    const name = '=HYPERLINK("x";"ರವಿ, ಕುಮಾರ್")'
    const member = await server.person('staff', { name, ownerId: owner.id })
    await repair(owner, member, await report({ room: '@A1;=1+1' }), { partsCost: 123_450 })

    const headers = { authorization: `Bearer ${await owner.accessToken()}` }
    const response = await fetch(`${server.url}/reports/maintenance.csv`, { headers })
    const bytes = Buffer.from(await response.arrayBuffer())

    expect(response.headers.get('content-disposition')).toContain('maintenance-2027-01.csv')
    expect(bytes.subarray(0, 3).toString('hex')).toBe('efbbbf')
    expect(bytes.toString()).toContain(`"'@A1;=1+1"`)
    expect(parse(bytes, { bom: true, columns: true, from_line: 19 })).toMatchObject([
      {
        'Done by': `'${name}`,
        'Opened (IST)': '2027-01-06 10:00',
        'Total (₹)': '1234.5'
      }
    ])
  })
})

describe('against a naive model', () => {
  // Steps of six hours from India's midnight, give or take a second, often straddle a month's end.
  const span = fc
    .tuple(fc.oneof(fc.nat(4), fc.nat(140)), fc.nat(2))
    .map(([steps, seconds]) => steps * 6 * HOUR + seconds * 1000)
  const stars = fc.option(fc.integer({ min: 1, max: 5 }))
  const story = fc.record({
    base: fc.constantFrom('2026-10-31', '2026-11-30', '2026-12-31'),
    opened: span,
    due: span,
    toAssign: span,
    toClose: span,
    status: fc.constantFrom('submitted', 'assigned', 'completed', 'completed', 'cancelled'),
    category: fc.constantFrom(...ticketCategories),
    property: fc.nat(1),
    worker: fc.nat(1),
    partsCost: fc.nat(5e9),
    labourCost: fc.nat(1e6),
    rating: stars,
    reports: fc.option(fc.array(stars, { minLength: 1, maxLength: 3 }))
  })

  function rowsOf(told, { owner, tenant, listings, workers }) {
    const createdAt = after(`${told.base}T17:59:59+05:30`, told.opened)
    const assignedAt = told.status === 'submitted' ? null : after(createdAt, told.toAssign)
    const isClosed = ['completed', 'cancelled'].includes(told.status)
    const closedAt = isClosed ? after(assignedAt, told.toClose) : null
    const job = {
      ...told,
      id: randomUUID(),
      ownerId: owner.id,
      tenantId: told.reports ? null : tenant.id,
      rating: told.reports ? null : told.rating,
      propertyId: listings[told.property].id,
      assigneeId: assignedAt && workers[told.worker].id,
      description: 'A fault',
      createdAt,
      dueAt: after(createdAt, told.due),
      assignedAt,
      closedAt,
      completedAt: told.status === 'completed' ? closedAt : null
    }
    const follower = { ...job, parentId: job.id, tenantId: tenant.id }
    return [
      job,
      ...(told.reports ?? []).map((rating) => ({ ...follower, id: randomUUID(), rating }))
    ]
  }

  it('gives the same figures for random histories, month by month in India', async () => {
    const tenant = await server.person('tenant')
    const months = ['2026-10', '2026-11', '2026-12', '2027-01']
    server.clock.advance(6 * DAY)

    await fc.assert(
      fc.asyncProperty(
        fc.array(story, { minLength: 1, maxLength: 40, size: 'max' }),
        async (stories) => {
          const owner = await server.person('owner')
          const listings = [await addListing(server, owner), await addListing(server, owner)]
          const workers = [owner, await server.person('staff', { ownerId: owner.id })]
          const rows = stories.flatMap((told) => rowsOf(told, { owner, tenant, listings, workers }))
          const numbered = rows.map((row, index) => ({ ...row, number: index + 1 }))
          await server.ctx.db.insert(tickets).values(numbered)

          const { trend } = await owner.get('/reports/maintenance')
          for (const month of months) {
            const expected = naiveReport(rows, month, server.clock.now())
            expectReport(await owner.get(`/reports/maintenance?month=${month}`), expected)
            expect(trend).toContainEqual({
              month,
              opened: expected.opened,
              closed: expected.closed
            })
          }
        }
      ),
      { numRuns: 20 }
    )
  })
})
