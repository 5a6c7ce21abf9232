import sharp from 'sharp'

import { DAY, HOUR } from '@/contract/time'
import { jpeg, plainImage } from '@/server/testing/images'
import { act, addHousehold, repair } from '@/server/testing/tickets'

import { expect, test } from './support/test'

// A Wednesday, at 9:30 in India.
test.use({ serverOptions: { now: '2027-01-06T04:00:00Z' } })

const INBOX = '/requests/maintenance'

const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' })
const radio = (scope, name) => scope.getByRole('radio', { name })
const sheet = (page, name) => page.getByRole('dialog', { name })
const text = (page, words) => page.getByText(words).filter({ visible: true }).first()
const cards = (page) => button(page, /^#\d+ · /)
const card = (page, number) => button(page, new RegExp(`^#${number} · `))
const timeline = (page) => page.getByRole('list', { name: 'Timeline' }).getByRole('listitem')
const back = (page) => button(page, 'Back').click()

/** The numbers of the listed tickets, from the top. The list recycles rows in any order. */
const expectListed = (page, numbers) =>
  expect
    .poll(() =>
      cards(page).evaluateAll((nodes) =>
        nodes
          .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
          .map((node) => parseInt(node.ariaLabel.slice(1)))
      )
    )
    .toEqual(numbers)

async function choosePhotos(page, opener, ...images) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()])
  await chooser.setFiles(
    images.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer }))
  )
}

async function finish(page, name, label) {
  await button(sheet(page, name), label).click()
  await expect(sheet(page, name)).toBeHidden()
}

async function fromMenu(page, opener, item) {
  await button(page, opener).click()
  await button(page.getByRole('dialog'), item).click()
}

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
    await expect(card(office, 1)).toContainText(/Sunrise PG.*Room 204/)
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

