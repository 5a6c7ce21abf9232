import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import type { Conversation } from '@/contract/chat'
import { useDraft } from '@/hooks/common/useDraft'
import { hasGap } from '@/lib/chat/history'
import { markRead } from '@/lib/chat/readMarks'
import type { Thread } from '@/lib/chat/threads'
import { isInFront } from '@/lib/liveUpdates'
import { OPEN_PICKER } from '@/lib/photos/photoDraft'

function onAppState(changed: () => void): () => void {
  const subscription = AppState.addEventListener('change', changed)
  return () => subscription.remove()
}

/** Marks the other person's messages as read, but only while they are really on show. */
export function useReadMarks(
  conversation: Conversation,
  { messages }: Thread,
  isEndInView: boolean
): void {
  const inFront = useSyncExternalStore(onAppState, isInFront)
  const [picker] = useDraft<unknown>(OPEN_PICKER, null)
  const onShow = useIsFocused() && inFront && !picker && isEndInView && !hasGap(messages)
  const last = messages.findLast(({ senderId }) => senderId === conversation.other.id)
  const upTo = onShow && last?.readAt === null ? last.position : undefined

  const mark = useEffectEvent(() => upTo && markRead(conversation, upTo))
  useEffect(() => void mark(), [conversation.id, upTo])
}
