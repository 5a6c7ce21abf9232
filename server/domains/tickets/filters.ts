import { and, eq, isNull, lte, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import type { Role } from '@/contract/endpoint'
import { NOBODY, type TicketQuery } from '@/contract/tickets/inputs'

import { tickets } from '../../db/schema/tickets'
import { visibleTo, type Viewer } from './access'

const MAX_SEARCH_WORDS = 8

const containing = (word: string): string => `%${word.replace(/[\\%_]/g, '\\$&')}%`

/** "#12" is a number. Otherwise each word must be somewhere on the ticket. Notes are not searched. */
function matching(viewer: Viewer, typed: string): SQL | undefined {
  const [, hash, digits] = /^(#?)\s*(\d{1,9})$/.exec(typed) ?? []
  if (digits) {
    const isNumber = eq(tickets.number, Number(digits))
    return hash ? isNumber : sql`(${isNumber} or ${tickets.room} ~ ${`(^|\\D)${digits}(\\D|$)`})`
  }
  const { title, description, category, room } = tickets
  const ownWords = sql`concat_ws(' ', ${title}, ${description}, ${category}, 'room ' || ${room})`
  // Each property and tenant is looked up once, however many tickets they have.
  const isNamed = (column: PgColumn, table: SQL, name: SQL, pattern: string): SQL =>
    sql`${column} in (select id from ${table} where ${name} ilike ${pattern}
      and id = any(array(select distinct ${column} from tickets where ${visibleTo(viewer)})))`
  const conditions = typed
    .split(/\s+/)
    .slice(0, MAX_SEARCH_WORDS)
    .map(containing)
    .map(
      (pattern) => sql`(${ownWords} ilike ${pattern}
        or ${isNamed(tickets.propertyId, sql`properties`, sql`title`, pattern)}
        or ${isNamed(tickets.tenantId, sql`users`, sql`name`, pattern)})`
    )
  return and(...conditions)
}

export const isNarrowed = ({ propertyId, category, assigneeId, q }: TicketQuery): boolean =>
  Boolean(propertyId ?? category ?? assigneeId ?? q)

/** The owner and staff see a group as its one ticket. */
export const groupsOnce = (role: Role): SQL | undefined =>
  role === 'tenant' ? undefined : isNull(tickets.parentId)

/** What the counts cover. A search also finds the reports in a group. */
export function scopeOf(viewer: Viewer, query: TicketQuery): SQL | undefined {
  const { propertyId, category, assigneeId, q } = query
  return and(
    visibleTo(viewer),
    q ? undefined : groupsOnce(viewer.role),
    propertyId ? eq(tickets.propertyId, propertyId) : undefined,
    category && eq(tickets.category, category),
    assigneeId === NOBODY ? isNull(tickets.assigneeId) : undefined,
    assigneeId && assigneeId !== NOBODY ? eq(tickets.assigneeId, assigneeId) : undefined,
    q ? matching(viewer, q) : undefined
  )
}

export const isOverdueAt = (now: Date): SQL | undefined =>
  and(isNull(tickets.closedAt), isNull(tickets.parentId), lte(tickets.dueAt, now))

/** What a chip picks out of the scope. */
export function choiceOf({ status, overdue }: TicketQuery, now: Date): SQL | undefined {
  const isStage = status === 'open' || status === 'closed'
  return and(
    status && !isStage ? eq(tickets.status, status) : undefined,
    overdue ? isOverdueAt(now) : undefined
  )
}
