import capitalize from 'lodash/capitalize'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { IconLine } from '@/components/common/Row'
import type { Gap } from '@/lib/visits/day'
import { formatMinutes } from '@/lib/visits/times'
import { formatGap, formatKm } from '@/lib/visits/wording'

/** The time between two visits, and the journey that must fit into it. */
export function GapLine({ minutesFree, trip }: Gap): ReactElement {
  const journey = trip && `${formatKm(trip.km)} · about ${formatMinutes(trip.minutesNeeded)}`
  return (
    <View className="ml-[17px] gap-0.5 border-l-2 border-line py-2 pl-[29px]">
      {minutesFree < 0 ? (
        <IconLine icon="warning" tone="warning" text="Both are at the same time" />
      ) : (
        <IconLine icon="time-outline" text={capitalize(formatGap({ minutesFree }))} />
      )}
      {journey &&
        (trip.isTight ? (
          <IconLine icon="warning" tone="warning" text={`${journey}. Hard to reach`} />
        ) : (
          <IconLine icon="car-outline" text={journey} />
        ))}
    </View>
  )
}
