import type { ReactElement } from 'react'

import { Composer } from '@/components/chat/Composer'
import { ListingStrip } from '@/components/chat/ListingStrip'
import { ThreadBody } from '@/components/chat/ThreadBody'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { useParams } from '@/hooks/common/useParams'
import { useConversationQuery } from '@/lib/api/chat'

const closedNote = (
  <Text variant="detail" className="text-center">
    This person has deleted their account, so the conversation is closed.
  </Text>
)

export default function ThreadScreen(): ReactElement {
  const { id } = useParams()
  return (
    <QueryScreen title="Chat" skeleton="rows" query={useConversationQuery({ id })}>
      {(conversation) => (
        <Screen
          title={conversation.other.name}
          subtitle={conversation.other.id === conversation.ownerId ? 'Owner' : undefined}
          scroll={false}
          footer={conversation.closed ? closedNote : <Composer conversationId={id} />}>
          <ListingStrip conversation={conversation} />
          <ThreadBody conversation={conversation} />
        </Screen>
      )}
    </QueryScreen>
  )
}
