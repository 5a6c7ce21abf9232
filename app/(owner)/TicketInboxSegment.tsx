import { useState, type ReactElement } from 'react'

import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import { AssignButton } from '@/components/tickets/inbox/AssignButton'
import { InboxCard } from '@/components/tickets/inbox/InboxCard'
import { InboxHeader } from '@/components/tickets/inbox/InboxHeader'
import { SelectionBar } from '@/components/tickets/inbox/SelectionBar'
import { AssignSheet } from '@/components/tickets/sheets/AssignSheet'
import { GroupSheet } from '@/components/tickets/sheets/GroupSheet'
import type { TicketSummary } from '@/contract/tickets/records'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useNow } from '@/hooks/common/useNow'
import { useInbox, type Inbox } from '@/hooks/tickets/useInbox'
import { useSelection } from '@/hooks/tickets/useSelection'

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
    message: 'What residents report shows up here. You can also raise a ticket yourself.'
  }
}

export default function TicketInboxSegment(): ReactElement {
  const now = useNow()
  const inbox = useInbox()
  const selection = useSelection(inbox.listed)
  const assignSheet = useDisclosure()
  const groupSheet = useDisclosure()
  // A copy, so that a sheet keeps its words while the list changes beneath it.
  const [sheetTickets, setSheetTickets] = useState<TicketSummary[]>([])

  function openSheetFor(tickets: TicketSummary[], sheet: { open: () => void }): void {
    setSheetTickets(tickets)
    sheet.open()
  }

  function renderTicket(ticket: TicketSummary): ReactElement {
    const canPick = selection.canPick(ticket)
    const isPicking = canPick && selection.active
    const assign = (): void => openSheetFor([ticket], assignSheet)
    return (
      <InboxCard
        ticket={ticket}
        now={now}
        picked={isPicking ? selection.tickets.includes(ticket) : undefined}
        onPick={canPick ? () => selection.toggle(ticket) : undefined}
        action={
          <AssignButton ticket={ticket} onPress={canPick && !isPicking ? assign : undefined} />
        }
      />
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
          onAssign={() => openSheetFor(selection.tickets, assignSheet)}
          onGroup={() => openSheetFor(selection.tickets, groupSheet)}
        />
      )}
      <AssignSheet {...assignSheet} tickets={sheetTickets} onDone={selection.end} />
      <GroupSheet {...groupSheet} tickets={sheetTickets} onDone={selection.end} />
    </>
  )
}
