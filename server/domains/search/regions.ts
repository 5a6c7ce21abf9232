import type { Bounds } from '@/contract/map'

import type { PlaceFilter } from '../places'

// Places are spelled here as the database's `search_entries_of` spells them.

const ANYWHERE = 'anywhere'

/** Cells to a degree, finest first. Powers of two, so that multiplying by one rounds nothing. */
const GRIDS = [32, 8, 2]
const MAX_CELLS = 4

/** The places whose buckets hold every listing that a search can find. */
export interface Region {
  places: string[]
  bounds?: Bounds
}

function spell(filter: PlaceFilter): string {
  if ('postalCode' in filter) return `pin ${filter.postalCode}`
  if ('nameKey' in filter) return `name ${filter.nameKey}`
  if ('postalRegion' in filter) return `region ${filter.postalRegion}`
  if ('addressTerm' in filter) {
    return `address ${filter.addressTerm}${filter.cityKey ? ` in ${filter.cityKey}` : ''}`
  }
  return `area ${filter.areaKey} in ${filter.cityKey}`
}

const countBetween = (from: number, to: number, grid: number): number =>
  Math.floor(to * grid) - Math.floor(from * grid) + 1

/** The cells of the finest grid on which a few cover the bounds, if there is one. */
function cellsCovering({ south, west, north, east }: Bounds): string[] | undefined {
  for (const grid of GRIDS) {
    const columns = countBetween(west, east, grid)
    const length = countBetween(south, north, grid) * columns
    if (length > MAX_CELLS) continue
    return Array.from({ length }, (_, index) => {
      const row = Math.floor(south * grid) + Math.floor(index / columns)
      return `cell ${grid} ${row} ${Math.floor(west * grid) + (index % columns)}`
    })
  }
}

/** No filters means anywhere. */
export function regionOf(filters: PlaceFilter[], bounds?: Bounds): Region {
  if (filters.length) return { places: filters.map(spell), bounds }
  return { places: (bounds && cellsCovering(bounds)) ?? [ANYWHERE], bounds }
}
