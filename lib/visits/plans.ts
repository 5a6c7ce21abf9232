import { formatDay } from '@/contract/time'
import type { Plans, VisitorKind } from '@/contract/visits'
import { plural } from '@/utils/text'

export const KIND_NAMES: Record<VisitorKind, string> = {
  student: 'Student',
  working: 'Working',
  family: 'Family'
}

/** "Family · 3 people · Moving in 1 Feb" */
export const describePlans = ({ kind, people, moveIn }: Plans): string =>
  [
    kind && KIND_NAMES[kind],
    people && plural(people, 'person', 'people'),
    moveIn && `Moving in ${formatDay(moveIn, 'D MMM')}`
  ]
    .filter(Boolean)
    .join(' · ')
