import { addListing } from '@/server/testing/listings'
import { residentRows, workbook } from '@/server/testing/sheets'

import { expect, test } from './support/test'
import { MORNING, back, button, finish, radio, sheet, text } from './support/tickets'

test.use({ serverOptions: { now: MORNING } })

const BEDS = 64
const ASHA = { name: 'आशा राव', phone: '9900012345' }

/** 60 people under a title and above a total. One number is cut short, and one is given twice. */
function ownersSheet() {
  const [header, ...people] = residentRows(60)
  people[0] = [1, ASHA.name, `${ASHA.phone} / 9900054321`, 'G-2', new Date('2026-03-05'), 8500]
  people[6][2] = '9.84501E+09'
  people[9][2] = people[8][2]
  return workbook({ January: [['Sri Sai PG'], [], header, ...people, [null, 'Total', 60]] })
}

test('a new owner goes from a sheet of 60 to a resident’s first ticket', async ({
  server,
  openApp
}) => {
  test.slow()
  const owner = await server.person('owner')
  const pg = await addListing(server, owner, { title: 'Sri Sai PG', type: 'pg', bedrooms: BEDS })
  const buffer = await ownersSheet()
  const page = await openApp(owner, '/dashboard')
  const seeker = await openApp(await server.person('tenant'), `/properties/${pg.id}`)
  // The dashboard stays behind the other screens, and follows each change there.
  const occupancy = page.locator('[aria-label^="Occupancy: "]')

  async function expectBedsTaken(taken) {
    await expect(occupancy).toHaveAttribute('aria-label', `Occupancy: ${taken} of ${BEDS} PG beds`)
    await seeker.reload()
    await expect(text(seeker, new RegExp(`^${BEDS - taken} beds left`))).toBeVisible()
  }

  async function chooseSheet() {
    await button(page, 'Import a sheet').click()
    const chooser = page.waitForEvent('filechooser')
    await button(page, 'Choose a file').click()
    await (await chooser).setFiles({ name: 'Tenants.xlsx', mimeType: 'application/zip', buffer })
  }

  async function fixPhone(problem, row, phone) {
    await button(page, problem).click()
    await sheet(page, row).getByLabel('Phone').fill(phone)
    await finish(page, row, 'Save')
  }

  await test.step('the preview shows what is wrong, and takes no bed', async () => {
    await expectBedsTaken(0)
    await page.getByRole('tab', { name: /^Properties/ }).click()
    await button(page, /^Sri Sai PG/)
      .first()
      .click()
    await button(page, /^Residents/)
      .last()
      .click()
    await chooseSheet()
    await expect(text(page, '58 of 60 rows ready')).toBeVisible()
    await expect(button(page, new RegExp(ASHA.name))).toContainText(
      /\+91 99000 12345 · Room G-2.*From 5 Mar 2026/
    )
    await fixPhone(/last digits are lost/, 'Row 10', '98450 77777')
    await expect(text(page, '59 of 60 rows ready')).toBeVisible()
    await expectBedsTaken(0)
  })

  await test.step('the good rows go in, and the last is fixed afterwards', async () => {
    await button(page, 'Add 59 residents').click()
    await expect(text(page, '59 residents added')).toBeVisible()
    await expectBedsTaken(59)
    await fixPhone(/The same number as Resident 9 in row 12/, 'Row 13', '98450 88888')
    await button(page, 'Add 1 resident').click()
    await expect(radio(page, 'Not joined, 60')).toBeVisible()
    await expectBedsTaken(60)
  })

  await test.step('the same sheet again adds no one', async () => {
    await chooseSheet()
    await expect(text(page, 'No one to add')).toBeVisible()
    await expect(text(page, '58 already in')).toBeVisible()
    await back(page)
    await back(page)
  })

  await test.step('a resident joins by the building’s link, and reports a leak', async () => {
    await button(page, 'Share join link').click()
    await button(page, 'Make the link').click()
    const link = await text(page, /\/l\?t=/).textContent()
    await back(page)

    const asha = await openApp(null)
    await asha.goto(link)
    await asha.getByLabel('Phone number').fill(ASHA.phone)
    await button(asha, 'Send code').click()
    await asha.getByLabel('Code', { exact: true }).fill('000000')
    await button(asha, 'Yes, I live here').click()
    await expect(radio(page, 'Not joined, 59')).toBeVisible()
    await expectBedsTaken(60)

    await button(asha, 'Report a problem').click()
    await radio(asha, 'Plumbing').click()
    await asha.getByLabel('What is wrong?').fill('The tap in the bathroom leaks')
    await button(asha, 'Submit ticket').click()
    await expect(text(asha, /#1\b/)).toBeVisible()
  })

  await test.step('the owner gets it, with her name and room', async () => {
    await page.goto('/app/requests/maintenance')
    await button(page, /^#1 · /).click()
    await expect(text(page, ASHA.name)).toBeVisible()
    await expect(text(page, /Room G-2/)).toBeVisible()
    await back(page)
    await page.getByRole('tab', { name: /^Dashboard/ }).click()
    await expectBedsTaken(60)
  })
})
