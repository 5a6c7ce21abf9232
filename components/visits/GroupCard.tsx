import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import type { RequestGroup, VisitSummary } from '@/contract/visits'
import { dayAndTime } from '@/lib/visits/times'
import { firstName } from '@/lib/visits/wording'
import { plural } from '@/utils/text'

import type { Answering } from './useAnswering'

interface Props {
  group: RequestGroup
  /** Any of its requests. */
  visit: VisitSummary
  answering: Answering
}

/** With more requests than places, those who asked first get them. */
export function GroupCard({ group, visit, answering }: Props): ReactElement {
  const { title, slotStart, placesLeft, requests } = group
  const fitting = requests.slice(0, placesLeft)
  const label = fitting.length < requests.length ? `Confirm the first ${placesLeft}` : 'Confirm all'
  const time = dayAndTime(slotStart)
  return (
    <View className="gap-3 rounded-2xl bg-accent-soft p-4">
      <View className="flex-row gap-3">
        <Icon name="people" color="accent" />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">
            {requests.length} asked for {time}
          </Text>
          <Text numberOfLines={2} className="text-sm">
            {title} · {plural(placesLeft, 'place')} left
          </Text>
          <Text variant="detail" numberOfLines={3}>
            {fitting.map(({ name }) => firstName(name)).join(', ')}
          </Text>
        </View>
      </View>
      <Button
        small
        needsNetwork
        label={label}
        spokenLabel={`${label}, ${time}, ${title}`}
        disabled={!!answering.check(visit, slotStart).whyNot}
        onPress={() =>
          answering.confirm(
            visit,
            slotStart,
            fitting.map(({ id }) => id)
          )
        }
      />
    </View>
  )
}
