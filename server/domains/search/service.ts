import { z } from 'zod'

import { endOfStay } from '@/contract/bookings/stays'
import { overlapOf } from '@/contract/map'
import type { Page, PageQuery } from '@/contract/paging'
import {
  amenityKey,
  budgetProblem,
  MAX_MAP_PINS,
  type PropertyPin,
  type SearchFilters,
  type SearchOrder
} from '@/contract/properties'

import type { Context } from '../../context'
import { momentAt } from '../../db/conditions/bookings'
import { cursorId, cursorNumber, readCursor, toPage } from '../../db/paging'
import { invalid } from '../../errors'
import { resolvePlace, type PlaceFilter } from '../places'
import { newestCursor, presentSummary, type Summary } from '../properties'
import { findPins, findSummaries, firstWithListings, type Criteria } from './queries'
import { regionOf, type Region } from './regions'

const cheapestCursor = z.tuple([cursorNumber, cursorId])

function criteriaOf(ctx: Context, filters: SearchFilters, readerId: string | null): Criteria {
  const { type: types = [], amenities, minRent, maxRent, availableFrom, verified } = filters
  const problem = budgetProblem(filters)
  if (problem) throw invalid('maxRent', problem)
  const { now, today } = momentAt(ctx.clock.now())
  const moveIn = availableFrom && availableFrom < today ? today : availableFrom
  return {
    now,
    today,
    readerId,
    types: types.length ? [...new Set(types)] : undefined,
    minRent,
    maxRent,
    amenityKeys: amenities?.map(amenityKey),
    verified,
    moveIn,
    monthEnd: moveIn && endOfStay(moveIn, 'month', 1)
  }
}

function positionOf(order: SearchOrder, cursor: string | undefined): Partial<Criteria> {
  if (order === 'newest') {
    const [olderThan, lastId] = readCursor(newestCursor, cursor) ?? []
    return { olderThan, lastId }
  }
  const [dearerThan, lastId] = readCursor(cheapestCursor, cursor) ?? []
  return { dearerThan, lastId }
}

interface Searched {
  correctedTo: string | null
  byAddress: boolean
}

const AS_TYPED: Searched = { correctedTo: null, byAddress: false }

/**
 * Takes the text at its word, and reads it another way only when no listing at all is in such a
 * place. Filters play no part in the choice, so narrowing a search never moves it.
 */
async function findInPlace<Row>(
  ctx: Context,
  { q, bounds }: SearchFilters,
  findIn: (region: Region) => Promise<Row[]>
): Promise<Searched & { rows: Row[] }> {
  const { asTyped, within, otherReadings } = resolvePlace(q ?? '')
  const find = (filters: PlaceFilter[]): Promise<Row[]> =>
    findIn(regionOf(filters, bounds && within ? overlapOf(bounds, within) : (bounds ?? within)))
  const rows = await find(asTyped)
  const readings = rows.length ? [] : otherReadings()
  if (readings.length === 0) return { rows, ...AS_TYPED }

  const places = [asTyped, ...readings.map(({ filters }) => filters)].map(
    (filters) => regionOf(filters).places
  )
  const first = await firstWithListings(ctx, places, within)
  if (first === 0) return { rows, ...AS_TYPED }
  const meant = readings[first - 1]
  if (!meant) {
    const known = readings.find(({ kind }) => kind === 'known')
    return { rows, correctedTo: known?.label ?? null, byAddress: false }
  }
  return {
    rows: await find(meant.filters),
    correctedTo: meant.label,
    byAddress: meant.kind === 'address'
  }
}

export async function searchListings(
  ctx: Context,
  query: SearchFilters & PageQuery & { sort: SearchOrder },
  readerId: string | null = null
): Promise<Page<Summary> & Searched> {
  const { sort: order, limit } = query
  const criteria = Object.assign(criteriaOf(ctx, query, readerId), positionOf(order, query.cursor))
  const { rows, correctedTo, byAddress } = await findInPlace(ctx, query, (region) =>
    findSummaries(ctx, { region, criteria, order, limit: limit + 1 })
  )
  const { items, nextCursor } = toPage(
    rows.map((row) => presentSummary(ctx, row, criteria.today)),
    limit,
    ({ createdAt, rentMonthly, id }) => [order === 'newest' ? createdAt : rentMonthly, id]
  )
  return { items, nextCursor, correctedTo, byAddress }
}

export async function pinsInView(
  ctx: Context,
  filters: SearchFilters,
  readerId: string
): Promise<{ items: PropertyPin[]; hasMore: boolean }> {
  const criteria = criteriaOf(ctx, filters, readerId)
  const { rows } = await findInPlace(ctx, filters, (region) =>
    findPins(ctx, { region, criteria, order: 'newest', limit: MAX_MAP_PINS + 1 })
  )
  return { items: rows.slice(0, MAX_MAP_PINS), hasMore: rows.length > MAX_MAP_PINS }
}
