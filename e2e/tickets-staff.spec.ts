import { jpeg } from '@/server/testing/images'
import { act, addHousehold } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import {
  MORNING,
  back,
  button,
  card,
  choosePhotos,
  expectListed,
  finish,
  radio,
  text
} from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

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
    await button(page, 'Need to wait').click()
    await radio(page, 'Tomorrow').click()
    await finish(page, 'What is it waiting for?', 'Save')
    await expect(text(page, 'Waiting for a part, expected Thu 7 Jan')).toBeVisible()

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
