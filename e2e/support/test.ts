import { test as base, expect } from '@playwright/test'

import { listingTokenInPath } from '@/contract/links'
import { startTestServer } from '@/server/testing/server'

import { signIn } from './sign-in'

// The browser logs every refusal and lost connection; tests of those assert what the screen says.
const EXPECTED_NOISE = /status of 4\d\d|ERR_INTERNET_DISCONNECTED/

export const test = base.extend({
  /** Set with `test.use`: `now` stops the server's and the browsers' clocks, `seeded` adds demo data. */
  serverOptions: [{}, { option: true }],

  /** Patterns of console errors that a test brings about on purpose. */
  allowedErrors: async ({}, provide) => provide([EXPECTED_NOISE]),

  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer(serverOptions)
    server.jobs.start()
    await provide(server)
    await server.close()
  },

  /**
   * `openApp(person, path, contextOptions)` gives a page in that person's own browser context, signed
   * in unless `person` is null. A console error or a request to another host fails the test.
   */
  openApp: async ({ browser, server, serverOptions, allowedErrors }, provide) => {
    const contexts = []
    const problems = []

    await provide(async (person, path = '/', options = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...options })
      contexts.push(context)
      if (serverOptions.now) await context.clock.install({ time: server.clock.now() })
      context.on('weberror', (failure) => problems.push(failure.error().message))
      context.on('console', (line) => line.type() === 'error' && problems.push(line.text()))
      context.on('request', (request) => {
        const isElsewhere =
          request.url().startsWith('http') && !request.url().startsWith(server.url)
        if (isElsewhere) problems.push(`Request to another host: ${request.url()}`)
      })
      const page = await context.newPage()
      await page.goto(`/app${path}`)
      if (person && listingTokenInPath(path)) {
        await page.getByRole('button', { name: 'Sign in', exact: true }).click()
      }
      if (person) await signIn(page, person.phone)
      return page
    })

    const unexpected = problems.filter((text) => !allowedErrors.some((each) => each.test(text)))
    await Promise.all(contexts.map((context) => context.close()))
    expect(unexpected).toEqual([])
  }
})

export { expect }
