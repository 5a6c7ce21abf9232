import { getHealth } from '@/contract/system'

import { dropOldIdempotencyKeys } from '../../http/idempotency'
import { route, type Domain } from '../../http/route'
import { dropLapsedRateLimits } from '../../rate-limits'

export const system: Domain = {
  routes: [route(getHealth, (ctx) => ({ status: 'ok' as const, demo: ctx.config.demo }))],
  jobs: [dropOldIdempotencyKeys, dropLapsedRateLimits]
}
