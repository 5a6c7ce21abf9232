import { Fragment, type ReactElement } from 'react'
import { View } from 'react-native'

import { Badge } from '@/components/common/Badge'
import { Icon } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { Row } from '@/components/common/Row'
import { ScrollBody } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { MapFrame } from '@/components/map/MapFrame'
import { boundsOf } from '@/contract/map'
import { visitPath, type VisitSummary } from '@/contract/visits'
import { openDirections } from '@/lib/device/otherApps'
import type { MapPin } from '@/lib/map/surface'
import { openLink } from '@/lib/navigation'
import { stopsOf, type DayStop } from '@/lib/visits/day'
import { clockTime, mainTime } from '@/lib/visits/times'
import { statusLookOf } from '@/lib/visits/wording'

import { GapLine } from './GapLine'

const withTime = (visit: VisitSummary, words: string): string =>
  `${clockTime(mainTime(visit))} · ${words}`

function pinOf({ visit, number }: DayStop): MapPin[] {
  const { lat, lng, title } = visit.property
  return number ? [{ id: visit.id, lat, lng, stop: number, label: withTime(visit, title) }] : []
}

function StopRow({ visit, number }: DayStop): ReactElement {
  const { id, property, status } = visit
  const trailing =
    status === 'pending' ? (
      <Badge {...statusLookOf(visit)} className="self-center" />
    ) : number ? (
      <IconButton
        variant="soft"
        icon="navigate"
        label={`Directions to ${property.title}`}
        onPress={() => openDirections(property)}
      />
    ) : undefined
  return (
    <Row
      title={withTime(visit, number ? (property.area ?? property.city) : 'Video call')}
      detail={property.title}
      leading={
        <View className="h-9 w-9 items-center justify-center rounded-full bg-ink">
          {number ? (
            <Text variant="label" maxFontSizeMultiplier={1.3} className="text-white">
              {number}
            </Text>
          ) : (
            <Icon name="videocam" size={18} color="white" />
          )}
        </View>
      }
      trailing={trailing}
      onPress={() => openLink(visitPath(id))}
    />
  )
}

interface Props {
  /** In order. */
  visits: VisitSummary[]
  onRefresh: () => unknown
}

export function DayRoute({ visits, onRefresh }: Props): ReactElement {
  const stops = stopsOf(visits)
  const pins = stops.flatMap(pinOf)
  return (
    <>
      {pins.length > 0 && (
        <MapFrame
          mode="browse"
          pins={pins}
          frame={boundsOf(pins)}
          onSelect={([id, another]) => id && !another && openLink(visitPath(id))}
          className="h-[42%] border-b border-line"
        />
      )}
      <ScrollBody onRefresh={onRefresh} className="gap-0 pt-2">
        {stops.map((stop) => (
          <Fragment key={stop.visit.id}>
            {stop.gap && <GapLine {...stop.gap} />}
            <StopRow {...stop} />
          </Fragment>
        ))}
        {pins.length > 1 && (
          <Text variant="caption" className="pt-4">
            Distances are in a straight line, and times allow for city traffic.
          </Text>
        )}
      </ScrollBody>
    </>
  )
}
