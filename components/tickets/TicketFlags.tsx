import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge, type BadgeProps } from '@/components/common/Badge'
import type { Role } from '@/contract/endpoint'
import type { TicketSummary } from '@/contract/tickets/records'
import { isOpen, isOverdue, isRepairLate, POOR_RATING } from '@/contract/tickets/rules'
import { URGENCY_LABELS } from '@/contract/tickets/terms'
import { groupName } from '@/contract/tickets/wording'
import { duePhrase, waitingPhrase } from '@/lib/tickets/phrases'
import { plural } from '@/utils/text'

import { jobFlagOf, URGENCY_LOOKS } from './looks'

/** What sets a ticket apart. An ordinary one has none, so that these catch the eye. */
export function flagsOf(ticket: TicketSummary, role: Role | null, now: number): BadgeProps[] {
  const { urgency, reportCount, followUpOfGroup: group } = ticket
  const isTheirsToDo = ticket.side !== 'tenant' && !ticket.parentId && isOpen(ticket.status)
  const isLate = isOverdue(ticket, now)
  const isAtWork = ticket.status === 'in_progress' && ticket.jobState === 'accepted'
  const waiting = waitingPhrase(ticket, role)
  const flags: (BadgeProps | false | null)[] = [
    isOpen(ticket.status) &&
      urgency !== 'normal' && { label: URGENCY_LABELS[urgency], ...URGENCY_LOOKS[urgency] },
    isTheirsToDo && isLate && { label: duePhrase(ticket, now), icon: 'alarm', tone: 'danger' },
    isTheirsToDo &&
      !isLate &&
      isRepairLate(ticket) && {
        label: 'Repair is after the due time',
        icon: 'calendar',
        tone: 'warning'
      },
    ticket.side === 'team' && isTheirsToDo && !isAtWork && jobFlagOf(ticket),
    !!waiting && { label: waiting, icon: 'pause-circle', tone: 'warning' },
    isTheirsToDo &&
      ticket.hasLostReports && { label: 'No reports left', icon: 'people', tone: 'warning' },
    reportCount > 0 && { label: plural(reportCount, 'report'), icon: 'people', tone: 'info' },
    !!ticket.parentId && { label: 'Common-area repair', icon: 'people', tone: 'info' },
    ticket.isRepeat && { label: 'Repeat fault', icon: 'repeat', tone: 'accent' },
    !!ticket.followUpOfId && {
      label: group ? `Second attempt at ${groupName(group)}` : 'Second attempt',
      icon: 'return-up-back',
      tone: 'accent'
    },
    ...verdictFlags(ticket)
  ]
  return flags.filter((flag) => !!flag)
}

/** What a tenant made of the repair. */
export function verdictFlags({
  followUpId,
  rating
}: Pick<TicketSummary, 'followUpId' | 'rating'>): BadgeProps[] {
  const flags: (BadgeProps | false)[] = [
    !!followUpId && { label: 'Not fixed', icon: 'thumbs-down', tone: 'danger' },
    !!rating && {
      label: `${rating} out of 5`,
      icon: 'star',
      tone: rating > POOR_RATING ? 'neutral' : 'danger'
    }
  ]
  return flags.filter((flag) => !!flag)
}

export const TicketFlags = ({ flags }: { flags: BadgeProps[] }): ReactElement | null =>
  flags.length > 0 ? (
    <View className="flex-row flex-wrap gap-1.5">
      {flags.map((flag) => (
        <Badge key={flag.label} {...flag} />
      ))}
    </View>
  ) : null
