import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Photo } from '@/components/common/Photo'
import { Text } from '@/components/common/Text'
import type { BookedProperty } from '@/contract/bookings'
import { placeOf } from '@/lib/listings/wording'

interface Props {
  property: BookedProperty
  /** In place of the area and the city. */
  detail?: string
  children?: ReactNode
}

export const BookedPlace = ({ property, detail, children }: Props): ReactElement => (
  <View className="flex-row items-center gap-3">
    <Photo photo={property.cover} label="" className="h-[72px] w-[72px] rounded-xl" />
    <View className="flex-1 gap-0.5">
      <Text variant="strong" numberOfLines={2} className="leading-5">
        {property.title}
      </Text>
      <Text variant="detail">{detail ?? placeOf(property)}</Text>
      {children}
    </View>
  </View>
)
