import { afterwardsScene, no, yes } from '@/server/testing/past-visits'

import { expect, test } from './support/test'

test.use({ serverOptions: { now: '2027-01-06T04:30:00Z' } })

const button = (page, name) => page.getByRole('button', { name }).filter({ visible: true })
const text = (page, words) => page.getByText(words).filter({ visible: true }).first()

test('a tenant maps a day of viewings, offline too, and then compares the homes', async ({
  server,
  openApp
}) => {
  const { tenant, elsewhere, at, book } = await afterwardsScene(server)
  await book(at('11:00'), { at: elsewhere })
  const first = await book(at('10:00'))
  const page = await openApp(tenant, '/my-visits')

  await button(page, /^Map the day: Tomorrow/).waitFor()
  await page.context().setOffline(true)
  await button(page, /^Map the day: Tomorrow/).click()
  await expect(button(page, /^Stop 2, 11:00 am · Lake view/)).toBeVisible()
  await expect(text(page, '30 min between them')).toBeVisible()
  await expect(text(page, /^14 km .* Hard to reach/)).toBeVisible()
  await page.context().setOffline(false)

  await button(page, /^Stop 1, 10:00 am/).click()
  await button(page, /Add a private note/).click()
  await page.getByRole('textbox', { name: 'Note' }).fill('Ask about parking')
  await button(page, 'Save note').click()
  await expect(button(page, /Private note.*Ask about parking/)).toBeVisible()

  server.clock.set(at('12:00'))
  await page.clock.setSystemTime(new Date(at('12:00')))
  await tenant.post(`/visits/${first.id}/feedback`, yes())
  await page.goto('/app/my-visits')
  await page.getByRole('radio', { name: 'Compare' }).click()
  await expect(page.getByRole('group', { name: first.property.title })).toContainText(
    /Rent\/month₹[\d,]+Deposit₹[\d,]+AreaKoramangala.*Interested.*Ask about parking/s
  )
  await expect(page.getByRole('group', { name: 'Lake view' })).toContainText('How was it?')
})

test('an owner follows up, and the figures count a new resident as booked', async ({
  server,
  openApp
}) => {
  const { owner, listing, visit, newVisitor } = await afterwardsScene(server)
  await visit({ by: await newVisitor('Meera Pillai'), verdict: yes('Loved the place') })
  await visit({ by: await newVisitor('Rohan Mehta'), verdict: no('Too small') })
  const page = await openApp(owner, '/requests/visits')
  await page.getByRole('radio', { name: 'Follow up' }).click()

  await button(page, 'Not going ahead: Rohan Mehta').click()
  await button(page, 'Take off the list').click()
  await expect(button(page, 'Call Rohan Mehta')).toBeHidden()

  await button(page, 'Add as resident: Meera Pillai').click()
  await button(page, 'Add resident').click()
  await expect(text(page, 'No one to follow up')).toBeVisible()

  await page.goto(`/app/properties/${listing.id}/visit-settings`)
  await expect(page.getByRole('group', { name: 'Booked: 1', exact: true })).toBeVisible()
  await expect(page.getByRole('group', { name: 'Too small: 1' })).toBeVisible()
})
