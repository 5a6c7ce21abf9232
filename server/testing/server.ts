import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { MINUTE } from '@/contract/time'

import { users } from '../db/schema/accounts'
import { demoParts } from '../demo/parts'
import { seedDemo } from '../demo/seed'
import { openSession } from '../domains/auth/sessions'
import { folderStorage } from '../gateways/storage'
import { createLog } from '../log'
import { startServer } from '../start'
import { apiClient } from './client'
import { movableClock } from './clock'
import { cloneDatabase } from './database'

const NAMES = { tenant: 'Asha Tenant', owner: 'Omkar Owner', staff: 'Sunil Staff' }

/**
 * A demo-mode server on its own database, unless given one. `now` stops its clock there, `seeded` adds the demo data,
 * and `change` receives the parts and returns those to replace. Jobs run only in `runJobs`.
 */
export async function startTestServer({ now, seeded = false, database, change = () => ({}) } = {}) {
  const clock = movableClock(now)
  const folder = await mkdtemp(join(tmpdir(), 'rental-test-'))
  const parts = {
    ...(await demoParts(database ?? (await cloneDatabase()), { HOST: '127.0.0.1', PORT: 0 })),
    clock,
    log: createLog('error'),
    storage: folderStorage(folder),
    beforeListening: seeded ? seedDemo : undefined
  }
  const { url, ctx, jobs, close } = await startServer({ ...parts, ...change(parts) })
  let phones = 0

  /** A client for this user, who stays signed in however far the clock is moved. */
  function as(user) {
    let session
    let openedAt = -Infinity
    async function accessToken() {
      if (Math.abs(clock.now().getTime() - openedAt) > 10 * MINUTE) {
        openedAt = clock.now().getTime()
        session = openSession(ctx, user.id)
      }
      return (await session).accessToken
    }
    return { ...user, ...apiClient(url, accessToken) }
  }

  /** A client that holds only this link. It opens it once, so after 15 minutes ask for another. */
  async function byLink(linkUrl) {
    const token = new URL(linkUrl).searchParams.get('t')
    const opened = await apiClient(url).post('/links/open', { token })
    return { ...opened.user, ...apiClient(url, async () => opened.accessToken), opened }
  }

  const newPhone = () => `+9198${String(++phones).padStart(8, '0')}`

  /** A new signed-in user. Staff need `{ ownerId }`; a null role has not finished onboarding. */
  async function person(role, fields = {}) {
    const values = { role, name: NAMES[role], phone: newPhone(), createdAt: clock.now(), ...fields }
    const [user] = await ctx.db.insert(users).values(values).returning()
    return as(user)
  }

  return {
    url,
    ctx,
    clock,
    jobs,
    runJobs: jobs.runDue,
    anonymous: apiClient(url),
    as,
    byLink,
    person,
    newPhone,
    close: () => close().then(() => rm(folder, { recursive: true }))
  }
}
