import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'

export default function ConversationsScreen(): ReactElement {
  return (
    <Screen title="Chats">
      <EmptyState icon="hourglass-outline" title="Nothing here yet" />
    </Screen>
  )
}
