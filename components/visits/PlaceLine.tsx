import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Photo } from '@/components/common/Photo'
import { Text } from '@/components/common/Text'
import type { VisitedProperty } from '@/contract/visits'

interface Props {
  property: VisitedProperty
  /** The lines under the title. */
  children: ReactNode
}

export const PlaceLine = ({ property, children }: Props): ReactElement => (
  <View className="flex-row items-center gap-3">
    <Photo photo={property.cover} label="" className="h-16 w-16 rounded-xl" />
    <View className="flex-1 gap-0.5">
      <Text variant="strong" numberOfLines={2} className="leading-5">
        {property.title}
      </Text>
      {children}
    </View>
  </View>
)
