import { properties } from '@/server/db/schema/properties'
import { addListing } from '@/server/testing/listings'

import { expect, test } from './support/test'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const card = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}, `) })

async function drag(page, from, right, down) {
  const { x, y, width, height } = await from.boundingBox()
  await page.mouse.move(x + width / 2, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 5 })
  await page.mouse.up()
}

test('a tenant opens clusters, picks a pin and sees it again on the listing', async ({
  server,
  openApp
}) => {
  const owner = await server.person('owner')
  const add = (title, thousands, lat, lng) =>
    addListing(server, owner, { title, rentMonthly: thousands * 100_000, lat, lng })
  await add('Upstairs', 8, 12.935, 77.624)
  await add('Downstairs', 9, 12.935, 77.624)
  await add('Whitefield villa', 60, 12.97, 77.75)
  for (const n of [0, 1, 2]) await add(`Hebbal ${n}`, 20 + n, 13.03 + n / 200, 77.59)

  const page = await openApp(await server.person('tenant'), '/explore')
  await expect(card(page, 'Hebbal 2').or(card(page, 'Upstairs')).first()).toBeVisible()
  const firstLoad = await page
    .locator('script[defer]:not([src*=LeafletMap])')
    .evaluateAll((tags) => tags.map(({ src }) => src))
  expect(firstLoad).not.toEqual([])
  for (const script of firstLoad) {
    expect((await (await fetch(script)).text()).includes('leaflet-tile'), script).toBe(false)
  }

  await button(page, 'Map').click()
  const map = page.getByRole('group', { name: 'Map' })
  await expect(
    map.locator('img.leaflet-tile-loaded[src*="/map/tiles/names/"]').first()
  ).toBeVisible()
  await expect(page.getByText('© OpenStreetMap, GeoNames')).toBeVisible()

  await button(page, '2 listings').click()
  await expect(card(page, 'Upstairs')).toBeVisible()
  await expect(card(page, 'Downstairs')).toBeVisible()
  await map.click({ position: { x: 20, y: 80 } })
  await expect(card(page, 'Upstairs')).toBeHidden()

  await button(page, '3 listings').click()
  await expect(map.getByRole('button')).toHaveCount(3)
  await button(page, '₹21k').press('Enter')
  await card(page, 'Hebbal 1').click()
  await expect(page.getByRole('img', { name: /^Map of Koramangala/ }).locator('svg')).toBeVisible()

  await page.goBack()
  await expect(button(page, '₹21k')).toHaveAttribute('aria-pressed', 'true')
  for (let step = 0; step < 5; step++) await button(page, 'Zoom out').click()
  await expect(button(page, '₹21k')).toBeHidden()
})

test('a crowded map shows 500 listings, and follows the view', async ({ server, openApp }) => {
  const { id, ...listing } = await addListing(server, await server.person('owner'))
  await server.ctx.db.insert(properties).values(Array.from({ length: 500 }, () => listing))

  const page = await openApp(await server.person('tenant'), '/explore')
  await button(page, 'Map').click()
  await expect(button(page, '500 listings')).toBeVisible()
  await expect(page.getByText(/Zoom in to see the rest/)).toBeVisible()

  await drag(page, page.getByRole('group', { name: 'Map' }), 400, 0)
  await expect(page.getByText('No properties match — widen filters')).toBeVisible()
})

test('an owner places the pin by address, by tap and by location', async ({ server, openApp }) => {
  const page = await openApp(await server.person('owner'), '/properties/new', {
    permissions: ['geolocation'],
    geolocation: { latitude: 19.06, longitude: 72.83 }
  })
  const map = page.getByRole('group', { name: 'Map' })
  const pin = page.getByRole('img', { name: 'Property pin' })
  const tipOfPin = async () => {
    const [frame, { x, y, width, height }] = [await map.boundingBox(), await pin.boundingBox()]
    return [x + width / 2 - frame.x, y + height - frame.y].map(
      (points) => Math.round(points / 10) * 10
    )
  }

  await page.getByLabel('City').fill('bangalore')
  await expect(page.getByText(/only in the middle of the city/)).toBeVisible()
  await page.getByLabel('Area', { exact: true }).fill('koramangla')
  await expect(page.getByText(/in the middle of the area/)).toBeVisible()
  await expect(map.locator('img[src$="names/12/2931/1899.png"]')).toBeVisible()

  await map.click({ position: { x: 100, y: 200 } })
  await expect(page.getByText(/Tenants get directions to this pin/)).toBeVisible()
  await expect.poll(tipOfPin).toEqual([100, 200])
  await drag(page, pin, 80, -40)
  await expect.poll(tipOfPin).toEqual([180, 160])

  await button(page, 'Use my location').click()
  await expect(map.locator('img[src$="towns/12/2876/1827.png"]')).toBeVisible()
})

test("the map draws and credits an operator's street tiles", async ({ server, openApp }) => {
  // Our own server stands in for theirs.
  Object.assign(server.ctx.config, {
    mapTileUrl: `${server.url}/map/tiles/towns/{z}/{x}/{y}.png?streets`,
    mapTileCredit: '© Street Co'
  })
  const { id } = await addListing(server, await server.person('owner'))
  const page = await openApp(await server.person('tenant'), `/properties/${id}`)
  await expect(page.getByText('© Street Co')).toBeVisible()
  await expect(page.locator('.leaflet-tile-loaded[src$="?streets"]').first()).toBeVisible()
  await expect(page.locator('.leaflet-tile:not([src$="?streets"])')).toHaveCount(0)
})
