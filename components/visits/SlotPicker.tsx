import union from 'lodash/union'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { dayOf, formatDay, instantAt, timeOf } from '@/contract/time'
import type { SlotDays } from '@/contract/visits'
import type { TimeChoice } from '@/hooks/visits/useTimeChoice'
import { plural } from '@/utils/text'
import { formatNearDay } from '@/utils/time'

import { DayStrip } from './DayStrip'
import { SlotButton, type SlotRemark } from './SlotButton'

const PARTS_OF_DAY = [
  { name: 'Morning', icon: 'partly-sunny-outline', from: '00:00', to: '12:00' },
  { name: 'Afternoon', icon: 'sunny-outline', from: '12:00', to: '17:00' },
  { name: 'Evening', icon: 'moon-outline', from: '17:00', to: '24:00' }
] as const

interface Props {
  days: SlotDays['days']
  choice: TimeChoice
  onPick: (start: string) => void
  remarkOn?: (start: string) => SlotRemark | undefined
  /** The starts of the person's own visits, which are shown even where they are not free. */
  ownStarts?: string[]
  /** Stands between the day's name and its slots. */
  children?: ReactNode
}

function NoFreeTimes({ days, choice }: Pick<Props, 'days' | 'choice'>): ReactElement {
  const open = days.filter(({ times }) => times.length)
  const next = open.find(({ date }) => date > choice.date) ?? open.at(-1)
  return (
    <View className="items-center gap-1 rounded-2xl bg-surface p-5">
      <Text variant="strong">No free times {next ? 'on this day' : 'in the next 14 days'}</Text>
      {next && (
        <Button
          small
          variant="link"
          label={`See ${formatNearDay(next.date)}`}
          onPress={() => choice.showDay(next.date)}
        />
      )}
    </View>
  )
}

export function SlotPicker({
  days,
  choice,
  onPick,
  remarkOn,
  ownStarts = [],
  children
}: Props): ReactElement {
  const { date } = choice
  const { times: free = [], placesLeft } = days.find((day) => day.date === date) ?? {}
  const ownOn = (day: string): string[] => ownStarts.filter((start) => dayOf(start) === day)
  const shown = free.length ? union(free, ownOn(date).map(timeOf)).sort() : []

  function slot(time: string): ReactElement {
    const start = instantAt(date, time).toISOString()
    const left = placesLeft?.[free.indexOf(time)]
    const places = left
      ? ({ text: `${plural(left, 'place')} left`, tone: 'neutral' } as const)
      : undefined
    const pick = (): void => {
      choice.showDay(date)
      onPick(start)
    }
    return (
      <View key={time} className="w-1/3 p-1">
        <SlotButton
          start={start}
          remark={remarkOn?.(start) ?? places}
          selected={choice.times.includes(start)}
          onPress={free.includes(time) ? pick : undefined}
        />
      </View>
    )
  }

  return (
    <View className="gap-4">
      <DayStrip
        value={date}
        onChange={choice.showDay}
        days={days.map((day) => ({
          date: day.date,
          caption: day.times.length ? `${day.times.length} free` : 'None',
          isEmpty: !day.times.length,
          mark: ownOn(day.date).length ? 'you have another visit' : undefined
        }))}
      />
      <Text variant="heading" role="heading" aria-level={2}>
        {formatDay(date, 'dddd, D MMMM')}
      </Text>
      {children}
      {!free.length && <NoFreeTimes days={days} choice={choice} />}
      {PARTS_OF_DAY.map(({ name, icon, from, to }) => {
        const times = shown.filter((time) => time >= from && time < to)
        return times.length ? (
          <View key={name} role="group" aria-label={name} className="gap-2">
            <IconLine icon={icon} text={name} />
            <View className="-m-1 flex-row flex-wrap">{times.map(slot)}</View>
          </View>
        ) : null
      })}
    </View>
  )
}
