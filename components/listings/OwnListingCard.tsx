import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { IconButton } from '@/components/common/IconButton'
import { Photo } from '@/components/common/Photo'
import { Text } from '@/components/common/Text'
import type { PropertySummary } from '@/contract/properties'
import { kindOf, placeOf, rentOf, spokenSummary } from '@/lib/listings/wording'
import { openLink } from '@/lib/navigation'

import { ListingBadges } from './ListingBadges'
import { NightlyRate } from './NightlyRate'

interface Props {
  listing: PropertySummary
  onDelete: () => void
}

export function OwnListingCard({ listing, onDelete }: Props): ReactElement {
  const { title } = listing
  const link = `/properties/${listing.id}`
  return (
    <Card
      label={spokenSummary(listing)}
      onPress={() => openLink(link)}
      className="gap-0 p-0"
      actions={
        <View className="flex-row gap-2">
          <Button
            small
            variant="soft"
            icon="create-outline"
            label="Edit"
            spokenLabel={`Edit ${title}`}
            onPress={() => openLink(`${link}/edit`)}
            className="grow gap-1.5 px-2"
          />
          <Button
            small
            variant="soft"
            icon="calendar-outline"
            label="Visit settings"
            spokenLabel={`Visit settings of ${title}`}
            onPress={() => openLink(`${link}/visit-settings`)}
            className="shrink grow gap-1.5 px-2"
          />
          <IconButton
            variant="soft"
            icon="trash-outline"
            label={`Delete ${title}`}
            onPress={onDelete}
            className="rounded-xl"
          />
        </View>
      }>
      <Photo photo={listing.cover} size="full" label="" className="h-44" />
      <ListingBadges listing={listing} className="absolute left-3 right-3 top-3" />
      <View className="gap-0.5 px-4 py-3">
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="detail" numberOfLines={2}>
          {kindOf(listing)} · {placeOf(listing)}
        </Text>
        <Text variant="strong">{rentOf(listing)}</Text>
        <NightlyRate listing={listing} variant="detail" />
      </View>
    </Card>
  )
}
