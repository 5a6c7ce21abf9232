import { sql } from 'drizzle-orm'

import { getHealth, getOutcome, getReadiness } from '@/contract/system'

import { ApiError } from '../../errors'
import { dropOldIdempotencyKeys, outcomeOf } from '../../http/idempotency'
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
    }),
    route(getOutcome, (ctx, { user, query }) => outcomeOf(ctx, { userId: user.id, ...query }))
  ],
  jobs: [dropOldIdempotencyKeys, dropLapsedRateLimits]
}
