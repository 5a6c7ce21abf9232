import type { ReactElement } from 'react'

import { ConversationRow } from '@/components/chat/ConversationRow'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import { Screen } from '@/components/common/Screen'
import { useMe } from '@/hooks/common/useMe'
import { useNow } from '@/hooks/common/useNow'
import { useConversationsInfiniteQuery } from '@/lib/api/chat'
import { openLink } from '@/lib/navigation'

const FOR_TENANT: Partial<EmptyStateProps> = {
  message: 'Open a listing and choose Chat with owner to ask about it.',
  action: { label: 'Explore homes', onPress: () => openLink('/explore') }
}

const FOR_OWNER: Partial<EmptyStateProps> = {
  message: 'When a tenant asks about one of your listings, it will show here.'
}

export default function ConversationsScreen(): ReactElement {
  const nextStep = useMe().role === 'tenant' ? FOR_TENANT : FOR_OWNER
  const now = useNow()
  return (
    <Screen title="Chats" scroll={false}>
      <EndlessList
        ruled
        skeleton="rows"
        query={useConversationsInfiniteQuery()}
        renderItem={(conversation) => <ConversationRow conversation={conversation} now={now} />}
        empty={{ icon: 'chatbubbles-outline', title: 'No chats yet', ...nextStep }}
      />
    </Screen>
  )
}
