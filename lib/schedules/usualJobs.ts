import type { Interval } from '@/contract/schedules'
import type { TicketCategory } from '@/contract/ticket-categories'

export interface UsualJob {
  label: string
  title: string
  category: TicketCategory
  every: Interval
}

const months = (count: number): Interval => ({ count, unit: 'month' })

// prettier-ignore
export const USUAL_JOBS: UsualJob[] = [
  { label: 'Water tank', title: 'Clean the water tank', category: 'cleaning', every: months(3) },
  { label: 'RO filter', title: 'Change the RO filter', category: 'appliance', every: months(6) },
  { label: 'Pest control', title: 'Pest control', category: 'cleaning', every: months(3) },
  { label: 'Lift', title: 'Service the lift', category: 'electrical', every: months(1) },
  { label: 'AC', title: 'Service the ACs', category: 'appliance', every: months(6) },
  { label: 'Fire extinguishers', title: 'Check the fire extinguishers', category: 'other', every: months(12) }
]
