import type { ReactElement } from 'react'

import { ReasonSheet } from '@/components/common/ReasonSheet'
import { Text } from '@/components/common/Text'
import { MAX_TICKET_TEXT } from '@/contract/tickets/rules'
import { useChangeTicketStatusMutation } from '@/lib/api/tickets'
import { whoReads } from '@/lib/tickets/readers'
import { plural } from '@/utils/text'

import type { TicketSheetProps } from './types'

const TEAMS_REASONS = [
  'Already reported',
  'No fault found',
  'Fixed by the tenant',
  'Not ours to repair'
]
const TENANTS_REASONS = ['It works again', 'I fixed it myself', 'Sent by mistake']

export function CancelSheet({ ticket, ...sheet }: TicketSheetProps): ReactElement {
  const { id, number, reportCount } = ticket
  const isTeam = ticket.side === 'team'
  const [changeStatus] = useChangeTicketStatusMutation()
  const consequence = reportCount
    ? `This also cancels ${plural(reportCount, 'report')}.`
    : 'This cannot be undone.'
  return (
    <ReasonSheet
      {...sheet}
      danger
      draftKey={`ticket-cancel:${id}`}
      title={`Cancel #${number}?`}
      subtitle={consequence}
      presets={isTeam ? TEAMS_REASONS : TENANTS_REASONS}
      optional={!isTeam}
      maxLength={MAX_TICKET_TEXT}
      confirmLabel="Cancel ticket"
      onConfirm={(note) => changeStatus({ id, status: 'cancelled', note })}>
      <Text variant="detail" className="-mt-2">
        {whoReads(ticket)}
      </Text>
    </ReasonSheet>
  )
}
