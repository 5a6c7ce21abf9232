import { eq } from 'drizzle-orm'

import { dayOf } from '@/contract/time'
import { plansInput, type Plans } from '@/contract/visits'

import type { Context } from '../../context'
import { tenantPlans } from '../../db/schema/visit-plans'
import { invalid } from '../../errors'

const hasPassed = (ctx: Context, day?: string): boolean => !!day && day < dayOf(ctx.clock.now())

export function requireAhead(ctx: Context, plans: Plans | null | undefined): void {
  if (hasPassed(ctx, plans?.moveIn)) throw invalid('plans', 'That move-in date has passed')
}

/** Null forgets them. The caller holds the tenant's lock. */
export async function rememberPlans(
  tx: Context,
  tenantId: string,
  plans: Plans | null
): Promise<void> {
  if (!plans)
    return void (await tx.db.delete(tenantPlans).where(eq(tenantPlans.tenantId, tenantId)))
  requireAhead(tx, plans)
  await tx.db
    .insert(tenantPlans)
    .values({ tenantId, plans })
    .onConflictDoUpdate({ target: tenantPlans.tenantId, set: { plans } })
}

export async function readPlans(ctx: Context, tenantId: string): Promise<Plans | null> {
  const [row] = await ctx.db.select().from(tenantPlans).where(eq(tenantPlans.tenantId, tenantId))
  if (!row) return null
  const { moveIn, ...rest } = row.plans
  return hasPassed(ctx, moveIn) ? (plansInput.parse(rest) ?? null) : row.plans
}
