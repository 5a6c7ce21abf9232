import { HOUR } from '@/contract/time'
import { addListing } from '@/server/testing/listings'
import { act, addHousehold } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import { button, card, expectListed, INBOX, MORNING, radio, tab } from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

test('the inbox shows four tickets beneath an emergency’s banner, and opens from a link', async ({
  server,
  openApp
}) => {
  const { owner, listing, neighbour, plumber, report } = await addHousehold(server)
  const late = await report()
  await act(owner, late, 'assign', { assigneeId: plumber.id })
  await act(plumber, late, 'waiting', { waitingOn: 'part' })
  server.clock.advance(50 * HOUR)
  await report({ category: 'electrical', description: 'Geyser is sparking', urgency: 'emergency' })
  await report({ description: 'The flush has been running since last night and will not stop' })
  await report({ category: 'cleaning', description: 'The bins are full' }, neighbour)
  const { id: propertyId } = await addListing(server, owner, { title: 'Lake view' })
  await owner.post('/tickets', { propertyId, category: 'other', description: 'The gate is stuck' })
  const page = await openApp(owner, INBOX)
  const banner = button(page, /^Emergency: Geyser is sparking/)

  await test.step('four whole cards stand clear of the tab bar', async () => {
    await expect(banner).toBeVisible()
    await expect(card(page, 4)).toContainText('Bilal Khan · Room 305')
    await expectListed(page, [2, 1, 3, 4, 5])
    const fourth = await card(page, 4).boundingBox()
    const tabBar = await page.getByRole('tablist', { name: 'Main' }).boundingBox()
    expect(fourth.y + fourth.height).toBeLessThanOrEqual(tabBar.y)
  })

  await test.step('a link opens it on one property or view', async () => {
    await page.goto(`/app${INBOX}?propertyId=${propertyId}`)
    await expectListed(page, [5])
    await button(page, 'Lake view').click()
    await expectListed(page, [2, 1, 3, 4, 5])
    await page.goto(`/app${INBOX}?propertyId=${listing.id}&view=overdue`)
    await expect(radio(page, /^Overdue/)).toBeChecked()
    await expectListed(page, [1])
    await radio(page, /^Open/).click()
    await expectListed(page, [2, 1, 3, 4])
    await button(page, 'New ticket').click()
    await expect(page).toHaveURL(new RegExp(`/tickets/new.propertyId=${listing.id}`))
  })

  await test.step('the banner is on every tab until someone is on it', async () => {
    await page.goto('/app/')
    await expect(tab(page, 'Dashboard')).toHaveAttribute('aria-selected', 'true')
    for (const name of ['Properties', 'Chats', 'Profile']) {
      await tab(page, name).click()
      await expect(banner).toBeVisible()
    }
    await button(page, 'I’m on it, #2').click()
    await expect(banner).toBeHidden()
  })
})
