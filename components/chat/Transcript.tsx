import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { Platform, View, type NativeScrollEvent } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { PhotoViewer } from '@/components/common/PhotoViewer'
import type { Conversation } from '@/contract/chat'
import { useReadMarks } from '@/hooks/chat/useReadMarks'
import type { ThreadRow } from '@/lib/chat/rows'
import { messageQueued } from '@/lib/chat/sending'
import { loadOlder, type Thread } from '@/lib/chat/threads'

import { Bubble } from './Bubble'
import { EarlierMessages } from './EarlierMessages'

/** Within this share of a screen from the end, the thread follows new messages. */
const NEAR_END = 0.25

const FOLLOW_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false
}

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean =>
  contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + NEAR_END)

interface Props {
  conversation: Conversation
  thread: Thread
  rows: ThreadRow[]
}

export function Transcript({ conversation, thread, rows }: Props): ReactElement {
  const { id, other, unreadCount } = conversation
  const list = useRef<FlashListRef<ThreadRow>>(null)
  const [atNewest, setAtNewest] = useState(true)
  const [viewed, setViewed] = useState<number>()
  const photo = thread.messages.find(({ position }) => position === viewed)?.photo
  useReadMarks(id, thread, { otherId: other.id, atNewest })

  const showNewest = (): void => list.current?.scrollToEnd({ animated: false })
  useEffect(() => messageQueued.listen(() => requestAnimationFrame(showNewest)), [])

  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        testID="transcript"
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => ((row.message ?? row.queued).photo ? 'photo' : 'text')}
        renderItem={({ item }) => (
          <Bubble row={item} otherName={other.name} onOpenPhoto={setViewed} />
        )}
        ListHeaderComponent={thread.known ? <EarlierMessages id={id} thread={thread} /> : null}
        ListFooterComponent={<View className="h-3" />}
        maintainVisibleContentPosition={FOLLOW_NEWEST}
        onStartReached={() => void loadOlder(id)}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setAtNewest(isNearEnd(nativeEvent))}
        keyboardShouldPersistTaps="handled"
      />
      {!atNewest && (
        <IconButton
          variant="soft"
          icon="chevron-down"
          label="Go to the newest message"
          count={unreadCount}
          onPress={showNewest}
          className="absolute bottom-3 right-2 border border-outline bg-white"
        />
      )}
      <PhotoViewer
        photos={photo ? [photo] : []}
        label="Photo"
        index={photo ? 0 : null}
        onChange={() => setViewed(undefined)}
      />
    </View>
  )
}
