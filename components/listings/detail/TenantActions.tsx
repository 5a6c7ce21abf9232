import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Button, ButtonRow } from '@/components/common/Button'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import type { Property } from '@/contract/properties'
import { useOpenChat } from '@/hooks/chat/useOpenChat'
import { FULLY_OCCUPIED } from '@/lib/bookings/wording'
import { openLink } from '@/lib/navigation'

export function MeetTheOwner({ listing }: { listing: Property }): ReactElement {
  const chat = useOpenChat({ propertyId: listing.id })
  return (
    <Section ruled className="flex-row flex-wrap items-center">
      <Avatar name={listing.ownerName} size={44} />
      <View className="grow basis-28">
        <Text variant="strong" className="leading-5">
          {listing.ownerName}
        </Text>
        <Text variant="detail">Owner</Text>
      </View>
      <Button
        small
        needsNetwork
        variant="soft"
        icon="chatbubble-outline"
        label="Chat with owner"
        onPress={chat.run}
        className="grow"
      />
    </Section>
  )
}

export function VisitOrBook({ listing }: { listing: Property }): ReactElement {
  const { id, status, availability } = listing
  const isClosed = status !== 'available'
  const isUnavailable = isClosed || availability.state === 'unavailable'
  return (
    <>
      {isUnavailable && (
        <Text variant="detail" className="text-center">
          {isClosed ? 'The owner is not taking visits or bookings for now.' : FULLY_OCCUPIED}
        </Text>
      )}
      <ButtonRow>
        <Button
          needsNetwork
          variant="outline"
          label="Schedule visit"
          disabled={isClosed}
          onPress={() => openLink(`/properties/${id}/visit`)}
        />
        <Button
          needsNetwork
          label="Book now"
          disabled={isUnavailable}
          onPress={() => openLink(`/properties/${id}/book`)}
        />
      </ButtonRow>
    </>
  )
}
