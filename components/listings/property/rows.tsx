import truncate from 'lodash/truncate'
import type { ReactElement } from 'react'

import { Avatar } from '@/components/common/Avatar'
import { CallButton } from '@/components/common/CallButton'
import { Row } from '@/components/common/Row'
import { CATEGORY_ICONS, CATEGORY_TONES, URGENCY_LOOKS } from '@/components/tickets/looks'
import type { Booking } from '@/contract/bookings'
import type { TicketSummary } from '@/contract/tickets/records'
import { isOverdue } from '@/contract/tickets/rules'
import { STATUS_LABELS, URGENCY_LABELS } from '@/contract/tickets/terms'
import { roomLabel, ticketLink } from '@/contract/tickets/wording'
import { formatDay } from '@/contract/time'
import { visitPath, type VisitSummary } from '@/contract/visits'
import { useNow } from '@/hooks/common/useNow'
import { badgeOf, datesOf, endsOf } from '@/lib/bookings/wording'
import { openLink } from '@/lib/navigation'
import { dayAndTime, mainTime } from '@/lib/visits/times'
import { statusLookOf } from '@/lib/visits/wording'

/** About two lines on a phone. */
const FAULT_LENGTH = 60

const dotted = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join(' · ')

export function StayRow({ booking }: { booking: Booking }): ReactElement {
  const { name, phone } = booking.tenant
  const [, [, lastDay]] = endsOf(booking)
  const when =
    booking.status === 'active' && lastDay
      ? `Until ${formatDay(lastDay)}`
      : dotted(datesOf(booking), badgeOf(booking).label)
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      detail={dotted(booking.room && roomLabel(booking.room), when)}
      onPress={() => openLink(`/bookings/${booking.id}`)}
      trailing={phone ? <CallButton name={name} phone={phone} /> : undefined}
    />
  )
}

export function TicketRow({ ticket }: { ticket: TicketSummary }): ReactElement {
  const { category, room, status } = ticket
  const isEmergency = ticket.urgency === 'emergency'
  const isLate = isOverdue(ticket, useNow())
  const look = { icon: CATEGORY_ICONS[category], tone: CATEGORY_TONES[category] }
  const fault = (ticket.title ?? ticket.description).replace(/\s+/g, ' ')
  return (
    <Row
      {...(isEmergency ? URGENCY_LOOKS.emergency : look)}
      title={truncate(fault, { length: FAULT_LENGTH, separator: ' ', omission: '…' })}
      detail={dotted(
        isEmergency && URGENCY_LABELS.emergency,
        room && roomLabel(room),
        STATUS_LABELS[status],
        isLate && 'Overdue'
      )}
      onPress={() => openLink(ticketLink(ticket.id))}
    />
  )
}

export function VisitRow({ visit }: { visit: VisitSummary }): ReactElement {
  const { label, icon, tone } = statusLookOf(visit)
  return (
    <Row
      icon={icon}
      tone={tone}
      title={visit.counterpart.name}
      detail={dotted(dayAndTime(mainTime(visit)), label)}
      onPress={() => openLink(visitPath(visit.id))}
    />
  )
}
