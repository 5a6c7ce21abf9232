import { useState, type ReactElement } from 'react'

import { Button, ButtonRow } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { ConfirmDialog } from '@/components/common/ConfirmDialog'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { EndlessList } from '@/components/common/EndlessList'
import { IconButton } from '@/components/common/IconButton'
import { Row } from '@/components/common/Row'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { Amount } from '@/components/payables/Amount'
import { STATUS_LOOKS } from '@/components/tickets/looks'
import { scheduleLink, turnAfter, type Schedule, type ScheduleTurn } from '@/contract/schedules'
import { STATUS_LABELS } from '@/contract/tickets/terms'
import { ticketLink } from '@/contract/tickets/wording'
import { dayOf, formatDay } from '@/contract/time'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import { useNow } from '@/hooks/common/useNow'
import {
  useChangeScheduleMutation,
  useEndScheduleMutation,
  useScheduleTurnsInfiniteQuery,
  useSkipScheduleTurnMutation
} from '@/lib/api/schedules'
import { openLink } from '@/lib/navigation'

import { ScheduleCard } from './ScheduleCard'

const NO_TURNS: EmptyStateProps = {
  icon: 'time-outline',
  title: 'No turns yet',
  message: 'Each turn’s ticket and cost will be listed here.'
}

function TurnRow({ day, outcome, ticket }: ScheduleTurn): ReactElement {
  const title = formatDay(day)
  if (!ticket) {
    const detail = outcome === 'skipped' ? 'Skipped' : 'No ticket: the last one was still open'
    return <Row icon="play-skip-forward-outline" title={title} detail={detail} />
  }
  const { id, number, status, assigneeName, cost } = ticket
  return (
    <Row
      icon={STATUS_LOOKS[status].icon}
      tone={STATUS_LOOKS[status].tone}
      title={title}
      detail={[`#${number}`, STATUS_LABELS[status], assigneeName].filter(Boolean).join(' · ')}
      aside={status === 'completed' && <Amount paise={cost} />}
      onPress={() => openLink(ticketLink(id))}
    />
  )
}

export function ScheduleDetail({ schedule }: { schedule: Schedule }): ReactElement {
  const { id, nextDay, every, paused, openTicket } = schedule
  const today = dayOf(useNow())
  const turns = useScheduleTurnsInfiniteQuery({ id })
  const [change] = useChangeScheduleMutation()
  const [skip] = useSkipScheduleTurnMutation()
  const [end] = useEndScheduleMutation()
  const [skipping, ending] = [useDisclosure(), useDisclosure()]
  // Held while the question shows, so that a second tap cannot skip the turn after.
  const [asked, setAsked] = useState<string | null>(null)
  const dayAfter = asked && turnAfter(schedule, asked)
  const action = { small: true, needsNetwork: true, variant: 'soft' } as const

  function askToSkip(): void {
    setAsked(nextDay)
    skipping.open()
  }

  const actions = !!nextDay && (
    <ButtonRow>
      {!!every && !paused && (
        <Button {...action} label="Skip" spokenLabel="Skip next" onPress={askToSkip} />
      )}
      <Button
        {...action}
        label={paused ? 'Resume' : 'Pause'}
        onPress={() => change({ id, paused: !paused })}
      />
      <Button {...action} label="End" onPress={ending.open} />
    </ButtonRow>
  )

  return (
    <Screen
      title="Planned work"
      scroll={false}
      className="pt-3"
      actions={
        !!nextDay && (
          <IconButton
            icon="create-outline"
            label="Change it"
            onPress={() => openLink(`${scheduleLink(id)}/edit`)}
          />
        )
      }>
      <EndlessList
        ruled
        query={turns}
        skeleton="rows"
        empty={NO_TURNS}
        header={
          <>
            <ScheduleCard {...{ schedule, today, actions }} />
            {openTicket && !!nextDay && (
              <Callout message={`No new ticket is made while #${openTicket.number} is open.`} />
            )}
            <Text variant="heading" role="heading" aria-level={2} className="-mb-2 mt-2">
              History
            </Text>
          </>
        }
        renderItem={(turn) => <TurnRow {...turn} />}
      />
      {!!asked && !!dayAfter && (
        <ConfirmDialog
          {...skipping}
          needsNetwork
          title={`Skip ${formatDay(asked, 'D MMMM')}?`}
          message={`The next ticket then opens on ${formatDay(dayAfter)}.`}
          confirmLabel="Skip it"
          onConfirm={() => skip({ id, day: asked })}
        />
      )}
      <ConfirmDialog
        {...ending}
        danger
        needsNetwork
        title="End this planned work?"
        message="No more tickets will open. Its history and any open ticket stay."
        confirmLabel="End it"
        cancelLabel="Keep it"
        onConfirm={() => end({ id })}
      />
    </Screen>
  )
}
