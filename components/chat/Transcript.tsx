import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { Platform, View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { ListCell } from '@/components/common/ListCell'
import { PhotoViewer } from '@/components/common/PhotoViewer'
import type { Conversation } from '@/contract/chat'
import { useFollowEnd } from '@/hooks/chat/useFollowEnd'
import { useReadMarks } from '@/hooks/chat/useReadMarks'
import type { ThreadRow } from '@/lib/chat/rows'
import { messageQueued } from '@/lib/chat/sending'
import { loadOlder, type Thread } from '@/lib/chat/threads'

import { Bubble } from './Bubble'
import { EarlierMessages } from './EarlierMessages'

const START_AT_NEWEST = { startRenderingFromBottom: true }

interface Props {
  conversation: Conversation
  thread: Thread
  rows: ThreadRow[]
}

export function Transcript({ conversation, thread, rows }: Props): ReactElement {
  const { id, unreadCount } = conversation
  const list = useRef<FlashListRef<ThreadRow>>(null)
  const { isAtEnd, goToEnd, listProps } = useFollowEnd(list, rows.at(-1)?.key)
  const [viewed, setViewed] = useState<number>()
  const photo = thread.messages.find(({ position }) => position === viewed)?.photo
  useReadMarks(conversation, thread, isAtEnd && !photo)
  useEffect(() => messageQueued.listen(goToEnd), [goToEnd])

  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        testID="transcript"
        CellRendererComponent={ListCell}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => ((row.message ?? row.queued).photo ? 'photo' : 'text')}
        renderItem={({ item }) => (
          <Bubble row={item} conversation={conversation} onOpenPhoto={setViewed} />
        )}
        ListHeaderComponent={thread.known ? <EarlierMessages id={id} thread={thread} /> : null}
        ListFooterComponent={<View className="h-3" />}
        maintainVisibleContentPosition={START_AT_NEWEST}
        onStartReached={() => void loadOlder(id)}
        onStartReachedThreshold={1}
        {...listProps}
        keyboardShouldPersistTaps="handled"
      />
      {!isAtEnd && (
        <IconButton
          variant="soft"
          icon="chevron-down"
          label="Go to the newest message"
          count={unreadCount}
          onPress={goToEnd}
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
