import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'

/** The heading of a step on the way in. */
export const Welcome = ({ title, message }: { title: string; message: string }): ReactElement => (
  <View className="gap-1 pb-1">
    <Text variant="display" role="heading">
      {title}
    </Text>
    <Text className="text-muted">{message}</Text>
  </View>
)
