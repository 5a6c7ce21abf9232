import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/common/Badge'
import type { PropertySummary } from '@/contract/properties'
import { availabilityWording } from '@/lib/listings/wording'
import { cn } from '@/utils/classes'

interface Props {
  listing: Pick<PropertySummary, 'status' | 'availability' | 'verified'>
  className?: string
}

export const ListingBadges = ({ listing, className }: Props): ReactElement => (
  <View className={cn('flex-row flex-wrap gap-2', className)}>
    <Badge {...availabilityWording(listing)} />
    {listing.verified && <Badge label="Verified" tone="info" icon="shield-checkmark" />}
  </View>
)
