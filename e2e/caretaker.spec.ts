import { instantAt } from '@/contract/time'
import { addListing } from '@/server/testing/listings'
import { act, addHousehold, LEAK } from '@/server/testing/tickets'

import { expect, test } from './support/test'
import {
  back,
  button,
  card,
  expectListed,
  expectTabs,
  finish,
  MORNING,
  radio,
  sheet,
  tab,
  text,
  timeline
} from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

const STAFF_TABS = ['My Tasks', 'Profile']
const MANAGER_TABS = ['Today', 'Requests', ...STAFF_TABS]

test('a caretaker’s day', async ({ server, openApp }) => {
  const { owner, tenant, listing, plumber: ravi, report } = await addHousehold(server)
  const elsewhere = await addListing(server, owner, { title: 'Lake view' })
  const visitor = await server.person('tenant', { name: 'Divya Rao' })
  const leak = await report()
  const gate = await owner.post('/tickets', {
    propertyId: elsewhere.id,
    category: 'other',
    description: 'The gate does not close'
  })
  const [page, owners] = await Promise.all([openApp(ravi, '/tasks'), openApp(owner, '/staff')])
  const stored = () => page.evaluate(() => JSON.stringify(localStorage))
  await expectTabs(page, STAFF_TABS)

  await test.step('the owner makes them manager of one building', async () => {
    await button(owners, /^Ravi Kumar/).click()
    await button(owners, /Make manager/).click()
    await owners.getByRole('checkbox', { name: 'Sunrise PG' }).click()
    await finish(owners, 'Manager', 'Make manager')
    await expectTabs(page, MANAGER_TABS)
    await tab(page, 'Requests').click()
    await expect(tab(page, 'Bookings')).toBeHidden()
    await tab(page, 'Maintenance').click()
    await expectListed(page, [leak.number])
  })

  await test.step('assigns a resident’s ticket, in their own name', async () => {
    await button(page, 'Assign #1').click()
    await finish(page, 'Assign #1', /^Suresh Babu/)
    await owners.goto(`/app/tickets/${leak.id}`)
    await expect(timeline(owners).first()).toContainText(/Assigned to Suresh Babu.*Ravi Kumar/)
  })

  await test.step('logs a complaint made at the desk, and fixes it', async () => {
    await page.clock.fastForward(7000)
    await button(page, 'New ticket').click()
    await radio(page, 'Electrical').click()
    await page.getByLabel('What is wrong?').fill('The stair light has fused')
    await button(page, 'Create ticket').click()
    await button(page, 'Assign').click()
    await finish(page, 'Assign #3', /^Take it myself/)
    await button(page, 'Start work').click()
    await button(page, 'Complete').click()
    await button(page, 'Mark completed').click()
    await expect(text(page, 'Fixed by you')).toBeVisible()
    await page.clock.fastForward(7000)
    await back(page)
  })

  await test.step('is plain staff in the other building', async () => {
    await act(owner, gate, 'assign', { assigneeId: ravi.id })
    await tab(page, 'My Tasks').click()
    await expectListed(page, [gate.number])
    await card(page, gate.number).click()
    await expect(button(page, 'Start work')).toBeVisible()
    await expect(button(page, 'More actions')).toBeHidden()
    await page.clock.fastForward(7000)
    await back(page)
  })

  await test.step('confirms a visit that they host', async () => {
    await owner.patch(`/properties/${listing.id}/visit-settings`, { hostId: ravi.id })
    const slotStart = instantAt('2027-01-07', '11:00').toISOString()
    const visit = await visitor.post('/visits', { propertyId: listing.id, slotStart })
    await tab(page, 'Requests').click()
    await tab(page, 'Visits').click()
    await button(page, 'Confirm Divya Rao, Tomorrow, 11:00 am').click()
    const seenByVisitor = async () => JSON.stringify(await visitor.get(`/visits/${visit.id}`))
    await expect.poll(seenByVisitor).toContain(ravi.phone)
    expect(await seenByVisitor()).not.toContain(owner.phone)
    await expect.poll(stored).toContain('Divya Rao')
  })

  await test.step('loses their rights in the middle of a note', async () => {
    await tab(page, 'Maintenance').click()
    await card(page, leak.number).click()
    await button(page, 'Add a note').click()
    await page.getByRole('textbox', { name: 'Note' }).fill('Suresh comes at four')

    await owners.goto('/app/staff')
    await button(owners, /^Ravi Kumar/).click()
    await button(owners, /They stay on your staff/).click()
    await button(owners, 'Remove as manager').click()

    await expect(text(page, 'This task is no longer yours')).toBeVisible()
    await expect(sheet(page, 'Add a note')).toBeHidden()
    await button(page, 'Back to My Tasks').click()
    await expectTabs(page, STAFF_TABS)
    await expectListed(page, [gate.number])
    await expect.poll(stored).toContain(gate.description)
    for (const trace of [LEAK.description, tenant.phone, visitor.name]) {
      expect(await stored()).not.toContain(trace)
    }
  })

  await test.step('finds the note again with their rights, and loses them while away', async () => {
    await owner.patch(`/staff/${ravi.id}`, { manages: 'all' })
    await tab(page, 'Requests').click()
    await tab(page, 'Maintenance').click()
    await card(page, leak.number).click()
    await expect(button(page, 'Finish your note')).toBeVisible()
    await expect.poll(stored).toContain(LEAK.description)

    await page.goto('about:blank')
    await owner.patch(`/staff/${ravi.id}`, { manages: [] })
    await page.goto('/app/')
    await expectTabs(page, STAFF_TABS)
    await expectListed(page, [gate.number])
    await expect.poll(stored).not.toContain(LEAK.description)
  })
})
