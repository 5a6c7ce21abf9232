import { addListing } from '@/server/testing/listings'

import { expect, test } from './support/test'

const button = (scope, name) => scope.getByRole('button', { name })
const text = (page, words) => page.getByText(words).filter({ visible: true })

async function provePhone(page, phone) {
  await page.getByLabel('Phone number').fill(phone)
  await button(page, 'Send code').click()
  await page.getByLabel('Code', { exact: true }).fill('000000')
}

test('one link lets in a listed resident, and a stranger once the owner approves', async ({
  server,
  openApp
}) => {
  const owner = await server.person('owner')
  const title = 'Sunrise <b>PG</b> & Co'
  const { id: propertyId } = await addListing(server, owner, { type: 'pg', title, bedrooms: 2 })
  await owner.post('/residents', {
    propertyId,
    name: 'Meera Nair',
    phone: '9160912345',
    room: '204'
  })
  await owner.post('/residents', { propertyId, name: 'Kiran R', phone: '9160900000', room: '12' })

  const office = await openApp(owner, `/properties/${propertyId}/join`)
  await button(office, 'Make the link').click()
  const url = await text(office, /\/l\?t=/).innerText()
  await button(office, 'Poster').click()
  await expect(office.frameLocator('#printout').locator('h1')).toHaveText(title)

  const phone = await openApp(null)
  await phone.goto(url)
  await expect(phone.getByRole('heading', { name: title })).toBeVisible()
  await provePhone(phone, '91609 54321')
  await phone.getByLabel('Full name').fill('Kiran Rao')
  await phone.getByLabel('Room or flat').fill('12')
  await expect(phone.getByText('Meera')).toHaveCount(0)
  await button(phone, 'Ask to join').click()
  await expect(text(phone, 'Waiting for approval')).toBeVisible()

  await button(office, '1 person asks to join').click()
  await button(office, 'Approve Kiran Rao').click()
  await button(office, 'Add as a new resident').click()
  await expect(office.getByRole('alert').filter({ hasText: /bed/ })).toBeVisible()
  await button(office, 'Same person as Kiran R').click()
  await button(office, 'Yes, approve').click()
  await expect(text(office, 'No one is waiting')).toBeVisible()
  await expect(text(phone, 'You’re in')).toBeVisible()

  const meera = await openApp(null, `/join/${new URL(url).searchParams.get('t')}`)
  await provePhone(meera, '9160912345')
  await button(meera, 'Yes, I live here').click()
  await button(meera, 'Report a problem').click()
  await expect(meera.getByRole('radio', { name: /Plumbing/ })).toBeVisible()
  expect((await owner.get('/residents')).counts).toMatchObject({ all: 2, notJoined: 0 })
})
