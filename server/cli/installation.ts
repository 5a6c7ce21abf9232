import { join, resolve } from 'node:path'

import type { Logger } from 'pino'

import type { Database, Db } from '../db/database'
import { UNHURRIED } from '../db/deadlines'
import { lockFolder } from '../db/folder-lock'
import { claimDatabase } from '../db/installation'
import { migrate } from '../db/migrate'
import { connectToPostgres } from '../db/postgres'
import { createLog } from '../log'
import { databaseSettings, demoSettings, readSettings, type Environment } from '../settings'

export interface Flags {
  demo?: boolean
  port?: string
  host?: string
  dataDir?: string
}

/** A flag wins over its setting. A demo listens and stores only where its flags say. */
export function environmentWith({ demo, port, host, dataDir }: Flags): Environment {
  const { PORT, HOST, DATA_DIR } = demo ? ({} as Environment) : process.env
  return { ...process.env, PORT: port ?? PORT, HOST: host ?? HOST, DATA_DIR: dataDir ?? DATA_DIR }
}

async function connect(flags: Flags, log: Logger): Promise<Database> {
  if (!flags.demo) {
    const { DATABASE_URL, DATABASE_POOL_SIZE } = readSettings(databaseSettings, process.env)
    return connectToPostgres(DATABASE_URL, log, DATABASE_POOL_SIZE)
  }
  const { DEMO_DATABASE_URL, DATA_DIR } = readSettings(demoSettings, environmentWith(flags))
  if (DEMO_DATABASE_URL) return connectToPostgres(DEMO_DATABASE_URL, log)

  const unlock = await lockFolder(resolve(DATA_DIR))
  const { openEmbedded } = await import('../db/embedded')
  const database = await openEmbedded({ dataDir: join(resolve(DATA_DIR), 'database') })
  return { ...database, close: () => database.close().then(unlock) }
}

/** Opens the demo's database or the real one, migrated. One marked the other way is refused. */
export async function openDatabase(flags: Flags, log: Logger): Promise<Database> {
  const database = await connect(flags, log)
  try {
    await migrate(database)
    await database.transaction((db) => claimDatabase(db, Boolean(flags.demo)), UNHURRIED)
    return database
  } catch (error) {
    await database.close()
    const { message, code } = error as NodeJS.ErrnoException
    throw new Error(`The database cannot be opened: ${message || code}`)
  }
}

/** Runs a back-office command in one transaction. It takes `--demo` and `--data-dir` as `serve` does. */
export async function withDatabase<Result>(
  flags: Flags,
  work: (db: Db) => Promise<Result>
): Promise<Result> {
  const database = await openDatabase(flags, createLog('error'))
  return database.transaction(work, UNHURRIED).finally(database.close)
}
