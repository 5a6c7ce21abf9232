import type { ReactElement } from 'react'
import { View } from 'react-native'

import { downloadedLater, type StandinProps } from '@/components/common/downloadedLater'
import { Text } from '@/components/common/Text'

// It has no Retry button, because a still map takes no taps. Reconnecting tries again.
const Standin = ({ retry: hasFailed }: StandinProps): ReactElement => (
  <View className="flex-1 items-center justify-center p-4">
    {hasFailed && <Text variant="detail">The map could not be loaded. Check your connection.</Text>}
  </View>
)

export const MapSurface = downloadedLater(() => import('./leaflet/LeafletMap'), Standin)
