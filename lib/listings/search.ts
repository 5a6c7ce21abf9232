import round from 'lodash/round'

import { paise } from '@/contract/fields'
import type { Point } from '@/contract/geo'
import { boundsAround, type Bounds } from '@/contract/map'
import { budgetProblem, type PropertyType, type SearchOrder } from '@/contract/properties'

const NEAR_ME_KM = 5

export const SEARCH_DRAFT = 'explore'

export const NO_MATCH = 'No properties match — widen filters'

/** What the filter sheet sets. Rents are in paise. */
export interface Filters {
  types: PropertyType[]
  minRent: number | null
  maxRent: number | null
  amenities: string[]
  availableFrom: string | null
  verified: boolean
}

export interface Search {
  text: string
  /** Set instead of `text`. */
  near: { point: Point; label: string } | null
  filters: Filters
  sort: SearchOrder
}

export const NO_FILTERS: Filters = {
  types: [],
  minRent: null,
  maxRent: null,
  amenities: [],
  availableFrom: null,
  verified: false
}

export const ANYWHERE: Search = { text: '', near: null, filters: NO_FILTERS, sort: 'newest' }

export const countFilters = (filters: Filters): number =>
  [
    filters.types.length > 0,
    filters.minRent !== null || filters.maxRent !== null,
    filters.availableFrom !== null,
    filters.verified
  ].filter(Boolean).length + filters.amenities.length

/** Says which place the server read from the text, when it did not take it at its word. */
export function placeSearched(page?: {
  correctedTo: string | null
  byAddress: boolean
}): string | undefined {
  if (!page?.correctedTo) return undefined
  return `Showing ${page.byAddress ? 'addresses with' : 'homes in'} ${page.correctedTo}`
}

/** With no filter to widen, an empty search is down to its place. */
export function nothingListedIn(
  { text, near, filters }: Search,
  correctedTo?: string | null
): string | undefined {
  if (countFilters(filters) > 0) return undefined
  if (near) return `Nothing is listed within ${NEAR_ME_KM} km of you. Try typing the city.`
  const place = correctedTo ?? text.trim()
  if (!place) return undefined
  return `Nothing is listed in “${place}”. Check the spelling, or try a nearby area or city.`
}

export type Budget = Pick<Filters, 'minRent' | 'maxRent'>
export type BudgetErrors = Partial<Record<keyof Budget, string>>

const amountError = (amount: number | null): string | undefined =>
  paise.nullable().safeParse(amount).error?.issues[0]?.message

export const budgetErrors = (budget: Budget): BudgetErrors => ({
  minRent: amountError(budget.minRent),
  maxRent: amountError(budget.maxRent) ?? budgetProblem(budget)
})

/** Centred to about 100 m, so that the request does not give away the tenant's doorstep. */
export const boundsNear = ({ near }: Search): Bounds | null =>
  near && boundsAround({ lat: round(near.point.lat, 3), lng: round(near.point.lng, 3) }, NEAR_ME_KM)

export const boundsText = ({ south, west, north, east }: Bounds): string =>
  [south, west, north, east].map((degrees) => degrees.toFixed(5)).join()

export interface FilterArgs {
  q: string
  type: string
  amenities: string
  minRent?: number
  maxRent?: number
  availableFrom?: string
  verified?: true
}

/** What the list and the map both send. Lists are sorted, so that equal searches share a cache. */
export const filterArgs = ({ text, filters }: Search): FilterArgs => ({
  q: text.trim(),
  type: [...filters.types].sort().join(),
  amenities: [...filters.amenities].sort().join(),
  minRent: filters.minRent ?? undefined,
  maxRent: filters.maxRent ?? undefined,
  availableFrom: filters.availableFrom ?? undefined,
  verified: filters.verified || undefined
})

export function listArgs(search: Search): FilterArgs & { sort: SearchOrder; bounds?: string } {
  const near = boundsNear(search)
  return { ...filterArgs(search), sort: search.sort, bounds: near ? boundsText(near) : undefined }
}
