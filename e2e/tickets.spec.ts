import sharp from 'sharp'

import { jpeg, plainImage } from '@/server/testing/images'
import { addHousehold } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import {
  MORNING,
  button,
  card,
  choosePhotos,
  finish,
  INBOX,
  radio,
  text,
  timeline
} from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

test('a fault with two photos is reported, assigned and fixed, live on three phones', async ({
  server,
  openApp
}) => {
  const { owner, tenant, plumber } = await addHousehold(server)
  const [home, office, van] = await Promise.all([
    openApp(tenant, '/maintenance'),
    openApp(owner, INBOX),
    openApp(plumber, '/tasks')
  ])
  await expect(text(office, 'Nothing needs fixing')).toBeVisible()
  await expect(text(van, 'No tasks right now')).toBeVisible()

  await test.step('the owner sees it under Submitted', async () => {
    const sideways = plainImage({ width: 4000, height: 3000 }).withMetadata({ orientation: 6 })
    await button(home, 'Report a problem').click()
    await radio(home, 'Plumbing').click()
    await home.getByLabel('What is wrong?').fill('The kitchen tap drips all night')
    await choosePhotos(
      home,
      button(home, 'Choose photos'),
      await sideways.jpeg().toBuffer(),
      await jpeg()
    )
    await expect(text(home, '2 of 5')).toBeVisible()
    await button(home, 'Submit ticket').dblclick()
    await expect(button(home, /^Photo of the fault/)).toHaveCount(2)

    await radio(office, 'Submitted, 1').click()
    await expect(card(office, 1)).toContainText('Asha Menon · Room 204 · Sunrise PG')
    await expect(office.getByRole('tab', { name: 'Requests, 1' })).toBeVisible()

    const { items } = await tenant.get('/tickets')
    expect(items).toHaveLength(1)
    const { photos } = await tenant.get(`/tickets/${items[0].id}`)
    const stored = await (await fetch(photos[0].url)).arrayBuffer()
    expect(await sharp(stored).metadata()).toMatchObject({ width: 1200, height: 1600 })
  })

  await test.step('the tenant’s timeline shows all three steps', async () => {
    await button(office, 'Assign #1').click()
    await finish(office, 'Assign #1', /Ravi Kumar/)
    await expect(radio(office, 'Assigned, 1')).toBeVisible()
    await expect(text(home, 'Plumbing #1: Assigned to Ravi Kumar')).toBeVisible()

    await card(van, 1).click()
    await button(van, 'Start work').click()
    await expect(text(home, 'Ravi Kumar is working on it')).toBeVisible()
    await button(van, 'Complete').click()
    await van.getByLabel('What was done?').fill('Replaced the washer')
    await choosePhotos(van, button(van, 'Choose photos').first(), await jpeg())
    await choosePhotos(van, button(van, 'Choose photos').last(), await jpeg())
    await van.getByLabel('Parts').fill('₹ 1,250')
    await button(van, 'Mark completed').click()
    await expect(text(van, 'Fixed by you')).toBeVisible()

    await expect(timeline(home)).toContainText([
      /Completed.*Replaced the washer.*Before.*After/,
      'Work started',
      'Assigned to Ravi Kumar',
      'Submitted'
    ])
    await expect(timeline(van).first()).toContainText('Parts ₹1,250')
    await expect(home.locator('body')).not.toContainText('1,250')
  })
})
