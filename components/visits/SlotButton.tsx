import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import type { Tone } from '@/constants/theme'
import { clockTime } from '@/lib/visits/times'
import { cn } from '@/utils/classes'

export interface SlotRemark {
  text: string
  tone: Tone
}

interface Props {
  start: string
  remark?: SlotRemark
  selected: boolean
  /** Without it, the slot only marks a time that is taken. */
  onPress?: () => void
}

const BOX = 'min-h-11 grow items-center justify-center rounded-xl border px-0.5 py-0.5'

export function SlotButton({ start, remark, selected, onPress }: Props): ReactElement {
  const words = (
    <>
      <Text variant="label" className={cn('text-center', selected && 'text-white')}>
        {clockTime(start)}
      </Text>
      {remark && (
        <Text
          variant="caption"
          tone={selected ? undefined : remark.tone}
          className={cn('text-center leading-[14px]', selected && 'text-line')}>
          {remark.text}
        </Text>
      )}
    </>
  )
  if (!onPress) return <View className={cn(BOX, 'border-accent-soft bg-accent-soft')}>{words}</View>
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={[clockTime(start), remark?.text].filter(Boolean).join(', ')}
      onPress={onPress}
      className={cn(BOX, selected ? 'border-ink bg-ink' : 'border-outline/60 bg-white')}>
      {words}
    </Touchable>
  )
}
