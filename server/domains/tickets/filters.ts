import { and, eq, isNull, sql, type Placeholder, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import { NOBODY, type TicketQuery } from '@/contract/tickets/inputs'

import type { Actor } from '../../actor'
import type { Context } from '../../context'
import { onlyRow } from '../../db/database'
import { tickets, ticketSearchText } from '../../db/schema/tickets'
import { ONE_ROW, prepared, type Placeholders } from '../../db/tuned'

const MAX_SEARCH_WORDS = 8
/** A shorter number is likely a room, and 20 should not find 204. */
const MIN_PARTIAL_DIGITS = 4
/** The marks in "tap,sink" and "tap/sink", but not those in "2,400" and "A/C". */
const BETWEEN_WORDS = /(?<=[\p{L}\p{M}]{2})[,;/]/gu

/** Which part of `visibleTo` a list covers. Each has indexes of its own. */
export type Reach = 'reported' | 'assigned' | 'allProperties' | 'someProperties'

export function reachOf({ ownerId, manages }: Actor, mine = false): Reach {
  if (!ownerId) return 'reported'
  if (mine || !manages.length) return 'assigned'
  return manages === 'all' ? 'allProperties' : 'someProperties'
}

/** What a list's query is run with. */
export interface ListValues extends Pick<
  TicketQuery,
  'propertyId' | 'residentId' | 'room' | 'category' | 'assigneeId' | 'status'
> {
  readerId: string
  ownerId: string | null
  propertyIds: string[]
  now: Date
  words?: string[]
}
export type Given = Placeholders<ListValues>

export const readerValues = (ctx: Context, { id, ownerId, manages }: Actor): ListValues => ({
  readerId: id,
  ownerId,
  propertyIds: manages === 'all' ? [] : manages,
  now: ctx.clock.now()
})

/** The subquery hides the list's length, for which the statement would be planned afresh each time. */
export const managedIds = (given: Given): SQL => sql`(select ${given.propertyIds}::uuid[])::uuid[]`

export function within(reach: Reach, given: Given): SQL {
  const isOwners = eq(tickets.ownerId, given.ownerId)
  return {
    reported: eq(tickets.tenantId, given.readerId),
    assigned: sql`${tickets.assigneeId} = ${given.readerId} and ${isOwners}`,
    allProperties: isOwners,
    // `is true` keeps the planner off the owner's indexes, which hold their other properties too.
    someProperties: sql`${tickets.propertyId} = any(${managedIds(given)}) and (${isOwners}) is true`
  }[reach]
}

/** The contract's `isOverdue` in SQL, with a group counted once. */
export const overdueAt = (now: Date | Placeholder): SQL =>
  sql`${tickets.closedAt} is null and ${tickets.parentId} is null
    and ${tickets.dueAt} <= ${now instanceof Date ? now.toISOString() : now}`

/** A number of words, each of which must match, or one number of some kind. */
type Search = number | 'ticketNumber' | 'shortNumber' | 'longNumber'

/** The filters that a query uses, without their values. They alone decide its SQL. */
export interface Filters {
  propertyId?: boolean
  residentId?: boolean
  room?: boolean
  category?: boolean
  assignee?: 'someone' | 'nobody'
  search?: Search
  status?: boolean
  overdue?: boolean
}

export const countOf = (filters: Filters): number =>
  Object.values(filters).reduce<number>((sum, each) => sum + (Number(each) || Number(!!each)), 0)

/** The text may be anywhere on the ticket. Notes are not searched. */
function hasText(reached: SQL, isIn: (folded: SQL) => SQL): SQL {
  // Each property and tenant is looked up once, however many tickets they have.
  const isNamed = (column: PgColumn, table: SQL, name: SQL, among = reached): SQL =>
    sql`${column} in (select id from ${table} where ${isIn(sql`fold_for_search(${name})`)}
      and id = any(array(select distinct ${column} from tickets where ${among})))`
  return sql`(${isIn(ticketSearchText)}
    or ${isNamed(tickets.propertyId, sql`properties`, sql`title`)}
    or ${isNamed(tickets.tenantId, sql`users`, sql`name`)}
    or (${tickets.isLogged}
      and ${isNamed(tickets.bookingId, sql`residents`, sql`name`, sql`${reached} and ${tickets.isLogged}`)}))`
}

function searchCondition(reached: SQL, search: Search, { words }: Given): SQL | undefined {
  const word = (index: number): SQL => sql`(${words}::text[])[${sql.raw(String(index + 1))}]`
  const contains = (text: SQL, index = 0): SQL => sql`strpos(${text}, ${word(index)}) > 0`
  if (search === 'ticketNumber') return sql`${tickets.number} = ${word(0)}::integer`
  if (typeof search === 'number') {
    return and(
      ...Array.from({ length: search }, (_, index) =>
        hasText(reached, (text) => contains(text, index))
      )
    )
  }
  const whole = sql`'(^|[^0-9])' || ${word(0)} || '([^0-9]|$)'`
  const isIn = (text: SQL): SQL =>
    search === 'shortNumber'
      ? sql`(${contains(text)} and ${text} ~ (${whole}))`
      : // It may have been written in groups, as phone numbers are.
        contains(sql`replace(${text}, ' ', '')`)
  return sql`(${tickets.number}::text = ${word(0)} or ${hasText(reached, isIn)})`
}

const fold = prepared((db, { typed }: Placeholders<{ typed: string }>) =>
  db.select({ folded: sql<string>`fold_for_search(${typed})` }).from(ONE_ROW)
)

/** "#12" is a ticket's number, and "12" that or a number in its text. Otherwise each word must match. */
export async function readSearch(
  ctx: Context,
  typed: string
): Promise<{ search: Search; words: string[] }> {
  const folded = onlyRow(
    await fold(ctx, { typed: typed.replace(BETWEEN_WORDS, ' ') })
  ).folded.trim()
  const [, ticketNumber] = /^#\s*(\d{1,9})$/.exec(folded) ?? []
  if (ticketNumber) return { search: 'ticketNumber', words: [ticketNumber] }
  const words = folded.split(/\s+/).slice(0, MAX_SEARCH_WORDS)
  if (!/^\d+$/.test(folded)) return { search: words.length, words }
  return { search: folded.length < MIN_PARTIAL_DIGITS ? 'shortNumber' : 'longNumber', words }
}

/** The filters that the counts follow. */
export const countedFilters = (query: TicketQuery, search?: Search): Filters => ({
  propertyId: !!query.propertyId,
  residentId: !!query.residentId,
  room: !!query.room,
  category: !!query.category,
  assignee: query.assigneeId ? (query.assigneeId === NOBODY ? 'nobody' : 'someone') : undefined,
  search
})

/** What a chip picks out of those. */
export const chipFilters = ({ status, overdue }: TicketQuery): Filters => ({
  status: !!status && status !== 'open' && status !== 'closed',
  overdue: !!overdue
})

/** The team and staff see a group as its one ticket, except when they look for particular reports. */
export function matching(reach: Reach, filters: Filters, given: Given): SQL | undefined {
  const reached = within(reach, given)
  const findsReports = reach === 'reported' || filters.search || filters.residentId || filters.room
  const conditions = [
    reached,
    !findsReports && isNull(tickets.parentId),
    filters.propertyId && eq(tickets.propertyId, given.propertyId),
    filters.residentId && eq(tickets.bookingId, given.residentId),
    filters.room &&
      sql`${tickets.room} is not null and room_key(${tickets.room}) = room_key(${given.room})`,
    filters.category && eq(tickets.category, given.category),
    filters.assignee === 'someone' && eq(tickets.assigneeId, given.assigneeId),
    filters.assignee === 'nobody' && isNull(tickets.assigneeId),
    filters.search && searchCondition(reached, filters.search, given),
    filters.status && eq(tickets.status, given.status),
    filters.overdue && overdueAt(given.now)
  ]
  return and(...conditions.map((condition) => condition || undefined))
}
