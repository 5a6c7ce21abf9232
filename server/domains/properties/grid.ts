import type { Bounds } from '@/contract/map'

/** The same grid as the `cell` columns of the properties table. */
const CELLS_A_DEGREE = 2
const CELLS_A_ROW = 1000
const MAX_CELLS = 4

/** The part of one cell that some bounds cover, each edge counted in cells from its corner. */
export interface CellFilter extends Bounds {
  cell: number
}

const span = (from: number, to: number): number[] =>
  Array.from(
    { length: Math.floor(to) - Math.floor(from) + 1 },
    (_, index) => Math.floor(from) + index
  )

/** Cuts bounds up by cell, or gives null when they are too wide for that to help. */
export function cellsOf(bounds: Bounds): CellFilter[] | null {
  const inCells = (edge: keyof Bounds): number => bounds[edge] * CELLS_A_DEGREE
  const rows = span(inCells('south'), inCells('north'))
  const columns = span(inCells('west'), inCells('east'))
  if (rows.length * columns.length > MAX_CELLS) return null

  return rows.flatMap((row) =>
    columns.map((column) => ({
      cell: row * CELLS_A_ROW + column,
      south: inCells('south') - row,
      north: inCells('north') - row,
      west: inCells('west') - column,
      east: inCells('east') - column
    }))
  )
}
