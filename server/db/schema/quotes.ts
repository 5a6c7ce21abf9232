import { pgTable, uuid } from 'drizzle-orm/pg-core'

import { paise } from './columns'

export const quoteLimits = pgTable('quote_limits', {
  ownerId: uuid().primaryKey(),
  automaticLimit: paise(),
  managerLimit: paise()
})
