import { useState, type ReactElement } from 'react'

import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import { Screen } from '@/components/common/Screen'
import { Segments } from '@/components/common/Segments'
import { NextStepButton } from '@/components/tickets/NextStepButton'
import { TicketCard } from '@/components/tickets/TicketCard'
import type { TicketSummary } from '@/contract/tickets/records'
import { useNow } from '@/hooks/common/useNow'
import { OPEN_TASKS, useTicketsInfiniteQuery } from '@/lib/api/tickets'

const STAGES = [
  { value: 'open', label: 'To do' },
  { value: 'closed', label: 'Done' }
] as const
type Stage = (typeof STAGES)[number]['value']

const EMPTY: Record<Stage, EmptyStateProps> = {
  open: {
    icon: 'checkmark-done-outline',
    title: 'No tasks right now',
    message: 'You will be told as soon as you are given one.'
  },
  closed: {
    icon: 'file-tray-outline',
    title: 'Nothing finished yet',
    message: 'Jobs that you complete are kept here.'
  }
}

/** A row cannot tell a waiting quote, which bars completing, from any other wait. */
const hasNextStep = ({ status, waitingOn }: TicketSummary): boolean =>
  status === 'assigned' || (status === 'in_progress' && !waitingOn)

export default function TasksScreen(): ReactElement {
  const now = useNow()
  const [stage, setStage] = useState<Stage>('open')
  const query = useTicketsInfiniteQuery(
    stage === 'open' ? OPEN_TASKS : { mine: true, status: stage }
  )
  return (
    <Screen title="My Tasks" scroll={false}>
      <EndlessList
        query={query}
        header={<Segments label="Tasks" options={STAGES} value={stage} onChange={setStage} />}
        empty={EMPTY[stage]}
        renderItem={(task) => (
          <TicketCard
            ticket={task}
            now={now}
            action={hasNextStep(task) && <NextStepButton key={task.id} small ticket={task} />}
          />
        )}
      />
    </Screen>
  )
}
