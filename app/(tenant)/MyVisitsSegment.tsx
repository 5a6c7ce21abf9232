import { useState, type ReactElement } from 'react'

import { ChoiceChips } from '@/components/common/Chip'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { HomeComparison } from '@/components/visits/afterwards/HomeComparison'
import { DayGroupedList } from '@/components/visits/DayGroupedList'
import { openLink } from '@/lib/navigation'

const VIEWS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
  { value: 'compare', label: 'Compare' }
] as const
type View = (typeof VIEWS)[number]['value']

const EMPTY: Record<Exclude<View, 'compare'>, EmptyStateProps> = {
  upcoming: {
    icon: 'calendar-outline',
    title: 'No visits planned',
    message: 'Find a place that you like and tap Schedule visit.',
    action: { label: 'Explore homes', onPress: () => openLink('/explore') }
  },
  past: {
    icon: 'time-outline',
    title: 'No past visits',
    message: 'Visits move here once they are over.'
  }
}

export default function MyVisitsSegment(): ReactElement {
  const [view, setView] = useState<View>('upcoming')
  const header = <ChoiceChips label="Show" options={VIEWS} value={view} onChange={setView} />
  if (view === 'compare') return <HomeComparison header={header} />
  return <DayGroupedList view={view} empty={EMPTY[view]} header={header} />
}
