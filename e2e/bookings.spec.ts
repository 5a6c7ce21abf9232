import { rupees } from '@/contract/money'
import { MINUTE } from '@/contract/time'
import { faultsOf } from '@/server/demo/razorpay/faults'
import { addListing } from '@/server/testing/listings'

import { expect, test } from './support/test'

test.use({ serverOptions: { now: '2027-05-20T04:30:00Z' } })

const JUNE = { startDate: '2027-06-01', unit: 'month', quantity: 1 }

const button = (page, name) => page.getByRole('button', { name, exact: true })
const heading = (page, name) => page.getByRole('heading', { name, exact: true })
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first()

async function pickJune(page, day, turn = 'Next month') {
  await button(page, turn).click()
  await page.getByRole('radio', { name: new RegExp(` ${day} June 2027`) }).click()
}

async function cast(server, fields = {}) {
  const owner = await server.person('owner')
  return {
    owner,
    listing: await addListing(server, owner, fields),
    tenant: await server.person('tenant'),
    rival: await server.person('tenant', { name: 'Bala Rival' })
  }
}

test('a payment confirms the booking and raises the income, and cancelling refunds it', async ({
  server,
  openApp,
  allowedErrors
}) => {
  // Playwright puts its own scripts into every frame, and the receipt's frame allows none.
  allowedErrors.push(/Blocked script execution in 'about:srcdoc'/)
  const { owner, listing, tenant } = await cast(server)
  const dashboard = await openApp(owner, '/dashboard')
  await expect(dashboard.getByRole('radio', { name: 'May 2027: ₹0' })).toBeChecked()

  const page = await openApp(tenant, `/properties/${listing.id}`)
  await button(page, 'Book now').click()
  await pickJune(page, 1)
  await button(page, 'Increase Months').click()
  await expect(shown(page, '₹15,000 × 2 months')).toBeVisible()
  await button(page, 'Pay ₹60,000').click()
  await expect(page).toHaveURL(/\/payments\/.*\/checkout/)
  await expect(page.getByText('No money moves')).toBeVisible()
  await button(page, 'Pay successfully').click()
  await expect(heading(page, 'Booking confirmed')).toBeVisible()
  await button(page, 'View booking').click()
  await expect(shown(page, /^Confirmed$/)).toBeVisible()

  await button(page, 'Share receipt').click()
  await expect(page.frameLocator('#printout').locator('body')).toContainText('Total paid ₹60,000')

  await expect(dashboard.getByRole('radio', { name: 'May 2027: ₹60,000' })).toBeChecked()
  await button(dashboard, 'Occupancy: 0 of 1 home').click()
  await expect(heading(dashboard, 'No active bookings')).toBeVisible()
  await dashboard.getByRole('radio', { name: 'Upcoming' }).click()
  await expect(button(dashboard, 'Call Asha Tenant')).toBeVisible()

  await button(page, 'Cancel booking').click()
  await button(page, 'Yes, cancel').click()
  await expect(shown(page, 'Refund of ₹60,000 made on 20 May 2027')).toBeVisible()

  await dashboard.getByRole('tab', { name: 'Dashboard' }).click()
  await expect(dashboard.getByRole('radio', { name: 'May 2027: ₹0' })).toBeChecked()
  await button(dashboard, 'Payments in May').click()
  await expect(shown(dashboard, '−₹60,000')).toBeVisible()
})

test('another tenant is told that taken dates are unavailable, and cannot open the booking', async ({
  server,
  openApp
}) => {
  const { listing, tenant, rival } = await cast(server)
  const { id } = await tenant.post('/bookings', { propertyId: listing.id, ...JUNE })
  const { providerOrderId } = await tenant.post(`/bookings/${id}/pay`)
  await tenant.post(`/demo/payments/${providerOrderId}`, { outcome: 'success' })

  const page = await openApp(rival, `/properties/${listing.id}/book`)
  await pickJune(page, 15, 'Previous month')
  await expect(page.getByRole('alert')).toContainText('These dates are unavailable')
  await expect(page.getByRole('button', { name: /^Pay/ })).toHaveCount(0)
  await button(page, 'Start on 1 Jul 2027').click()
  await expect(page.getByRole('radio', { name: 'Thursday 1 July 2027' })).toBeChecked()

  // Taken while the screen was open, so only the server can know.
  await tenant.post('/bookings', { propertyId: listing.id, ...JUNE, startDate: '2027-07-01' })
  await button(page, 'Pay ₹45,000').click()
  await expect(button(page, 'Start on 1 Aug 2027')).toBeVisible()

  await page.goto(`/app/bookings/${id}`)
  await expect(heading(page, 'Not found')).toBeVisible()
})

