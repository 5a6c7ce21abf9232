import { and, eq, sql } from 'drizzle-orm'
import { z } from 'zod'

import type { Page, PageQuery } from '@/contract/paging'
import type { StaffMember } from '@/contract/staff'
import type { TicketCategory } from '@/contract/ticket-categories'

import type { Context } from '../../context'
import { builtOnce } from '../../db/database'
import { cursorId, readCursor, toPage } from '../../db/paging'
import { users } from '../../db/schema/accounts'
import { notifications } from '../../db/schema/notifications'
import { assignmentRules, staffTrades } from '../../db/schema/staff'

const employer = sql.placeholder('ownerId')
const member = sql.placeholder('userId')
const category = sql.placeholder('category')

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

const memberForShare = builtOnce((db) =>
  db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(and(eq(users.id, member), eq(users.ownerId, employer)))
    .for('share')
    .prepare('hold_staff_member')
)

/**
 * This person if they work for the owner. They cannot be removed until the transaction ends, so
 * call it before locking a ticket.
 */
export const holdStaffMember = async (
  ctx: Context,
  ownerId: string,
  userId: string
): Promise<Assignee | undefined> => (await memberForShare(ctx.db).execute({ ownerId, userId }))[0]

const thisRule = and(eq(assignmentRules.ownerId, employer), eq(assignmentRules.category, category))

const ruleFor = builtOnce((db) =>
  db.select().from(assignmentRules).where(thisRule).prepare('assignment_rule')
)

/** Who the owner's rule gives a new ticket to, if anyone, held as by `holdStaffMember`. */
export async function automaticAssignee(
  ctx: Context,
  ownerId: string,
  category: TicketCategory
): Promise<Assignee | undefined> {
  const [rule] = await ruleFor(ctx.db).execute({ ownerId, category })
  return rule && holdStaffMember(ctx, ownerId, rule.assigneeId)
}

export const staffWrites = builtOnce((db) => ({
  saveTrades: db
    .insert(staffTrades)
    .values({ userId: member, trades: sql`${sql.placeholder('trades')}` })
    .onConflictDoUpdate({ target: staffTrades.userId, set: { trades: sql`excluded.trades` } })
    .prepare('save_trades'),
  saveRule: db
    .insert(assignmentRules)
    .values({ ownerId: employer, category, assigneeId: member })
    .onConflictDoUpdate({
      target: [assignmentRules.ownerId, assignmentRules.category],
      set: { assigneeId: sql`excluded.assignee_id` }
    })
    .prepare('save_assignment_rule'),
  clearRule: db.delete(assignmentRules).where(thisRule).prepare('clear_assignment_rule'),
  endEmployment: db
    .update(users)
    .set({ role: null, ownerId: null, manages: [] })
    .where(and(eq(users.id, member), eq(users.ownerId, employer)))
    .returning({ id: users.id })
    .prepare('end_employment'),
  // Their notifications quote tickets that are no longer theirs to read.
  forgetWork: db
    .with(
      db.$with('trades').as(db.delete(staffTrades).where(eq(staffTrades.userId, member))),
      db.$with('rules').as(db.delete(assignmentRules).where(eq(assignmentRules.assigneeId, member)))
    )
    .delete(notifications)
    .where(and(eq(notifications.userId, member), eq(notifications.category, 'tickets')))
    .prepare('forget_staff_work')
}))
