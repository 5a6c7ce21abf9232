import type { ReactElement } from 'react'

import { CompletionForm } from '@/components/tickets/form/CompletionForm'
import { TicketQueryScreen } from '@/components/tickets/TicketQueryScreen'
import { useParams } from '@/hooks/common/useParams'

export default function CompleteTicketScreen(): ReactElement {
  const { by } = useParams<{ by?: string }>()
  return (
    <TicketQueryScreen>
      {(ticket) => <CompletionForm ticket={ticket} byMyself={by === 'myself'} />}
    </TicketQueryScreen>
  )
}
