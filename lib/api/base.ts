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
import { noteChange } from '@/lib/offline/changes'
import { readForCopy } from '@/lib/offline/copies'
import { copyWhenOffline, copyWhileLoading, isEmptyList } from '@/lib/offline/fallback'

import { account, send, type Caller } from './call'
import { statusOf, type ApiError } from './errors'
import { sendOnce } from './idempotency'
import type { ArgsOf } from './transport'

interface Request {
  endpoint: Endpoint
  args: unknown
  /** What a query follows, or what a mutation changes. */
  topics: Topic[]
  /** Only for a list, whose first page has the empty cursor. */
  cursor?: string
}

interface Answer {
  data: unknown
  /** Set when the server was not reached, and the data is the device's copy. */
  meta?: { isCopy: true }
}

type BaseQuery = BaseQueryFn<Request, unknown, ApiError, object, Answer['meta']>
type Builder = EndpointBuilder<BaseQuery, Topic, 'api'>
type Tag = Topic | { type: Topic; id: string }
type CacheState = { api: { queries: Record<string, { data?: unknown } | undefined> } }

/** The contract's endpoint behind each query that has run, by the query's name. */
export const endpointOfQuery = new Map<string, Endpoint>()

const idIn = (args: unknown): string | undefined => (args as { id?: string } | undefined)?.id

/** A list opens as it was left, until its answer comes. A record waits: a form may start from it. */
function showCopy({ endpoint, args, topics: follows }: Request, context: BaseQueryApi): void {
  const page = copyWhileLoading(endpoint, args, follows)
  if (!page) return
  const value = { pages: [page], pageParams: [''] }
  const patches = [{ op: 'replace' as const, path: [], value }]
  context.dispatch(api.util.patchQueryData(context.endpoint as never, args as never, patches))
}

async function runQuery(request: Request, context: BaseQueryApi): Promise<Answer> {
  const { endpoint, args, topics: follows, cursor } = request
  const caller = context.extra as Caller
  if (cursor) return { data: await send(endpoint, { ...(args as object), cursor }, caller) }
  if (caller !== account) return { data: await send(endpoint, args, caller) }
  endpointOfQuery.set(context.endpoint, endpoint)
  const onScreen = (context.getState() as CacheState).api.queries[context.queryCacheKey ?? '']?.data
  if (cursor === '' && !onScreen) showCopy(request, context)
  try {
    return { data: await readForCopy(endpoint, args, () => send(endpoint, args)) }
  } catch (error) {
    // With an error beside it, an empty list on screen would be taken for a stale one.
    const needsCopy = statusOf(error) === 0 && (!onScreen || isEmptyList(onScreen))
    const copy = needsCopy && copyWhenOffline(endpoint, args, follows)
    if (!copy) throw error
    return { data: copy, meta: { isCopy: true } }
  }
}

async function runMutation(request: Request, context: BaseQueryApi): Promise<Answer> {
  const { endpoint, args, topics: changes } = request
  try {
    return { data: await sendOnce(endpoint, args, context) }
  } finally {
    if (context.extra === account) {
      for (const topic of changes) noteChange({ topic, id: idIn(args) })
    }
  }
}

const baseQuery: BaseQuery = (request, context) =>
  (context.type === 'query' ? runQuery : runMutation)(request, context).catch(
    (error: ApiError) => ({ error })
  )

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
    id: (index === 0 && idIn(args)) || ANY_RECORD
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
    query: (args: ArgsOf<E>) => ({ endpoint, args, topics: follows }),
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
      args: queryArg,
      topics: follows,
      cursor: pageParam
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
    query: (args: ArgsOf<E>) => ({ endpoint, args, topics: changes }),
    invalidatesTags: changes
  })
