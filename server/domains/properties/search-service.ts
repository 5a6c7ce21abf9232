import { z } from 'zod'

import { endOfStay } from '@/contract/bookings/stays'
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
import { cursorId, cursorNumber, readCursor, toPage } from '../../db/paging'
import { invalid } from '../../errors'
import { momentAt } from '../bookings/conditions'
import { resolvePlace, type PlaceFilter } from '../places'
import { newestCursor } from './queries'
import { findPins, findSummaries, type Criteria } from './search-queries'
import { regionOf, type Region } from './shelves'
import { presentSummary, type Summary } from './summaries'

const cheapestCursor = z.tuple([cursorNumber, cursorId])

function criteriaOf(ctx: Context, filters: SearchFilters, readerId?: string): Criteria {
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

async function hasListingsIn(ctx: Context, filters: PlaceFilter[]): Promise<boolean> {
  const search = { region: regionOf(filters), criteria: momentAt(ctx.clock.now()), limit: 1 }
  return (await findPins(ctx, { ...search, order: 'newest' })).length > 0
}

/** Takes the text at its word, and as a typo only when no listing at all is in such a place. */
async function findInPlace<Row>(
  ctx: Context,
  { q, bounds }: SearchFilters,
  findIn: (region: Region) => Promise<Row[]>
): Promise<{ rows: Row[]; correctedTo: string | null }> {
  const find = (filters: PlaceFilter[]): Promise<Row[]> => findIn(regionOf(filters, bounds))
  const { asTyped, guess } = resolvePlace(q ?? '')
  const rows = await find(asTyped)
  const meant = rows.length ? null : guess()
  if (!meant || (await hasListingsIn(ctx, asTyped))) {
    return { rows, correctedTo: null }
  }
  return { rows: await find(meant.filters), correctedTo: meant.label }
}

export async function search(
  ctx: Context,
  query: SearchFilters & PageQuery & { sort: SearchOrder },
  readerId?: string
): Promise<Page<Summary> & { correctedTo: string | null }> {
  const { sort: order, limit } = query
  const criteria = Object.assign(criteriaOf(ctx, query, readerId), positionOf(order, query.cursor))
  const { rows, correctedTo } = await findInPlace(ctx, query, (region) =>
    findSummaries(ctx, { region, criteria, order, limit: limit + 1 })
  )
  const { items, nextCursor } = toPage(
    rows.map((row) => presentSummary(ctx, row, criteria)),
    limit,
    ({ createdAt, rentMonthly, id }) => [order === 'newest' ? createdAt : rentMonthly, id]
  )
  return { items, nextCursor, correctedTo }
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
