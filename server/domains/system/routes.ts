import { setTimeout as pause } from 'node:timers/promises'

import { sql } from 'drizzle-orm'

import { getHealth, getOutcome, getReadiness } from '@/contract/system'

import type { Context } from '../../context'
import { deadlines } from '../../db/deadlines'
import { ApiError } from '../../errors'
import { assertLinkWrote } from '../../http/guard'
import { dropOldIdempotencyKeys, outcomeOf } from '../../http/idempotency'
import { route, type Domain } from '../../http/route'
import { dropLapsedRateLimits } from '../../rate-limits'

const databaseAnswers = ({ db }: Context): Promise<boolean> =>
  Promise.race([
    db.execute(sql`select`).then(
      () => true,
      () => false
    ),
    pause(deadlines.readiness, false, { ref: false })
  ])

export const system: Domain = {
  routes: [
    route(getHealth, (ctx) => ({ status: 'ok' as const, demo: ctx.config.demo })),
    route(getReadiness, async (ctx) => {
      if (await databaseAnswers(ctx)) return { status: 'ready' as const }
      throw new ApiError(503, 'not_ready', 'The database cannot be reached', {
        retryAfterSeconds: 2
      })
    }),
    route(getOutcome, (ctx, { actor, query }) => {
      assertLinkWrote(actor, query.path)
      return outcomeOf(ctx, { actor, ...query })
    })
  ],
  jobs: [dropOldIdempotencyKeys, dropLapsedRateLimits]
}
