import type { ReactElement } from 'react'
import { View } from 'react-native'

import { answerOf } from '@/components/common/QueryState'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import {
  useOpenTicketsAt,
  useResidentsAt,
  useUpcomingVisitsAt
} from '@/hooks/listings/usePropertyLists'
import { openLink } from '@/lib/navigation'

import { listLinksOf } from './links'

interface CountProps {
  /** For one of them. */
  noun: string
  /** Undefined until it has loaded. */
  count: number | string | undefined
  link: string
}

function Count({ noun, count, link }: CountProps): ReactElement {
  const label = String(count) === '1' ? noun : `${noun}s`
  return (
    <Touchable
      aria-label={`${label}: ${count ?? 'not loaded'}`}
      onPress={() => openLink(link)}
      className="shrink grow justify-start rounded-2xl bg-surface px-3 py-2">
      <Text variant="title">{count ?? '–'}</Text>
      <Text variant="caption">{label}</Text>
    </Touchable>
  )
}

export function Counts({ propertyId }: { propertyId: string }): ReactElement {
  const links = listLinksOf(propertyId)
  const residents = answerOf(useResidentsAt(propertyId))?.pages[0]
  const tickets = answerOf(useOpenTicketsAt(propertyId))?.pages[0]
  const visits = answerOf(useUpcomingVisitsAt(propertyId))?.pages[0]
  return (
    <View className="flex-row gap-2 pb-1">
      <Count noun="Resident" count={residents?.counts?.all} link={links.residents} />
      <Count noun="Open ticket" count={tickets?.counts?.open} link={links.tickets} />
      <Count
        noun="Upcoming visit"
        count={visits && `${visits.items.length}${visits.nextCursor ? '+' : ''}`}
        link={links.visits}
      />
    </View>
  )
}
