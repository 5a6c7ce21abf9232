import fc from 'fast-check'
import { countBy, min, sortBy } from 'lodash'
import { expect, test } from 'vitest'

import { DAY, HOUR } from '@/contract/time'

import { expectReport, naiveReport } from '../../testing/ticket-report'
import { addHousehold, inboxOf, LEAK } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()

// The model is written from the product's rules alone, and shares no code with the server.
const ORDER = ['submitted', 'assigned', 'in_progress', 'completed']
const isOpen = ({ status }) => status !== 'completed' && status !== 'cancelled'
const sees = (person, ticket) =>
  person.role === 'owner' || [ticket.tenantId, ticket.assigneeId].includes(person.id)

const URGENCIES = ['emergency', 'normal', 'low']
const HOURS_TO_FIX = { emergency: 4, normal: 48, low: 168 }
const CATEGORIES = ['other', 'plumbing', 'electrical']
const COST = 987_654_321
const now = () => server.clock.now().getTime()
const usualDueAt = (urgency, from = now()) => from + HOURS_TO_FIX[urgency] * HOUR
const highest = (...urgencies) => URGENCIES.find((each) => urgencies.includes(each))

function household({ owner, tenant, neighbour, plumber, electrician, listing }) {
  const people = [owner, tenant, neighbour, plumber, electrician]
  const tickets = []
  const happened = new Set()
  function add(answer, fields) {
    const unset = { assigneeId: null, tenantId: null, parent: null, closedAt: null, rating: null }
    const ticket = { id: answer.id, status: 'submitted', ...unset, missed: [], openedAt: now() }
    tickets.push(Object.assign(ticket, { dueAt: usualDueAt(fields.urgency) }, fields))
    return ticket
  }
  function change(ticket, fields) {
    for (const each of tickets.filter((one) => one === ticket || one.parent === ticket)) {
      Object.assign(each, fields)
      if (each.assigneeId) each.firstAssignedAt ??= now()
      if (!isOpen(each)) each.closedAt = now()
    }
  }

  // A group answers for the reports in it, and for those that were cancelled while in it.
  const reportsOf = (ticket) => tickets.filter((each) => (each.parent ?? each.wasIn) === ticket)
  const first = (ticket, field) => min([ticket, ...reportsOf(ticket)].map((each) => each[field]))
  function takeCommonest(group) {
    const counts = countBy(reportsOf(group), 'category')
    const [commonest] = sortBy(
      reportsOf(group),
      ({ category }) => -counts[category],
      ({ category }) => category === 'other'
    )
    group.category = group.picked ?? commonest?.category ?? group.category
  }
  function takeOut(report) {
    const group = report.parent
    report.parent = null
    const left = [
      ...reportsOf(group).filter(({ presses }) => presses),
      ...(group.decided ? [group.decided] : [])
    ]
    const needed = highest(...left.map(({ urgency }) => urgency)) ?? group.urgency
    if (highest(needed, group.urgency) === group.urgency) group.urgency = needed
    const dueAt = min(left.map((each) => each.dueAt)) ?? usualDueAt(group.urgency, group.openedAt)
    group.dueAt = Math.max(group.dueAt, dueAt)
    takeCommonest(group)
  }
  const workable = (ticket) => isOpen(ticket) && !ticket.parent
  const level = ({ status, assigneeId }) => ({ status, assigneeId })
  const kindOf = ({ category, urgency }) => ({ category, urgency })
  const isFresh = ({ status, closedAt, tenantId }) =>
    Boolean(tenantId) && status === 'completed' && now() <= closedAt + 7 * DAY
  const words = (person) => `said-by-${person.id}`

  const move = (status, from) => (person, ticket) => ({
    roles: ['owner', 'staff'],
    call: ['status', { status, ...(status === 'completed' && { partsCost: COST }) }],
    allowed: workable(ticket) && ticket.status === from,
    effect() {
      change(ticket, { status })
      if (status === 'completed') ticket.partsCost = COST
    }
  })

  const actions = {
    assign: (person, ticket, pick) => {
      const assigneeId = [plumber, electrician, owner][pick % 3].id
      const status = ticket.status === 'submitted' ? 'assigned' : ticket.status
      return {
        roles: ['owner'],
        call: ['assign', { assigneeId }],
        allowed: workable(ticket),
        effect: () => change(ticket, { assigneeId, status })
      }
    },
    start: move('in_progress', 'assigned'),
    complete: move('completed', 'in_progress'),
    fixMyself: (person, ticket) => ({
      roles: ['owner'],
      call: ['fixed-myself', { labourCost: COST }],
      allowed: workable(ticket),
      effect() {
        change(ticket, { status: 'completed', assigneeId: owner.id })
        ticket.labourCost = COST
      }
    }),
    cancel: (person, ticket) => ({
      roles: ['owner', 'tenant'],
      call: ['status', { status: 'cancelled', note: words(person) }],
      allowed: person === owner ? isOpen(ticket) : ticket.status === 'submitted',
      effect() {
        change(ticket, { status: 'cancelled' })
        Object.assign(ticket, { parent: null, wasIn: ticket.parent })
      }
    }),
    note: (person) => ({
      roles: ['owner', 'staff', 'tenant'],
      call: ['notes', { note: words(person) }],
      allowed: true
    }),
    privateNote: () => ({
      roles: ['owner', 'staff'],
      call: ['notes', { note: 'team-secret', private: true }],
      allowed: true
    }),
    wait: (person, ticket, pick) => ({
      roles: ['owner', 'staff'],
      call: [
        'waiting',
        pick % 2 ? { waitingOn: 'part' } : { waitingOn: 'owner', note: 'team-secret' }
      ],
      allowed: workable(ticket)
    }),
    moveDueTime: (person, ticket, pick) => {
      const decided = { urgency: URGENCIES[pick % 3], dueAt: now() + (1 + pick * 5) * DAY + 1 }
      return {
        roles: ['owner'],
        call: ['urgency', { ...decided, dueAt: new Date(decided.dueAt) }],
        allowed: workable(ticket),
        effect() {
          if (ticket.dueAt < now()) ticket.missed.push(ticket.dueAt)
          Object.assign(ticket, decided, { decided })
          for (const each of reportsOf(ticket)) each.presses = false
        }
      }
    },
    rate: (person, ticket, pick) => ({
      roles: ['tenant'],
      call: ['rating', { rating: 1 + (pick % 5) }],
      allowed: isFresh(ticket) && !ticket.rating && !ticket.followUp,
      effect: () => (ticket.rating = 1 + (pick % 5))
    }),
    ungroup: (person, ticket) => ({
      roles: ['owner'],
      call: ['ungroup'],
      allowed: isOpen(ticket) && Boolean(ticket.parent),
      effect: () => takeOut(ticket)
    }),
    notFixed: (person, ticket) => ({
      roles: ['tenant'],
      call: ['not-fixed'],
      allowed: isFresh(ticket) || Boolean(ticket.followUp),
      effect: (answer) =>
        (ticket.followUp ??= add(answer, { tenantId: person.id, ...kindOf(ticket) }))
    })
  }

  async function report(person, pick) {
    const kind = { category: CATEGORIES[pick % 3], urgency: URGENCIES[(pick % 5) % 3] }
    const answer = await person.post('/tickets', {
      propertyId: listing.id,
      ...LEAK,
      ...kind,
      description: words(person),
      title: 'Lift'
    })
    const decided = { urgency: kind.urgency, dueAt: usualDueAt(kind.urgency) }
    const origin = person === owner ? { decided, picked: kind.category } : { tenantId: person.id }
    add(answer, { ...kind, ...origin })
  }

  async function group(ticket, pick) {
    const existing = pick % 3 ? tickets.find((each) => !each.tenantId && isOpen(each)) : undefined
    const target = existing ? { parentId: existing.id } : { title: 'Pump' }
    const { status, body } = await owner.try.post('/tickets/group', {
      ticketIds: [ticket.id],
      ...target
    })
    expect(status).toBe(workable(ticket) && ticket.tenantId ? 200 : 409)
    if (status !== 200) return
    const parent = existing ?? add(body, { ...kindOf(ticket), dueAt: ticket.dueAt })
    const furthest = ORDER[Math.max(ORDER.indexOf(parent.status), ORDER.indexOf(ticket.status))]
    Object.assign(ticket, { parent, presses: true })
    change(parent, { status: furthest, assigneeId: parent.assigneeId ?? ticket.assigneeId })
    parent.urgency = highest(parent.urgency, ticket.urgency)
    parent.dueAt = Math.min(parent.dueAt, ticket.dueAt)
    takeCommonest(parent)
    happened.add('group')
  }

  async function meToo(person) {
    const fault = tickets.find((each) => !each.tenantId && isOpen(each))
    if (!fault) return
    const answer = await person.post(`/tickets/${fault.id}/me-too`)
    const has = tickets.some((each) => each.parent === fault && each.tenantId === person.id)
    if (!has) {
      const dueAt = Math.max(fault.dueAt, usualDueAt(fault.urgency))
      change(
        add(answer, { tenantId: person.id, parent: fault, dueAt, ...kindOf(fault) }),
        level(fault)
      )
    }
    happened.add('meToo')
  }

  async function play(step) {
    const { name, who, which, pick, isPlausible, hours } = step
    server.clock.advance(hours * HOUR + 1000)
    const resident = [tenant, neighbour][who % 2]
    if (name === 'report' || !tickets.length) return report(who % 7 ? resident : owner, pick + who)
    if (name === 'meToo') return meToo(resident)
    const isVerdict = name === 'rate' || name === 'notFixed'
    if (isVerdict && !tickets.some(isFresh)) await play({ ...step, name: 'fixMyself' })
    // Most moves are ones that might work, or a run would be little but refusals.
    const likely = tickets.filter((each) =>
      name in actions ? actions[name](owner, each, pick).allowed : workable(each) && each.tenantId
    )
    const pool = isPlausible && likely.length ? likely : tickets
    const ticket = pool[which % pool.length]
    if (name === 'group') return group(ticket, pick)

    const { roles } = actions[name](owner, ticket, pick)
    const entitled = people.filter((each) => roles.includes(each.role) && sees(each, ticket))
    const cast = isPlausible && entitled.length ? entitled : people
    const person = cast[who % cast.length]
    const { call, allowed, effect } = actions[name](person, ticket, pick)
    const { status, body } = await person.try.post(`/tickets/${ticket.id}/${call[0]}`, call[1])

    const refusals = [!sees(person, ticket) && 404, !roles.includes(person.role) && 403].filter(
      Boolean
    )
    expect(
      refusals.length ? refusals : [allowed ? 200 : 409],
      `${name} by ${person.role}`
    ).toContain(status)
    if (status !== 200) return
    effect?.(body)
    happened.add(name)
  }

  async function checkViewOf(person) {
    const list = await person.get('/tickets?limit=100')
    const listed = tickets.filter(
      (each) => sees(person, each) && (person.role === 'tenant' || !each.parent)
    )
    expect(list.items.map(({ id }) => id).sort()).toEqual(listed.map(({ id }) => id).sort())
    for (const status of list.counts ? [...ORDER, 'cancelled'] : []) {
      expect(list.counts[status]).toBe(listed.filter((each) => each.status === status).length)
    }

    const seen = [list, await inboxOf(person)]
    for (const ticket of tickets) {
      const { status, body } = await person.try.get(`/tickets/${ticket.id}`)
      expect(status).toBe(sees(person, ticket) ? 200 : 404)
      if (status !== 200) continue
      expect(body).toMatchObject(level(ticket))
      expect(replay(body.events)).toBe(ticket.status)
      seen.push(body)
    }
    if (person.role !== 'tenant') return
    const other = person === tenant ? neighbour : tenant
    expect(JSON.stringify(seen)).not.toMatch(
      new RegExp(`team-secret|987654321|98,76,543|${other.id}|${other.name}`)
    )
  }

  async function checkFigures() {
    const rows = tickets.map((ticket) => ({
      ...{ partsCost: 0, labourCost: 0, ...ticket },
      propertyId: listing.id,
      parentId: ticket.parent?.id,
      createdAt: first(ticket, 'openedAt'),
      assignedAt: first(ticket, 'firstAssignedAt'),
      completedAt: ticket.status === 'completed' ? ticket.closedAt : null
    }))
    for (const { id, category, urgency, createdAt, dueAt } of rows) {
      const times = { createdAt: new Date(createdAt).toJSON(), dueAt: new Date(dueAt).toJSON() }
      expect(await owner.get(`/tickets/${id}`)).toMatchObject({ category, urgency, ...times })
    }
    for (const { month } of (await owner.get('/reports/maintenance')).trend) {
      const report = await owner.get(`/reports/maintenance?month=${month}`)
      expectReport(report, naiveReport(rows, month, now()))
    }
  }

  return { play, happened, check: () => Promise.all([checkFigures(), ...people.map(checkViewOf)]) }
}

