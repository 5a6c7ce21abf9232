import { addHousehold, repair } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import {
  button,
  card,
  expectListed,
  INBOX,
  MORNING,
  radio,
  text,
  timeline
} from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

test('a manager logs a phone call in five taps, and it waits for the resident', async ({
  server,
  openApp
}) => {
  const { owner, listing, plumber, hire, report } = await addHousehold(server)
  const manager = await hire('Meena Rao', { manages: [listing.id] })
  const kiran = await server.person('tenant', { name: 'Kiran Shetty' })
  const entry = { propertyId: listing.id, name: 'Kiran Shetty', phone: kiran.phone, room: '107' }
  const resident = await owner.post('/residents', entry)
  await report()
  const page = await openApp(manager, INBOX)

  await test.step('from the inbox to the ticket', async () => {
    await expect(card(page, 1)).toBeVisible()
    await page.evaluate(() => {
      window.taps = 0
      addEventListener('pointerdown', () => window.taps++, true)
    })
    await button(page, 'New ticket').click()
    await page.getByRole('searchbox', { name: /name, room or number/ }).click()
    await page.keyboard.type('107')
    await button(page, /Kiran Shetty/).click()
    await radio(page, 'Tap leaking').click()
    await button(page, 'Create ticket').click()

    await expect(timeline(page)).toContainText(['Logged by Meena Rao'])
    expect(await page.evaluate(() => window.taps)).toBe(5)
    await expect(text(page, 'Sunrise PG · Room 107')).toBeVisible()
    await expect(button(page, 'Call Kiran Shetty')).toBeVisible()
  })

  await test.step('their tickets can be listed, and another logged from there', async () => {
    await page.goto(`/app/tickets/history?residentId=${resident.id}`)
    await expectListed(page, [2])
    await expect(card(page, 2)).toContainText('Kiran Shetty · Room 107')
    await button(page, 'New ticket').click()
    await expect(page.getByLabel('Room or spot')).toHaveValue('107')
    await expect(text(page, 'Kiran Shetty reads this too, once they join.')).toBeVisible()
  })

  await test.step('the resident joins, and is asked about the repair', async () => {
    const [ticket] = (await owner.get(`/tickets?residentId=${resident.id}`)).items
    await repair(owner, plumber, ticket)
    await kiran.post(`/me/invitations/${resident.id}/accept`)
    const theirs = await openApp(kiran, '/maintenance')
    await expectListed(theirs, [2])
    await card(theirs, 2).click()
    await expect(timeline(theirs).last()).toContainText('Logged by Meena Rao')
    await expect(text(theirs, 'How was the repair?')).toBeVisible()
    await expect(button(theirs, /Not fixed/)).toBeVisible()
  })
})
