import type { Conversation } from '@/contract/chat'
import { chatApi, useConversationQuery } from '@/lib/api/chat'

interface Result {
  currentData?: Conversation
  error?: unknown
  isFetching: boolean
  refetch: () => unknown
}

/** Its row in the list stands in until it is read, so it opens at once, and offline too. */
export function useConversation(id: string): Result {
  const query = useConversationQuery({ id })
  const listed = chatApi.endpoints.conversations
    .useInfiniteQueryState()
    .data?.pages.flatMap(({ items }) => items)
    .find((each) => each.id === id)
  return { ...query, currentData: query.currentData ?? listed }
}
