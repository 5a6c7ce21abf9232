import { pgTable, text, uuid } from 'drizzle-orm/pg-core'

import { visitSources } from '@/contract/visits'

/** A request with no row here was made in the app. */
export const visitSourceRows = pgTable('visit_sources', {
  requestId: uuid().primaryKey(),
  source: text({ enum: visitSources }).notNull()
})
