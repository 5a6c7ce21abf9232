import type { Middleware } from '@reduxjs/toolkit'

import type { Page } from '@/contract/paging'
import type { api } from '@/lib/api/base'
import { isGone } from '@/lib/api/errors'

import { dropCopy, keepCopy } from './copies'

const MAX_LIST_ITEMS = 100

/** The pages read so far come back offline as one last page. */
function flatten(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: Page<unknown>[]; pageParams?: unknown }
  if (!pages || !pageParams) return data
  const items = pages.flatMap((page) => page.items).slice(0, MAX_LIST_ITEMS)
  return { ...pages[0], items, nextCursor: null }
}

/** Keeps an offline copy of whatever enters the cache, by a request or by a local update. */
export const mirrorAnswers: Middleware<object, { api: ReturnType<typeof api.reducer> }> =
  ({ getState }) =>
  (next) =>
  (action) => {
    const before = getState().api.queries
    const result = next(action)
    const after = getState().api.queries
    if (after === before) return result

    for (const [cacheKey, entry] of Object.entries(after)) {
      if (!entry || entry === before[cacheKey]) continue
      if (entry.status === 'rejected' && isGone(entry.error)) dropCopy(cacheKey)
      else if (entry.data && entry.data !== before[cacheKey]?.data) {
        keepCopy(cacheKey, flatten(entry.data))
      }
    }
    return result
  }
