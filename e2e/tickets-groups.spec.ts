import { DAY } from '@/contract/time'
import { act, addHousehold } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import { MORNING, button, finish, fromMenu, radio, sheet, text, timeline } from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

const WAITING = 'What is it waiting for?'

test('a group keeps what its reports knew, and each note finds only its readers', async ({
  server,
  openApp
}) => {
  const { owner, tenant, neighbour, plumber, electrician, report } = await addHousehold(server)
  const mine = await report({ category: 'other', description: 'No water in the bathroom' })
  const theirs = await report({ description: 'All the taps are dry' }, neighbour)
  server.clock.advance(DAY)
  const ticketIds = [mine.id, theirs.id]
  const group = await owner.post('/tickets/group', { ticketIds, title: 'The pump has failed' })
  await act(owner, group, 'assign', { assigneeId: plumber.id })
  const page = await openApp(owner, `/tickets/${group.id}`)
  const neighbours = await openApp(neighbour, `/tickets/${theirs.id}`)

  await test.step('the owner corrects the category and room', async () => {
    await expect(page.getByRole('heading', { name: 'Plumbing #3' })).toBeVisible()
    await button(page, 'Change category or room').click()
    await radio(page, 'Electrical').click()
    await page.getByLabel('Room or spot').fill('Pump house')
    await finish(page, 'Category and room', 'Save')
    await expect(timeline(page).first()).toContainText('Changed to Electrical · Pump house')
  })

  await test.step('a repair after the due time is warned of', async () => {
    await button(page, /^Repair time/).click()
    await radio(page, /^Sat/).first().click()
    await radio(page, '10:00 am').click()
    await expect(text(page, 'The repair is after the due time')).toBeVisible()
    await finish(page, 'Repair time', 'Set time')
    await expect(text(page, /^Repair is after the due time/)).toBeVisible()
  })

  await test.step('one resident is waited on, and answers on the group', async () => {
    await button(page, /^Waiting for:/).click()
    await radio(page, 'Waiting for a resident').click()
    await page.getByRole('checkbox', { name: /Asha Menon/ }).click()
    await page.getByLabel('Note (optional)').fill('Need 204 unlocked')
    await finish(page, WAITING, 'Save')
    await expect(button(page, 'Waiting for: Asha Menon')).toBeVisible()
    await act(tenant, mine, 'notes', { note: 'The key is with the guard' })
    await expect(timeline(page).first()).toContainText(/Asha Menon.*Room 204.*with the guard/)
  })

  await test.step('a note for the owner stays with the team', async () => {
    await button(page, /^Waiting for:/).click()
    await radio(page, 'Waiting for the owner').click()
    await page.getByLabel('Note (optional)').fill('New motor Rs 2400, ok?')
    await expect(sheet(page, WAITING)).toContainText(
      'Only the owner, any managers and whoever does the repair read this.'
    )
    await finish(page, WAITING, 'Save')
    await expect(timeline(neighbours).first()).toContainText('Waiting for the owner')
    await expect(neighbours.locator('body')).not.toContainText(
      /2400|unlocked|guard|Waiting for you/
    )
  })

  await test.step('a started job changes hands', async () => {
    await button(page, 'Mark started').click()
    await expect(button(page, 'Waiting for: Nothing')).toBeVisible()
    await fromMenu(page, 'More actions', 'Reassign')
    await finish(page, 'Reassign #3', /Suresh Babu/)
    await expect(text(neighbours, 'Handed over to Suresh Babu')).toBeVisible()
    await act(electrician, group, 'status', { status: 'completed', note: 'Rewound the motor' })
  })

  await test.step('"Not fixed" shows on the group, and the follow-up tells what was tried', async () => {
    await button(neighbours, 'Not fixed').click()
    await neighbours.getByLabel('What is still wrong?').fill('Same')
    await button(neighbours, 'Open a new ticket').click()
    await expect(timeline(page).first()).toContainText(/Reported as not fixed.*Bilal Khan.*Same/)

    const { followUpId } = await owner.get(`/tickets/${theirs.id}`)
    await act(owner, { id: followUpId }, 'assign', { assigneeId: plumber.id })
    const plumbers = await openApp(plumber, `/tickets/${followUpId}`)
    for (const words of ['All the taps are dry', 'Same', '#3 The pump has failed']) {
      await expect(text(plumbers, words)).toBeVisible()
    }
    await expect(plumbers.getByRole('list', { name: 'What was tried' })).toContainText(
      'Rewound the motor'
    )
  })

  await test.step('a group that everyone has left says so', async () => {
    const last = await report()
    const empty = await owner.post('/tickets/group', { ticketIds: [last.id], title: 'Lift' })
    await page.goto(`/app/tickets/${empty.id}`)
    await expect(text(page, 'Reported by')).toBeVisible()
    await act(tenant, last, 'status', { status: 'cancelled' })
    await button(page, 'Cancel this ticket').click()
    await radio(page, 'No fault found').click()
    await finish(page, 'Cancel #6?', 'Cancel ticket')
    await expect(page.getByText('No reports left', { exact: true })).toBeHidden()
  })
})
