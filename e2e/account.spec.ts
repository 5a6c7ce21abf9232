import { MINUTE } from '@/contract/time'
import { shortLink } from '@/server/notices/links'
import { sendTestNotice } from '@/server/testing/notices'
import { visitScene } from '@/server/testing/visits'
import { signInCalls } from '@/server/testing/sign-in'

import { signIn } from './support/sign-in'
import { expect, test } from './support/test'

const button = (scope, name) => scope.getByRole('button', { name })
const code = (page) => page.getByLabel('Code', { exact: true })
const tab = (page, name) => page.getByRole('tab', { name })

const notify = (server, person, fields) =>
  sendTestNotice(server.ctx, person.id, {
    body: 'Saturday at 10:00 am',
    link: '/profile/notifications',
    ...fields
  })

/** Resolves once the server has admitted the page's socket, which Socket.IO says with packet 40. */
async function reloadUntilLive(page) {
  const address = page.url()
  // So that the socket of the page being left is not taken for the new one's.
  await page.goto('about:blank')
  await new Promise((resolve, reject) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => payload.startsWith('40') && resolve())
    )
    page.goto(address).catch(reject)
  })
}

test('a newcomer signs up by e-mail, proves a phone, changes their details and deletes the account', async ({
  server,
  openApp
}) => {
  const neighbour = await server.person('tenant')
  const page = await openApp(null)
  await signIn(page, ' Kavya.Menon@Example.com ')

  await button(page, 'Continue').click()
  await expect(page.getByText('Choose tenant or owner')).toBeVisible()
  await page.getByRole('radio', { name: 'Owner' }).click()
  await page.getByLabel('Full name').fill('Kavya Menon')
  await page.getByLabel('Phone number').fill('080 2345 6789')
  await button(page, 'Continue').click()
  await expect(page.getByText('Enter a mobile number')).toBeVisible()
  await page.getByLabel('Phone number').fill('091609 12354')
  await button(page, 'Continue').click()

  await expect(page.getByText('+91 91609 12354')).toBeVisible()
  await button(page, 'Change').click()
  await page.getByLabel('Phone number').fill('(+91) ९१६०९ १२३४५\u200C')
  await button(page, 'Send code').click()
  await expect(code(page)).toBeVisible()
  const sentAfterRestart = []
  page.on('request', (sent) => sent.url().endsWith('/request') && sentAfterRestart.push(sent))
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('9160912345')
  await page.reload()
  await expect(page.getByText('+91 91609 12345')).toBeVisible()
  await expect(tab(page, 'Profile')).toBeHidden()
  await code(page).fill('\u200E००० ०००')
  await tab(page, 'Profile').click()
  expect(sentAfterRestart).toEqual([])
  await expect(button(page, /^E-mail/)).toContainText('kavya.menon@example.com')

  await button(page, /^E-mail/).click()
  await button(page, 'Remove my e-mail').click()
  await button(page.getByRole('dialog'), 'Remove').click()
  await expect(button(page, /^E-mail/)).toContainText('Add another way to sign in')

  await button(page, /^Name/).click()
  await page.getByLabel('Full name').fill('Kavya M. Menon')
  await button(page, 'Save').click()
  await expect(button(page, /^Name/)).toContainText('Kavya M. Menon')

  await button(page, /^Phone/).click()
  await page.getByLabel('Phone number').fill(neighbour.phone)
  await button(page, 'Send code').click()
  await code(page).fill('000000')
  await expect(page.getByRole('alert')).toContainText('another account')
  await button(page, 'Change').click()
  await page.getByLabel('Phone number').fill('+91 91609-54321')
  await button(page, 'Send code').click()
  await code(page).fill('000000')
  await expect(page.getByText('Your new number is saved')).toBeVisible()
  const oldPhone = await signInCalls(server).signIn('9160954321')
  await button(page, 'Sign out other devices').filter({ visible: true }).click()
  await expect(button(page, /^Phone/)).toContainText('+91 91609 54321')
  expect((await oldPhone.try.get('/me')).status).toBe(401)

  await button(page, 'Delete account').click()
  await button(page.getByRole('dialog'), 'Delete').click()
  await expect(page.getByText('Your account is deleted')).toBeVisible()
  await signIn(page, '9160954321')
  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible()
})

test('a phone user who tries their e-mail ends up in their one account, though the reply is lost', async ({
  server,
  openApp,
  allowedErrors
}) => {
  allowedErrors.push(/ERR_CONNECTION_RESET/)
  const tenant = await server.person('tenant')
  const page = await openApp(null)
  await page.getByLabel('Phone or e-mail').fill('asha@example.com')
  await button(page, 'Send code').click()
  await expect(code(page)).toBeVisible()
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('asha@')
  await page.reload()
  await code(page).fill('000000')

  await page.getByRole('radio', { name: 'Owner' }).click()
  await page.getByLabel('Full name').fill('Asha Again')
  await page.getByLabel('Phone number').fill(tenant.phone)
  await button(page, 'Continue').click()
  await page.route('**/me/contacts/verify', (route) =>
    route.fetch().then(() => route.abort('connectionreset'))
  )
  await code(page).fill('000000')

  await expect(page.getByText('You already had an account')).toBeVisible()
  await expect(tab(page, 'Explore')).toBeVisible()
  await expect(button(page, 'Retry')).toBeHidden()
  await reloadUntilLive(page)
  await tab(page, 'Profile').click()
  await expect(button(page, /^Name/)).toContainText(tenant.name)
  await expect(button(page, /^E-mail/)).toContainText('asha@example.com')
})

