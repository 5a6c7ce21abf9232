import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import type { Visit } from '@/contract/visits'
import { useVisitChat } from '@/hooks/visits/useVisitChat'

export function ChatButton({ visit }: { visit: Visit }): ReactElement | null {
  const chat = useVisitChat(visit)
  return (
    chat && (
      <Button
        small
        needsNetwork
        variant="soft"
        icon="chatbubble-outline"
        label={chat.label}
        onPress={chat.open}
      />
    )
  )
}
