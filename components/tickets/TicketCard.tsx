import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, IconTile } from '@/components/common/Icon'
import { Photo } from '@/components/common/Photo'
import { Text } from '@/components/common/Text'
import { Touchable } from '@/components/common/Touchable'
import { CATEGORY_LABELS } from '@/contract/ticket-categories'
import type { TicketSummary } from '@/contract/tickets/records'
import { isOpen, isOverdue } from '@/contract/tickets/rules'
import { STATUS_LABELS } from '@/contract/tickets/terms'
import { placeLabel, roomLabel, ticketLink } from '@/contract/tickets/wording'
import { useViewer } from '@/hooks/tickets/useViewer'
import { openLink } from '@/lib/navigation'
import { duePhrase, formatMoment } from '@/lib/tickets/phrases'
import { cn } from '@/utils/classes'
import { formatAgo } from '@/utils/time'

import { CATEGORY_ICONS, CATEGORY_TONES, STATUS_LOOKS } from './looks'
import { flagsOf, TicketFlags } from './TicketFlags'

const THUMBNAIL = 60

interface Props {
  ticket: TicketSummary
  now: number
  /** Stands opposite the status, outside the card's own button. */
  action?: ReactNode
  /** Makes the card a checkbox. */
  picked?: boolean
  onPick?: () => void
}

function timing(ticket: TicketSummary, now: number, showsDue: boolean): string | null {
  if (ticket.completedAt) return formatMoment(ticket.completedAt, now)
  if (!isOpen(ticket.status)) return null
  if (ticket.repairAt) return `Repair: ${formatMoment(ticket.repairAt, now)}`
  return showsDue && !isOverdue(ticket, now) ? duePhrase(ticket, now) : null
}

export function TicketCard({ ticket, now, action, picked, onPick }: Props): ReactElement {
  const { role } = useViewer()
  const { number, category, status, cover } = ticket
  const isPicking = picked !== undefined
  const name = `#${number} · ${CATEGORY_LABELS[category]}`
  const fault = ticket.title ?? ticket.description
  const place = placeLabel(ticket.propertyTitle, ticket.room)
  const flags = flagsOf(ticket, role, now)
  const when = timing(ticket, now, role !== 'tenant')
  const spoken = [name, fault, place, STATUS_LABELS[status], ...flags.map(({ label }) => label)]
  const open = (): void => openLink(ticketLink(ticket.id))

  return (
    <View
      className={cn(
        'overflow-hidden rounded-2xl border bg-white',
        picked ? 'border-ink' : 'border-line'
      )}>
      <Touchable
        role={isPicking ? 'checkbox' : 'button'}
        aria-checked={picked}
        aria-label={spoken.join(', ')}
        onPress={isPicking ? onPick : open}
        onLongPress={onPick}
        className="gap-2 px-3 pb-2.5 pt-3">
        <View className="flex-row gap-3">
          {cover ? (
            <Photo
              photo={{ ...cover, url: cover.thumbUrl }}
              label=""
              className="rounded-xl"
              style={{ width: THUMBNAIL, height: THUMBNAIL }}
            />
          ) : (
            <IconTile
              name={CATEGORY_ICONS[category]}
              tone={CATEGORY_TONES[category]}
              size={THUMBNAIL}
            />
          )}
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
          {isPicking && (
            <Icon
              name={picked ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={picked ? 'ink' : 'outline'}
            />
          )}
        </View>
        <TicketFlags flags={flags} />
      </Touchable>
      <View className="flex-row items-center gap-2 border-t border-line px-3">
        <Touchable
          accessible={false}
          role="none"
          tabIndex={-1}
          onPress={isPicking ? onPick : open}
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
