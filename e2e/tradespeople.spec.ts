import { act, addHousehold } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import {
  button,
  card,
  finish,
  fromMenu,
  INBOX,
  MORNING,
  sheet,
  text,
  timeline
} from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

test('an owner saves a plumber while assigning, follows his answer, and ends his link', async ({
  server,
  openApp
}) => {
  const { owner, tenant, report } = await addHousehold(server)
  const ticket = await report()
  const page = await openApp(owner, INBOX, { permissions: ['clipboard-read', 'clipboard-write'] })
  const copied = () => page.evaluate(() => navigator.clipboard.readText())

  await fromMenu(page, 'Assign #1', /^Add a tradesperson/)
  const adding = sheet(page, 'Add a tradesperson')
  await adding.getByLabel('Name', { exact: true }).fill('Imran Pasha')
  await adding.getByLabel('Phone number').fill('091609 12345')
  await finish(page, 'Add a tradesperson', 'Save and assign')
  await expect.poll(copied).toMatch(/^Hi Imran Pasha,.*\n\nPlumbing job at Sunrise PG\nhttp\S+$/)
  await expect(card(page, 1)).toContainText('Link not opened')

  const url = (await copied()).split('\n').at(-1)
  const imran = await server.byLink(url)
  await expect(card(page, 1)).toContainText('Opened, no answer yet')
  await act(imran, ticket, 'turn-down', { note: 'Out of town' })
  await expect(card(page, 1)).toContainText('Turned down')

  await card(page, 1).click()
  await expect(button(page, 'Reassign')).toBeVisible()
  await expect(button(page, 'Mark started')).toBeHidden()
  await fromMenu(page, 'Record a step', 'Accepted')
  await expect(timeline(page).first()).toContainText(
    /Imran Pasha accepted the job.*Recorded for Imran Pasha by you/
  )
  const numberOnLink = async () => (await imran.get(`/tickets/${ticket.id}`)).people.tenant.phone
  expect(await numberOnLink()).toBeNull()
  await page.getByRole('switch', { name: 'Show the tenant’s number' }).click()
  await expect.poll(numberOnLink).toBe(tenant.phone)

  // As Safari does when the tap is no longer fresh.
  await page.evaluate(() => {
    navigator.share = async () => {
      navigator.share = async ({ text }) => void (window.shared = text)
      throw new DOMException('No gesture', 'NotAllowedError')
    }
  })
  await fromMenu(page, 'Job link', 'Send it again')
  await expect(page.getByRole('dialog')).toBeHidden()
  await button(page, 'Share').click()
  await expect.poll(() => page.evaluate(() => window.shared)).toContain(url)

  await fromMenu(page, 'Job link', 'Withdraw the link')
  await button(page, 'Withdraw').click()
  await expect(button(page, 'Send link')).toBeVisible()
  await expect(server.byLink(url)).rejects.toThrow('404')

  await page.goto('/app/staff')
  await button(page, /^Imran Pasha/).click()
  await sheet(page, 'Imran Pasha').getByRole('checkbox', { name: 'Electrical' }).click()
  await finish(page, 'Imran Pasha', 'Save')
  await expect(button(page, /^Imran Pasha/)).toContainText('Plumbing, Electrical')
  await fromMenu(page, /^Imran Pasha/, 'Remove this tradesperson')
  await button(page, 'Remove').click()
  await expect(text(page, 'Imran Pasha was removed')).toBeVisible()
  await expect(button(page, /^Imran Pasha/)).toBeHidden()
})
