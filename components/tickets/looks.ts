import type { Option } from '@/components/common/Chip'
import type { IconName } from '@/components/common/Icon'
import type { Tone } from '@/constants/theme'
import {
  CATEGORY_LABELS,
  ticketCategories,
  type TicketCategory
} from '@/contract/ticket-categories'
import type { TicketCounts } from '@/contract/tickets/records'
import {
  STATUS_LABELS,
  ticketStatuses,
  type TicketStatus,
  type Urgency
} from '@/contract/tickets/terms'

export interface Look {
  icon: IconName
  tone: Tone
}

export const CATEGORY_ICONS: Record<TicketCategory, IconName> = {
  plumbing: 'water-outline',
  electrical: 'flash-outline',
  appliance: 'tv-outline',
  cleaning: 'sparkles-outline',
  other: 'hammer-outline'
}

export const CATEGORY_TONES: Record<TicketCategory, Tone> = {
  plumbing: 'info',
  electrical: 'warning',
  appliance: 'accent',
  cleaning: 'success',
  other: 'neutral'
}

export const STATUS_LOOKS: Record<TicketStatus, Look> = {
  submitted: { icon: 'paper-plane', tone: 'warning' },
  assigned: { icon: 'person', tone: 'info' },
  in_progress: { icon: 'construct', tone: 'accent' },
  completed: { icon: 'checkmark-circle', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'neutral' }
}

export const URGENCY_LOOKS: Record<Urgency, Look> = {
  emergency: { icon: 'warning', tone: 'danger' },
  normal: { icon: 'time-outline', tone: 'neutral' },
  low: { icon: 'leaf-outline', tone: 'neutral' }
}

export const CATEGORY_OPTIONS: Option<TicketCategory>[] = ticketCategories.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
  icon: CATEGORY_ICONS[value]
}))

export const statusOptions = (counts?: TicketCounts): Option<TicketStatus>[] =>
  ticketStatuses.map((value) => ({ value, label: STATUS_LABELS[value], count: counts?.[value] }))
