import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { colors, tones, type Tone } from '@/constants/theme'
import { useOnline } from '@/hooks/common/useOnline'

import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface Props {
  tone?: Tone
  icon?: IconName
  title?: string
  message?: string
  children?: ReactNode
}

/** A tinted note within a screen. In the danger tone, a screen reader announces it. */
export const Callout = ({ tone = 'info', icon, title, message, children }: Props): ReactElement => (
  <View
    role={tone === 'danger' ? 'alert' : undefined}
    className="flex-row gap-2.5 rounded-2xl p-3"
    style={{ backgroundColor: colors[tones[tone].ground] }}>
    <Icon
      name={
        icon ?? (tone === 'danger' || tone === 'warning' ? 'alert-circle' : 'information-circle')
      }
      color={tones[tone].text}
    />
    <View className="flex-1 gap-1">
      {!!title && (
        <Text variant="label" tone={tone}>
          {title}
        </Text>
      )}
      {!!message && <Text className="text-sm">{message}</Text>}
      {children}
    </View>
  </View>
)

/** Says why a button is disabled, and only while the app is offline. */
export const OfflineNote = ({ reason }: { reason: string }): ReactElement | null =>
  useOnline() ? null : <Callout tone="warning" icon="cloud-offline" message={reason} />