test('a device that has signed in before gets in while strangers have used up the number', async ({
  server,
  openApp
}) => {
  const tenant = await server.person('tenant')
  const page = await openApp(tenant, '/profile')
  await button(page, /^Sign out$/).click()
  await button(page.getByRole('dialog'), 'Sign out').click()

  const { request, verify } = signInCalls(server)
  for (let n = 0; n < 30; n++) {
    await request(tenant.phone, { address: `203.0.113.${n}` })
    await verify(tenant.phone, '123456', { address: `203.0.113.${n}` })
  }
  expect((await request(tenant.phone)).status).toBe(429)

  await signIn(page, tenant.phone)
  await expect(tab(page, 'Explore')).toBeVisible()
})

test.describe('with a clock to move', () => {
  test.use({ serverOptions: { now: '2027-01-06T04:30:00Z' } })

  test('wrong codes end in a countdown, and then the link that was opened is shown', async ({
    server,
    openApp
  }) => {
    const tenant = await server.person('tenant')
    const page = await openApp(null, '/notifications')
    await page.getByLabel('Phone or e-mail').fill(tenant.phone)
    await button(page, 'Send code').click()
    for (const digit of '12345') {
      await code(page).fill(digit.repeat(6))
      await expect(page.getByText('That code is wrong or has expired')).toBeVisible()
    }
    await code(page).fill('000000')
    await expect(page.getByText(/Too many tries. Try again in 1[45]:\d\d/)).toBeVisible()
    await expect(button(page, 'Verify')).toBeDisabled()

    await page.clock.fastForward(10 * MINUTE)
    await expect(page.getByText(/Try again in [34]:\d\d/)).toBeVisible()
    await page.clock.fastForward(5 * MINUTE)
    server.clock.advance(15 * MINUTE + 1)
    await button(page, 'Resend code').click()
    await expect(page.getByText('Code sent again')).toBeVisible()
    await code(page).fill('000000')
    await expect(page.getByText('No notifications yet')).toBeVisible()
    await button(page, 'Back').click()
    await expect(tab(page, 'Explore')).toHaveAttribute('aria-selected', 'true')
  })
})

test('a notification shows as a toast, on the bell and in the list, unless it is switched off', async ({
  server,
  openApp
}) => {
  const tenant = await server.person('tenant')
  const page = await openApp(tenant, '/profile')
  await reloadUntilLive(page)

  await notify(server, tenant, { title: 'Visit confirmed' })
  await expect(page.getByRole('status')).toContainText('Visit confirmed')
  await expect(button(page, 'Notifications, 1')).toBeVisible()
  await button(page, 'Open').click()
  await page.getByRole('switch', { name: 'Visits' }).click()
  await expect.poll(async () => (await tenant.get('/me')).notificationSettings.visits).toBe(false)
  await button(page, 'Back').click()

  await notify(server, tenant, { title: 'Visit declined' })
  await notify(server, tenant, { title: 'Repair completed', category: 'tickets' })
  await button(page, 'Notifications, 1').click()
  await expect(button(page, /^Unread/)).toHaveText([/Repair completed/])
  await expect(button(page, /^Visit declined/)).toBeVisible()
  await button(page, 'Mark all as read').click()
  await expect(button(page, /^Unread/)).toBeHidden()
})

test('a text’s link opens its visit after signing in, and Profile turns texts to e-mail', async ({
  server,
  openApp
}) => {
  const { owner, at, ask } = await visitScene(server)
  const soon = await ask(at('12:00', 3))
  const link = shortLink(server.url, { type: 'visit', id: soon.id })
  const page = await openApp(null)
  await page.goto(link)
  await page.getByLabel('Phone or e-mail').fill(owner.phone)
  await button(page, 'Send code').click()
  await code(page).fill('000000')
  await expect(page).toHaveURL(new RegExp(`/app/visits/${soon.id}$`))
  await expect.poll(() => owner.get('/notifications/unread')).toEqual({ count: 0 })

  await page.goto(`${server.url}/app/profile/notifications`)
  await expect(page.getByRole('radio', { name: 'Text me' })).toBeChecked()
  await button(page, 'Add an e-mail').click()
  await page.getByLabel('E-mail address').fill('omkar.alerts@example.com')
  await button(page, 'Send code').click()
  await code(page).fill('000000')
  await expect(page.getByRole('radio', { name: 'E-mail me' })).toBeChecked()
  await page.getByRole('radio', { name: 'App only' }).click()
  await expect.poll(async () => (await owner.get('/me/alerts')).channel).toBe('off')
  await expect(page.getByText('only in the app')).toBeVisible()
})
