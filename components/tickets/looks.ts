import type { BadgeProps } from '@/components/common/Badge'
import type { Option } from '@/components/common/Chip'
import type { IconName } from '@/components/common/Icon'
import type { Tone } from '@/constants/theme'
import {
  CATEGORY_LABELS,
  ticketCategories,
  type TicketCategory
} from '@/contract/ticket-categories'
import type { Ticket, TicketCounts } from '@/contract/tickets/records'
import {
  STATUS_LABELS,
  ticketStatuses,
  type JobState,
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

const JOB_FLAGS: Record<JobState, BadgeProps> = {
  assigned: { label: 'Link not opened', icon: 'link', tone: 'warning' },
  opened: { label: 'Opened, no answer yet', icon: 'eye', tone: 'warning' },
  accepted: { label: 'Accepted', icon: 'thumbs-up', tone: 'success' },
  turned_down: { label: 'Turned down', icon: 'hand-left', tone: 'danger' }
}

/** Where an outside tradesperson stands with a job. A list's row knows only its `jobState`. */
export function jobFlagOf(
  job: Pick<Ticket, 'jobState' | 'hasJobLink' | 'onMyWayAt'>
): BadgeProps | null {
  if (!job.jobState) return null
  if (job.onMyWayAt) return { label: 'On the way', icon: 'bicycle', tone: 'info' }
  const isUnsent = job.jobState === 'assigned' && job.hasJobLink === false
  return { ...JOB_FLAGS[job.jobState], ...(isUnsent && { label: 'Link not sent' }) }
}

export const CATEGORY_OPTIONS: Option<TicketCategory>[] = ticketCategories.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
  icon: CATEGORY_ICONS[value]
}))

export const statusOptions = (counts?: TicketCounts): Option<TicketStatus>[] =>
  ticketStatuses.map((value) => ({ value, label: STATUS_LABELS[value], count: counts?.[value] }))
