import { useState, type ReactElement } from 'react'

import { IconButton } from '@/components/common/IconButton'
import { QueryState } from '@/components/common/QueryState'
import { Screen } from '@/components/common/Screen'
import { Figures } from '@/components/today/Figures'
import { FirstSteps } from '@/components/today/FirstSteps'
import { TodayList } from '@/components/today/TodayList'
import type { TicketSummary } from '@/contract/tickets/records'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { usePosition } from '@/hooks/common/usePosition'
import { useToday } from '@/hooks/today/useToday'
import { useConfirming } from '@/hooks/visits/useConfirming'
import { everythingChanged } from '@/lib/api/base'
import { openLink } from '@/lib/navigation'
import { residentsLink } from '@/lib/residents/links'
import { store } from '@/lib/store'

import { lazyScreen, SheetFallback } from '../lazyScreen'

const AssignSheet = lazyScreen('AssignSheet', SheetFallback)
const ConfirmDialog = lazyScreen('ConfirmDialog', SheetFallback)
const TurnAwaySheet = lazyScreen('TurnAwaySheet', SheetFallback)

/** An owner's Dashboard, and without the figures a manager's Today. */
export default function DashboardScreen(): ReactElement {
  const isOwner = usePosition() === 'owner'
  const query = useToday()
  const confirming = useConfirming()
  const sheet = useDisclosure()
  // A copy, so that the sheet keeps its words while the list changes beneath it.
  const [assigning, setAssigning] = useState<TicketSummary[]>([])
  const isNew = query.data?.firstSteps?.hasProperty === false
  // The figures wait for the list, which would otherwise push them down as it arrived.
  const isSettled = !!query.data || query.isError

  function assign(ticket: TicketSummary): void {
    setAssigning([ticket])
    sheet.open()
  }

  function refresh(): unknown {
    store.dispatch(everythingChanged())
    return query.refetch()
  }

  return (
    <Screen
      title={isOwner ? 'Dashboard' : 'Today'}
      actions={
        !isNew && (
          <IconButton
            variant="soft"
            icon="people-outline"
            label="Residents"
            onPress={() => openLink(residentsLink())}
          />
        )
      }
      onRefresh={refresh}
      className="gap-5 pt-1">
      <QueryState query={query} skeleton="rows">
        {(today) => (
          <>
            {!isNew && <TodayList today={today} confirming={confirming} onAssign={assign} />}
            {today.firstSteps && <FirstSteps steps={today.firstSteps} />}
          </>
        )}
      </QueryState>
      {isOwner && isSettled && !isNew && <Figures />}
      <AssignSheet {...sheet} tickets={assigning} />
      {confirming.question && <ConfirmDialog {...confirming.question} />}
      {confirming.turnAway && <TurnAwaySheet {...confirming.turnAway} />}
    </Screen>
  )
}
