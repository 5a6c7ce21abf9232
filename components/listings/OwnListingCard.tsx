import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Photo } from '@/components/common/Photo'
import { Text } from '@/components/common/Text'
import type { PropertySummary } from '@/contract/properties'
import { kindOf, rentOf, spokenSummary } from '@/lib/listings/wording'
import { openLink } from '@/lib/navigation'

import { ListingBadges } from './ListingBadges'

export const OwnListingCard = ({ listing }: { listing: PropertySummary }): ReactElement => (
  <Card
    label={spokenSummary(listing)}
    onPress={() => openLink(`/properties/${listing.id}`)}
    className="flex-row items-center gap-3 p-2">
    <Photo photo={listing.cover} label="" className="h-[88px] w-20 rounded-xl" />
    <View className="flex-1">
      <Text variant="strong" numberOfLines={1} className="leading-5">
        {listing.title}
      </Text>
      <Text variant="detail" numberOfLines={1}>
        {kindOf(listing)} · {listing.area ?? listing.city}
      </Text>
      <Text variant="label" numberOfLines={1}>
        {rentOf(listing)}
      </Text>
      <ListingBadges listing={listing} className="gap-1 pt-1" />
    </View>
  </Card>
)
