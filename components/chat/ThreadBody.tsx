import { useMemo, type ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { EmptyState, ErrorState } from '@/components/common/EmptyState'
import { colors } from '@/constants/theme'
import type { Conversation } from '@/contract/chat'
import { useClosedCleanup } from '@/hooks/chat/useClosedCleanup'
import { useQueue } from '@/hooks/chat/useQueue'
import { useThread } from '@/hooks/chat/useThread'
import { useMe } from '@/hooks/common/useMe'
import { useNow } from '@/hooks/common/useNow'
import { useOnline } from '@/hooks/common/useOnline'
import { rowsOf } from '@/lib/chat/rows'
import { catchUp } from '@/lib/chat/threads'

import { Greeting } from './Greeting'
import { Transcript } from './Transcript'

export function ThreadBody({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, other, closed, lastMessage } = conversation
  const { id: userId } = useMe()
  const thread = useThread(id, closed)
  useClosedCleanup(conversation)
  const queue = useQueue(id)
  const now = useNow()
  const online = useOnline()
  const rows = useMemo(
    () => rowsOf(thread.messages, queue, { userId, readUpTo: other.readUpTo, now }),
    [thread.messages, queue, userId, other.readUpTo, now]
  )
  const retry = (): Promise<void> => catchUp(id)

  if (rows.length > 0) {
    return (
      <>
        <Transcript conversation={conversation} thread={thread} rows={rows} />
        {!!thread.error && online && (
          <View className="px-4 pb-2">
            <Callout tone="warning" message="The latest messages did not load.">
              <Button small variant="link" label="Retry" onPress={retry} className="self-start" />
            </Callout>
          </View>
        )}
      </>
    )
  }
  if (!lastMessage && closed) return <EmptyState icon="chatbubbles-outline" title="No messages" />
  if (!lastMessage) return <Greeting conversation={conversation} />
  if (thread.error) return <ErrorState error={thread.error} onRetry={retry} />
  return <ActivityIndicator aria-busy aria-label="Loading" color={colors.ink} className="flex-1" />
}
