import { DAY, HOUR } from '@/contract/time'
import { addHousehold } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import {
  MORNING,
  back,
  button,
  card,
  expectListed,
  finish,
  fromMenu,
  INBOX,
  radio,
  sheet,
  text,
  timeline
} from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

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
  const page = await openApp(owner, INBOX)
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

    await fromMenu(page, 'More actions', 'Cancel ticket')
    await button(sheet(page, 'Cancel #1?'), 'Cancel ticket').click()
    await expect(text(page, 'Enter a reason')).toBeVisible()
    await radio(page, 'No fault found').click()
    await finish(page, 'Cancel #1?', 'Cancel ticket')
    await expect(timeline(page).first()).toContainText(/Cancelled.*No fault found/)
    await back(page)
  })

  await test.step('raises a common-area ticket', async () => {
    await button(page, 'New ticket').click()
    await radio(page, 'Electrical').click()
    await page.getByLabel('What is wrong?').fill('It stops between floors')
    await page.getByLabel('Title that residents see').fill('The lift is out of order')
    await button(page, 'Create ticket').click()
    await expect(text(page, 'Nobody is on this yet')).toBeVisible()
    const [{ commonFaults }] = (await tenant.get('/tickets/properties')).items
    expect(commonFaults).toMatchObject([{ title: 'The lift is out of order' }])
  })
})
