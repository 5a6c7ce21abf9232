import { addListing } from '@/server/testing/listings'
import { addHousehold } from '@/server/testing/tickets'
import { WHITEFIELD } from '@/server/testing/visits'

import { expect, test } from './support/test'

// A Wednesday, 10:00 in India.
test.use({ serverOptions: { now: '2027-01-06T04:30:00Z' } })

const button = (page, name) => page.getByRole('button', { name, exact: true })
const section = (page, name) => page.getByRole('group', { name, exact: true })

test('the owner and a manager open on what needs them, and each sees the other deal with it', async ({
  server,
  openApp
}) => {
  const { owner, listing, neighbour, report } = await addHousehold(server)
  const manager = await server.person('staff', { ownerId: owner.id, manages: [listing.id] })
  const [office, desk] = await Promise.all([
    openApp(owner),
    openApp(manager, '/', { serviceWorkers: 'allow' })
  ])
  for (const page of [office, desk])
    await expect(page.getByText('Nothing to answer or assign, and nothing overdue.')).toBeVisible()
  await expect(office.getByText('Your figures')).toBeVisible()
  await expect(desk.getByText('₹')).toHaveCount(0)

  await report()
  await neighbour.post('/visits', { propertyId: listing.id, slotStart: '2027-01-06T10:30:00Z' })
  await button(desk, 'Confirm Bilal Khan, Today, 4:00 pm').click()
  await expect(section(office, 'Today’s visits and repairs')).toContainText('Visit by Bilal Khan')
  await button(office, 'Assign #1').click()
  await office.getByRole('button', { name: /^Ravi Kumar/ }).click()
  await expect(desk.getByText('Nothing to answer or assign, and nothing overdue.')).toBeVisible()

  await test.step('a visit that is too far from another is asked about first', async () => {
    const { id: propertyId } = await addListing(server, owner, WHITEFIELD)
    await neighbour.post('/visits', { propertyId, slotStart: '2027-01-06T11:00:00Z' })
    await button(office, 'Confirm Bilal Khan, Today, 4:30 pm').click()
    await button(office, 'Confirm anyway').click()
    await expect(section(office, 'Today’s visits and repairs')).toContainText('Lake view')
  })

  await test.step('a figure leads to its list, whichever view was left open', async () => {
    await office.getByRole('tab', { name: /^Requests/ }).click()
    await office.getByRole('radio', { name: 'Past' }).click()
    await expect(office.getByText('No past visits')).toBeVisible()
    await office.getByRole('tab', { name: 'Dashboard' }).click()
    await button(office, 'Pending visits: 0').click()
    await expect(office.getByRole('radio', { name: 'Inbox' })).toBeChecked()
  })

  await test.step('it opens with no network', async () => {
    await desk.evaluate(() => navigator.serviceWorker.ready)
    await expect
      .poll(() => desk.evaluate(() => localStorage['offline-copies']))
      .toMatch(/\/today .*schedule.*Bilal/)
    await desk.context().setOffline(true)
    await desk.reload()
    await expect(button(desk, 'Call Bilal Khan')).toBeEnabled()
  })
})

test('a new owner is led through the first steps', async ({ server, openApp }) => {
  const owner = await server.person('owner')
  const page = await openApp(owner)
  await expect(page.getByRole('button', { name: /Add a property/ })).toBeVisible()
  await expect(page.getByText('Pending visits')).toHaveCount(0)

  await addListing(server, owner)
  await page.reload()
  await page.getByRole('button', { name: /Add its residents/ }).click()
  await expect(page.getByRole('heading', { name: 'No residents yet' })).toBeVisible()
})
