import { readFile } from 'node:fs/promises'

import { addListing } from '@/server/testing/listings'
import { addCover, visitScene, WHITEFIELD } from '@/server/testing/visits'

import { signIn } from './support/sign-in'
import { expect, test } from './support/test'
import { button, day, moveClocks, pastToasts, sheet, slot, status, text } from './support/visits'

// A Wednesday, 10:00 in India and still Tuesday night in New York.
test.use({ serverOptions: { now: '2027-01-06T04:30:00Z' } })

test('a tenant gets 10:00 confirmed, moves it, comes, and says what they thought', async ({
  server,
  openApp
}) => {
  const { owner, tenant, listing, at } = await visitScene(server)
  const meetingInstructions = 'Ask for flat 4B at the blue gate'
  await owner.patch(`/properties/${listing.id}/visit-settings`, { meetingInstructions })
  const [guest, host] = await Promise.all([
    openApp(tenant, `/properties/${listing.id}`),
    openApp(owner, '/requests/visits')
  ])
  await expect(text(host, 'No visit requests yet')).toBeVisible()

  await test.step('the request and its confirmation reach the other screen live', async () => {
    await button(guest, 'Schedule visit').click()
    await day(guest, /^Thursday 7 January/).click()
    await slot(guest, '10:00 am').click()
    await guest.getByRole('textbox', { name: /^Note/ }).fill('Coming with my sister')
    await button(guest, 'Request visit').click()
    await expect(status(guest, 'Pending')).toBeVisible()

    await expect(host.getByRole('tab', { name: /^Requests, 1/ })).toBeVisible()
    await expect(text(host, 'Coming with my sister')).toBeVisible()
    await button(host, 'Confirm Asha Tenant, Tomorrow, 10:00 am').click()
    await expect(status(guest, 'Confirmed')).toBeVisible()
    await expect(text(guest, 'Visit confirmed')).toBeVisible()
    await expect(host.getByRole('tab', { name: 'Requests', exact: true })).toBeVisible()
  })

  await test.step('10:00 stands until 16:00 is confirmed, and the calendar follows', async () => {
    await button(guest, 'Reschedule').click()
    await expect(text(guest, 'You keep it until a new time is confirmed')).toBeVisible()
    await pastToasts(guest)
    await day(guest, /^Thursday 7 January/).click()
    await slot(guest, '4:00 pm').click()
    await button(guest, 'Request new time').click()
    await expect(text(guest, 'In place of Tomorrow, 10:00 am')).toBeVisible()
    await button(host, 'Confirm Asha Tenant, Tomorrow, 4:00 pm').click()

    const download = guest.waitForEvent('download')
    await button(guest, 'Calendar').click()
    const file = await readFile(await (await download).path(), 'utf8')
    expect(file).toContain('SEQUENCE:1\r\n')
    expect(file).toContain('DTSTART:20270107T103000Z')
  })

  await test.step('on the day the owner hears, and the way there reads offline', async () => {
    await moveClocks(server, at('15:10'), guest, host)
    await button(guest, 'Running late').click()
    await expect(text(host, 'Asha is running late')).toBeVisible()

    await guest.goto('/app/my-visits')
    const card = guest.getByRole('button', { name: /Today, 4:00 pm, Confirmed/ })
    await card.waitFor()
    await guest.context().setOffline(true)
    await card.click()
    await expect(text(guest, meetingInstructions)).toBeVisible()
    await expect(text(guest, '12, 5th Cross, 6th Block')).toBeVisible()
    await expect(button(guest, 'Call')).toBeEnabled()
    await expect(button(guest, 'Directions')).toBeEnabled()
    await expect(button(guest, 'Reschedule')).toBeDisabled()
    await guest.context().setOffline(false)
  })

  await test.step('afterwards the verdict reaches the owner, and leads to the listing', async () => {
    await moveClocks(server, at('16:31'), guest, host)
    await button(guest, 'Interested').click()
    await guest.getByRole('radio', { name: 'Good location' }).click()
    await button(guest, 'Send').click()
    await expect(text(host, 'Interested: “Good location”')).toBeVisible()
    await button(guest, 'View listing and book').click()
    await expect(button(guest, 'Book now')).toBeVisible()

    await host.goto(`/app/properties/${listing.id}/visit-settings`)
    await expect(host.getByRole('group', { name: 'Attended: 1' })).toBeVisible()
  })
})

