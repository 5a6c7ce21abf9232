import { readdirSync, readFileSync } from 'node:fs'
import { join, sep } from 'node:path'

import { getTableName, is } from 'drizzle-orm'
import { PgTable } from 'drizzle-orm/pg-core'
import { expect, it } from 'vitest'

const SERVER = join(__dirname, '..')

/** Each table's name in code, and in SQL. */
async function tables() {
  const folder = join(SERVER, 'db/schema')
  const modules = await Promise.all(readdirSync(folder).map((file) => import(join(folder, file))))
  return modules
    .flatMap(Object.entries)
    .filter(([, value]) => is(value, PgTable))
    .map(([name, table]) => [name, getTableName(table)])
}

const sources = readdirSync(SERVER, { recursive: true })
  .filter((path) => /(?<!\.test)\.ts$/.test(path) && !/^(demo|testing)\b/.test(path))
  .map((path) => {
    const [folder, domain] = path.split(sep)
    return {
      writer: folder === 'domains' ? domain : folder,
      text: readFileSync(join(SERVER, path), 'utf8')
    }
  })

function writersOf([name, sqlName]) {
  const write = new RegExp(
    `\\.(insert|update|delete)\\(${name}\\)|(insert into|update|delete from)\\s+(\\$\\{${name}\\}|${sqlName}\\s+(set|where|using|as|\\())`
  )
  return [...new Set(sources.filter(({ text }) => write.test(text)).map(({ writer }) => writer))]
}

it('lets one domain alone write each table', async () => {
  const writers = Object.fromEntries((await tables()).map((table) => [table[0], writersOf(table)]))
  expect(writers).toMatchObject({ users: ['people'], notifications: ['notifications'] })
  expect(Object.entries(writers).filter(([, domains]) => domains.length > 1)).toEqual([])
})
