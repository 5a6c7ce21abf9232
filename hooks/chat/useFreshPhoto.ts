import noop from 'lodash/noop'
import { useEffect } from 'react'

import { MINUTE } from '@/contract/time'
import { useNow } from '@/hooks/common/useNow'
import { useOnline } from '@/hooks/common/useOnline'
import type { HeldMessage } from '@/lib/chat/history'
import { reread } from '@/lib/chat/threads'

/** A photo's urls open for ten minutes, and a thread can stay open for longer. */
const RENEW_AFTER = 8 * MINUTE

export function useFreshPhoto(message: HeldMessage): void {
  const isStale = useNow() - message.receivedAt > RENEW_AFTER
  const isDue = useOnline() && isStale
  useEffect(() => {
    if (isDue) reread(message).catch(noop)
  }, [isDue, message])
}
