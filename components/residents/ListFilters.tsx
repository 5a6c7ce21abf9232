import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Chip, ChipRow } from '@/components/common/Chip'
import { Sheet } from '@/components/common/Sheet'
import { useDisclosure } from '@/hooks/common/useDisclosure'
import type { ResidentCounts } from '@/hooks/residents/useResidentList'
import type { ResidentView } from '@/lib/residents/filter'

import { PropertyRows } from './PropertyField'

const ALL_PROPERTIES = { id: '', title: 'All properties' }

const VIEW_LABELS: Record<ResidentView, string> = {
  all: 'All',
  notJoined: 'Not joined',
  withoutBed: 'No bed'
}

interface Props {
  properties: { id: string; title: string }[]
  propertyId?: string
  onProperty: (propertyId?: string) => void
  counts?: ResidentCounts
  view: ResidentView
  onView: (view: ResidentView) => void
}

export function ListFilters({
  properties,
  propertyId,
  onProperty,
  counts,
  view,
  onView
}: Props): ReactElement {
  const sheet = useDisclosure()
  const views: ResidentView[] = ['all', 'notJoined']
  if (counts?.withoutBed || view === 'withoutBed') views.push('withoutBed')

  function choose(id: string): void {
    sheet.onClose()
    onProperty(id || undefined)
  }

  return (
    <>
      <ChipRow scroll label="Filters">
        {properties.length > 1 && (
          <Chip icon="business-outline" label="Property" onPress={sheet.open} />
        )}
        <View role="radiogroup" aria-label="Show" className="flex-row gap-2">
          {views.map((each) => (
            <Chip
              key={each}
              role="radio"
              isExact
              label={VIEW_LABELS[each]}
              count={counts?.[each]}
              selected={each === view}
              onPress={() => onView(each)}
            />
          ))}
        </View>
      </ChipRow>
      <Sheet {...sheet} title="Show residents of">
        <PropertyRows
          properties={[ALL_PROPERTIES, ...properties]}
          value={propertyId ?? ''}
          onChange={choose}
        />
      </Sheet>
    </>
  )
}
