import sum from 'lodash/sum'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { colors, tones, type Tone } from '@/constants/theme'
import { initialsOf } from '@/utils/text'

import { Icon } from './Icon'
import { Text } from './Text'

const PALETTE: Tone[] = ['info', 'success', 'warning', 'accent']

/** Initials, in a colour that stays the same for each name. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const tone =
    PALETTE[sum([...name].map((letter) => letter.charCodeAt(0))) % PALETTE.length] ?? 'neutral'
  const initials = initialsOf(name)
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[tones[tone].ground] }}>
      {initials ? (
        <Text
          tone={tone}
          allowFontScaling={false}
          className="font-bold"
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={tones[tone].text} />
      )}
    </View>
  )
}
