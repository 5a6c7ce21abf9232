import { addListing } from '@/server/testing/listings'

import { expect, test } from './support/test'

const APP_LINKS = [
  'upi://pay?pa=rent@bank',
  'intent://pay?pa=rent@bank#Intent;scheme=upi;package=com.phonepe.app;end',
  'tez://upi/pay?pa=rent@bank',
  'anotherbank://upi/pay?pa=rent@bank'
]

test.use({ serverOptions: { now: '2027-05-20T04:30:00Z' } })

test('the payment page lets a frame open any UPI app', async ({ server, page }) => {
  const listing = await addListing(server, await server.person('owner'))
  const tenant = await server.person('tenant')
  const stay = { propertyId: listing.id, startDate: '2027-06-01', unit: 'month', quantity: 1 }
  const booking = await tenant.post('/bookings', stay)
  const { checkoutUrl } = await tenant.post(`/bookings/${booking.id}/pay`)
  await page.goto(checkoutUrl)

  for (const link of APP_LINKS) {
    const failure = page.waitForEvent('requestfailed', (request) => !/^http/.test(request.url()))
    await page.evaluate((url) => {
      const frame = document.body.appendChild(document.createElement('iframe'))
      frame.contentWindow.location.href = url
    }, link)
    // The browser got as far as looking for an app, and has none.
    expect((await failure).failure().errorText).toMatch(/ERR_(ABORTED|UNKNOWN_URL_SCHEME)/)
  }
})
