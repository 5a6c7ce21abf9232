import union from 'lodash/union'
import type { ReactElement } from 'react'

import { ChoiceChips } from '@/components/common/Chip'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { announceFailure } from '@/lib/failures'
import { formatMinutes } from '@/lib/visits/times'

interface Props {
  title: string
  hint: string
  presets: number[]
  value: number
  onChange: (minutes: number) => Promise<void>
}

export function MinutesChoice({ title, hint, presets, value, onChange }: Props): ReactElement {
  const options = union(presets, [value])
    .sort((a, b) => a - b)
    .map((minutes) => ({ value: minutes, label: minutes ? formatMinutes(minutes) : 'None' }))
  const choose = (minutes: number): Promise<void> =>
    onChange(minutes).catch((error) => announceFailure(error, () => choose(minutes)))

  return (
    <Section ruled title={title}>
      <Text variant="detail" className="-mt-2">
        {hint}
      </Text>
      <ChoiceChips label={title} options={options} value={value} onChange={choose} />
    </Section>
  )
}
