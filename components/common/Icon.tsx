import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { colors, tones, type ColorName, type Tone } from '@/constants/theme'
import { cn } from '@/utils/classes'

export type IconName = keyof typeof Ionicons.glyphMap

interface Props {
  name: IconName
  size?: number
  color?: ColorName
}

/** Screen readers skip it: the words beside it, or its control's label, carry the meaning. */
export const Icon = ({ name, size = 20, color = 'ink' }: Props): ReactElement => (
  <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
    <Ionicons name={name} size={size} color={colors[color]} />
  </View>
)

interface TileProps {
  name: IconName
  tone?: Tone
  size?: number
  className?: string
}

/** An icon on a soft square, to lead a row or a card. */
export const IconTile = ({
  name,
  tone = 'neutral',
  size = 40,
  className
}: TileProps): ReactElement => (
  <View
    className={cn('items-center justify-center rounded-xl', className)}
    style={{ width: size, height: size, backgroundColor: colors[tones[tone].ground] }}>
    <Icon name={name} size={size / 2} color={tone === 'neutral' ? 'ink' : tones[tone].text} />
  </View>
)
