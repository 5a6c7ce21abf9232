import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { onTestFinished } from 'vitest'

import { spawnServer } from '@/scripts/lib/serve.mjs'
import { apiClient } from '@/server/testing/client'
import { createPostgresDatabase } from '@/server/testing/database'
import { startPostOffice } from '@/server/testing/post-office'
import { realEnvironment } from '@/server/testing/settings'

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'rental-deployment-'))
  onTestFinished(() => rm(folder, { recursive: true, force: true }))
  return folder
}

export async function emptyDatabase() {
  const { url, drop } = await createPostgresDatabase()
  onTestFinished(async () => void (await drop()))
  return url
}

/** All that real servers need, on this machine. `start` runs one more, as its own process. */
export async function realInstallation(settings = {}) {
  const { office, environment: post, close } = await startPostOffice()
  onTestFinished(close)
  const environment = {
    ...realEnvironment,
    ...post,
    DATABASE_URL: await emptyDatabase(),
    DATA_DIR: await scratchFolder(),
    RAZORPAY_API_URL: 'http://127.0.0.1:1',
    ...settings
  }

  async function start(changes = {}) {
    const server = await spawnServer(['--port', '0'], { ...environment, ...changes })
    onTestFinished(async () => void (await server.stop()))
    const as = ({ accessToken }) => apiClient(server.url, async () => accessToken)
    return { ...server, anonymous: apiClient(server.url), as }
  }

  /** Signs in with the code that was really sent, and gives the tokens and the user. */
  async function signUp(server, role, phone) {
    await server.anonymous.post('/auth/otp/request', { identifier: phone })
    const { code } = office.sent.findLast(({ to, code }) => to === phone && code)
    const account = await server.anonymous.post('/auth/otp/verify', { identifier: phone, code })
    await server.as(account).post('/me/onboarding', { role, name: 'Meera Pillai', phone })
    return account
  }

  return { environment, office, start, signUp }
}

export async function publishFlat(owner) {
  return owner.post('/properties', {
    title: 'Sunny 2 BHK',
    type: 'flat',
    description: 'A bright flat on a quiet street.',
    address: '12, 5th Cross',
    city: 'Bengaluru',
    postalCode: '560095',
    lat: 12.9352,
    lng: 77.6245,
    rentMonthly: 1_500_000,
    deposit: 3_000_000,
    amenities: [],
    bedrooms: 2,
    status: 'available',
    photos: [(await owner.upload()).url]
  })
}

/** Opens a photo's url on this server, whatever host the url names. */
export async function photoFrom(server, url) {
  const response = await fetch(url.replace(/^https?:\/\/[^/]+/, server.url))
  return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) }
}
