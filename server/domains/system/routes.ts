import { sql } from 'drizzle-orm'

import { getHealth, getReadiness } from '@/contract/system'

import { ApiError } from '../../errors'
import { dropOldIdempotencyKeys } from '../../http/idempotency'
import { route, type Domain } from '../../http/route'
import { dropLapsedRateLimits } from '../../rate-limits'

export const system: Domain = {
  routes: [
    route(getHealth, (ctx) => ({ status: 'ok' as const, demo: ctx.config.demo })),
    route(getReadiness, async (ctx) => {
      await ctx.db.execute(sql`select`).catch(() => {
        throw new ApiError(503, 'not_ready', 'The database cannot be reached')
      })
      return { status: 'ready' as const }
    })
  ],
  jobs: [dropOldIdempotencyKeys, dropLapsedRateLimits]
}
