import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { colors, tones } from '@/constants/theme'
import { dayOf, MINUTE } from '@/contract/time'
import { SLOT_MINUTES, visitPath, type Visit } from '@/contract/visits'
import { useMe } from '@/hooks/common/useMe'
import { useNow } from '@/hooks/common/useNow'
import { openLink } from '@/lib/navigation'
import { clockTime, dayAndTime, dayHeading, formatMinutes, mainTime } from '@/lib/visits/times'
import { firstName, shownBy, statusLookOf, whyEnded } from '@/lib/visits/wording'
import { cn } from '@/utils/classes'

import { moveLine, noShowLines, signalLine } from './statusLines'

function summaryOf(visit: Visit, readerId: string, now: number): string | null {
  const { status, slotStart, counterpart, side, hostName } = visit
  const name = firstName(counterpart.name)
  if (status === 'pending') {
    return side === 'tenant'
      ? `Request sent. We will tell you when ${name} answers.`
      : `${name} is waiting for your answer.`
  }
  if (status !== 'confirmed') return whyEnded(visit, readerId)
  if (visit.isVideo) {
    if (side === 'tenant') return `${name} will ring your number.`
    return shownBy(visit) ? `${firstName(hostName)} rings ${name}.` : `${name} expects your call.`
  }
  if (shownBy(visit)) return `${firstName(hostName)} shows ${name} around.`
  const minutes = Math.ceil((Date.parse(slotStart) - now) / MINUTE)
  if (minutes <= 0) return `Happening now, with ${name}.`
  return dayOf(slotStart) === dayOf(now)
    ? `${name} expects you in ${formatMinutes(minutes)}.`
    : `${SLOT_MINUTES} minutes with ${name}.`
}

/** The time and where the visit stands, in its status's colour. */
export function VisitHero({ visit }: { visit: Visit }): ReactElement {
  const { label, tone, icon } = statusLookOf(visit)
  const first = mainTime(visit)
  const summary = summaryOf(visit, useMe().id, useNow())
  const lines = [signalLine(visit) ?? [], noShowLines(visit)].flat()
  const { related, side } = visit
  const move = moveLine(visit)

  return (
    <View className="gap-2 rounded-3xl p-5" style={{ backgroundColor: colors[tones[tone].ground] }}>
      <View className="flex-row items-center gap-1.5" aria-live="polite">
        <Icon name={icon} size={18} color={tones[tone].text} />
        <Text variant="strong" tone={tone}>
          {visit.isVideo ? `Video call · ${label}` : label}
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
      {!!summary && <Text className="text-sm">{summary}</Text>}
      {lines.map((line) => (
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
