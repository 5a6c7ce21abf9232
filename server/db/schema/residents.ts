import { pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { instant } from './columns'

/** What the team typed for someone whom they entered. The id is their booking's. */
export const residents = pgTable('residents', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  /** Null once erased. */
  phone: text(),
  /** Before any correction, so that the sheet with the mistake adds no one twice. */
  firstPhone: text(),
  /** When the number's holder said that they do not live there. */
  declinedAt: instant()
})
