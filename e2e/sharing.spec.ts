import { addCover, visitScene } from '@/server/testing/visits'

import { signIn } from './support/sign-in'
import { expect, test } from './support/test'
import { button, slot, text } from './support/visits'

// A Wednesday, 10:00 in India.
test.use({ serverOptions: { now: '2027-01-06T04:30:00Z' } })

const codeField = (page) => page.getByLabel('Code', { exact: true })

/** Five taps, counting the one into the phone's field, and two typed fields. */
async function askForThursday(page, time, phone) {
  await button(page, 'See free times').click()
  await page.getByRole('radio', { name: /^Thursday 7 January/ }).click()
  await slot(page, time).click()
  await expect(page.getByLabel('Full name')).toBeFocused()
  await page.keyboard.type('Kiran Rao')
  await page.getByLabel('Phone number').fill(phone)
  await button(page, 'Send code').click()
  await expect(codeField(page)).toBeFocused()
}

test('a stranger goes from the sign on the gate to a booked home', async ({
  server,
  openApp,
  allowedErrors
}) => {
  // Playwright puts its own scripts into every frame, and the sign's frame allows none.
  allowedErrors.push(/Blocked script execution in 'about:srcdoc'/)
  const title = '"Sunny" 2 BHK </script><b>near Forum</b>'
  const { owner, listing, at } = await visitScene(server, { title })
  await addCover(owner, listing)
  const host = await openApp(owner, `/properties/${listing.id}`)
  const stranger = await openApp(null)

  await test.step('the owner prints the sign, which shows the home and no address', async () => {
    await button(host, 'Share listing').click()
    await button(host, 'Gate sign').click()
    const sign = host.frameLocator('#printout')
    await expect(sign.locator('h1')).toHaveText(`To let: ${title}`)
    await stranger.goto(await sign.locator('.link').textContent())
    await expect(stranger.getByRole('heading', { name: title })).toBeVisible()
    await expect(stranger).toHaveTitle(title)
    await expect(stranger.locator('[property="og:title"]')).toHaveAttribute('content', title)
    await expect(stranger.getByText('5th Cross')).toHaveCount(0)
  })

  await test.step('the choice outlasts a restart, and the code sends the request', async () => {
    await askForThursday(stranger, '11:00 am', '91609 54321')
    await stranger.reload()
    await codeField(stranger).fill('000000')
    await expect(text(stranger, /^Pending$/)).toBeVisible()
    await expect(text(stranger, '12, 5th Cross')).toBeVisible()
  })

  await test.step('the owner confirms it in a tap', async () => {
    await host.goto('/app/requests/visits')
    await button(host, 'Confirm Kiran Rao, Tomorrow, 11:00 am').click()
    await expect(text(stranger, /^Confirmed$/)).toBeVisible()
    const [{ id }] = (await owner.get('/visits')).items
    expect(await owner.get(`/visits/${id}`)).toMatchObject({ source: 'sign' })
  })

  await test.step('after the visit they are interested, and book', async () => {
    server.clock.set(at('11:31'))
    await stranger.clock.setSystemTime(new Date(at('11:31')))
    await stranger.reload()
    await button(stranger, 'Interested').click()
    await button(stranger, 'Send').click()
    await button(stranger, 'View listing and book').click()
    await button(stranger, 'Book now').click()
    await button(stranger, 'Pay ₹45,000').click()
    await button(stranger, 'Pay successfully').click()
    await expect(stranger.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible()
    const figures = await owner.get(`/properties/${listing.id}/visit-funnel`)
    expect(figures).toMatchObject({ requests: 1, attended: 1, booked: 1 })
  })
})

test('an address copied by someone signed in opens like the link, and Back loses nothing', async ({
  server,
  openApp
}) => {
  const { owner, listing } = await visitScene(server)
  const path = `/properties/${listing.id}`
  const page = await openApp(null, path)
  await expect(page).toHaveTitle(listing.title)
  await slot(page, '3:00 pm').click()
  await page.getByLabel('Full name').fill('Kiran Rao')
  await page.getByLabel('Phone number').fill('9160954321')
  await page.goBack()
  await expect(page.getByText('5th Cross')).toHaveCount(0)
  await slot(page, '4:00 pm').click()
  await button(page, 'Change the time').click()
  await slot(page, '5:00 pm').click()
  await button(page, 'Send code').click()
  await expect(codeField(page)).toBeFocused()
  await page.reload()
  await codeField(page).fill('000000')
  await expect(text(page, /^Pending$/)).toBeVisible()
  await expect(text(page, '5:00 pm')).toBeVisible()
  await button(page, 'Back').click()
  await expect(button(page, 'Book now')).toBeVisible()

  await owner.patch(path, { status: 'draft' })
  const later = await openApp(null, path)
  await expect(text(later, 'This home is not listed')).toBeVisible()
  await expect(later).not.toHaveTitle(listing.title)
  await button(later, 'Sign in').click()
  await signIn(later, owner.phone)
  await expect(text(later, listing.title)).toBeVisible()
  await expect(later).toHaveURL(new RegExp(`${path}$`))
})

test('a time that goes during sign-in gives way to the nearest, and what was said stays', async ({
  server,
  openApp
}) => {
  const { owner, tenant, listing, at, book } = await visitScene(server)
  const sharer = await openApp(tenant, `/properties/${listing.id}`)
  await button(sharer, 'Share listing').click()
  const url = await text(sharer, /\/l\?t=/).innerText()
  await expect(button(sharer, 'Gate sign')).toHaveCount(0)

  const page = await openApp(null)
  await page.goto(url)
  await askForThursday(page, '11:00 am', '9160954321')
  await button(page, 'Change').click()
  await page.getByRole('button', { name: /^About you/ }).click()
  await page.getByRole('radio', { name: 'Student' }).click()
  await button(page, 'Increase People').click()
  await page.clock.fastForward(31_000)
  server.clock.advance(31_000)
  await button(page, 'Send code').click()
  await book(at('11:00'))
  await codeField(page).fill('000000')

  await expect(page).toHaveURL(/\/visit\?start=/)
  await expect(text(page, '11:00 am is no longer free')).toBeVisible()
  await button(page, '11:30 am').click()
  await button(page, 'Request visit').click()
  await expect(text(page, /^Pending$/)).toBeVisible()

  const inbox = await openApp(owner, '/requests/visits')
  await expect(text(inbox, 'Student · 1 person')).toBeVisible()
  const [{ id }] = (await owner.get('/visits?status=pending')).items
  expect(await owner.get(`/visits/${id}`)).toMatchObject({ slotStart: at('11:30'), source: 'link' })

  await page.goto(url)
  await expect(button(page, 'Book now')).toBeVisible()
  await button(sharer, 'End this link').click()
  await button(sharer, 'End link').click()
  await expect(sharer.getByText(url)).toHaveCount(0)
  await page.goto(url)
  await expect(text(page, 'This link no longer works')).toBeVisible()
})
