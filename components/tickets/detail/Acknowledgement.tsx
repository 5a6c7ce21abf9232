import type { ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import { IconLine } from '@/components/common/Row'
import type { Ticket } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'
import { useMe } from '@/hooks/common/useMe'
import { useNow } from '@/hooks/common/useNow'
import { useCan } from '@/hooks/tickets/useCan'
import { formatMoment } from '@/lib/tickets/phrases'

import { AcknowledgeButton } from '../AcknowledgeButton'

/** For the team and the assignee: whether anyone has answered this emergency, and who. */
export function Acknowledgement({ ticket }: { ticket: Ticket }): ReactElement | null {
  const me = useMe()
  const now = useNow()
  const can = useCan(ticket)
  const { acknowledgedAt, acknowledgedById, acknowledgedByName } = ticket

  if (can('acknowledge')) {
    return (
      <Callout
        tone="danger"
        icon="warning"
        title="Nobody has answered this emergency"
        message="Let everyone know that you have seen it.">
        <AcknowledgeButton ticket={ticket} className="mt-1" />
      </Callout>
    )
  }
  if (!acknowledgedAt || ticket.urgency !== 'emergency' || !isOpen(ticket.status)) return null
  const name = acknowledgedById === me.id ? 'you' : acknowledgedByName || 'a deleted account'
  return (
    <IconLine
      icon="checkmark-circle"
      tone="success"
      text={`Seen by ${name} · ${formatMoment(acknowledgedAt, now)}`}
    />
  )
}
