import { addHousehold, repair } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import {
  back,
  button,
  finish,
  fromMenu,
  INBOX,
  MORNING,
  radio,
  sheet,
  text
} from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

test('an owner pays part, undoes it, and settles a resident’s share', async ({
  server,
  openApp
}) => {
  const { owner, tenant, plumber, report } = await addHousehold(server)
  const ticket = await repair(owner, plumber, await report(), {
    partsCost: 30_000,
    labourCost: 50_000
  })
  const path = `/tickets/${ticket.id}`
  const [desk, home, van] = await Promise.all([
    openApp(owner, path),
    openApp(tenant, path),
    openApp(plumber, '/profile')
  ])

  await button(desk, /^Parts:/).click()
  await radio(desk, 'The parts').click()
  await finish(desk, 'Costs', 'Save')
  await expect(button(van, /^My pay/)).toContainText('₹500 due')

  await button(desk, /^Pay Ravi Kumar/).click()
  await button(desk, 'Record payment').click()
  const payment = sheet(desk, 'Paid to Ravi Kumar')
  await payment.getByLabel('Amount').fill('600')
  await button(payment, 'Record').click()
  await expect(payment).toContainText('Ravi Kumar is owed only ₹500')
  await payment.getByLabel('Amount').fill('₹ 200')
  await payment.getByLabel('Reference').fill('Cash')
  await button(payment, 'Record').dblclick()
  await expect(payment).toBeHidden()
  await expect(text(desk, '₹300 left')).toBeVisible()
  await expect(button(van, /^My pay/)).toContainText('₹300 due')

  await desk.getByRole('tab', { name: 'Payments' }).click()
  await button(desk, 'Undo the payment of ₹200').click()
  await finish(desk, 'Undo this payment?', 'Undo it')
  await expect(button(van, /^My pay/)).toContainText('₹500 due')
  await back(desk)

  await button(desk, 'Charge the resident a share').click()
  const share = sheet(desk, 'The resident’s share')
  await share.getByLabel('Amount').fill('250')
  await share.getByLabel('Reason').fill('The tap was forced')
  await finish(desk, 'The resident’s share', 'Save')
  await expect(text(home, 'Your share of this repair')).toBeVisible()
  expect(new Set((await home.locator('body').innerText()).match(/₹[\d,]+/g))).toEqual(
    new Set(['₹250'])
  )
  await button(desk, 'Mark settled').click()
  await expect(text(home, 'Settled 6 Jan 2027')).toBeVisible()
})

test('planned work opens its ticket, and is skipped, changed, paused and ended', async ({
  server,
  openApp
}) => {
  const { owner } = await addHousehold(server)
  const desk = await openApp(owner, INBOX)

  await fromMenu(desk, 'More', /^Planned work/)
  await button(desk, 'Plan work').click()
  await radio(desk, 'Water tank').click()
  await button(desk, /^First day/).click()
  await radio(desk, 'Wednesday 6 January').click()
  await button(desk, /^Who does it/).click()
  await radio(desk, /^Ravi Kumar/).click()
  await button(desk, 'Plan it').click()
  await expect(text(desk, 'History')).toBeVisible()
  await server.runJobs()
  await expect(text(desk, '#1 · Assigned · Ravi Kumar')).toBeVisible()
  await expect(text(desk, 'Next: Tue 6 Apr 2027')).toBeVisible()

  await button(desk, 'Skip next').click()
  await finish(desk, /^Skip /, 'Skip it')
  await expect(text(desk, 'Next: Tue 6 Jul 2027')).toBeVisible()

  await button(desk, 'Change it').click()
  await radio(desk, 'Every month').click()
  await button(desk, 'Save changes').click()
  await button(desk, 'Pause').click()
  await expect(text(desk, 'Paused')).toBeVisible()
  await expect(text(desk, 'Every month')).toBeVisible()

  await button(desk, 'End').click()
  await finish(desk, 'End this planned work?', 'End it')
  await expect(button(desk, 'Resume')).toBeHidden()
})
