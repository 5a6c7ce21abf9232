import { readFile } from 'node:fs/promises'

import { SECOND } from '@/contract/time'
import { jpeg } from '@/server/testing/images'
import { tokenIn } from '@/server/testing/joining'
import { act, addHousehold, addTradesperson } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import {
  back,
  button,
  card,
  choosePhotos,
  expectTabs,
  finish,
  INBOX,
  MORNING,
  radio,
  sheet,
  tab,
  text,
  timeline
} from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

/** A link has no socket, and reads again every 20 seconds. */
const expectOnRereading = (locator) =>
  expect(async () => {
    await locator.page().clock.fastForward(20 * SECOND)
    await expect(locator).toBeVisible({ timeout: 2 * SECOND })
  }).toPass()

/** Gives the function that takes the next text from the page's share sheet. */
async function watchShareSheet(page) {
  await page.evaluate(() => {
    window.shared = []
    navigator.share = async ({ text }) => void window.shared.push(text)
  })
  return async () => (await page.waitForFunction(() => window.shared.shift())).jsonValue()
}

test('a leak goes from report to paid, with a plumber who never signs in', async ({
  server,
  openApp
}) => {
  test.slow()
  const { owner, tenant } = await addHousehold(server)
  const [home, office, van] = await Promise.all([
    openApp(tenant, '/maintenance'),
    openApp(owner, INBOX),
    openApp(null)
  ])

  const shared = await watchShareSheet(office)

  await test.step('the resident reports it', async () => {
    await button(home, 'Report a problem').click()
    await radio(home, 'Plumbing').click()
    await home.getByLabel('What is wrong?').fill('The pipe under the sink leaks')
    await choosePhotos(home, button(home, 'Choose photos'), await jpeg())
    await expect(text(home, '1 of 5')).toBeVisible()
    await button(home, 'Submit ticket').click()
    await expect(button(home, /^Photo of the fault/)).toHaveCount(1)
  })

  await test.step('the owner saves her plumber and sends him the job', async () => {
    await card(office, 1).click()
    await button(office, 'Add a note').click()
    await tab(office, 'Private').click()
    await office.getByLabel('Note', { exact: true }).fill('He overcharged last time')
    await finish(office, 'Add a note', 'Save private note')

    await button(office, 'Assign').click()
    await button(sheet(office, 'Assign #1'), /^Add a tradesperson/).click()
    await office.getByRole('textbox', { name: 'Name' }).fill('Imran Pasha')
    await office.getByLabel('Phone number').fill('98450 11122')
    await finish(office, 'Add a tradesperson', 'Save and assign')
    await van.goto(/http\S+/.exec(await shared())[0])
  })

  await test.step('he sees the job and no more, and accepts', async () => {
    await expect(text(van, 'The pipe under the sink leaks')).toBeVisible()
    await expect(button(van, /^Photo of the fault/)).toHaveCount(1)
    await expect(text(van, '12, 5th Cross')).toBeVisible()
    await expect(button(van, /^Call /)).toHaveCount(1)
    await expect(button(van, 'Call Asha Menon')).toHaveCount(0)
    await expect(button(van, 'Back')).toHaveCount(0)
    await expect(van.locator('body')).not.toContainText('overcharged')
    await expect(timeline(office).first()).toContainText('Imran Pasha opened the link')
    await button(van, 'Yes').click()
    await expect(timeline(office).first()).toContainText('Imran Pasha accepted the job')
  })

  await test.step('he and the resident agree a time', async () => {
    await button(van, 'Set time').click()
    await radio(van, '11:00 am').click()
    await finish(van, 'Repair time', 'Set time')
    await button(home, 'Offer other times').click()
    await home.getByRole('checkbox', { name: '4:00 pm' }).click()
    await finish(home, 'Offer other times', 'Send')
    const otherTime = button(van.getByRole('group', { name: 'Other times' }), /4:00/)
    await expectOnRereading(otherTime)
    await otherTime.click()
    await expect(text(home, /4:00\spm · Agreed/)).toBeVisible()
    await expect(button(van, /^Time agreed/)).toBeVisible()
    const [reminder] = await Promise.all([
      van.waitForEvent('download'),
      button(van, 'Remind me').click()
    ])
    expect(await readFile(await reminder.path(), 'utf8')).toMatch(
      /DTSTART:20270106T103000Z.*VALARM/s
    )
    await button(van, 'On my way').click()
    await expect(text(home, 'Imran Pasha is on the way')).toBeVisible()
    await expect(button(home, 'Call Imran Pasha')).toBeVisible()
  })

  await test.step('he quotes, and cannot complete until the owner approves from Today', async () => {
    await button(van, 'Start work').click()
    await expect(button(van, 'Complete')).toBeVisible()
    await button(van, 'Quote').click()
    await van.getByLabel('Total price').fill('1,200')
    await finish(van, 'Your quote', 'Send quote')
    await expect(button(van, 'Complete')).toHaveCount(0)
    await expect(text(home, 'Waiting for the owner')).toBeVisible()

    await back(office)
    await tab(office, 'Dashboard').click()
    await button(office, 'Approve ₹1,200 for #1').click()
    await expect(text(office, 'Approved ₹1,200 for #1')).toBeVisible()
    await button(office, 'Tell them').click()
    expect(await shared()).toBe('Plumbing #1: your quote of ₹1,200 is approved.')
    await expectOnRereading(button(van, 'Complete'))
    await expect(text(van, 'Your quote: Approved')).toBeVisible()
    await expect(timeline(van).filter({ hasText: /waiting/i })).toHaveCount(0)
  })

  await test.step('he completes with a photo and his bill, which outlast the page', async () => {
    await button(van, 'Complete').click()
    await expect(van.getByLabel('Labour')).toHaveValue('1,200')
    await choosePhotos(van, button(van, 'Choose photos').last(), await jpeg())
    await expect(text(van, '1 of 5')).toBeVisible()
    await van.getByLabel('Parts').fill('150')
    await expect(van.getByLabel('Labour')).toHaveValue('1,050')
    await van.getByLabel('Labour').fill('1200')
    await expect
      .poll(() => van.evaluate(() => Object.values(localStorage).join()))
      .toMatch(/^(?=.*uploadedAt)(?=.*partsCost)(?!.*labourCost)/)
    // A start with nobody signed in clears away the account's photos, and must leave the link's.
    const address = van.url()
    await van.goto('/app/')
    await expect(text(van, 'Welcome home')).toBeVisible()
    await van.goto(address)
    await expect(text(van, '₹150 above the quote')).toBeVisible()
    await expect(van.getByRole('img', { name: 'Photo 1' })).not.toHaveJSProperty('naturalWidth', 0)
    await button(van, 'Add a photo of the bill').click()
    await choosePhotos(van, button(van, 'Choose photos').last(), await jpeg())
    await expect(van.getByText('1 of 5')).toHaveCount(2)
    await button(van, 'Mark completed').click()
    await expect(text(van, 'Job done. Thank you')).toBeVisible()
    await expect(button(van, 'Add a note')).toHaveCount(0)

    await expect(text(home, 'How was the repair?')).toBeVisible()
    await expect(button(home, /^After, /)).toHaveCount(1)
    await expect(button(home, /^Bill, /)).toHaveCount(0)
    await expect(home.locator('body')).not.toContainText('₹')
  })

  await test.step('the owner sees the flagged bill, and pays it', async () => {
    const { items } = await owner.get('/tickets?status=completed')
    await office.goto(`/app/tickets/${items[0].id}`)
    await expect(text(office, '₹150 above the quote')).toBeVisible()
    await expect(button(office, /^Bill, /)).toHaveCount(1)
    await button(office, /^Pay Imran Pasha/).click()
    await expect(text(office, '₹150 not approved')).toBeVisible()
    await button(office, 'Record payment').click()
    await expect(office.getByLabel('Amount')).toHaveValue('1,350')
    await office.getByLabel('Reference (optional)').fill('UPI 4417')
    await finish(office, 'Paid to Imran Pasha', 'Record')
    await tab(office, 'Payments').click()
    await expect(text(office, 'UPI 4417')).toBeVisible()
    await back(office)
    await expect(button(office, /^Paid to Imran Pasha/)).toBeVisible()
  })

  expect(await van.evaluate(() => Object.keys(localStorage).join())).not.toContain('credentials')
})

test('a link leaves the signed-in account alone, and ends on reassignment', async ({
  server,
  openApp
}) => {
  const { owner, neighbour, plumber, report } = await addHousehold(server)
  const assigneeId = (await addTradesperson(server, owner)).id
  const ticket = await act(owner, await report(), 'assign', { assigneeId })
  const { url } = await act(owner, ticket, 'link')
  const page = await openApp(neighbour)

  await page.goto(url)
  await button(page, 'No').click()
  await radio(page, 'Too far').click()
  await finish(page, 'Cannot do this job?', 'I cannot do it')
  await expect(text(page, 'You said no')).toBeVisible()
  await expect(page).toHaveURL(`/app/job/${tokenIn(url)}`)
  expect(await owner.get(`/tickets/${ticket.id}`)).toMatchObject({ jobState: 'turned_down' })

  await act(owner, ticket, 'assign', { assigneeId: plumber.id })
  await expectOnRereading(text(page, 'This link no longer works'))
  await button(page, 'Close').click()
  await expectTabs(page, ['Explore', 'Bookings', 'Chats', 'Maintenance', 'Profile'])
  expect(await page.evaluate(() => Object.values(localStorage).join())).not.toContain('drips')
})
