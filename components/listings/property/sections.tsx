import type { ReactElement } from 'react'

import { Row } from '@/components/common/Row'
import { ResidentRow } from '@/components/residents/ResidentRow'
import { VisitWarnings } from '@/components/visits/ListingVisits'
import type { PropertySummary } from '@/contract/properties'
import {
  useOpenTicketsAt,
  useResidentsAt,
  useUpcomingBookingsAt,
  useUpcomingVisitsAt
} from '@/hooks/listings/usePropertyLists'
import { keptOpenTicketsAt, keptUpcomingVisitsAt } from '@/lib/listings/keptRows'
import { openLink } from '@/lib/navigation'
import { keptResidentsAt } from '@/lib/residents/kept'
import { plural } from '@/utils/text'

import { listLinksOf } from './links'
import { ListPreview } from './ListPreview'
import { TicketRow, VisitRow } from './rows'

interface Props {
  listing: PropertySummary
}

export function Residents({ listing: { id, status } }: Props): ReactElement {
  const links = listLinksOf(id)
  const upcoming = useUpcomingBookingsAt(id).currentData?.pages[0]?.count
  return (
    <ListPreview
      title="Residents"
      query={useResidentsAt(id)}
      kept={() => keptResidentsAt(id)?.items ?? []}
      renderItem={(resident) => <ResidentRow resident={resident} />}
      empty="No one lives here now."
      link={links.residents}
      action={
        status === 'draft'
          ? undefined
          : { label: 'Add or import', onPress: () => openLink(links.residents) }
      }>
      {!!upcoming && (
        <Row
          icon="log-in-outline"
          title={plural(upcoming, 'upcoming booking')}
          onPress={() => openLink(links.upcomingBookings)}
        />
      )}
    </ListPreview>
  )
}

export const OpenTickets = ({ listing: { id } }: Props): ReactElement => (
  <ListPreview
    title="Open tickets"
    query={useOpenTicketsAt(id)}
    kept={() => keptOpenTicketsAt(id)}
    renderItem={(ticket) => <TicketRow ticket={ticket} />}
    empty="Nothing needs fixing."
    link={listLinksOf(id).tickets}
    action={{ label: 'New ticket', onPress: () => openLink(`/tickets/new?propertyId=${id}`) }}
  />
)

export const UpcomingVisits = ({ listing: { id } }: Props): ReactElement => (
  <ListPreview
    title="Upcoming visits"
    query={useUpcomingVisitsAt(id)}
    kept={() => keptUpcomingVisitsAt(id)}
    renderItem={(visit) => <VisitRow visit={visit} />}
    empty="No visits are planned."
    link={listLinksOf(id).visits}>
    <VisitWarnings propertyId={id} />
  </ListPreview>
)
