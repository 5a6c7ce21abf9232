import { useIsFocused } from '@react-navigation/native'
import noop from 'lodash/noop'
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { chatEvents } from '@/contract/chat'
import { useSocketEvent } from '@/hooks/common/useSocketEvent'
import { hasGap } from '@/lib/chat/history'
import type { Thread } from '@/lib/chat/threads'
import { emit } from '@/lib/socket'

function onAppState(changed: () => void): () => void {
  const subscription = AppState.addEventListener('change', changed)
  return () => subscription.remove()
}

/** Marks the other person's messages as read, but only while they are really on show. */
export function useReadMarks(
  conversationId: string,
  { messages }: Thread,
  { otherId, atNewest }: { otherId: string; atNewest: boolean }
): void {
  const inFront = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background')
  const onShow = useIsFocused() && inFront && atNewest && !hasGap(messages)
  const last = messages.findLast(({ senderId }) => senderId === otherId)
  const upTo = onShow && last?.readAt === null ? last.position : undefined

  // One that is lost goes again on the next connection.
  const mark = (): void => {
    if (upTo) emit(chatEvents.read, { conversationId, upTo }).catch(noop)
  }
  const markNow = useEffectEvent(mark)
  useEffect(() => markNow(), [conversationId, upTo])
  useSocketEvent('connect', mark)
}
