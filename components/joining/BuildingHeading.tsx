import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Photo } from '@/components/common/Photo'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import type { Building } from '@/contract/joining'
import { useKeyboardOpen } from '@/hooks/common/useKeyboardOpen'

export function BuildingHeading({ building }: { building: Building }): ReactElement {
  const { title, area, city, cover } = building
  const keyboardOpen = useKeyboardOpen()
  return (
    <View className="gap-1">
      {cover && !keyboardOpen && (
        <Photo photo={cover} size="full" label="" className="mb-3 h-40 rounded-2xl" />
      )}
      <Text variant="display" role="heading">
        {title}
      </Text>
      <IconLine icon="location-outline" text={area ? `${area}, ${city}` : city} />
    </View>
  )
}