test('a phone in New York picks India’s times, loses one, and takes an offer', async ({
  server,
  openApp
}) => {
  const { owner, tenant, listing, at, ask, book } = await visitScene(server)
  const elsewhere = await visitScene(server, WHITEFIELD)
  await elsewhere.book(at('12:00'), { by: tenant })
  const rival = await server.person('tenant', { name: 'Ravi Rival' })
  const [guest, host] = await Promise.all([
    openApp(tenant, `/properties/${listing.id}/visit`, { timezoneId: 'America/New_York' }),
    openApp(owner, '/requests/visits')
  ])

  await test.step('slots are India’s, mark the tenant’s own visit, and change live', async () => {
    await expect(day(guest, /^Wednesday 6 January/)).toBeChecked()
    await day(guest, /^Friday 8 January/).click()
    await expect(guest.getByRole('checkbox')).toHaveCount(22)
    await expect(guest.getByRole('checkbox').first()).toHaveText('9:00 am IST')

    await day(guest, /^Thursday 7 January, 21 free, you have another visit/).click()
    await slot(guest, '12:30 pm IST, Hard to reach').click()
    await expect(text(guest, '14 km from your 12:00 pm IST visit in Whitefield')).toBeVisible()
    await slot(guest, '9:00 am IST').click()
    await book(at('09:00'), { by: await server.person('tenant', { name: 'Early Bird' }) })
    await expect(text(guest, '9:00 am is no longer free')).toBeVisible()
    await expect(slot(guest, '9:00 am IST')).toBeHidden()
  })

  await test.step('a rival wins the first choice, and the backup stands', async () => {
    await slot(guest, '10:00 am IST').click()
    await button(guest, 'Add a backup time').click()
    await slot(guest, '5:00 pm IST').click()
    await button(guest, 'Request visit').click()
    await ask(at('10:00'), { by: rival })
    await expect(host.getByText('1 other request for this time')).toHaveCount(2)
    await button(host, 'Confirm Ravi Rival, Tomorrow, 10:00 am').click()
    await expect(text(guest, 'A time is no longer free')).toBeVisible()
    await expect(status(guest, '5:00 pm IST')).toBeVisible()
  })

  await test.step('a decline offers other times, and one tap confirms one', async () => {
    await button(host, 'Decline Asha Tenant, or offer other times').click()
    const decline = sheet(host, 'Decline request')
    await decline.getByRole('radio', { name: 'I am out of town' }).click()
    await button(decline, 'Offer other times').click()
    await day(decline, /^Saturday 9 January/).click()
    await slot(decline, '11:00 am').click()
    await slot(decline, '3:00 pm').click()
    await button(decline, 'Decline and offer 2 times').click()

    await expect(text(guest, 'Omkar declined: “I am out of town”')).toBeVisible()
    await pastToasts(guest)
    await button(guest, 'Take Sat 9 Jan, 3:00 pm IST').click()
    await expect(status(guest, 'Confirmed')).toBeVisible()
    await expect(status(guest, '3:00 pm IST')).toBeVisible()
  })
})

