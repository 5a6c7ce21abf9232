import { spawnSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { eq, is, sql } from 'drizzle-orm'
import { toSnakeCase } from 'drizzle-orm/casing'
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core'
import { expect, it, onTestFinished } from 'vitest'

import { inTransaction } from '../context'
import { useServer } from '../testing/use-server'
import { brokenConstraint } from './database'
import { lockFolder } from './folder-lock'
import { claimDatabase } from './installation'
import { migrate } from './migrate'
import { sessions, users } from './schema/accounts'

const server = useServer()

it('has every column that the Drizzle schema declares, with its type and nullability', async () => {
  const { rows } = await server.ctx.db.execute(sql`
    select attrelid::regclass || '.' || attname || ' ' || format_type(atttypid, atttypmod)
      || case when attnotnull then ' not null' else '' end as column
    from pg_attribute join pg_class on pg_class.oid = attrelid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and attnum > 0`)
  const files = await readdir(join(__dirname, 'schema'))
  const modules = await Promise.all(files.map((file) => import(join(__dirname, 'schema', file))))
  const declared = modules
    .flatMap(Object.values)
    .filter((each) => is(each, PgTable))
    .map(getTableConfig)
    .flatMap(({ name, columns }) =>
      columns.map((column) => {
        const columnName = column.keyAsName ? toSnakeCase(column.name) : column.name
        const type = column.getSQLType().replace('timestamp (', 'timestamp(')
        return `${name}.${columnName} ${type}${column.notNull ? ' not null' : ''}`
      })
    )

  const actual = rows.map(({ column }) => column)
  expect(declared.length).toBeGreaterThan(100)
  expect(declared.filter((column) => !actual.includes(column))).toEqual([])
})

it('undoes a transaction, with the true reason, when one of its statements fails', async () => {
  const tenant = await server.person('tenant')
  const failure = await inTransaction(server.ctx, async (tx) => {
    await tx.db.update(users).set({ name: 'Renamed' }).where(eq(users.id, tenant.id))
    await tx.db.insert(sessions).values({ userId: randomUUID(), rotatedAt: tx.clock.now() })
  }).catch((error) => error)
  expect(brokenConstraint(failure)).toBe('sessions_user_id_fkey')
  expect((await tenant.get('/me')).name).toBe(tenant.name)
})

it('keeps a demo’s database from a real server', async () => {
  await expect(claimDatabase(server.ctx.db, false)).rejects.toThrow('made by a demo')
})

it('refuses a database that a later version has migrated', async () => {
  await migrate(server.ctx.database)
  await server.ctx.db.execute(sql`insert into migrations values ('9999_later.sql')`)
  await expect(migrate(server.ctx.database)).rejects.toThrow('later version')
})

it('locks a data folder against a live process, but not a dead one', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'rental-lock-'))
  onTestFinished(() => rm(folder, { recursive: true }))

  await writeFile(join(folder, 'server.pid'), String(process.ppid))
  await expect(lockFolder(folder)).rejects.toThrow(`in use by process ${process.ppid}`)

  await writeFile(join(folder, 'server.pid'), String(spawnSync(process.execPath, ['-v']).pid))
  const unlock = await lockFolder(folder)
  await unlock()
  expect(await readdir(folder)).toEqual([])
})
