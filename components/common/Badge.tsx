import type { ReactElement } from 'react'
import { View } from 'react-native'

import { colors, tones, type Tone } from '@/constants/theme'
import { cn } from '@/utils/classes'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'

export interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconName
  className?: string
}

export const Badge = ({ label, tone = 'neutral', icon, className }: BadgeProps): ReactElement => (
  <View
    className={cn(
      'max-w-full flex-row items-center gap-1 self-start rounded-lg px-2 py-1',
      className
    )}
    style={{ backgroundColor: colors[tones[tone].ground] }}>
    {icon && <Icon name={icon} size={13} color={tones[tone].text} />}
    <Text variant="caption" tone={tone} className="shrink font-semibold">
      {label}
    </Text>
  </View>
)
