import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import type { Visit } from '@/contract/visits'
import { useMe } from '@/hooks/common/useMe'
import { describeEvent } from '@/lib/visits/wording'
import { cn } from '@/utils/classes'

export function VisitHistory({ visit }: { visit: Visit }): ReactElement {
  const me = useMe()
  return (
    <Section ruled title="History">
      <View role="list" aria-label="History">
        {visit.history.map((event, index) => {
          const { title, lines, when } = describeEvent(event, me.id)
          const isLast = index === visit.history.length - 1
          return (
            <View key={index} role="listitem" className="flex-row gap-3">
              <View className="items-center gap-1 pt-1.5">
                <View
                  className={cn('h-2.5 w-2.5 rounded-full', isLast ? 'bg-ink' : 'bg-outline')}
                />
                {!isLast && <View className="w-0.5 flex-1 rounded-full bg-line" />}
              </View>
              <View className={cn('flex-1', !isLast && 'pb-4')}>
                <Text variant="label">{title}</Text>
                {lines.map((line) => (
                  <Text key={line} className="text-sm">
                    {line}
                  </Text>
                ))}
                <Text variant="caption">{when}</Text>
              </View>
            </View>
          )
        })}
      </View>
    </Section>
  )
}
