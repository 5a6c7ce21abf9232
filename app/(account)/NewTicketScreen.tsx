import type { ReactElement } from 'react'

import { EmptyState, type EmptyStateProps } from '@/components/common/EmptyState'
import { Waiting } from '@/components/common/QueryState'
import { Screen } from '@/components/common/Screen'
import { NotLivingThereYet } from '@/components/residents/NotLivingThereYet'
import { EmergencyPanel } from '@/components/tickets/emergency/EmergencyPanel'
import { ReportForm } from '@/components/tickets/form/ReportForm'
import { TicketForm } from '@/components/tickets/form/TicketForm'
import { useMe } from '@/hooks/common/useMe'
import { useSites } from '@/components/tickets/useSites'
import { openLink } from '@/lib/navigation'

const NO_PROPERTY: EmptyStateProps = {
  icon: 'business-outline',
  title: 'Add a property first',
  message: 'Every ticket belongs to one of your properties.',
  action: { label: 'Go to Properties', onPress: () => openLink('/properties') }
}

export default function NewTicketScreen(): ReactElement {
  const { role } = useMe()
  const isTenant = role === 'tenant'
  const title = isTenant ? 'Report a problem' : 'New ticket'
  const { sites, query } = useSites()

  if (sites?.length) {
    const Form = isTenant ? ReportForm : TicketForm
    return <Form title={title} sites={sites} />
  }
  const noProperty =
    role === 'owner'
      ? NO_PROPERTY
      : { ...NO_PROPERTY, title: 'No properties yet', action: undefined }
  return (
    <Screen title={title}>
      {sites ? (
        isTenant ? (
          <NotLivingThereYet />
        ) : (
          <EmptyState {...noProperty} />
        )
      ) : (
        <>
          {isTenant && !!query.error && <EmergencyPanel description="" contacts={[]} />}
          <Waiting query={query} skeleton="rows" />
        </>
      )}
    </Screen>
  )
}