test('a cancelled payment fails the booking, whose dates are free 15 minutes later', async ({
  server,
  openApp
}) => {
  const { listing, tenant, rival } = await cast(server)
  const freeForRival = async () =>
    (await rival.get(`/properties/${listing.id}/booking-options`)).free
  const page = await openApp(tenant, `/properties/${listing.id}/book`)
  await pickJune(page, 1)
  await button(page, 'Pay ₹45,000').click()

  for (const [end, reason] of [
    [button(page, 'Cancel'), 'The payment was cancelled.'],
    [button(page, 'Fail the payment'), 'Your bank declined the payment.']
  ]) {
    await end.click()
    await expect(heading(page, 'Payment failed')).toBeVisible()
    await expect(shown(page, reason)).toBeVisible()
    await button(page, 'Retry').click()
  }
  await expect(button(page, 'Pay successfully')).toBeVisible()
  await page.goBack()
  await expect(heading(page, 'Payment failed')).toBeVisible()
  await button(page, 'View booking').click()
  await expect(shown(page, /^Failed$/)).toBeVisible()
  expect(await freeForRival()).toHaveLength(2)

  server.clock.advance(15 * MINUTE)
  // The calendar job skips a booking that another job holds, and this clock stands still.
  await expect(async () => {
    server.clock.advance(MINUTE)
    await expect(button(page, 'Book again')).toBeVisible({ timeout: 3000 })
  }).toPass({ timeout: 30_000 })
  expect(await freeForRival()).toEqual([{ from: '2027-05-20', to: null }])

  // Retry now books afresh. With no webhook, the checkout's own callback has to confirm it.
  faultsOf(server.ctx).holdsEvents = true
  await page.goto(`${page.url()}/pay`)
  await expect(heading(page, 'The hold has ended')).toBeVisible()
  await button(page, 'Retry').click()
  await button(page, 'Pay successfully').click()
  await expect(heading(page, 'Booking confirmed')).toBeVisible()
  expect((await tenant.get('/bookings?period=upcoming')).items).toMatchObject([
    { ...JUNE, status: 'confirmed', total: rupees(45_000) }
  ])
})

test('a changed price is shown first, a slow bank is waited for, and a second bed is asked about', async ({
  server,
  openApp
}) => {
  const { owner, listing, tenant } = await cast(server, { type: 'pg', bedrooms: 4 })
  const lapsed = await tenant.post('/bookings', { propertyId: listing.id, ...JUNE })
  const page = await openApp(tenant, `/properties/${listing.id}/book`)
  await pickJune(page, 1)
  await expect(shown(page, /₹30,000 deposit. Cancel before 1 Jun 2027/)).toBeInViewport()

  await expect(button(page, 'Pay ₹45,000')).toBeEnabled()
  const photos = [(await owner.upload()).url]
  await owner.patch(`/properties/${listing.id}`, { rentMonthly: rupees(20_000), photos })
  await button(page, 'Pay ₹45,000').click()
  await expect(page.getByRole('alert')).toContainText('The total was ₹45,000, and is now ₹50,000.')
  await button(page, 'Pay ₹50,000').click()
  await page.getByRole('button', { name: 'Slow bank' }).click()
  await expect(heading(page, 'Waiting for your bank')).toBeVisible()
  await expect(button(page, 'Retry')).toHaveCount(0)
  server.clock.advance(MINUTE)
  await expect(heading(page, 'Booking confirmed')).toBeVisible()

  await page.goto(`/app/bookings/${lapsed.id}`)
  await button(page, 'Book again').click()
  await button(page, 'Pay ₹50,000').click()
  await expect(heading(page, 'Book a second bed?')).toBeVisible()
  expect((await tenant.get('/bookings?period=upcoming')).items).toHaveLength(1)
  await button(page, 'Book it').click()
  await expect(button(page, 'Pay successfully')).toBeVisible()
})
