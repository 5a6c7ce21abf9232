import sumBy from 'lodash/sumBy'

import type { Conversation } from '@/contract/chat'
import { useDraft } from '@/hooks/common/useDraft'
import { useUnreadMessagesQuery } from '@/lib/api/chat'
import { READ_MARKS_KEY, unreadAfter, type UnsentMarks } from '@/lib/chat/readMarks'

// The server's counts, less what was read here and has not reached it yet.

const NONE: UnsentMarks = {}

export function useUnreadIn(conversation: Conversation): number {
  const mark = useDraft(READ_MARKS_KEY, NONE)[0][conversation.id]
  return mark ? unreadAfter(conversation, mark.upTo) : conversation.unreadCount
}

export function useUnreadMessages(): number | undefined {
  const [marks] = useDraft(READ_MARKS_KEY, NONE)
  const count = useUnreadMessagesQuery().data?.count
  return count && Math.max(0, count - sumBy(Object.values(marks), 'unreadCleared'))
}
