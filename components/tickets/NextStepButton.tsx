import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import type { TicketSummary } from '@/contract/tickets/records'
import { ticketLink } from '@/contract/tickets/wording'
import { useMe } from '@/hooks/common/useMe'
import { useChangeTicketStatusMutation } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'

export const openCompletion = (id: string, { myself = false } = {}): void =>
  openLink(`${ticketLink(id)}/complete${myself ? '?by=myself' : ''}`)

interface Props {
  /** One that is assigned or in progress. */
  ticket: TicketSummary
  /** In a list, where a screen reader also needs the ticket's number. */
  small?: boolean
  /** Where a narrow phone has room for the word alone. */
  isBare?: boolean
}

export function NextStepButton({ ticket, small, isBare }: Props): ReactElement {
  const { id, number, status, assigneeId } = ticket
  const start = useMe().id === assigneeId ? 'Start work' : 'Mark started'
  const [changeStatus] = useChangeTicketStatusMutation()
  const isStarted = status === 'in_progress'
  const label = isStarted ? 'Complete' : start
  return (
    <Button
      needsNetwork
      small={small}
      icon={isBare ? undefined : isStarted ? 'checkmark-circle' : 'play'}
      label={label}
      spokenLabel={small ? `${label} #${number}` : undefined}
      onPress={() => (isStarted ? openCompletion(id) : changeStatus({ id, status: 'in_progress' }))}
    />
  )
}
