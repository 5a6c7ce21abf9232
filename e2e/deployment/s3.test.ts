import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { AwsClient } from 'aws4fetch'
import { expect, it, onTestFinished } from 'vitest'

import { freePort } from '@/scripts/lib/ports.mjs'

import { photoFrom, publishFlat, realInstallation, scratchFolder } from './real-mode'

const keys = { accessKeyId: 'rental', secretAccessKey: 'rental-secret' }
const s3 = new AwsClient({ ...keys, service: 's3', region: 'us-east-1', retries: 0 })

async function startSeaweedBucket() {
  const folder = await scratchFolder()
  const credentials = [{ accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey }]
  const identities = [{ name: 'rental', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }]
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }))
  const flags = { dir: folder, ip: '127.0.0.1', 's3.config': join(folder, 's3.json') }
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags[`${part}.port`] = await freePort()
    flags[`${part}.port.grpc`] = await freePort()
  }
  const weed = spawn(
    'weed',
    [
      ...['server', '-s3', '-s3.port.iceberg=0', '-master.telemetry=false'],
      ...['-master.volumeSizeLimitMB=16', '-master.electionTimeout=1s', '-volume.minFreeSpace=0'],
      ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)
    ],
    { stdio: 'ignore', cwd: folder }
  )
  await once(weed, 'spawn')
  onTestFinished(async () => void (weed.kill('SIGKILL') && (await once(weed, 'close'))))

  const url = `http://127.0.0.1:${flags['s3.port']}/photos`
  const create = async () => (await s3.fetch(url, { method: 'PUT' })).status
  await expect.poll(create, { timeout: 90_000, interval: 500 }).toBe(200)

  // Writes stall for some 15 seconds after a start, until the bucket has been given volumes.
  const master = `http://127.0.0.1:${flags['master.port']}`
  const grow = async () => (await fetch(`${master}/vol/grow?collection=photos&count=2`)).status
  await expect.poll(grow, { timeout: 90_000, interval: 500 }).toBe(200)
  return url
}

it('keeps photos in an S3 bucket that all servers share, and removes them from it', async () => {
  const url = await startSeaweedBucket()
  const { start, signUp } = await realInstallation({
    DATA_DIR: '',
    S3_URL: url,
    S3_ACCESS_KEY_ID: keys.accessKeyId,
    S3_SECRET_ACCESS_KEY: keys.secretAccessKey
  })
  const stored = async () => (await (await s3.fetch(url)).text()).match(/<Key>/g)?.length ?? 0
  await expect(start({ S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow('SignatureDoesNotMatch')

  const [first, second] = await Promise.all([start(), start()])
  const account = await signUp(first, 'owner', '+919160900001')
  const [photo] = (await publishFlat(first.as(account))).photos
  const { status, bytes } = await photoFrom(second, photo.url)
  expect([status, bytes.subarray(0, 2).toString('hex'), await stored()]).toEqual([200, 'ffd8', 2])

  await s3.fetch(`${url}/${photo.id}-thumb.jpg`, { method: 'DELETE' })
  expect((await photoFrom(second, photo.thumbUrl)).status).toBe(404)

  await second.as(account).delete('/me')
  await expect.poll(stored).toBe(0)
})
