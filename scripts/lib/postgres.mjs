import { execFileSync } from 'node:child_process'
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { freePort } from './ports.mjs'

const DEBIAN_FOLDER = '/usr/lib/postgresql'

/**
 * The path of a PostgreSQL program: in POSTGRES_BIN, in Debian's folder, or on the PATH.
 * @param {string} name
 */
export function postgresProgram(name) {
  const newest = existsSync(DEBIAN_FOLDER) && Math.max(...readdirSync(DEBIAN_FOLDER).map(Number))
  return join(process.env.POSTGRES_BIN ?? (newest ? `${DEBIAN_FOLDER}/${newest}/bin` : ''), name)
}

/** PostgreSQL and PgBouncer refuse to run as root. */
export function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']))
  return { uid: idOf('-u'), gid: idOf('-g') }
}

/**
 * Starts a throwaway PostgreSQL on loopback.
 * @param {Record<string, string | number>} settings
 */
export async function startPostgres(settings = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'rental-postgres-'))
  const user = unprivilegedUser()
  if (user) chownSync(folder, user.uid, user.gid)
  const data = join(folder, 'data')
  const call = (name, ...args) =>
    void execFileSync(postgresProgram(name), ['-D', data, ...args], { ...user, cwd: folder })

  const port = await freePort()
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 200,
    ...settings
  }).map(([name, value]) => `-c ${name}=${value}`)
  const control = (...args) => call('pg_ctl', '-w', '-l', join(folder, 'log'), ...args)

  call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync')
  control('-o', options.join(' '), 'start')
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Stops without a checkpoint, as a crash would, and starts again. */
    crashAndRestart: () => control('-m', 'immediate', 'restart'),
    stop() {
      control('-m', 'immediate', 'stop')
      rmSync(folder, { recursive: true })
    }
  }
}
