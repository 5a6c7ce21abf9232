import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/common/Icon'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { formatRupees } from '@/contract/money'
import type { Property, PropertyType } from '@/contract/properties'
import { placeOf, rentUnitOf, sizeOf, TYPE_NAMES } from '@/lib/listings/wording'

import { ListingBadges } from '../ListingBadges'
import { NightlyRate } from '../NightlyRate'

const TYPE_ICONS: Record<PropertyType, IconName> = {
  pg: 'people-outline',
  flat: 'business-outline',
  house: 'home-outline',
  mansion: 'diamond-outline'
}

interface TileProps {
  icon: IconName
  label: string
  value: string
}

const FactTile = ({ icon, label, value }: TileProps): ReactElement => (
  <View className="grow rounded-2xl bg-surface p-3">
    <View className="items-start pb-1.5">
      <Icon name={icon} />
    </View>
    <Text variant="caption">{label}</Text>
    <Text variant="label">{value}</Text>
  </View>
)

export const Overview = ({ listing }: { listing: Property }): ReactElement => (
  <View className="gap-3">
    <ListingBadges listing={listing} />
    <View className="gap-1">
      <Text variant="title" role="heading" aria-level={2}>
        {listing.title}
      </Text>
      <IconLine icon="location-outline" text={placeOf(listing)} />
    </View>
    <View>
      <Text variant="display">
        {formatRupees(listing.rentMonthly)}
        <Text className="font-normal tracking-normal text-muted">{rentUnitOf(listing)}</Text>
      </Text>
      <NightlyRate listing={listing} className="text-muted" />
    </View>
    <View className="flex-row flex-wrap gap-2">
      <FactTile icon={TYPE_ICONS[listing.type]} label="Type" value={TYPE_NAMES[listing.type]} />
      <FactTile icon="bed-outline" label="Size" value={sizeOf(listing)} />
      <FactTile
        icon="wallet-outline"
        label="Deposit"
        value={listing.deposit ? formatRupees(listing.deposit) : 'None'}
      />
    </View>
  </View>
)
