import { MINUTE } from '@/contract/time'
import { addHousehold } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import { button, radio, text } from './support/tickets'

const TWO_AM = '2027-01-05T20:30:00Z'

test.use({ serverOptions: { now: TWO_AM } })

const tab = (page, name) => page.getByRole('tab', { name })

async function addManagedHome(server) {
  const household = await addHousehold(server)
  const { owner, listing } = household
  const fields = { name: 'Meena Rao', ownerId: owner.id, manages: [listing.id] }
  return { ...household, manager: await server.person('staff', fields) }
}

test('an emergency at 2 am reaches the manager, then the owner, and is seen', async ({
  server,
  openApp
}) => {
  const { owner, manager, tenant } = await addManagedHome(server)
  const [home, office] = await Promise.all([openApp(tenant, '/explore'), openApp(owner)])
  const banner = button(office, /^Emergency: There are sparks/)
  async function textsTo({ phone }) {
    await server.runJobs()
    return (await owner.get(`/demo/outbox?to=${encodeURIComponent(phone)}`)).items
  }

  await test.step('the resident reports it in four taps, the tab included', async () => {
    await home.evaluate(() => {
      window.taps = 0
      addEventListener('pointerdown', () => window.taps++, true)
    })
    await tab(home, 'Maintenance').click()
    await button(home, 'Report a problem').click()
    await radio(home, 'Sparks or burning smell').click()
    await expect(text(home, 'Turn off the main switch')).toBeInViewport()
    await expect(button(home, 'Call Meena Rao (manager)')).toBeInViewport()
    await expect(button(home, /^Call 112/)).toBeInViewport()
    await button(home, 'Submit ticket').click()
    await expect(text(home, 'Sent, but not seen yet')).toBeInViewport()
    expect(await home.evaluate(() => window.taps)).toBe(4)
  })

  await test.step('the manager is texted at once, and the owner after ten minutes', async () => {
    const emergencyAt = (at) => [{ channel: 'sms', text: expect.stringMatching(/emergency/i), at }]
    await expect.poll(() => textsTo(manager)).toMatchObject(emergencyAt('2027-01-05T20:30:00.000Z'))
    await expect(text(home, /sent by SMS: Today, 2:00/)).toBeVisible()
    expect(await textsTo(owner)).toEqual([])

    server.clock.advance(10 * MINUTE)
    await expect.poll(() => textsTo(owner)).toMatchObject(emergencyAt('2027-01-05T20:40:00.000Z'))
  })

  await test.step('the owner finds it on every tab, and is on it', async () => {
    for (const name of ['Properties', 'Profile']) {
      await tab(office, name).click()
      await expect(banner).toBeVisible()
    }
    server.clock.advance(2 * MINUTE)
    await button(office, /^I’m on it/).click()
    await expect(banner).toBeHidden()
    const seen = home.getByRole('status').filter({ hasText: /^Seen by/ })
    await expect(seen).toHaveText(/^Seen by Omkar OwnerToday, 2:12/)
  })

  await test.step('nobody is texted at the half hour', async () => {
    server.clock.advance(20 * MINUTE)
    expect([(await textsTo(manager)).length, (await textsTo(owner)).length]).toEqual([2, 1])
  })
})

test('a resident who never opened the form has the numbers after a start with no network', async ({
  server,
  openApp
}) => {
  const { manager, tenant } = await addManagedHome(server)
  const first = await openApp(tenant, '/explore', { serviceWorkers: 'allow' })
  const context = first.context()
  await first.evaluate(() => navigator.serviceWorker.ready)
  await expect
    .poll(() => first.evaluate(() => localStorage['offline-copies']))
    .toContain(manager.phone)
  await first.close()

  await context.setOffline(true)
  const page = await context.newPage()
  await page.setViewportSize({ width: 320, height: 640 })
  await page.goto('/app/maintenance')
  await button(page, 'Report a problem').click()
  await radio(page, 'Gas smell').click()
  await expect(text(page, 'No switches or flames')).toBeInViewport()
  for (const name of ['Call Meena Rao (manager)', /^Call 112/]) {
    await expect(button(page, name)).toBeEnabled()
    await expect(button(page, name)).toBeInViewport()
  }
  await expect(button(page, 'Submit ticket')).toBeDisabled()
  await expect(text(page, 'This cannot be sent offline')).toBeVisible()
})
