import { addListing } from '@/server/testing/listings'
import { manyNotes } from '@/server/testing/long-timelines'
import { act, addHousehold } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import { button, timeline } from './support/tickets'

test.use({ serverOptions: { now: '2027-05-20T04:30:00Z' } })

test('an owner releases an unpaid hold, and its tenant sees why', async ({ server, openApp }) => {
  const [owner, tenant] = [await server.person('owner'), await server.person('tenant')]
  const listing = await addListing(server, owner)
  const stay = { propertyId: listing.id, startDate: '2027-06-01', unit: 'month', quantity: 1 }
  const { id } = await tenant.post('/bookings', stay)
  const tenantPage = await openApp(tenant, `/bookings/${id}`)
  await expect(button(tenantPage, 'Pay ₹45,000')).toBeVisible()

  const page = await openApp(owner, '/requests/bookings')
  await page.getByRole('button', { name: /Held until/ }).click()
  await button(page, 'Release hold').click()
  await button(page, 'Release').click()
  await expect(page.getByText('Hold released').filter({ visible: true })).toBeVisible()
  await expect(button(page, 'Release hold')).toBeHidden()

  await expect(tenantPage.getByText(/You can book it again from .*20 May, 11:00 am/)).toBeVisible()
  await expect(button(tenantPage, 'Pay ₹45,000')).toBeHidden()
  const rival = await server.person('tenant')
  expect((await rival.post('/bookings', stay)).status).toBe('pending_payment')
})

test('a long timeline opens on its latest entries, and stays whole as it grows', async ({
  server,
  openApp
}) => {
  const { owner, tenant, report } = await addHousehold(server)
  const ticket = await report()
  await server.ctx.db.execute(manyNotes(ticket, 120))
  const page = await openApp(tenant, `/tickets/${ticket.id}`)
  for (const shown of [50, 100]) {
    await expect(timeline(page)).toHaveCount(shown)
    await button(page, 'Show earlier').click()
  }
  await expect(timeline(page)).toHaveCount(121)
  await expect(button(page, 'Show earlier')).toBeHidden()

  await act(owner, ticket, 'notes', { note: 'Someone comes today' })
  await expect(timeline(page).first()).toContainText('Someone comes today')
  await expect(timeline(page)).toHaveCount(122)
})
