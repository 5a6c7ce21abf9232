import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { Point } from '@/contract/geo'
import { boundsAround } from '@/contract/map'
import { openDirections } from '@/lib/device/otherApps'

import { MapButton } from './MapButton'
import { MapFrame } from './MapFrame'

// Far enough out to show the neighbouring areas' names.
const SURROUNDINGS_KM = 1.8

interface Props {
  point: Point
  /** The place, for a screen reader. */
  label: string
  className?: string
}

export const PinMap = ({ point: { lat, lng }, label, className }: Props): ReactElement => (
  <View className={className}>
    <View accessible role="img" aria-label={`Map of ${label}`}>
      <MapFrame
        mode="still"
        marker={{ lat, lng }}
        frame={boundsAround({ lat, lng }, SURROUNDINGS_KM)}
        className="h-[200px] rounded-2xl border border-line"
      />
    </View>
    <MapButton icon="navigate" label="Directions" onPress={() => openDirections({ lat, lng })} />
  </View>
)
