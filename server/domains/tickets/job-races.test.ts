import { expect, it } from 'vitest'

import { dayOf } from '@/contract/time'

import { actorOf } from '../../actor'
import { inTransaction } from '../../context'
import { act, addHousehold, addTradesperson, sendJob } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'
import { readPerson } from '../people'
import { linkToJob } from './job-service'

const server = useServer()

const ENDINGS = {
  'his removal': ({ owner, imran }) => owner.try.delete(`/tradespeople/${imran.id}`),
  'his new number': ({ owner, imran }) =>
    owner.try.patch(`/tradespeople/${imran.id}`, { phone: server.newPhone() }),
  'the manager’s removal': ({ owner, manager }) => owner.try.delete(`/staff/${manager.id}`),
  'the manager’s deletion': ({ manager }) => manager.try.delete('/me')
}

it.each(Object.keys(ENDINGS))('his jobs’ calls race %s, and the books agree', async (ending) => {
  const { owner, listing, hire, report } = await addHousehold(server)
  const manager = await hire('Lakshmi', { manages: [listing.id] })
  const imran = await addTradesperson(server, owner)
  const jobs = []
  while (jobs.length < 4) {
    const ticket = await report()
    const link = await sendJob(server, manager, ticket, imran)
    await act(link, ticket, 'status', { status: 'in_progress' })
    jobs.push({ ...ticket, link, path: `/tickets/${ticket.id}` })
  }
  const [done, finishing, quoting, grouped] = jobs
  const bill = { status: 'completed', labourCost: 1000 }
  await act(done.link, done, 'status', bill)
  const unassigned = await report()
  const plan = { propertyId: listing.id, category: 'plumbing', title: 'Clean the tank' }
  await owner.post('/schedules', {
    ...plan,
    firstDay: dayOf(server.clock.now()),
    assigneeId: imran.id
  })

  const [payment, ...others] = await Promise.all([
    owner.try.post(`/payables/${imran.id}/payments`, { amount: 400 }),
    finishing.link.try.post(`${finishing.path}/status`, bill),
    quoting.link.try.post(`${quoting.path}/quotes`, { amount: 500 }),
    ENDINGS[ending]({ owner, manager, imran }),
    manager.try.post(`${done.path}/costs`, { labourCost: 700 }),
    manager.try.post('/tickets/group', { ticketIds: [grouped.id], title: 'No water' }),
    manager.try.post(`/tickets/${unassigned.id}/assign`, { assigneeId: imran.id }),
    server.runJobs().then(() => ({ status: 200 }))
  ])
  expect([payment.status, ...others.filter(({ status }) => status >= 500)]).toEqual([201])

  const costs = await Promise.all([done, finishing].map(({ path }) => owner.get(path)))
  expect((await owner.get(`/payables/${imran.id}`)).due).toBe(
    costs[0].labourCost + costs[1].labourCost - 400
  )
  expect((await quoting.link.try.get(quoting.path)).status).toBe(401)
  if (ending === 'his removal') {
    expect((await owner.get(`/tickets?status=open&assigneeId=${imran.id}`)).items).toEqual([])
  }
})

it('a manager whose rights end as she asks for a link gets none', async () => {
  const { owner, hire, report } = await addHousehold(server)
  const manager = await hire('Lakshmi', { manages: 'all' })
  const ticket = await report()
  await act(owner, ticket, 'assign', { assigneeId: (await addTradesperson(server, owner)).id })
  const asAdmitted = actorOf(await readPerson(server.ctx, manager.id))
  await owner.patch(`/staff/${manager.id}`, { manages: [] })
  await expect(
    inTransaction(server.ctx, (tx) => linkToJob(tx, asAdmitted, ticket.id))
  ).rejects.toThrow('Not found')
})