test('the owner’s week', async ({ server, openApp }) => {
  const { owner, tenant, neighbour, electrician, report } = await addHousehold(server)
  await owner.patch(`/staff/${electrician.id}`, { trades: ['electrical'] })
  const late = await report({
    description: 'The shower drips. Ring me on 98450 12345.',
    entryHours: { from: '17:00', to: '21:00' }
  })
  server.clock.advance(2 * DAY + HOUR)
  await report({ category: 'electrical', description: 'The fan has stopped' })
  await report(
    { category: 'electrical', description: 'Sparks from the socket', urgency: 'emergency' },
    neighbour
  )
  const dry = await report({ description: 'No water in the bathroom' })
  await report({ description: 'All the taps are dry', room: 'Terrace' }, neighbour)
  const page = await openApp(owner, INBOX, { permissions: ['clipboard-read', 'clipboard-write'] })
  const pick = async (...numbers) => {
    await fromMenu(page, 'More', /^Select several/)
    for (const number of numbers) {
      await page.getByRole('checkbox', { name: new RegExp(`^#${number} · `) }).click()
    }
  }

  await test.step('finds what matters', async () => {
    await expect(card(page, 1)).toContainText('Overdue by 1 h')
    await page.getByRole('searchbox').fill('bilal')
    await expectListed(page, [3, 5])
    await button(page, 'Clear search').click()
    await radio(page, 'Overdue, 1').click()
    await expectListed(page, [1])
    await radio(page, /^Open/).click()
    await button(page, 'Filters').click()
    await radio(page, 'Electrical').click()
    await finish(page, 'Filter tickets', 'Show 2 tickets')
    await expectListed(page, [3, 2])
  })

  await test.step('assigns two at once to the best fit', async () => {
    await pick(2, 3)
    await button(page, 'Assign').click()
    await finish(page, 'Assign 2 tickets', /Suresh Babu.*Best fit/)
    await expect(button(page, /^Reassign #\d, now with Suresh Babu/)).toHaveCount(2)
    await button(page, 'Electrical').click()
  })

  await test.step('groups duplicates and fixes them once', async () => {
    await page.getByRole('searchbox').fill('plumbing')
    await expectListed(page, [1, 4, 5])
    await pick(4, 5)
    await button(page, 'Group').click()
    await page.getByLabel('Title that residents see').fill('The pump has failed')
    await button(page, 'Group and handle once').click()
    await expect(text(page, 'Bilal Khan · Terrace')).toBeVisible()
    await fromMenu(page, 'More actions', /^I fixed it myself/)
    await page.getByLabel('Labour').fill('900')
    await button(page, 'Mark completed').click()
    await button(page, 'Parts: ₹0').click()
    await sheet(page, 'Costs').getByLabel('Parts').fill('1,50,000')
    await finish(page, 'Costs', 'Save')
    await expect(timeline(page).first()).toContainText('Parts ₹1,50,000, labour ₹900')
    expect((await tenant.get(`/tickets/${dry.id}`)).status).toBe('completed')
    await back(page)
  })

  await test.step('plans the overdue one and sends it to an outsider', async () => {
    await card(page, 1).click()
    await button(page, /^Due · Normal/).click()
    await radio(page, /^Low/).click()
    await finish(page, 'Urgency and due time', 'Save')
    await expect(button(page, 'Due · Low: Wed 13 Jan, 9:30 am')).toBeVisible()

    await button(page, /^Repair time/).click()
    await expect(radio(page, '10:00 am')).toBeHidden()
    await radio(page, 'Tomorrow').click()
    await radio(page, '6:00 pm').click()
    await finish(page, 'Repair time', 'Set time')

    await button(page, 'Add a note').click()
    await page.getByRole('tab', { name: 'Private' }).click()
    await page.getByRole('textbox', { name: 'Note' }).fill('Pay no more than 500')
    await finish(page, 'Add a note', 'Save private note')
    await expect(timeline(page).first()).toContainText(/Private.*Pay no more than 500/)
    const seen = await tenant.get(`/tickets/${late.id}`)
    expect(seen.repairAt).toBe('2027-01-09T12:30:00.000Z')
    expect(JSON.stringify(seen)).not.toContain('Pay no more')

    await fromMenu(page, 'More actions', /^Share a job card/)
    await expect(text(page, 'Copied to the clipboard')).toBeVisible()
    const jobCard = await page.evaluate(() => navigator.clipboard.readText())
    expect(jobCard).toContain('Come at: Sat 9 Jan, 6:00 pm')
    expect(jobCard).not.toMatch(/Pay no more|98450/)

    await fromMenu(page, 'More actions', 'Cancel ticket')
    await button(sheet(page, 'Cancel #1?'), 'Cancel ticket').click()
    await expect(text(page, 'Enter a reason')).toBeVisible()
    await radio(page, 'No fault found').click()
    await finish(page, 'Cancel #1?', 'Cancel ticket')
    await expect(timeline(page).first()).toContainText(/Cancelled.*No fault found/)
    await back(page)
  })

  await test.step('raises a common-area ticket', async () => {
    await fromMenu(page, 'More', /^New ticket/)
    await radio(page, 'Electrical').click()
    await page.getByLabel('What is wrong?').fill('It stops between floors')
    await page.getByLabel('Title that residents see').fill('The lift is out of order')
    await button(page, 'Create ticket').click()
    await expect(text(page, 'Nobody is on this yet')).toBeVisible()
    const [{ commonFaults }] = (await tenant.get('/tickets/properties')).items
    expect(commonFaults).toMatchObject([{ title: 'The lift is out of order' }])
  })
})

test('the staff member’s week', async ({ server, openApp }) => {
  const { owner, tenant, plumber, electrician, report } = await addHousehold(server)
  const task = async (fields?) =>
    act(owner, await report(fields), 'assign', { assigneeId: plumber.id })
  const tap = await task()
  const flood = await task({
    urgency: 'emergency',
    description: 'The bathroom is flooding',
    entryPermission: 'if_away'
  })
  const page = await openApp(plumber, '/tasks')

  await test.step('reads a task offline that was never opened', async () => {
    await expectListed(page, [2, 1])
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('offline-copies')))
      .toContain('if_away')
    // A browser has to download the screen first, which a phone does not.
    await card(page, 1).click()
    await expect(button(page, 'Start work')).toBeVisible()
    await back(page)
    await page.context().setOffline(true)
    await card(page, 2).click()
    await expect(text(page, 'May enter if nobody is home')).toBeVisible()
    await expect(text(page, '12, 5th Cross')).toBeVisible()
    await expect(button(page, 'Call Asha Menon')).toBeVisible()
    await expect(button(page, 'Start work')).toBeDisabled()
    await page.context().setOffline(false)
    await button(page, 'Start work').click()
  })

  await test.step('tells the tenant what is holding it up', async () => {
    await button(page, 'Add a note').click()
    await radio(page, 'Needs a part').click()
    await choosePhotos(page, button(page, 'Choose photos'), await jpeg())
    await expect(text(page, '1 of 5')).toBeVisible()
    await finish(page, 'Add a note', 'Send')
    await button(page, /^Hold-up/).click()
    await radio(page, 'Tomorrow').click()
    await finish(page, 'What is holding it up?', 'Save')
    await expect(text(page, 'Waiting on a part, expected Thu 7 Jan')).toBeVisible()

    const seen = await tenant.get(`/tickets/${flood.id}`)
    expect(seen).toMatchObject({ waitingOn: 'part', photos: [{ stage: 'progress' }] })
    expect(seen.events.map(({ note }) => note)).toContain('Needs a part')
  })

  await test.step('is refused on a stale screen once the task is someone else’s', async () => {
    await page.routeWebSocket(/socket\.io/, () => {})
    await button(page, 'Complete').click()
    await page.reload()
    await expect(button(page, 'Mark completed')).toBeEnabled()
    await act(owner, flood, 'assign', { assigneeId: electrician.id })
    await button(page, 'Mark completed').click()
    await expect(text(page, 'This task is no longer yours')).toBeVisible()
    expect(await owner.get(`/tickets/${flood.id}`)).toMatchObject({
      status: 'in_progress',
      assigneeId: electrician.id
    })
    await button(page, 'Back to My Tasks').click()
    await expectListed(page, [1])
  })

  await test.step('finishes the other from the list', async () => {
    await button(page, 'Start work #1').click()
    await button(page, 'Complete #1').click()
    await button(page, 'Mark completed').click()
    await expect(text(page, 'No tasks right now')).toBeVisible()
    await page.getByRole('tab', { name: 'Done' }).click()
    await expectListed(page, [tap.number])
  })
})

