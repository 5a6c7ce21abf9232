import { and, eq, sql } from 'drizzle-orm'
import { z } from 'zod'

import type { Page, PageQuery } from '@/contract/paging'
import type { StaffMember } from '@/contract/staff'
import type { TicketCategory } from '@/contract/ticket-categories'

import type { Context } from '../../context'
import { cursorId, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { assignmentRules, staffTrades } from '../../db/schema/staff'

/** The owner's whole staff by name, without tradespeople. `MAX_STAFF` keeps it small. */
export const staffOf = (ctx: Context, ownerId: string): Promise<StaffMember[]> =>
  ctx.db
    .select({
      id: users.id,
      name: users.name,
      phone: users.phone,
      manages: users.manages,
      trades: sql<TicketCategory[]>`coalesce(${staffTrades.trades}, '{}')`,
      automaticFor: sql<TicketCategory[]>`array(
        select ${assignmentRules.category} from ${assignmentRules}
        where ${assignmentRules.assigneeId} = ${users.id} order by 1)`
    })
    .from(users)
    .leftJoin(staffTrades, eq(staffTrades.userId, users.id))
    .where(and(eq(users.ownerId, ownerId), eq(users.isGuest, false)))
    .orderBy(users.name, users.id)

export async function pageOfStaff(
  ctx: Context,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<StaffMember>> {
  const lastSeen = readCursor(z.tuple([cursorId]), cursor)?.[0]
  const members = await staffOf(ctx, ownerId)
  const start = members.findIndex(({ id }) => id === lastSeen) + 1
  return toPage(members.slice(start), limit, ({ id }) => [id])
}

export type Assignee = Pick<StaffMember, 'id' | 'name' | 'manages'> & { isGuest: boolean }

/**
 * This person if they are the owner's staff or tradesperson. Until the transaction ends they cannot be removed and
 * their rights cannot change, so call it before locking a ticket.
 */
export async function holdStaffMember(
  ctx: Context,
  ownerId: string,
  userId: string
): Promise<Assignee | undefined> {
  const [member] = await ctx.db
    .select({ id: users.id, name: users.name, manages: users.manages, isGuest: users.isGuest })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.ownerId, ownerId)))
    .for('share')
  return member
}

const ruleFor = (ownerId: string, category: TicketCategory) =>
  and(eq(assignmentRules.ownerId, ownerId), eq(assignmentRules.category, category))

/** Who the owner's rule gives a new ticket to, if anyone, held as by `holdStaffMember`. */
export async function automaticAssignee(
  ctx: Context,
  ownerId: string,
  category: TicketCategory
): Promise<Assignee | undefined> {
  const [rule] = await ctx.db.select().from(assignmentRules).where(ruleFor(ownerId, category))
  return rule && holdStaffMember(ctx, ownerId, rule.assigneeId)
}

export async function saveRule(
  tx: Context,
  ownerId: string,
  category: TicketCategory,
  assigneeId: string | null
): Promise<void> {
  if (!assigneeId) {
    await tx.db.delete(assignmentRules).where(ruleFor(ownerId, category))
    return
  }
  await tx.db
    .insert(assignmentRules)
    .values({ ownerId, category, assigneeId })
    .onConflictDoUpdate({
      target: [assignmentRules.ownerId, assignmentRules.category],
      set: { assigneeId }
    })
}

export async function saveTrades(
  tx: Context,
  userId: string,
  trades: TicketCategory[]
): Promise<void> {
  await tx.db
    .insert(staffTrades)
    .values({ userId, trades })
    .onConflictDoUpdate({ target: staffTrades.userId, set: { trades } })
}

export async function dropTradesAndRules(tx: Context, userId: string): Promise<void> {
  await tx.db.delete(staffTrades).where(eq(staffTrades.userId, userId))
  await tx.db.delete(assignmentRules).where(eq(assignmentRules.assigneeId, userId))
}
