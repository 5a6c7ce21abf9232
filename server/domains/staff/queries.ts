import { and, eq, sql } from 'drizzle-orm'
import { z } from 'zod'

import type { Page, PageQuery } from '@/contract/paging'
import type { StaffMember } from '@/contract/staff'
import type { TicketCategory } from '@/contract/ticket-categories'

import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { cursorId, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { assignmentRules, staffTrades } from '../../db/schema/staff'

const employer = sql.placeholder('ownerId')

const team = builtOnce((db) =>
  db
    .select({
      id: users.id,
      name: users.name,
      phone: users.phone,
      trades: sql<TicketCategory[]>`coalesce(${staffTrades.trades}, '{}')`,
      automaticFor: sql<TicketCategory[]>`array(
        select ${assignmentRules.category} from ${assignmentRules}
        where ${assignmentRules.assigneeId} = ${users.id} order by 1)`
    })
    .from(users)
    .leftJoin(staffTrades, eq(staffTrades.userId, users.id))
    .where(eq(users.ownerId, employer))
    .orderBy(users.name, users.id)
    .prepare('staff_of_owner')
)

/** The owner's whole team by name. `MAX_STAFF` keeps it small. */
export const staffOf = (ctx: Context, ownerId: string): Promise<StaffMember[]> =>
  team(ctx.db).execute({ ownerId })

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

export interface Assignee {
  id: string
  name: string
}

/**
 * This person if they work for the owner. They cannot be removed until the transaction ends, so
 * call it before locking a ticket.
 */
export async function holdStaffMember(
  ctx: Context,
  ownerId: string,
  userId: string
): Promise<Assignee | undefined> {
  const [member] = await ctx.db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(and(eq(users.id, userId), eq(users.ownerId, ownerId)))
    .for('share')
  return member
}

/** Who the owner's rule gives a new ticket to, if anyone, held as by `holdStaffMember`. */
export async function automaticAssignee(
  ctx: Context,
  ownerId: string,
  category: TicketCategory
): Promise<Assignee | undefined> {
  const [rule] = await ctx.db
    .select({ assigneeId: assignmentRules.assigneeId })
    .from(assignmentRules)
    .where(and(eq(assignmentRules.ownerId, ownerId), eq(assignmentRules.category, category)))
  return rule && holdStaffMember(ctx, ownerId, rule.assigneeId)
}
