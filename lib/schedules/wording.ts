import { SCHEDULES_LINK, type Schedule } from '@/contract/schedules'
import { addDays, formatDay } from '@/contract/time'

const at = (path: string, propertyId?: string): string =>
  propertyId ? `${path}?propertyId=${propertyId}` : path

export const schedulesLink = (propertyId?: string): string => at(SCHEDULES_LINK, propertyId)
export const newScheduleLink = (propertyId?: string): string =>
  at(`${SCHEDULES_LINK}/new`, propertyId)

export function turnDayLabel(day: string, today: string): string {
  if (day === today) return 'Today'
  return day === addDays(today, 1) ? 'Tomorrow' : formatDay(day, 'ddd D MMM YYYY')
}

export function nextTurnLabel({ nextDay, paused, openTicket }: Schedule, today: string): string {
  if (!nextDay) return openTicket ? `#${openTicket.number} is open` : 'Ended'
  return paused ? 'Paused' : `Next: ${turnDayLabel(nextDay, today)}`
}
