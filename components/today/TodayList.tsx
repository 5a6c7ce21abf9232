import { useState, type ReactElement } from 'react'

import { Callout } from '@/components/common/Callout'
import { JOIN_REQUESTS_PATH } from '@/contract/joining'
import type { TicketSummary } from '@/contract/tickets/records'
import type { ScheduleEntry, Today } from '@/contract/today'
import { useNow } from '@/hooks/common/useNow'
import { useOnline } from '@/hooks/common/useOnline'
import type { Confirming } from '@/hooks/visits/useConfirming'
import { useEmergenciesQuery } from '@/lib/api/tickets'
import { openLink } from '@/lib/navigation'
import { inboxLink } from '@/lib/tickets/inboxLink'
import { clockTime } from '@/lib/visits/times'
import { formatNearDay } from '@/utils/time'

import { JoinRequestRow } from './JoinRequestRow'
import { QuotesSection } from './QuotesSection'
import { TicketRow } from './TicketRow'
import { TodaySection } from './TodaySection'
import { OverlapRow, RequestRow, ScheduledVisitRow } from './VisitRows'

const FIRST_ENTRIES = 5
const VISITS = '/requests/visits'

interface Props {
  today: Today
  confirming: Confirming
  onAssign: (ticket: TicketSummary) => void
}

function NothingWaits(): ReactElement | null {
  const message = useOnline()
    ? 'Nothing to answer or assign, and nothing overdue.'
    : 'Nothing was waiting when you were last online.'
  // A manager's own task at another property is in the red banner, but not in this list.
  const hasEmergency = !!useEmergenciesQuery().data?.items.length
  return hasEmergency ? null : <Callout tone="success" icon="checkmark-circle" message={message} />
}

/** What needs the team, the most pressing first, and then the day in time order. */
export function TodayList({ today, confirming, onAssign }: Props): ReactElement {
  const { emergencies, visitsToAnswer, overlappingVisits, ticketsToAssign, overdue, schedule } =
    today
  const { joinRequests, quotesToAnswer } = today
  const now = useNow()
  const [showsWholeDay, setShowsWholeDay] = useState(false)
  const waiting = [
    emergencies,
    visitsToAnswer,
    overlappingVisits,
    quotesToAnswer,
    ticketsToAssign,
    overdue,
    joinRequests
  ]

  const ticketRow = (ticket: TicketSummary, time?: string): ReactElement => (
    <TicketRow key={ticket.id} {...{ ticket, now, time, onAssign }} />
  )
  const entryRow = ({ at, visit, repair }: ScheduleEntry): ReactElement | [] =>
    visit ? (
      <ScheduledVisitRow key={visit.id} visit={visit} />
    ) : repair ? (
      ticketRow(repair, clockTime(at))
    ) : (
      []
    )

  return (
    <>
      {waiting.every(({ count }) => !count) && <NothingWaits />}
      <TodaySection
        title="Emergencies"
        icon="warning"
        tone="danger"
        count={emergencies.count}
        onSeeAll={() => openLink(inboxLink({ view: 'open' }))}>
        {emergencies.items.map((ticket) => ticketRow(ticket))}
      </TodaySection>
      <TodaySection
        title="Visits to answer"
        icon="calendar"
        tone="info"
        count={visitsToAnswer.count}
        onSeeAll={() => openLink(VISITS)}>
        {visitsToAnswer.items.map((visit) => (
          <RequestRow key={visit.id} visit={visit} confirming={confirming} />
        ))}
      </TodaySection>
      <TodaySection
        title="Two visits at once"
        icon="alert-circle"
        tone="warning"
        count={overlappingVisits.count}
        onSeeAll={() => openLink('/availability')}>
        {overlappingVisits.items.map((collision) => (
          <OverlapRow key={collision.visitId} collision={collision} />
        ))}
      </TodaySection>
      <QuotesSection {...quotesToAnswer} />
      <TodaySection
        title="Tickets to assign"
        icon="construct"
        tone="warning"
        count={ticketsToAssign.count}
        onSeeAll={() => openLink(inboxLink({ view: 'submitted' }))}>
        {ticketsToAssign.items.map((ticket) => ticketRow(ticket))}
      </TodaySection>
      <TodaySection
        title="Overdue"
        icon="alarm"
        tone="warning"
        count={overdue.count}
        onSeeAll={() => openLink(inboxLink({ view: 'overdue' }))}>
        {overdue.items.map((ticket) => ticketRow(ticket))}
      </TodaySection>
      <TodaySection
        title="Asking to join"
        icon="person-add"
        tone="info"
        count={joinRequests.count}
        onSeeAll={() => openLink(JOIN_REQUESTS_PATH)}>
        {joinRequests.items.map((request) => (
          <JoinRequestRow key={request.id} request={request} />
        ))}
      </TodaySection>
      <TodaySection
        title={`${formatNearDay(today.day, now)}’s visits and repairs`}
        icon="time"
        tone="neutral"
        count={schedule.count}
        onSeeAll={() => (showsWholeDay ? openLink(VISITS) : setShowsWholeDay(true))}>
        {schedule.items.slice(0, showsWholeDay ? undefined : FIRST_ENTRIES).flatMap(entryRow)}
      </TodaySection>
    </>
  )
}
