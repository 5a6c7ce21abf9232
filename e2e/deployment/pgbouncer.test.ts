import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { chmod, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { expect, it, onTestFinished } from 'vitest'

import { freePort } from '@/scripts/lib/ports.mjs'
import { unprivilegedUser } from '@/scripts/lib/postgres.mjs'
import { connectToPostgres } from '@/server/db/postgres'
import { createLog } from '@/server/log'

import { connectDirectly, databaseScene, many } from './database-scene'
import { scratchFolder } from './real-mode'

/** PgBouncer as the docs describe it: session mode, and no start-up parameter ignored. */
async function startPgBouncer(databaseUrl) {
  const { hostname, port, username } = new URL(databaseUrl)
  const [folder, listenPort] = [await scratchFolder(), await freePort()]
  await chmod(folder, 0o755)
  await writeFile(join(folder, 'users.txt'), `"${username}" "secret"\n`)
  const settings = [
    '[databases]',
    `* = host=${hostname} port=${port}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${listenPort}`,
    'unix_socket_dir =',
    'auth_type = scram-sha-256',
    'auth_file = users.txt',
    'pool_mode = session',
    'default_pool_size = 40'
  ]
  await writeFile(join(folder, 'pgbouncer.ini'), settings.join('\n'))

  const child = spawn('pgbouncer', ['pgbouncer.ini'], {
    ...unprivilegedUser(),
    cwd: folder,
    stdio: 'ignore',
    // Where Debian puts it.
    env: { PATH: `${process.env.PATH}:/usr/sbin` }
  })
  await once(child, 'spawn')
  onTestFinished(() => void child.kill('SIGKILL'))
  const changes = { host: `127.0.0.1:${listenPort}`, password: 'secret' }
  const url = Object.assign(new URL(databaseUrl), changes).href
  await expect.poll(() => connectDirectly(url).then(Boolean, () => false)).toBe(true)
  return { url }
}

it('migrates, serves, relays events and keeps its deadlines through PgBouncer', async () => {
  const scene = await databaseScene(startPgBouncer)
  const { server, start, owner, listing, path, edit, link } = scene
  const answers = await many(20, (number) => edit(`Edit ${number}`))
  expect(answers.map(({ status }) => status)).toEqual(Array(20).fill(200))
  const other = await start()
  await scene.expectChatToCross(server, other)
  expect(await scene.backOffice('verify', listing.id)).toContain('Verified')

  // The other server is given the connections on which this one had prepared its statements.
  await server.stop()
  await many(20, () => other.as(owner).patch(path, { title: 'Again' }))
  expect((await other.as(owner).get(path)).verified).toBe(true)

  const database = connectToPostgres(link.url, createLog('silent'))
  onTestFinished(database.close)
  const { rows } = await database.db.execute(
    `select current_setting('jit') as jit, current_setting('statement_timeout') as deadline`
  )
  expect(rows).toEqual([{ jit: 'off', deadline: '8s' }])
})
