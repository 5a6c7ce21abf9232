import { DAY, HOUR } from '@/contract/time'
import { userRoom } from '@/server/gateways/realtime'
import { addListing } from '@/server/testing/listings'
import { addHousehold, LEAK } from '@/server/testing/tickets'

import { signIn } from './support/sign-in'
import { expect, test } from './support/test'

const button = (scope, name) => scope.getByRole('button', { name })
const tab = (page, name) => page.getByRole('tab', { name })
const leak = (page) => page.getByText(LEAK.description).filter({ visible: true }).first()

test('an expired token is renewed once, even when the reply to the refresh is lost', async ({
  server,
  openApp,
  allowedErrors
}) => {
  allowedErrors.push(/ERR_CONNECTION_RESET/)
  const { tenant, report } = await addHousehold(server)
  await report()
  const page = await openApp(tenant, '/maintenance')
  await expect(leak(page)).toBeVisible()
  await page.goto('about:blank')

  const refreshes = []
  await page.route('**/auth/refresh', async (route) => {
    const response = await route.fetch()
    refreshes.push(response.status())
    await (refreshes.length === 1 ? route.abort('connectionreset') : route.fulfill({ response }))
  })
  server.clock.advance(HOUR)
  await report({ description: 'The geyser trips the fuse every morning' })
  await page.goto('/app/maintenance')

  await expect(page.getByText('The geyser trips the fuse').first()).toBeVisible()
  expect(refreshes).toEqual([200, 200])
})

test('queued messages outlast a lost refresh, a day offline and a sign-in that is ended', async ({
  server,
  openApp,
  allowedErrors
}) => {
  allowedErrors.push(/ERR_CONNECTION_RESET/)
  const [owner, tenant] = [await server.person('owner'), await server.person('tenant')]
  const { id } = await tenant.post('/conversations', {
    propertyId: (await addListing(server, owner)).id
  })
  const page = await openApp(tenant, `/chats/${id}`)
  const context = page.context()
  const received = async () =>
    (await owner.get(`/conversations/${id}/messages`)).items.map(({ body }) => body).sort()
  async function writeOffline(text) {
    await expect(page.getByText('You’re offline')).toBeVisible()
    await page.getByRole('textbox', { name: 'Message' }).fill(text)
    await button(page, /^Send$/).click()
  }

  await page.route(
    '**/auth/refresh',
    async (route) => {
      await route.fetch()
      await context.setOffline(true)
      await route.abort('connectionreset')
    },
    { times: 1 }
  )
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible()
  server.clock.advance(HOUR)
  server.ctx.realtime.disconnect(userRoom(tenant.id))
  await writeOffline('First')
  server.clock.advance(DAY)
  await context.setOffline(false)
  await expect.poll(received).toEqual(['First'])

  await context.setOffline(true)
  await writeOffline('Second')
  await tenant.post('/auth/sign-out-others')
  await context.setOffline(false)
  await expect(page.getByLabel('Phone or e-mail')).toBeVisible()
  await page.reload()
  await signIn(page, tenant.phone)
  await expect.poll(received).toEqual(['First', 'Second'])
})

test('on a slow network, the next person sees nothing of the one who signed out', async ({
  server,
  openApp
}) => {
  const { tenant, report } = await addHousehold(server)
  await report()
  const next = await server.person('tenant', { name: 'Bhavna Next' })
  const page = await openApp(tenant, '/maintenance')
  await expect(leak(page)).toBeVisible()

  // The first person's tickets are answered at once, but arrive only after the next has signed in.
  let release
  const released = new Promise((resolve) => (release = resolve))
  await page.route(/\/tickets(\?|$)/, async (route) => {
    const response = await route.fetch()
    await released
    await route.fulfill({ response })
  })
  const asked = page.waitForRequest(/\/tickets(\?|$)/)
  await report()
  await asked
  await tab(page, 'Profile').click()
  await button(page, /^Sign out$/).click()
  await button(page.getByRole('dialog'), 'Sign out').click()
  await expect(page.getByLabel('Phone or e-mail')).toBeVisible()

  await page.evaluate(() => {
    window.everShown = ''
    const record = () => (window.everShown += document.body.textContent)
    new MutationObserver(record).observe(document.body, { childList: true, subtree: true })
  })
  await signIn(page, next.phone)
  await tab(page, 'Maintenance').click()
  const loading = page.getByRole('progressbar', { name: 'Loading' })
  await expect(loading).toBeVisible()
  release()
  await expect(loading).toBeHidden()
  await tab(page, 'Profile').click()
  await expect(button(page, /^Name/)).toContainText('Bhavna Next')

  const traces = await page.evaluate(() => window.everShown + JSON.stringify(localStorage))
  for (const trace of [tenant.name, tenant.phone, tenant.id, LEAK.description]) {
    expect(traces).not.toContain(trace)
  }
})

test('the app starts with no network, stays readable, and catches up when it is back', async ({
  server,
  openApp
}) => {
  const { tenant, report, listing: home } = await addHousehold(server)
  await report()
  const first = await openApp(tenant, '/explore', { serviceWorkers: 'allow' })
  const context = first.context()
  const listing = (page) => page.getByText(home.title).filter({ visible: true }).first()
  await expect(listing(first)).toBeVisible()
  await tab(first, 'Bookings').click()
  await expect(listing(first)).toBeVisible()
  await tab(first, 'Maintenance').click()
  await expect(leak(first)).toBeVisible()
  await first.evaluate(() => navigator.serviceWorker.ready)
  await expect
    .poll(() => first.evaluate(() => localStorage['offline-copies']))
    .toContain(LEAK.description)
  await first.close()

  await context.setOffline(true)
  await report({ description: 'The geyser trips the fuse every morning' })
  const page = await context.newPage()
  await page.goto('/app/')
  await expect(page.getByText('You’re offline')).toBeVisible()
  // It reopens on the tab that was last used.
  await expect(leak(page)).toBeVisible()
  await tab(page, 'Explore').click()
  await expect(listing(page)).toBeVisible()
  await tab(page, 'Bookings').click()
  await expect(listing(page)).toBeVisible()
  await tab(page, 'Maintenance').click()
  await expect(leak(page)).toBeVisible()

  await context.setOffline(false)
  await expect(page.getByText('The geyser trips the fuse').first()).toBeVisible()
  await expect(page.getByText('You’re offline')).toBeHidden()

  // A link wins over the last tab.
  await page.goto('/app/profile')
  await expect(tab(page, 'Profile')).toHaveAttribute('aria-selected', 'true')
})
