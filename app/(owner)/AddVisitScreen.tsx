import type { ReactElement } from 'react'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { ADD_VISIT, AddVisitForm } from '@/components/visits/visitors/AddVisitForm'
import { usePosition } from '@/hooks/common/usePosition'
import { useEveryOwnListing } from '@/hooks/staff/useEveryOwnListing'
import { useTicketSitesQuery } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'

const NothingToShow = (): ReactElement => (
  <Screen title={ADD_VISIT}>
    <EmptyState
      icon="business-outline"
      title="No listing is taking visits"
      message="A visit needs a listing that is available."
      action={{ label: 'Go to Properties', onPress: () => openLink('/properties') }}
    />
  </Screen>
)

const ForOwner = (): ReactElement => (
  <QueryScreen title={ADD_VISIT} query={useEveryOwnListing()} skeleton="rows">
    {({ pages }) => {
      const open = pages.flatMap(({ items }) =>
        items.filter(({ status }) => status === 'available')
      )
      return open.length ? <AddVisitForm properties={open} /> : <NothingToShow />
    }}
  </QueryScreen>
)

const ForManager = (): ReactElement => (
  <QueryScreen title={ADD_VISIT} query={useTicketSitesQuery()} skeleton="rows">
    {({ items }) => <AddVisitForm properties={items} />}
  </QueryScreen>
)

export default function AddVisitScreen(): ReactElement {
  return usePosition() === 'owner' ? <ForOwner /> : <ForManager />
}
