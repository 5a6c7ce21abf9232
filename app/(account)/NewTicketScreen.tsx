import { useState, type ReactElement } from 'react'

import { EmptyState, type EmptyStateProps } from '@/components/common/EmptyState'
import { answerOf, Waiting } from '@/components/common/QueryState'
import { Screen } from '@/components/common/Screen'
import { NotLivingThereYet } from '@/components/residents/NotLivingThereYet'
import { EmergencyPanel } from '@/components/tickets/emergency/EmergencyPanel'
import { ReportForm } from '@/components/tickets/form/ReportForm'
import { TicketForm } from '@/components/tickets/form/TicketForm'
import type { Page } from '@/contract/paging'
import { listSites } from '@/contract/tickets/endpoints'
import type { Site } from '@/contract/tickets/records'
import { useMe } from '@/hooks/common/useMe'
import { useTicketSitesQuery } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'
import { readCopy } from '@/lib/offline/copies'

const NO_PROPERTY: EmptyStateProps = {
  icon: 'business-outline',
  title: 'Add a property first',
  message: 'Every ticket belongs to one of your properties.',
  action: { label: 'Go to Properties', onPress: () => openLink('/properties') }
}

/** On a weak signal, an emergency must not wait for the server to say whom to call. */
function keptSites(): Site[] | undefined {
  const kept = (readCopy(listSites, undefined) as Page<Site> | undefined)?.items
  return kept?.length ? kept : undefined
}

export default function NewTicketScreen(): ReactElement {
  const { role } = useMe()
  const isTenant = role === 'tenant'
  const title = isTenant ? 'Report a problem' : 'New ticket'
  // Residents hear nothing of a common-area fault until they join it, so this is read afresh.
  const query = useTicketSitesQuery(undefined, { refetchOnMountOrArgChange: true })
  const [kept] = useState(keptSites)
  const sites = answerOf(query)?.items ?? kept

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
