import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Marker, type LatLng, type MapMarkerProps } from 'react-native-maps'
import Svg, { Path } from 'react-native-svg'

import { Text } from '@/components/common/Text'
import { colors } from '@/constants/theme'

import { HERE_DOT, MARKER, PIN_TARGET, PIN_TEXT, type PinLook } from '../pinLooks'

const MIDDLE = { x: 0.5, y: 0.5 }

interface PinProps {
  coordinate: LatLng
  /** The clustering library hands this back with each member of a pressed cluster. */
  pinId?: string
  look: PinLook
  onPress: () => void
}

/** Android draws a marker as a picture. To change its look, give it a new key. */
export function PinMarker({ coordinate, look, onPress }: PinProps): ReactElement {
  const [isDrawn, setDrawn] = useState(false)
  return (
    <Marker
      stopPropagation
      coordinate={coordinate}
      anchor={MIDDLE}
      zIndex={look.isSelected ? 2 : 1}
      tracksViewChanges={!isDrawn}
      accessibilityLabel={look.label}
      onPress={onPress}>
      <View collapsable={false} style={PIN_TARGET} onLayout={() => setDrawn(true)}>
        <View style={look.bubble}>
          <Text allowFontScaling={false} style={{ ...PIN_TEXT, color: look.color }}>
            {look.text}
          </Text>
        </View>
      </View>
    </Marker>
  )
}

// These two take `at`, because the library clusters any child that has a `coordinate`.
export const HereMarker = ({ at }: { at: LatLng }): ReactElement => (
  <Marker coordinate={at} anchor={MIDDLE} tappable={false} accessibilityLabel="You are here">
    <View style={HERE_DOT} />
  </Marker>
)

type PropertyProps = { at: LatLng } & Pick<MapMarkerProps, 'draggable' | 'onDragEnd'>

export const PropertyMarker = ({ at, ...dragging }: PropertyProps): ReactElement => (
  <Marker
    {...dragging}
    stopPropagation
    coordinate={at}
    // Android anchors a marker by its foot, and iOS by its middle.
    centerOffset={{ x: 0, y: -MARKER.height / 2 }}
    accessibilityLabel={MARKER.label}>
    <Svg width={MARKER.width} height={MARKER.height}>
      <Path d={MARKER.outline} fill={colors.ink} stroke={colors.white} strokeWidth={2} />
      <Path d={MARKER.house} fill={colors.lamp} />
    </Svg>
  </Marker>
)
