import { and, eq, isNull, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import type { Role } from '@/contract/endpoint'
import { NOBODY, type TicketQuery } from '@/contract/tickets/inputs'

import type { Context } from '../../context'
import { builtForShape, builtOnce, onlyRow, type Db } from '../../db/database'
import { ONE_ROW } from '../../db/json'
import { tickets, ticketSearchText } from '../../db/schema/tickets'
import { visibility } from './access'

const MAX_SEARCH_WORDS = 8
/** A shorter number is likely a room, and 20 should not find 204. */
const MIN_PARTIAL_DIGITS = 4
/** The marks in "tap,sink" and "tap/sink", but not those in "2,400" and "A/C". */
const BETWEEN_WORDS = /(?<=[\p{L}\p{M}]{2})[,;/]/gu

const { placeholder: given } = sql

/** The filters that a query uses, by name, with their values. The names decide its SQL. */
export type Filters = Record<string, unknown>

export const isOverdue = sql`${tickets.closedAt} is null and ${tickets.parentId} is null
  and ${tickets.dueAt} <= ${given('now')}`

const conditions: Record<string, SQL> = {
  propertyId: eq(tickets.propertyId, given('propertyId')),
  category: eq(tickets.category, given('category')),
  assigneeId: eq(tickets.assigneeId, given('assigneeId')),
  unassigned: isNull(tickets.assigneeId),
  ticketNumber: eq(tickets.number, given('ticketNumber')),
  status: eq(tickets.status, given('status')),
  overdue: isOverdue
}

/** The text may be anywhere on the ticket. Notes are not searched. */
function hasText(role: Role, isIn: (folded: SQL) => SQL): SQL {
  // Each property and tenant is looked up once, however many tickets they have.
  const isNamed = (column: PgColumn, table: SQL, name: SQL): SQL =>
    sql`${column} in (select id from ${table} where ${isIn(sql`fold_for_search(${name})`)}
      and id = any(array(select distinct ${column} from tickets where ${visibility(role)})))`
  return sql`(${isIn(ticketSearchText)}
    or ${isNamed(tickets.propertyId, sql`properties`, sql`title`)}
    or ${isNamed(tickets.tenantId, sql`users`, sql`name`)})`
}

function searchCondition(role: Role, name: string): SQL {
  const typed = sql`${given(name)}::text`
  const contains = (text: SQL): SQL => sql`strpos(${text}, ${typed}) > 0`
  const isNumbered = sql`${tickets.number}::text = ${typed}`
  if (name === 'shortNumber') {
    const whole = sql`'(^|[^0-9])' || ${typed} || '([^0-9]|$)'`
    return sql`(${isNumbered} or ${hasText(role, (text) => sql`(${contains(text)} and ${text} ~ (${whole}))`)})`
  }
  if (name === 'longNumber') {
    // It may have been written in groups, as phone numbers are.
    return sql`(${isNumbered} or ${hasText(role, (text) => contains(sql`replace(${text}, ' ', '')`))})`
  }
  return hasText(role, contains)
}

const folding = builtOnce((db) =>
  db
    .select({ folded: sql<string>`fold_for_search(${given('typed')})` })
    .from(ONE_ROW)
    .prepare('fold_for_search')
)

/** "#12" is a ticket's number, and "12" that or a number in its text. Otherwise each word must match. */
async function searchFor(ctx: Context, typed: string): Promise<Filters> {
  const spaced = { typed: typed.replace(BETWEEN_WORDS, ' ') }
  const folded = onlyRow(await folding(ctx.db).execute(spaced)).folded.trim()
  const [, ticketNumber] = /^#\s*(\d{1,9})$/.exec(folded) ?? []
  if (ticketNumber) return { ticketNumber }
  if (/^\d+$/.test(folded)) {
    return { [folded.length < MIN_PARTIAL_DIGITS ? 'shortNumber' : 'longNumber']: folded }
  }
  const words = folded.split(/\s+/).slice(0, MAX_SEARCH_WORDS)
  return Object.fromEntries(words.map((word, index) => [`word${index}`, word]))
}

/** What the counts cover. */
export const scopeOf = async (
  ctx: Context,
  { propertyId, category, assigneeId, q }: TicketQuery
): Promise<Filters> => ({
  ...(propertyId && { propertyId }),
  ...(category && { category }),
  ...(assigneeId && (assigneeId === NOBODY ? { unassigned: true } : { assigneeId })),
  ...(q && (await searchFor(ctx, q)))
})

/** What a chip picks out of the scope. */
export const choiceOf = ({ status, overdue }: TicketQuery): Filters => ({
  ...(status && status !== 'open' && status !== 'closed' && { status }),
  ...(overdue && { overdue })
})

/** The owner and staff see a group as its one ticket, but a search also finds the reports in it. */
export function matching(role: Role, filters: Filters): SQL | undefined {
  const isSearch = ['ticketNumber', 'shortNumber', 'longNumber', 'word0'].some(
    (name) => name in filters
  )
  return and(
    visibility(role),
    role === 'tenant' || isSearch ? undefined : isNull(tickets.parentId),
    ...Object.keys(filters).map((name) => conditions[name] ?? searchCondition(role, name))
  )
}

/** Every connection keeps its named plans for good, so only the simple shapes get one. */
export function builtForFilters<Query>(
  db: Db,
  [kind, role, filters]: [string, Role, Filters],
  build: () => { prepare(name: string): Query & object }
): Query {
  const names = Object.keys(filters)
  return builtForShape(db, `ticket ${kind} ${role} ${names}`, (name) =>
    build().prepare(names.length <= 2 ? name : '')
  )
}
