import { useEffect } from 'react'

import type { Conversation } from '@/contract/chat'
import { clearComposer } from '@/lib/chat/sending'

/** What was being written in a conversation that has closed can never be sent. */
export function useClosedCleanup({ id, closed }: Conversation): void {
  useEffect(() => {
    if (closed) clearComposer(id)
  }, [id, closed])
}
