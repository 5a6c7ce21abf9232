import type { ReactElement } from 'react'
import { View } from 'react-native'

import { IconTile, type IconName } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import type { Tone } from '@/constants/theme'
import { openLink } from '@/lib/navigation'

interface Props {
  label: string
  /** Undefined until it has loaded. */
  count: number | undefined
  icon: IconName
  tone: Tone
  alert?: string
  link: string
}

export const CountTile = ({ label, count, icon, tone, alert, link }: Props): ReactElement => (
  <Touchable
    aria-label={[`${label}: ${count ?? 'not loaded'}`, alert].filter(Boolean).join(', ')}
    onPress={() => openLink(link)}
    className="flex-1 justify-start gap-1 rounded-2xl border border-line p-4">
    <View className="flex-row items-center justify-between gap-1">
      <Text variant="display" className="shrink">
        {count?.toLocaleString('en-IN') ?? '–'}
      </Text>
      <IconTile name={icon} tone={count ? tone : 'neutral'} size={36} />
    </View>
    <Text variant="detail">{label}</Text>
    {!!alert && (
      <Text variant="label" tone="danger">
        {alert}
      </Text>
    )}
  </Touchable>
)
