import fc from 'fast-check'
import { expect, test } from 'vitest'

import { DAY } from '@/contract/time'

import { addHousehold, inboxOf, LEAK } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()

// The model is written from the product's rules alone, and shares no code with the server.
const ORDER = ['submitted', 'assigned', 'in_progress', 'completed']
const isOpen = ({ status }) => status !== 'completed' && status !== 'cancelled'
const sees = (person, ticket) =>
  person.role === 'owner' || [ticket.tenantId, ticket.assigneeId].includes(person.id)

function household({ owner, tenant, neighbour, plumber, electrician, listing }) {
  const people = [owner, tenant, neighbour, plumber, electrician]
  const tickets = []
  const happened = new Set()
  const add = (answer, fields) =>
    tickets[
      tickets.push({
        id: answer.id,
        status: 'submitted',
        assigneeId: null,
        tenantId: null,
        parent: null,
        ...fields
      }) - 1
    ]
  const change = (ticket, fields) => {
    for (const each of tickets)
      if (each === ticket || each.parent === ticket) Object.assign(each, fields)
  }
  const workable = (ticket) => isOpen(ticket) && !ticket.parent
  const level = ({ status, assigneeId }) => ({ status, assigneeId })
  const words = (person) => `said-by-${person.id}`

  const move = (status, from) => (person, ticket) => ({
    roles: ['owner', 'staff'],
    call: ['status', { status, ...(status === 'completed' && { partsCost: 987_654_321 }) }],
    allowed: workable(ticket) && ticket.status === from,
    effect: () => change(ticket, { status })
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
      call: ['fixed-myself', { labourCost: 987_654_321 }],
      allowed: workable(ticket),
      effect: () => change(ticket, { status: 'completed', assigneeId: owner.id })
    }),
    cancel: (person, ticket) => ({
      roles: ['owner', 'tenant'],
      call: ['status', { status: 'cancelled', note: words(person) }],
      allowed: person === owner ? isOpen(ticket) : ticket.status === 'submitted',
      effect() {
        change(ticket, { status: 'cancelled' })
        ticket.parent = null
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
    wait: (person, ticket) => ({
      roles: ['owner', 'staff'],
      call: ['waiting', { waitingOn: 'part' }],
      allowed: workable(ticket)
    }),
    ungroup: (person, ticket) => ({
      roles: ['owner'],
      call: ['ungroup'],
      allowed: isOpen(ticket) && Boolean(ticket.parent),
      effect: () => (ticket.parent = null)
    }),
    notFixed: (person, ticket) => ({
      roles: ['tenant'],
      call: ['not-fixed'],
      allowed: ticket.status === 'completed',
      effect: (answer) => (ticket.followUp ??= add(answer, { tenantId: person.id }))
    })
  }

  async function report(person) {
    const answer = await person.post('/tickets', {
      propertyId: listing.id,
      ...LEAK,
      description: words(person)
    })
    add(answer, { tenantId: person.id })
  }

  async function group(ticket, pick) {
    const existing = pick % 2 ? tickets.find((each) => !each.tenantId && isOpen(each)) : undefined
    const target = existing ? { parentId: existing.id } : { title: 'Pump' }
    const { status, body } = await owner.try.post('/tickets/group', {
      ticketIds: [ticket.id],
      ...target
    })
    expect(status).toBe(workable(ticket) && ticket.tenantId ? 200 : 409)
    if (status !== 200) return
    const parent = existing ?? add(body)
    const furthest = ORDER[Math.max(ORDER.indexOf(parent.status), ORDER.indexOf(ticket.status))]
    ticket.parent = parent
    change(parent, { status: furthest, assigneeId: parent.assigneeId ?? ticket.assigneeId })
    happened.add('group')
  }

  async function meToo(person) {
    const fault = tickets.find((each) => !each.tenantId && isOpen(each))
    if (!fault) return
    const answer = await person.post(`/tickets/${fault.id}/me-too`)
    const has = tickets.some((each) => each.parent === fault && each.tenantId === person.id)
    if (!has) add(answer, { tenantId: person.id, parent: fault, ...level(fault) })
    happened.add('meToo')
  }

  async function play({ name, who, which, pick, isPlausible }) {
    const resident = [tenant, neighbour][who % 2]
    if (name === 'report' || !tickets.length) return report(resident)
    if (name === 'meToo') return meToo(resident)
    // Most moves are ones that might work, or a run would be little but refusals.
    const likely = tickets.filter((each) =>
      name in actions ? actions[name](owner, each, pick).allowed : workable(each)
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

  return { play, happened, check: () => Promise.all(people.map(checkViewOf)) }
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
  'report report assign assign start start complete fixMyself cancel note privateNote wait group group ungroup meToo notFixed'.split(
    ' '
  )
const anyMove = fc.noBias(
  fc.record({
    name: fc.constantFrom(...NAMES),
    who: fc.nat(59),
    which: fc.nat(59),
    pick: fc.nat(5),
    isPlausible: fc.nat(3).map(Boolean)
  })
)

test('random moves by every role replay to each status, and show no one too much', async () => {
  const happened = new Set()
  await fc.assert(
    fc.asyncProperty(fc.array(anyMove, { minLength: 45, maxLength: 45 }), async (moves) => {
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
