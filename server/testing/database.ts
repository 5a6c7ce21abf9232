import { createHash, randomUUID } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'

import pg from 'pg'

import { openEmbedded } from '../db/embedded'
import { migrate, readMigrations } from '../db/migrate'
import { connectToPostgres } from '../db/postgres'
import { createLog } from '../log'
import { packagePath } from '../paths'

const adminUrl = process.env.TEST_DATABASE_URL

/** Races prove nothing on the embedded database, which has one connection. */
export const onPostgres = Boolean(adminUrl)

const log = createLog('silent')
const urlOf = (name) => new URL(`/${name}`, adminUrl).href
const dumpOf = (name) => packagePath(`.cache/${name}.tar`)
const uniqueName = () => `test_${randomUUID().replaceAll('-', '')}`

async function asAdmin(statement) {
  const client = new pg.Client(adminUrl)
  await client.connect()
  return client.query(statement).finally(() => client.end())
}

async function templateName() {
  const hash = createHash('sha1').update(JSON.stringify(await readMigrations()))
  return `template_${hash.digest('hex').slice(0, 12)}`
}

/** A new PostgreSQL database, empty unless a template is named. */
export async function createPostgresDatabase(template = 'template0') {
  const name = uniqueName()
  await asAdmin(`create database ${name} template ${template}`)
  return { name, url: urlOf(name), drop: () => asAdmin(`drop database ${name} with (force)`) }
}

/** Migrates once; every test then starts from a copy. */
export async function prepareTemplate() {
  const name = await templateName()
  if (onPostgres) {
    if ((await asAdmin(`select from pg_database where datname = '${name}'`)).rowCount) return
    const draft = await createPostgresDatabase()
    const database = connectToPostgres(draft.url, log)
    await migrate(database).finally(database.close)
    // Another run may have finished the same template first.
    await asAdmin(`alter database ${draft.name} rename to ${name}`).catch(draft.drop)
  } else if (!existsSync(dumpOf(name))) {
    const database = await openEmbedded({})
    await migrate(database)
    const dump = await database.client.dumpDataDir('none')
    await database.close()
    mkdirSync(packagePath('.cache'), { recursive: true })
    writeFileSync(dumpOf(name), Buffer.from(await dump.arrayBuffer()))
  }
}

async function openOnPostgres(template) {
  const { url, drop } = await createPostgresDatabase(template)
  const database = connectToPostgres(url, log)
  return { ...database, url, close: () => database.close().then(drop) }
}

export async function cloneDatabase() {
  const template = await templateName()
  if (onPostgres) return openOnPostgres(template)
  return openEmbedded({ loadDataDir: new Blob([readFileSync(dumpOf(template))]) })
}

/** An empty database as the version before this migration made it. */
export async function databaseBefore(migration) {
  const database = await (onPostgres ? openOnPostgres() : openEmbedded({}))
  await migrate(
    database,
    (await readMigrations()).filter(({ name }) => name < migration)
  )
  return database
}
