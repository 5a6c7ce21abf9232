import type { ReactElement } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { colors } from '@/constants/theme'
import { hasOlder, loadOlder, type Thread } from '@/lib/chat/threads'

/** The top of a thread. Its height never changes, so that the messages under it stay still. */
export const EarlierMessages = ({ id, thread }: { id: string; thread: Thread }): ReactElement => (
  <View className="h-14 items-center justify-center px-4">
    {thread.older === 'loading' ? (
      <ActivityIndicator aria-busy aria-label="Loading earlier messages" color={colors.ink} />
    ) : hasOlder(thread) ? (
      <Button
        small
        needsNetwork
        variant="link"
        label={thread.older === 'failed' ? 'Retry earlier messages' : 'Earlier messages'}
        onPress={() => loadOlder(id)}
      />
    ) : null}
  </View>
)
