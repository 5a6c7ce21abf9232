import type { ReactElement } from 'react'

import type { EmptyStateProps } from '@/components/common/EmptyState'
import { QueryScreen } from '@/components/common/Screen'
import type { Ticket } from '@/contract/tickets/records'
import { useLink } from '@/hooks/common/useLink'
import { useParams } from '@/hooks/common/useParams'
import { usePosition } from '@/hooks/common/usePosition'
import { useTicketQuery } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'

const NO_LONGER_YOURS: EmptyStateProps = {
  icon: 'swap-horizontal',
  title: 'This task is no longer yours',
  message: 'It is with someone else now. There is nothing more for you to do.',
  action: { label: 'Back to My Tasks', onPress: () => openLink('/tasks') }
}

interface Props {
  children: (ticket: Ticket, refetch: () => unknown) => ReactElement
}

/** Loads the ticket that the screen's path names. */
export function TicketQueryScreen({ children }: Props): ReactElement {
  const query = useTicketQuery({ id: useParams().id })
  const position = usePosition()
  const isByLink = !!useLink()
  const isStaff = position === 'staff'
  const isWorker = isStaff || position === 'manager'
  return (
    <QueryScreen
      title={isStaff ? 'Task' : 'Ticket'}
      query={query}
      gone={isWorker ? { ...NO_LONGER_YOURS, ...(isByLink && { action: undefined }) } : undefined}>
      {(ticket) => children(ticket, query.refetch)}
    </QueryScreen>
  )
}
