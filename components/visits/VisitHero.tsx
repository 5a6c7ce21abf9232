import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { colors, tones } from '@/constants/theme'
import { dayOf, MINUTE } from '@/contract/time'
import { SLOT_MINUTES, visitPath, type Visit, type VisitSide } from '@/contract/visits'
import { useNow } from '@/hooks/common/useNow'
import { openLink } from '@/lib/navigation'
import { clockTime, dayAndTime, dayHeading, formatMinutes, mainTime } from '@/lib/visits/times'
import { firstName, lookOf, whyEnded } from '@/lib/visits/wording'
import { cn } from '@/utils/classes'

import { absenceLines, moveLine, signalLine } from './news'

function outlookOf(visit: Visit, side: VisitSide, now: number): string | null {
  const { status, slotStart, counterpart } = visit
  const name = firstName(counterpart.name)
  if (status === 'pending') {
    return side === 'tenant'
      ? `Request sent. We will tell you when ${name} answers.`
      : `${name} is waiting for your answer.`
  }
  if (status !== 'confirmed') return whyEnded(visit, side)
  const minutes = Math.ceil((Date.parse(slotStart) - now) / MINUTE)
  if (minutes <= 0) return `Happening now, with ${name}.`
  return dayOf(slotStart) === dayOf(now)
    ? `${name} expects you in ${formatMinutes(minutes)}.`
    : `${SLOT_MINUTES} minutes with ${name}.`
}

/** The time and where the visit stands, in its status's colour. */
export function VisitHero({ visit, side }: { visit: Visit; side: VisitSide }): ReactElement {
  const { label, tone, icon } = lookOf(visit)
  const first = mainTime(visit)
  const outlook = outlookOf(visit, side, useNow())
  const news = [signalLine(visit, side) ?? [], absenceLines(visit, side)].flat()
  const { related } = visit
  const move = moveLine(visit)

  return (
    <View className="gap-2 rounded-3xl p-5" style={{ backgroundColor: colors[tones[tone].ground] }}>
      <View className="flex-row items-center gap-1.5" aria-live="polite">
        <Icon name={icon} size={18} color={tones[tone].text} />
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
      </View>
      <View>
        <Text variant="display" className={cn(visit.ending && 'text-muted line-through')}>
          {clockTime(first)}
        </Text>
        <Text variant="strong">{dayHeading(dayOf(first))}</Text>
        {side === 'tenant' &&
          visit.choices.slice(1).map(({ start }) => (
            <Text key={start} variant="detail">
              or {dayAndTime(start)}
            </Text>
          ))}
      </View>
      {!!outlook && <Text className="text-sm">{outlook}</Text>}
      {news.map((line) => (
        <IconLine key={line.text} {...line} />
      ))}
      {related && move && (
        <Touchable
          onPress={() => openLink(visitPath(related.id))}
          className="flex-row items-center justify-between gap-2 rounded-xl bg-white px-3 py-2">
          <IconLine {...move} />
          <Icon name="chevron-forward" size={16} color="outline" />
        </Touchable>
      )}
    </View>
  )
}
