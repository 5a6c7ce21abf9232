import { pgTable, text, uuid } from 'drizzle-orm/pg-core'

import type { LinkKind } from '@/contract/links'

import { instant } from './columns'

export const links = pgTable('links', {
  tokenHash: text().primaryKey(),
  kind: text().$type<LinkKind>().notNull(),
  /** The one record that it opens. */
  subjectId: uuid().notNull(),
  /** Tells apart a listing's links: the team's, the gate sign's, and each sharer's by their id. */
  madeFor: text(),
  /** The guest whom it acts as. */
  personId: uuid(),
  /** Once set, the link only reads, and it ends at this time. */
  readOnlyUntil: instant(),
  /** Gives the token again, but only together with the server's signing secret. */
  seed: text().notNull(),
  createdAt: instant().notNull()
})
