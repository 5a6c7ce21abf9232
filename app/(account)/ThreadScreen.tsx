import type { ReactElement } from 'react'

import { AboutListing } from '@/components/chat/AboutListing'
import { Composer } from '@/components/chat/Composer'
import { ThreadBody } from '@/components/chat/ThreadBody'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { useConversation } from '@/hooks/chat/useConversation'
import { useParams } from '@/hooks/common/useParams'

const closedNote = (
  <Text variant="detail" className="text-center">
    This person has deleted their account, so the conversation is closed.
  </Text>
)

export default function ThreadScreen(): ReactElement {
  const { id } = useParams()
  return (
    <QueryScreen title="Chat" skeleton="rows" query={useConversation(id)}>
      {(conversation) => (
        <Screen
          title={conversation.other.name}
          subtitle={conversation.other.id === conversation.ownerId ? 'Owner' : undefined}
          scroll={false}
          footer={conversation.closed ? closedNote : <Composer conversationId={id} />}>
          <AboutListing conversation={conversation} />
          <ThreadBody conversation={conversation} />
        </Screen>
      )}
    </QueryScreen>
  )
}
