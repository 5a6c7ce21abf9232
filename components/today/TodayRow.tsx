import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import type { Tone } from '@/constants/theme'
import { openLink } from '@/lib/navigation'

export interface Remark {
  text: string
  tone?: Tone
}

interface Props {
  /** Stands before the row, in the day's schedule. */
  time?: string
  title: string
  detail: string
  remark?: Remark
  link: string
  action: ReactNode
}

/** One thing that needs someone. The row opens it, and the button beside it deals with it. */
export function TodayRow({ time, title, detail, remark, link, action }: Props): ReactElement {
  const [clock, ...suffix] = time?.split(' ') ?? []
  return (
    <View className="flex-row items-center gap-2 px-3">
      <Touchable
        aria-label={[time, title, detail, remark?.text].filter(Boolean).join(', ')}
        onPress={() => openLink(link)}
        className="flex-1 flex-row items-center gap-3 py-2.5">
        {!!clock && (
          <View className="min-w-11">
            <Text variant="strong">{clock}</Text>
            <Text variant="caption">{suffix.join(' ')}</Text>
          </View>
        )}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2} className="leading-5">
            {title}
          </Text>
          <Text variant="detail" numberOfLines={1}>
            {detail}
          </Text>
          {remark && (
            <Text variant="caption" tone={remark.tone} numberOfLines={2}>
              {remark.text}
            </Text>
          )}
        </View>
      </Touchable>
      <View className="max-w-[40%] py-1">{action}</View>
    </View>
  )
}
