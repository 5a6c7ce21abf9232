import type { Tone } from '@/constants/theme'
import type { Resident } from '@/contract/residents'
import { formatDay } from '@/contract/time'

export const NO_LAST_DAY = 'No last day'

type Dated = Pick<Resident, 'startDate' | 'endDate'>

export const datesOfStay = ({ startDate, endDate }: Dated): string =>
  endDate ? `${formatDay(startDate)} to ${formatDay(endDate)}` : `From ${formatDay(startDate)}`

/** The one date that the team needs at a glance, if there is one. */
export function nextDateOf({ status, startDate, endDate }: Resident): string | null {
  if (status === 'confirmed') return `From ${formatDay(startDate)}`
  return endDate && `Until ${formatDay(endDate)}`
}

/** An entry that found no bed is `failed`, and still counts. */
export const isStaying = ({ status, hasBed }: Resident): boolean => hasBed || status === 'failed'

/** Whether a message would bring them in. */
export const isWaiting = (resident: Resident): boolean =>
  resident.hasBed && !resident.accepted && !resident.declined

/** Null for someone who lives there and has joined. */
export function standingOf(resident: Resident): { label: string; tone: Tone } | null {
  if (!isStaying(resident)) return { label: 'Stay ended', tone: 'neutral' }
  if (!resident.hasBed) return { label: 'No bed', tone: 'danger' }
  if (resident.declined) return { label: 'Check the number', tone: 'danger' }
  return resident.accepted ? null : { label: 'Not joined', tone: 'warning' }
}
