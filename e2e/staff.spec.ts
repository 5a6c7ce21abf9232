import { readFile } from 'node:fs/promises'

import { parse } from 'csv-parse/sync'

import { DAY, HOUR } from '@/contract/time'
import { act, addHousehold, LEAK, repair } from '@/server/testing/tickets'

import { expect, test } from './support/test'

test.use({ serverOptions: { now: '2027-01-06T04:30:00Z' } })

const button = (scope, name) => scope.getByRole('button', { name })
const heading = (page, name) => page.getByRole('heading', { name, exact: true })
const text = (page, words) => page.getByText(words).filter({ visible: true })

async function sendInvitation(scope, name, phone) {
  await scope.getByLabel('Name', { exact: true }).fill(name)
  await scope.getByLabel('Phone number').fill(phone)
  await button(scope, 'Send invitation').click()
}

test('an owner invites a plumber, who joins at onboarding, gets a ticket by rule and is removed', async ({
  server,
  openApp
}) => {
  const { owner, report } = await addHousehold(server)
  const office = await openApp(owner, '/profile')
  await button(office, /^Staff/).click()

  await button(office, 'Invite staff').click()
  const invitation = office.getByRole('dialog', { name: 'Invite staff' })
  await invitation.getByRole('checkbox', { name: 'Plumbing' }).click()
  await sendInvitation(invitation, 'Basavaraj Patil', '91609')
  await expect(invitation.getByText('Enter a valid phone number')).toBeVisible()
  await sendInvitation(invitation, 'Basavaraj Patil', '091609 12345')
  await expect(text(office, '+91 91609 12345')).toBeVisible()

  const phone = await openApp({ phone: '9160912345' })
  await expect(phone.getByText('Omkar Owner invited you to join their staff')).toBeVisible()
  await button(phone, 'Accept').click()
  await expect(heading(phone, 'My Tasks')).toBeVisible()
  await expect(heading(office, 'Yet to accept')).toBeHidden()

  await button(office, /^Plumbing/).click()
  await office.getByRole('radio', { name: /Basavaraj Patil/ }).click()
  await expect(text(office, 'Goes to Basavaraj Patil')).toBeVisible()
  const ticket = await report()
  await expect(text(phone, LEAK.description).first()).toBeVisible()

  await button(office, /^Basavaraj Patil/).click()
  await button(office, 'Remove from staff').click()
  await button(office, /^Remove$/).click()

  await expect(text(office, 'Basavaraj Patil was removed')).toBeVisible()
  await expect(heading(phone, 'About you')).toBeVisible()
  await expect(phone.getByText(LEAK.description)).toHaveCount(0)
  await expect(button(office, /^Plumbing/)).toContainText('Off')
  expect((await owner.get(`/tickets/${ticket.id}`)).assigneeId).toBe(owner.id)
})

test('a tenant sees one invitation withdrawn, and accepts another only after a warning', async ({
  server,
  openApp
}) => {
  const tenant = await server.person('tenant')
  const [first, second] = [
    await server.person('owner', { name: 'Farhan Merchant' }),
    await server.person('owner')
  ]
  await first.post('/staff', { name: 'Asha', phone: tenant.phone })
  const phone = await openApp(tenant, '/invitations')
  await expect(phone.getByText('Farhan Merchant invited you')).toBeVisible()

  const office = await openApp(first, '/staff')
  await button(office, 'Withdraw Asha’s invitation').click()
  await expect(heading(office, 'No staff yet')).toBeVisible()
  await expect(heading(phone, 'No invitations')).toBeVisible()

  await second.post('/staff', { name: 'Asha', phone: tenant.phone })
  await button(phone, 'Accept').click()
  expect((await tenant.get('/me')).role).toBe('tenant')
  await button(phone, 'Join staff').click()
  await expect(heading(phone, 'My Tasks')).toBeVisible()
})

test('an owner reads last month’s report and exports it', async ({ server, openApp }) => {
  const { owner, tenant, plumber, report } = await addHousehold(server)
  server.clock.advance(-10 * DAY)
  const fixed = await report({ room: '=1+1' })
  await report()
  server.clock.advance(3 * HOUR)
  await repair(owner, plumber, fixed, { partsCost: 12_500_050, labourCost: 80_000 })
  await act(tenant, fixed, 'rating', { rating: 4 })
  server.clock.advance(10 * DAY)

  const page = await openApp(owner, '/profile')
  await button(page, /^Maintenance report/).click()
  await expect(page.getByText('No job was completed in January')).toBeVisible()
  await page.getByRole('radio', { name: 'December 2026: 2 opened, 1 closed' }).click()

  for (const figure of [
    'Opened: 2',
    'Overdue: 1',
    'Typical time to fix: 3 h',
    'Rated 4.0 out of 5'
  ])
    await expect(page.getByLabel(figure)).toBeVisible()
  await page.getByRole('tab', { name: 'By category' }).click()
  await expect(page.getByText('Plumbing · 1 job').locator('..')).toContainText('₹1,25,800.50')

  const downloading = page.waitForEvent('download')
  await button(page, 'Export CSV').click()
  const download = await downloading
  const bytes = await readFile(await download.path())
  expect(download.suggestedFilename()).toBe('maintenance-2026-12.csv')
  expect(bytes.toString()).toMatch(/^\uFEFF"Maintenance report","December 2026"/)
  expect(parse(bytes, { bom: true }).at(-1)).toEqual(
    expect.arrayContaining(["'=1+1", 'Ravi Kumar', '125800.5'])
  )
})
