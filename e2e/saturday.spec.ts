import { readFile } from 'node:fs/promises'

import { teamScene } from '@/server/testing/visits'

import { expect, test } from './support/test'
import { button, day, moveClocks, pastToasts, sheet, slot, status, text } from './support/visits'

// Friday evening in India.
test.use({ serverOptions: { now: '2027-01-08T12:30:00Z' } })

const CAN_COPY = { permissions: ['clipboard-read', 'clipboard-write'] }

async function addVisit(page, name, phone) {
  await button(page, 'Add visit').click()
  await page.getByRole('textbox', { name: 'Name' }).fill(name)
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone)
}

test('a host goes through a Saturday', async ({ server, openApp }) => {
  test.slow()
  const { owner, manager, tenant: asha, listing, setHost, at, ask } = await teamScene(server)
  await setHost(manager)
  await owner.patch(`/properties/${listing.id}/visit-settings`, { visitorsPerSlot: 2 })
  const [bala, chitra] = await Promise.all(
    ['Bala Murali', 'Chitra Nair'].map((name) => server.person('tenant', { name }))
  )
  const ashasVisit = await ask(at('11:00'))
  const balasVisit = await ask(at('11:00'), { by: bala })
  const [host, ashas] = await Promise.all([
    openApp(manager, '/requests/visits', CAN_COPY),
    openApp(asha, `/visits/${ashasVisit.id}`)
  ])
  const showAgenda = () => host.goto('/app/requests/visits?view=agenda')
  let caller, chitrasRequest

  await test.step('on Friday a waiting tenant can chat, and two are confirmed together', async () => {
    await button(ashas, 'Ask owner').click()
    await expect(ashas.getByRole('textbox', { name: 'Message' })).toBeVisible()
    await ashas.goBack()

    await expect(host.getByRole('button', { name: /^Confirm all/ })).toBeVisible()
    await host.getByRole('button', { name: /^Confirm all/ }).click()
    await expect(status(ashas, 'Confirmed')).toBeVisible()
  })

  await test.step('a caller is added, after a warning, and gets a link', async () => {
    chitrasRequest = await ask(at('15:00'), { by: chitra })
    await owner.patch(`/properties/${listing.id}/visit-settings`, { visitorsPerSlot: 1 })
    await pastToasts(host)
    await addVisit(host, 'Kiran Rao', '098450 12345')
    await day(host, /^Saturday 9 January/).click()
    await slot(host, '3:00 pm').click()
    await button(host, 'Confirm for Tomorrow, 3:00 pm').click()
    await button(sheet(host, 'This turns away Chitra'), 'Confirm anyway').click()
    await expect(text(host, 'Phone call · +91 98450 12345')).toBeVisible()

    await button(host, 'Share link').click()
    await expect(text(host, 'Copied to the clipboard')).toBeVisible()
    const message = await host.evaluate(() => navigator.clipboard.readText())
    expect(message).toContain('is confirmed for Sat 9 Jan, 3:00 pm')

    caller = await openApp(null)
    await caller.goto(message.split('\n').at(-1))
    await expect(text(caller, '12, 5th Cross, 6th Block')).toBeVisible()
    await expect(button(caller, 'Directions')).toBeEnabled()
    const download = caller.waitForEvent('download')
    await button(caller, 'Calendar').click()
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      'DTSTART:20270109T093000Z'
    )
  })

  await test.step('a Yes shows on the agenda, and silence cancels nothing', async () => {
    await showAgenda()
    await moveClocks(server, at('08:05'), host, ashas)
    await button(ashas, 'Yes, I am coming').click()
    await expect(text(host, 'Asha is still coming')).toBeVisible()
    await expect(text(host, 'Bala Murali')).toBeVisible()
  })

  await test.step('who came is a tap each, and a walk-in is shown round at once', async () => {
    await moveClocks(server, at('11:40'), host)
    await button(host, 'Asha Tenant came').click()
    await button(host, 'No-show for Bala Murali').click()
    await expect(text(host, 'Asha came')).toBeVisible()
    await expect(text(host, 'Bala did not come')).toBeVisible()
    expect((await bala.get(`/visits/${balasVisit.id}`)).noShows).toEqual(['tenant'])

    await addVisit(host, 'Divya Menon', '98450 54321')
    await host.getByRole('radio', { name: 'They walked in' }).click()
    await button(host, 'Confirm for now').click()
    await expect(text(host, 'Divya came')).toBeVisible()
    await showAgenda()
  })

  await test.step('the caller says No by the link, and the one who lost the time asks again', async () => {
    await moveClocks(server, at('12:10'), host, caller)
    await button(caller, 'No, I am not coming').click()
    await button(caller, 'Give it up').click()
    await expect(status(caller, 'Cancelled')).toBeVisible()
    await expect(text(host, 'Kiran Rao cancelled a visit')).toBeVisible()

    const chitras = await openApp(chitra, '/notifications')
    await text(chitras, 'Sat 9 Jan, 3:00 pm is free again').click()
    await button(chitras, 'Request Today, 3:00 pm').click()
    await expect(status(chitras, 'Pending')).toBeVisible()
    expect((await chitra.get(`/visits/${chitrasRequest.id}`)).related.status).toBe('pending')
  })

  await test.step('those who came are there to follow up', async () => {
    await host.goto('/app/requests/visits?view=follow-up')
    await expect(text(host, 'Asha Tenant')).toBeVisible()
    await expect(text(host, 'Divya Menon')).toBeVisible()
    await expect(text(host, 'Bala Murali')).toBeHidden()
  })
})

test('a caller’s open link follows a new time, and says when it has ended', async ({
  server,
  openApp
}) => {
  const { owner, listing, at } = await teamScene(server)
  const visitor = { name: 'Kiran Rao', phone: '9845012345' }
  const { id } = await owner.post('/visits', {
    propertyId: listing.id,
    slotStart: at('15:00'),
    visitor
  })
  const [host, caller] = await Promise.all([openApp(owner, `/visits/${id}`), openApp(null)])
  await caller.goto((await owner.post(`/visits/${id}/link`)).url)
  await expect(text(caller, '3:00 pm')).toBeVisible()

  await button(host, 'Change time').click()
  await slot(host, '5:00 pm').click()
  await button(host, 'Move to Tomorrow, 5:00 pm').click()
  await expect(text(host, 'You changed the time')).toBeVisible()
  await caller.clock.fastForward(21_000)
  await expect(text(caller, '5:00 pm')).toBeVisible()

  await moveClocks(server, at('16:50'), host, caller)
  await button(caller, 'Running late').click()
  await expect(text(host, 'Kiran is running late')).toBeVisible()

  await button(host, 'Edit the visitor’s name or number').click()
  await host.getByRole('textbox', { name: 'Name' }).fill('Karan Rao')
  await button(host, 'Save').click()
  await expect(text(host, 'Karan is running late')).toBeVisible()

  await button(host, 'End the visit link').click()
  await button(host, 'End link').click()
  await expect(text(host, 'The link has ended')).toBeVisible()
  await caller.clock.fastForward(21_000)
  await expect(text(caller, 'This link no longer works')).toBeVisible()
})
