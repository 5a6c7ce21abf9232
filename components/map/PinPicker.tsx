import isEqual from 'lodash/isEqual'
import round from 'lodash/round'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Callout } from '@/components/common/Callout'
import { Text } from '@/components/common/Text'
import type { Point } from '@/contract/geo'
import { boundsAround } from '@/contract/map'
import { PRECISION_RADIUS_KM, type Precision } from '@/contract/places'
import { readPosition } from '@/lib/map/position'
import { cn } from '@/utils/classes'

import { MapButton } from './MapButton'
import { MapFrame } from './MapFrame'

const PLACED_RADIUS_KM = 1.5
// About a metre.
const DECIMALS = 5

const ROUGHLY: Record<Precision, string> = {
  area: 'in the middle of the area',
  'postal-code': 'in the middle of the PIN code',
  city: 'only in the middle of the city',
  district: 'only in the nearest big town'
}

interface Props {
  point: Point | null
  /** How rough the point is while it is the geocoder's. Null once the owner has placed it. */
  precision?: Precision | null
  /** Why the pin looks wrong. It takes the place of the hint. */
  warning?: string
  onChange: (point: Point) => void
  className?: string
}

function hintFor({ point, precision }: Pick<Props, 'point' | 'precision'>): string {
  if (!point) return 'Fill in the address, or tap the map to place the pin.'
  return precision
    ? `The pin is ${ROUGHLY[precision]}. Drag it, or tap where the property is.`
    : 'Tenants get directions to this pin. Drag it or tap the map to move it.'
}

const rounded = ({ lat, lng }: Point): Point => ({
  lat: round(lat, DECIMALS),
  lng: round(lng, DECIMALS)
})

export function PinPicker({ point, precision, warning, onChange, className }: Props): ReactElement {
  // The map follows a point that comes from outside, and holds still under the owner's finger.
  const [byHand, setByHand] = useState<Point | null>(null)
  const radiusKm = precision ? PRECISION_RADIUS_KM[precision] : PLACED_RADIUS_KM
  const frame = point && !isEqual(rounded(point), byHand) ? boundsAround(point, radiusKm) : null

  function place(at: Point): void {
    setByHand(rounded(at))
    onChange(rounded(at))
  }

  async function placeHere(): Promise<void> {
    const position = await readPosition('building', 'Tap the map to place the pin instead.')
    if (typeof position !== 'string') onChange(rounded(position))
  }

  return (
    <View className={cn('gap-2', className)}>
      <MapFrame
        mode="place"
        marker={point}
        frame={frame}
        onPoint={place}
        className="h-[260px] rounded-2xl border border-line">
        <MapButton icon="locate" label="Use my location" onPress={placeHere} />
      </MapFrame>
      <View aria-live="polite">
        {warning ? (
          <Callout
            tone="warning"
            title={warning}
            message="Tenants get directions to it. Drag it, or tap where the property is."
          />
        ) : (
          <Text variant="detail">{hintFor({ point, precision })}</Text>
        )}
      </View>
    </View>
  )
}
