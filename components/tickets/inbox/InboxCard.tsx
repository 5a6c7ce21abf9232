import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import type { BadgeProps } from '@/components/common/Badge'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { tones } from '@/constants/theme'
import type { TicketSummary } from '@/contract/tickets/records'
import { isOpen } from '@/contract/tickets/rules'
import { STATUS_LABELS } from '@/contract/tickets/terms'
import { roomLabel, ticketLink } from '@/contract/tickets/wording'
import { useMe } from '@/hooks/common/useMe'
import { openLink } from '@/lib/navigation'
import { spokenSummary, timePhrase } from '@/lib/tickets/phrases'
import { cn } from '@/utils/classes'

import { STATUS_LOOKS } from '../looks'
import { flagsOf } from '../TicketFlags'
import { TicketThumbnail } from '../TicketThumbnail'

interface Props {
  ticket: TicketSummary
  now: number
  /** Lies over the card's last corner, outside the card's own button. */
  action: ReactNode
  /** Makes the card a checkbox. */
  picked?: boolean
  onPick?: () => void
}

const Flag = ({ label, icon, tone = 'neutral' }: BadgeProps): ReactElement => (
  <View className="max-w-full flex-row items-center gap-1">
    {icon && <Icon name={icon} size={12} color={tones[tone].text} />}
    <Text variant="caption" tone={tone} className="shrink font-semibold">
      {label}
    </Text>
  </View>
)

/** Short enough for a phone to show four at once. */
export function InboxCard({ ticket, now, action, picked, onPick }: Props): ReactElement {
  const { id, number, status, room } = ticket
  const isPicking = picked !== undefined
  const isEmergency = ticket.urgency === 'emergency' && isOpen(status)
  const flags = flagsOf(ticket, useMe().role, now)
  const when = timePhrase(ticket, now)
  const whoAndWhere = [ticket.tenantName, room && roomLabel(room), ticket.propertyTitle]

  return (
    <View>
      <Touchable
        role={isPicking ? 'checkbox' : 'button'}
        aria-checked={picked}
        aria-label={spokenSummary(ticket, flags)}
        onPress={isPicking ? onPick : () => openLink(ticketLink(id))}
        onLongPress={onPick}
        className={cn(
          'gap-1 rounded-2xl border bg-white px-3 pb-1.5 pt-2',
          picked ? 'border-ink' : isEmergency ? 'border-danger' : 'border-line'
        )}>
        <View className="flex-row items-center gap-2.5">
          <TicketThumbnail ticket={ticket} size={40} />
          <View className="flex-1">
            <Text variant="strong" numberOfLines={1} className="leading-5">
              {ticket.title ?? ticket.description}
            </Text>
            <Text variant="detail" numberOfLines={1}>
              {whoAndWhere.filter(Boolean).join(' · ')}
            </Text>
          </View>
          {isPicking && (
            <Icon
              name={picked ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={picked ? 'ink' : 'outline'}
            />
          )}
        </View>
        <View className="mr-28 min-h-11 flex-row flex-wrap content-center items-center gap-x-2 gap-y-0.5">
          <Text variant="caption">#{number}</Text>
          <Flag label={STATUS_LABELS[status]} {...STATUS_LOOKS[status]} />
          {flags.map((flag) => (
            <Flag key={flag.label} {...flag} />
          ))}
          {!!when && <Text variant="caption">{when}</Text>}
        </View>
      </Touchable>
      <View pointerEvents="box-none" className="absolute bottom-[7px] right-3 w-28 items-end">
        {action}
      </View>
    </View>
  )
}
