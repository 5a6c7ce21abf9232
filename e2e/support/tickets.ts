import { expect } from '@playwright/test'

/** A Wednesday, at 9:30 in India. */
export const MORNING = '2027-01-06T04:00:00Z'
export const INBOX = '/requests/maintenance'

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' })
export const radio = (scope, name) => scope.getByRole('radio', { name })
export const sheet = (page, name) => page.getByRole('dialog', { name })
export const text = (page, words) => page.getByText(words).filter({ visible: true }).first()
const cards = (page) => button(page, /^#\d+ · /)
export const card = (page, number) => button(page, new RegExp(`^#${number} · `))
export const timeline = (page) => page.getByRole('list', { name: 'Timeline' }).getByRole('listitem')
export const back = (page) => button(page, 'Back').click()

/** The numbers of the listed tickets, from the top. The list recycles rows in any order. */
export const expectListed = (page, numbers) =>
  expect
    .poll(() =>
      cards(page).evaluateAll((nodes) =>
        nodes
          .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
          .map((node) => parseInt(node.ariaLabel.slice(1)))
      )
    )
    .toEqual(numbers)

export async function choosePhotos(page, opener, ...images) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()])
  await chooser.setFiles(
    images.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer }))
  )
}

export async function finish(page, name, label) {
  await button(sheet(page, name), label).click()
  await expect(sheet(page, name)).toBeHidden()
}

export async function fromMenu(page, opener, item) {
  await button(page, opener).click()
  await button(page.getByRole('dialog'), item).click()
}

export const tab = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name}`) })

export const expectTabs = (page, labels) =>
  expect(page.getByRole('tablist', { name: 'Main' }).getByRole('tab')).toHaveText(
    labels.map((label) => new RegExp(`${label}$`))
  )
