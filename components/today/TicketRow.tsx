import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { AcknowledgeButton } from '@/components/tickets/AcknowledgeButton'
import { NextStepButton } from '@/components/tickets/NextStepButton'
import type { TicketSummary } from '@/contract/tickets/records'
import { isOverdue } from '@/contract/tickets/rules'
import { roomLabel, ticketLink } from '@/contract/tickets/wording'
import { useMe } from '@/hooks/common/useMe'
import { duePhrase } from '@/lib/tickets/phrases'
import { firstName } from '@/lib/visits/wording'
import { plural } from '@/utils/text'
import { formatAgo } from '@/utils/time'

import { TodayRow, type Remark } from './TodayRow'

interface Props {
  ticket: TicketSummary
  now: number
  time?: string
  onAssign: (ticket: TicketSummary) => void
}

const joined = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ')

function remarkOn(ticket: TicketSummary, readerId: string, now: number): Remark {
  const { assigneeId, assigneeName, unacknowledgedSince, reportCount, tenantName } = ticket
  if (unacknowledgedSince) {
    return { tone: 'danger', text: `Nobody is on it · ${formatAgo(unacknowledgedSince, now)}` }
  }
  const who = assigneeName
    ? `With ${assigneeId === readerId ? 'you' : firstName(assigneeName)}`
    : reportCount
      ? plural(reportCount, 'report')
      : tenantName
  return {
    tone: isOverdue(ticket, now) ? 'danger' : undefined,
    text: joined(duePhrase(ticket, now), who)
  }
}

export function TicketRow({ ticket, now, time, onAssign }: Props): ReactElement {
  const { id, number, room, assigneeId } = ticket
  const me = useMe()

  function action(): ReactElement {
    // Assigning acknowledges too, and the red banner above already offers "I'm on it".
    if (ticket.unacknowledgedSince && assigneeId) return <AcknowledgeButton small ticket={ticket} />
    const isStuck = !time && isOverdue(ticket, now) && assigneeId !== me.id
    if (assigneeId && !isStuck) return <NextStepButton small ticket={ticket} />
    const label = assigneeId ? 'Reassign' : 'Assign'
    return (
      <Button
        small
        needsNetwork
        variant={assigneeId ? 'outline' : 'primary'}
        label={label}
        spokenLabel={`${label} #${number}`}
        onPress={() => onAssign(ticket)}
      />
    )
  }

  return (
    <TodayRow
      time={time}
      title={ticket.title ?? ticket.description}
      detail={joined(room && roomLabel(room), ticket.propertyTitle)}
      remark={remarkOn(ticket, me.id, now)}
      link={ticketLink(id)}
      action={action()}
    />
  )
}
