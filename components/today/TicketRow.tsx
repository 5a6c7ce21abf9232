import type { ReactElement } from 'react'

import { Button } from '@/components/common/Button'
import { AcknowledgeButton } from '@/components/tickets/AcknowledgeButton'
import { NextStepButton } from '@/components/tickets/NextStepButton'
import type { User } from '@/contract/accounts'
import type { TicketSummary } from '@/contract/tickets/records'
import { isOverdue } from '@/contract/tickets/rules'
import { roomLabel, ticketLink } from '@/contract/tickets/wording'
import { useMe } from '@/hooks/common/useMe'
import { duePhrase, waitingPhrase } from '@/lib/tickets/phrases'
import { firstName } from '@/lib/visits/wording'
import { plural } from '@/utils/text'
import { formatAgo } from '@/utils/time'

import { OpenButton } from './OpenButton'
import { TodayRow, type Remark } from './TodayRow'

interface Props {
  ticket: TicketSummary
  now: number
  time?: string
  onAssign: (ticket: TicketSummary) => void
}

const joined = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ')

function whoIsInvolved(ticket: TicketSummary, me: User): string | null {
  const { assigneeId, assigneeName, acknowledgedByName, reportCount, tenantName } = ticket
  if (assigneeName && ticket.jobState === 'turned_down')
    return `${firstName(assigneeName)} turned it down`
  if (assigneeName) return `With ${assigneeId === me.id ? 'you' : firstName(assigneeName)}`
  if (acknowledgedByName) return `Seen by ${firstName(acknowledgedByName)}`
  return reportCount ? plural(reportCount, 'report') : tenantName
}

function remarkOn(ticket: TicketSummary, me: User, now: number): Remark {
  const { unacknowledgedSince } = ticket
  if (unacknowledgedSince) {
    return { tone: 'danger', text: `Nobody is on it · ${formatAgo(unacknowledgedSince, now)}` }
  }
  return {
    tone: isOverdue(ticket, now) ? 'danger' : undefined,
    text: joined(duePhrase(ticket, now), whoIsInvolved(ticket, me), waitingPhrase(ticket, me.role))
  }
}

export function TicketRow({ ticket, now, time, onAssign }: Props): ReactElement {
  const { id, number, room, assigneeId } = ticket
  const me = useMe()

  function action(): ReactElement {
    const isHeld = assigneeId && ticket.jobState !== 'turned_down'
    // Assigning acknowledges too, and the red banner above already offers "I'm on it".
    if (ticket.unacknowledgedSince && isHeld) return <AcknowledgeButton small ticket={ticket} />
    // Another pair of hands would wait for the same thing.
    if (ticket.waitingOn && isHeld)
      return <OpenButton label="Open" name={`#${number}`} link={ticketLink(id)} />
    const isStuck = !time && isOverdue(ticket, now) && assigneeId !== me.id
    if (isHeld && !isStuck) return <NextStepButton small isBare ticket={ticket} />
    const label = assigneeId ? 'Reassign' : 'Assign'
    return (
      <Button
        small
        needsNetwork
        variant={isHeld ? 'outline' : 'primary'}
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
      remark={remarkOn(ticket, me, now)}
      link={ticketLink(id)}
      action={action()}
    />
  )
}
