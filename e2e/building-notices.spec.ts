import { addListing } from '@/server/testing/listings'
import { addHousehold } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import { back, button, finish, fromMenu, INBOX, MORNING, radio, text } from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

test('a notice reaches a resident’s open app, stays offline, and is changed and withdrawn', async ({
  server,
  openApp
}) => {
  const { owner, tenant, listing } = await addHousehold(server)
  await addListing(server, owner, { title: 'Annexe' })
  const lift = { title: 'The lift is out of order', description: 'It stops between floors' }
  await owner.post('/tickets', { ...lift, propertyId: listing.id, category: 'electrical' })
  const [desk, home] = await Promise.all([openApp(owner, INBOX), openApp(tenant, '/maintenance')])
  const board = home.getByRole('group', { name: 'In your building' }).filter({ visible: true })
  const words = desk.getByLabel('What should residents know?')
  await expect(board).toContainText(lift.title)

  await fromMenu(desk, 'More', /^Notices/)
  await button(desk, 'Post a notice').click()
  await words.fill('No water on Friday, 10 to 2')
  await desk.getByRole('checkbox', { name: 'All' }).click()
  await button(desk, /^Last day/).click()
  await radio(desk, 'Friday 8 January').click()
  await button(desk, 'Post notice').click()
  await expect(text(desk, '2 residents notified')).toBeVisible()
  await expect(board).toContainText('No water on Friday')
  await expect(home.locator('body')).not.toContainText('Annexe')

  await home.context().setOffline(true)
  await button(home, 'Report a problem').click()
  await expect(radio(home, 'Something else')).toBeInViewport()
  await expect(board.last()).toContainText('No water on Friday')
  await back(home)
  await home.context().setOffline(false)

  await button(desk, /^Edit/).click()
  await words.fill('No water on Thursday, 10 to 2')
  await button(desk, 'Save changes').click()
  await expect(board).toContainText('No water on Thursday')

  await button(desk, /^Withdraw/).click()
  await finish(desk, 'Withdraw this notice?', 'Withdraw')
  await expect(text(desk, 'No notices')).toBeVisible()
  await expect(board).not.toContainText('No water')
})
