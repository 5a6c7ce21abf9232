import type { ReactElement } from 'react'
import { View } from 'react-native'

import { IconLine } from '@/components/common/Row'
import { dayOf } from '@/contract/time'
import { tripBetween, type VisitSummary } from '@/contract/visits'
import { stopOf } from '@/lib/visits/day'
import { formatMinutes, mainTime } from '@/lib/visits/times'
import { firstName, formatGap, formatKm } from '@/lib/visits/wording'

interface Props extends Record<'from' | 'to', VisitSummary> {
  /** Says whose journey it is, on a day with several hosts. */
  named?: boolean
}

/** The journey between two visits of one day, when one person goes from one place to the other. */
export function TripLine({ from, to, named = false }: Props): ReactElement | null {
  const isSameDay = dayOf(mainTime(from)) === dayOf(mainTime(to))
  if (!isSameDay || from.propertyId === to.propertyId || from.ending || to.ending) return null
  if (from.isVideo || to.isVideo) return null
  if (to.side === 'owner' && from.hostId !== to.hostId) return null
  const who = named ? `${to.isHost ? 'You' : firstName(to.hostName)}: ` : ''
  const trip = tripBetween(stopOf(from), stopOf(to))
  const journey = `${who}${formatKm(trip.km)} · about ${formatMinutes(trip.minutesNeeded)}`
  return (
    <View className="-mt-1 px-3">
      {trip.isTight ? (
        <IconLine icon="warning" tone="warning" text={`${journey}, with ${formatGap(trip)}`} />
      ) : (
        <IconLine icon="car-outline" text={journey} />
      )}
    </View>
  )
}
