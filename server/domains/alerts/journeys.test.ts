import { expect, it } from 'vitest'

import { instantAt } from '@/contract/time'

import { useServerWithPost } from '../../testing/alerts'
import { act, addHousehold } from '../../testing/tickets'
import { visitScene } from '../../testing/visits'

const { server, post, runUntil, receivedBy, linesOf } = useServerWithPost()

const wordsTo = (person) =>
  receivedBy(person).map(({ time, text }) => `${time} ${/: (.*) http/.exec(text)[1]}`)

it('follows a repair from report to completion, without a word that anyone typed', async () => {
  const { owner, tenant, plumber, report } = await addHousehold(server)
  const ticket = await report({ description: 'SECRET words of the tenant' })
  await runUntil('10:30')
  await act(owner, ticket, 'assign', { assigneeId: plumber.id, note: 'SECRET note' })
  await runUntil('11:00')
  await plumber.post(`/tickets/${ticket.id}/repair-time`, {
    repairAt: instantAt('2027-01-06', '15:00')
  })
  await runUntil('15:00')
  await act(plumber, ticket, 'status', { status: 'in_progress' })
  await act(plumber, ticket, 'status', { status: 'completed', note: 'SECRET', partsCost: 45_000 })
  await runUntil('09:00')

  expect([owner, tenant, plumber].map(wordsTo)).toEqual([
    ['10:10 Plumbing ticket 1 has been reported.', '15:10 Plumbing ticket 1 has been completed.'],
    [
      '10:40 Plumbing ticket 1 has been assigned.',
      '11:10 The repair for Plumbing ticket 1 is on Wed 6 Jan, 3:00 pm.',
      '14:10 The repair for Plumbing ticket 1 is on Wed 6 Jan, 3:00 pm.',
      '15:10 Plumbing ticket 1 has been completed.'
    ],
    [
      '10:40 Plumbing ticket 1 has been assigned.',
      '14:10 The repair for Plumbing ticket 1 is on Wed 6 Jan, 3:00 pm.'
    ]
  ])
})

it('follows a visit from request to reminder, and the outbox shows the same', async () => {
  const { owner, tenant, at, ask } = await visitScene(server)
  await server.ctx.db.execute(
    `update users set email = 'asha@example.com' where id = '${tenant.id}'`
  )
  tenant.email = 'asha@example.com'
  const visit = await ask(at('16:00', 0), { note: 'SECRET words of the tenant' })
  await runUntil('10:30')
  await owner.post(`/visits/${visit.id}/confirm`, {})
  await runUntil('20:00')

  expect([owner, tenant].map(linesOf)).toEqual([
    ['10:10 sms visit_requested', '15:00 sms visit_reminder'],
    ['10:40 email', '13:10 email', '15:00 email']
  ])
  expect(JSON.stringify(post.office.sent)).not.toContain('SECRET')
  const { items } = await server.anonymous.get('/demo/outbox')
  const said = (messages) => messages.map(({ to, text }) => [to, text])
  expect(said(items.slice(-5))).toEqual(said(post.office.sent))
})
