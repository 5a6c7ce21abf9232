import { setTimeout as pause } from 'node:timers/promises'

import { sql } from 'drizzle-orm'
import sharp from 'sharp'
import { describe, expect, it } from 'vitest'

import { MAX_PHOTO_BYTES } from '@/contract/media'
import { DAY, MINUTE } from '@/contract/time'

import { jpeg, plainImage } from '../../testing/images'
import { countingRowsOf } from '../../testing/rows-read'
import { useServer } from '../../testing/use-server'
import { fileKey } from './files'
import { attachPhotos } from './service'

const server = useServer()

const download = async (url) => sharp(await (await fetch(url)).bytes()).metadata()
const statusOf = async (url) => (await fetch(url)).status
const unsigned = (url) => url.split('?')[0]

/** A progressive JPEG whose header says that it is a square of this side. */
async function claimingSide(side, image) {
  const bytes = await image.jpeg({ progressive: true }).toBuffer()
  const frame = bytes.indexOf(Buffer.of(0xff, 0xc2))
  for (const offset of [5, 7]) bytes.writeUInt16BE(side, frame + offset)
  return bytes
}

describe('uploading', () => {
  it('turns a 4000×3000 photo with orientation 6 upright, and drops its location', async () => {
    const tenant = await server.person('tenant')
    const original = await plainImage({ width: 4000, height: 3000 })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 56/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer()
    expect(await sharp(original).metadata()).toMatchObject({ orientation: 6, width: 4000 })

    const photo = await tenant.upload(original)

    const stored = await download(photo.url)
    expect([stored.width, stored.height, stored.exif]).toEqual([1200, 1600, undefined])
    expect(await download(photo.thumbUrl)).toMatchObject({ width: 360, height: 480 })
  })

  it.each(['png', 'webp'])('accepts %s', async (format) => {
    const tenant = await server.person('tenant')
    const photo = await tenant.upload(await plainImage().toFormat(format).toBuffer())
    expect(await download(photo.url)).toMatchObject({ format: 'jpeg', width: 64 })
  })

  it.each([
    ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 400, /JPEG/],
    ['a GIF', () => plainImage().gif().toBuffer(), 400, /JPEG, PNG or WebP/],
    ['an empty file', () => '', 400, /JPEG, PNG or WebP/],
    [
      'half a JPEG',
      async () => (await jpeg({ width: 900, height: 900 })).subarray(0, 2500),
      400,
      /cut short/
    ],
    [
      'a thin strip',
      () => plainImage({ width: 20_001, height: 1 }).png().toBuffer(),
      400,
      /20,000 pixels/
    ],
    ['51 megapixels', () => claimingSide(7150, plainImage()), 400, /over 50 megapixels/],
    [
      'a progressive JPEG that would take 400 MB',
      () => claimingSide(7070, plainImage().toColourspace('cmyk')),
      400,
      /smaller copy/
    ],
    ['a file over 2 MB', () => Buffer.alloc(2 * 1024 * 1024 + 1), 413, /over 2 MB/]
  ])('refuses %s', async (_name, make, status, message) => {
    const tenant = await server.person('tenant')
    const answer = await tenant.try.upload(await make())
    expect([answer.status, answer.body.error.message]).toEqual([
      status,
      expect.stringMatching(message)
    ])
  })

  it.each([false, true])(
    'takes a JPEG that lacks only its end marker, and none that lacks pixels (progressive: %s)',
    async (progressive) => {
      const tenant = await server.person('tenant')
      const noise = { type: 'gaussian', mean: 128, sigma: 30 }
      const whole = await sharp({ create: { width: 320, height: 240, channels: 3, noise } })
        .jpeg({ progressive })
        .toBuffer()
      const storedOf = async (bytes) => (await fetch((await tenant.upload(bytes)).url)).bytes()

      const expected = await storedOf(whole)
      expect(await storedOf(whole.subarray(0, -2))).toEqual(expected)
      expect(await storedOf(whole.subarray(0, -1))).toEqual(expected)
      for (const lost of [100, 5000]) {
        expect((await tenant.try.upload(whole.subarray(0, -lost))).status).toBe(400)
      }
    }
  )

  it.each([
    [0, 201],
    [1, 413],
    [5_000_000, 413]
  ])('answers a photo %i bytes over 2 MB with %i, however it arrives', async (extra, status) => {
    const tenant = await server.person('tenant')
    const file = Buffer.concat([await jpeg()], MAX_PHOTO_BYTES + extra)
    expect((await tenant.try.upload(file)).status).toBe(status)

    async function* pausingAtTheLimit() {
      yield Buffer.from('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n')
      yield file.subarray(0, MAX_PHOTO_BYTES)
      await pause(100)
      yield Buffer.concat([file.subarray(MAX_PHOTO_BYTES), Buffer.from('\r\n--b--\r\n')])
    }
    const headers = {
      authorization: `Bearer ${await tenant.accessToken()}`,
      'content-type': 'multipart/form-data; boundary=b'
    }
    const request = { method: 'POST', headers, body: pausingAtTheLimit(), duplex: 'half' }
    expect((await fetch(`${server.url}/media`, request)).status).toBe(status)
  })

  it('names the field when the body is not multipart', async () => {
    const tenant = await server.person('tenant')
    const { status, body } = await tenant.try.post('/media', { file: 'x' })
    expect([status, Object.keys(body.error.fields)]).toEqual([400, ['file']])
  })

  it('stores one photo for a repeated Idempotency-Key, and another for another person', async () => {
    const [tenant, other] = [await server.person('tenant'), await server.person('tenant')]
    const headers = { 'idempotency-key': 'same' }
    const ids = await Promise.all(
      [tenant, tenant, tenant, other].map(
        async (each) => (await each.upload(undefined, headers)).id
      )
    )
    expect(ids.map((id) => id === ids[0])).toEqual([true, true, true, false])
  })
})

