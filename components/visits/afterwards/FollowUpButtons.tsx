import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, ButtonRow } from '@/components/common/Button'
import { CallButton } from '@/components/common/CallButton'
import { IconButton } from '@/components/common/IconButton'
import type { FollowUp } from '@/contract/visits/afterwards'
import { useOpenChat } from '@/hooks/chat/useOpenChat'
import { useOnline } from '@/hooks/common/useOnline'
import { usePosition } from '@/hooks/common/usePosition'
import { textPhone } from '@/lib/device/otherApps'
import { openLink } from '@/lib/navigation'

export type Visitor = Pick<
  FollowUp,
  'id' | 'propertyId' | 'tenantId' | 'name' | 'phone' | 'isGuest' | 'feedback'
>

/** A chat needs the owner and an account. Otherwise the phone's own messages stand in for it. */
export function ContactButtons({ visitor }: { visitor: Visitor }): ReactElement {
  const { propertyId, tenantId, name, phone, isGuest } = visitor
  const chat = useOpenChat({ propertyId, tenantId })
  const isOnline = useOnline()
  const hasChat = usePosition() === 'owner' && !isGuest
  return (
    <View className="flex-row gap-2">
      {!!phone && <CallButton name={name} phone={phone} />}
      {hasChat && (
        <IconButton
          variant="soft"
          icon="chatbubble-outline"
          label={`Chat with ${name}`}
          disabled={!isOnline}
          onPress={chat.run}
        />
      )}
      {!hasChat && !!phone && (
        <IconButton
          variant="soft"
          icon="chatbox-outline"
          label={`Text ${name}`}
          onPress={() => textPhone(phone)}
        />
      )}
    </View>
  )
}

interface Props {
  visitor: Visitor
  onNotGoingAhead: () => void
}

export const DecisionButtons = ({ visitor, onNotGoingAhead }: Props): ReactElement => (
  <ButtonRow>
    <Button
      small
      needsNetwork
      variant="soft"
      label="Not going ahead"
      spokenLabel={`Not going ahead: ${visitor.name}`}
      onPress={onNotGoingAhead}
    />
    <Button
      small
      needsNetwork
      variant={visitor.feedback?.interested ? 'primary' : 'outline'}
      label="Add as resident"
      spokenLabel={`Add as resident: ${visitor.name}`}
      onPress={() => openLink(`/visits/${visitor.id}/add-resident`)}
    />
  </ButtonRow>
)
