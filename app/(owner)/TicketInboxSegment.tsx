import { useState, type ReactElement } from 'react'

import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import { Headed } from '@/components/tickets/Headed'
import { AssignButton } from '@/components/tickets/inbox/AssignButton'
import { InboxHeader } from '@/components/tickets/inbox/InboxHeader'
import { SelectionBar } from '@/components/tickets/inbox/SelectionBar'
import { AssignSheet } from '@/components/tickets/sheets/AssignSheet'
import { GroupSheet } from '@/components/tickets/sheets/GroupSheet'
import { TicketCard } from '@/components/tickets/TicketCard'
import type { TicketSummary } from '@/contract/tickets/records'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useNow } from '@/hooks/common/useNow'
import { useInbox, type Inbox } from '@/hooks/tickets/useInbox'
import { useSelection } from '@/hooks/tickets/useSelection'
import { openLink } from '@/lib/navigation'
import { inboxHeading } from '@/lib/tickets/phrases'

function emptyStateOf({ view, isFiltered, isSearching, clear }: Inbox): EmptyStateProps {
  if (isFiltered || isSearching) {
    return {
      icon: 'search-outline',
      title: 'No tickets match',
      message: 'Search by number, room, words or a tenant’s name, or use fewer filters.',
      action: { label: 'Clear search and filters', variant: 'outline', onPress: clear }
    }
  }
  if (view !== 'open') {
    const title = view === 'overdue' ? 'Nothing is overdue' : 'No tickets with this status'
    return { icon: 'file-tray-outline', title }
  }
  return {
    icon: 'checkmark-done-outline',
    title: 'Nothing needs fixing',
    message: 'What your tenants report shows up here. You can also raise a ticket yourself.',
    action: { label: 'New ticket', icon: 'add', onPress: () => openLink('/tickets/new') }
  }
}

export default function TicketInboxSegment(): ReactElement {
  const now = useNow()
  const inbox = useInbox()
  const selection = useSelection(inbox.listed)
  const assignSheet = useDisclosure()
  const groupSheet = useDisclosure()
  // A copy, so that a sheet keeps its words while the list changes beneath it.
  const [inHand, setInHand] = useState<TicketSummary[]>([])

  function pickUp(tickets: TicketSummary[], openSheet: () => void): void {
    setInHand(tickets)
    openSheet()
  }

  function renderTicket(ticket: TicketSummary, previous?: TicketSummary): ReactElement {
    const isLive = selection.canPick(ticket)
    const isPicking = isLive && selection.active
    const assign = (): void => pickUp([ticket], assignSheet.open)
    return (
      <Headed
        heading={inboxHeading(ticket, now)}
        previous={previous && inboxHeading(previous, now)}>
        <TicketCard
          ticket={ticket}
          now={now}
          picked={isPicking ? selection.tickets.includes(ticket) : undefined}
          onPick={isLive ? () => selection.toggle(ticket) : undefined}
          action={
            <AssignButton ticket={ticket} onPress={isLive && !isPicking ? assign : undefined} />
          }
        />
      </Headed>
    )
  }

  return (
    <>
      <EndlessList
        query={inbox.query}
        header={<InboxHeader inbox={inbox} onSelect={selection.begin} />}
        renderItem={renderTicket}
        empty={emptyStateOf(inbox)}
      />
      {selection.active && (
        <SelectionBar
          selection={selection}
          onAssign={() => pickUp(selection.tickets, assignSheet.open)}
          onGroup={() => pickUp(selection.tickets, groupSheet.open)}
        />
      )}
      <AssignSheet {...assignSheet} tickets={inHand} onDone={selection.end} />
      <GroupSheet {...groupSheet} tickets={inHand} onDone={selection.end} />
    </>
  )
}
