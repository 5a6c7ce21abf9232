import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'

import { packagePath } from '../paths'
import type { Database } from './database'
import { UNHURRIED } from './deadlines'
import { migrations } from './schema/system'

const FOLDER = packagePath('server/db/migrations')

interface Migration {
  name: string
  script: string
}

export async function readMigrations(): Promise<Migration[]> {
  const names = (await readdir(FOLDER)).sort()
  return Promise.all(
    names.map(async (name) => ({ name, script: await readFile(join(FOLDER, name), 'utf8') }))
  )
}

/** Applies all that are missing or none. Servers that start together take turns on the lock. */
export async function migrate(database: Database, only?: Migration[]): Promise<void> {
  const known = only ?? (await readMigrations())
  await database.transaction(async (db, runScript) => {
    await runScript(`
      select pg_advisory_xact_lock(hashtext('rental-platform migrations'));
      create table if not exists migrations (name text primary key)`)
    const applied = new Set((await db.select().from(migrations)).map(({ name }) => name))
    if ([...applied].some((name) => !known.some((each) => each.name === name))) {
      throw new Error('A later version of rental-platform has used it. Upgrade this one.')
    }
    for (const { name, script } of known.filter(({ name }) => !applied.has(name))) {
      await runScript(script)
      await db.insert(migrations).values({ name })
    }
  }, UNHURRIED)
}
