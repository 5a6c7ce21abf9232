import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Icon, type IconName } from '@/components/common/Icon'
import { Rows } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { tones, type Tone } from '@/constants/theme'
import { MAX_SECTION_COUNT } from '@/contract/today'
import { cn } from '@/utils/classes'

interface Props {
  title: string
  icon: IconName
  tone: Tone
  count: number
  /** Offered when there are more than the rows given. */
  onSeeAll: () => void
  children: ReactElement[]
}

export function TodaySection({
  title,
  icon,
  tone,
  count,
  onSeeAll,
  children
}: Props): ReactElement | null {
  if (!children.length) return null
  const total = count < MAX_SECTION_COUNT ? `${count}` : `${MAX_SECTION_COUNT - 1}+`
  const isUrgent = tone === 'danger'
  return (
    <View role="group" aria-label={title} className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={18} color={tones[tone].text} />
        <Text variant="heading" role="heading" aria-level={2} className="flex-1">
          {title}
        </Text>
        {count > children.length && (
          <Button
            small
            variant="link"
            label={`See all ${total}`}
            spokenLabel={`${title}: see all ${total}`}
            onPress={onSeeAll}
            className="-my-2 -mr-2"
          />
        )}
      </View>
      <View className={cn('rounded-2xl border', isUrgent ? 'border-danger' : 'border-line')}>
        <Rows>{children}</Rows>
      </View>
    </View>
  )
}
