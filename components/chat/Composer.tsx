import type { ReactElement } from 'react'
import { ScrollView, TextInput, View } from 'react-native'

import { DraftPhotoTiles } from '@/components/common/DraftPhotoTiles'
import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { colors } from '@/constants/theme'
import { outgoingMessage } from '@/contract/chat'
import { isBlank } from '@/contract/typed'
import { useDraft } from '@/hooks/common/useDraft'
import { usePhotoDraft } from '@/hooks/common/usePhotoDraft'
import { composerKey, MAX_PHOTOS_AT_ONCE, sendMessage } from '@/lib/chat/sending'
import { readDraft } from '@/lib/offline/drafts'

export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const key = composerKey(conversationId)
  const [text, saveText, discardText] = useDraft(key, '')
  const draft = usePhotoDraft(key, { max: MAX_PHOTOS_AT_ONCE })
  const problem = outgoingMessage.shape.body.safeParse(text).error?.issues[0]?.message
  const hasPhotos = draft.photos.length + draft.preparing > 0
  const canSend = (hasPhotos || !isBlank(text)) && draft.preparing === 0 && !problem

  // Read afresh, so that a second tap before the next render finds nothing left to send.
  function send(): void {
    sendMessage(conversationId, readDraft<string>(key) ?? '', draft.take())
    discardText()
  }

  return (
    <View className="-mx-2 -my-1 gap-2">
      {hasPhotos && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled">
          <DraftPhotoTiles draft={draft} className="ml-2 h-24 w-24" />
        </ScrollView>
      )}
      {!!problem && (
        <Text role="alert" variant="detail" tone="danger" className="px-2">
          {problem}
        </Text>
      )}
      <View className="flex-row items-end gap-1">
        <IconButton
          icon="image-outline"
          label="Choose photos"
          disabled={draft.isFull}
          onPress={() => draft.add('library')}
        />
        <View className="mr-1 flex-1 flex-row items-end rounded-3xl bg-surface">
          <TextInput
            multiline
            aria-label="Message"
            placeholder="Message"
            placeholderTextColor={colors.muted}
            maxFontSizeMultiplier={1.8}
            value={text}
            onChangeText={(typed) => (typed ? saveText(typed) : discardText())}
            className="max-h-32 min-h-11 min-w-0 flex-1 rounded-3xl px-4 py-2.5 text-base text-ink web:outline-none web:[field-sizing:content]"
          />
          {!text && (
            <IconButton
              icon="camera-outline"
              label="Take photo"
              disabled={draft.isFull}
              onPress={() => draft.add('camera')}
            />
          )}
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          disabled={!canSend}
          onPress={send}
        />
      </View>
    </View>
  )
}
