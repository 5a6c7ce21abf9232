import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Photo } from '@/components/common/Photo'
import { Text } from '@/components/common/Text'
import type { PropertySummary } from '@/contract/properties'
import { placeOf, rentOf } from '@/lib/listings/wording'

import { NightlyRate } from './NightlyRate'

/** Says which listing a screen is about. */
export const ListingStrip = ({ listing }: { listing: PropertySummary }): ReactElement => (
  <View className="flex-row items-center gap-3">
    <Photo photo={listing.cover} label="" className="h-[72px] w-[72px] rounded-xl" />
    <View className="flex-1 gap-0.5">
      <Text variant="strong" numberOfLines={2} className="leading-5">
        {listing.title}
      </Text>
      <Text variant="detail" numberOfLines={1}>
        {placeOf(listing)}
      </Text>
      <Text variant="label">{rentOf(listing)}</Text>
      <NightlyRate listing={listing} variant="detail" />
    </View>
  </View>
)
