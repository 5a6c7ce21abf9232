import { eq } from 'drizzle-orm'

import { formatRupees } from '@/contract/money'
import { isWithinLimit } from '@/contract/tickets/quote-rules'
import type { QuoteLimits } from '@/contract/tickets/quotes'

import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { quoteLimits } from '../../db/schema/quotes'
import type { TicketRow } from '../../db/schema/tickets'

export async function limitsOf(ctx: Context, ownerId: string): Promise<QuoteLimits> {
  const [limits] = await ctx.db.select().from(quoteLimits).where(eq(quoteLimits.ownerId, ownerId))
  return limits ?? { automaticLimit: null, managerLimit: null }
}

export async function saveLimits(
  tx: Context,
  ownerId: string,
  changes: Partial<QuoteLimits>
): Promise<QuoteLimits> {
  const set = { ownerId, ...changes }
  const upsert = tx.db
    .insert(quoteLimits)
    .values(set)
    .onConflictDoUpdate({ target: quoteLimits.ownerId, set })
  return onlyRow(await upsert.returning())
}

export async function eraseLimits(tx: Context, { id }: { id: string }): Promise<void> {
  await tx.db.delete(quoteLimits).where(eq(quoteLimits.ownerId, id))
}

/** Why this member of the ticket's team cannot answer its quote. Null when they can. */
export function whyNotAnswer(
  memberId: string,
  ticket: Pick<TicketRow, 'ownerId' | 'assigneeId'>,
  amount: number,
  { managerLimit }: QuoteLimits
): string | null {
  if (memberId === ticket.ownerId) return null
  if (memberId === ticket.assigneeId) return 'You cannot answer your own quote'
  if (isWithinLimit(amount, managerLimit)) return null
  return `Only the owner can answer a quote${managerLimit ? ` above ${formatRupees(managerLimit)}` : ''}`
}
