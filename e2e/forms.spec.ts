import { addBooking } from '@/server/testing/bookings'
import { addListing } from '@/server/testing/listings'
import { act, addHousehold, repair } from '@/server/testing/tickets'
import { visitScene } from '@/server/testing/visits'

import { expect, test } from './support/test'
import { back, button, MORNING, sheet, text } from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

/** The server gets the next such request, and the app never gets its reply. */
const loseReply = (page, url, meanwhile?) =>
  page.route(
    url,
    async (route) => {
      await route.fetch()
      await meanwhile?.()
      await route.abort('internetdisconnected')
    },
    { times: 1 }
  )

test('abandoned visit settings say what they hold, and leave newer hours alone', async ({
  server,
  openApp
}) => {
  const { owner, listing } = await visitScene(server)
  const path = `/properties/${listing.id}/visit-settings`
  const page = await openApp(owner, path)
  await page.getByRole('switch', { name: 'Confirm automatically' }).click()
  await back(page)
  await owner.patch(path, { hours: { from: '11:00', to: '15:00' } })

  await page.goto(`/app${path}`)
  await expect(text(page, 'Not saved yet: automatic confirmation.')).toBeVisible()
  await button(page, 'Discard').click()
  await button(page, 'Yes, discard').click()
  await page.getByLabel('Meeting instructions').fill('The blue gate')
  await button(page, 'Save').click()
  await expect(text(page, 'Visit settings saved')).toBeVisible()
  expect(await owner.get(path)).toMatchObject({
    autoConfirm: false,
    hours: { from: '11:00', to: '15:00' },
    meetingInstructions: 'The blue gate'
  })
})

test('an unreadable cost outlives a restart, and only the changed cost is saved', async ({
  server,
  openApp
}) => {
  const { owner, plumber, report } = await addHousehold(server)
  const ticket = await repair(owner, plumber, await report(), { partsCost: 100, labourCost: 100 })
  const page = await openApp(owner, `/tickets/${ticket.id}`)
  await button(page, /^Parts/).click()
  await page.getByRole('textbox', { name: 'Parts' }).fill('400+150')
  await button(page, 'Save').click()
  await expect(text(page, 'Enter an amount in rupees')).toBeVisible()

  await act(owner, ticket, 'costs', { labourCost: 30_000 })
  await page.reload()
  await button(page, /^Parts/).click()
  await expect(text(page, 'Not saved yet: parts.')).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Parts' })).toHaveValue('400+150')
  await page.getByRole('textbox', { name: 'Parts' }).fill('550')
  await button(page, 'Save').click()
  await expect(sheet(page, 'Costs')).toBeHidden()
  expect(await owner.get(`/tickets/${ticket.id}`)).toMatchObject({
    partsCost: 55_000,
    labourCost: 30_000
  })
})

test('a refusal above the fold scrolls into view', async ({ server, openApp }) => {
  const page = await openApp(await server.person('tenant'), '/explore')
  await button(page, /^Filters/).click()
  await page.getByLabel('Minimum').fill('20,000')
  await page.getByLabel('Maximum').fill('10,000')
  await sheet(page, 'Filters').getByRole('checkbox').last().click()
  await expect(page.getByLabel('Maximum')).not.toBeInViewport()
  await button(page, 'Show homes').click()
  await expect(sheet(page, 'Filters').getByRole('alert')).toBeInViewport({ ratio: 1 })
})

test('a visit request whose reply is lost opens the visit that it made', async ({
  server,
  openApp
}) => {
  const { tenant, listing } = await visitScene(server)
  const page = await openApp(tenant, `/properties/${listing.id}/visit`)
  await page.getByRole('checkbox', { name: '4:00 pm' }).click()
  await loseReply(page, '**/visits')
  await button(page, 'Request visit').click()

  await expect(page).toHaveURL(/\/app\/visits\//)
  expect((await tenant.get('/visits')).items).toMatchObject([{ status: 'pending' }])
})

test('a job completed just as the signal goes is shown as completed once it is back', async ({
  server,
  openApp
}) => {
  const { owner, plumber, report } = await addHousehold(server)
  const ticket = await act(owner, await report(), 'assign', { assigneeId: plumber.id })
  await act(plumber, ticket, 'status', { status: 'in_progress' })
  const page = await openApp(plumber, `/tickets/${ticket.id}`)
  await button(page, /^Complete/).click()
  await loseReply(page, '**/status', () => page.context().setOffline(true))
  await button(page, 'Mark completed').click()
  await expect(text(page, 'No answer yet')).toBeVisible()

  await page.context().setOffline(false)
  await expect(text(page, '#1 completed')).toBeVisible()
  await expect(button(page, 'Mark completed')).toBeHidden()
  await expect(button(page, 'Retry')).toBeHidden()
})

test('someone who cannot report yet sees their invitation or their first day', async ({
  server,
  openApp
}) => {
  const { owner, listing } = await addHousehold(server)
  const tenant = await server.person('tenant')
  const flat = await addListing(server, owner)
  await addBooking(server, flat, tenant, { status: 'confirmed', startDate: '2027-01-13' })
  const page = await openApp(tenant, '/tickets/new')
  await expect(text(page, 'Your stay starts on 13 Jan 2027')).toBeVisible()

  const stay = { propertyId: listing.id, startDate: '2027-01-01', endDate: '2027-06-30' }
  await owner.post('/residents', { ...stay, name: 'Meera', phone: tenant.phone })
  await expect(button(page, 'Accept')).toBeVisible()
  await button(page, 'Accept').click()
  await expect(page.getByLabel('What is wrong?')).toBeVisible()
})

test('the owner is asked before an invitation replaces someone else’s', async ({
  server,
  openApp
}) => {
  const { owner, listing } = await addHousehold(server)
  const stay = { propertyId: listing.id, startDate: '2027-01-01', endDate: '2027-06-30' }
  await owner.post('/residents', { ...stay, name: 'Meera', room: '101', phone: '9160912345' })
  const invited = async () => (await owner.get('/invitations')).items.map(({ name }) => name)
  const page = await openApp(owner, '/residents/new')
  await page.getByLabel('Name', { exact: true }).fill('Kavya')
  await page.getByLabel('Phone number').fill('91609 12345')
  await button(page, 'Add resident').click()
  await expect(text(page, 'Meera is already invited')).toBeVisible()
  await button(page, 'Keep it').click()
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Kavya')
  expect(await invited()).toEqual(['Meera'])

  await expect(page.getByRole('dialog')).toBeHidden()
  await button(page, 'Add resident').click()
  await button(page, 'Replace').click()
  await expect.poll(invited).toEqual(['Kavya'])
})
