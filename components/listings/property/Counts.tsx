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
  label: string
  /** Undefined until it has loaded. */
  count: number | string | undefined
  link: string
}

const Count = ({ label, count, link }: CountProps): ReactElement => (
  <Touchable
    aria-label={`${label}: ${count ?? 'not loaded'}`}
    onPress={() => openLink(link)}
    className="shrink grow justify-start rounded-2xl bg-surface px-3 py-2">
    <Text variant="title">{count ?? '–'}</Text>
    <Text variant="caption">{label}</Text>
  </Touchable>
)

export function Counts({ propertyId }: { propertyId: string }): ReactElement {
  const links = listLinksOf(propertyId)
  const residents = answerOf(useResidentsAt(propertyId))?.pages[0]
  const tickets = answerOf(useOpenTicketsAt(propertyId))?.pages[0]
  const visits = answerOf(useUpcomingVisitsAt(propertyId))?.pages[0]
  return (
    <View className="flex-row gap-2 pb-1">
      <Count label="Residents" count={residents?.count} link={links.residents} />
      <Count label="Open tickets" count={tickets?.counts?.open} link={links.tickets} />
      <Count
        label="Upcoming visits"
        count={visits && `${visits.items.length}${visits.nextCursor ? '+' : ''}`}
        link={links.visits}
      />
    </View>
  )
}
