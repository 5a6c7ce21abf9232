import { and, eq, isNull, sql, type Placeholder, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import type { Role } from '@/contract/endpoint'
import { NOBODY, type TicketQuery } from '@/contract/tickets/inputs'

import { builtForShape, type Db } from '../../db/database'
import { tickets } from '../../db/schema/tickets'
import { visibility } from './access'

const MAX_SEARCH_WORDS = 8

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
  digits: sql`(${tickets.number} = ${given('digits')}::int
    or ${tickets.room} ~ ('(^|\\D)' || ${given('digits')}::text || '(\\D|$)'))`,
  status: eq(tickets.status, given('status')),
  overdue: isOverdue
}

/** A word may be anywhere on the ticket. Notes are not searched. */
function hasWord(role: Role, pattern: Placeholder): SQL {
  const { title, description, category, room } = tickets
  const ownWords = sql`concat_ws(' ', ${title}, ${description}, ${category}, 'room ' || ${room})`
  // Each property and tenant is looked up once, however many tickets they have.
  const isNamed = (column: PgColumn, table: SQL, name: SQL): SQL =>
    sql`${column} in (select id from ${table} where ${name} ilike ${pattern}
      and id = any(array(select distinct ${column} from tickets where ${visibility(role)})))`
  return sql`(${ownWords} ilike ${pattern}
    or ${isNamed(tickets.propertyId, sql`properties`, sql`title`)}
    or ${isNamed(tickets.tenantId, sql`users`, sql`name`)})`
}

const containing = (word: string): string => `%${word.replace(/[\\%_]/g, '\\$&')}%`

/** "#12" is a ticket's number, and "12" that or a room. Otherwise every word must match. */
function searchFor(typed: string): Filters {
  const [, hash, digits] = /^(#?)\s*(\d{1,9})$/.exec(typed) ?? []
  if (digits) return hash ? { ticketNumber: digits } : { digits }
  const words = typed.split(/\s+/).slice(0, MAX_SEARCH_WORDS)
  return Object.fromEntries(words.map((word, index) => [`word${index}`, containing(word)]))
}

/** What the counts cover. */
export const scopeOf = ({ propertyId, category, assigneeId, q }: TicketQuery): Filters => ({
  ...(propertyId && { propertyId }),
  ...(category && { category }),
  ...(assigneeId && (assigneeId === NOBODY ? { unassigned: true } : { assigneeId })),
  ...(q && searchFor(q))
})

/** What a chip picks out of the scope. */
export const choiceOf = ({ status, overdue }: TicketQuery): Filters => ({
  ...(status && status !== 'open' && status !== 'closed' && { status }),
  ...(overdue && { overdue })
})

/** The owner and staff see a group as its one ticket, but a search also finds the reports in it. */
export function matching(role: Role, filters: Filters): SQL | undefined {
  const isSearch = ['ticketNumber', 'digits', 'word0'].some((name) => name in filters)
  return and(
    visibility(role),
    role === 'tenant' || isSearch ? undefined : isNull(tickets.parentId),
    ...Object.keys(filters).map((name) => conditions[name] ?? hasWord(role, given(name)))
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