test('an owner is warned of distance and collisions, and a stale screen catches up', async ({
  server,
  openApp
}) => {
  const { owner, tenant, listing, at, ask, book } = await visitScene(server)
  const far = await addListing(server, owner, WHITEFIELD)
  const person = (name) => server.person('tenant', { name })
  await book(at('10:00'))
  await ask(at('10:30'), { by: await person('Farah Far'), at: far })
  const fickle = await person('Firoz Fickle')
  const withdrawn = await ask(at('18:00'), { by: fickle })
  const host = await openApp(null, '/')
  // With no socket, the screen learns nothing until it acts.
  await host.routeWebSocket(/socket\.io/, () => {})
  await host.goto('/app/requests/visits')
  await signIn(host, owner.phone)

  await test.step('confirming a request that was cancelled is refused', async () => {
    const confirm = button(host, 'Confirm Firoz Fickle, Tomorrow, 6:00 pm')
    await confirm.waitFor()
    await fickle.post(`/visits/${withdrawn.id}/cancel`)
    await confirm.click()
    await expect(text(host, 'This visit has been cancelled.')).toBeVisible()
    await expect(confirm).toBeHidden()
  })

  await test.step('back-to-back visits across town come with the distance', async () => {
    await button(host, 'Confirm Farah Far, Tomorrow, 10:30 am').click()
    await expect(sheet(host, 'Can you get there in time?')).toContainText('14 km')
    await button(host, 'Confirm anyway').click()
    await expect(text(host, 'Visit confirmed')).toBeVisible()
    await pastToasts(host)
    await host.getByRole('radio', { name: 'Agenda' }).click()
    await expect(day(host, 'Thursday 7 January, 2 visits')).toBeChecked()
    await expect(text(host, '14 km · about 57 min, with no time between them')).toBeVisible()
  })

  await test.step('blocking the day lists its visits, and the owner cancels one', async () => {
    await button(host, 'Availability').click()
    await host
      .getByRole('radiogroup', { name: 'Minimum notice' })
      .getByText('2 h', { exact: true })
      .click()
    await host.getByRole('button', { name: /^Sunday/ }).click()
    await host.getByRole('switch', { name: 'Take visits' }).click()
    await button(host, 'Save').click()
    await button(host, 'Block dates').click()
    await button(sheet(host, 'Block dates'), 'Block').click()
    await sheet(host, '2 confirmed visits no longer fit').getByText('Asha Tenant').click()
    await expect(status(host, 'Confirmed')).toBeVisible()
    await button(host, 'Cancel visit').click()
    await host.getByRole('radio', { name: 'I am unwell' }).click()
    await button(sheet(host, 'Cancel visit'), 'Cancel visit').click()
    await expect(text(host, 'You cancelled: “I am unwell”')).toBeVisible()

    const { days } = await tenant.get(`/properties/${listing.id}/slot-days`)
    expect(days.slice(0, 5).map(({ times }) => times[0])).toEqual([
      '12:00',
      undefined,
      '09:00',
      '09:00',
      undefined
    ])
  })
})

