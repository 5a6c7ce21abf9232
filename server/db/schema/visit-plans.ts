import { jsonb, pgTable, uuid } from 'drizzle-orm/pg-core'

import type { Plans } from '@/contract/visits'

/** What a tenant last said of themselves, to fill in their next request. */
export const tenantPlans = pgTable('tenant_plans', {
  tenantId: uuid().primaryKey(),
  plans: jsonb().$type<Plans>().notNull()
})
