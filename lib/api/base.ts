import {
  createApi,
  type BaseQueryApi,
  type BaseQueryFn,
  type EndpointBuilder,
  type InfiniteQueryDefinition,
  type MutationDefinition,
  type QueryDefinition
} from '@reduxjs/toolkit/query/react'

import type { Endpoint, ResponseOf } from '@/contract/endpoint'
import type { Page } from '@/contract/paging'
import { topics, type Change, type Topic } from '@/contract/realtime'
import { readCopy, takeCopyFromLastRun } from '@/lib/offline/copies'

import { statusOf, type ApiError } from './errors'
import { sendOnce } from './idempotency'
import type { ArgsOf } from './transport'

type BaseQuery = BaseQueryFn<
  { endpoint: Endpoint; args: unknown; isList?: true },
  unknown,
  ApiError
>
type Builder = EndpointBuilder<BaseQuery, Topic, 'api'>
type Tag = Topic | { type: Topic; id: string }
type CacheState = {
  api: { queries: Record<string, { data?: unknown; originalArgs?: unknown } | undefined> }
}

/** A list opens as it was left, until its answer comes. A record waits: a form may start from it. */
function showLastRun(
  { queryCacheKey = '', endpoint, dispatch }: BaseQueryApi,
  args: unknown
): void {
  const page = takeCopyFromLastRun(queryCacheKey)
  if (!page) return
  const value = { pages: [page], pageParams: [''] }
  const patches = [{ op: 'replace' as const, path: [], value }]
  dispatch(api.util.patchQueryData(endpoint as never, args as never, patches))
}

const baseQuery: BaseQuery = async ({ endpoint, args, isList }, context) => {
  const { queryCacheKey = '', getState } = context
  const { data: onScreen, originalArgs } =
    (getState() as CacheState).api.queries[queryCacheKey] ?? {}
  if (isList && !onScreen) showLastRun(context, originalArgs)
  try {
    return { data: await sendOnce(endpoint, args, context) }
  } catch (error) {
    const copy = statusOf(error) === 0 && !onScreen && readCopy(queryCacheKey)
    return copy ? { data: copy } : { error: error as ApiError }
  }
}

export const api = createApi({
  baseQuery,
  tagTypes: topics,
  // The socket says what is stale, so this only catches what changes with no event, such as time.
  refetchOnMountOrArgChange: 30,
  invalidationBehavior: 'immediately',
  endpoints: () => ({})
})

const ANY_RECORD = 'LIST'

/** A query about one `id` follows that record of its first topic, and all of its other topics. */
const tagsProvided = (follows: Topic[], args: unknown): Tag[] =>
  follows.map((type, index) => ({
    type,
    id: (index === 0 && (args as { id?: string } | undefined)?.id) || ANY_RECORD
  }))

export const tagsChanged = ({ topic, id }: Change): Tag[] =>
  id ? [id, ANY_RECORD].map((record) => ({ type: topic, id: record })) : [topic]

export const everythingChanged = (): ReturnType<typeof api.util.invalidateTags> =>
  api.util.invalidateTags([...topics])

/** A query that is read again whenever one of the topics it follows changes. */
export const read = <E extends Endpoint>(
  build: Builder,
  endpoint: E,
  ...follows: [Topic, ...Topic[]]
): QueryDefinition<ArgsOf<E>, BaseQuery, Topic, ResponseOf<E>, 'api'> =>
  build.query<ResponseOf<E>, ArgsOf<E>>({
    query: (args: ArgsOf<E>) => ({ endpoint, args }),
    providesTags: (_answer, _error, args) => tagsProvided(follows, args)
  })

/** The same, for a list that is read page by page. */
export const list = <E extends Endpoint>(
  build: Builder,
  endpoint: E,
  ...follows: [Topic, ...Topic[]]
): InfiniteQueryDefinition<ArgsOf<E>, string, BaseQuery, Topic, ResponseOf<E>, 'api'> =>
  build.infiniteQuery<ResponseOf<E>, ArgsOf<E>, string>({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: (page) => (page as Page<unknown>).nextCursor
    },
    query: ({ queryArg, pageParam }) => ({
      endpoint,
      isList: true,
      args: { ...(queryArg as object), cursor: pageParam }
    }),
    providesTags: (_answer, _error, args) => tagsProvided(follows, args)
  })

/** A mutation. Its topics are read again after a refusal too, so that a stale screen catches up. */
export const write = <E extends Endpoint>(
  build: Builder,
  endpoint: E,
  ...changes: Topic[]
): MutationDefinition<ArgsOf<E>, BaseQuery, Topic, ResponseOf<E>, 'api'> =>
  build.mutation<ResponseOf<E>, ArgsOf<E>>({
    query: (args: ArgsOf<E>) => ({ endpoint, args }),
    invalidatesTags: changes
  })
