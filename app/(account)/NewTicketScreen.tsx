import type { ReactElement } from 'react'

import { EmptyState, type EmptyStateProps } from '@/components/common/EmptyState'
import { QueryScreen, Screen } from '@/components/common/Screen'
import { NotLivingThereYet } from '@/components/residents/NotLivingThereYet'
import { TicketForm } from '@/components/tickets/form/TicketForm'
import { useMe } from '@/hooks/common/useMe'
import { useTicketSitesQuery } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'

const NO_PROPERTY: EmptyStateProps = {
  icon: 'business-outline',
  title: 'Add a property first',
  message: 'Every ticket belongs to one of your properties.',
  action: { label: 'Go to Properties', onPress: () => openLink('/properties') }
}

export default function NewTicketScreen(): ReactElement {
  const isTenant = useMe().role === 'tenant'
  const title = isTenant ? 'Report a problem' : 'New ticket'
  // Residents hear nothing of a common-area fault until they join it, so this is read afresh.
  const query = useTicketSitesQuery(undefined, { refetchOnMountOrArgChange: true })
  return (
    <QueryScreen title={title} query={query} skeleton="rows">
      {({ items }) =>
        items.length > 0 ? (
          <TicketForm title={title} sites={items} />
        ) : (
          <Screen title={title}>
            {isTenant ? <NotLivingThereYet /> : <EmptyState {...NO_PROPERTY} />}
          </Screen>
        )
      }
    </QueryScreen>
  )
}
