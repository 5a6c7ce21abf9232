import { rupees } from '@/contract/money'
import { addDays, after, dayOf, instantAt, MINUTE } from '@/contract/time'
import { addBooking } from '@/server/testing/bookings'
import { jpeg } from '@/server/testing/images'
import { addListing, addListings } from '@/server/testing/listings'

import { expect, test } from './support/test'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const field = (page, name) => page.getByRole('textbox', { name, exact: true })
const cards = (page) => page.getByRole('button', { name: /\/month( per bed)?, / })
const card = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}, .*/month`) })

async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value)
}

/** Each photo is told apart by its width. */
async function choosePhotos(page, ...widths) {
  const chooser = page.waitForEvent('filechooser')
  await button(page, 'Choose photos').click()
  const files = widths.map(async (width) => ({
    name: `${width}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await jpeg({ width })
  }))
  await (await chooser).setFiles(await Promise.all(files))
}

async function searchFor(page, place) {
  await page.getByRole('searchbox').fill(place)
  await page.getByRole('searchbox').press('Enter')
}

const FLAT = {
  Title: 'Bright flat by the hill',
  'Monthly rent': '₹ 15,000',
  'Street address': '4, Temple Road',
  Area: 'Baner',
  City: 'Pune',
  'PIN code': '411 045'
}

test('a new owner adds a flat with three photos, and a tenant finds it by its city', async ({
  server,
  openApp
}) => {
  const [owner, tenant] = [await server.person('owner'), await server.person('tenant')]
  await addListing(server, await server.person('owner'), { title: 'Elsewhere' })
  const page = await openApp(owner, '/properties')
  await expect(page.getByText('No listings yet')).toBeVisible()
  await button(page, 'Add listing').click()

  await button(page, 'Next').click()
  await expect(page.getByText('Enter a title')).toBeVisible()
  await fill(page, FLAT)
  await expect(page.getByRole('alert')).toHaveCount(0)

  await page.getByText('The pin is in the middle of the area').scrollIntoViewIfNeeded()
  const pin = page.getByRole('img', { name: 'Property pin' })
  await pin.hover()
  const { x, y, width, height } = await pin.boundingBox()
  await page.mouse.down()
  await page.mouse.move(x + width / 2 + 60, y + height / 2, { steps: 5 })
  await page.mouse.up()
  await expect(page.getByText('Tenants get directions to this pin')).toBeVisible()
  await button(page, 'Next').click()

  await button(page, 'Save listing').click()
  await expect(page.getByText('Add at least one photo')).toBeVisible()
  await choosePhotos(page, 100, 200, 300)
  await button(page, 'Make photo 3 the cover').click()
  await page.getByRole('checkbox', { name: 'Lift' }).click()
  await button(page, 'Save listing').click()
  await expect(card(page, FLAT.Title)).toContainText('Available now')

  const [{ id }] = (await owner.get('/me/properties')).items
  const saved = await owner.get(`/properties/${id}`)
  const { match } = await owner.get('/places/geocode?area=Baner&city=Pune')
  expect(saved).toMatchObject({ rentMonthly: 1_500_000, postalCode: '411045', amenities: ['Lift'] })
  expect(saved.photos.map((photo) => photo.width)).toEqual([300, 100, 200])
  expect(saved.lng - match.lng).toBeGreaterThan(0.003)

  const explore = await openApp(tenant, '/explore')
  await expect(cards(explore)).toHaveCount(2)
  await explore.getByRole('searchbox').fill('poona')
  await explore.getByRole('button', { name: /^Pune/ }).first().click()
  await expect(explore.getByRole('searchbox')).toHaveValue('Pune')
  await expect(cards(explore)).toHaveText([/Bright flat.*Baner, Pune.*₹15,000/])

  await card(explore, FLAT.Title).click()
  await expect(explore.getByText('4, Temple Road, Baner, Pune 411045')).toBeVisible()
  await expect(explore.getByText('1 / 3')).toBeVisible()
  await button(explore, 'Open photo 2 of 3').scrollIntoViewIfNeeded()
  await expect(explore.getByText('2 / 3')).toBeVisible()
  await expect(button(explore, 'Book now')).toBeEnabled()
})

