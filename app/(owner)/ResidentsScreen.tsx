import { NavigationContext } from '@react-navigation/native'
import { useContext, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Button, ButtonRow } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import { Screen } from '@/components/common/Screen'
import { SearchBox } from '@/components/common/SearchBox'
import { Text } from '@/components/common/Text'
import { JoinRequestsNote } from '@/components/joining/JoinRequestsNote'
import { BuildingButtons } from '@/components/residents/BuildingButtons'
import { ListFilters } from '@/components/residents/ListFilters'
import { ListNotes } from '@/components/residents/ListNotes'
import { ResidentRow } from '@/components/residents/ResidentRow'
import type { Resident } from '@/contract/residents'
import { useDebounced } from '@/hooks/common/useDebounced'
import { useParams } from '@/hooks/common/useParams'
import { useResidentList } from '@/hooks/residents/useResidentList'
import { useTicketSitesQuery } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'
import { searchOf, type ResidentView } from '@/lib/residents/filter'
import { addResidentLink, importLink } from '@/lib/residents/links'

const EMPTY: Record<ResidentView | 'search', EmptyStateProps> = {
  all: {
    icon: 'people-outline',
    title: 'No residents yet',
    message:
      'Import the sheet that you already keep, or add them one by one. A name and a phone number are enough.'
  },
  notJoined: { icon: 'checkmark-done-outline', title: 'Everyone has joined' },
  withoutBed: { icon: 'bed-outline', title: 'Everyone has a bed' },
  search: {
    icon: 'search-outline',
    title: 'No one matches',
    message: 'Try a name, a room or part of a phone number.'
  }
}

export default function ResidentsScreen(): ReactElement {
  const { propertyId } = useParams<{ propertyId?: string }>()
  const navigation = useContext(NavigationContext)
  const [typed, setTyped] = useState('')
  const [view, setView] = useState<ResidentView>('all')
  const search = useDebounced(searchOf(typed))
  const { query, counts, isPartial } = useResidentList({ propertyId, search, view })
  const properties = useTicketSitesQuery().data?.items ?? []
  const isOnlyOne = properties.length === 1
  const property = properties.find(({ id }) => (propertyId ? id === propertyId : isOnlyOne))
  const hasHeadings = !propertyId && !isOnlyOne

  const renderRow = (resident: Resident, previous?: Resident): ReactElement => (
    <>
      {hasHeadings && resident.propertyId !== previous?.propertyId && (
        <Text variant="heading" role="heading" aria-level={2} className={previous && 'pt-5'}>
          {resident.propertyTitle}
        </Text>
      )}
      <ResidentRow resident={resident} invites={view === 'notJoined'} />
    </>
  )

  return (
    <Screen
      title="Residents"
      subtitle={property?.title ?? (propertyId ? undefined : 'All properties')}
      scroll={false}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label="Import a sheet"
            onPress={() => openLink(importLink(propertyId))}
          />
          <Button label="Add resident" onPress={() => openLink(addResidentLink(propertyId))} />
        </ButtonRow>
      }>
      <View className="gap-3 px-4 pb-2 pt-3">
        <SearchBox label="Search by name, room or phone" value={typed} onChangeText={setTyped} />
        <ListFilters
          {...{ properties, propertyId, counts, view }}
          onProperty={(id) => navigation?.setParams({ propertyId: id })}
          onView={setView}
        />
      </View>
      <EndlessList
        key={`${propertyId} ${view} ${search}`}
        ruled
        skeleton="rows"
        query={query}
        renderItem={renderRow}
        empty={EMPTY[search ? 'search' : counts?.all === 0 ? 'all' : view]}
        header={
          <>
            {isPartial && (
              <Callout
                tone="warning"
                icon="cloud-offline"
                message="Only the start of this list is on the device. Reconnect to see everyone."
              />
            )}
            {!search && <JoinRequestsNote propertyId={propertyId} />}
            {!search && view !== 'withoutBed' && properties.length > 0 && (
              <BuildingButtons properties={properties} propertyId={propertyId ?? property?.id} />
            )}
            {!search && <ListNotes {...{ view, counts }} onView={setView} />}
          </>
        }
      />
    </Screen>
  )
}
