import { and, eq, isNull, lte, sql, type SQL } from 'drizzle-orm'

import { NOBODY, type TicketQuery } from '@/contract/tickets/inputs'

import { tickets } from '../../db/schema/tickets'
import { visibleTo, type Viewer } from './access'

const MAX_SEARCH_WORDS = 8

const containing = (word: string): string => `%${word.replace(/[\\%_]/g, '\\$&')}%`

/** "#12" is a number. Otherwise each word must be somewhere on the ticket. Notes are not searched. */
function matching(typed: string): SQL | undefined {
  const [, hash, digits] = /^(#?)\s*(\d{1,9})$/.exec(typed) ?? []
  if (digits) {
    const isNumber = eq(tickets.number, Number(digits))
    return hash ? isNumber : sql`(${isNumber} or ${tickets.room} ~ ${`(^|\\D)${digits}(\\D|$)`})`
  }
  const { title, description, category, room } = tickets
  const ownWords = sql`concat_ws(' ', ${title}, ${description}, ${category}, 'room ' || ${room})`
  const conditions = typed
    .split(/\s+/)
    .slice(0, MAX_SEARCH_WORDS)
    .map(containing)
    .map(
      (pattern) => sql`(${ownWords} ilike ${pattern}
        or (select title from properties where id = tickets.property_id) ilike ${pattern}
        or (select name from users where id = tickets.tenant_id) ilike ${pattern})`
    )
  return and(...conditions)
}

export const isNarrowed = ({ propertyId, category, assigneeId, q }: TicketQuery): boolean =>
  Boolean(propertyId ?? category ?? assigneeId ?? q)

/** What the counts cover. A group shows once, except that a search also finds its reports. */
export function scopeOf(viewer: Viewer, query: TicketQuery): SQL | undefined {
  const { propertyId, category, assigneeId, q } = query
  return and(
    visibleTo(viewer),
    viewer.role === 'tenant' || q ? undefined : isNull(tickets.parentId),
    propertyId ? eq(tickets.propertyId, propertyId) : undefined,
    category && eq(tickets.category, category),
    assigneeId === NOBODY ? isNull(tickets.assigneeId) : undefined,
    assigneeId && assigneeId !== NOBODY ? eq(tickets.assigneeId, assigneeId) : undefined,
    q ? matching(q) : undefined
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
