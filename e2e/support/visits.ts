export const button = (page, name) => page.getByRole('button', { name, exact: true })
export const slot = (page, name) => page.getByRole('checkbox', { name })
export const day = (page, name) => page.getByRole('radio', { name })
export const text = (page, words) => page.getByText(words).filter({ visible: true }).first()
export const status = (page, word) =>
  page.getByText(word, { exact: true }).filter({ visible: true })
export const sheet = (page, name) => page.getByRole('dialog', { name })

/** A toast lies over the top of the screen for six seconds, and the test's clock can skip them. */
export const pastToasts = (page) => page.clock.fastForward(7000)

export async function moveClocks(server, instant, ...pages) {
  server.clock.set(instant)
  for (const page of pages) await page.clock.setSystemTime(new Date(instant))
  await server.runJobs()
  for (const page of pages) await page.reload()
}
