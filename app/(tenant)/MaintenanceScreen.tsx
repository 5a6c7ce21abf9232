import { useState, type ReactElement } from 'react'

import { BuildingBoard } from '@/components/building-notices/BuildingBoard'
import { Button } from '@/components/common/Button'
import { ChoiceChips } from '@/components/common/Chip'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import { Screen } from '@/components/common/Screen'
import { ReportButton } from '@/components/tickets/form/ReportButton'
import { Headed } from '@/components/tickets/Headed'
import { statusOptions } from '@/components/tickets/looks'
import { TicketCard } from '@/components/tickets/TicketCard'
import type { TicketSummary } from '@/contract/tickets/records'
import { can, isOpen } from '@/contract/tickets/rules'
import type { TicketStatus } from '@/contract/tickets/terms'
import { ticketLink } from '@/contract/tickets/wording'
import { useNow } from '@/hooks/common/useNow'
import { useSites } from '@/components/tickets/useSites'
import { useTicketsInfiniteQuery } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'

const NO_TICKETS: EmptyStateProps = {
  icon: 'construct-outline',
  title: 'No tickets yet',
  message: 'If something breaks where you live, report it and follow the repair here.'
}
const NONE_WITH_STATUS: EmptyStateProps = {
  icon: 'file-tray-outline',
  title: 'No tickets with this status'
}

const headingOf = ({ status }: TicketSummary): string => (isOpen(status) ? 'Open' : 'Closed')

export default function MaintenanceScreen(): ReactElement {
  const now = useNow()
  const [status, setStatus] = useState<TicketStatus>()
  const query = useTicketsInfiniteQuery({ status })
  const { sites = [], query: homes } = useSites()
  const counts = query.data?.pages[0]?.counts
  const total = counts ? counts.open + counts.completed + counts.cancelled : 0

  const renderTicket = (ticket: TicketSummary, previous?: TicketSummary): ReactElement => (
    <Headed heading={headingOf(ticket)} previous={previous && headingOf(previous)}>
      <TicketCard
        ticket={ticket}
        now={now}
        action={
          can('rate', ticket.side, ticket, now) && (
            <Button
              small
              variant="soft"
              icon="star-outline"
              label="Rate"
              spokenLabel={`Rate the repair #${ticket.number}`}
              onPress={() => openLink(ticketLink(ticket.id))}
            />
          )
        }
      />
    </Headed>
  )

  return (
    <Screen title="Maintenance" scroll={false} footer={<ReportButton />}>
      <EndlessList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), homes.refetch()]) }}
        header={
          <>
            <BuildingBoard homes={sites} />
            {total > 0 && (
              <ChoiceChips<TicketStatus | undefined>
                scroll
                label="Status"
                options={[
                  { value: undefined, label: 'All', count: total },
                  ...statusOptions(counts)
                ]}
                value={status}
                onChange={setStatus}
              />
            )}
          </>
        }
        empty={status ? NONE_WITH_STATUS : NO_TICKETS}
        renderItem={renderTicket}
      />
    </Screen>
  )
}
