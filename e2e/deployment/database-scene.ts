import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'

import pg from 'pg'
import { expect, onTestFinished } from 'vitest'

import { root } from '@/scripts/lib/run.mjs'
import { say } from '@/server/testing/chat'

import { emptyDatabase, publishFlat, realInstallation } from './real-mode'

export const many = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)))

/** A connection of the test's own. The function runs a script and gives its rows. */
export async function connectDirectly(url) {
  const client = new pg.Client(url).on('error', () => {})
  await client.connect()
  onTestFinished(() => client.end())
  return async (script) => (await client.query(script)).rows
}

/** A real server, an owner with a flat, and a tenant. `between` starts what stands before the database. */
export async function databaseScene(between = async (url) => ({ url })) {
  const directUrl = await emptyDatabase()
  const link = await between(directUrl)
  const { start, signUp } = await realInstallation({ DATABASE_URL: link.url })
  const server = await start()
  const owner = await signUp(server, 'owner', '+919160900001')
  const tenant = await signUp(server, 'tenant', '+919160900002')
  const listing = await publishFlat(server.as(owner))
  const path = `/properties/${listing.id}`

  /** Passes once a message sent on one server reaches a socket on the other. */
  async function expectChatToCross(from, to) {
    const { id } = await from.as(tenant).post('/conversations', { propertyId: listing.id })
    async function crosses() {
      const [sender, hearer] = [await from.as(tenant).connect(), await to.as(owner).connect()]
      await say(sender.timeout(5000), id, 'Is it free?')
      const heard = () => hearer.heard('message:new')
      await expect.poll(heard, { timeout: 2000 }).toHaveLength(1)
      return true
    }
    await expect.poll(() => crosses().catch(() => false)).toBe(true)
  }

  const backOffice = async (...words) => {
    const options = { env: { DATABASE_URL: link.url } }
    const command = [join(root, 'dist/cli.cjs'), ...words]
    return (await promisify(execFile)(process.execPath, command, options)).stdout.trim()
  }

  return {
    ...{ directUrl, link, start, server, owner, tenant, listing, path },
    ...{ expectChatToCross, backOffice, sql: await connectDirectly(directUrl) },
    edit: (title) => server.as(owner).try.patch(path, { title })
  }
}

export function expectUnavailable({ status, headers, body }, code = 'unavailable') {
  expect([status, headers.get('retry-after'), body.error?.code]).toEqual([503, '2', code])
}
