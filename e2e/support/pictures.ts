import { mkdirSync } from 'node:fs'

import sharp from 'sharp'

const WIDTHS = (process.env.SCREEN_WIDTHS ?? '390').split(',').map(Number)
const HEIGHT = 844
const COLUMNS = 5
const GAP = 12
const FOLDER = 'test-results/screens'

/** Waits until nothing is loading and the page has stopped changing. */
export async function settle(page) {
  await page.evaluate(async () => {
    const isLoading = () =>
      !document.querySelector('[role=main] [role=heading], [role=main] [role=button]') ||
      [...document.querySelectorAll('[aria-busy=true]')].some((node) => node.checkVisibility()) ||
      [...document.images].some((image) => !image.complete && image.loading !== 'lazy')
    let before
    for (let look = 0; look < 40 && (isLoading() || before !== document.body.innerHTML); look++) {
      before = document.body.innerHTML
      await new Promise((resolve) => setTimeout(resolve, 250))
    }
  })
}

async function saveSheet(path, width, pictures) {
  const placed = pictures.map((input, index) => ({
    input,
    left: (index % COLUMNS) * (width + GAP),
    top: Math.floor(index / COLUMNS) * (HEIGHT + GAP)
  }))
  const size = {
    width: Math.min(pictures.length, COLUMNS) * (width + GAP),
    height: placed.at(-1).top + HEIGHT
  }
  await sharp({ create: { ...size, channels: 3, background: 'grey' } })
    .composite(placed)
    .toFile(path)
}

/** Saves each screen at each width, ten to a contact sheet, and the docs' pictures. */
export function savePictures(area) {
  const taken = new Map(WIDTHS.map((width) => [width, []]))
  return {
    async add(page, { name, docs }) {
      for (const [width, pictures] of taken) {
        await page.setViewportSize({ width, height: HEIGHT })
        await settle(page)
        const picture = await page.screenshot({ path: `${FOLDER}/${name}-${width}.png` })
        if (docs && width === 390) {
          mkdirSync('docs/screenshots', { recursive: true })
          await sharp(picture)
            .resize(585)
            .png({ palette: true })
            .toFile(`docs/screenshots/${name}.png`)
        }
        pictures.push(await sharp(picture).resize(width).toBuffer())
        const sheet = Math.ceil(pictures.length / 10)
        const path = `${FOLDER}/${area}-${width}-sheet${sheet}.png`
        await saveSheet(path, width, pictures.slice((sheet - 1) * 10))
      }
    }
  }
}
