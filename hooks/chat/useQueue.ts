import { useMemo } from 'react'

import { useDraft } from '@/hooks/common/useDraft'
import type { Queued } from '@/lib/chat/outbox'
import { QUEUE_KEY } from '@/lib/chat/sending'

const EMPTY: Queued[] = []

/** A conversation's messages that the server does not have yet, in order. */
export function useQueue(conversationId: string): Queued[] {
  const [all] = useDraft(QUEUE_KEY, EMPTY)
  return useMemo(
    () => all.filter((each) => each.conversationId === conversationId),
    [all, conversationId]
  )
}
