import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Badge, type BadgeProps } from '@/components/common/Badge'
import type { Role } from '@/contract/endpoint'
import type { TicketSummary } from '@/contract/tickets/records'
import { isOpen, isOverdue, POOR_RATING } from '@/contract/tickets/rules'
import { URGENCY_LABELS } from '@/contract/tickets/terms'
import { duePhrase, holdUpPhrase } from '@/lib/tickets/phrases'
import { plural } from '@/utils/text'

import { URGENCY_LOOKS } from './looks'

/** What sets a ticket apart. An ordinary one has none, so that these catch the eye. */
export function flagsOf(ticket: TicketSummary, role: Role, now: number): BadgeProps[] {
  const { urgency, waitingOn, reportCount, rating } = ticket
  const isTeam = role !== 'tenant'
  const flags: (BadgeProps | false | null)[] = [
    isOpen(ticket.status) &&
      urgency !== 'normal' && { label: URGENCY_LABELS[urgency], ...URGENCY_LOOKS[urgency] },
    isTeam &&
      !ticket.parentId &&
      isOverdue(ticket, now) && { label: duePhrase(ticket, now), icon: 'alarm', tone: 'danger' },
    waitingOn && { label: holdUpPhrase(waitingOn, role), icon: 'pause-circle', tone: 'warning' },
    reportCount > 0 && { label: plural(reportCount, 'report'), icon: 'people', tone: 'info' },
    !!ticket.parentId && { label: 'Common-area repair', icon: 'people', tone: 'info' },
    ticket.isRepeat && { label: 'Repeat fault', icon: 'repeat', tone: 'accent' },
    !!ticket.followUpOfId && { label: 'Second attempt', icon: 'return-up-back', tone: 'accent' },
    !!ticket.followUpId && { label: 'Not fixed', icon: 'thumbs-down', tone: 'danger' },
    rating !== null && {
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
