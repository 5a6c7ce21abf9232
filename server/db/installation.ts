import { randomBytes } from 'node:crypto'

import { onlyRow, type Db } from './database'
import { installation } from './schema/system'

/** Marks a new database as a demo or a real one, and refuses one that is marked the other way. */
export async function claimDatabase(
  db: Db,
  demo: boolean
): Promise<typeof installation.$inferSelect> {
  const demoSecret = demo ? randomBytes(32).toString('base64url') : null
  await db.insert(installation).values({ demo, demoSecret }).onConflictDoNothing()
  const marked = onlyRow(await db.select().from(installation))
  if (marked.demo !== demo) {
    throw new Error(
      marked.demo
        ? 'This database was made by a demo, where anyone can sign in. Use an empty one.'
        : 'This database holds real data, so a demo will not open it.'
    )
  }
  return marked
}
