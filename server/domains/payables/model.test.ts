import fc from 'fast-check'
import { sumBy } from 'lodash'
import { expect, it } from 'vitest'

import { directPayments } from '@/contract/tickets/terms'
import { MINUTE } from '@/contract/time'

import { addHousehold, addTradesperson } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()

const amount = fc.integer({ min: 1, max: 900 }).map((rupees) => rupees * 100_100)
const pick = fc.nat(50)
const costs = fc.record({
  partsCost: amount,
  labourCost: amount,
  paidDirectly: fc.constantFrom('nothing', ...directPayments)
})
const step = fc.record({
  // prettier-ignore
  does: fc.constantFrom(
    'report', 'assign', 'assign', 'quote', 'complete', 'complete', 'complete', 'correct', 'group',
    'ungroup', 'cancel', 'fixMyself', 'notFixed', 'pay', 'pay', 'undo', 'share'
  ),
  ticket: pick,
  other: pick,
  worker: pick,
  costs,
  amount
})

const earnedBy = ({ partsCost, labourCost, paidDirectly }) =>
  ({ nothing: partsCost + labourCost, parts: labourCost, all: 0 })[paidDirectly]

const among = (list, index) => list[index % list.length]

/** So that the test fails if its steps stop getting through. */
const seen = { quotes: 0, payments: 0, debts: 0, shares: 0 }

/** Plays steps through the API, and keeps its own books from what the server accepted. */
async function startBooks() {
  const { owner, tenant, neighbour, plumber, electrician, report } = await addHousehold(server)
  const workers = [plumber, electrician, await addTradesperson(server, owner), owner]
  const residents = [tenant, neighbour]
  const tickets = []
  const jobs = new Map()
  const payments = []
  const tried = async (call) => {
    const { status, body } = await call
    expect(status).toBeLessThan(500)
    return status < 300 && body
  }
  const post = (ticket, action, body = {}, by = owner) =>
    tried(by.try.post(`/tickets/${ticket.id}/${action}`, body))
  const reportAs = async (by) => tickets.push({ ...(await report({}, by)), by })
  for (const by of [...residents, ...residents]) await reportAs(by)

  const steps = {
    report: ({ other }) => reportAs(among(residents, other)),
    assign: ({ ticket, worker }) => post(ticket, 'assign', { assigneeId: worker.id }),
    async quote({ ticket, worker, amount }) {
      await steps.assign({ ticket, worker })
      // The owner records a tradesperson's.
      const by = worker.try ? worker : owner
      const quoted = await post(ticket, 'quotes', { amount, note: 'A new valve' }, by)
      const quote = quoted && quoted.quotes.find(({ status }) => status !== 'approved')
      if (quote && (await post(ticket, `quotes/${quote.id}/approve`))) seen.quotes++
    },
    async complete({ ticket, worker, costs }) {
      if (!(await owner.get(`/tickets/${ticket.id}`)).assigneeId)
        await steps.assign({ ticket, worker })
      await post(ticket, 'status', { status: 'in_progress' })
      const done = await post(ticket, 'status', { status: 'completed', ...costs })
      if (done) jobs.set(ticket.id, { ...costs, by: done.assigneeId })
    },
    async fixMyself({ ticket, costs }) {
      if (await post(ticket, 'fixed-myself', costs)) jobs.set(ticket.id, { ...costs, by: owner.id })
    },
    async correct({ ticket, costs }) {
      if (await post(ticket, 'costs', costs)) Object.assign(jobs.get(ticket.id), costs)
    },
    async group({ ticket, other }) {
      const ticketIds = [ticket.id, among(tickets, other).id]
      const parent = await tried(owner.try.post('/tickets/group', { ticketIds, title: 'No water' }))
      if (parent) tickets.push(parent, parent)
    },
    ungroup: ({ ticket }) => post(ticket, 'ungroup'),
    cancel: ({ ticket }) => post(ticket, 'status', { status: 'cancelled', note: 'Not needed' }),
    async notFixed({ ticket }) {
      const followUp = ticket.by && (await post(ticket, 'not-fixed', {}, ticket.by))
      if (followUp) tickets.push({ ...followUp, by: ticket.by })
    },
    async pay({ worker, amount }) {
      const path = `/payables/${worker.id}/payments`
      const key = { 'idempotency-key': `tap-${server.clock.now().getTime()}` }
      const tap = () => tried(owner.try.post(path, { amount }, key))
      const payment = (await Promise.all([tap(), tap()])).find(Boolean)
      if (payment) payments.push({ id: payment.id, path, to: worker.id, amount })
    },
    async undo({ other }) {
      const payment = among(payments, other)
      if (!payment) return
      await owner.delete(`${payment.path}/${payment.id}`)
      payment.amount = 0
    },
    share: ({ ticket }) =>
      tried(owner.try.put(`/tickets/${ticket.id}/resident-share`, { amount: 77, reason: 'Cloth' }))
  }

  async function play({ does, ticket, worker, ...rest }) {
    server.clock.advance(MINUTE)
    await steps[does]({ ...rest, ticket: among(tickets, ticket), worker: among(workers, worker) })
  }

  const dueTo = ({ id }) =>
    id === owner.id
      ? 0
      : sumBy([...jobs.values()], (job) => (job.by === id ? earnedBy(job) : 0)) -
        sumBy(payments, ({ to, amount }) => (to === id ? amount : 0))

  return { owner, workers, residents, tickets, payments, play, dueTo }
}

async function everythingSeenBy(resident, tickets) {
  const paths = ['/tickets', '/tickets/properties', '/notifications?limit=100', '/payables']
  for (const { id } of tickets) paths.push(`/tickets/${id}`, `/tickets/${id}/timeline`)
  const answers = await Promise.all(paths.map((path) => resident.try.get(path)))
  return JSON.stringify(answers.map(({ body }) => body))
}

it('owes each person their completed costs less payments, and shows a resident none of it', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 40 }), async (steps) => {
      const { owner, workers, residents, tickets, payments, play, dueTo } = await startBooks()
      const sockets = await Promise.all(residents.map((resident) => resident.connect()))
      for (const each of steps) {
        await play(each)
        const { items } = await owner.get('/payables')
        const dueOf = ({ id }) => items.find(({ assigneeId }) => assigneeId === id)?.due ?? 0
        expect(workers.map(dueOf)).toEqual(workers.map(dueTo))
      }

      const { byPerson } = await owner.get('/reports/maintenance')
      for (const worker of workers.filter((each) => each !== owner)) {
        const due = Math.max(0, dueTo(worker))
        const { items } = await owner.get(`/payables/${worker.id}/jobs?limit=100`)
        expect(sumBy(items, 'due')).toBe(due)
        expect(byPerson.find(({ assigneeId }) => assigneeId === worker.id)?.unpaid ?? 0).toBe(due)
        seen.debts += Math.sign(due)
      }
      seen.payments += payments.length

      for (const [index, resident] of residents.entries()) {
        await sockets[index].caughtUp()
        const heard = JSON.stringify(sockets[index].heard())
        sockets[index].close()
        const text = (await everythingSeenBy(resident, tickets)) + heard
        seen.shares += Number(text.includes('"amount":77'))
        // Their own share is 77 paise, and every other amount is ₹1,001 or more.
        expect(text).not.toMatch(/₹[1-9]|:\d{6,}[,}]|Cost|"quotes"|"due"|"earned"|A new valve/)
      }
    }),
    { numRuns: 8 }
  )
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(0)
}, 120_000)
