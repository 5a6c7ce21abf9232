import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { IconButton } from '@/components/common/IconButton'
import { Row } from '@/components/common/Row'
import type { Booking } from '@/contract/bookings'
import { formatPhone } from '@/contract/contacts'
import { useOpenChat } from '@/hooks/chat/useOpenChat'
import { useMe } from '@/hooks/common/useMe'
import { useOnline } from '@/hooks/common/useOnline'
import { callPhone } from '@/lib/device/otherApps'

interface Props {
  booking: Booking
  /** Leaves out the avatar, so that a phone number fits inside a card. */
  narrow?: boolean
}

/** The other side of a booking, and the ways to reach them. */
export function Counterpart({ booking, narrow = false }: Props): ReactElement {
  const { propertyId, tenantId } = booking
  const isOwner = useMe().role === 'owner'
  const online = useOnline()
  const { name, phone } = isOwner ? booking.tenant : booking.owner
  const chat = useOpenChat(isOwner ? { propertyId, tenantId } : { propertyId })
  return (
    <Row
      leading={!narrow && <Avatar name={name} />}
      title={name}
      detail={phone && formatPhone(phone)}
      trailing={
        <View className="flex-row gap-1.5">
          <IconButton
            variant="soft"
            icon="chatbubble-outline"
            label={`Chat with ${name}`}
            disabled={!online}
            onPress={chat.run}
          />
          {!!phone && (
            <IconButton
              variant="soft"
              icon="call-outline"
              label={`Call ${name}`}
              onPress={() => callPhone(phone)}
            />
          )}
        </View>
      }
    />
  )
}