describe('opening', () => {
  it('needs a signature made for that photo in the last 10 minutes', async () => {
    const tenant = await server.person('tenant')
    const [photo, another] = [await tenant.upload(), await tenant.upload()]

    expect(await statusOf(unsigned(photo.url))).toBe(404)
    expect(await statusOf(another.url.replace(another.id, photo.id))).toBe(404)
    server.clock.advance(9 * MINUTE)
    expect(await statusOf(photo.url)).toBe(200)
    server.clock.advance(MINUTE)
    expect(await statusOf(photo.url)).toBe(404)
  })

  it('is open to all on a listing, but not on a ticket', async () => {
    const owner = await server.person('owner')
    const [front, leak] = [await owner.upload(), await owner.upload()]
    await attachPhotos(server.ctx, owner.id, { type: 'property', id: crypto.randomUUID() }, [
      front.id
    ])
    await attachPhotos(server.ctx, owner.id, { type: 'ticket', id: crypto.randomUUID() }, [leak.id])

    expect(await statusOf(unsigned(front.url))).toBe(200)
    expect(await statusOf(unsigned(leak.url))).toBe(404)
  })
})

describe('attaching', () => {
  it('is for the uploader alone, and to one parent', async () => {
    const [owner, stranger] = [await server.person('owner'), await server.person('owner')]
    const { id } = await owner.upload()
    const attach = (person) =>
      attachPhotos(server.ctx, person.id, { type: 'ticket', id: crypto.randomUUID() }, [id])

    await expect(attach(stranger)).rejects.toMatchObject({ code: 'photo_gone' })
    await attach(owner)
    await expect(attach(owner)).rejects.toMatchObject({ code: 'photo_gone' })
  })

  it('saves a photo from the clean-up of uploads after 30 days', async () => {
    const owner = await server.person('owner')
    const [kept, dropped] = [await owner.upload(), await owner.upload()]
    await attachPhotos(server.ctx, owner.id, { type: 'ticket', id: crypto.randomUUID() }, [kept.id])

    server.clock.advance(31 * DAY)
    await server.runJobs()

    expect(await server.ctx.storage.get(fileKey(kept.id, 'full'))).toBeInstanceOf(Buffer)
    expect(await server.ctx.storage.get(fileKey(dropped.id, 'full'))).toBeNull()
  })
})

it('attaches photos without reading their uploader’s others', async () => {
  const [earlier, owner] = [await server.person('owner'), await server.person('owner')]
  const addPhotos = (uploader, parentType) =>
    server.ctx.db.execute(sql`
      insert into photos (id, uploader_id, parent_type, parent_id, width, height, created_at)
      select gen_random_uuid(), ${uploader.id}, ${parentType}, ${parentType && uploader.id}, 1, 1, now()
      from generate_series(1, 5000) returning id`)
  await addPhotos(earlier, 'property')
  // The statistics now say that this owner has no photos, and that hardly any are unattached.
  await server.ctx.db.execute(sql`analyze photos`)
  const ids = (await addPhotos(owner, null)).rows.slice(0, 5).map(({ id }) => id)

  const { result, rowsRead } = await countingRowsOf(server.ctx, 'photos', (tx) =>
    attachPhotos(tx, owner.id, { type: 'property', id: owner.id }, ids)
  )
  expect([result.map(({ id }) => id), rowsRead]).toEqual([ids, 5])
})
