import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { EndlessList } from '@/components/common/EndlessList'
import { Screen } from '@/components/common/Screen'
import { AssignButton } from '@/components/tickets/inbox/AssignButton'
import { InboxCard } from '@/components/tickets/inbox/InboxCard'
import { roomLabel } from '@/contract/tickets/wording'
import { useNow } from '@/hooks/common/useNow'
import { useParams } from '@/hooks/common/useParams'
import { useReporter } from '@/hooks/tickets/useReporter'
import { useTicketsInfiniteQuery } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'
import { logTicketLink } from '@/lib/tickets/links'

/** A resident's tickets or a room's, open ones first. */
export default function TicketHistoryScreen(): ReactElement {
  const { residentId, propertyId, room } =
    useParams<Partial<Record<'residentId' | 'propertyId' | 'room', string>>>()
  const now = useNow()
  const query = useTicketsInfiniteQuery({ residentId, propertyId, room })
  const { resident } = useReporter(residentId)
  const isStaying = resident?.status === 'active' || resident?.status === 'confirmed'
  return (
    <Screen
      title="Tickets"
      subtitle={room ? roomLabel(room) : resident?.name}
      scroll={false}
      className="pt-2"
      footer={
        isStaying && (
          <Button label="New ticket" onPress={() => openLink(logTicketLink(resident.id))} />
        )
      }>
      <EndlessList
        query={query}
        renderItem={(ticket) => (
          <InboxCard ticket={ticket} now={now} action={<AssignButton ticket={ticket} />} />
        )}
        empty={{
          icon: 'checkmark-done-outline',
          title: 'No tickets yet',
          message: room
            ? 'Faults in this room show here, whoever lived in it.'
            : 'What they report shows here, and so does what you log for them.'
        }}
      />
    </Screen>
  )
}
