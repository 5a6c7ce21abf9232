import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { encode } from 'uqr'

import { colors } from '@/constants/theme'
import { QR_OPTIONS } from '@/lib/poster'

const SIDE = 220

export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { size, data } = encode(text, QR_OPTIONS)
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))
  )
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join('')} fill={colors.night} />
      </Svg>
    </View>
  )
}
