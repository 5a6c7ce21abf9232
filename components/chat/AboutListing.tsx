import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Photo } from '@/components/common/Photo'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import type { Conversation } from '@/contract/chat'
import { rentOf } from '@/lib/listings/wording'
import { openLink } from '@/lib/navigation'

const STRIP = 'flex-row items-center gap-3 border-b border-line px-4 py-2'

/** The listing that the conversation is about. */
export function AboutListing({ conversation }: { conversation: Conversation }): ReactElement {
  const { listing, propertyId, propertyTitle } = conversation
  const facts = (
    <>
      <Photo photo={listing?.cover} label="" className="h-11 w-11 rounded-xl" />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {propertyTitle}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {listing ? `${rentOf(listing)} · ${listing.place}` : 'No longer listed'}
        </Text>
      </View>
    </>
  )
  if (!listing) return <View className={STRIP}>{facts}</View>
  return (
    <Touchable
      aria-label={`Open listing ${propertyTitle}`}
      onPress={() => openLink(`/properties/${propertyId}`)}
      className={STRIP}>
      {facts}
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  )
}
