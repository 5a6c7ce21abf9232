import { useState, type ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import { IconLine } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import type { Ticket } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'
import { ticketName } from '@/contract/tickets/wording'
import { useLink } from '@/hooks/common/useLink'
import { useNow } from '@/hooks/common/useNow'
import { useCan } from '@/hooks/tickets/useCan'
import { formatMoment } from '@/lib/tickets/phrases'

import { Acknowledgement } from '../detail/Acknowledgement'
import { ActionBar } from '../detail/ActionBar'
import { FaultSummary } from '../detail/FaultSummary'
import { GettingThere } from '../detail/GettingThere'
import { Plan } from '../detail/Plan'
import { Progress } from '../detail/Progress'
import { GroupedReports, LinkedTickets, LostReports } from '../detail/Related'
import { EarlierAttempts, Timeline } from '../detail/Timeline'
import { QuoteCard } from '../quotes/QuoteCard'
import { TicketSheets, type SheetName, type TicketPartProps } from '../sheets/TicketSheets'
import { OfferedTimes } from '../times/OfferedTimes'
import { RemindMe } from '../times/RemindMe'
import { isUntaken, JobAnswer, JobStanding, TurnDownButton } from './JobAnswer'
import { TaskSteps } from './TaskSteps'

function TaskFooter({ ticket, show }: TicketPartProps): ReactElement {
  const can = useCan(ticket)
  if (isUntaken(ticket)) return <JobAnswer ticket={ticket} />
  const awaitsApproval = !!ticket.waitingQuoteId && !can('start') && !can('complete')
  return (
    <>
      {awaitsApproval && (
        <Callout tone="warning" icon="hourglass" title="Wait for the owner’s answer" />
      )}
      <ActionBar ticket={ticket} show={show} />
    </>
  )
}

interface Props {
  ticket: Ticket
  onRefresh: () => unknown
}

/** A ticket for whoever does the work: staff in the app, or a tradesperson by link. */
export function TaskView({ ticket, onRefresh }: Props): ReactElement {
  const [shown, show] = useState<SheetName>()
  const now = useNow()
  const link = useLink()
  const isReadOnly = !!link && !isOpen(ticket.status)
  const asksForAnswer = isUntaken(ticket)
  return (
    <Screen
      title={ticketName(ticket)}
      onRefresh={onRefresh}
      footer={!isReadOnly && <TaskFooter ticket={ticket} show={show} />}>
      {link?.isSeenByTeam && (
        <Callout
          tone="warning"
          icon="eye"
          title={`This is what ${ticket.assigneeName} sees`}
          message="Whatever you tap here counts as theirs."
        />
      )}
      <JobStanding ticket={ticket} />
      <OfferedTimes ticket={ticket} />
      <FaultSummary ticket={ticket} />
      {/* His yes acknowledges an emergency too. */}
      {!asksForAnswer && <Acknowledgement ticket={ticket} />}
      <LostReports ticket={ticket} show={show} />
      <QuoteCard ticket={ticket} />
      {!asksForAnswer && <TaskSteps ticket={ticket} show={show} />}
      {!asksForAnswer && <RemindMe ticket={ticket} />}
      {!isOpen(ticket.status) && <Plan ticket={ticket} show={show} />}
      <GettingThere ticket={ticket} />
      <Progress ticket={ticket} />
      {isOpen(ticket.status) && (
        <IconLine icon="alarm-outline" text={`Finish by: ${formatMoment(ticket.dueAt, now)}`} />
      )}
      {!asksForAnswer && (
        <TurnDownButton ticket={ticket} variant="dangerLink" label="I cannot do this job" />
      )}
      <LinkedTickets ticket={ticket} />
      <GroupedReports ticket={ticket} />
      <EarlierAttempts ticket={ticket} />
      <Timeline ticket={ticket} />
      <TicketSheets ticket={ticket} shown={shown} onClose={() => show(undefined)} />
    </Screen>
  )
}
