import { MINUTE, SECOND } from '@/contract/time'

import type { Context } from '../context'
import { networkOf } from '../networks'
import { countUses, rateLimitError, type RateLimit } from '../rate-limits'

// Many phones share one address on a mobile network, and photos and map tiles count against it.
const PEOPLE_AT_AN_ADDRESS = 10

export interface RequestMeter {
  /** Each refuses with a 429 once the limit is spent. */
  countPerson(userId: string): void
  countAddress(address: string): void
  stop(): void
}

/**
 * Limits all requests, across servers. Counts reach the database once a second rather than with
 * each request, so a flood is stopped up to a second late and an ordinary request costs nothing.
 */
function meterFor(ctx: Context, name: string, max: number) {
  const limit: RateLimit = { name, max, window: MINUTE, message: 'Too many requests. Slow down.' }
  const blockedUntil = new Map<string, Date>()
  const uses = new Map<string, number>()

  async function flush(): Promise<void> {
    const batch = [...uses].map(([subject, count]) => ({ limit, subject, count }))
    uses.clear()
    const now = ctx.clock.now()
    for (const [subject, until] of blockedUntil) if (until <= now) blockedUntil.delete(subject)
    if (!batch.length) return
    for (const { subject, count, resetsAt } of await countUses(ctx, batch)) {
      if (count >= max) blockedUntil.set(subject, resetsAt)
    }
  }

  const noteFailure = (error: Error) => ctx.log.warn({ err: error }, 'Requests were not counted')
  return {
    timer: setInterval(() => flush().catch(noteFailure), SECOND),
    count(subject: string): void {
      const until = blockedUntil.get(subject)
      if (until && until > ctx.clock.now()) throw rateLimitError(ctx, limit, until)
      uses.set(subject, (uses.get(subject) ?? 0) + 1)
    }
  }
}

export function createRequestMeter(ctx: Context): RequestMeter {
  const max = ctx.config.requestsAMinute
  if (!max) return { countPerson() {}, countAddress() {}, stop() {} }
  const people = meterFor(ctx, 'requests', max)
  const addresses = meterFor(ctx, 'requests-from-address', max * PEOPLE_AT_AN_ADDRESS)
  return {
    countPerson: people.count,
    countAddress: (address) => addresses.count(networkOf(address)),
    stop: () => [people, addresses].forEach(({ timer }) => clearInterval(timer))
  }
}
