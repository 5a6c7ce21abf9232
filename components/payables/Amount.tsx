import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import type { Tone } from '@/constants/theme'
import { formatRupees } from '@/contract/money'

interface Props {
  paise: number
  /** A word or two on where it stands, such as "Paid". */
  state?: string
  tone?: Tone
}

/** The end of a row about money. */
export const Amount = ({ paise, state, tone }: Props): ReactElement => (
  <View className="max-w-[50%] items-end">
    <Text variant="strong">{formatRupees(paise)}</Text>
    {!!state && (
      <Text variant="caption" tone={tone} className="text-right">
        {state}
      </Text>
    )}
  </View>
)

export const Total = ({ label, paise, state }: Props & { label: string }): ReactElement => (
  <View accessible className="gap-0.5 rounded-2xl bg-surface p-4">
    <Text variant="detail">{label}</Text>
    <Text variant="display">{formatRupees(paise)}</Text>
    {!!state && <Text variant="detail">{state}</Text>}
  </View>
)
