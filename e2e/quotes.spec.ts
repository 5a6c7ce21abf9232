import { instantAt } from '@/contract/time'
import { act, addHousehold } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import { MORNING, button, finish, radio, sheet, text } from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

test('a time is agreed, and a price within a manager’s limit', async ({ server, openApp }) => {
  const { owner, tenant, plumber, hire, report } = await addHousehold(server)
  const manager = await hire('Lakshmi Rao', { manages: 'all' })
  const ticket = await act(owner, await report(), 'assign', { assigneeId: plumber.id })
  await act(plumber, ticket, 'repair-time', { repairAt: instantAt('2027-01-07', '10:00') })
  const resident = await openApp(tenant, `/tickets/${ticket.id}`)
  const worker = await openApp(plumber, `/tickets/${ticket.id}`)

  await test.step('the resident offers other times, and the worker takes one', async () => {
    await expect(button(resident, 'Call Ravi Kumar')).toBeVisible()
    await button(resident, 'Offer other times').click()
    await resident.getByRole('checkbox', { name: '6:30 pm' }).click()
    await radio(resident, 'Fri 8 Jan').click()
    await resident.getByRole('checkbox', { name: '8:00 am' }).click()
    await finish(resident, 'Offer other times', 'Send')
    await button(worker.getByRole('group', { name: 'Other times' }), /^Fri/).click()
    await expect(text(resident, /^Repair: Fri.*8:00.am · Agreed/)).toBeVisible()
  })

  await test.step('the owner sets a limit', async () => {
    const page = await openApp(owner, '/staff')
    await button(page, /Approval limits/).click()
    await page.getByLabel('Managers can approve up to').fill('2,000')
    await finish(page, 'Approval limits', 'Save')
    await expect(text(page, 'Managers up to ₹2,000')).toBeVisible()
  })

  await test.step('the manager declines one quote and approves the next', async () => {
    const today = await openApp(manager, '/today')
    for (const [amount, verb, outcome] of [
      ['1,900', 'Decline', 'Declined'],
      ['1,200', 'Approve', 'Approved']
    ]) {
      await button(worker, /^(New q|Q)uote$/).click()
      await sheet(worker, 'Your quote').getByLabel('Total price').fill(amount)
      await finish(worker, 'Your quote', 'Send quote')
      await expect(text(resident, 'Waiting for the owner')).toBeVisible()
      await button(today, `${verb} ₹${amount} for #1`).click()
      await expect(worker.getByRole('group', { name: 'Quote' })).toContainText(outcome)
    }
    await expect(text(resident, 'No longer waiting')).toBeVisible()
    await expect(resident.locator('body')).not.toContainText(/1,[29]00/)
  })
})
