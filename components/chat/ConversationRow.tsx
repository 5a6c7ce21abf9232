import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { CountBadge } from '@/components/common/CountBadge'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import type { Tone } from '@/constants/theme'
import { chatLink, previewOf, type Conversation } from '@/contract/chat'
import { dayOf, formatTime } from '@/contract/time'
import { useClosedCleanup } from '@/hooks/chat/useClosedCleanup'
import { useQueue } from '@/hooks/chat/useQueue'
import { useUnreadIn } from '@/hooks/chat/useUnread'
import { useDraft } from '@/hooks/common/useDraft'
import type { Queued } from '@/lib/chat/outbox'
import { composerKey } from '@/lib/chat/sending'
import { readAhead } from '@/lib/chat/threads'
import { openLink } from '@/lib/navigation'
import { cn } from '@/utils/classes'
import { formatNearDay } from '@/utils/time'

interface Summary {
  lead?: string
  tone?: Tone
  text: string
}

/** What needs the person's attention comes before the last message. */
function summarise(conversation: Conversation, queue: Queued[], typed: string): Summary {
  const { lastMessage, other, unreadCount } = conversation
  const [first] = queue
  if (first?.failure) return { lead: 'Not sent', tone: 'danger', text: previewOf(first.body, true) }
  if (first && !unreadCount) return { lead: 'Sending', text: previewOf(first.body, true) }
  if (typed.trim() && !unreadCount) {
    return { lead: 'Draft', tone: 'warning', text: previewOf(typed.trim(), false) }
  }
  if (!lastMessage) return { text: 'No messages yet' }
  return { lead: lastMessage.senderId === other.id ? undefined : 'You', text: lastMessage.preview }
}

const formatWhen = (instant: string, now: number): string =>
  dayOf(instant) === dayOf(now) ? formatTime(instant) : formatNearDay(dayOf(instant), now)

interface Props {
  conversation: Conversation
  now: number
}

export function ConversationRow({ conversation, now }: Props): ReactElement {
  const { id, other, propertyTitle } = conversation
  const unreadCount = useUnreadIn(conversation)
  useEffect(() => {
    if (conversation.unreadCount > 0) void readAhead(conversation)
  }, [conversation])
  useClosedCleanup(conversation)
  const [typed] = useDraft(composerKey(id), '')
  const { lead, tone, text } = summarise({ ...conversation, unreadCount }, useQueue(id), typed)
  const when = formatWhen(conversation.lastMessageAt, now)
  const stress = unreadCount > 0 && 'font-semibold text-ink'
  const spoken = [
    other.name,
    unreadCount && `${unreadCount} unread`,
    propertyTitle,
    lead,
    text,
    when
  ]

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openLink(chatLink(id))}
      className="flex-row items-center gap-3 py-3">
      <Avatar name={other.name} size={56} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {other.name}
          </Text>
          <Text variant="caption" className={cn(stress)}>
            {when}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="detail" numberOfLines={1} className={cn('flex-1', stress)}>
            {lead && (
              <Text variant="detail" tone={tone}>
                {lead}:{' '}
              </Text>
            )}
            {text}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
        <Text variant="caption" numberOfLines={1}>
          {propertyTitle}
        </Text>
      </View>
    </Touchable>
  )
}
