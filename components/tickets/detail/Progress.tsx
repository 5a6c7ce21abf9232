import type { ReactElement } from 'react'
import { View } from 'react-native'

import { IconTile } from '@/components/common/Icon'
import { IconLine } from '@/components/common/Row'
import { Text } from '@/components/common/Text'
import { colors, tones } from '@/constants/theme'
import type { Ticket } from '@/contract/tickets/records'
import { isOpen, repairSteps } from '@/contract/tickets/rules'
import { STATUS_LABELS } from '@/contract/tickets/terms'
import { formatTime } from '@/contract/time'
import { useMe } from '@/hooks/common/useMe'
import { useNow } from '@/hooks/common/useNow'
import { formatMoment, waitingPhrase, statusPhrase } from '@/lib/tickets/phrases'

import { STATUS_LOOKS } from '../looks'

function Track({ ticket: { status } }: { ticket: Ticket }): ReactElement {
  const reached = repairSteps.indexOf(status)
  const { tone } = STATUS_LOOKS[status]
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={1}
      aria-valuemax={repairSteps.length}
      aria-valuenow={reached + 1}
      aria-valuetext={STATUS_LABELS[status]}
      className="flex-row gap-1">
      {repairSteps.map((step, index) => (
        <View key={step} className="flex-1 gap-1.5">
          <View
            className="h-1.5 rounded-full"
            style={{ backgroundColor: index <= reached ? colors[tones[tone].text] : colors.line }}
          />
          <Text
            variant="caption"
            tone={step === status ? tone : undefined}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            className={step === status ? 'text-[11px] font-bold' : 'text-[11px] font-normal'}>
            {STATUS_LABELS[step]}
          </Text>
        </View>
      ))}
    </View>
  )
}

/** Where the repair stands, what it waits for and when someone is coming. */
export function Progress({ ticket }: { ticket: Ticket }): ReactElement {
  const me = useMe()
  const now = useNow()
  const { status, repairAt, waitingUntil, events, keyEvents = [] } = ticket
  const waiting = waitingPhrase(ticket, me.role, waitingUntil)
  const { icon, tone } = STATUS_LOOKS[status]
  const lastMove = [...keyEvents, ...events].findLast(
    ({ kind }) => kind === 'status' || kind === 'reassigned'
  )
  // A group has waited since its first report.
  const since = status === 'submitted' || !lastMove ? ticket.createdAt : lastMove.at
  return (
    <View className="gap-3 rounded-2xl border border-line p-3">
      <View className="flex-row items-center gap-3">
        <IconTile name={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="strong" role="status">
            {statusPhrase(ticket, me.id)}
          </Text>
          <Text variant="detail">{formatMoment(since, now)}</Text>
        </View>
      </View>
      {status === 'cancelled' ? (
        !!lastMove?.note && <Text>{lastMove.note}</Text>
      ) : (
        <Track ticket={ticket} />
      )}
      {isOpen(status) && !!repairAt && (
        <IconLine
          icon="calendar"
          tone="info"
          text={`Repair: ${formatMoment(repairAt, now)}${ticket.isRepairAgreed ? ' · Agreed' : ''}`}
        />
      )}
      {!!ticket.onMyWayAt && ticket.side === 'tenant' && (
        <IconLine
          icon="bicycle"
          tone="success"
          text={`On the way since ${formatTime(ticket.onMyWayAt)}`}
        />
      )}
      {!!waiting && <IconLine icon="pause-circle" tone="warning" text={waiting} />}
    </View>
  )
}
