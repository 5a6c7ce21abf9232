import { expect, type Page } from '@playwright/test'

/** Signs in through the screens, from the sign-in screen. */
export async function signIn(page: Page, identifier: string): Promise<void> {
  await page.getByLabel('Phone or e-mail').fill(identifier)
  await page.getByRole('button', { name: 'Send code' }).click()
  const code = page.getByLabel('Code', { exact: true })
  await code.fill('000000')
  await expect(code).toBeHidden()
}
