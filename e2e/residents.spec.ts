import { addListing } from '@/server/testing/listings'
import { LEAK } from '@/server/testing/tickets'

import { expect, test } from './support/test'

test.use({ serverOptions: { now: '2027-01-06T04:30:00Z' } })

const button = (scope, name) => scope.getByRole('button', { name })
const text = (page, words) => page.getByText(words).filter({ visible: true })
const rows = (page) => button(page, /Room \d/)

async function change(page, row, label, value) {
  await button(page, row).click()
  await page.getByRole('dialog').getByLabel(label, { exact: true }).fill(value)
  await button(page, 'Save').click()
  await expect(page.getByRole('dialog')).toBeHidden()
}

test('a manager adds a resident, mends a wrong number, moves them and ends the stay', async ({
  server,
  openApp
}) => {
  const owner = await server.person('owner')
  await addListing(server, owner)
  const pg = await addListing(server, owner, { type: 'pg', title: 'Sunrise PG', bedrooms: 1 })
  const manager = await server.person('staff', { ownerId: owner.id, manages: 'all' })
  const stranger = await server.person('tenant')
  const office = await openApp(manager)

  await test.step('the bed is taken before anyone accepts', async () => {
    await button(office, 'Residents').click()
    await button(office, 'Add resident').click()
    await button(office, /^Property:/).click()
    await button(office, /^Sunrise PG/).click()
    await office.getByLabel('Name', { exact: true }).fill('Meera Pillai')
    await office.getByLabel('Phone number').fill(stranger.phone)
    await office.getByLabel('Room (optional)').fill('204')
    await button(office, 'Add resident').click()
    await expect(text(office, 'Meera Pillai is added')).toBeVisible()
    await button(office, 'Back').click()
    await button(office, /^Meera Pillai.*Not joined/).click()
  })

  await test.step('the number’s holder accepts, and then says that it is not their home', async () => {
    const other = await openApp(stranger, `/properties/${pg.id}`)
    await expect(text(other, 'No beds left')).toBeVisible()
    await expect(button(other, 'Book now')).toBeDisabled()
    await other.goto('/app/bookings')
    await button(other, 'Accept').click()
    await button(other, 'I don’t live here').click()
    await button(other, 'Remove it').click()
    await expect(text(other, /^No \w+ bookings$/)).toBeVisible()
    await change(office, 'Correct the number', 'Phone number', '+91 91609-12345')
    await change(office, /^Room/, 'Room', '305')
  })

  const phone = await openApp({ phone: '9160912345' })
  await expect(phone.getByText('From 6 Jan 2027')).toBeVisible()
  await button(phone, 'Accept').click()
  await button(phone, 'Report a problem').first().click()
  await phone.getByRole('radio', { name: 'Plumbing' }).click()
  await phone.getByLabel('What is wrong?').fill(LEAK.description)
  await button(phone, 'Submit ticket').click()
  await expect
    .poll(async () => (await owner.get('/tickets')).items)
    .toMatchObject([{ room: '305', status: 'submitted' }])

  await expect(text(office, 'Not joined yet')).toBeHidden()
  await button(office, 'End stay').click()
  await button(office, 'End now').click()
  await expect(phone.getByText('Your stay has ended')).toBeVisible()
  await expect(text(office, 'This stay has ended.')).toBeVisible()
  expect((await owner.get(`/properties/${pg.id}`)).availability.bedsLeft).toBe(1)
})

test('the list is in room order, and is searched and opened offline', async ({
  server,
  openApp
}) => {
  const owner = await server.person('owner')
  const { id: propertyId } = await addListing(server, owner, { type: 'pg', bedrooms: 3 })
  for (const [name, room, phone] of [
    ['Asha', '101', '9160912341'],
    ['Bala', '9', '9160912342'],
    ['Chitra', '10', '9160912343']
  ]) {
    await owner.post('/residents', { propertyId, name, room, phone })
  }
  const page = await openApp(owner, '/residents')
  await expect(rows(page)).toHaveText([/Bala/, /Chitra/, /Asha/])

  await page.context().setOffline(true)
  await page.getByRole('searchbox').fill('chi')
  await expect(rows(page)).toHaveText([/Chitra/])
  await rows(page).click()
  await expect(text(page, '+91 91609 12343')).toBeVisible()
})
