import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Photo } from '@/components/common/Photo'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { colors } from '@/constants/theme'
import { distanceKm, type Point } from '@/contract/geo'
import { formatRupees } from '@/contract/money'
import type { PropertySummary } from '@/contract/properties'
import { kindOf, placeOf, rentUnitOf, spokenSummary } from '@/lib/listings/wording'
import { openLink } from '@/lib/navigation'

import { ListingBadges } from '../ListingBadges'
import { NightlyRate } from '../NightlyRate'

// Dark enough under the caption for white text on the whitest photo.
const SCRIM = [`${colors.night}00`, `${colors.night}a6`, `${colors.night}e6`] as const

interface Props {
  listing: PropertySummary
  /** Where the tenant is, in a search near them. */
  from?: Point
}

export const FeedItem = ({ listing, from }: Props): ReactElement => (
  <Touchable
    aria-label={spokenSummary(listing)}
    onPress={() => openLink(`/properties/${listing.id}`)}
    className="min-h-[340px] justify-between bg-night active:opacity-90">
    <Photo photo={listing.cover} size="full" label="" className="absolute inset-0" />
    <ListingBadges listing={listing} className="p-4" />
    <View className="gap-0.5 px-4 pb-4 pt-14">
      <LinearGradient colors={SCRIM} locations={[0, 0.42, 1]} style={StyleSheet.absoluteFill} />
      <Text variant="heading" numberOfLines={2} className="text-white">
        {listing.title}
      </Text>
      <Text variant="detail" numberOfLines={1} className="text-white">
        {from && `${distanceKm(from, listing).toFixed(1)} km away · `}
        {placeOf(listing)}
      </Text>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="title" className="text-white">
          {formatRupees(listing.rentMonthly)}
          <Text className="text-sm font-normal text-white">{rentUnitOf(listing)}</Text>
        </Text>
        <Text variant="label" className="text-white">
          {kindOf(listing)}
        </Text>
      </View>
      <NightlyRate listing={listing} variant="label" className="text-white" />
    </View>
  </Touchable>
)
