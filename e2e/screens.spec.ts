/*
 * Opens every screen over the demo data, lengthened unless pictures are being taken.
 * Each file in screens/ lists an area's screens as
 *   name   the picture's name
 *   as     'tenant', 'owner', 'staff', another phone number, or null for no one
 *   path   a link, or a function that finds one given that person's API client and the server
 *   steps  optional: what to do on the page next, such as opening a sheet
 *   shows  optional: text that says the screen is ready
 *   docs   true if the docs show its picture
 * All share one server, so they should leave its data as they find it.
 */
import { readdirSync } from 'node:fs'
import { basename, join } from 'node:path'

import AxeBuilder from '@axe-core/playwright'

import { startTestServer } from '@/server/testing/server'

import { personFor } from './support/demo'
import { lengthenData } from './support/long-data'
import { savePictures, settle } from './support/pictures'
import { test as base, expect } from './support/test'

const SMALL_PHONE = { width: 320, height: 640 }
// A Wednesday, just after noon in India, so that the pictures do not depend on the hour.
const now = '2027-01-06T06:40:00Z'
const takesPictures = process.env.npm_lifecycle_event === 'screens'

const test = base.extend({
  demo: [
    async ({}, provide) => {
      const server = await startTestServer({ seeded: true, now })
      await server.runJobs()
      if (!takesPictures) await lengthenData(server)
      await provide(server)
      await server.close()
    },
    { scope: 'worker', timeout: 300_000 }
  ],
  serverOptions: { now },
  server: ({ demo }, provide) => provide(demo)
})

/** Text and controls that run off the side of the screen, outside anything that scrolls sideways. */
const cutOff = (page) =>
  page.evaluate(() => {
    const scrollsSideways = (node) =>
      node &&
      (/auto|scroll/.test(getComputedStyle(node).overflowX) ||
        node.matches('.leaflet-container') ||
        scrollsSideways(node.parentElement))
    return [...document.querySelectorAll('[dir=auto], [role=button], button, input, textarea')]
      .filter((node) => !node.closest('[aria-hidden=true]') && !scrollsSideways(node))
      .filter((node) => node.getBoundingClientRect().right > innerWidth + 1)
      .map((node) => node.textContent || node.ariaLabel)
  })

const amountsOnTwoLines = (page) =>
  page.evaluate(() => {
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
    const broken = []
    while (texts.nextNode()) {
      for (const { 0: amount, index } of texts.currentNode.data.matchAll(/₹[\d,]*\d/g)) {
        const range = new Range()
        range.setStart(texts.currentNode, index)
        range.setEnd(texts.currentNode, index + amount.length)
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(amount)
      }
    }
    return broken
  })

async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`)
}

for (const file of readdirSync(join(__dirname, 'screens'))) {
  const area = basename(file, '.ts')
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const screens = require(`./screens/${file}`).default

  test(`the ${area} screens fit a small phone and pass axe`, async ({ server, openApp }) => {
    test.setTimeout(screens.length * 40_000)
    const visitors = new Map()
    const pictures = savePictures(area)

    for (const screen of screens) {
      const { name, as, path, steps, shows } = screen
      if (!visitors.has(as)) {
        const person = as && (await personFor(server, as))
        const options = { deviceScaleFactor: takesPictures ? 2 : 1, reducedMotion: 'reduce' }
        visitors.set(as, { person, page: await openApp(person, '/', options) })
      }
      const { person, page } = visitors.get(as)

      await test.step(name, async () => {
        await page.setViewportSize({ width: 390, height: 844 })
        await page.goto(`/app${typeof path === 'string' ? path : await path(person, server)}`)
        await steps?.(page, person, server)
        if (shows)
          await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible()
        if (takesPictures) await pictures.add(page, screen)

        await page.setViewportSize(SMALL_PHONE)
        await settle(page)
        expect.soft(await cutOff(page), `${name} at 320 points`).toEqual([])
        expect.soft(await amountsOnTwoLines(page), `${name}’s amounts`).toEqual([])
        expect.soft(await seriousViolations(page), `${name} under axe`).toEqual([])
      })
    }
  })
}
