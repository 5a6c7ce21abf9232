import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Icon, type IconName } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { previewOf, type Conversation } from '@/contract/chat'
import { formatTime } from '@/contract/time'
import type { Queued } from '@/lib/chat/outbox'
import type { ThreadRow } from '@/lib/chat/rows'
import { outbox } from '@/lib/chat/sending'
import { cn } from '@/utils/classes'
import { formatNearDay } from '@/utils/time'

import { PHOTO_WIDTH, QueuedPhoto, StoredPhoto } from './BubblePhoto'

const MARKS: Record<ThreadRow['state'], { word: string; icon: IconName } | null> = {
  received: null,
  sending: { word: 'sending', icon: 'time-outline' },
  waiting: { word: 'waiting', icon: 'pause-circle-outline' },
  failed: { word: 'not sent', icon: 'alert-circle' },
  sent: { word: 'sent', icon: 'checkmark' },
  read: { word: 'read', icon: 'checkmark-done' }
}

const DayPill = ({ day }: { day: string }): ReactElement => (
  <View className="mb-3 mt-1 self-center rounded-full bg-surface px-3 py-1">
    <Text variant="caption" className="font-semibold">
      {formatNearDay(day)}
    </Text>
  </View>
)

interface FailureProps {
  queued: Queued
  canRetry: boolean
}

const Failure = ({ queued: { clientId, failure }, canRetry }: FailureProps): ReactElement => (
  <View className="mt-1 items-end">
    <Text role="alert" variant="detail" tone="danger" className="text-right">
      {failure}
    </Text>
    <View className="flex-row">
      <Button
        small
        variant="dangerLink"
        label="Delete"
        onPress={() => outbox().discard(clientId)}
      />
      {canRetry && (
        <Button
          small
          variant="link"
          icon="refresh"
          label="Retry"
          onPress={() => outbox().retry(clientId)}
        />
      )}
    </View>
  </View>
)

interface Props {
  row: ThreadRow
  conversation: Conversation
  onOpenPhoto: (position: number) => void
}

export function Bubble({ row, conversation, onOpenPhoto }: Props): ReactElement {
  const { message, queued, mine, state } = row
  const { body, photo } = row.message ?? row.queued
  const mark = MARKS[state]
  const quiet = mine ? 'text-line' : 'text-muted'

  return (
    <View testID="message" className={cn('px-4', row.grouped ? 'pt-1' : 'pt-3')}>
      {row.opensDay && <DayPill day={row.opensDay} />}
      <View
        className={cn(
          'max-w-[80%] rounded-2xl p-1',
          mine ? 'self-end rounded-br bg-ink' : 'self-start rounded-bl bg-surface'
        )}
        style={photo && { width: PHOTO_WIDTH }}>
        {queued?.photo && <QueuedPhoto key={queued.photo.id} photo={queued.photo} />}
        {message?.photo && <StoredPhoto message={message} onOpen={onOpenPhoto} />}
        <View className="flex-row flex-wrap items-end gap-x-3 px-2 py-1">
          {(!!body || !photo) && (
            <Text
              selectable
              accessibilityHint={mine ? 'From you' : `From ${conversation.other.name}`}
              className={cn('max-w-full', mine && 'text-white', !body && cn('italic', quiet))}>
              {body || previewOf(body, false)}
            </Text>
          )}
          <View className="ml-auto flex-row items-center gap-1 py-0.5">
            {message && (
              <Text variant="caption" className={quiet}>
                {formatTime(message.sentAt)}
              </Text>
            )}
            {mark && <Icon name={mark.icon} size={14} color="white" />}
            {mark && (
              <Text variant="caption" className={quiet}>
                {mark.word}
              </Text>
            )}
          </View>
        </View>
      </View>
      {queued?.failure && <Failure queued={queued} canRetry={!conversation.closed} />}
    </View>
  )
}
