import { expect, test } from 'vitest'

import { act, addHousehold, addTradesperson, repair, sendJob, tryTo } from '../../testing/tickets'
import { useServer } from '../../testing/use-server'

const server = useServer()

test('a bill’s photo reaches the team, and neither the tenant nor the next worker', async () => {
  const { owner, tenant, electrician, report } = await addHousehold(server)
  const ticket = await report()
  const link = await sendJob(server, owner, ticket, await addTradesperson(server, owner))
  const [work, bill] = [await link.upload(), await link.upload()]
  await act(link, ticket, 'status', { status: 'in_progress' })
  const done = { status: 'completed', photos: [work.url] }
  expect(await tryTo(link, ticket, 'status', { ...done, billPhotos: [work.url] })).toBe(400)
  await act(link, ticket, 'status', { ...done, billPhotos: [bill.url] })

  expect((await owner.get(`/tickets/${ticket.id}`)).photos).toMatchObject([
    { id: work.id, stage: 'after' },
    { id: bill.id, stage: 'bill' }
  ])
  const followUp = await act(tenant, ticket, 'not-fixed')
  await act(owner, followUp, 'assign', { assigneeId: electrician.id })
  for (const [reader, path] of [
    [tenant, `/tickets/${ticket.id}`],
    [tenant, `/tickets/${ticket.id}/timeline`],
    [electrician, `/tickets/${followUp.id}`]
  ]) {
    const answer = JSON.stringify(await reader.get(path))
    expect(answer).toContain(work.id)
    expect(answer).not.toContain(bill.id)
  }
})

test('a bill goes only with completing', async () => {
  const { owner, plumber, report } = await addHousehold(server)
  const ticket = await act(owner, await report(), 'assign', { assigneeId: plumber.id })
  const billPhotos = [(await plumber.upload()).url]
  expect(await tryTo(plumber, ticket, 'status', { status: 'in_progress', billPhotos })).toBe(400)
  const done = await repair(owner, plumber, ticket, { billPhotos, labourCost: 50_000 })
  expect(done.photos).toMatchObject([{ stage: 'bill' }])
})
