import { rupees } from '@/contract/money'
import { addListing } from '@/server/testing/listings'

import { expect, test } from './support/test'

const button = (page, name) => page.getByRole('button', { name, exact: true })
const cards = (page) => page.getByRole('button', { name: /\/month, / })

async function searchFor(page, text) {
  await page.getByRole('searchbox').fill(text)
  await page.getByRole('searchbox').press('Enter')
}

async function published(server, owner, fields) {
  const listing = await addListing(server, owner, fields)
  await owner.patch(`/properties/${listing.id}`, { photos: [(await owner.upload()).url] })
  return `/properties/${listing.id}`
}

test('Explore says what it searched, and catches up on coming back to it', async ({
  server,
  openApp
}) => {
  const owner = await server.person('owner')
  const dearer = await published(server, owner, {
    title: 'Dearer',
    address: '3, Manyata Tech Park'
  })
  const gone = await published(server, owner, { title: 'Gone' })
  const page = await openApp(await server.person('tenant'), '/explore')

  await searchFor(page, 'near manyata tech park')
  await expect(page.getByText('Showing addresses with Manyata Tech')).toBeVisible()
  await expect(cards(page)).toHaveText([/Dearer/])
  await searchFor(page, 'PG in Powai')
  await expect(page.getByText('Nothing is listed in “Powai, Mumbai”')).toBeVisible()
  await searchFor(page, 'PG in Koramangala')
  await expect(page.getByText('Showing homes in Koramangala, Bengaluru')).toBeVisible()
  await expect(cards(page)).toHaveCount(2)

  await page.getByRole('tab', { name: 'Profile' }).click()
  await owner.patch(dearer, { rentMonthly: rupees(34_000) })
  await owner.delete(gone)
  await page.getByRole('tab', { name: 'Explore' }).click()
  await expect(cards(page)).toHaveText([/Dearer.*₹34,000/])
})

test('a pin far from its address warns the owner, and does not stretch the map', async ({
  server,
  openApp
}) => {
  const owner = await server.person('owner')
  const panaji = { area: null, city: 'Panaji', postalCode: '403001', lat: 15.49, lng: 73.82 }
  await addListing(server, owner, { ...panaji, rentMonthly: rupees(8000) })
  const stray = await published(server, owner, { ...panaji, lat: 28.61, lng: 77.21 })

  const map = await openApp(await server.person('tenant'), '/explore')
  await searchFor(map, 'Panaji')
  await expect(map.getByText('Homes in Panaji')).toBeVisible()
  await button(map, 'Map').click()
  await expect(button(map, '₹8k')).toBeVisible()
  await expect(button(map, '₹15k')).toHaveCount(0)

  const page = await openApp(owner, stray, {
    permissions: ['geolocation'],
    geolocation: { latitude: 15.49, longitude: 73.83 }
  })
  const warning = page.getByText('km from Panaji, Goa').filter({ visible: true })
  await expect(warning).toBeVisible()
  await button(page, 'Edit listing').click()
  await button(page, 'Use my location').scrollIntoViewIfNeeded()
  await expect(warning).toBeVisible()
  await button(page, 'Use my location').click()
  await expect(warning).toHaveCount(0)
})
