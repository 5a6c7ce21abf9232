import { z } from 'zod'

import type { Page } from '@/contract/paging'

import { invalid } from '../errors'

/** The values that a cursor can carry, checked so that a forged one never reaches SQL. */
export const cursorNumber = z.int()
export const cursorId = z.guid()
export const cursorInstant = z.iso.datetime().startsWith('2')

/** Sorts before every other id. */
export const NIL_ID = '00000000-0000-0000-0000-000000000000'

/** The sort key of the last row that the caller has seen. */
export function readCursor<Key>(key: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  if (cursor === undefined) return undefined
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw invalid('cursor', 'This cursor does not belong to this list')
  }
}

/** Takes the rows of a query that asked for `limit + 1`; the extra one shows that more follow. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit)
  const last = rows.length > limit ? items.at(-1) : undefined
  const nextCursor = last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null
  return { items, nextCursor }
}