function replay(events) {
  return events.reduce((status, { kind, fromStatus, toStatus }) => {
    expect(fromStatus).toBe(status)
    const isFinal = status && !isOpen({ status })
    const next = isFinal ? [] : [ORDER[ORDER.indexOf(status) + 1], 'cancelled']
    expect(kind === 'status' ? next : [status]).toContain(toStatus)
    return toStatus
  }, null)
}

const NAMES =
  'report report report assign assign start start complete fixMyself cancel note privateNote wait moveDueTime group group group ungroup rate meToo notFixed'.split(
    ' '
  )
const anyMove = fc.noBias(
  fc.record({
    name: fc.constantFrom(...NAMES),
    who: fc.nat(59),
    which: fc.nat(59),
    pick: fc.nat(5),
    hours: fc.constantFrom(0, 0, 1, 5, 30, 100),
    isPlausible: fc.nat(3).map(Boolean)
  })
)

test('random moves by every role give the right statuses and figures, and show no one too much', async () => {
  const happened = new Set()
  const start = server.clock.now()
  await fc.assert(
    fc.asyncProperty(fc.array(anyMove, { minLength: 60, maxLength: 60 }), async (moves) => {
      server.clock.set(start)
      const world = household(await addHousehold(server))
      for (const move of moves) await world.play(move)
      server.clock.advance(3 * DAY)
      await server.runJobs()
      await world.check()
      for (const name of world.happened) happened.add(name)
    }),
    { numRuns: 6, endOnFailure: true }
  )
  expect(happened).toEqual(new Set(NAMES.filter((name) => name !== 'report')))
}, 120_000)
