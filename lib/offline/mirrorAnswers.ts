import type { Middleware } from '@reduxjs/toolkit'

import type { Page } from '@/contract/paging'
import type { Topic } from '@/contract/realtime'
import { api, endpointOfQuery } from '@/lib/api/base'
import { isGone } from '@/lib/api/errors'

import { noteChange } from './changes'
import { dropCopy, keepCopy } from './copies'

const MAX_LIST_ITEMS = 100

/** The first pages come back offline as one, whose cursor says whether the list goes on. */
function flatten(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: Page<unknown>[]; pageParams?: unknown }
  if (!pages || !pageParams) return data
  let count = 0
  const kept = pages.filter(({ items }) => (count += items.length) <= MAX_LIST_ITEMS)
  const items = kept.flatMap((page) => page.items)
  return { ...pages[0], items, nextCursor: kept.at(-1)?.nextCursor }
}

function noteInvalidated(tag: unknown): void {
  const { type, id } = (typeof tag === 'string' ? { type: tag } : tag) as {
    type: Topic
    id?: string
  }
  noteChange({ topic: type, id })
}

/** Keeps an offline copy of whatever enters the cache, by a request or by a local update. */
export const mirrorAnswers: Middleware<object, { api: ReturnType<typeof api.reducer> }> =
  ({ getState }) =>
  (next) =>
  (action) => {
    if (api.util.invalidateTags.match(action)) action.payload.forEach(noteInvalidated)
    const before = getState().api.queries
    const result = next(action)
    const after = getState().api.queries
    if (after === before) return result

    for (const [cacheKey, entry] of Object.entries(after)) {
      const endpoint = endpointOfQuery.get(entry?.endpointName ?? '')
      const earlier = before[cacheKey]
      if (!entry || !endpoint || entry === earlier) continue
      const isNew =
        entry.data !== earlier?.data || entry.fulfilledTimeStamp !== earlier?.fulfilledTimeStamp
      if (entry.status === 'rejected' && isGone(entry.error)) dropCopy(endpoint, entry.originalArgs)
      else if (entry.data && isNew) keepCopy(endpoint, entry.originalArgs, flatten(entry.data))
    }
    return result
  }
