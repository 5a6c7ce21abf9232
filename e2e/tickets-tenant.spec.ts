import { jpeg } from '@/server/testing/images'
import { act, addHousehold, repair } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import {
  MORNING,
  back,
  button,
  choosePhotos,
  expectListed,
  finish,
  radio,
  text,
  timeline
} from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

test('the tenant’s week', async ({ server, openApp }) => {
  const { owner, tenant, plumber, listing, report } = await addHousehold(server)
  const mended = await repair(owner, plumber, await report())
  const lift = await owner.post('/tickets', {
    propertyId: listing.id,
    category: 'electrical',
    title: 'The lift is out of order',
    description: 'The contractor wants 40,000'
  })
  const page = await openApp(tenant, '/maintenance')

  await test.step('joins a common-area fault, and follows it from a notification', async () => {
    await button(page, 'Report a problem').click()
    await button(page, 'Me too: The lift is out of order').click()
    await expect(text(page, 'This ticket follows that repair')).toBeVisible()
    await back(page)
    await act(owner, lift, 'assign', { assigneeId: plumber.id })
    await button(page, 'Open').click()
    await expect(timeline(page).first()).toContainText('Assigned to Ravi Kumar')
    await expect(button(page, 'Cancel ticket')).toBeHidden()
    await expect(page.locator('body')).not.toContainText('40,000')
    await back(page)
  })

  await test.step('keeps a draft through a failed upload and a restart', async () => {
    await button(page, 'Report a problem').click()
    await page.getByLabel('What is wrong?').fill('Too hot')
    await button(page, 'Submit ticket').click()
    await expect(text(page, 'Write at least 10 characters')).toBeVisible()
    await radio(page, 'Appliance').click()
    await page.getByLabel('What is wrong?').fill('The geyser scalds')
    await radio(page, 'Evening').click()
    await page.route('**/media', (route) => route.abort('internetdisconnected'))
    await choosePhotos(page, button(page, 'Choose photos'), await jpeg())
    await expect(button(page, 'Retry photo 1')).toBeVisible()
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .toContain('photos:ticket:new')

    await page.reload()
    await expect(page.getByLabel('What is wrong?')).toHaveValue('The geyser scalds')
    await expect(radio(page, 'Evening')).toBeChecked()
    await expect(button(page, 'Retry photo 1')).toBeVisible()
    await page.unroute('**/media')
    await button(page, 'Submit ticket').click()
    await expect(button(page, /^Photo of the fault/)).toHaveCount(1)
    await expect(text(page, 'Preferred hours: 5:00 pm to 9:00 pm')).toBeVisible()
  })

  await test.step('cancels it while it is submitted', async () => {
    await button(page, 'Cancel ticket').click()
    await finish(page, 'Cancel #4?', 'Cancel ticket')
    await expect(timeline(page).first()).toContainText('Cancelled')
    await page.goto('/app/maintenance')
    await radio(page, 'Completed, 1').click()
    await expectListed(page, [1])
  })

  await test.step('comments on a completed repair, rates it, and says it is not fixed', async () => {
    await button(page, 'Rate the repair #1').click()
    await button(page, 'Add a comment').click()
    await page.getByRole('textbox', { name: 'Comment' }).fill('He left his spanner here')
    await finish(page, 'Add a comment', 'Send')
    await radio(page, '2 stars').click()
    await button(page, 'Send rating').click()
    await expect(timeline(page)).toContainText(['Rated 2 out of 5', 'He left his spanner here'])
    expect(await tenant.get(`/tickets/${mended.id}`)).toMatchObject({
      status: 'completed',
      completedAt: mended.completedAt
    })

    await button(page, 'Not fixed').click()
    await page.getByLabel('What is still wrong?').fill('It drips again')
    await button(page, 'Open a new ticket').click()
    await expect(page.getByRole('heading', { name: 'Plumbing #5' })).toBeVisible()
    await back(page)
    await expect(button(page, /^The follow-up ticket/)).toBeVisible()
    await expect(button(page, 'Not fixed')).toBeHidden()
  })
})
