import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { CATEGORY_LABELS } from '@/contract/ticket-categories'
import type { TicketSummary } from '@/contract/tickets/records'
import { STATUS_LABELS } from '@/contract/tickets/terms'
import { roomLabel, ticketLink } from '@/contract/tickets/wording'
import { useMe } from '@/hooks/common/useMe'
import { openLink } from '@/lib/navigation'
import { spokenSummary, timePhrase } from '@/lib/tickets/phrases'
import { cn } from '@/utils/classes'
import { formatAgo } from '@/utils/time'

import { STATUS_LOOKS } from './looks'
import { flagsOf, TicketFlags } from './TicketFlags'
import { TicketThumbnail } from './TicketThumbnail'

interface Props {
  ticket: TicketSummary
  now: number
  /** Stands opposite the status, outside the card's own button. */
  action?: ReactNode
}

export function TicketCard({ ticket, now, action }: Props): ReactElement {
  const { role } = useMe()
  const { number, category } = ticket
  const name = `#${number} · ${CATEGORY_LABELS[category]}`
  const fault = ticket.title ?? ticket.description
  const flags = flagsOf(ticket, role, now)
  const when = timePhrase(ticket, now)
  const open = (): void => openLink(ticketLink(ticket.id))

  return (
    <View className="overflow-hidden rounded-2xl border border-line bg-white">
      <Touchable
        aria-label={spokenSummary(ticket, flags)}
        onPress={open}
        className="gap-2 px-3 pb-2.5 pt-3">
        <View className="flex-row gap-3">
          <TicketThumbnail ticket={ticket} size={60} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text variant="caption" className="font-semibold">
                {name}
              </Text>
              <Text variant="caption">{formatAgo(ticket.createdAt, now)}</Text>
            </View>
            <Text variant="strong" numberOfLines={2} className="leading-5">
              {fault}
            </Text>
            <Place ticket={ticket} />
          </View>
        </View>
        <TicketFlags flags={flags} />
      </Touchable>
      <View className="flex-row items-center gap-2 border-t border-line px-3">
        <Touchable
          accessible={false}
          role="none"
          tabIndex={-1}
          onPress={open}
          className={cn(
            'flex-1 py-1.5',
            action
              ? 'justify-center'
              : 'flex-row flex-wrap content-center items-center justify-between gap-x-2'
          )}>
          <StatusLine ticket={ticket} />
          {!!when && <Text variant="caption">{when}</Text>}
        </Touchable>
        {action && <View className="max-w-[55%] py-1">{action}</View>}
      </View>
    </View>
  )
}

/** A long title gives way to the room, which is what tells one ticket from the next. */
const Place = ({ ticket: { propertyTitle, room } }: { ticket: TicketSummary }): ReactElement => (
  <View className="flex-row gap-1">
    <Text variant="detail" numberOfLines={1} className="shrink">
      {propertyTitle}
    </Text>
    {!!room && (
      <Text variant="detail" numberOfLines={1} className="max-w-[60%] shrink-0">
        · {roomLabel(room)}
      </Text>
    )}
  </View>
)

function StatusLine({ ticket: { status } }: { ticket: TicketSummary }): ReactElement {
  const { icon, tone } = STATUS_LOOKS[status]
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={14} color={tone === 'neutral' ? 'muted' : tone} />
      <Text variant="label" tone={tone} className="shrink">
        {STATUS_LABELS[status]}
      </Text>
    </View>
  )
}
