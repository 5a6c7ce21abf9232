import { useState, type ReactElement } from 'react'

import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { TicketMoney } from '@/components/payables/TicketMoney'
import { PlannedRow } from '@/components/schedules/PlannedRow'
import { Acknowledgement } from '@/components/tickets/detail/Acknowledgement'
import { ActionBar } from '@/components/tickets/detail/ActionBar'
import { FaultSummary } from '@/components/tickets/detail/FaultSummary'
import { GettingThere } from '@/components/tickets/detail/GettingThere'
import { Plan } from '@/components/tickets/detail/Plan'
import { Progress } from '@/components/tickets/detail/Progress'
import { GroupedReports, LinkedTickets, LostReports } from '@/components/tickets/detail/Related'
import { EarlierAttempts, Timeline } from '@/components/tickets/detail/Timeline'
import { Verdict } from '@/components/tickets/detail/Verdict'
import { ResidentEmergency } from '@/components/tickets/emergency/ResidentEmergency'
import { QuoteCard } from '@/components/tickets/quotes/QuoteCard'
import { TicketSheets, type SheetName } from '@/components/tickets/sheets/TicketSheets'
import { TaskView } from '@/components/tickets/task/TaskView'
import { TicketQueryScreen } from '@/components/tickets/TicketQueryScreen'
import { OfferedTimes } from '@/components/tickets/times/OfferedTimes'
import { TimeAnswer } from '@/components/tickets/times/TimeAnswer'
import { JobPanel } from '@/components/tradespeople/JobPanel'
import { isForSide, isOpen } from '@/contract/tickets/rules'
import { ticketName } from '@/contract/tickets/wording'
import { useReadNoticesAbout } from '@/hooks/account/useReadNoticesAbout'
import { useParams } from '@/hooks/common/useParams'

export default function TicketScreen(): ReactElement {
  useReadNoticesAbout(useParams().id)
  const [shown, show] = useState<SheetName>()
  return (
    <TicketQueryScreen>
      {(ticket, refetch) =>
        ticket.side === 'assignee' ? (
          <TaskView ticket={ticket} onRefresh={refetch} />
        ) : (
          <Screen
            title={ticketName(ticket)}
            actions={
              isForSide('edit', ticket.side) && (
                <IconButton
                  icon="create-outline"
                  label="Change category or room"
                  onPress={() => show('edit')}
                />
              )
            }
            onRefresh={refetch}
            footer={<ActionBar ticket={ticket} show={show} />}>
            <ResidentEmergency ticket={ticket} />
            <FaultSummary ticket={ticket} />
            {ticket.side !== 'tenant' && <Acknowledgement ticket={ticket} />}
            <LostReports ticket={ticket} show={show} />
            <QuoteCard ticket={ticket} />
            <OfferedTimes ticket={ticket} />
            {isOpen(ticket.status) && <JobPanel ticket={ticket} show={show} />}
            <Progress ticket={ticket} />
            <TimeAnswer ticket={ticket} />
            {ticket.side === 'tenant' ? (
              <Verdict ticket={ticket} />
            ) : (
              <Plan ticket={ticket} show={show} />
            )}
            <TicketMoney ticket={ticket} show={show} />
            {!isOpen(ticket.status) && <JobPanel ticket={ticket} show={show} />}
            <PlannedRow ticket={ticket} />
            <LinkedTickets ticket={ticket} />
            <GettingThere ticket={ticket} />
            <GroupedReports ticket={ticket} />
            <EarlierAttempts ticket={ticket} />
            <Timeline ticket={ticket} />
            <TicketSheets ticket={ticket} shown={shown} onClose={() => show(undefined)} />
          </Screen>
        )
      }
    </TicketQueryScreen>
  )
}