test('the tenant’s week', async ({ server, openApp }) => {
  const { owner, tenant, plumber, listing, report } = await addHousehold(server)
  const mended = await repair(owner, plumber, await report())
  const lift = await owner.post('/tickets', {
    propertyId: listing.id,
    category: 'electrical',
    title: 'The lift is out of order',
    description: 'The contractor wants 40,000'
  })
  const page = await openApp(tenant, '/maintenance')

  await test.step('joins a common-area fault, and follows it from a notification', async () => {
    await button(page, 'Report a problem').click()
    await button(page, 'Me too: The lift is out of order').click()
    await expect(text(page, 'This ticket follows that repair')).toBeVisible()
    await back(page)
    await act(owner, lift, 'assign', { assigneeId: plumber.id })
    await button(page, 'Open').click()
    await expect(timeline(page).first()).toContainText('Assigned to Ravi Kumar')
    await expect(button(page, 'Cancel ticket')).toBeHidden()
    await expect(page.locator('body')).not.toContainText('40,000')
    await back(page)
  })

  await test.step('keeps a draft through a failed upload and a restart', async () => {
    await button(page, 'Report a problem').click()
    await page.getByLabel('What is wrong?').fill('Too hot')
    await button(page, 'Submit ticket').click()
    await expect(text(page, 'Write at least 10 characters')).toBeVisible()
    await radio(page, 'Appliance').click()
    await page.getByLabel('What is wrong?').fill('The geyser scalds')
    await radio(page, 'Evening').click()
    await page.route('**/media', (route) => route.abort('internetdisconnected'))
    await choosePhotos(page, button(page, 'Choose photos'), await jpeg())
    await expect(button(page, 'Retry photo 1')).toBeVisible()
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .toContain('photos:ticket:new')

    await page.reload()
    await expect(page.getByLabel('What is wrong?')).toHaveValue('The geyser scalds')
    await expect(radio(page, 'Evening')).toBeChecked()
    await expect(button(page, 'Retry photo 1')).toBeVisible()
    await page.unroute('**/media')
    await button(page, 'Submit ticket').click()
    await expect(button(page, /^Photo of the fault/)).toHaveCount(1)
    await expect(text(page, 'Preferred hours: 5:00 pm to 9:00 pm')).toBeVisible()
  })

  await test.step('cancels it while it is submitted', async () => {
    await button(page, 'Cancel ticket').click()
    await finish(page, 'Cancel #4?', 'Cancel ticket')
    await expect(timeline(page).first()).toContainText('Cancelled')
    await page.goto('/app/maintenance')
    await radio(page, 'Completed, 1').click()
    await expectListed(page, [1])
  })

  await test.step('comments on a completed repair, rates it, and says it is not fixed', async () => {
    await button(page, 'Rate the repair #1').click()
    await button(page, 'Add a comment').click()
    await page.getByRole('textbox', { name: 'Comment' }).fill('He left his spanner here')
    await finish(page, 'Add a comment', 'Send')
    await radio(page, '2 stars').click()
    await button(page, 'Send rating').click()
    await expect(timeline(page)).toContainText(['Rated 2 out of 5', 'He left his spanner here'])
    expect(await tenant.get(`/tickets/${mended.id}`)).toMatchObject({
      status: 'completed',
      completedAt: mended.completedAt
    })

    await button(page, 'Not fixed').click()
    await page.getByLabel('What is still wrong?').fill('It drips again')
    await button(page, 'Open a new ticket').click()
    await expect(page.getByRole('heading', { name: 'Plumbing #5' })).toBeVisible()
    await back(page)
    await expect(button(page, /^The follow-up ticket/)).toBeVisible()
    await expect(button(page, 'Not fixed')).toBeHidden()
  })
})
