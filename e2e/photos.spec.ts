import sharp from 'sharp'

import { jpeg, plainImage } from '@/server/testing/images'
import { addHousehold } from '@/server/testing/tickets'

import { expect, test } from './support/test'

/** As a phone held upright saves it: 4000×3000, to be turned clockwise. Its left half is red. */
async function cameraPhoto() {
  const red = await plainImage({ width: 2000, height: 3000, background: 'red' }).png().toBuffer()
  return plainImage({ width: 4000, height: 3000, background: 'blue' })
    .composite([{ input: red, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
}

test('a camera photo arrives upright at 1200×1600, through a failed upload and a restart', async ({
  server,
  openApp,
  allowedErrors
}) => {
  allowedErrors.push(/ERR_CONNECTION_RESET/)
  const { tenant } = await addHousehold(server)
  const page = await openApp(tenant, '/tickets/new')
  await page.route('**/media', (route) => route.abort('connectionreset'))

  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Choose photos' }).click()
  const file = { name: 'IMG_1.jpg', mimeType: 'image/jpeg', buffer: await cameraPhoto() }
  await (await chooser).setFiles(file)
  const retry = page.getByRole('button', { name: 'Retry photo 1' })
  await expect(retry).toBeVisible({ timeout: 60_000 })
  await page.reload()
  await expect(retry).toBeVisible()

  await page.unroute('**/media')
  const upload = page.waitForResponse('**/media')
  await retry.click()
  const photo = await (await upload).json()
  expect(photo).toMatchObject({ width: 1200, height: 1600 })

  const stored = await page.request.get(photo.url)
  const pixels = await sharp(await stored.body())
    .raw()
    .toBuffer()
  const isRedAt = (offset) => pixels.at(offset) > 200
  expect({ topRight: isRedAt(1199 * 3), bottomLeft: isRedAt(-1200 * 3) }).toEqual({
    topRight: true,
    bottomLeft: false
  })
})

test('a drawing on transparency arrives on white, and a JPEG with no end marker arrives', async ({
  server,
  openApp
}) => {
  const { tenant } = await addHousehold(server)
  const page = await openApp(tenant, '/tickets/new')
  async function storedGreys(file) {
    const [chooser, upload] = [page.waitForEvent('filechooser'), page.waitForResponse('**/media')]
    await page.getByRole('button', { name: 'Choose photos' }).click()
    await (await chooser).setFiles(file)
    const stored = await page.request.get((await (await upload).json()).url)
    return sharp(await stored.body())
      .greyscale()
      .raw()
      .toBuffer()
  }

  // One that is scaled down, and one that is not.
  for (const width of [2000, 200]) {
    const buffer = await plainImage({ width, height: 40, background: 'black' })
      .ensureAlpha()
      .extend({ top: 60, background: 'transparent' })
      .png()
      .toBuffer()
    const greys = await storedGreys({ name: 'plan.png', mimeType: 'image/png', buffer })
    expect([greys.at(0) > 245, greys.at(-1) < 10]).toEqual([true, true])
  }

  const buffer = (await jpeg({ background: '#808080' })).subarray(0, -2)
  const greys = await storedGreys({ name: 'wall.jpg', mimeType: 'image/jpeg', buffer })
  expect(greys.at(-1)).toBeCloseTo(128, -1)
})
