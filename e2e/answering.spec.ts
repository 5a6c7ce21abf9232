import { placesScene, visitScene } from '@/server/testing/visits'

import { expect, test } from './support/test'
import { button, pastToasts, sheet, slot, text } from './support/visits'

// A Wednesday, 10:00 in India.
test.use({ serverOptions: { now: '2027-01-06T04:30:00Z' } })

test('an owner shows two at a time, offers the third another time, and moves it', async ({
  server,
  openApp
}) => {
  const { owner, tenant, listing, at, askAs } = await placesScene(server, 1)
  await askAs(['Anil Rao', 'Bina Shah'], at('11:00'))
  const host = await openApp(owner, `/properties/${listing.id}/visit-settings`)
  await button(host, 'Increase Visitors at a time').click()
  await button(host, 'Save').click()
  await expect(text(host, 'Visit settings saved')).toBeVisible()

  const guest = await openApp(tenant, `/properties/${listing.id}/visit`)
  await guest.getByRole('radio', { name: /^Thursday 7 January/ }).click()
  await slot(guest, '11:00 am, 2 places left').click()
  await button(guest, 'Request visit').click()
  await expect(text(guest, 'Request sent')).toBeVisible()

  await test.step('the warning comes first, and a no confirms no one', async () => {
    await host.goto('/app/requests/visits')
    const warning = sheet(host, 'This turns away Asha')
    await button(host, /^Confirm the first 2/).click()
    await button(warning, 'Close').click()
    await expect(warning).toBeHidden()
    expect((await owner.get('/visits?status=pending')).items).toHaveLength(3)

    await button(host, /^Confirm the first 2/).click()
    await button(warning, 'Offer other times').click()
    await slot(warning, /^11:30 am/).click()
    await button(warning, 'Confirm and offer 1 time').click()
    await expect(text(host, '2 visits confirmed')).toBeVisible()
    await button(guest, 'Take Tomorrow, 11:30 am').waitFor()
    await pastToasts(guest)
    await button(guest, 'Take Tomorrow, 11:30 am').click()
    await expect(text(guest, '30 minutes with Omkar')).toBeVisible()
  })

  await test.step('a proposed time moves nothing until the tenant takes it', async () => {
    await pastToasts(host)
    await button(host, /^Asha Tenant.*Confirmed/).click()
    await button(host, 'Propose a time').click()
    const proposal = sheet(host, 'Propose a new time')
    await slot(proposal, /^5:00 pm/).click()
    await button(proposal, 'Propose 1 time').click()
    await expect(button(host, 'Withdraw Tomorrow, 5:00 pm')).toBeVisible()

    await expect(button(guest, 'Keep Tomorrow, 11:30 am')).toBeVisible()
    await pastToasts(guest)
    await button(guest, 'Take Tomorrow, 5:00 pm').click()
    await expect(text(host, 'Moved to another time')).toBeVisible()
  })
})

test('a tenant gets a video call around the host’s break', async ({ server, openApp }) => {
  const { owner, tenant, listing } = await visitScene(server)
  const host = await openApp(owner, `/properties/${listing.id}/visit-settings`)
  await host.getByRole('switch', { name: 'Offer a video call' }).click()
  await button(host, 'Save').click()
  await expect(text(host, 'Visit settings saved')).toBeVisible()
  await host.goto('/app/availability')
  await button(host, /^Thursday/).click()
  await host.getByRole('switch', { name: 'Take a break' }).click()
  await button(host, 'Save').click()
  await expect(button(host, /^Thursday, 9:00 am – 1:00 pm and 2:00 pm – 8:00 pm/)).toBeVisible()
  await expect(sheet(host, 'Weekly hours')).toBeHidden()

  const guest = await openApp(tenant, `/properties/${listing.id}/visit`)
  await guest.getByRole('radio', { name: 'Video call' }).click()
  await guest.getByRole('radio', { name: /^Thursday 7 January, 20 free/ }).click()
  await slot(guest, /^2:00 pm/).click()
  await button(guest, 'Request video call').click()

  await host.goto('/app/requests/visits')
  await expect(text(host, 'Asks for a video call')).toBeVisible()
  await button(host, 'Confirm Asha Tenant, Tomorrow, 2:00 pm').click()
  await expect(text(guest, 'Omkar will ring your number.')).toBeVisible()
  await expect(button(guest, 'Directions')).toHaveCount(0)
})