test('a draft survives a failed upload and a restart', async ({
  server,
  openApp,
  allowedErrors
}) => {
  allowedErrors.push(/status of 503/)
  const owner = await server.person('owner')
  const page = await openApp(owner, '/properties/new')
  await page.route('**/media', (route) => route.fulfill({ status: 503 }))
  await fill(page, FLAT)
  await button(page, 'Next').click()
  await choosePhotos(page, 100, 200)
  await expect(button(page, 'Retry photo 2')).toBeVisible()
  await button(page, 'Save listing').click()
  await expect(page.getByText('The server had a problem')).toBeVisible()

  await page.reload()
  await expect(page.getByText('Picked up where you left off')).toBeVisible()
  await expect(field(page, 'Monthly rent')).toHaveValue('15,000')
  await button(page, 'Next').click()
  await expect(button(page, 'Retry photo 1')).toBeVisible()
  await page.unroute('**/media')
  await button(page, 'Save listing').click()
  await expect(page.getByText('Your listing is live')).toBeVisible()

  const { items } = await owner.get('/me/properties')
  expect(items.map(({ title }) => title)).toEqual([FLAT.Title])
  expect((await owner.get(`/properties/${items[0].id}`)).photos).toHaveLength(2)

  await page.goto('/app/properties/new')
  await expect(field(page, 'Title')).toHaveValue('')
})

test('a tenant narrows by budget and by "Near me", in the list and on the map', async ({
  server,
  openApp
}) => {
  const owner = await server.person('owner')
  await addListing(server, owner, { title: 'Modest', rentMonthly: rupees(8000) })
  const inWhitefield = { area: 'Whitefield', lat: 12.9698, lng: 77.75 }
  await addListing(server, owner, { title: 'Dear', rentMonthly: rupees(20_000), ...inWhitefield })
  const page = await openApp(await server.person('tenant'), '/explore', {
    permissions: ['geolocation'],
    geolocation: { latitude: 12.9698, longitude: 77.74 }
  })
  await expect(cards(page)).toHaveCount(2)

  await button(page, 'Filters').click()
  await field(page, 'Maximum').fill('10,000')
  await button(page, 'Show homes').click()
  await expect(cards(page)).toHaveText([/Modest/])

  await page.getByRole('button', { name: /^Filters/ }).click()
  await page.getByRole('slider', { name: 'Rent up to' }).click({ position: { x: 35, y: 22 } })
  await expect(field(page, 'Maximum')).toHaveValue('5,000')
  await button(page, 'Show homes').click()
  await expect(page.getByText('No properties match — widen filters')).toBeVisible()
  await button(page, 'Clear filters').click()
  await expect(cards(page)).toHaveCount(2)

  await page.getByRole('checkbox', { name: 'Near me' }).click()
  await expect(cards(page)).toHaveText([/Dear1\.1 km away/])

  await searchFor(page, 'bangalore')
  await expect(cards(page)).toHaveCount(2)
  await button(page, 'Map').click()
  await expect(button(page, '₹20k')).toBeVisible()
  await button(page, '₹8k').click()
  await card(page, 'Modest').click()
  await expect(page.getByRole('heading', { name: 'Modest' })).toBeVisible()
})

test('the feed pages to its end with no repeat or gap, while listings arrive', async ({
  server,
  openApp
}) => {
  const owner = await server.person('owner')
  const titles = Array.from({ length: 45 }, (_, n) => `Home ${n}`)
  // Three share each instant, so that a page ends in the middle of a tie.
  for (const [n, title] of titles.entries()) {
    const createdAt = after(server.clock.now(), -Math.floor(n / 3) * MINUTE - MINUTE)
    await addListing(server, owner, { title, createdAt })
  }
  const page = await openApp(await server.person('tenant'), '/explore')
  await expect(cards(page).first()).toBeVisible()
  await addListing(server, owner, { title: 'Latecomer' })

  const seen = new Set()
  await expect
    .poll(
      async () => {
        // Scrolls only as far as the lowest card drawn, so that none goes by unseen.
        const labels = await cards(page).evaluateAll((nodes) => {
          const topOf = (node) => node.getBoundingClientRect().top
          nodes
            .toSorted((one, other) => topOf(other) - topOf(one))[0]
            .scrollIntoView({ block: 'end' })
          return nodes.map((node) => node.ariaLabel)
        })
        for (const label of labels) seen.add(label.split(',')[0])
        // It rightly shows if it came before the socket connected, which reads the feed again.
        seen.delete('Latecomer')
        return [...seen].sort()
      },
      { intervals: [50], timeout: 40_000 }
    )
    .toEqual(titles.toSorted())
})

