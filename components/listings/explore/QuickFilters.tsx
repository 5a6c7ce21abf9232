import xor from 'lodash/xor'
import type { ReactElement } from 'react'

import { Chip, ChipRow } from '@/components/common/Chip'
import { useNearMe } from '@/hooks/map/useNearMe'
import type { Search } from '@/lib/listings/search'

import { typeOptions } from '../options'

interface Props {
  search: Search
  onChange: (changes: Partial<Search>) => void
}

export function QuickFilters({ search: { near, filters }, onChange }: Props): ReactElement {
  const { locate, locating } = useNearMe()

  async function toggleNearMe(): Promise<void> {
    if (near) return onChange({ near: null })
    const found = await locate()
    if (found)
      onChange({ text: '', near: { point: found.point, label: found.place?.name ?? 'you' } })
  }

  return (
    <ChipRow scroll label="Quick filters">
      <Chip
        role="checkbox"
        icon="navigate-outline"
        label={locating ? 'Locating…' : 'Near me'}
        selected={!!near}
        disabled={locating}
        onPress={toggleNearMe}
      />
      {typeOptions.map(({ value, label }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          selected={filters.types.includes(value)}
          onPress={() => onChange({ filters: { ...filters, types: xor(filters.types, [value]) } })}
        />
      ))}
    </ChipRow>
  )
}