test('an owner withdraws an offer, says that the home is let, and pauses it', async ({
  server,
  openApp
}) => {
  const { owner, tenant, listing, at, ask, book } = await visitScene(server)
  await addCover(owner, listing)
  const person = (name) => server.person('tenant', { name })
  const visit = await book(at('10:00'))
  const move = await tenant.post(`/visits/${visit.id}/reschedule`, { slotStart: at('12:00') })
  await owner.post(`/visits/${move.id}/decline`, {
    reason: 'Lunch',
    otherTimes: [at('15:00'), at('17:00')]
  })
  await book(at('11:00'), { by: await person('Kiran Kept') })
  await book(at('11:30'), { by: await person('Dev Dropped') })
  await ask(at('18:00'), { by: await person('Wasim Waiting') })
  const [guest, host] = await Promise.all([
    openApp(tenant, `/visits/${move.id}`),
    openApp(owner, `/visits/${move.id}`)
  ])

  await test.step('a withdrawn offer leaves the tenant’s screen', async () => {
    await button(guest, 'Take Tomorrow, 3:00 pm').waitFor()
    await button(host, 'Withdraw Tomorrow, 3:00 pm').click()
    await expect(button(guest, 'Take Tomorrow, 3:00 pm')).toBeHidden()
    await expect(button(guest, 'Take Tomorrow, 5:00 pm')).toBeVisible()
  })

  await test.step('“It has been let” ends the other offer, and invites nothing', async () => {
    await host.goto(`/app/visits/${visit.id}`)
    await button(host, 'Cancel visit').click()
    await host.getByRole('radio', { name: 'It has been let' }).click()
    await host.getByRole('switch', { name: 'Pause the listing too' }).click()
    await button(host, 'Cancel and pause listing').click()
    await expect(button(guest, 'Explore other homes')).toBeVisible()
    await expect(guest.getByRole('button', { name: /^(Take|Request) / })).toHaveCount(0)
  })

  await test.step('the pause declines the request, and the owner keeps one visit of two', async () => {
    await button(host, 'Keep: Kiran Kept, Tomorrow, 11:00 am').click()
    await button(host, 'Cancel visit: Dev Dropped, Tomorrow, 11:30 am').click()
    await host.getByRole('radio', { name: 'It has been let' }).click()
    await button(sheet(host, 'Cancel visit'), 'Cancel visit').click()
    await expect(text(host, 'Nothing left to decide')).toBeVisible()
    const { items } = await owner.get('/visits?view=upcoming')
    expect(items).toMatchObject([{ counterpart: { name: 'Kiran Kept' } }])
  })
})

test('a manager hosts a listing, and what collides when they leave is settled', async ({
  server,
  openApp
}) => {
  const { owner, tenant, listing, at, ask, book } = await visitScene(server)
  const ravi = await server.person('staff', {
    name: 'Ravi Kumar',
    ownerId: owner.id,
    manages: [listing.id]
  })
  const lake = await addListing(server, owner, WHITEFIELD)
  await book(at('11:00'), { by: await server.person('tenant', { name: 'Bilal Khan' }), at: lake })
  const office = await openApp(owner, `/properties/${listing.id}/visit-settings`)
  await office.getByRole('radio', { name: 'Ravi Kumar' }).click()
  await button(office, 'Save').click()
  await expect(text(office, 'Visit settings saved')).toBeVisible()

  const visit = await ask(at('11:00'))
  const [desk, guest] = await Promise.all([
    openApp(ravi, '/requests/visits'),
    openApp(tenant, `/visits/${visit.id}`)
  ])

  await test.step('two hosts show two places at 11:00, and the visitor gets the host', async () => {
    await button(desk, 'Confirm Asha Tenant, Tomorrow, 11:00 am').click()
    await expect(text(guest, /^Your host · \+91/)).toBeVisible()
    await expect(text(guest, 'Ravi confirmed')).toBeVisible()
    await expect(desk.getByText('Bilal Khan')).toHaveCount(0)

    await office.goto('/app/requests/visits')
    await office.getByRole('radio', { name: 'Agenda' }).click()
    await expect(text(office, 'Bilal Khan')).toBeVisible()
    await text(office, 'Shown by Ravi Kumar').click()
    await button(office, 'Change host').click()
    await office.getByRole('button', { name: /Show it myself/ }).click()
    await expect(sheet(office, 'Who shows this visit?').getByRole('alert')).toBeVisible()
  })

  await test.step('his visit passes to the owner, who hands it on', async () => {
    await server.person('staff', { name: 'Lata Rao', ownerId: owner.id, manages: 'all' })
    await owner.patch(`/staff/${ravi.id}`, { manages: [] })
    await office.goto('/app/availability')
    await office.getByRole('button', { name: /Asha Tenant.*Same time as another/s }).click()
    await button(office, 'Change host').click()
    await office.getByRole('button', { name: /Lata Rao/ }).click()
    await expect(text(guest, 'Omkar made Lata Rao the host')).toBeVisible()
    await expect(status(office, 'Same time as another of your visits')).toHaveCount(0)
  })
})