test('a listing with an active booking cannot be deleted, but can be edited, and an empty one goes', async ({
  server,
  openApp
}) => {
  const owner = await server.person('owner')
  const taken = await addListing(server, owner, { title: 'Taken', verified: true })
  await owner.patch(`/properties/${taken.id}`, { photos: [(await owner.upload()).url] })
  await addBooking(server, taken, await server.person('tenant'))
  await addListing(server, owner, { title: 'Empty' })
  const page = await openApp(owner, '/properties')

  async function tryToDelete(title) {
    await card(page, title).click()
    await button(page, 'More').click()
    await button(page, 'Delete listing').click()
    await button(page, 'Delete').click()
  }

  await tryToDelete('Empty')
  await expect(button(page, 'Add listing')).toBeVisible()
  await expect(cards(page)).toHaveText([/Taken/])

  await tryToDelete('Taken')
  await expect(page.getByRole('dialog')).toContainText('active or upcoming booking')
  await button(page, 'Keep it').click()

  await button(page, 'Edit listing').click()
  await page.getByRole('radio', { name: 'House' }).click()
  await button(page, 'Next').click()
  await page.getByRole('radio', { name: 'Unavailable' }).click()
  await button(page, 'Save listing').click()
  await expect(
    page.getByRole('alert').filter({ hasText: 'type cannot change' }).first()
  ).toBeVisible()
  await page.getByRole('radio', { name: 'Flat' }).click()
  await button(page, 'Next').click()
  await button(page, 'Save listing').click()
  await expect(cards(page)).toHaveText([/Taken.*Unavailable.*Verified/])

  await button(page, 'More').click()
  await button(page, 'Reopen listing').click()
  await expect(cards(page)).toHaveText([/Taken.*Available from/])
})

test('Properties fits five to a screen, and each opens on its own residents, tickets and visits', async ({
  server,
  openApp
}) => {
  const owner = await server.person('owner')
  const title = 'A long name for a paying-guest home beside the metro station'
  const fields = { title, type: 'pg', bedrooms: 8, verified: true }
  const homes = await addListings(server, owner, [...Array(5).fill(fields), { title: 'Mine' }])
  for (const [home, name] of [
    [homes[5], 'Asha'],
    [homes[0], 'Bala']
  ]) {
    const resident = await server.person('tenant', { name: `${name} Resident` })
    await addBooking(server, home, resident, { endDate: dayOf(server.clock.now()) })
    const description = `${name}’s tap is leaking`
    await resident.post('/tickets', { propertyId: home.id, category: 'plumbing', description })
    const visitor = await server.person('tenant', { name: `${name} Visitor` })
    const slotStart = instantAt(addDays(dayOf(server.clock.now()), 2), '11:00')
    await visitor.post('/visits', { propertyId: home.id, slotStart })
  }
  const page = await openApp(owner, '/properties')
  await expect(cards(page)).toHaveCount(6)
  const tabBar = await page.getByRole('tab', { name: 'Properties' }).boundingBox()
  const bottoms = await cards(page).evaluateAll((nodes) =>
    nodes.map((node) => node.getBoundingClientRect().bottom)
  )
  expect(bottoms.filter((bottom) => bottom <= tabBar.y).length).toBeGreaterThanOrEqual(5)

  await card(page, 'Mine').click()
  for (const list of ['Resident', 'Open ticket', 'Upcoming visit']) {
    await expect(button(page, `${list}: 1`)).toBeInViewport()
  }
  for (const [row, path] of [
    [/^Asha Resident/, 'residents'],
    [/^Asha’s tap/, 'tickets'],
    [/^Asha Visitor/, 'visits']
  ]) {
    await expect(button(page, row)).toBeVisible()
    await expect(button(page, /Bala/)).toHaveCount(0)
    await button(page, row).click()
    await expect(page).toHaveURL(new RegExp(`/app/${path}/`))
    await button(page, 'Back').click()
  }
})
